import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ListRow } from '@/components/shared/ListRow';
import type { SalonClosure } from '@/services/api/schema';
import { formatDate } from '@/utils/dateFormat';

import { RemovalButton } from './RemovalButton';
import { useDeleteClosure } from '../hooks/useClosures';

export function ClosureRow({ closure }: { closure: SalonClosure }): ReactElement {
  const { t } = useTranslation();
  const deleteClosure = useDeleteClosure();
  const { startDate, endDate } = closure;
  const dayCount = differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
  const title =
    dayCount === 1
      ? formatDate(startDate, 'short')
      : `${formatDate(startDate, 'monthDay')} – ${formatDate(endDate, 'monthDay')}`;

  return (
    <ListRow
      leading={<IconBadge icon="moon-outline" />}
      title={title}
      subtitle={t('salonEditor.dayCount', { count: dayCount })}
      trailing={
        <RemovalButton
          textKey="closures.reopen"
          itemName={title}
          isCompact
          mutation={deleteClosure}
          variables={closure.id}
        />
      }
    />
  );
}
