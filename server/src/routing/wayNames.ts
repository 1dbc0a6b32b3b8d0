/** What a step calls a way that has no name. The importer stores it as the way's name. */
export const GENERIC_NAMES = {
  cyclePath: 'the cycle path',
  path: 'the path',
  track: 'the track',
  serviceRoad: 'the service road',
};

export function isProperName(name: string | undefined): boolean {
  return name !== undefined && !Object.values(GENERIC_NAMES).includes(name);
}

/** The second name of a cycle path that has taken the name of the street beside it. */
export function formatSidePathName(streetName: string): string {
  return `${GENERIC_NAMES.cyclePath} along ${streetName}`;
}
