import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** A scale about the viewport's centre, followed by a translation. */
type Transform = { scale: number; x: number; y: number };

interface Size {
  width: number;
  height: number;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Limits the translation so that the content covers `viewport`. */
function clampTranslation({ scale, x, y }: Transform, viewport: Size): Transform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor` while the content at (`focalX`, `focalY`) stays in position. */
function scaleAtPoint(
  current: Transform,
  factor: number,
  focalX: number,
  focalY: number,
  viewport: Size,
): Transform {
  'worklet';
  const scale = clamp(current.scale * factor, 1, MAX_SCALE);
  const growth = scale / current.scale - 1;
  const x = current.x - (focalX - viewport.width / 2 - current.x) * growth;
  const y = current.y - (focalY - viewport.height / 2 - current.y) * growth;
  return clampTranslation({ scale, x, y }, viewport);
}

export function useZoomGesture(): ZoomGesture {
  const [isZoomed, setIsZoomed] = useState(false);
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleAtPoint(transform.get(), scaleChange, focalX, focalY, viewport.get()));
    })
    .onEnd(() => {
      scheduleOnRN(setIsZoomed, transform.get().scale > 1);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart(({ x, y }) => {
      const factor = isZoomed ? 0 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(scaleAtPoint(transform.get(), factor, x, y, viewport.get())));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    contentStyle,
    handleLayout: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
  };
}
