import type { ColorScheme } from './colors';

export const mapColors = {
  light: {
    land: '#F0E8E2',
    road: '#FFFFFF',
    water: '#C7DEE9',
    park: '#D9E8D0',
    label: '#6B5860',
    user: '#2F7BD9',
  },
  dark: {
    land: '#3B3136',
    road: '#52454B',
    water: '#274050',
    park: '#2F4436',
    label: '#D9CCD1',
    user: '#6FB0FF',
  },
};

interface MapStyleRule {
  featureType?: string;
  elementType?: string;
  stylers: object[];
}

/** Returns a Google Maps style in the app's palette, without the points of interest that compete with salon pins. */
export function createMapStyle(scheme: ColorScheme): MapStyleRule[] {
  const { land, road, water, park, label } = mapColors[scheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
