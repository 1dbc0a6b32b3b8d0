import type { Point } from '@pedalane/core';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** `pointId` centres the Map tab on that point and opens its sheet. */
export type MapParams = { pointId?: string } | undefined;

interface MapSelection {
  /** Points at one position, for the rider to choose from. */
  stackPoints: Point[] | undefined;
  isSheetOpen: boolean;
  /** Opens the sheet of one point, or the list of several. An empty array closes either. */
  selectPoints: (points: Point[]) => void;
}

/** While a sheet is open, it hides the tab bar and Android's back button closes it. */
export function useMapSelection(pointId: string | undefined): MapSelection {
  const navigation = useNavigation<BottomTabNavigationProp<{ Map: MapParams }>>();
  const [stackPoints, setStackPoints] = useState<Point[]>();
  const isSheetOpen = pointId !== undefined || stackPoints !== undefined;

  const selectPoints = useCallback(
    (points: Point[]) => {
      const isStack = points.length > 1;
      setStackPoints(isStack ? points : undefined);
      navigation.setParams({ pointId: isStack ? undefined : points[0]?.id });
    },
    [navigation],
  );

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSheetOpen ? 'none' : 'flex' } });
  }, [isSheetOpen, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!isSheetOpen) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        selectPoints([]);
        return true;
      });
      return () => subscription.remove();
    }, [isSheetOpen, selectPoints]),
  );

  return { stackPoints, isSheetOpen, selectPoints };
}
