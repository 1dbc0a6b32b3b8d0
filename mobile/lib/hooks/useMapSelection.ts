import type { Point, Position } from '@pedalane/core';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { usePoint } from './usePoint';
import { useSavedPoints } from './useSavedPoints';

/** `pointId` centres the Map tab on that point and opens its sheet. */
export type MapParams = { pointId?: string } | undefined;

interface MapSelection {
  openSheet: 'point' | 'stack' | undefined;
  /** The cached or saved point until `pointQuery` has data. */
  point: Point | undefined;
  pointQuery: UseQueryResult<Point>;
  /** Points at one position, for the rider to choose from. */
  stackPoints: Point[];
  /** Opens the sheet of one point, or the list of several. An empty array closes either. */
  selectPoints: (points: Point[]) => void;
}

/** While a sheet is open, it hides the tab bar and Android's back button closes it. */
export function useMapSelection(
  pointId: string | undefined,
  cachedPoints: Point[],
  onPositionChange: (position: Position) => void,
): MapSelection {
  const navigation = useNavigation<BottomTabNavigationProp<{ Map: MapParams }>>();
  const [stackPoints, setStackPoints] = useState<Point[]>([]);
  const pointQuery = usePoint(pointId);
  const savedPoints = useSavedPoints().entries.map(({ record }) => record.write.point);
  const point =
    pointQuery.data ?? [...cachedPoints, ...savedPoints].find(({ id }) => id === pointId);
  const stackSheet = stackPoints.length > 0 ? 'stack' : undefined;
  const openSheet = pointId ? 'point' : stackSheet;

  const selectPoints = useCallback(
    (points: Point[]) => {
      const isStack = points.length > 1;
      setStackPoints(isStack ? points : []);
      navigation.setParams({ pointId: isStack ? undefined : points[0]?.id });
    },
    [navigation],
  );

  const { lat, lng } = point ?? stackPoints[0] ?? {};
  const reportPosition = useEffectEvent(onPositionChange);
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) reportPosition({ lat, lng });
  }, [lat, lng]);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: openSheet ? 'none' : 'flex' } });
  }, [openSheet, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!openSheet) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        selectPoints([]);
        return true;
      });
      return () => subscription.remove();
    }, [openSheet, selectPoints]),
  );

  return { openSheet, point, pointQuery, stackPoints, selectPoints };
}
