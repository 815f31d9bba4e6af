import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { SceneObject } from '../../../api/types';
import { useTopInset } from '../../../components';
import type { Size } from '../../../geometry';
import { computeStageLayout, type StageLayout } from '../layout/computeStageLayout';

type StageMeasurements = {
  /** Null until the photo and every chip have been measured. */
  layout: StageLayout | null;
  setPhotoSize: (size: Size) => void;
  setChipSize: (objectId: string, size: Size) => void;
};

export function useStageLayout(objects: SceneObject[]): StageMeasurements {
  const { width, height } = useWindowDimensions();
  const topInset = useTopInset();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [chipSizes, setChipSizes] = useState<Record<string, Size>>({});

  const layout = useMemo(() => {
    const chips = objects.flatMap(({ id, box }) => {
      const size = chipSizes[id];
      return size ? [{ size, box }] : [];
    });
    if (!aspectRatio || chips.length < objects.length) return null;
    return computeStageLayout({ windowSize: { width, height }, topInset, aspectRatio, chips });
  }, [aspectRatio, chipSizes, height, objects, topInset, width]);

  return {
    layout,
    // A resized image is decoded again, with a ratio that differs by rounding.
    setPhotoSize: (size) => setAspectRatio((ratio) => ratio ?? size.width / size.height),
    setChipSize: (objectId, size) => setChipSizes((sizes) => ({ ...sizes, [objectId]: size })),
  };
}
