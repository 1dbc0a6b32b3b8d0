import type { OsmFeature } from '@pedalane/server/osm-import/streamFeatures';

export type Vertex = [lng: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export function listVertices({ type, coordinates }: OsmFeature['geometry']): Vertex[] {
  if (type === 'Point') return [coordinates as Vertex];
  return (type === 'LineString' ? coordinates : coordinates.flat(2)) as Vertex[];
}

export function computeBounds(vertices: Vertex[]): Bounds {
  return vertices.reduce<Bounds>(
    ([west, south, east, north], [lng, lat]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}
