import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/shared/Button';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { ZoomableView } from '@/components/shared/ZoomableView';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { Pager } from '../components/Pager';
import { useSalon } from '../hooks/useSalons';

export function PortfolioViewerScreen({ navigation, route }: ScreenProps<'PortfolioViewer'>): ReactElement {
  const { t } = useTranslation();
  const { salonId, initialIndex } = route.params;
  const salonQuery = useSalon(salonId);
  const [index, setIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);

  return (
    <QueryScreen query={salonQuery} skeletonHeights={[360]}>
      {({ portfolio, services }) => (
        <Screen>
          <ScreenHeader
            dismissal="close"
            title={t('salons.portfolio.position', { number: index + 1, total: portfolio.length })}
          />
          <View style={styles.fill} onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}>
            <Pager
              items={portfolio}
              initialIndex={initialIndex}
              pageHeight={pageHeight}
              onIndexChange={setIndex}
              renderPage={({ photo, caption }) => (
                <ZoomableView style={styles.fill}>
                  <RemoteImage
                    url={photo.url}
                    label={caption || undefined}
                    contentFit="contain"
                    style={styles.fill}
                  />
                </ZoomableView>
              )}
            />
          </View>
          <Text variant="title" align="center" style={styles.caption}>
            {portfolio[index]?.caption}
          </Text>
          <ActionBar>
            <Button
              label={t('salons.portfolio.book')}
              isDisabled={services.length === 0}
              requiresNetwork
              onPress={() => navigation.replace('Book', { salonId })}
            />
          </ActionBar>
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Two lines are reserved, so that the photo does not move between captions.
  caption: { minHeight: 84, flexShrink: 0, padding: spacing.lg },
});
