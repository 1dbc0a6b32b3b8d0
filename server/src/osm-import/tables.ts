import type { Generated } from 'kysely';

export interface ImportTables {
  /** One row for each import or removal that may have files in the data directory. */
  imports: { id: Generated<string> };
  regions: {
    name: string;
    /** The import that stored the region's extract. */
    importId: string;
    /** SHA-256 of the stored extract. */
    checksum: string;
    /** The date that the extract states, else the time of its import. */
    dataDate: Date;
    importedAt: Generated<Date>;
    coverage: string;
  };
  /** Where a region has roads, on a grid of `CELL_SIZE_DEG`. */
  regionCells: { regionName: string; x: number; y: number; roadNodeCount: number };
  routingGraphs: {
    /** The id of the import that built the graph. */
    version: string;
    sequenceNumber: Generated<number>;
    leasedUntil: Generated<Date>;
  };
}
