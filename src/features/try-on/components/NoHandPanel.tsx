import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/layout/ActionBar';
import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { IconBadge } from '@/components/shared/IconBadge';
import { Text } from '@/components/shared/Text';
import type { Media } from '@/services/api/schema';
import { spacing } from '@/theme';

import { PreviewPanel } from './PreviewPanel';

export function NoHandPanel({ photo }: { photo: Media }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PreviewPanel>
        <Row gap="md" align="flex-start" role="alert" aria-live="polite" style={styles.message}>
          <IconBadge icon="hand-left-outline" tone="warning" size={48} />
          <Column flex={1} gap="xs">
            <Text variant="title" role="heading">
              {t('errors.no_hand_detected')}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('tryOn.noHand.message')}
            </Text>
          </Column>
        </Row>
      </PreviewPanel>
      <ActionBar>
        <Button label={t('tryOn.noHand.retake')} onPress={() => navigation.goBack()} />
        <Button
          variant="outlined"
          icon="move"
          label={t('tryOn.noHand.adjust')}
          onPress={() => navigation.navigate('AdjustNails', { photo })}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.sm },
});
