import { containsPosition } from '@pedalane/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterChips, type MapFilter } from '@/components/map/FilterChips';
import { LaneLegend } from '@/components/map/LaneLegend';
import { MapOverlay } from '@/components/map/MapOverlay';
import { PointMap } from '@/components/map/PointMap';
import { PointSheet } from '@/components/map/PointSheet';
import { StackSheet } from '@/components/map/StackSheet';
import { useAreaStatus } from '@/lib/hooks/useAreaStatus';
import { useMapArea } from '@/lib/hooks/useMapArea';
import { useMapCamera } from '@/lib/hooks/useMapCamera';
import { useMapLanes } from '@/lib/hooks/useMapLanes';
import { useMapPoints } from '@/lib/hooks/useMapPoints';
import { useMapSelection, type MapParams } from '@/lib/hooks/useMapSelection';
import { usePoint } from '@/lib/hooks/usePoint';
import { useRiderPosition } from '@/lib/hooks/useRiderPosition';
import { useTabBarClearance } from '@/navigation/useTabBarClearance';

const CHIP_ROW_HEIGHT = 52;
const MIN_SELECTION_ZOOM = 15;

export function MapScreen({ route }: StaticScreenProps<MapParams>): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const [sheetHeight, setSheetHeight] = useState(tabBarClearance);
  const [filter, setFilter] = useState<MapFilter>({ categories: [], showsLanes: true });

  const riderPosition = useRiderPosition();
  const { camera, moveCamera, ...cameraControl } = useMapCamera(riderPosition);
  const area = useMapArea(camera);
  const laneLines = useMapLanes(area, filter.showsLanes);
  const { points, isTruncated, query: areaQuery } = useMapPoints(area, filter.categories);
  const areaStatus = useAreaStatus(areaQuery, camera);

  const pointId = route.params?.pointId;
  const { stackPoints, isSheetOpen, selectPoints } = useMapSelection(pointId);
  const pointQuery = usePoint(pointId);
  const selectedPoint = pointQuery.data ?? points.find(({ id }) => id === pointId);
  const sheetProps = { onClose: () => selectPoints([]), onCoveredHeightChange: setSheetHeight };

  const { lat, lng } = selectedPoint ?? stackPoints?.[0] ?? {};
  const getSelectionZoom = useEffectEvent(() => Math.max(camera?.zoom ?? 0, MIN_SELECTION_ZOOM));
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    moveCamera({ center: { lat, lng }, zoom: getSelectionZoom() });
  }, [lat, lng, moveCamera]);

  return (
    <>
      <PointMap
        area={area}
        points={points}
        isTruncated={isTruncated}
        laneLines={laneLines}
        selectedPoint={selectedPoint}
        riderPosition={riderPosition}
        cameraTarget={cameraControl.cameraTarget}
        padding={{
          top: insets.top + CHIP_ROW_HEIGHT,
          bottom: isSheetOpen ? sheetHeight : tabBarClearance,
        }}
        onSelectPoints={selectPoints}
        onZoomIn={moveCamera}
        onViewportChange={cameraControl.saveCamera}
        onGestureStart={cameraControl.stopLocating}
        onPress={sheetProps.onClose}
      />
      <MapOverlay
        chips={<FilterChips filter={filter} onChange={setFilter} />}
        legend={
          filter.showsLanes &&
          area && <LaneLegend zoomLevel={area.zoomLevel} hasLanes={laneLines.length > 0} />
        }
        areaState={{
          status: areaStatus === 'loading' && isTruncated ? 'truncated' : areaStatus,
          hasPoints: points.some((point) => area && containsPosition(area.box, point)),
          onRetry: () => void areaQuery.refetch(),
          onAddPoint: () => {},
        }}
        isSheetOpen={isSheetOpen}
        isLocating={cameraControl.isLocating}
        onLocate={cameraControl.startLocating}
      />
      {pointId !== undefined && (
        <PointSheet
          point={selectedPoint}
          error={pointQuery.error}
          riderPosition={riderPosition}
          onRetry={() => void pointQuery.refetch()}
          {...sheetProps}
        />
      )}
      {stackPoints && (
        <StackSheet
          points={stackPoints}
          onSelect={(point) => selectPoints([point])}
          {...sheetProps}
        />
      )}
    </>
  );
}
