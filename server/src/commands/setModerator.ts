import { emailSchema } from '@pedalane/core';
import { z } from 'zod';

import { setModeratorFlag } from '../auth/userQueries';
import { readConfig, storageConfigSchema } from '../config';
import { connectDatabase } from '../database/connection';
import { assertMigrated } from '../database/migrator';
import { OperatorError, runCommand } from './runCommand';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

await runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new OperatorError(
      'EMAIL must be one e-mail address. Usage: npm run moderator:grant -- EMAIL, or npm run moderator:revoke -- EMAIL',
    );
  }
  const [action, email] = parsedArguments.data;
  const isModerator = action === 'grant';

  const database = await connectDatabase(readConfig(storageConfigSchema).DATABASE_URL);
  await assertMigrated(database);
  const hasAccount = await setModeratorFlag(database, email, isModerator);
  await database.destroy();

  if (!hasAccount) {
    throw new OperatorError(
      `No account has the address ${email}. Sign in with it once in the app, then run this again.`,
    );
  }
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
});
