import { sql, type Expression } from 'kysely';

import type { Database } from '../database/connection';

/** A condition on `points`. */
export const isListedByFeed = sql<boolean>`
  exists (select from feed_stations where point_id = points.id and is_listed)
`;

/** A condition on `points`: imports and feeds change only their own, unmoderated points. */
export const isWritableByImport = sql<boolean>`(points.source = 'import' and not points.is_moderated)`;

/** Retires or revives the points in `scope`: each is active while the extract or a feed has it. */
export async function updateImportedStatuses(
  database: Database,
  scope: Expression<unknown>,
): Promise<void> {
  const status = sql`case when is_in_extract or ${isListedByFeed} then 'active' else 'retired' end`;
  await sql`
    update points set status = ${status}, updated_at = now()
    where ${scope} and ${isWritableByImport} and status <> ${status}
  `.execute(database);
}
