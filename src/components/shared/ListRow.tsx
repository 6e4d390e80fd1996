import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Column, Row } from '../layout/Layout';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, onPress }: Props): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column flex={1}>
        <Text variant="bodySmallBold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.md },
});
