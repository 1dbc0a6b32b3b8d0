import type { Generated } from 'kysely';

export interface ImportTables {
  regions: {
    name: string;
    /** SHA-256 of the stored extract, and the name of its file. */
    checksum: string;
    /** The date that the extract states, else the time of its import. */
    dataDate: Date;
    importedAt: Generated<Date>;
    coverage: string;
  };
  /** Road density on a grid of `CELL_SIZE_DEG`. */
  regionCells: { regionName: string; x: number; y: number; roadNodeCount: number };
  routingGraphs: {
    version: string;
    sequenceNumber: Generated<number>;
    leasedUntil: Generated<Date>;
  };
}
