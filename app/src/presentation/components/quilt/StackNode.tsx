import { bindingFabricIdOf, bindingRing, blockBox, borderRings, clothLayout, type PlacedPiece } from '@pressleaf/core';
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import ClothBox from './ClothBox';
import ClothFill from './ClothFill';
import { CUT_EDGE } from './cutEdge';
import type { PaintOf } from './paint';
import { drawsTheSame, type StackItem } from './stack';

interface PieceProps {
  readonly placed: PlacedPiece;
  readonly textured: boolean;
  readonly paintOf: PaintOf;
}

// The run's group carries the transform, so moving or turning an object renders none of its pieces again.
const PieceNode = memo(
  function PieceNode({ placed, textured, paintOf }: PieceProps): ReactElement {
    const paint = paintOf(placed.placement.fabricId);
    const { pathData } = placed.piece;
    if (!textured) return <Path d={pathData} fill={paint.color} stroke="none" />;
    return <ClothFill pathData={pathData} paint={paint} layout={clothLayout(placed, paint.repeatIn)} />;
  },
  (a, b) =>
    a.placed.piece === b.placed.piece &&
    a.placed.placement.scale === b.placed.placement.scale &&
    a.placed.placement.fabricId === b.placed.placement.fabricId &&
    a.textured === b.textured &&
    a.paintOf === b.paintOf,
);

interface ContentProps {
  readonly item: StackItem;
  readonly paintOf: PaintOf;
}

const Content = memo(
  function Content({ item, paintOf }: ContentProps): ReactElement | ReactElement[] {
    switch (item.kind) {
      case 'background':
        return <ClothBox box={blockBox(item.design)} fabricId={item.design.backgroundFabricId} paintOf={paintOf} />;
      case 'borders':
        return borderRings(item.design).map(({ border, inner, outer }) => (
          <ClothBox key={border.id} box={outer} hole={inner} fabricId={border.fabricId} paintOf={paintOf} />
        ));
      case 'binding': {
        const { inner, outer } = bindingRing(item.design);
        return <ClothBox box={outer} hole={inner} fabricId={bindingFabricIdOf(item.design)} paintOf={paintOf} />;
      }
      case 'run':
        return item.pieces.map((placed, index) => (
          <PieceNode
            key={placed.placement.id}
            placed={placed}
            textured={item.textured[index] === true}
            paintOf={paintOf}
          />
        ));
    }
  },
  (a, b) => a.paintOf === b.paintOf && drawsTheSame(a.item, b.item),
);

export interface StackNodeProps extends ContentProps {
  readonly edgeIn: number;
  readonly hidden?: boolean;
}

/** One item of the stack, in the quilt's inches. */
export default function StackNode({ item, paintOf, edgeIn, hidden }: StackNodeProps): ReactElement {
  const first = item.kind === 'run' ? item.pieces[0] : undefined;
  return (
    <G
      display={hidden ? 'none' : 'inline'}
      transform={first && [...first.matrix]}
      stroke={CUT_EDGE}
      strokeLinejoin="bevel"
      strokeWidth={edgeIn / (first?.placement.scale ?? 1)}
    >
      <Content item={item} paintOf={paintOf} />
    </G>
  );
}
