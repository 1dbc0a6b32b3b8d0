import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { providesPosition, type PositionFix } from '@/lib/device/location';

import { useLocationAccess } from './useLocationAccess';

/** Returns the latest fix, or null without one. Watches only while the screen has the focus. */
export function useRiderPosition(): PositionFix | null {
  const { location } = useServices();
  const isAvailable = providesPosition(useLocationAccess());
  const [fix, setFix] = useState<PositionFix | null>(null);

  useFocusEffect(
    useCallback(
      () => (isAvailable ? location.watchPosition(setFix) : undefined),
      [isAvailable, location],
    ),
  );

  return isAvailable ? fix : null;
}
