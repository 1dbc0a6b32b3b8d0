import { useNavigation, usePreventRemove, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArrivalSheet } from '@/components/ride/ArrivalSheet';
import { ParkingList } from '@/components/ride/ParkingList';
import { RideControls } from '@/components/ride/RideControls';
import { RideHeader } from '@/components/ride/RideHeader';
import { RIDE_SCREEN_MARGIN } from '@/components/ride/rideLayout';
import { RideMap } from '@/components/ride/RideMap';
import { StepsSheet } from '@/components/ride/StepsSheet';
import { TripPanel } from '@/components/ride/TripPanel';
import { useRideCamera } from '@/components/ride/useRideCamera';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLaneShare } from '@/lib/hooks/useLaneShares';
import { useNearestParking } from '@/lib/hooks/useNearestParking';
import { useRideSession } from '@/lib/hooks/useRideSession';
import { t } from '@/lib/i18n';
import type { RidePlan } from '@/lib/ride/ridePlan';

export function RideScreen({ route }: StaticScreenProps<RidePlan>): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const ride = useRideSession(route.params);
  const { state, session } = ride;
  const sections = useLaneShare(state.route.option.polyline)?.sections;
  const parkingQuery = useNearestParking(state.hasArrived ? state.pose.position : null);
  const [openSheet, setOpenSheet] = useState<'steps' | 'endQuestion' | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const camera = useRideCamera(state, parkingQuery.data, {
    top: state.hasArrived ? insets.top : headerHeight,
    bottom: footerHeight,
  });

  usePreventRemove(!state.hasArrived, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') setOpenSheet(openSheet ? null : 'endQuestion');
    else navigation.dispatch(action);
  });

  function endRide(): void {
    session.endRide();
    setOpenSheet(null);
    navigation.navigate('Tabs', { screen: 'Planner' }, { pop: true });
  }

  return (
    <View style={styles.screen}>
      <RideMap state={state} camera={camera} sections={sections} parking={parkingQuery.data} />
      {state.hasArrived ? (
        <ArrivalSheet state={state} onDone={endRide} onCoveredHeightChange={setFooterHeight}>
          <ParkingList query={parkingQuery} />
        </ArrivalSheet>
      ) : (
        <>
          <RideHeader ride={ride} onHeightChange={setHeaderHeight} />
          <RideControls onRecenter={camera.recenter} onShowSteps={() => setOpenSheet('steps')} />
          <TripPanel
            state={state}
            sections={sections}
            onEnd={endRide}
            onCoveredHeightChange={setFooterHeight}
          />
          {openSheet === 'steps' && (
            <StepsSheet
              ride={ride}
              topClearance={headerHeight + RIDE_SCREEN_MARGIN}
              onClose={() => setOpenSheet(null)}
            />
          )}
          {openSheet === 'endQuestion' && (
            <ConfirmSheet
              title={t('ride.endQuestion.title')}
              message={t('ride.endQuestion.message')}
              confirmLabel={t('ride.endQuestion.confirm')}
              cancelLabel={t('ride.endQuestion.cancel')}
              isDestructive
              onConfirm={endRide}
              onCancel={() => setOpenSheet(null)}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
