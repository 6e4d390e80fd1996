import Constants from 'expo-constants';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { durationMs, useTheme } from '@/theme';
import { createMapStyle } from '@/theme/mapStyle';

import type { SalonMapProps } from '../salonMap';

const LOAD_TIMEOUT_MS = 15_000;

/** Returns null without a map key for the platform, because mounting the map then crashes the app natively. */
export function getNativeSalonMap(): ComponentType<SalonMapProps> | null {
  const hasMapKey = Constants.expoConfig?.extra?.hasMapKey as Partial<Record<string, boolean>> | undefined;
  return hasMapKey?.[Platform.OS] ? NativeSalonMap : null;
}

function NativeSalonMap({
  region,
  pins,
  userPosition,
  insets,
  onPinPress,
  onLoadFailure,
}: SalonMapProps): ReactElement {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // The SDK has no failure event: with a rejected key or unreachable tiles, onMapLoaded never fires.
  const handleLoadTimeout = useEffectEvent(onLoadFailure);
  useEffect(() => {
    if (isLoaded) return;
    const timeoutId = setTimeout(() => handleLoadTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoaded]);

  useEffect(() => {
    if (!isLoaded) return;
    mapRef.current?.animateToRegion(
      { latitude, longitude, latitudeDelta, longitudeDelta },
      durationMs.medium,
    );
  }, [isLoaded, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      // On Android, a padding change between layout and the map's start throws a NullPointerException.
      mapPadding={isLoaded ? { ...insets, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      customMapStyle={createMapStyle(scheme)}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setIsLoaded(true)}
      style={StyleSheet.absoluteFill}
    >
      {pins.map((pin) => (
        <Marker
          // Android redraws a marker only when its size changes, so new colours need a new marker.
          key={`${pin.id} ${scheme}`}
          accessibilityLabel={pin.accessibilityLabel}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={pin.isSelected ? 1 : 0}
          onPress={() => onPinPress(pin.id)}
        >
          {pin.content}
        </Marker>
      ))}
    </MapView>
  );
}
