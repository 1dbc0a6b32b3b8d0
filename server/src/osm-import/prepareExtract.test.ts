import { readFile, stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';
import { describe, expect, it } from 'vitest';

import {
  createFilePath,
  createTown,
  createWorkspace,
  HEIDELBERG,
  writeFixture,
} from '../../test/importFixtures';
import { prepareExtract } from './prepareExtract';

async function prepareFile(filePath) {
  return prepareExtract(await createWorkspace(), filePath, await createFilePath('out.osm.pbf'));
}

async function computeChecksum(filePath) {
  return (await prepareFile(filePath)).checksum;
}

function writeTown() {
  return writeFixture(createTown(HEIDELBERG, { name: 'Römerstraße, "50%" = @' }));
}

async function convertTown(fileName, ...osmiumArgs) {
  const filePath = await createFilePath(fileName);
  await execa('osmium', ['cat', await writeTown(), '-o', filePath, ...osmiumArgs]);
  return filePath;
}

async function writeText(fileName, text) {
  const filePath = await createFilePath(fileName);
  await writeFile(filePath, text);
  return filePath;
}

async function readTownElements() {
  return (await readFile(await writeTown(), 'utf8')).trim().split('\n').slice(1, -1);
}

function writeElements(elements, prefix = '') {
  return writeText('town.osm', `${prefix}<osm version="0.6">${elements.join('\r\n')}</osm>`);
}

describe('gives the same result as for sorted XML', () => {
  it.each([
    ['town.osm.pbf', 'pbf'],
    ['town.osm.bz2', 'osm.bz2'],
    ['town.osm.gz', 'osm.gz'],
    ['TOWN.OSM.PBF', 'pbf'],
    ['town.osm.pbf.1', 'pbf'],
    ['-my town (1).pbf', 'pbf'],
    ['map', 'osm'],
    ['town.osm (1).gz', 'osm.gz'],
    ['TOWN.OSM.BZ2', 'osm.bz2'],
  ])('for %s', async (fileName, format) => {
    const filePath = await convertTown(fileName, '-f', format);

    expect(await computeChecksum(filePath)).toBe(await computeChecksum(await writeTown()));
  });

  it('for unsorted objects', async () => {
    const filePath = await writeElements((await readTownElements()).reverse());

    expect(await computeChecksum(filePath)).toBe(await computeChecksum(await writeTown()));
  });

  it('for objects that are repeated without tags', async () => {
    const elements = await readTownElements();
    const untaggedElements = elements.map((element) => element.replace(/<tag.*?>/g, ''));
    const filePath = await writeElements([...elements, ...untaggedElements]);

    expect(await computeChecksum(filePath)).toBe(await computeChecksum(await writeTown()));
  });

  it('for a byte order mark', async () => {
    const filePath = await writeElements(await readTownElements(), '\ufeff');

    expect(await computeChecksum(filePath)).toBe(await computeChecksum(await writeTown()));
  });
});

describe('takes the date of the data', () => {
  it('from the header', async () => {
    const filePath = await convertTown(
      'town.osm.pbf',
      '--output-header=osmosis_replication_timestamp=2024-05-01T00:00:00Z',
    );

    expect((await prepareFile(filePath)).dataDate).toEqual(new Date('2024-05-01'));
  });

  it('from the last edit', async () => {
    const elements = (await readTownElements()).map((element, index) =>
      element.replace('>', ` timestamp="${2023 - index}-02-01T00:00:00Z">`),
    );
    const filePath = await writeElements(elements);

    expect((await prepareFile(filePath)).dataDate).toEqual(new Date('2023-02-01'));
  });
});

describe('rejects', () => {
  it('a missing file', async () => {
    const filePath = await createFilePath('absent.osm.pbf');

    await expect(prepareFile(filePath)).rejects.toThrow(`${filePath} does not exist.`);
  });

  it('a directory', async () => {
    const directory = path.dirname(await writeTown());

    await expect(prepareFile(directory)).rejects.toThrow(`Cannot read ${directory}`);
  });

  it.each(['town.osm', 'town.osm.pbf', 'town.osm.bz2', 'town.osm.gz'])(
    'a truncated %s',
    async (fileName) => {
      const filePath = await convertTown(fileName);
      await truncate(filePath, (await stat(filePath)).size - 20);

      await expect(prepareFile(filePath)).rejects.toThrow(`${filePath} is truncated`);
    },
  );

  it.each([
    ['an empty file', ''],
    ['an error page', '<!DOCTYPE html><html><body>Not found</body></html>'],
    ['GeoJSON', '{"type": "FeatureCollection", "features": []}'],
  ])('%s', async (_description, text) => {
    const filePath = await writeText('town.osm.pbf', text);

    await expect(prepareFile(filePath)).rejects.toThrow('is not an OpenStreetMap extract');
  });

  it.each(['town.osc', 'town.osh.pbf'])('the change or history file %s', async (fileName) => {
    await expect(prepareFile(await convertTown(fileName))).rejects.toThrow('change or history');
  });

  it('a PBF file that ends after its nodes', async () => {
    const filePath = await convertTown('town.osm.pbf', '--object-type=node');

    await expect(prepareFile(filePath)).rejects.toThrow('holds no roads');
  });
});
