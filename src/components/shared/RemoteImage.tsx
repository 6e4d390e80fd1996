import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createAuthHeaders } from '@/services/api/client';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/services/SessionProvider';
import { createStylesHook, durationMs } from '@/theme';
import polishBottle from '@assets/artwork/polish-bottle.png';

import { Artwork } from './Artwork';

interface Props extends Pick<ImageProps, 'contentFit' | 'contentPosition' | 'blurRadius' | 'onLoad'> {
  /** A URL from the API. Without one, or when loading fails, a placeholder illustration appears. */
  url: string | undefined;
  /** The description for a screen reader. Without it the image is decorative. */
  label?: string;
  /** Sends the session token and keeps the image out of the disk cache. */
  isPrivate?: boolean;
  style: ViewProps['style'];
}

export function RemoteImage({
  url,
  label,
  isPrivate = false,
  contentFit = 'cover',
  contentPosition,
  blurRadius,
  onLoad,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const token = useSession().session?.token;
  const [failedUrl, setFailedUrl] = useState<string>();
  // A photo that failed for lack of a network loads again when the connection changes.
  useEffect(() => onlineManager.subscribe(() => setFailedUrl(undefined)), []);
  const source = useMemo(
    () => url && { uri: apiUrl + url, headers: isPrivate ? createAuthHeaders(token) : undefined },
    [apiUrl, url, isPrivate, token],
  );

  return (
    <View
      style={[styles.frame, contentFit === 'cover' && styles.loading, style]}
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
    >
      {source && url !== failedUrl ? (
        <View style={StyleSheet.absoluteFill} aria-hidden>
          <Image
            source={source}
            contentFit={contentFit}
            contentPosition={contentPosition}
            blurRadius={blurRadius}
            cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
            transition={durationMs.short}
            onLoad={onLoad}
            onError={() => setFailedUrl(url)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : (
        <View style={styles.placeholder}>
          <Artwork source={polishBottle} style={styles.placeholderArtwork} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden' },
  loading: { backgroundColor: colors.surfaceVariant },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  placeholderArtwork: { width: '55%', height: '55%' },
}));
