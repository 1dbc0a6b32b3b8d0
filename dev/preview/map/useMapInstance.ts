import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useCallback, useState, type RefCallback } from 'react';

import { STAND_IN_URL } from '../standInApi';
import { MAP_STYLE } from './mapStyle';

setWorkerUrl(`${STAND_IN_URL}/maplibre-worker.mjs`);

/** Returns the ref for the map's container, and the map once its style has loaded. */
export function useMapInstance(): [RefCallback<HTMLDivElement>, MapLibreMap | null] {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const attachMap = useCallback((container: HTMLDivElement) => {
    const map = new MapLibreMap({
      container,
      style: MAP_STYLE,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
      trackResize: false,
    });
    map.on('style.load', () => setLoadedMap(map));

    // Screenshots wait until no map is busy.
    container.ariaBusy = 'true';
    map.on('dataloading', () => (container.ariaBusy = 'true'));
    map.on('movestart', () => (container.ariaBusy = 'true'));
    map.on('idle', () => (container.ariaBusy = 'false'));

    // A hidden screen has no size in a browser. On a phone its map keeps its size.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight > 0) map.resize();
    });
    resizeObserver.observe(container);

    return () => {
      resizeObserver.disconnect();
      setLoadedMap(null);
      map.remove();
    };
  }, []);

  return [attachMap, loadedMap];
}
