import { boxHeight, boxWidth, quiltBox, sceneOf, type Box, type Design } from '@pressleaf/core';
import type { ReactElement, Ref } from 'react';
import Svg from 'react-native-svg';
import { useCatalog } from '../../hooks/useCatalog';
import { cutEdgeIn } from './cutEdge';
import { usePaints } from './paint';
import { stackOf } from './stack';
import StackNode from './StackNode';

interface Props {
  readonly design: Design;
  readonly maxWidth: number;
  readonly maxHeight: number;
  readonly ref?: Ref<Svg>;
}

export const viewBoxOf = (box: Box): string => `${box.left} ${box.top} ${boxWidth(box)} ${boxHeight(box)}`;

/** The whole quilt, as large as fits. Too heavy for lists, which show stored thumbnails. */
export default function QuiltPicture({ design, maxWidth, maxHeight, ref }: Props): ReactElement {
  const catalog = useCatalog();
  const paintOf = usePaints(false, design.ownFabrics);
  const box = quiltBox(design);
  const pointsPerInch = Math.min(maxWidth / boxWidth(box), maxHeight / boxHeight(box));
  const stack = stackOf(design, sceneOf(design, catalog).pieces, box, pointsPerInch);
  return (
    <Svg
      ref={ref}
      width={boxWidth(box) * pointsPerInch}
      height={boxHeight(box) * pointsPerInch}
      viewBox={viewBoxOf(box)}
    >
      {stack.map(item => (
        <StackNode key={item.key} item={item} paintOf={paintOf} edgeIn={cutEdgeIn(pointsPerInch)} />
      ))}
    </Svg>
  );
}
