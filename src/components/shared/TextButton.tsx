import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { controlHeight } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A secondary action beside a heading. It has no padding, so it aligns with the screen gutter. */
export function TextButton({ label, icon, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} color="primary" />
      <Text variant="bodySmallBold" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: controlHeight.touchTarget },
});
