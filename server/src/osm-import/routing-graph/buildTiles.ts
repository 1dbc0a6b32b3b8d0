import path from 'node:path';

import { execa } from 'execa';

/** Builds Valhalla's graph of the PBF file at `inputPath` into the tile directory of `config`. */
export async function buildTiles(
  inputPath: string,
  config: object,
  signal?: AbortSignal,
): Promise<void> {
  // The `valhalla` command forwards no signal to a program that it starts, so it only locates one.
  const { stdout: binaryDirectory } = await execa('valhalla', ['print_bin_path'], {
    preferLocal: true,
    localDir: import.meta.dirname,
  });
  await execa(
    path.join(binaryDirectory, 'valhalla_build_tiles'),
    ['--inline-config', JSON.stringify(config), inputPath],
    { cancelSignal: signal },
  );
}
