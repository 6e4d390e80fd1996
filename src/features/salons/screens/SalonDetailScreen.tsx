import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryScreen } from '@/components/feedback/QueryScreen';
import { ActionBar } from '@/components/layout/ActionBar';
import { Column, Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/shared/Button';
import { useUnexpiredOffers } from '@/features/offers/hooks/useUnexpiredOffers';
import { CheckInButton } from '@/features/visits/components/CheckInButton';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { PortfolioItem, Salon } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { PortfolioThumbnail } from '../components/PortfolioThumbnail';
import { SalonDetailSkeleton } from '../components/SalonDetailSkeleton';
import { SalonHeaderBar } from '../components/SalonHeaderBar';
import { SalonHours } from '../components/SalonHours';
import { SalonOffers } from '../components/SalonOffers';
import { SalonOverview } from '../components/SalonOverview';
import { SalonPhotos } from '../components/SalonPhotos';
import { SalonServices } from '../components/SalonServices';
import { type SalonTab, SalonTabBar } from '../components/SalonTabBar';
import { useSalon } from '../hooks/useSalons';

export function SalonDetailScreen({ route }: ScreenProps<'SalonDetail'>): ReactElement {
  const salonQuery = useSalon(route.params.salonId);
  return (
    <QueryScreen query={salonQuery} skeleton={<SalonDetailSkeleton />}>
      {(salon) => <SalonDetail key={salon.id} salon={salon} onRefresh={salonQuery.refetch} />}
    </QueryScreen>
  );
}

function SalonDetail({
  salon,
  onRefresh,
}: {
  salon: Salon;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const offers = useUnexpiredOffers(salon.offers);
  const [tab, setTab] = useState<SalonTab>('services');
  const photoHeight = Math.round(useWindowDimensions().height / 3);
  const listRef = useRef<FlatList<PortfolioItem>>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function showOffers(): void {
    setTab('offers');
    listRef.current?.scrollToOffset({ offset: photoHeight });
  }

  // The list's items are the portfolio, which is the only tab that is long enough to virtualise.
  return (
    <Screen variant="fullBleed">
      <SalonHeaderBar salon={salon} photoHeight={photoHeight} scrollOffset={scrollOffset} />
      <Animated.FlatList
        ref={listRef}
        data={tab === 'portfolio' ? salon.portfolio : []}
        numColumns={3}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={styles.gridCell}>
            <PortfolioThumbnail salonId={salon.id} item={item} index={index} />
          </View>
        )}
        columnWrapperStyle={styles.gridRow}
        onScroll={handleScroll}
        refreshControl={useRefreshControl(onRefresh, top)}
        ListHeaderComponent={
          <>
            <SalonPhotos photos={salon.photos} height={photoHeight} scrollOffset={scrollOffset} />
            <Column gap="sm" style={styles.overview}>
              <SalonOverview salon={salon} offerCount={offers.length} onShowOffers={showOffers} />
              <SalonTabBar selectedTab={tab} onSelect={setTab} />
            </Column>
          </>
        }
        ListFooterComponent={
          <View style={styles.tabContent}>
            {tab === 'services' && <SalonServices salon={salon} />}
            {tab === 'portfolio' && salon.portfolio.length === 0 && (
              <EmptyState
                isCompact
                icon="images"
                title={t('salons.portfolio.emptyTitle')}
                message={t('salons.portfolio.emptyMessage')}
              />
            )}
            {tab === 'offers' && <SalonOffers offers={offers} />}
            {tab === 'hours' && <SalonHours salon={salon} />}
          </View>
        }
      />
      <ActionBar>
        <Row gap="sm" wraps>
          <CheckInButton variant="outlined" style={styles.checkInButton} />
          <Button
            label={t('salons.book')}
            isDisabled={salon.services.length === 0}
            requiresNetwork
            onPress={() => navigation.navigate('Book', { salonId: salon.id })}
            style={styles.bookButton}
          />
        </Row>
      </ActionBar>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  overview: {
    marginTop: -radius.xl,
    paddingTop: 20,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
  gridRow: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  gridCell: { width: '33.33%', paddingHorizontal: spacing.xs },
  tabContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  checkInButton: { flexGrow: 1 },
  bookButton: { flexGrow: 12 },
}));
