import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Position } from '@/services/location';
import type { MapRegion, SalonMapProps } from '@/services/salonMap';
import { useTheme } from '@/theme';
import { mapColors } from '@/theme/mapStyle';

const ANCHOR_SIZE = 200;

function createGridPath(step: number): string {
  const offsets = Array.from({ length: 800 / step }, (_, index) => index * step - 200);
  return offsets.map((offset) => `M${offset} -200V600M-200 ${offset}H600`).join('');
}

function projectPosition({ lat, lng }: Position, region: MapRegion): ViewStyle {
  return {
    left: `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`,
    top: `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`,
  };
}

function isInRegion({ lat, lng }: Position, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) < region.longitudeDelta / 2
  );
}

/** Positions the real pins on a drawn street grid. It does not pan or zoom. */
export function FakeSalonMap({
  region,
  pins,
  userPosition,
  insets,
  onPinPress,
}: SalonMapProps): ReactElement {
  const { land, road, water, park, user } = mapColors[useTheme().scheme];
  const visiblePins = pins.filter((pin) => isInRegion(pin, region));
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: land, overflow: 'hidden' }]}>
      <Svg viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice" width="100%" height="100%" aria-hidden>
        <Path d="M0 335Q90 300 200 330T400 315V365Q310 400 200 375T0 380Z" fill={water} />
        <G transform="rotate(17 200 200)">
          <Path d="M250 125h100v75h-100Z" fill={park} />
          <Path d={createGridPath(50)} stroke={road} strokeWidth={3} />
          <Path d={createGridPath(200)} stroke={road} strokeWidth={8} />
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, insets]}>
        {userPosition && (
          <View style={[styles.anchor, projectPosition(userPosition, region)]}>
            <View style={[styles.userDot, { backgroundColor: user, boxShadow: `0 0 0 12px ${user}33` }]} />
          </View>
        )}
        {visiblePins.map((pin) => (
          <View
            key={pin.id}
            style={[styles.anchor, projectPosition(pin, region), pin.isSelected && styles.selected]}
          >
            <Pressable role="button" aria-label={pin.accessibilityLabel} onPress={() => onPinPress(pin.id)}>
              {pin.content}
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  selected: { zIndex: 1 },
  userDot: { width: 18, height: 18, borderRadius: 9, borderWidth: 3, borderColor: '#FFFFFF' },
});
