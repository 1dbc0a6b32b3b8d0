import type { Database } from '../database/connection';

export type OsmTags = Record<string, string>;

/** The data of all regions, with each OSM object once. It is empty after the last removal. */
export interface MergedExtract {
  /** A sorted PBF file. */
  path: string;
  /** The same data with node locations stored in the ways, and without untagged nodes. */
  locatedPath: string;
  /** Deleted after the import. */
  temporaryDirectory: string;
  /** Aborted when the import is interrupted, or when a concurrent stage fails. */
  signal: AbortSignal;
}

/** Streams `rows` into `table`, and returns their count. */
export type CopyRows = (
  table: string,
  columns: string[],
  rows: AsyncIterable<unknown[]> | unknown[][],
) => Promise<number>;

/** The input of a database stage, which makes its tables match `extract`. */
export interface ImportContext {
  extract: MergedExtract;
  /** The transaction of the whole import. */
  database: Database;
  copyRows: CopyRows;
}

export interface ImportOptions {
  databaseUrl: string;
  dataDirectory: string;
  /** Receives lines of text for the operator. */
  reportProgress?: (message: string) => void;
  signal?: AbortSignal;
}
