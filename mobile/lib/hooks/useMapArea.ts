import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { computeMapArea, type MapArea, type MapCamera } from '@/lib/map/mapArea';

/** Returns the same object for as long as the area is equal, so that no marker is rebuilt. */
export function useMapArea(camera: MapCamera | undefined): MapArea | undefined {
  const screenSize = useSafeAreaFrame();
  const currentArea = camera && computeMapArea(camera, screenSize);
  const [area, setArea] = useState(currentArea);
  if (!isEqual(area, currentArea)) setArea(currentArea);
  return area;
}
