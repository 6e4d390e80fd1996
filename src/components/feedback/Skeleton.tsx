import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, spacing, useTheme } from '@/theme';

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.55;

interface SkeletonProps {
  children: ReactNode;
  /** Adds the screen gutter, for a skeleton that replaces a whole ScrollContent. */
  hasGutter?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its SkeletonShape children, and is one "Loading" element to a screen reader. */
export function Skeleton({ children, hasGutter = false, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md, padding: hasGutter ? spacing.lg : 0 }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonShape({ height, width }: { height: number; width?: DimensionValue }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius.lg, backgroundColor: colors.outline }} />;
}

/** A Skeleton of full-width blocks, one for each of `heights`. */
export function SkeletonBlocks({
  heights,
  hasGutter,
}: {
  heights: number[];
  hasGutter?: boolean;
}): ReactElement {
  return (
    <Skeleton hasGutter={hasGutter}>
      {heights.map((height, index) => (
        <SkeletonShape key={index} height={height} />
      ))}
    </Skeleton>
  );
}
