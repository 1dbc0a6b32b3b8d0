import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { PointCategory } from '@pedalane/core';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const categoryIcons: Record<PointCategory, IconName> = {
  bikeShare: 'bike',
  guardedParking: 'shield-lock',
  rack: 'parking',
  repair: 'wrench',
  store: 'shopping',
  fuelAir: 'tire',
};
