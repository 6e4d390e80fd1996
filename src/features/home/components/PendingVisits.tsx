import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { usePendingVisits } from '@/features/visits/hooks/useVisits';

export function PendingVisits(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: visits = [] } = usePendingVisits();
  if (visits.length === 0) return null;
  return (
    <ListCard>
      {visits.map(({ id, salon }) => (
        <ListRow
          key={id}
          leading={<IconBadge icon="hourglass-outline" tone="warning" size={48} />}
          title={t('home.pendingVisit.title', { salon: salon.name })}
          subtitle={t('home.pendingVisit.message')}
          onPress={() => navigation.navigate('VisitDetail', { visitId: id })}
        />
      ))}
    </ListCard>
  );
}
