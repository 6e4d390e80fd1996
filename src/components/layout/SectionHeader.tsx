import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Layout';
import { Text } from '../shared/Text';
import { Touchable } from '../shared/Touchable';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {action && (
        <Touchable aria-label={`${action.label}, ${title}`} hitSlop={spacing.md} onPress={action.onPress}>
          <Text variant="bodySmallBold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
