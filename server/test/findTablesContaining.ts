import { sql } from 'kysely';

import type { Database } from '../src/database/connection';

/** Returns the sorted names of the tables that hold `text` in any column. */
export async function findTablesContaining(database: Database, text: string): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> 'spatial_ref_sys'
    order by tablename
  `.execute(database);

  const tableNames = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select from ${sql.table(name)} as record where strpos(record::text, ${text}) > 0
    `.execute(database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
