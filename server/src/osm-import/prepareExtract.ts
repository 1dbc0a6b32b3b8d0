import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { inspectFile, type Bounds, type FileInfo } from './inspectFile';
import { OPL_FORMAT, runOsmium, streamOsmiumLines } from './osmium';
import { writeLines, type Workspace } from './selectObjects';

/** Every later import reads this file again, and LZ4 is several times as fast as zlib. */
const STORED_FORMAT = 'pbf,add_metadata=false,pbf_compression=lz4';

export interface PreparedExtract {
  checksum: string;
  dataDate: Date;
  nodeBounds: Bounds;
  /** The box that the extract was cut to, if its header states one. */
  statedBounds?: Bounds;
}

/** Validates the file at `filePath`, and writes it to `outputPath` as sorted PBF without metadata. */
export async function prepareExtract(
  workspace: Workspace,
  filePath: string,
  outputPath: string,
): Promise<PreparedExtract> {
  const { signal } = workspace;
  const { header, data, inputArgs } = await inspectFile(filePath, signal);
  const isNormalized = data.objects_ordered && !data.multiple_versions;
  const sortedInputArgs = isNormalized
    ? inputArgs
    : [await writeLines(workspace, 'opl', streamSortedUniqueObjects(inputArgs, signal))];
  await runOsmium(
    ['cat', ...sortedInputArgs, '-f', STORED_FORMAT, '-o', outputPath, '--fsync'],
    signal,
  );

  const hash = createHash('sha256');
  await pipeline(createReadStream(outputPath), hash);
  return {
    checksum: hash.digest('hex'),
    dataDate: findDataDate({ header, data }) ?? new Date(),
    nodeBounds: data.bbox,
    statedBounds: header.boxes[0],
  };
}

/** Keeps the last tagged copy of an object: Overpass repeats referenced objects without tags. */
async function* streamSortedUniqueObjects(
  inputArgs: string[],
  signal: AbortSignal,
): AsyncGenerator<string> {
  let pendingLine: string | undefined;
  for await (const line of streamOsmiumLines(['sort', ...inputArgs, '-f', OPL_FORMAT], signal)) {
    const [osmId, tagsField] = line.split(' ');
    const isDuplicate = pendingLine?.startsWith(`${osmId} `);
    if (pendingLine && !isDuplicate) yield pendingLine;
    if (!isDuplicate || tagsField !== 'T') pendingLine = line;
  }
  if (pendingLine) yield pendingLine;
}

function findDataDate({ header, data }: FileInfo): Date | undefined {
  const time = header.option?.osmosis_replication_timestamp ?? data.timestamp?.last;
  // Where no object has a timestamp, osmium reports one in 1970.
  return time && !time.startsWith('1970') ? new Date(time) : undefined;
}
