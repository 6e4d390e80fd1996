import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationMs, radius, useTheme } from '@/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  isOnGradient?: boolean;
}

/** Hidden from screen readers: the text beside it states the value. */
export function ProgressBar({ fraction, isOnGradient = false }: Props): ReactElement {
  const { colors } = useTheme();
  const animatedFraction = useSharedValue(0);
  useEffect(
    () => animatedFraction.set(withTiming(fraction, { duration: durationMs.medium })),
    [animatedFraction, fraction],
  );
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View
      style={[styles.bar, { backgroundColor: isOnGradient ? colors.gradientOverlay : colors.outline }]}
      aria-hidden
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: isOnGradient ? colors.gold : colors.primary }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, overflow: 'hidden', borderRadius: radius.full },
});
