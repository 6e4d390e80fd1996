import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoCardsSkeleton } from '@/components/feedback/PhotoCardsSkeleton';
import { QueryList } from '@/components/feedback/QueryList';
import { Row } from '@/components/layout/Layout';
import { Text } from '@/components/shared/Text';
import { controlHeight, spacing } from '@/theme';

import { LocationPrompt } from './LocationPrompt';
import { NoSalonsFound } from './NoSalonsFound';
import { SALON_CARD_HEIGHT, SalonCard } from './SalonCard';
import type { DiscoverSearch } from '../hooks/useDiscoverSearch';
import { usePosition } from '../hooks/usePosition';
import type { SalonSelection } from '../hooks/useSalonSelection';
import { isNearby } from '../utils/distance';

interface Props {
  search: DiscoverSearch;
  listProps: SalonSelection['listProps'];
  viewToggle: ReactNode;
}

export function DiscoverResults({ search, listProps, viewToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const position = usePosition();
  const { salonsQuery, searchText, filters } = search;
  if (!salonsQuery) return <LocationPrompt onSearch={search.setInputText} />;
  const { data: salons = [], hasNextPage } = salonsQuery;

  function getTitle(): string {
    if (!position || searchText) {
      return t(hasNextPage ? 'salons.discover.countAtLeast' : 'salons.discover.count', {
        count: salons.length,
      });
    }
    const count = salons.filter((salon) => isNearby(position, salon)).length;
    const isCountKnown = !hasNextPage || count < salons.length;
    return count > 0 && isCountKnown
      ? t('salons.discover.nearbyCount', { count })
      : t('salons.discover.nearest');
  }

  function resetSearch(): void {
    search.setInputText('');
    search.setFilters([]);
  }

  return (
    <>
      {salons.length > 0 && (
        <Row gap="md" justify="space-between" style={styles.header}>
          <Text variant="title" role="heading" aria-live="polite">
            {getTitle()}
          </Text>
          {viewToggle}
        </Row>
      )}
      <QueryList
        // A new search starts at the top of the list.
        key={[searchText, ...filters].join()}
        query={salonsQuery}
        rowHeight={SALON_CARD_HEIGHT}
        skeleton={<PhotoCardsSkeleton />}
        initialNumToRender={4}
        renderItem={({ item }) => <SalonCard salon={item} />}
        emptyState={<NoSalonsFound onReset={searchText || filters.length > 0 ? resetSearch : undefined} />}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: controlHeight.touchTarget, marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
