import { useState } from 'react';

import type { NailBox } from '@/services/api/schema';

import { type BoxTransform, constrainBox, createBox, createGuideBoxes } from '../utils/nailBoxes';
import type { Size } from '../utils/photoFrame';

export interface NailBoxEditor {
  boxes: NailBox[];
  selectedIndex: number;
  hasEdits: boolean;
  selectBox: (index: number) => void;
  transformBox: (index: number, transform: BoxTransform) => void;
  addBox: () => void;
  removeBox: (index: number) => void;
}

/** Without `existingBoxes`, editing starts from five boxes in the pose of the guide. */
export function useNailBoxEditor(photo: Size, existingBoxes: NailBox[] | undefined): NailBoxEditor {
  const [initialBoxes] = useState(() => existingBoxes ?? createGuideBoxes(photo));
  const [boxes, setBoxes] = useState(initialBoxes);
  const [selectedIndex, setSelectedIndex] = useState(0);

  function transformBox(targetIndex: number, transform: BoxTransform): void {
    setSelectedIndex(targetIndex);
    setBoxes((current) =>
      current.map((box, index) => (index === targetIndex ? constrainBox(transform(box), photo) : box)),
    );
  }

  function addBox(): void {
    setSelectedIndex(boxes.length);
    setBoxes([...boxes, createBox(photo)]);
  }

  function removeBox(targetIndex: number): void {
    setSelectedIndex(Math.max(0, targetIndex - 1));
    setBoxes(boxes.filter((_box, index) => index !== targetIndex));
  }

  return {
    boxes,
    selectedIndex,
    hasEdits: boxes !== initialBoxes,
    selectBox: setSelectedIndex,
    transformBox,
    addBox,
    removeBox,
  };
}
