import { View, type DimensionValue } from 'react-native';

import { RADII } from '../../../constants/layout';
import { useColors } from '../../../hooks/use-theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof RADII;
}

/** A block in the shape of content that is loading. */
export function Skeleton({ height, width = '100%', radius = 'chip' }: SkeletonProps) {
  const backgroundColor = useColors().track;
  return (
    <View
      aria-hidden
      style={{ height, width, flexShrink: 1, borderRadius: RADII[radius], backgroundColor }}
    />
  );
}
