import type { Position } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { useRoutePlan } from '@/contexts/RoutePlanContext';
import { useLocationAccess } from '@/lib/hooks/useLocationAccess';
import { useRecentDestinations } from '@/lib/hooks/useRecentDestinations';
import { useChooseWaypoint } from '@/lib/hooks/useWaypoints';
import { t } from '@/lib/i18n';
import { includesCurrentLocation, isPlace } from '@/lib/planner/place';

import { LocationNotice } from './LocationNotice';
import { RecentDestinations } from './RecentDestinations';

const MAX_RECENT_COUNT = 3;

/** The content of the planner's sheet before a search. */
export function PlanSuggestions({ riderPosition }: { riderPosition: Position | null }): ReactNode {
  const { plan } = useRoutePlan();
  const access = useLocationAccess() ?? 'precise';
  const chooseDestination = useChooseWaypoint('destination');
  const hasRecents = useRecentDestinations().places.length > 0;
  const locationNotice = access !== 'precise' && includesCurrentLocation(plan) && (
    <LocationNotice access={access} />
  );

  if (plan.origin && plan.destination) return locationNotice;
  if (!hasRecents && !locationNotice) {
    return (
      <View style={styles.intro}>
        <AppText role="heading" variant="title">
          {t('planner.intro.title')}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {t('planner.intro.message')}
        </AppText>
      </View>
    );
  }
  return (
    <>
      {locationNotice}
      <View style={styles.recents}>
        <RecentDestinations
          maxCount={MAX_RECENT_COUNT}
          distanceOrigin={isPlace(plan.origin) ? plan.origin : riderPosition}
          onChoose={chooseDestination}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingBottom: spacing.sm },
  recents: { marginHorizontal: -spacing.md },
});
