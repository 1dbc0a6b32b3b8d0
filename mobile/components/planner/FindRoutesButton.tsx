import uniqueId from 'lodash/uniqueId';
import type { ReactNode } from 'react';

import { AppButton } from '@/components/ui/AppButton';
import { useRoutePlan } from '@/contexts/RoutePlanContext';
import { useRecentDestinations } from '@/lib/hooks/useRecentDestinations';
import { useWaypoints } from '@/lib/hooks/useWaypoints';
import { t } from '@/lib/i18n';
import { includesCurrentLocation, isPlace } from '@/lib/planner/place';

interface FindRoutesButtonProps {
  isSearching: boolean;
  hasPositionFix: boolean;
}

export function FindRoutesButton({
  isSearching,
  hasPositionFix,
}: FindRoutesButtonProps): ReactNode {
  const { plan, dispatch } = useRoutePlan();
  const { origin, destination } = useWaypoints();
  const recentDestinations = useRecentDestinations();
  const needsFix = includesCurrentLocation(plan) && !hasPositionFix;
  const progressLabel = t(needsFix ? 'planner.findingLocation' : 'planner.findingRoutes');

  function findRoutes(): void {
    dispatch({ type: 'searchStarted', searchId: uniqueId() });
    if (isPlace(destination)) recentDestinations.addPlace(destination);
  }

  return (
    <AppButton
      label={isSearching ? progressLabel : t('planner.findRoutes')}
      icon="directions"
      isDisabled={!origin || !destination}
      isLoading={isSearching}
      onPress={findRoutes}
    />
  );
}
