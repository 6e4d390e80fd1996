import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Layout';
import { Text } from '../shared/Text';

interface Props {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab screen. */
export function TabHeader({ title, trailing }: Props): ReactElement {
  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.lg },
});
