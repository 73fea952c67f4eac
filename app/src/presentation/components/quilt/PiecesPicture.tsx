import { boundsOf, type PlacedPiece } from '@pressleaf/core';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import Cloth from './Cloth';
import { usePaints } from './paint';
import { patchGroupOf } from './patchGroups';
import { viewBoxOf } from './QuiltPicture';
import { runsOf } from './stack';

interface Props {
  readonly pieces: readonly PlacedPiece[];
  readonly width: number | '100%';
  readonly height: number;
}

/** Some pieces on their own, in flat color, which is light enough for a row of a list. */
export default function PiecesPicture({ pieces, width, height }: Props): ReactElement {
  const paintOf = usePaints();
  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBoxOf(boundsOf(pieces))}>
      <Cloth groups={runsOf(pieces).map(run => patchGroupOf(run, paintOf))} edgeIn={0} />
    </Svg>
  );
}
