import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { Pill } from '@/components/shared/Pill';
import { RemoteImage } from '@/components/shared/RemoteImage';
import type { Media } from '@/services/api/schema';
import { radius, spacing } from '@/theme';

import { Pager } from './Pager';

const PARALLAX_FACTOR = 0.28;

interface Props {
  photos: Media[];
  height: number;
  scrollOffset: SharedValue<number>;
}

export function SalonPhotos({ photos, height, scrollOffset }: Props): ReactElement {
  const [index, setIndex] = useState(0);
  const parallaxFactor = useReducedMotion() ? 0 : PARALLAX_FACTOR;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(scrollOffset.get(), 0) * parallaxFactor }],
  }));

  return (
    <View style={styles.frame}>
      <Animated.View style={[{ height }, parallaxStyle]}>
        {photos.length === 0 ? (
          <RemoteImage url={undefined} style={styles.photo} />
        ) : (
          <Pager
            items={photos}
            pageHeight={height}
            renderPage={(photo) => <RemoteImage url={photo.url} style={styles.photo} />}
            onIndexChange={setIndex}
          />
        )}
      </Animated.View>
      {photos.length > 1 && (
        <Pill tone="photo" label={`${index + 1} / ${photos.length}`} style={styles.counter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  photo: { flex: 1 },
  counter: { position: 'absolute', right: spacing.lg, bottom: radius.xl + spacing.md },
});
