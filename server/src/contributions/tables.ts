export type ContributionTables = object;
