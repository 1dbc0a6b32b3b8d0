import { runCommand } from '@pedalane/server/commands/runCommand';

import { assertPrerequisites, checkOsmium, checkPostgres } from '../../dev/prerequisites';
import { checkChromium } from './chromium';

const { signal } = new AbortController();
await runCommand(() =>
  assertPrerequisites([checkPostgres(), checkOsmium(signal), checkChromium()]),
);
