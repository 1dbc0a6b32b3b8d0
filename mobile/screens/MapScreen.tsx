import type { Position } from '@pedalane/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterChips, type MapFilter } from '@/components/map/FilterChips';
import { LaneLegend } from '@/components/map/LaneLegend';
import { MapOverlay } from '@/components/map/MapOverlay';
import { PointMap } from '@/components/map/PointMap';
import { PointSheet } from '@/components/map/PointSheet';
import { StackSheet } from '@/components/map/StackSheet';
import { useAreaState } from '@/lib/hooks/useAreaState';
import { useMapArea } from '@/lib/hooks/useMapArea';
import { useMapCamera } from '@/lib/hooks/useMapCamera';
import { useMapLanes } from '@/lib/hooks/useMapLanes';
import { useMapPoints } from '@/lib/hooks/useMapPoints';
import { useMapSelection, type MapParams } from '@/lib/hooks/useMapSelection';
import { useRiderPosition } from '@/lib/hooks/useRiderPosition';
import { useTabBarClearance } from '@/navigation/useTabBarClearance';

const CHIP_ROW_HEIGHT = 52;

export function MapScreen({ route }: StaticScreenProps<MapParams>): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const [sheetHeight, setSheetHeight] = useState(tabBarClearance);
  const [filter, setFilter] = useState<MapFilter>({ categories: [], showsLanes: true });

  const riderPosition = useRiderPosition();
  const { camera, ...cameraControl } = useMapCamera(riderPosition);
  const area = useMapArea(camera);
  const laneLines = useMapLanes(area, filter.showsLanes);
  const mapPoints = useMapPoints(area, filter.categories);
  const areaState = useAreaState(mapPoints, camera);
  const { openSheet, point, pointQuery, stackPoints, selectPoints } = useMapSelection(
    route.params?.pointId,
    mapPoints.points,
    cameraControl.centerOnSelection,
  );
  const closeSheet = (): void => selectPoints([]);

  function openAddPoint(position: Position | undefined): void {
    navigation.navigate('SubmissionForm', { type: 'newPoint', position });
  }

  return (
    <>
      <PointMap
        area={area}
        points={mapPoints.points}
        isTruncated={mapPoints.isTruncated}
        laneLines={laneLines}
        selectedPoint={point}
        riderPosition={riderPosition}
        cameraTarget={cameraControl.cameraTarget}
        padding={{
          top: insets.top + CHIP_ROW_HEIGHT,
          bottom: openSheet ? sheetHeight : tabBarClearance,
        }}
        onSelectPoints={selectPoints}
        onZoomIn={cameraControl.moveCamera}
        onViewportChange={cameraControl.saveCamera}
        onGestureStart={cameraControl.stopLocating}
        onPress={closeSheet}
        onLongPress={openAddPoint}
      />
      <MapOverlay
        chips={<FilterChips filter={filter} onChange={setFilter} />}
        legend={
          filter.showsLanes &&
          area && <LaneLegend zoomLevel={area.zoomLevel} hasLanes={laneLines.length > 0} />
        }
        areaState={areaState}
        isSheetOpen={openSheet !== undefined}
        isLocating={cameraControl.isLocating}
        onLocate={cameraControl.startLocating}
        onAddPoint={() => openAddPoint(camera?.center)}
      />
      {openSheet === 'point' && (
        <PointSheet
          point={point}
          error={pointQuery.error}
          riderPosition={riderPosition}
          onRetry={() => void pointQuery.refetch()}
          onClose={closeSheet}
          onCoveredHeightChange={setSheetHeight}
        />
      )}
      {openSheet === 'stack' && (
        <StackSheet
          points={stackPoints}
          onSelect={(stackPoint) => selectPoints([stackPoint])}
          onClose={closeSheet}
          onCoveredHeightChange={setSheetHeight}
        />
      )}
    </>
  );
}
