import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { spacing } from '@/theme';

import { TILE_ASPECT_RATIO, TryOnTile } from '../components/TryOnTile';
import { useTryOns } from '../hooks/useTryOns';

const filters = ['recent', 'saved'] as const;

export function TryOnGalleryScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useTabNavigation();
  const [filter, setFilter] = useState<(typeof filters)[number]>('recent');
  const query = useTryOns(filter === 'saved');
  const tileWidth = (useWindowDimensions().width - 2 * spacing.lg - spacing.md) / 2;

  return (
    <Screen>
      <ScreenHeader title={t('tryOn.gallery.title')} />
      <QueryList
        query={query}
        numColumns={2}
        columnWrapperStyle={styles.row}
        rowHeight={tileWidth / TILE_ASPECT_RATIO}
        renderItem={({ item }) => <TryOnTile tryOn={item} width={tileWidth} />}
        ListHeaderComponent={
          <Column gap="md">
            <SegmentedControl
              options={filters.map((value) => ({ value, label: t(`tryOn.gallery.${value}.label`) }))}
              selectedValue={filter}
              onSelect={setFilter}
            />
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {t(`tryOn.gallery.${filter}.retention`)}
            </Text>
          </Column>
        }
        emptyState={
          <EmptyState
            icon={filter === 'saved' ? 'bookmark' : 'sparkles'}
            title={t(`tryOn.gallery.${filter}.emptyTitle`)}
            message={t(`tryOn.gallery.${filter}.emptyMessage`)}
          >
            <Button label={t('tryOn.gallery.start')} onPress={() => openTab('TryOnStart')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
