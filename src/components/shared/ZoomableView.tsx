import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from '@/hooks/useZoomGesture';

interface ZoomableViewProps {
  children: ReactNode;
  /** Must give the view its size; `children` fill it. */
  style?: StyleProp<ViewStyle>;
}

/** Zooms `children` on pinch or double tap. One finger pans only while zoomed, so it can sit in a pager. */
export function ZoomableView({ children, style }: ZoomableViewProps): ReactElement {
  const { gesture, contentStyle, handleLayout } = useZoomGesture();
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} onLayout={handleLayout} style={[styles.viewport, style]}>
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flex: 1 },
});
