import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCode } from '@/utils/codeFormat';
import { copyCode } from '@/utils/copyCode';

import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
import { QrCode } from './QrCode';
import { Text } from './Text';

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
