import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { Text } from '@/components/shared/Text';
import { formatCents } from '@/utils/numberFormat';

import { countUntypedCharacters } from '../utils/keypadInput';

interface Props {
  amountText: string;
  billCents: number;
}

/** Mutes the decimals that have not been typed, so that each key press is visible. */
export function BillAmount({ amountText, billCents }: Props): ReactElement {
  const { t } = useTranslation();
  const formattedBill = formatCents(billCents);
  const typedLength = amountText === '' ? 0 : formattedBill.length - countUntypedCharacters(amountText);

  return (
    <Column align="center" justify="center" accessible aria-live="polite" style={styles.container}>
      <Text variant="label" color="onSurfaceVariant">
        {t('checkout.totals.bill')}
      </Text>
      <Text variant="balance">
        {formattedBill.slice(0, typedLength)}
        <Text variant="balance" color="onSurfaceVariant">
          {formattedBill.slice(typedLength)}
        </Text>
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
