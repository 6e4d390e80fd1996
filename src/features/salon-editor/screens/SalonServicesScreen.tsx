import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ServiceRow } from '@/features/salons/components/ServiceRow';
import type { ScreenProps } from '@/types/routes';
import { formatInteger } from '@/utils/numberFormat';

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
                  <ServiceRow
                    key={service.id}
                    service={service}
                    subtitle={t('salonEditor.services.details', {
                      durationMin: service.durationMin,
                      points: formatInteger(service.points),
                    })}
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
