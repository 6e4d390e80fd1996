import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { TryOn } from '@/services/api/schema';
import { spacing } from '@/theme';

import { TryOnTile } from './TryOnTile';

const MAX_TILE_COUNT = 6;
const TILE_WIDTH = 136;

export function LatestTryOns({ tryOns }: { tryOns: TryOn[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (tryOns.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader
        title={t('tryOn.gallery.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('TryOnGallery') }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.tiles}
      >
        {tryOns.slice(0, MAX_TILE_COUNT).map((tryOn) => (
          <TryOnTile key={tryOn.id} tryOn={tryOn} width={TILE_WIDTH} />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
