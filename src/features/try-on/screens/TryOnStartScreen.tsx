import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';

export function TryOnStartScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.tryOn')} />
    </Screen>
  );
}
