import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { ExecaError } from 'execa';

import { OperatorError } from '../commands/runCommand';
import { runOsmium } from './osmium';
import { createTemporaryPath, type Workspace } from './selectObjects';

type Bounds = [west: number, south: number, east: number, north: number];

/** The output of `osmium fileinfo --extended --json`. */
interface FileInfo {
  header: { boxes: Bounds[]; with_history: boolean; option: Record<string, string> };
  data: {
    bbox: Bounds;
    timestamp?: { last: string };
    objects_ordered: boolean;
    count: { nodes: number; ways: number };
  };
}

export interface PreparedExtract {
  path: string;
  checksum: string;
  dataDate: Date;
  bounds: Bounds;
}

/** Validates the OSM file at `filePath`, and converts it to a sorted PBF file without metadata. */
export async function prepareExtract(
  workspace: Workspace,
  filePath: string,
): Promise<PreparedExtract> {
  const { data } = await readFileInfo(filePath, workspace.signal);
  const outputPath = createTemporaryPath(workspace, 'osm.pbf');
  await runOsmium(
    [
      data.objects_ordered ? 'cat' : 'sort',
      filePath,
      '-f',
      'pbf,add_metadata=false',
      '-o',
      outputPath,
    ],
    workspace.signal,
  );
  const hash = createHash('sha256');
  await pipeline(createReadStream(outputPath), hash);
  return {
    path: outputPath,
    checksum: hash.digest('hex'),
    dataDate: new Date(),
    bounds: data.bbox,
  };
}

async function readFileInfo(filePath: string, signal: AbortSignal): Promise<FileInfo> {
  try {
    return JSON.parse(
      await runOsmium(['fileinfo', '--extended', '--no-crc', '--json', filePath], signal),
    ) as FileInfo;
  } catch (error) {
    if (!(error instanceof ExecaError)) throw error;
    throw new OperatorError(`Cannot read ${filePath} (${String(error.stderr)}).`);
  }
}
