import { positionSchema, type Position } from '@pedalane/core';
import noop from 'lodash/noop';
import { useCallback, useState } from 'react';
import { z } from 'zod';

import { useLocalStore } from '@/contexts/LocalStoreContext';
import type { CameraTarget } from '@/lib/device/mapView';
import type { MapCamera } from '@/lib/map/mapArea';
import type { StoreEntry } from '@/lib/storage/localStore';

const RIDER_ZOOM = 16;
const MIN_SELECTION_ZOOM = 15;

/** The last viewed area of the Map tab; the world on a first launch. */
export const lastCameraEntry: StoreEntry<MapCamera> = {
  key: 'mapCamera.v1',
  schema: z.object({ center: positionSchema, zoom: z.number() }),
  defaultValue: { center: { lat: 25, lng: 0 }, zoom: 2 },
};

interface MapCameraControl {
  /** Where the camera last came to rest; undefined until the map is ready. */
  camera: MapCamera | undefined;
  cameraTarget: CameraTarget;
  /** True while the camera waits for a position fix to centre on. */
  isLocating: boolean;
  moveCamera: (target: CameraTarget) => void;
  centerOnSelection: (center: Position) => void;
  startLocating: () => void;
  stopLocating: () => void;
  saveCamera: (camera: MapCamera) => void;
}

/** Centres on the rider's first fix unless the map has moved by then. */
export function useMapCamera(riderPosition: Position | null): MapCameraControl {
  const store = useLocalStore();
  const [camera, setCamera] = useState<MapCamera>();
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>(() =>
    store.getValue(lastCameraEntry),
  );
  const [isLocating, setIsLocating] = useState(true);

  const moveCamera = useCallback((target: CameraTarget) => {
    setIsLocating(false);
    setCameraTarget(target);
  }, []);

  if (isLocating && riderPosition) {
    moveCamera({ center: { lat: riderPosition.lat, lng: riderPosition.lng }, zoom: RIDER_ZOOM });
  }

  return {
    camera,
    cameraTarget,
    isLocating,
    moveCamera,
    centerOnSelection: (center) =>
      moveCamera({ center, zoom: Math.max(camera?.zoom ?? 0, MIN_SELECTION_ZOOM) }),
    startLocating: () => setIsLocating(true),
    stopLocating: () => setIsLocating(false),
    saveCamera: ({ center, zoom }) => {
      setCamera({ center, zoom });
      // After a failed write, the next launch only opens on an older area.
      store.updateValue(lastCameraEntry, () => ({ center, zoom })).catch(noop);
    },
  };
}
