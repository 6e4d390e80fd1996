import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { createStylesHook, radius, spacing } from '@/theme';

const stages = [
  { status: 'requested', align: 'left' },
  { status: 'confirmed', align: 'center' },
  { status: 'completed', align: 'right' },
] as const;

export function StatusTracker({ status }: { status: (typeof stages)[number]['status'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = stages.findIndex((stage) => stage.status === status);

  return (
    <Card>
      <Column
        gap="sm"
        accessible
        role="img"
        aria-label={t('bookings.detail.status', { status: t(`common.bookingStatus.${status}`) })}
      >
        <Row gap="xs" style={styles.track}>
          {stages.map((stage, index) => (
            <Fragment key={stage.status}>
              {index > 0 && <View style={[styles.line, index <= currentIndex && styles.reached]} />}
              <View style={[styles.dot, index <= currentIndex && styles.reached]}>
                {index <= currentIndex && <Icon name="checkmark" size={16} color="surface" />}
              </View>
            </Fragment>
          ))}
        </Row>
        <Row aria-hidden>
          {stages.map((stage, index) => (
            <Text
              key={stage.status}
              variant={index === currentIndex ? 'captionBold' : 'caption'}
              color={index <= currentIndex ? 'onSurface' : 'onSurfaceVariant'}
              align={stage.align}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(`common.bookingStatus.${stage.status}`)}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { paddingHorizontal: spacing.lg },
  dot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  line: { flex: 1, height: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  reached: { backgroundColor: colors.success },
  label: { flex: 1 },
}));
