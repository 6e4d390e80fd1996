import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/shared/Button';
import { Pill } from '@/components/shared/Pill';

import { QueueCard } from '../components/QueueCard';
import { useVisitQueue } from '../hooks/useStaffVisits';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueQuery = useVisitQueue();
  const visitCount = queueQuery.data?.length ?? 0;

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.queue')}
        trailing={
          visitCount > 0 && <Pill tone="warning" label={t('checkout.queue.waiting', { visitCount })} />
        }
      />
      <QueryList
        query={queueQuery}
        rowHeight={122}
        renderItem={({ item }) => <QueueCard visit={item} />}
        footnote={visitCount > 0 ? t('checkout.queue.footnote') : undefined}
        emptyState={
          <EmptyState
            icon="people"
            title={t('checkout.queue.empty.title')}
            message={t('checkout.queue.empty.message')}
          >
            <Button
              label={t('checkout.queue.empty.action')}
              onPress={() => navigation.navigate('StaffTabs', { screen: 'CheckinCode' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
