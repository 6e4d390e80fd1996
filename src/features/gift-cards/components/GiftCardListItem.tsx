import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { GiftCard } from '@/services/api/schema';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/joinDetails';
import { formatCents } from '@/utils/numberFormat';

import { GiftCardFace } from './GiftCardFace';

export function GiftCardListItem({ giftCard }: { giftCard: GiftCard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: giftCardId, status } = giftCard;

  function openDetail(): void {
    navigation.navigate('GiftCardDetail', { giftCardId });
  }

  return (
    <Card padding="none">
      <Touchable onPress={openDetail}>
        <GiftCardFace
          salon={giftCard.salon}
          label={t('giftCards.balance')}
          amountCents={giftCard.balanceCents}
          style={styles.face}
        />
      </Touchable>
      <Row gap="sm" wraps style={styles.footer}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.details}>
          {joinDetails(
            giftCard.isGift
              ? t('giftCards.list.gift')
              : t('giftCards.list.initialAmount', { amount: formatCents(giftCard.initialCents) }),
            t('giftCards.list.codeSuffix', { suffix: giftCard.code.slice(-4) }),
          )}
        </Text>
        {status === 'active' ? (
          <Row gap="sm">
            <Button
              variant="outlined"
              isCompact
              label={t('giftCards.list.send')}
              requiresNetwork
              onPress={() => navigation.navigate('SendGiftCard', { giftCardId })}
            />
            <Button
              variant="tonal"
              isCompact
              icon="qr-code-outline"
              label={t('giftCards.list.use')}
              onPress={openDetail}
            />
          </Row>
        ) : (
          <Pill label={t(`giftCards.status.${status}`)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  footer: { minHeight: 60, paddingVertical: 10, paddingLeft: spacing.lg, paddingRight: spacing.md },
  // Yoga ignores flexBasis when a row's only flexible child can also shrink, and the row then never wraps.
  details: { flexGrow: 1, flexShrink: 0, flexBasis: '35%' },
});
