import type { Migration } from 'kysely';

import * as extensions from './0001-extensions';
import * as regionsAndLanes from './0002-regions-and-lanes';
import * as points from './0003-points';
import * as searchIndex from './0004-search-index';
import * as accounts from './0005-accounts';
import * as contributions from './0006-contributions';
import * as threads from './0007-threads';

/** Applied in the order of their names. A released migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  '0001-extensions': extensions,
  '0002-regions-and-lanes': regionsAndLanes,
  '0003-points': points,
  '0004-search-index': searchIndex,
  '0005-accounts': accounts,
  '0006-contributions': contributions,
  '0007-threads': threads,
};
