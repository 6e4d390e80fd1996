import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { GradientPanel } from '@/components/shared/GradientPanel';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { formatCode } from '@/utils/codeFormat';

import { copyCode } from '../utils/copyCode';

/** A voucher or gift card code with a copy button, on the brand gradient. */
export function CodePanel({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientPanel>
      <Row>
        <Column flex={1} gap="xs">
          <Text variant="label" color="onGradientVariant">
            {t('rewards.code.label')}
          </Text>
          <Text variant="subtitle" color="onGradient" selectable>
            {formatCode(code)}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="copy-outline"
          color="onGradient"
          label={t('rewards.code.copy')}
          onPress={() => copyCode(code)}
        />
      </Row>
    </GradientPanel>
  );
}
