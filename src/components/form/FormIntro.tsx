import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column } from '../layout/Layout';
import type { IconName } from '../shared/Icon';
import { IconBadge } from '../shared/IconBadge';
import { Text } from '../shared/Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** The centred icon, title and explanation above a short form. */
export function FormIntro({ icon, title, message }: Props): ReactElement {
  return (
    <Column gap="sm" align="center" style={styles.intro}>
      <IconBadge icon={icon} size={80} />
      <Text variant="headline" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
