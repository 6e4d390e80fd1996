import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFailure } from '@/components/feedback/QueryFailure';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Column } from '@/components/layout/Layout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { IconButton } from '@/components/shared/IconButton';
import { useGiftCards } from '@/features/gift-cards/hooks/useGiftCards';
import { useOfferClaims } from '@/features/offers/hooks/useOfferClaims';
import { formatDiscountValue } from '@/features/offers/utils/formatDiscount';
import { formatCode } from '@/utils/codeFormat';
import { formatDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';
import { formatCompactCents } from '@/utils/numberFormat';

import { WalletItem } from './WalletItem';
import { useVouchers } from '../hooks/useVouchers';
import { copyCode } from '../utils/copyCode';

/** The usable vouchers, offer claims and gift cards. It renders nothing when there are none. */
export function Wallet(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = [useVouchers(), useOfferClaims(), useGiftCards()] as const;
  const [{ data: vouchers = [] }, { data: claims = [] }, { data: allGiftCards = [] }] = queries;
  const giftCards = allGiftCards.filter(({ status }) => status === 'active');
  const failedQuery = queries.find((query) => query.isLoadingError);
  const isLoading = queries.some((query) => query.isLoading);
  if (vouchers.length + claims.length + giftCards.length === 0 && !isLoading && !failedQuery) return null;

  return (
    <Column gap="md">
      <SectionHeader title={t('rewards.wallet.title')} />
      {vouchers.map((voucher) => (
        <WalletItem
          key={voucher.id}
          value={formatCompactCents(voucher.valueCents)}
          title={joinDetails(
            t('rewards.voucher.title'),
            t(voucher.isReserved ? 'rewards.wallet.reserved' : 'rewards.wallet.anySalon'),
          )}
          subtitle={joinDetails(
            formatCode(voucher.code),
            t('rewards.wallet.expiresOn', { date: formatDate(voucher.expiresAt, 'monthDay') }),
          )}
          action={
            <IconButton
              variant="plain"
              icon="copy-outline"
              color="onSurfaceVariant"
              label={t('rewards.code.copy')}
              onPress={() => copyCode(voucher.code)}
            />
          }
          onPress={() => navigation.navigate('VoucherDetail', { voucherId: voucher.id })}
        />
      ))}
      {claims.map((claim) => (
        <WalletItem
          key={claim.id}
          value={formatDiscountValue(claim)}
          title={joinDetails(claim.title, claim.isReserved && t('rewards.wallet.reserved'))}
          subtitle={joinDetails(
            claim.salon.name,
            t('rewards.wallet.expiresOn', { date: formatDate(claim.localExpiresAt.date, 'monthDay') }),
          )}
          onPress={() => navigation.navigate('OfferDetail', { offerId: claim.offerId })}
        />
      ))}
      {giftCards.map((giftCard) => (
        <WalletItem
          key={giftCard.id}
          value={formatCompactCents(giftCard.balanceCents)}
          title={t('giftCards.detail.title')}
          subtitle={joinDetails(giftCard.salon.name, t('rewards.wallet.neverExpires'))}
          onPress={() => navigation.navigate('GiftCardDetail', { giftCardId: giftCard.id })}
        />
      ))}
      {isLoading && <SkeletonBlocks heights={[68]} />}
      {failedQuery && <QueryFailure query={failedQuery} isCompact />}
    </Column>
  );
}
