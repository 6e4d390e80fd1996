import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { controlHeight, spacing } from '@/theme';

import { Column, Row } from './Layout';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';

interface Props {
  title?: string;
  /** "close" suits a task that the user abandons rather than returns from. */
  dismissal?: 'back' | 'close';
  onBack?: () => void;
  trailing?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, dismissal = 'back', onBack, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Column flex={1}>
        {title !== undefined && (
          <Text variant="subtitle" role="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  trailing: { minWidth: controlHeight.touchTarget, alignItems: 'flex-end' },
});
