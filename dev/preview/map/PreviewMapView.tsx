import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, type ReactNode } from 'react';

import { useAppTheme } from '@/contexts/AppThemeContext';
import type { MapLine, MapViewProps } from '@/lib/device/mapView';

import { LINES_ID } from './mapStyle';
import { linesByMap } from './mountedMaps';
import { PreviewMarker } from './PreviewMarker';
import { useMapCamera } from './useMapCamera';
import { useMapInstance } from './useMapInstance';
import { useMapPresses } from './useMapPresses';

const NO_LINES: MapLine[] = [];

/** The stand-in for Google's map view. */
export function PreviewMapView(props: MapViewProps): ReactNode {
  const [attachMap, map] = useMapInstance();
  const pointerEvents = props.isInteractive === false ? 'none' : 'auto';
  return (
    <div ref={attachMap} style={{ position: 'absolute', inset: 0, zIndex: 0, pointerEvents }}>
      {map && <MapContents map={map} {...props} />}
    </div>
  );
}

function MapContents({ map, ...props }: MapViewProps & { map: MapLibreMap }): ReactNode {
  const { lines = NO_LINES, markers } = props;
  const { colors } = useAppTheme();
  useMapCamera(map, props);
  useMapPresses(map, props);

  useEffect(() => {
    for (const [name, color] of Object.entries(colors.map)) map.setGlobalStateProperty(name, color);
  }, [map, colors]);

  useEffect(() => {
    const features = lines.map(convertToFeature);
    void map.getSource<GeoJSONSource>(LINES_ID)?.setData({ type: 'FeatureCollection', features });
    linesByMap.set(map, lines);
    return () => void linesByMap.delete(map);
  }, [map, lines]);

  return markers?.map((marker) => <PreviewMarker key={marker.key} map={map} marker={marker} />);
}

function convertToFeature({ key, positions, color, width, zIndex }: MapLine): Feature {
  return {
    type: 'Feature',
    properties: { key, color, width, zIndex },
    geometry: { type: 'LineString', coordinates: positions.map(({ lat, lng }) => [lng, lat]) },
  };
}
