import { parseArguments } from '@pedalane/server/commands/parseArguments';
import { OperatorError } from '@pedalane/server/commands/runCommand';

import { loadBasemap } from '../basemap/loadBasemap';
import { DEV_DATA_DIRECTORY, readDevConfig } from '../devConfig';
import { runMetroServers } from '../expoCli';
import { createFakeServer } from '../fake-server/createFakeServer';
import {
  ANY_ADDRESS,
  assertPortIsFree,
  findLanAddress,
  getLoopbackUrl,
  LOOPBACK_ADDRESS,
} from '../network';
import { assertPrerequisites, checkOsmium } from '../prerequisites';
import { SAMPLE_TRIP } from '../sample-town/places';
import { writeSampleTown } from '../sample-town/writeSampleTown';
import { createStandInServer } from '../stand-ins/standInServer';
import { runUntilInterrupted } from './runUntilInterrupted';

const USAGE = 'Usage: npm run dev:fake -- [--lan]';

await runUntilInterrupted(async (signal) => {
  const { values, positionals } = parseArguments(USAGE, { lan: { type: 'boolean' } });
  if (positionals.length > 0) throw new OperatorError(USAGE);
  const { ports } = readDevConfig();
  const lanAddress = values.lan ? findLanAddress() : undefined;
  await assertPrerequisites([checkOsmium(signal), ...Object.values(ports).map(assertPortIsFree)]);

  const apiServer = await createFakeServer();
  await apiServer.listen({ host: values.lan ? ANY_ADDRESS : LOOPBACK_ADDRESS, port: ports.api });

  const basemap = await loadBasemap(await writeSampleTown(DEV_DATA_DIRECTORY), signal);
  const standInServer = await createStandInServer(basemap, () => ({
    apiUrl: getLoopbackUrl(apiServer),
    startPosition: SAMPLE_TRIP.origin.position,
  }));
  // The fake server mails no code, and accepts any.
  standInServer.get('/sign-in-codes', () => []);
  await standInServer.listen({ host: LOOPBACK_ADDRESS, port: ports.standIn });

  await runMetroServers(ports, lanAddress, signal);
});
