import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/shared/Layout';
import { Text } from '@/components/shared/Text';
import { OfferCard } from '@/features/offers/components/OfferCard';
import type { Offer, Salon } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';

import { type OfferValues, toOfferRequest } from '../utils/offerForm';

/** OfferCard shows dates but no times, so it reads no zone. */
const unusedZone = { zone: '', utcOffsetMin: 0 };

interface Props {
  salon: Salon;
  values: OfferValues;
  claimCount: number;
}

/** The card that customers will see for the unsaved `values`. */
export function OfferPreview({ salon, values, claimCount }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const request = toOfferRequest(values, salon.timezone);
  const offer: Offer = {
    ...request,
    id: '',
    salon,
    status: 'active',
    title: values.title.trim() || t('salonEditor.offers.previewTitle'),
    description: values.description,
    localStart: { ...values.start, ...unusedZone },
    localEnd: { ...values.end, ...unusedZone },
    serverTime: request.startsAt,
    claimCount,
    remainingClaimCount: request.maxClaims && Math.max(0, request.maxClaims - claimCount),
    photo: salon.portfolio.find((item) => item.id === values.portfolioItemId)?.photo ?? salon.photos[0],
  };

  return (
    <Column gap="md" align="center" style={styles.panel}>
      <Text variant="label" color="primary" align="center">
        {t('salonEditor.offers.preview')}
      </Text>
      <View style={styles.card}>
        <OfferCard offer={offer} />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { padding: spacing.lg, borderRadius: radius.xl, backgroundColor: colors.primaryContainer },
  card: { width: 232 },
}));
