import { emailSchema } from '@pedalane/core';
import { z } from 'zod';

import { setModeratorFlag, upsertUser } from '../auth/userQueries';
import { readConfig, storageConfigSchema } from '../config';
import { connectDatabase, type Database } from '../database/connection';
import { assertMigrated } from '../database/migrator';
import { OperatorError, runCommand } from './runCommand';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

async function grantModeratorFlag(database: Database, email: string): Promise<void> {
  const hasAccount = await setModeratorFlag(database, email, true);
  if (!hasAccount) {
    await upsertUser(database, { email, units: null }, new Date());
    await setModeratorFlag(database, email, true);
    console.log(`Created an account for ${email}, which has not signed in yet.`);
  }
  console.log(`${email} is now a moderator.`);
}

async function revokeModeratorFlag(database: Database, email: string): Promise<void> {
  const hasAccount = await setModeratorFlag(database, email, false);
  if (!hasAccount) throw new OperatorError(`No account has the address ${email}.`);
  console.log(`${email} is no longer a moderator.`);
}

await runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new OperatorError(
      'EMAIL must be one e-mail address. Usage: npm run moderator:grant -- EMAIL, or npm run moderator:revoke -- EMAIL',
    );
  }
  const [action, email] = parsedArguments.data;

  const database = await connectDatabase(readConfig(storageConfigSchema).DATABASE_URL);
  await assertMigrated(database);
  if (action === 'grant') await grantModeratorFlag(database, email);
  else await revokeModeratorFlag(database, email);
  await database.destroy();
});
