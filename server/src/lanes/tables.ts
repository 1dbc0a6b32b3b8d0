export type LaneTables = object;
