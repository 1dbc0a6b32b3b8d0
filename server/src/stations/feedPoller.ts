import { setTimeout as delay } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';

import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import { redactUrl } from './fetchFeedFile';
import { fetchStations } from './fetchStations';
import { releasePollerLock, tryAcquirePollerLock } from './locks';
import { findListedFeedUrls } from './queries';
import { saveStations } from './saveStations';

const DEFAULT_INTERVAL_MS = 60_000;
/** Below the interval, so that a slow feed never delays the next poll of another. */
const DEFAULT_FEED_TIMEOUT_MS = 30_000;

interface PollOptions {
  database: Database;
  clock: Clock;
  logger: Pick<FastifyBaseLogger, 'warn'>;
  /** The URL of each feed's `gbfs.json`. */
  feedUrls: string[];
  /** Covers all the files of one feed. */
  feedTimeoutMs?: number;
}

interface PollerOptions extends PollOptions {
  intervalMs?: number;
}

/**
 * Polls the feeds now and then every `intervalMs`, unless another server instance does; in that
 * case it tries to take over every `intervalMs`. Returns the function that stops it.
 */
export function startFeedPoller(options: PollerOptions): () => Promise<void> {
  const stopController = new AbortController();
  const completion = runPoller(options, stopController.signal);
  return () => {
    stopController.abort();
    return completion;
  };
}

async function runPoller(options: PollerOptions, signal: AbortSignal): Promise<void> {
  const { database, logger, feedUrls } = options;
  do {
    await database
      .connection()
      .execute((lockConnection) => pollWhileLockIsHeld(lockConnection, options, signal))
      .catch((error: unknown) => logger.warn({ err: error }, 'GBFS polling failed'));
    await waitForInterval(options, signal);
  } while (!signal.aborted && feedUrls.length > 0);
}

async function pollWhileLockIsHeld(
  lockConnection: Database,
  options: PollerOptions,
  signal: AbortSignal,
): Promise<void> {
  try {
    // The lock is re-entrant. Taking it before each poll detects a lost connection.
    while (!signal.aborted && (await tryAcquirePollerLock(lockConnection))) {
      const interval = waitForInterval(options, signal);
      await pollFeeds(options, signal);
      // An instance without feeds only clears the removed ones, and must not keep the lock.
      if (options.feedUrls.length === 0) return;
      await interval;
    }
  } finally {
    await releasePollerLock(lockConnection);
  }
}

/** Resolves early when `signal` is aborted. */
function waitForInterval(
  { intervalMs = DEFAULT_INTERVAL_MS }: PollerOptions,
  signal: AbortSignal,
): Promise<void> {
  return delay(intervalMs, undefined, { signal }).catch(() => {});
}

/** Polls each feed once. A feed that fails is logged, and its stored data stays as it is. */
export async function pollFeeds(options: PollOptions, signal: AbortSignal): Promise<void> {
  const { database, clock, logger, feedUrls, feedTimeoutMs = DEFAULT_FEED_TIMEOUT_MS } = options;

  // This comes first, so that a feed under a new URL takes over the points of its old URL.
  for (const feedUrl of await findListedFeedUrls(database)) {
    if (!feedUrls.includes(feedUrl)) await saveStations(database, feedUrl, []);
  }

  // Two feeds that were saved concurrently could claim the same point.
  const runSerially = pLimit(1);
  const timeoutSignal = AbortSignal.timeout(feedTimeoutMs);
  const polls = feedUrls.map(async (feedUrl) => {
    try {
      const feedSignal = AbortSignal.any([signal, timeoutSignal]);
      const stations = await fetchStations(feedUrl, clock.getCurrentTime(), feedSignal);
      await runSerially(() => saveStations(database, feedUrl, stations));
    } catch (error) {
      if (signal.aborted) return;
      logger.warn({ err: error, feedUrl: redactUrl(feedUrl) }, 'GBFS feed was not updated');
    }
  });
  await Promise.all(polls);
}
