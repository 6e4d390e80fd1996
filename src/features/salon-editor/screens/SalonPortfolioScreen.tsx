import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { radius, spacing } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { PhotoUploadBar } from '../components/PhotoUploadBar';
import { StaffSalonScreen } from '../components/StaffSalonScreen';

const MAX_ITEM_COUNT = 100;
const CELL_PADDING = 6;

export function SalonPortfolioScreen({ navigation }: ScreenProps<'SalonPortfolio'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffSalonScreen title={t('salonEditor.portfolio.title')}>
      {({ portfolio }) => (
        <>
          <FlatList
            data={portfolio}
            numColumns={2}
            contentContainerStyle={styles.grid}
            renderItem={({ item }) => (
              <Touchable
                onPress={() => navigation.navigate('PortfolioItemForm', { item })}
                style={styles.cell}
              >
                <RemoteImage url={item.photo.thumbnailUrl} style={styles.photo} />
                <Text variant="captionBold" color={item.caption ? 'onSurface' : 'primary'} numberOfLines={2}>
                  {item.caption || t('salonEditor.portfolio.addCaption')}
                </Text>
              </Touchable>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="images"
                title={t('salonEditor.portfolio.empty.title')}
                message={t('salonEditor.portfolio.empty.message')}
              />
            }
          />
          <PhotoUploadBar purpose="portfolio" remainingCount={MAX_ITEM_COUNT - portfolio.length} />
        </>
      )}
    </StaffSalonScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.lg },
  cell: { width: '50%', gap: CELL_PADDING, padding: CELL_PADDING },
  photo: { aspectRatio: 1, borderRadius: radius.md },
});
