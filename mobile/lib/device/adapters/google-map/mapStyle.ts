import type { MapStyleElement } from 'react-native-maps';

import type { Colors } from '@/constants/colors';

const hidden = [{ visibility: 'off' }];

/** Returns a muted base map, on which only our lanes, routes and markers have strong colours. */
export function createMapStyle({ map }: Colors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: map.land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: map.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: map.label }],
    },
    { featureType: 'administrative.land_parcel', stylers: hidden },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: map.building }],
    },
    { featureType: 'poi.business', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: map.park }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: map.road }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: map.building }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: map.water }] },
  ];
}
