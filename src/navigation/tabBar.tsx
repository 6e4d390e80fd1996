import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { spacing, typography, useTheme } from '@/theme';

const TAB_BAR_HEIGHT = 56;
const labelStyle = { fontSize: 11, marginHorizontal: -spacing.xs };

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarAllowFontScaling: false, // Large text would overflow the badge.
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
    tabBarBadgeStyle: {
      fontFamily: typography.captionBold.fontFamily,
      fontSize: 11,
      color: colors.onPrimary,
    },
  };
}

export function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={24}
        color={focused ? 'primary' : 'onSurfaceVariant'}
      />
    ),
    // The labels have a fixed size, as in the system's tab bars.
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'captionBold' : 'caption'}
        color={focused ? 'primary' : 'onSurfaceVariant'}
        allowFontScaling={false}
        numberOfLines={1}
        style={labelStyle}
      >
        {title}
      </Text>
    ),
  };
}
