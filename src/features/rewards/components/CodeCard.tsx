import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { QrCode } from '@/components/shared/QrCode';
import { Text } from '@/components/shared/Text';
import { formatCode } from '@/utils/codeFormat';

import { copyCode } from '../utils/copyCode';

/** A voucher or gift card code as a QR code and as text, with a copy button. */
export function CodeCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="sm" align="center">
        <QrCode content={code} label={t('rewards.code.qrLabel')} size={168} />
        <Text variant="subtitle" align="center" selectable style={{ letterSpacing: 1.5 }}>
          {formatCode(code)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('rewards.code.instruction')}
        </Text>
        <Button
          variant="tonal"
          isCompact
          icon="copy-outline"
          label={t('rewards.code.copy')}
          onPress={() => copyCode(code)}
        />
      </Column>
    </Card>
  );
}
