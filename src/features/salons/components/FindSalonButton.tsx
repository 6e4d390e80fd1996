import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useTabNavigation } from '@/hooks/useTabNavigation';

export function FindSalonButton({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const openTab = useTabNavigation();
  return <Button label={t('salons.find')} isCompact={isCompact} onPress={() => openTab('Discover')} />;
}
