/** The one layer of each vector tile. Its features have the properties `kind` and `name`. */
export const BASEMAP_LAYER = 'basemap';
export const MAX_TILE_ZOOM = 15;

export const MIN_ZOOM_BY_KIND = {
  townName: 0,
  water: 0,
  mainRoad: 7,
  park: 9,
  waterway: 10,
  districtName: 10,
  street: 10,
  parkName: 14,
  path: 13,
  building: 14,
};

export type FeatureKind = keyof typeof MIN_ZOOM_BY_KIND;
