import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone, toneColors, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Row } from '../layout/Layout';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A short, non-interactive status label. */
export function Pill({ label, tone = 'neutral', icon, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="captionBold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.md },
});
