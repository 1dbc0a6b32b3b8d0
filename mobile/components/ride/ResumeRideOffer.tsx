import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalStore } from '@/contexts/LocalStoreContext';
import { useRoutePlan } from '@/contexts/RoutePlanContext';
import { formatDistanceLabel } from '@/lib/format/distance';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { activeRideEntry } from '@/lib/hooks/useRideSession';
import { t } from '@/lib/i18n';
import type { RidePlan } from '@/lib/ride/ridePlan';

/** Asks about a ride that was still running when the app last closed. Mount it once a launch. */
export function ResumeRideOffer(): ReactNode {
  const store = useLocalStore();
  const navigation = useNavigation();
  const units = useDistanceUnits();
  const { dispatch } = useRoutePlan();
  const [interruptedPlan, setInterruptedPlan] = useState(() => store.getValue(activeRideEntry));
  if (!interruptedPlan) return null;
  const { option, destination, progressM = 0 } = interruptedPlan;

  function resumeRide(plan: RidePlan): void {
    setInterruptedPlan(null);
    dispatch({ type: 'waypointChosen', field: 'destination', waypoint: destination });
    navigation.navigate('Ride', plan);
  }

  function discardRide(): void {
    setInterruptedPlan(null);
    void store.updateValue(activeRideEntry, () => null);
  }

  return (
    <ConfirmSheet
      title={t('ride.resumeQuestion.title')}
      message={t('ride.resumeQuestion.message', {
        distance: formatDistanceLabel(option.distanceM - progressM, units),
        destination: destination.label,
      })}
      confirmLabel={t('ride.resumeQuestion.confirm')}
      cancelLabel={t('ride.resumeQuestion.cancel')}
      onConfirm={() => resumeRide(interruptedPlan)}
      onCancel={discardRide}
    />
  );
}
