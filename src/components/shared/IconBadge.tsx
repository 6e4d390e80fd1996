import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, toneColors, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
