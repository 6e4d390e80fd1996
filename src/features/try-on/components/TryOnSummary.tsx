import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import type { TryOn } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatDate } from '@/utils/dateFormat';

import { formatShapeAndLength } from '../utils/manicure';

export function TryOnSummary({ tryOn }: { tryOn: TryOn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  function openEditor(): void {
    navigation.navigate('TryOnEditor', {
      photo: tryOn.sourcePhoto,
      nailBoxes: tryOn.nailBoxes,
      initialTryOn: tryOn,
    });
  }

  return (
    <Column gap="md" style={styles.summary}>
      <Row gap="md">
        <RemoteImage url={tryOn.design.imageUrl} contentFit="contain" style={styles.swatch} />
        <Column flex={1}>
          <Text variant="headline" role="heading">
            {tryOn.design.name}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {formatShapeAndLength(tryOn)} · {formatDate(tryOn.createdAt, 'monthDay')}
          </Text>
        </Column>
      </Row>
      <Button
        variant="tonal"
        isCompact
        icon="color-palette-outline"
        label={t('tryOn.edit')}
        requiresNetwork
        onPress={openEditor}
      />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { paddingVertical: spacing.xs },
  swatch: { width: 60, height: 60, borderRadius: radius.md, backgroundColor: colors.surface },
}));
