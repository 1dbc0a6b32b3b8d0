import { useNavigation } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlannerMap } from '@/components/planner/PlannerMap';
import { PlannerSheet } from '@/components/planner/PlannerSheet';
import { WaypointButton } from '@/components/planner/WaypointButton';
import { WaypointCard } from '@/components/planner/WaypointCard';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/layout';
import { useRoutePlan } from '@/contexts/RoutePlanContext';
import { hasMoved } from '@/lib/hooks/useCoarsePosition';
import { useRiderPosition } from '@/lib/hooks/useRiderPosition';
import { useRouteSearch } from '@/lib/hooks/useRouteSearch';
import { t } from '@/lib/i18n';

const MIN_MAP_HEIGHT = 100;

export function PlannerScreen(): ReactNode {
  const navigation = useNavigation();
  const { plan, dispatch } = useRoutePlan();
  const search = useRouteSearch();
  const riderPosition = useRiderPosition();
  const [fieldsBottom, setFieldsBottom] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const foundRoutes = search.status === 'found' ? search : undefined;
  const hasLeftOrigin =
    plan.origin === 'currentLocation' &&
    foundRoutes &&
    riderPosition &&
    hasMoved(foundRoutes.trip.origin, riderPosition);
  const selectRoute = useCallback(
    (polyline: string) => dispatch({ type: 'routeSelected', polyline }),
    [dispatch],
  );

  return (
    <View style={styles.screen}>
      <PlannerMap
        foundRoutes={foundRoutes}
        riderPosition={riderPosition}
        padding={{ top: fieldsBottom + spacing.sm, bottom: sheetHeight }}
        onSelectRoute={selectRoute}
      />
      <WaypointCard
        onLayout={({ nativeEvent: { layout } }) => setFieldsBottom(layout.y + layout.height)}
        renderField={(field) => (
          <WaypointButton
            field={field}
            onPress={() => navigation.navigate('PlaceSearch', { field })}
          />
        )}
        trailing={
          <IconButton
            icon="swap-vertical"
            color="secondaryText"
            label={t('planner.swap')}
            onPress={() => dispatch({ type: 'waypointsSwapped' })}
          />
        }
      />
      {hasLeftOrigin && (
        <View style={styles.update}>
          <Chip
            icon="refresh"
            label={t('planner.updateRoutes')}
            onPress={() => dispatch({ type: 'searchStarted', searchId: uniqueId() })}
          />
        </View>
      )}
      <PlannerSheet
        search={search}
        riderPosition={riderPosition}
        topClearance={fieldsBottom + MIN_MAP_HEIGHT}
        onCoveredHeightChange={setSheetHeight}
        onSelectRoute={selectRoute}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  update: { alignSelf: 'center', padding: spacing.sm },
});
