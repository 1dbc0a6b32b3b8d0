import type { Point } from '@pedalane/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { InlineNotice } from '@/components/ui/Notice';
import { LoadingState } from '@/components/ui/RequestStates';
import { spacing } from '@/constants/layout';
import { useRoutePlan } from '@/contexts/RoutePlanContext';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { describeRequestError } from '@/lib/api/requestError';
import { formatDistanceLabel } from '@/lib/format/distance';
import { formatPointName } from '@/lib/format/point';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import type { NearbyParking } from '@/lib/hooks/useNearestParking';
import { useChooseWaypoint } from '@/lib/hooks/useWaypoints';
import { t } from '@/lib/i18n';
import { convertPointToPlace } from '@/lib/planner/convertPointToPlace';

import { RIDE_TOUCH_TARGET } from './rideLayout';

interface ParkingListProps {
  query: UseQueryResult<NearbyParking[]>;
}

export function ParkingList({ query }: ParkingListProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <AppText role="heading" variant="sectionTitle" color="secondaryText" style={styles.title}>
        {t('ride.parking.title')}
      </AppText>
      <View style={styles.card}>
        <ParkingRows query={query} />
      </View>
    </>
  );
}

function ParkingRows({ query: { data, error, refetch } }: ParkingListProps): ReactNode {
  const styles = useStyles();
  const units = useDistanceUnits();
  const { dispatch } = useRoutePlan();
  const chooseDestination = useChooseWaypoint('destination');

  function planRouteFromHere(point: Point): void {
    dispatch({ type: 'waypointChosen', field: 'origin', waypoint: 'currentLocation' });
    chooseDestination(convertPointToPlace(point));
  }

  if (!data && error) {
    return (
      <InlineNotice
        icon="alert-circle-outline"
        tone="neutral"
        title={t('ride.parking.failed')}
        message={describeRequestError(error)}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
        style={styles.notice}
      />
    );
  }
  if (!data) return <LoadingState />;
  if (data.length === 0) {
    return (
      <InlineNotice
        icon="parking"
        tone="neutral"
        title={t('ride.parking.emptyTitle')}
        message={t('ride.parking.emptyMessage')}
        style={styles.notice}
      />
    );
  }
  return data.map(({ point, distanceM }) => (
    <ListRow
      key={point.id}
      leading={<CategoryDisc category={point.category} />}
      title={formatPointName(point)}
      subtitle={t(point.name ? 'ride.parking.categoryAndDistance' : 'ride.parking.distance', {
        category: t(`common.category.${point.category}`),
        distance: formatDistanceLabel(distanceM, units),
      })}
      onPress={() => planRouteFromHere(point)}
      style={styles.row}
    />
  ));
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  title: { paddingHorizontal: spacing.xs },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.inset },
  row: { minHeight: RIDE_TOUCH_TARGET, paddingHorizontal: spacing.smd },
  notice: { padding: spacing.smd },
}));
