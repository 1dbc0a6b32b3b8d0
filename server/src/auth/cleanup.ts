import type { Database } from '../database/connection';
import type { Server, ServerDependencies } from '../http/types';

export const CLEANUP_INTERVAL_MS = 10 * 60_000;
const EXPIRING_TABLES = ['sessions', 'signInCodes', 'rateLimitCounters'] as const;

export function scheduleCleanup(server: Server, { database, clock }: ServerDependencies): void {
  const timer = setInterval(() => {
    deleteExpiredRows(database, clock.getCurrentTime()).catch((error) => server.log.error(error));
  }, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', () => clearInterval(timer));
}

async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
