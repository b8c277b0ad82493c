import type { MapStyleElement } from 'react-native-maps';

import { COLORS } from '../../../constants/theme';

/** The navy base map on Android. Apple Maps has no custom styles. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: COLORS.background }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: COLORS.textTertiary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: COLORS.backgroundDeep }] },
  {
    featureType: 'administrative.country',
    elementType: 'geometry.stroke',
    stylers: [{ color: COLORS.textTertiary }],
  },
  {
    featureType: 'landscape.man_made',
    elementType: 'geometry',
    stylers: [{ color: COLORS.surface }],
  },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: COLORS.surfaceRaised }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: COLORS.border }] },
  { featureType: 'transit', elementType: 'geometry', stylers: [{ color: COLORS.surfaceRaised }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: COLORS.backgroundDeep }] },
];
