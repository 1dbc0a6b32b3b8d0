export type ThreadTables = object;
