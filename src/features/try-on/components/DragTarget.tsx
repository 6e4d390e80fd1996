import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { controlHeight } from '@/theme';

import type { Vector } from '../utils/nailBoxes';

/** Converts photo pixels to points on the canvas: multiply by `scale`, then add `left` and `top`. */
export interface Projection {
  scale: number;
  left: number;
  top: number;
}

interface Props {
  center: Vector;
  projection: Projection;
  /** Enlarges the target beyond the minimum touch size. */
  sizePx?: number;
  /** Receives the movement since its previous call. */
  onDrag: (drag: Vector) => void;
  children: ReactNode;
}

/** A draggable square on a photo, with `children` in its middle. */
export function DragTarget({
  center,
  projection: { scale, left, top },
  sizePx = 0,
  onDrag,
  children,
}: Props): ReactElement {
  const size = Math.max(controlHeight.touchTarget, sizePx * scale);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onChange(({ changeX, changeY }) => onDrag({ x: changeX / scale, y: changeY / scale }));
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={[
          styles.target,
          {
            width: size,
            height: size,
            left: left + center.x * scale - size / 2,
            top: top + center.y * scale - size / 2,
          },
        ]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
