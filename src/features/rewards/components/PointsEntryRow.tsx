import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/shared/Icon';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import type { PointsEntry } from '@/services/api/schema';
import type { Tone } from '@/theme';
import { formatDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';
import { formatInteger, formatSigned } from '@/utils/numberFormat';

const badgesByReason: Record<PointsEntry['reason'], { icon: IconName; tone: Tone }> = {
  visit: { icon: 'sparkles-outline', tone: 'success' },
  redemption: { icon: 'ticket-outline', tone: 'primary' },
  reversal: { icon: 'arrow-undo-outline', tone: 'warning' },
  expiry: { icon: 'time-outline', tone: 'neutral' },
};

export function PointsEntryRow({ entry }: { entry: PointsEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible>
      <ListRow
        leading={<IconBadge {...badgesByReason[entry.reason]} />}
        title={t(`rewards.history.reason.${entry.reason}`)}
        subtitle={joinDetails(formatDate(entry.createdAt, 'monthDay'), entry.salonName)}
        trailing={
          <Text variant="subtitle" color={entry.delta > 0 ? 'success' : 'onSurface'}>
            {formatSigned(entry.delta, formatInteger)}
          </Text>
        }
      />
    </View>
  );
}
