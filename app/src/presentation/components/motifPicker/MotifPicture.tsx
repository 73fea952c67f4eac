import { motifPlacements, newDesign, placedPieces, type Motif } from '@pressleaf/core';
import { useMemo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { newId } from '../../../data/newId';
import { useCatalog } from '../../hooks/useCatalog';
import Cloth from '../quilt/Cloth';
import { cutEdgeIn } from '../quilt/cutEdge';
import { usePaints } from '../quilt/paint';
import { patchGroupOf } from '../quilt/patchGroups';
import { runsOf } from '../quilt/stack';

const WITH_MARGIN = 1.12;
const USUAL_SIDE_POINTS = 320;

interface Props {
  readonly motif: Motif;
  /** False draws it in flat color. */
  readonly textured?: boolean;
}

/** One motif in its own batiks, drawn from its curves because a thumbnail would blur this large. Fills its parent. */
export default function MotifPicture({ motif, textured = true }: Props): ReactElement {
  const catalog = useCatalog();
  const paintOf = usePaints();
  const runs = useMemo(() => {
    const block = { blockWidthIn: motif.widthIn, blockHeightIn: motif.heightIn };
    const bare = newDesign({ id: newId(), name: motif.title, backgroundFabricId: '', ...block });
    const placements = motifPlacements(motif, { x: 0, y: 0, scale: 1 }, newId).map((piece, z) => ({ ...piece, z }));
    const pieces = placedPieces({ ...bare, placements, ownMotifs: [motif] }, catalog);
    return runsOf(
      pieces,
      pieces.map(() => textured),
    );
  }, [catalog, motif, textured]);
  const [width, height] = [motif.widthIn * WITH_MARGIN, motif.heightIn * WITH_MARGIN];
  const edgeIn = cutEdgeIn(USUAL_SIDE_POINTS / Math.max(width, height));
  return (
    <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Cloth groups={runs.map(run => patchGroupOf(run, paintOf))} edgeIn={edgeIn} />
    </Svg>
  );
}
