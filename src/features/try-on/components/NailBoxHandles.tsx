import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import type { NailBox } from '@/services/api/schema';
import { createStylesHook, radius, shadows } from '@/theme';

import { DragTarget, type Projection } from './DragTarget';
import { type BoxTransform, resizeBox, rotateBox, rotateVector, type Vector } from '../utils/nailBoxes';

/** The distance in points from a box to its handles, which keeps the finger from hiding the nail. */
const HANDLE_DISTANCE = 30;

interface Props {
  box: NailBox;
  projection: Projection;
  onTransform: (transform: BoxTransform) => void;
}

/** The rotation and resize handles of the selected box. A screen reader uses the box's actions instead. */
export function NailBoxHandles({ box, projection, onTransform }: Props): ReactElement[] {
  const styles = useStyles();
  const distancePx = HANDLE_DISTANCE / projection.scale;
  const rotationRadiusPx = box.lengthPx / 2 + distancePx;
  const handles = [
    {
      icon: 'refresh',
      offset: { x: 0, y: -rotationRadiusPx },
      onDrag: (drag: Vector) => onTransform((current) => rotateBox(current, drag, rotationRadiusPx)),
    },
    {
      icon: 'resize',
      offset: {
        x: box.widthPx / 2 + distancePx * Math.SQRT1_2,
        y: box.lengthPx / 2 + distancePx * Math.SQRT1_2,
      },
      onDrag: (drag: Vector) => onTransform((current) => resizeBox(current, drag)),
    },
  ] as const;

  return handles.map(({ icon, offset, onDrag }) => {
    const { x, y } = rotateVector(offset, box.angleDeg);
    return (
      <DragTarget
        key={icon}
        center={{ x: box.centerXPx + x, y: box.centerYPx + y }}
        projection={projection}
        onDrag={onDrag}
      >
        <View style={styles.handle}>
          <Icon name={icon} size={14} color="onPhoto" />
        </View>
      </DragTarget>
    );
  });
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.onPhoto,
    backgroundColor: colors.gradientStart,
    boxShadow: shadows.floating,
  },
}));
