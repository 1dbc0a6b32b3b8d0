import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { runConcurrently } from './runConcurrently';

it('throws the first failure after the aborted tasks have ended', async () => {
  let hasEnded = false;

  const result = runConcurrently(new AbortController().signal, [
    async (signal) => {
      await once(signal, 'abort');
      await setImmediate();
      hasEnded = true;
      throw new Error('second failure');
    },
    () => Promise.reject(new Error('first failure')),
  ]);

  await expect(result).rejects.toThrow('first failure');
  expect(hasEnded).toBe(true);
});
