import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Row } from '@/components/layout/Layout';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { controlHeight, createStylesHook } from '@/theme';

const salonTabs = ['services', 'portfolio', 'offers', 'hours'] as const;
export type SalonTab = (typeof salonTabs)[number];

interface Props {
  selectedTab: SalonTab;
  onSelect: (tab: SalonTab) => void;
}

export function SalonTabBar({ selectedTab, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.bar}
    >
      <Row role="tablist" gap="xl">
        {salonTabs.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab)}
            style={[styles.tab, tab === selectedTab && styles.selectedTab]}
          >
            <Text variant="bodySmallBold" color={tab === selectedTab ? 'primary' : 'onSurfaceVariant'}>
              {t(`salons.tabs.${tab}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  tab: {
    minWidth: controlHeight.touchTarget,
    minHeight: controlHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
