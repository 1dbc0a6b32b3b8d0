import { access } from 'node:fs/promises';

import { OperatorError } from '@pedalane/server/commands/runCommand';
import which from 'which';

const DEFAULT_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string | undefined {
  const { CHROMIUM_PATH } = process.env;
  const commands = CHROMIUM_PATH ? [CHROMIUM_PATH] : DEFAULT_COMMANDS;
  return commands.flatMap((command) => which.sync(command, { nothrow: true }) ?? [])[0];
}

export async function checkChromium(): Promise<void> {
  await access(findChromium() ?? '').catch(() => {
    throw new OperatorError(
      'Cannot find Chromium. Install it (Debian: apt install chromium; macOS: brew install --cask chromium), or set CHROMIUM_PATH.',
    );
  });
}
