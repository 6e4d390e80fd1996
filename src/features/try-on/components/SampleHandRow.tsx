import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Layout';
import { Artwork } from '@/components/shared/Artwork';
import { Touchable } from '@/components/shared/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radius, useTheme } from '@/theme';

import { sampleHands } from '../utils/sampleHands';

interface Props {
  isDisabled: boolean;
  uploadingAssetId: number | undefined;
  onSelect: (assetId: number) => void;
}

export function SampleHandRow({ isDisabled, uploadingAssetId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Row gap="sm" style={!isOnline && styles.unavailable}>
      {sampleHands.map(({ skinTone, assetId }) => (
        <Touchable
          key={skinTone}
          aria-label={t(`tryOn.samples.${skinTone}`)}
          aria-busy={assetId === uploadingAssetId}
          disabled={isDisabled || !isOnline}
          onPress={() => onSelect(assetId)}
          style={styles.tile}
        >
          <Artwork source={assetId} contentFit="cover" style={StyleSheet.absoluteFill} />
          {assetId === uploadingAssetId && (
            <ActivityIndicator
              aria-hidden
              color={colors.onPhoto}
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
            />
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, aspectRatio: 4 / 5, overflow: 'hidden', borderRadius: radius.md },
  unavailable: { opacity: 0.5 },
});
