import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { BookingConflictsBanner } from '@/features/schedule/components/BookingConflictsBanner';
import type { ScreenProps } from '@/types/routes';

import { ClosureRow } from '../components/ClosureRow';
import { StaffSalonScreen } from '../components/StaffSalonScreen';

export function SalonClosuresScreen({ navigation }: ScreenProps<'SalonClosures'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffSalonScreen title={t('salonEditor.closures.title')}>
      {({ closures }) => (
        <>
          <BookingConflictsBanner />
          <ScrollContent>
            {closures.length === 0 ? (
              <EmptyState
                icon="moon"
                title={t('salonEditor.closures.empty.title')}
                message={t('salonEditor.closures.empty.message')}
              />
            ) : (
              <ListCard>
                {closures.map((closure) => (
                  <ClosureRow key={closure.id} closure={closure} />
                ))}
              </ListCard>
            )}
          </ScrollContent>
          <ActionBar>
            <Button
              icon="add"
              label={t('salonEditor.closures.add')}
              requiresNetwork
              onPress={() => navigation.navigate('ClosureForm')}
            />
          </ActionBar>
        </>
      )}
    </StaffSalonScreen>
  );
}
