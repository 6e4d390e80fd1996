import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationMs } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A Pressable that shrinks while it is pressed. Its default role is button. */
export function Touchable({ style, onPress, ...props }: Props): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      style={[style, scaleStyle]}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: durationMs.short / 2 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: durationMs.short }))}
      {...props}
    />
  );
}
