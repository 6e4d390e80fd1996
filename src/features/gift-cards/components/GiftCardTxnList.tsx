import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Column } from '@/components/layout/Layout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { formatDate } from '@/utils/dateFormat';
import { formatCents, formatSigned } from '@/utils/numberFormat';

import { useGiftCardTxns } from '../hooks/useGiftCards';

export function GiftCardTxnList({ giftCardId }: { giftCardId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <SectionHeader title={t('giftCards.detail.activity')} />
      <QueryContent
        query={useGiftCardTxns(giftCardId)}
        isCompact
        skeleton={<SkeletonBlocks heights={[68]} />}
      >
        {(transactions) => (
          <ListCard>
            {transactions.map(({ id, reason, createdAt, deltaCents }) => (
              <ListRow
                key={id}
                title={t(`giftCards.detail.reason.${reason}`)}
                subtitle={formatDate(createdAt, 'monthDayYear')}
                trailing={
                  <Text variant="subtitle" color={deltaCents > 0 ? 'success' : 'onSurface'}>
                    {formatSigned(deltaCents, formatCents)}
                  </Text>
                }
              />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Column>
  );
}
