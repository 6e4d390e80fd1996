import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconBadge } from '@/components/shared/IconBadge';
import { Text } from '@/components/shared/Text';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { usePermission } from '@/hooks/usePermission';
import { type Preference, usePreference } from '@/services/preferences';

const isAnsweredPreference: Preference<boolean> = {
  key: 'isPushPermissionCardAnswered',
  scope: 'user',
  defaultValue: false,
};

/** Explains push before the system prompt. It renders nothing once it or the system prompt has been answered. */
export function PushPermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const audience = useCurrentUser().role === 'staff' ? 'staff' : 'customer';
  const { status, requestPermission } = usePermission('notifications');
  const [isAnswered, setIsAnswered] = usePreference(isAnsweredPreference);
  if (status !== 'undetermined' || isAnswered) return null;

  function handleAllow(): void {
    setIsAnswered(true);
    void requestPermission();
  }

  return (
    <Card gap="md">
      <Row gap="md">
        <IconBadge icon="notifications-outline" />
        <Column flex={1}>
          <Text variant="bodySmallBold">{t(`notifications.permission.${audience}.title`)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t(`notifications.permission.${audience}.message`)}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" justify="flex-end" wraps>
        <Button variant="text" isCompact label={t('common.notNow')} onPress={() => setIsAnswered(true)} />
        <Button variant="tonal" isCompact label={t('notifications.permission.allow')} onPress={handleAllow} />
      </Row>
    </Card>
  );
}
