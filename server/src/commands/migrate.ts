import { readConfig, storageConfigSchema } from '../config';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrator';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const database = await connectDatabase(readConfig(storageConfigSchema).DATABASE_URL);
  const appliedNames = await migrateDatabase(database);
  await database.destroy();
  for (const name of appliedNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
