import { boundsOf, type PlacedPiece } from '@pressleaf/core';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { usePaints } from './paint';
import { viewBoxOf } from './QuiltPicture';
import { runsOf } from './stack';
import StackNode from './StackNode';

interface Props {
  readonly pieces: readonly PlacedPiece[];
  readonly width: number | '100%';
  readonly height: number;
}

/** Some pieces on their own, in flat colour, which is light enough for a row of a list. */
export default function PiecesPicture({ pieces, width, height }: Props): ReactElement {
  const paintOf = usePaints();
  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBoxOf(boundsOf(pieces))}>
      {runsOf(pieces).map(run => (
        <StackNode key={run.key} item={run} paintOf={paintOf} edgeIn={0} />
      ))}
    </Svg>
  );
}
