import { expect, it } from 'vitest';

import { createWorkspace } from '../../test/importFixtures';
import { mergeExtracts } from './mergeExtracts';
import { writeLines } from './selectObjects';
import { streamFeatures } from './streamFeatures';

const TRIANGLE_NODES = ['n1 x0 y0', 'n2 x1 y0', 'n3 x1 y1'];

async function readNamedFeatures(lines) {
  const workspace = await createWorkspace();
  const extract = await mergeExtracts(workspace, [await writeLines(workspace, 'opl', lines)]);
  const features = [];
  for await (const feature of streamFeatures(extract, ['nwr/name'])) features.push(feature);
  return features;
}

it('yields a matching node with all its tags', async () => {
  const features = await readNamedFeatures(['n1 Tname=Kiosk,fee=no x8 y49', 'n2 Tfee=no x8 y49']);

  expect(features).toMatchObject([
    {
      osmId: 'n1',
      tags: { name: 'Kiosk', fee: 'no' },
      geometry: { type: 'Point', coordinates: [8, 49] },
    },
  ]);
});

it('yields nothing when nothing matches', async () => {
  expect(await readNamedFeatures(TRIANGLE_NODES)).toEqual([]);
});

it.each([
  ['leisure=park', 'MultiPolygon'],
  ['highway=residential', 'LineString'],
  ['highway=pedestrian,area=yes', 'MultiPolygon'],
])('yields a closed way with %s once, as a %s', async (tags, type) => {
  const features = await readNamedFeatures([
    ...TRIANGLE_NODES,
    `w1 Tname=Ring,${tags} Nn1,n2,n3,n1`,
  ]);

  expect(features).toMatchObject([{ osmId: 'w1', geometry: { type } }]);
});

it('assembles a multipolygon from untagged ways', async () => {
  const features = await readNamedFeatures([
    ...TRIANGLE_NODES,
    'w1 Nn1,n2,n3',
    'w2 Nn3,n1',
    'r1 Ttype=multipolygon,name=Park Mw1@outer,w2@outer',
  ]);

  expect(features).toMatchObject([{ osmId: 'r1', geometry: { type: 'MultiPolygon' } }]);
});
