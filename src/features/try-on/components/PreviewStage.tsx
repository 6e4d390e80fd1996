import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Row } from '@/components/layout/Layout';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { ZoomableView } from '@/components/shared/ZoomableView';
import type { Media, TryOn } from '@/services/api/schema';
import { controlHeight, createStylesHook, radius, spacing, useTheme } from '@/theme';

import { CompareButton } from './CompareButton';
import { formatPreviewLabel } from '../utils/manicure';
import { frameNails, getPhotoSize, type Size } from '../utils/photoFrame';

/** The status bar sits on the background colour, which fades into the photo over this height. */
const SCRIM_FADE_HEIGHT = 36;

interface Props {
  photo: Media;
  tryOn: TryOn | undefined;
  isRendering?: boolean;
  header: ReactNode;
  /** Replaces the controls at the bottom of the photo. */
  notice?: ReactNode;
}

/** The zoomable photo at the top of a full-bleed screen. It extends under the corners of a PreviewPanel. */
export function PreviewStage({ photo, tryOn, isRendering = false, header, notice }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [isComparing, setIsComparing] = useState(false);
  const frame = frameNails(getPhotoSize(photo), viewport, tryOn?.nailBoxes ?? []);

  return (
    <View style={[styles.stage, { paddingTop: top }]}>
      <ZoomableView style={styles.photoArea}>
        <RemoteImage
          url={photo.thumbnailUrl}
          isPrivate
          contentFit="fill"
          blurRadius={24}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={{ flex: 1, marginTop: top }}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          <View
            accessible
            role="img"
            aria-label={tryOn && !isComparing ? formatPreviewLabel(tryOn) : t('tryOn.originalLabel')}
            style={[styles.photo, frame]}
          >
            <RemoteImage url={photo.url} isPrivate contentFit="fill" style={StyleSheet.absoluteFill} />
            {tryOn && (
              <RemoteImage
                url={tryOn.resultUrl}
                isPrivate
                contentFit="fill"
                style={[StyleSheet.absoluteFill, isComparing && styles.hidden]}
              />
            )}
          </View>
        </View>
      </ZoomableView>
      <LinearGradient
        colors={[colors.background, `${colors.background}00`]}
        locations={[top / (top + SCRIM_FADE_HEIGHT), 1]}
        style={[styles.statusBarScrim, { height: top + SCRIM_FADE_HEIGHT }]}
      />
      {header}
      <OfflineBanner />
      <View style={styles.footer}>
        {notice ?? (
          <Row gap="sm" style={styles.controls}>
            {tryOn && <CompareButton isComparing={isComparing} onChange={setIsComparing} />}
            {isRendering && (
              <ActivityIndicator
                accessible
                aria-label={t('tryOn.editor.rendering')}
                color={colors.onPhoto}
                style={styles.spinner}
              />
            )}
          </Row>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: { flexGrow: 1, flexBasis: '42%' },
  photoArea: { position: 'absolute', top: 0, right: 0, bottom: -radius.xl, left: 0 },
  photo: { position: 'absolute' },
  hidden: { opacity: 0 },
  statusBarScrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  footer: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    left: spacing.lg,
    pointerEvents: 'box-none',
  },
  controls: { pointerEvents: 'box-none' },
  spinner: {
    width: controlHeight.chip,
    height: controlHeight.chip,
    marginLeft: 'auto',
    borderRadius: radius.full,
    backgroundColor: colors.photoOverlay,
  },
}));
