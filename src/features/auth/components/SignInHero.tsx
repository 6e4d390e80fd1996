import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Artwork } from '@/components/shared/Artwork';
import { Gradient } from '@/components/shared/Gradient';
import { spacing, useTheme } from '@/theme';
import nailFan from '@assets/artwork/nail-fan.png';

import { Wordmark } from './Wordmark';

const FORM_HEIGHT = 410;
const MIN_HERO_HEIGHT = 200;

export function SignInHero(): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const height = Math.max(useWindowDimensions().height - FORM_HEIGHT, MIN_HERO_HEIGHT);
  return (
    <Gradient style={[styles.hero, { height, paddingTop: top + height * 0.06 }]}>
      <Wordmark />
      <Artwork source={nailFan} style={styles.artwork} />
      <Svg
        viewBox="0 0 100 10"
        preserveAspectRatio="none"
        width="100%"
        height={height * 0.1}
        style={styles.curve}
        aria-hidden
      >
        <Path d="M0 0 A50 9.5 0 0 0 100 0 V10 H0Z" fill={colors.background} />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: spacing.lg },
  artwork: { flex: 1, width: '100%' },
  curve: { position: 'absolute', bottom: -1 },
});
