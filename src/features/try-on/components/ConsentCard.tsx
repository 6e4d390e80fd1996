import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconBadge } from '@/components/shared/IconBadge';
import { Text } from '@/components/shared/Text';

const terms = [
  { name: 'access', icon: 'lock-closed-outline' },
  { name: 'biometrics', icon: 'finger-print-outline' },
  { name: 'retention', icon: 'time-outline' },
] as const;

interface Props {
  onAccept: () => void;
  onDecline: () => void;
}

/** This is not a sheet, because accepting opens the picker, which iOS cannot present while a sheet is closing. */
export function ConsentCard({ onAccept, onDecline }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('tryOn.consent.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card gap="lg">
      <Column gap="sm">
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{t('tryOn.consent.message')}</Text>
      </Column>
      {terms.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconBadge icon={icon} />
          <Text variant="bodySmall">{t(`tryOn.consent.${name}`)}</Text>
        </Row>
      ))}
      <Column gap="sm">
        <Button label={t('tryOn.consent.accept')} requiresNetwork onPress={onAccept} />
        <Button variant="outlined" label={t('common.notNow')} onPress={onDecline} />
      </Column>
    </Card>
  );
}
