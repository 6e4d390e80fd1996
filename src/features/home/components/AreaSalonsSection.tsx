import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Layout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListCard } from '@/components/shared/ListCard';
import { SalonRow } from '@/features/salons/components/SalonRow';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import type { SalonSearchResult } from '@/services/api/schema';

const MAX_ROW_COUNT = 3;

export function AreaSalonsSection({ salons }: { salons: SalonSearchResult[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  if (salons.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader
        title={t('home.salons')}
        action={{ label: t('common.seeAll'), onPress: () => openTab('Discover') }}
      />
      <ListCard>
        {salons.slice(0, MAX_ROW_COUNT).map((salon) => (
          <SalonRow
            key={salon.id}
            salon={salon}
            onPress={() => navigation.navigate('SalonDetail', { salonId: salon.id })}
          />
        ))}
      </ListCard>
    </Column>
  );
}
