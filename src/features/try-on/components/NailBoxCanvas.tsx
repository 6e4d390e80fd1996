import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RemoteImage } from '@/components/shared/RemoteImage';
import type { Media } from '@/services/api/schema';
import { createStylesHook } from '@/theme';

import { NailBoxHandles } from './NailBoxHandles';
import { NailBoxOutline } from './NailBoxOutline';
import type { NailBoxEditor } from '../hooks/useNailBoxEditor';
import { containPhoto, getPhotoSize, type Size } from '../utils/photoFrame';

export function NailBoxCanvas({ photo, editor }: { photo: Media; editor: NailBoxEditor }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(windowSize);
  const photoSize = getPhotoSize(photo);
  const frame = containPhoto(photoSize, viewport);
  const projection = { scale: frame.width / photoSize.width, left: frame.left, top: frame.top };
  const selectedBox = editor.boxes[editor.selectedIndex];

  return (
    <View
      role="radiogroup"
      aria-label={t('tryOn.originalLabel')}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      style={styles.canvas}
    >
      <RemoteImage url={photo.url} isPrivate style={[styles.photo, frame]} />
      {editor.boxes.map((box, index) => (
        <NailBoxOutline key={index} box={box} index={index} editor={editor} projection={projection} />
      ))}
      {selectedBox && (
        <NailBoxHandles
          box={selectedBox}
          projection={projection}
          onTransform={(transform) => editor.transformBox(editor.selectedIndex, transform)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { flexGrow: 1, flexBasis: '45%', overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  photo: { position: 'absolute' },
}));
