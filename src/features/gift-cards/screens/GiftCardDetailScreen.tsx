import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { ActionBar } from '@/components/layout/ActionBar';
import { Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { CodeCard } from '@/features/rewards/components/CodeCard';
import type { ScreenProps } from '@/types/routes';

import { GiftCardFace } from '../components/GiftCardFace';
import { GiftCardTxnList } from '../components/GiftCardTxnList';
import { useGiftCard } from '../hooks/useGiftCards';

export function GiftCardDetailScreen({ navigation, route }: ScreenProps<'GiftCardDetail'>): ReactElement {
  const { t } = useTranslation();
  const { giftCardId } = route.params;
  const giftCardQuery = useGiftCard(giftCardId);
  const title = t('giftCards.detail.title');

  return (
    <QueryScreen query={giftCardQuery} title={title} skeletonHeights={[176, 340]}>
      {({ salon, status, balanceCents, code, isGift, senderName, message }) => (
        <Screen>
          <ScreenHeader title={title} />
          <ScrollContent onRefresh={giftCardQuery.refetch}>
            <GiftCardFace
              salon={salon}
              label={t(status === 'active' ? 'giftCards.balance' : `giftCards.status.${status}`)}
              amountCents={balanceCents}
            />
            {isGift && (
              <ListCard>
                <ListRow
                  leading={<IconBadge icon="gift-outline" />}
                  title={
                    senderName ? t('giftCards.detail.sender', { name: senderName }) : t('giftCards.list.gift')
                  }
                  subtitle={message}
                />
              </ListCard>
            )}
            {status === 'active' && <CodeCard code={code} />}
            <GiftCardTxnList giftCardId={giftCardId} />
          </ScrollContent>
          {status === 'active' && (
            <ActionBar>
              <Row gap="sm" wraps>
                <Button
                  variant="outlined"
                  icon="paper-plane-outline"
                  label={t('giftCards.list.send')}
                  requiresNetwork
                  onPress={() => navigation.navigate('SendGiftCard', { giftCardId })}
                  style={styles.action}
                />
                <Button
                  label={t('salons.book')}
                  requiresNetwork
                  onPress={() => navigation.navigate('Book', { salonId: salon.id })}
                  style={styles.action}
                />
              </Row>
            </ActionBar>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '46%' },
});
