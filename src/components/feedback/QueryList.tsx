import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { PagedQuery } from '@/services/api/usePagedQuery';
import { spacing } from '@/theme';

import { QueryContent } from './QueryContent';
import { SkeletonBlocks } from './Skeleton';
import { Column, Row } from '../layout/Layout';
import { Button } from '../shared/Button';
import { Text } from '../shared/Text';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data' | 'ListFooterComponent'> {
  query: PagedQuery<Item> | UseQueryResult<Item[]>;
  emptyState: ReactElement;
  /** The height of one skeleton row. */
  rowHeight: number;
  /** Replaces the plain blocks of the first load. */
  skeleton?: ReactElement;
  /** A caption after the last page. */
  footnote?: string;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list with the loading, failure and empty states of `query`, pull to refresh, and paging. */
export function QueryList<Item extends { id: string }>({
  query,
  emptyState,
  rowHeight,
  skeleton,
  footnote,
  contentContainerStyle,
  ...listProps
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const pagedQuery = 'fetchNextPage' in query ? query : undefined;

  function loadNextPage(): void {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) void pagedQuery.fetchNextPage();
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={pagedQuery?.isFetchNextPageError ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <QueryContent
          query={query}
          skeleton={
            skeleton ?? <ListSkeleton rowHeight={rowHeight} columnCount={listProps.numColumns ?? 1} />
          }
        >
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        <>
          {pagedQuery?.isFetchingNextPage && <SkeletonBlocks heights={[rowHeight]} />}
          {pagedQuery?.isFetchNextPageError && (
            <Button variant="text" label={t('common.loadMore')} onPress={loadNextPage} />
          )}
          {footnote !== undefined && !pagedQuery?.hasNextPage && (
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {footnote}
            </Text>
          )}
        </>
      }
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }, contentContainerStyle]}
      {...listProps}
    />
  );
}

function ListSkeleton({ rowHeight, columnCount }: { rowHeight: number; columnCount: number }): ReactElement {
  return (
    <Row gap="md">
      {Array.from({ length: columnCount }, (_, index) => (
        <Column key={index} flex={1}>
          <SkeletonBlocks heights={[rowHeight, rowHeight, rowHeight, rowHeight]} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
