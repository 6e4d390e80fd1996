import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/shared/Text';
import type { SalonSearchResult } from '@/services/api/schema';
import { joinDetails } from '@/utils/joinDetails';
import { formatCompactCents } from '@/utils/numberFormat';

import { formatStatusChange } from '../utils/salonFormat';

/** "Open until 7 PM · From $25". */
export function OpenStatusText({ salon }: { salon: SalonSearchResult }): ReactElement {
  const { t } = useTranslation();
  const { openStatus, today, cheapestService } = salon;
  const priceText =
    cheapestService && t('salons.fromPrice', { price: formatCompactCents(cheapestService.priceCents) });
  return (
    <Text variant="caption" color="onSurfaceVariant">
      <Text variant="captionBold" color={openStatus.isOpen ? 'success' : 'warning'}>
        {t(openStatus.isOpen ? 'salons.open' : 'salons.closed')}
      </Text>{' '}
      {joinDetails(formatStatusChange(openStatus, today), priceText)}
    </Text>
  );
}
