import { writeFile } from 'node:fs/promises';

import { expect, it, onTestFinished } from 'vitest';

import { createFilePath, createImportTarget } from '../../test/importFixtures';
import { createTestServer } from '../../test/testServer';
import { openRoutingEngine } from '../routing/routingEngine';
import { leaseCurrentGraph } from './graphVersions';
import { importRegion } from './importRegion';
import { removeRegions } from './removeRegions';

const ROAD = 'w1 Thighway=cycleway Nn1,n2,n3,n4,n5';

function getPosition(nodeId) {
  return { lat: 49.41, lng: Number(`8.69${nodeId}`) };
}

function getCoords(...nodeIds) {
  return nodeIds.map(getPosition).map(({ lat, lng }) => [lat, lng]);
}

function createNodes(...ids) {
  return ids.map((id) => `n${id} x${getPosition(id).lng} y${getPosition(id).lat}`);
}

function createDatedExtract(year) {
  return [
    ...createNodes(1, 2),
    `w1 t${year}-01-01T00:00:00Z Thighway=cycleway,name=${year} Nn1,n2`,
  ];
}

async function importLines({ options }, regionName, lines) {
  const filePath = await createFilePath('region.opl');
  await writeFile(filePath, `${lines.join('\n')}\n`);
  await importRegion({ ...options, regionName, filePath });
}

async function fetchLanes({ database }) {
  const server = await createTestServer({ database });
  return (await server.inject('/lanes?bbox=8,49,9,50')).json().lanes;
}

it('splits a lane where the extract lacks one of its nodes', async () => {
  const target = await createImportTarget();

  await importLines(target, 'town', [...createNodes(1, 2, 4, 5), ROAD]);

  expect(await fetchLanes(target)).toMatchObject([
    { id: 'w1', coords: getCoords(1, 2) },
    { id: 'w1.1', coords: getCoords(4, 5) },
  ]);
});

it('imports the negative ids of a file that an editor saved', async () => {
  const target = await createImportTarget();

  await importLines(target, 'town', [
    ...createNodes(1),
    'n-1 x8.692 y49.41',
    'w-1 Thighway=cycleway Nn1,n-1',
  ]);

  expect(await fetchLanes(target)).toMatchObject([{ id: 'w-1', coords: getCoords(1, 2) }]);
});

it('stores a lane that two regions each hold a part of as one whole row', async () => {
  const target = await createImportTarget();
  await importLines(target, 'west', [...createNodes(1, 2, 3), ROAD]);

  await importLines(target, 'east', [...createNodes(4, 5), ROAD]);

  expect(await fetchLanes(target)).toMatchObject([{ id: 'w1', coords: getCoords(1, 2, 3, 4, 5) }]);
});

it('routes along a way that two regions cut at different borders', async () => {
  const target = await createImportTarget();
  await importLines(target, 'west', [...createNodes(1, 2, 3), 'w1 Thighway=cycleway Nn1,n2,n3']);
  await importLines(target, 'east', [...createNodes(3, 4, 9), 'w1 Thighway=cycleway Nn3,n4,n9']);
  const graph = await leaseCurrentGraph(target.database, target.options.dataDirectory);
  onTestFinished(graph.release);
  const server = await createTestServer({
    database: target.database,
    routingEngine: openRoutingEngine(graph),
  });

  const response = await server
    .inject()
    .post('/routes')
    .body({ origin: getPosition(1), destination: getPosition(9) });

  expect(response.json().options).toMatchObject([{ distanceM: expect.closeTo(579, -1) }]);
});

it("applies one region's incomplete route relation to another region's way", async () => {
  const target = await createImportTarget();
  await importLines(target, 'west', [...createNodes(1, 2), 'w1 Thighway=residential Nn1,n2']);

  await importLines(target, 'east', [
    ...createNodes(3, 4, 5),
    'w2 Thighway=residential Nn3,n4',
    'w3 Thighway=residential Nn4,n5',
    'r1 Ttype=route,route=bicycle Mw3@,w99@,w1@,n3@,r7@',
  ]);

  expect(await fetchLanes(target)).toMatchObject([
    { id: 'w1', kind: 'signedRoute' },
    { id: 'w3', kind: 'signedRoute' },
  ]);
});

it('prefers the newer data, even if the older data is imported later', async () => {
  const target = await createImportTarget();
  await importLines(target, 'new', createDatedExtract(2025));

  await importLines(target, 'old', createDatedExtract(2020));

  expect(await target.listLaneNames()).toEqual(['2025']);
});

it('returns to the older data when the newer region is removed', async () => {
  const target = await createImportTarget();
  await importLines(target, 'old', createDatedExtract(2020));
  await importLines(target, 'new', createDatedExtract(2025));

  await removeRegions({ ...target.options, regionNames: ['new'] });

  expect(await target.listLaneNames()).toEqual(['2020']);
});
