import type { Position } from '@pedalane/core';
import type { LatLng } from 'react-native-maps';

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}
