import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../clock';
import type { Database } from '../database/connection';

export interface FeedPollerOptions {
  database: Database;
  clock: Clock;
  logger: Pick<FastifyBaseLogger, 'warn'>;
  /** The URL of each feed's `gbfs.json`. */
  feedUrls: string[];
  intervalMs?: number;
}

/** Polls the feeds now and then every `intervalMs`. Returns the function that stops it. */
export function startFeedPoller(_options: FeedPollerOptions): () => Promise<void> {
  return () => Promise.resolve();
}
