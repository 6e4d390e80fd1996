import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Divider } from '@/components/shared/Divider';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import type { Salon } from '@/services/api/schema';
import { spacing } from '@/theme';
import { formatCompactCents } from '@/utils/numberFormat';

import { NoServices } from './NoServices';
import { formatServiceDetails } from '../utils/salonFormat';

export function SalonServices({ salon }: { salon: Salon }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      {salon.services.length === 0 && <NoServices />}
      {salon.services.map((service) => (
        <Fragment key={service.id}>
          <Row gap="md" style={styles.row}>
            <Row flex={1} justify="space-between" wraps accessible>
              <Column style={styles.description}>
                <Text variant="bodySmallBold">{service.name}</Text>
                <Text variant="caption" color="onSurfaceVariant">
                  {formatServiceDetails(service)}
                </Text>
              </Column>
              <Text variant="subtitle">{formatCompactCents(service.priceCents)}</Text>
            </Row>
            <Button
              variant="tonal"
              isCompact
              label={t('salons.book')}
              accessibilityLabel={t('salons.bookService', { service: service.name })}
              requiresNetwork
              onPress={() => navigation.navigate('Book', { salonId: salon.id, serviceId: service.id })}
            />
          </Row>
          <Divider />
        </Fragment>
      ))}
      {salon.sellsGiftCards && (
        <ListRow
          title={t('giftCards.buy.title')}
          subtitle={t('giftCards.terms')}
          leading={<IconBadge icon="gift-outline" />}
          onPress={() => navigation.navigate('BuyGiftCard', { salonId: salon.id })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  description: { flexShrink: 1, marginRight: spacing.sm },
});
