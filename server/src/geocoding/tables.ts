/** Raw SQL reads and writes the other tables of the search index. */
export interface GeocodingTables {
  searchPointChanges: { pointId: string };
}
