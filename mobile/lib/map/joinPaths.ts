import Flatbush from 'flatbush';
import minBy from 'lodash/minBy';

/** Smaller than the default, which suits a search that finds only a few ends. */
const INDEX_NODE_SIZE = 6;

interface Vertex {
  x: number;
  y: number;
}

export type Path = Vertex[];

/** Joins paths end to end wherever two ends are within `maxGap` on each axis, nearest first. */
export function joinPaths(paths: Path[], maxGap: number): Path[] {
  const ends = paths.flatMap((path) =>
    [...path.slice(0, 1), ...path.slice(-1)].map((vertex) => ({ vertex, path })),
  );
  if (ends.length === 0) return [];
  const endIndex = new Flatbush(ends.length, INDEX_NODE_SIZE);
  for (const { vertex } of ends) endIndex.add(vertex.x, vertex.y);
  endIndex.finish();
  const unjoinedPaths = new Set(paths);

  /** Removes the nearest path from `unjoinedPaths`, and returns it starting at its nearer end. */
  function takeNearestPath(tail: Vertex | undefined): Path | undefined {
    if (!tail) return undefined;
    const { x, y } = tail;
    const freeEnds = endIndex
      .search(x - maxGap, y - maxGap, x + maxGap, y + maxGap)
      .flatMap((index) => ends[index] ?? [])
      .filter(({ path }) => unjoinedPaths.has(path));
    const end = minBy(freeEnds, ({ vertex }) => Math.hypot(vertex.x - x, vertex.y - y));
    if (!end) return undefined;
    unjoinedPaths.delete(end.path);
    return end.vertex === end.path[0] ? end.path : [...end.path].reverse();
  }

  function extendPath(path: Path): Path {
    const vertices = [...path];
    let nextPath = takeNearestPath(vertices.at(-1));
    while (nextPath) {
      vertices.push(...nextPath);
      nextPath = takeNearestPath(vertices.at(-1));
    }
    return vertices;
  }

  const joinedPaths: Path[] = [];
  for (const path of unjoinedPaths) {
    unjoinedPaths.delete(path);
    joinedPaths.push(extendPath(extendPath(path).reverse()));
  }
  return joinedPaths;
}
