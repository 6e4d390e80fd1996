import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durationMs } from '@/theme';

import { Text } from './Text';

interface Props extends ComponentProps<typeof Text> {
  value: number;
  format: (value: number) => string;
}

/** Counts from 0 to `value` when it mounts, and from the previous value after a change. */
export function CountUpText({ value, format, ...textProps }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [displayedValue, setDisplayedValue] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const listenerId = animatedValue.addListener((state) => setDisplayedValue(Math.round(state.value)));
    Animated.timing(animatedValue, {
      toValue: value,
      duration: durationMs.medium,
      useNativeDriver: false,
    }).start();
    return () => {
      animatedValue.stopAnimation();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, value, isMotionReduced]);

  return <Text {...textProps}>{format(isMotionReduced ? value : displayedValue)}</Text>;
}
