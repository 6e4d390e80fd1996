import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { Salon } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';

interface Props {
  salon: Salon;
  /** Undefined selects the salon's cover photo. */
  portfolioItemId: string | undefined;
  onSelect: (portfolioItemId: string | undefined) => void;
}

export function OfferPhotoField({ salon, portfolioItemId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = [
    { id: undefined, photo: salon.photos[0], caption: t('salonEditor.photos.cover') },
    ...salon.portfolio,
  ];

  return (
    <Column gap="sm">
      <Text variant="bodySmallBold">{t('salonEditor.offers.photo')}</Text>
      <FlatList
        horizontal
        data={options}
        keyExtractor={(option) => option.id ?? 'cover'}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item, index }) => (
          <Touchable
            role="radio"
            aria-label={item.caption || t('salonEditor.photos.numbered', { photoNumber: index })}
            aria-checked={item.id === portfolioItemId}
            onPress={() => onSelect(item.id)}
            style={[styles.option, item.id === portfolioItemId && styles.selectedOption]}
          >
            <RemoteImage url={item.photo?.thumbnailUrl} style={styles.photo} />
          </Touchable>
        )}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {t('salonEditor.offers.photoHint')}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  option: { padding: 2, borderRadius: radius.lg, borderWidth: 3, borderColor: colors.transparent },
  selectedOption: { borderColor: colors.primary },
  photo: { width: 68, height: 68, borderRadius: radius.md },
}));
