import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Divider } from '@/components/shared/Divider';
import { Text } from '@/components/shared/Text';
import type { PointsEntry } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatDate } from '@/utils/dateFormat';

import { NoPointsEntries } from '../components/NoPointsEntries';
import { PointsEntryRow } from '../components/PointsEntryRow';
import { usePointsEntries } from '../hooks/useRewards';

function formatMonth(entry: PointsEntry | undefined): string | undefined {
  return entry && formatDate(entry.createdAt, 'monthYear');
}

export function PointsHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const entriesQuery = usePointsEntries();

  // Each entry is a list item, and the items of one month join into a card.
  function renderEntry(entry: PointsEntry, index: number): ReactElement {
    const month = formatMonth(entry);
    const isFirstOfMonth = month !== formatMonth(entriesQuery.data?.[index - 1]);
    const isLastOfMonth = month !== formatMonth(entriesQuery.data?.[index + 1]);
    return (
      <>
        {isFirstOfMonth && (
          <Text variant="label" color="onSurfaceVariant" role="heading" style={styles.month}>
            {month}
          </Text>
        )}
        <View style={[styles.row, isFirstOfMonth && styles.firstRow, isLastOfMonth && styles.lastRow]}>
          <PointsEntryRow entry={entry} />
          {!isLastOfMonth && <Divider />}
        </View>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('rewards.history.title')} />
      <QueryList
        query={entriesQuery}
        rowHeight={64}
        renderItem={({ item, index }) => renderEntry(item, index)}
        emptyState={<NoPointsEntries />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: 0 },
  month: { padding: spacing.sm },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
