import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { Text } from '@/components/shared/Text';
import { OfferCard } from '@/features/offers/components/OfferCard';
import type { Salon } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';

import { createPreviewOffer } from '../utils/createPreviewOffer';
import type { OfferValues } from '../utils/offerForm';

interface Props {
  salon: Salon;
  values: OfferValues;
  claimCount: number;
}

/** The card that customers will see for the unsaved `values`. */
export function OfferPreview({ salon, values, claimCount }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = values.title.trim() || t('salonEditor.offers.previewTitle');
  const offer = createPreviewOffer(salon, { ...values, title }, claimCount);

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
