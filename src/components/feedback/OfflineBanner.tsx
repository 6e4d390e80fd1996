import { useQueryClient } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatDate, formatDeviceTime } from '@/utils/dateFormat';

import { Row } from '../layout/Layout';
import { Icon } from '../shared/Icon';
import { Text } from '../shared/Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryCache = useQueryClient().getQueryCache();
  if (useIsOnline()) return null;

  function getMessage(): string {
    const apiQueries = queryCache.getAll().filter((query) => query.queryKey[0] !== 'device');
    const savedAtMs = Math.max(0, ...apiQueries.map((query) => query.state.dataUpdatedAt));
    if (savedAtMs === 0) return t('common.offline.banner');
    if (isToday(savedAtMs)) return t('common.offline.bannerWithTime', { time: formatDeviceTime(savedAtMs) });
    return t('common.offline.bannerWithDate', {
      date: formatDate(new Date(savedAtMs).toISOString(), 'monthDay'),
    });
  }

  return (
    <Row gap="sm" role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="captionBold" color="warning">
        {getMessage()}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    backgroundColor: colors.warningContainer,
  },
}));
