import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';

import { getNativeSalonMap } from './NativeSalonMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('@/theme', () => ({ durationMs: {}, useTheme: () => ({ scheme: 'light' }) }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.useFakeTimers();

const region = { latitude: 30, longitude: -97, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const insets = { top: 120, bottom: 24 };

function renderMap() {
  Constants.expoConfig.extra.hasMapKey = { [Platform.OS]: true };
  const SalonMap = getNativeSalonMap();
  const handlers = { onPinPress: jest.fn(), onLoadFailure: jest.fn() };
  const mapView = { animateToRegion: jest.fn() };
  const pin = { id: 'salon-1', lat: 30, lng: -97, accessibilityLabel: 'Pin', content: <View /> };
  render(<SalonMap region={region} pins={[pin]} userPosition={null} insets={insets} {...handlers} />, {
    createNodeMock: () => mapView,
  });
  return { ...handlers, mapView };
}

test('getNativeSalonMap returns null without a key for the platform', () => {
  Constants.expoConfig.extra.hasMapKey = { ios: true, android: true, [Platform.OS]: false };

  expect(getNativeSalonMap()).toBeNull();
});

test('reports the ID of a pressed pin', () => {
  const { onPinPress } = renderMap();

  fireEvent.press(screen.getByLabelText('Pin'));

  expect(onPinPress).toHaveBeenCalledWith('salon-1');
});

test('moves to the region once the map has loaded', () => {
  const { mapView } = renderMap();

  fireEvent(screen.root, 'mapLoaded');

  expect(mapView.animateToRegion.mock.lastCall[0]).toEqual(region);
});

test('sets no padding before the map has loaded', () => {
  renderMap();

  expect(screen.root.props.mapPadding).toBeUndefined();
});

test('pads the loaded map by the insets', () => {
  renderMap();

  fireEvent(screen.root, 'mapLoaded');

  expect(screen.root.props.mapPadding).toMatchObject(insets);
});

test('reports a failure when the map has not loaded after 15 s', () => {
  const { onLoadFailure } = renderMap();

  act(() => jest.advanceTimersByTime(15_000));

  expect(onLoadFailure).toHaveBeenCalled();
});

test('reports no failure after the map has loaded', () => {
  const { onLoadFailure } = renderMap();
  fireEvent(screen.root, 'mapLoaded');

  act(() => jest.advanceTimersByTime(15_000));

  expect(onLoadFailure).not.toHaveBeenCalled();
});
