import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/shared/ActionBar';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Layout';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Text } from '@/components/shared/Text';
import type { ScreenProps } from '@/types/routes';
import { formatCompactCents, formatInteger } from '@/utils/numberFormat';

import { ServicesEmptyState } from '../components/ServicesEmptyState';
import { StaffSalonScreen } from '../components/StaffSalonScreen';

export function SalonServicesScreen({ navigation }: ScreenProps<'SalonServices'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffSalonScreen title={t('salonEditor.services.title')}>
      {({ services }) =>
        services.length === 0 ? (
          <ServicesEmptyState />
        ) : (
          <>
            <ScrollContent>
              <ListCard>
                {services.map((service) => (
                  <ListRow
                    key={service.id}
                    title={service.name}
                    subtitle={t('salonEditor.services.details', {
                      durationMin: service.durationMin,
                      points: formatInteger(service.points),
                    })}
                    trailing={
                      <Row gap="sm">
                        <Text variant="subtitle">{formatCompactCents(service.priceCents)}</Text>
                        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
                      </Row>
                    }
                    onPress={() => navigation.navigate('ServiceForm', { service })}
                  />
                ))}
              </ListCard>
            </ScrollContent>
            <ActionBar>
              <Button
                icon="add"
                label={t('salonEditor.services.add')}
                requiresNetwork
                onPress={() => navigation.navigate('ServiceForm')}
              />
            </ActionBar>
          </>
        )
      }
    </StaffSalonScreen>
  );
}
