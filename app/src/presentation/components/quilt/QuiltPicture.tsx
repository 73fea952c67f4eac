import { boxHeight, boxWidth, quiltBox, sceneOf, type Box, type Design } from '@pressleaf/core';
import type { ReactElement, Ref } from 'react';
import Svg from 'react-native-svg';
import { useCatalog } from '../../hooks/useCatalog';
import Cloth from './Cloth';
import { cutEdgeIn } from './cutEdge';
import { usePaints } from './paint';
import { patchGroupOf } from './patchGroups';
import type { OnImageLoad } from './PatchNode';
import { printsOf } from './prints';
import PrintsWatcher from './PrintsWatcher';
import { stackOf } from './stack';

interface Props {
  readonly design: Design;
  readonly maxWidth: number;
  readonly maxHeight: number;
  /** Called when every fabric's print has loaded, which never happens if one cannot be read. */
  readonly onLoad?: () => void;
  readonly ref?: Ref<Svg>;
}

export const viewBoxOf = (box: Box): string => `${box.left} ${box.top} ${boxWidth(box)} ${boxHeight(box)}`;

/** The whole quilt, as large as fits. Too heavy for lists, which show stored thumbnails. */
export default function QuiltPicture({ design, maxWidth, maxHeight, onLoad, ref }: Props): ReactElement {
  const catalog = useCatalog();
  const paintOf = usePaints(false, design.ownFabrics);
  const box = quiltBox(design);
  const pointsPerInch = Math.min(maxWidth / boxWidth(box), maxHeight / boxHeight(box));
  const stack = stackOf(design, sceneOf(design, catalog).pieces, box, pointsPerInch);
  const groups = stack.map(item => patchGroupOf(item, paintOf));
  const picture = (onImageLoad?: OnImageLoad): ReactElement => (
    <Svg
      ref={ref}
      width={boxWidth(box) * pointsPerInch}
      height={boxHeight(box) * pointsPerInch}
      viewBox={viewBoxOf(box)}
    >
      <Cloth groups={groups} edgeIn={cutEdgeIn(pointsPerInch)} onImageLoad={onImageLoad} />
    </Svg>
  );
  return onLoad ? <PrintsWatcher prints={printsOf(groups)} onLoad={onLoad} picture={picture} /> : picture();
}
