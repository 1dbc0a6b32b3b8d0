export type GeocodingTables = object;
