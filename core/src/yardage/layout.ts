import type { Box } from '../geometry/box';
import type { Matrix } from '../geometry/matrix';
import { roundStored } from '../limits';
import { SEAM_ALLOWANCE_IN } from '../quilt/frame';
import type { CutPiece } from '../trim/cutList';
import { cutName, type AppliqueCut, type Cut, type FrameCut } from './cuts';
import { boxesOfPanels, layInRows, type Bolt } from './packing';
import { matrixOnCloth, patchOf } from './patches';
import { CLOTH_WIDTH_IN } from './yards';

/** One rectangle of a fabric's cutting layout. */
export interface ClothArea {
  readonly kind: Cut['kind'];
  /** Such as "Border 1", or for appliqué, the piece's label. */
  readonly label: string;
  /** In inches, on the wrong side of the cloth: across from a selvage, and down from the squared-up end. */
  readonly box: Box;
  /** Takes an appliqué piece from the quilt to here, mirrored. Missing if this is one of several panels to be joined. */
  readonly matrix?: Matrix;
}

export interface Cutting {
  readonly cuts: readonly Cut[];
  /** The cuts one below another, with the appliqué last. No two rectangles overlap. */
  readonly layout: readonly ClothArea[];
}

function boxesOf(cut: FrameCut, topIn: number): Box[] {
  if ('panels' in cut) return boxesOfPanels(cut.panels, topIn);
  const { strips, stripWidthIn } = cut;
  const across = boxesOfPanels({ count: strips, widthIn: CLOTH_WIDTH_IN, lengthIn: stripWidthIn }, topIn);
  if (cut.kind === 'binding' || !cut.sidesAlongSelvage) return across;
  const top = topIn + strips * stripWidthIn;
  const sides = [0, stripWidthIn].map(left => ({ left, top, right: left + stripWidthIn, bottom: top + cut.sideIn }));
  return [...across, ...sides];
}

/** Lays all that is cut from one fabric on its cloth. */
export function layOutCloth(frameCuts: readonly FrameCut[], pieces: readonly CutPiece[], bolt: Bolt): Cutting {
  const layout: ClothArea[] = [];
  let usedIn = 0;
  for (const cut of frameCuts) {
    for (const box of boxesOf(cut, usedIn)) layout.push({ kind: cut.kind, label: cutName(cut), box });
    usedIn += cut.clothIn;
  }
  if (pieces.length === 0) return { cuts: frameCuts, layout };

  const kind = 'applique';
  const patches = pieces.map(piece => patchOf(piece, bolt.directional));
  const { lengthIn, laid, joined } = layInRows(patches, bolt, SEAM_ALLOWANCE_IN);
  for (const { item, box: inRows, turned } of laid) {
    const box = { ...inRows, top: usedIn + inRows.top, bottom: usedIn + inRows.bottom };
    layout.push({ kind, label: item.label, box, matrix: matrixOnCloth(item, box, turned) });
  }
  for (const { item, panels, topIn } of joined) {
    for (const box of boxesOfPanels(panels, usedIn + topIn)) layout.push({ kind, label: item.label, box });
  }
  const applique: AppliqueCut = {
    kind,
    pieces: pieces.length,
    joined: joined.map(({ item, panels }) => ({ label: item.label, panels })),
    clothIn: roundStored(lengthIn),
  };
  return { cuts: [...frameCuts, applique], layout };
}
