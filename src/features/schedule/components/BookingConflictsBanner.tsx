import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { createStylesHook, radius, spacing } from '@/theme';

import { useBookingConflicts } from '../hooks/useStaffBookings';

/** Appears while any booking conflicts with the hours, closed dates or capacity. It includes the screen gutter. */
export function BookingConflictsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const conflictCount = useBookingConflicts().data?.length;
  if (!conflictCount) return null;

  return (
    <Touchable onPress={() => navigation.navigate('BookingConflicts')} style={styles.banner}>
      <Row gap="sm">
        <Icon name="warning-outline" color="warning" />
        <Column flex={1}>
          <Text variant="bodySmallBold" color="warning">
            {t('schedule.conflicts.banner', { count: conflictCount })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="warning" />
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.warningContainer,
  },
}));
