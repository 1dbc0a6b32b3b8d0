import type { PointCategory } from '@pedalane/core';

const categoryColors: Record<PointCategory, string> = {
  bikeShare: '#C2255C',
  guardedParking: '#364FC7',
  rack: '#0B7285',
  repair: '#C2410C',
  store: '#862E9C',
  fuelAir: '#5C6B00',
};

export const lightColors = {
  page: '#F3F5F4',
  card: '#FFFFFF',
  /** A tile or field that lies on a card or a sheet. */
  inset: '#F3F5F4',
  divider: '#E1E6E3',
  text: '#121A17',
  secondaryText: '#5B6661',
  /** Text and icons on `accentFill`, `dangerFill` and the category colours. */
  onFill: '#FFFFFF',

  accent: '#0A5C45',
  accentFill: '#0A5C45',
  accentTint: '#E2EBE9',
  danger: '#B42318',
  dangerFill: '#C62828',
  dangerTint: '#F6E5E3',
  warning: '#8A5300',
  warningTint: '#F8EDDC',
  neutral: '#5B6661',
  neutralTint: '#E9ECEB',

  translucentSurface: 'rgba(255, 255, 255, 0.86)',
  tonalSurface: '#F4FBF7',
  tabIndicator: '#D5E7DF',
  handle: '#C4CBC8',
  ripple: 'rgba(18, 26, 23, 0.12)',
  shadow: 'rgba(18, 26, 23, 0.18)',
  scrim: 'rgba(18, 26, 23, 0.4)',

  category: categoryColors,
  lane: { path: '#0B8457', lane: '#1C74D9', signedRoute: '#8A5CD6', noLane: '#E08A00' },
  routeCasing: '#FFFFFF',
  inactiveRoute: '#98A29D',
  rider: '#2F7DF6',
  riderHalo: 'rgba(47, 125, 246, 0.2)',
  map: {
    land: '#ECEFEA',
    building: '#E0E4DE',
    park: '#D2E6CD',
    water: '#BEDBEA',
    road: '#FFFFFF',
    label: '#5B6661',
  },
};

export type Colors = typeof lightColors;
export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

/** A meaning with a text colour of that name and a background named `${tone}Tint`. */
export type Tone = 'accent' | 'danger' | 'warning' | 'neutral';

export const darkColors: Colors = {
  page: '#121615',
  card: '#232927',
  inset: '#2F3634',
  divider: '#39413E',
  text: '#ECF1EE',
  secondaryText: '#A9B3AE',
  onFill: '#FFFFFF',

  accent: '#6FD9B0',
  accentFill: '#17805F',
  accentTint: '#28443A',
  danger: '#FF9C94',
  dangerFill: '#C62828',
  dangerTint: '#463432',
  warning: '#FFC673',
  warningTint: '#433B2B',
  neutral: '#B4BDB9',
  neutralTint: '#363D3A',

  translucentSurface: 'rgba(44, 51, 48, 0.9)',
  tonalSurface: '#27332E',
  tabIndicator: '#2B4D40',
  handle: '#59625E',
  ripple: 'rgba(236, 241, 238, 0.16)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.6)',

  category: categoryColors,
  lane: { path: '#3DD598', lane: '#5AA9FF', signedRoute: '#B794F6', noLane: '#FFB84D' },
  routeCasing: '#0C0F0E',
  inactiveRoute: '#78837E',
  rider: '#3B86F7',
  riderHalo: 'rgba(59, 134, 247, 0.28)',
  map: {
    land: '#181D1B',
    building: '#212725',
    park: '#1A2D22',
    water: '#142A35',
    road: '#363E3B',
    label: '#A9B3AE',
  },
};
