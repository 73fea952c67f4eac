import { groupBy, sumOf } from '../collections';
import { boxRing } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import { regionBounds } from '../geometry/region';
import type { Catalog } from '../quilt/catalog';
import { fabricIdsOf } from '../quilt/counts';
import { cuttingBox, SEAM_ALLOWANCE_IN, type Size } from '../quilt/frame';
import { areaOf, isOffQuilt, outlineOf, placedPieces, type PlacedPiece } from '../quilt/placedPieces';
import { runsOffQuilt } from '../quilt/trimming';
import type { Design } from '../schema/design';
import { frameNeeds, perimeterOf, PLAIN_CLOTH, type FrameNeed } from './cuts';
import type { Amounts } from './materials';
import { layInRows } from './packing';
import { patchAround } from './patches';
import { CLOTH_WIDTH_IN, roundUp, SQUARING_UP_IN, yardsForArea, yardsForLength } from './yards';

const BINDING_EXTRA_IN = 24;

function patchesOf(design: Design, placed: PlacedPiece): Size[] {
  if (isOffQuilt(design, placed)) return [];
  if (!runsOffQuilt(design, placed)) return [patchAround(placed.bounds)];
  const onQuilt = intersect(outlineOf(placed), [boxRing(cuttingBox(design, placed.placement.underBorders))]);
  return onQuilt.length > 0 ? [patchAround(regionBounds(onQuilt))] : [];
}

/**
 * The cloth that the PDF of a pattern made by release 1.0.0 asks for, and so what its kit must hold. Those patterns
 * stored no materials. They cut hidden pieces too, trimmed only at the quilt's edge, and turned any fabric any way.
 */
export function firstReleaseMaterialsOf(design: Design, catalog: Catalog): { readonly lines: readonly Amounts[] } {
  const frame = groupBy(frameNeeds(design), need => need.fabricId);
  const applique = groupBy(placedPieces(design, catalog), placed => placed.placement.fabricId);
  const bindingStrips = roundUp((perimeterOf(design) + BINDING_EXTRA_IN) / CLOTH_WIDTH_IN);
  const clothFor = ({ cut }: FrameNeed): number =>
    cut.kind === 'binding' ? bindingStrips * cut.stripWidthIn : cut.clothIn;

  const lines = fabricIdsOf(design).map((fabricId): Amounts => {
    const needs = frame.get(fabricId) ?? [];
    const pieces = applique.get(fabricId) ?? [];
    const patches = pieces.flatMap(placed => patchesOf(design, placed));
    const cutsIn = sumOf(needs, clothFor) + layInRows(patches, PLAIN_CLOTH, SEAM_ALLOWANCE_IN).lengthIn;
    const yards = yardsForArea(sumOf(needs, need => need.areaSqIn) + sumOf(pieces, areaOf));
    return { fabricId, yards, buyYards: Math.max(yards, cutsIn > 0 ? yardsForLength(SQUARING_UP_IN + cutsIn) : 0) };
  });
  return { lines };
}
