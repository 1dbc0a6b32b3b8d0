import { expect, it } from 'vitest';

import { connectDatabase } from './connection';

it('names DATABASE_URL when a password is not percent-encoded', async () => {
  const connection = connectDatabase('postgres://pedalane:pass#word@127.0.0.1/pedalane');

  await expect(connection).rejects.toThrow('DATABASE_URL');
});
