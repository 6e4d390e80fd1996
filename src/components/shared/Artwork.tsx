import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props {
  source: number;
  contentFit?: ImageProps['contentFit'];
  style: ViewProps['style'];
}

/** A bundled, decorative image. */
export function Artwork({ source, contentFit = 'contain', style }: Props): ReactElement {
  return (
    <View style={style} aria-hidden>
      <Image source={source} contentFit={contentFit} style={StyleSheet.absoluteFill} />
    </View>
  );
}
