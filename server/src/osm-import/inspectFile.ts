import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { ExecaError } from 'execa';

import { OperatorError } from '../commands/runCommand';
import { runOsmium } from './osmium';

const SIGNATURE_BYTE_COUNT = 64;

/** osmium goes by the extension, which downloads such as `map` or `city.osm.pbf.1` lack. */
const FORMAT_SIGNATURES = [
  { format: 'pbf', signature: /^.{6}OSMHeader/s },
  { format: 'osm', signature: /^(\xef\xbb\xbf)?\s*</ },
  { format: 'osm.gz', signature: /^\x1f\x8b/ },
  { format: 'osm.bz2', signature: /^BZh/ },
];

export type Bounds = [west: number, south: number, east: number, north: number];

/** The output of `osmium fileinfo --extended --json`. */
export interface FileInfo {
  header: { boxes: Bounds[]; with_history: boolean; option: Record<string, string> | null };
  data: {
    bbox: Bounds;
    timestamp?: { first: string; last: string };
    objects_ordered: boolean;
    multiple_versions?: boolean;
    count: { nodes: number; ways: number };
  };
}

export interface InspectedFile extends FileInfo {
  /** The arguments that make osmium read the file. */
  inputArgs: string[];
}

/** Reads the whole file at the absolute `filePath`, and rejects what is not an OSM extract. */
export async function inspectFile(filePath: string, signal: AbortSignal): Promise<InspectedFile> {
  const format = await detectFormat(filePath);
  const inputArgs = format ? [filePath, '--input-format', format] : [filePath];
  const args = ['fileinfo', ...inputArgs, '--extended', '--no-crc', '--json'];
  const output = await runOsmium(args, signal).catch((error: unknown) => {
    if (!(error instanceof ExecaError)) throw error;
    throw new OperatorError(
      `${filePath} is truncated, or is not an OpenStreetMap extract (.osm.pbf or .osm). Download it again. osmium reports: ${String(error.stderr)}`,
    );
  });

  const { header, data } = JSON.parse(output) as FileInfo;
  if (header.with_history) {
    throw new OperatorError(`${filePath} is a change or history file. Import an extract instead.`);
  }
  if (data.count.nodes === 0 || data.count.ways === 0) throw createNoRoadsError(filePath);
  return { header, data, inputArgs };
}

export function createNoRoadsError(filePath: string): OperatorError {
  return new OperatorError(
    `${filePath} holds no roads, so it is truncated or filtered. Import a complete extract.`,
  );
}

async function detectFormat(filePath: string): Promise<string | undefined> {
  const firstBytes = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT })).catch(
    ({ code, message }: NodeJS.ErrnoException) => {
      throw new OperatorError(
        code === 'ENOENT' ? `${filePath} does not exist.` : `Cannot read ${filePath} (${message}).`,
      );
    },
  );
  const text = firstBytes.toString('latin1');
  return FORMAT_SIGNATURES.find(({ signature }) => signature.test(text))?.format;
}
