import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook, radius, spacing, useTheme } from '@/theme';

import { FormIntro } from './FormIntro';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Pill } from '../shared/Pill';

const CORNERS_PATH =
  'M2 20V10a8 8 0 0 1 8-8h10M80 2h10a8 8 0 0 1 8 8v10M98 80v10a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';
const RESCAN_DELAY_MS = 2000;

interface Props {
  instruction: string;
  /** Called once per QR code, and again only after that code has been out of view for RESCAN_DELAY_MS. */
  onScan: (content: string) => void;
}

/** A square QR viewfinder, or the explanation and request for the camera permission. */
export function CodeScanner({ instruction, onScan }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { ScannerCamera, links } = useServices();
  const { status, requestPermission } = usePermission('camera');
  const lastScan = useRef({ content: '', timeMs: 0 });

  function handleScan(content: string): void {
    const isRepeat =
      content === lastScan.current.content && Date.now() - lastScan.current.timeMs < RESCAN_DELAY_MS;
    lastScan.current = { content, timeMs: Date.now() };
    if (!isRepeat) onScan(content);
  }

  if (status === 'undetermined' || status === 'denied') {
    return (
      <Card padding="xl" gap="md">
        <FormIntro
          icon="scan-outline"
          title={t(`common.scanner.${status}.title`)}
          message={t(`common.scanner.${status}.message`)}
        />
        {status === 'denied' ? (
          <Button
            variant="tonal"
            label={t('common.openSettings')}
            onPress={() => void links.openSettings()}
          />
        ) : (
          <Button label={t('common.scanner.allow')} onPress={() => void requestPermission()} />
        )}
      </Card>
    );
  }

  return (
    <View style={styles.viewfinder}>
      {status === 'granted' && <ScannerCamera onScan={handleScan} />}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg viewBox="0 0 100 100" width="62%" height="62%" aria-hidden>
          <Path d={CORNERS_PATH} stroke={colors.onPhoto} strokeWidth={2} strokeLinecap="round" fill="none" />
        </Svg>
        <Pill tone="photo" label={instruction} style={styles.instruction} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.photoOverlay,
  },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  instruction: { position: 'absolute', bottom: spacing.lg },
}));
