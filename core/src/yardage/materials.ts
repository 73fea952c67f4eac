import { groupBy, sumOf } from '../collections';
import { fabricLookOf, type Catalog } from '../quilt/catalog';
import { fabricIdsWithout } from '../quilt/counts';
import { areaOf } from '../quilt/placedPieces';
import type { Design } from '../schema/design';
import type { Fabric, FabricLook } from '../schema/fabric';
import { cutListOf, type CutList, type CutOptions } from '../trim/cutList';
import { formatInches, letterCode, wordList } from '../units/format';
import { asStage, mapInSteps, runWhole, type Work } from '../work';
import { cutName, frameNeeds, type Cut } from './cuts';
import { layOutCloth, type Cutting } from './layout';
import type { Bolt } from './packing';
import { usesOf } from './uses';
import { CLOTH_WIDTH_IN, costOf, SQUARING_UP_IN, upToEighth, yardsForArea, yardsForLength } from './yards';

/** No I or O: after a piece's number, "11 I" and "8 O" read as 111 and 80. */
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

export interface Amounts {
  readonly fabricId: string;
  /** By area, with waste. It can be less than the cuts take. */
  readonly yards: number;
  /** Enough for the cuts, and never less than `yards`. A kit holds this much. */
  readonly buyYards: number;
}

export interface MaterialLine extends Amounts, Cutting {
  /** Its name, color and direction. Undefined while the catalog lacks it. */
  readonly look: FabricLook | undefined;
  /** How it is sold. Undefined for one of the quilter's own, too. */
  readonly fabric: Fabric | undefined;
  /** A to Z without I and O, then AA, AB and so on. */
  readonly code: string;
  /** Why `buyYards` is more than `yards`, fit to show. */
  readonly reason: string | null;
  /** Such as "Background" and "Great blue heron: beak, eye". */
  readonly uses: readonly string[];
  /** Of `buyYards`. */
  readonly costCents: number;
}

export interface Materials {
  /** A fabric that is only in pieces that are hidden or off the quilt has no line, though the info box counts it. */
  readonly lines: readonly MaterialLine[];
  readonly costCents: number;
}

function reasonToBuyMore(cuts: readonly Cut[], neededIn: number, { directional }: Bolt): string {
  const kinds = wordList([
    ...new Set(cuts.map(cut => (cut.kind === 'border' ? cut.kind : cutName(cut).toLowerCase()))),
  ]);
  const how = directional ? ' with the print the right way up' : '';
  return `Cutting the ${kinds}${how} takes ${formatInches(upToEighth(neededIn))} in of cloth.`;
}

/** The cloth for pieces that are already trimmed. */
export function* materialsFor(design: Design, catalog: Catalog, cutList: CutList): Work<Materials> {
  const boltOf = (fabricId: string): Bolt => ({
    widthIn: CLOTH_WIDTH_IN,
    directional: fabricLookOf(design, catalog, fabricId)?.directional === true,
  });
  const frame = groupBy(frameNeeds(design, boltOf), need => need.fabricId);
  const applique = groupBy(cutList.pieces, piece => piece.placed.placement.fabricId);
  const fabricIds = fabricIdsWithout(design, [...cutList.hidden, ...cutList.outside]);

  const lines = yield* mapInSteps(fabricIds, (fabricId, index): MaterialLine => {
    const needs = frame.get(fabricId) ?? [];
    const pieces = applique.get(fabricId) ?? [];
    const wholePieces = [...new Set(pieces.map(piece => piece.placed))];
    const frameCuts = needs.map(need => need.cut);
    const { cuts, layout } = layOutCloth(frameCuts, pieces, boltOf(fabricId));
    const neededIn = cuts.length > 0 ? SQUARING_UP_IN + sumOf(cuts, cut => cut.clothIn) : 0;
    const yards = yardsForArea(sumOf(needs, need => need.areaSqIn) + sumOf(wholePieces, areaOf));
    const buyYards = Math.max(yards, yardsForLength(neededIn));
    const fabric = catalog.fabric(fabricId);
    return {
      fabricId,
      look: fabricLookOf(design, catalog, fabricId),
      fabric,
      code: letterCode(index, CODE_LETTERS),
      yards,
      buyYards,
      reason: buyYards > yards ? reasonToBuyMore(cuts, neededIn, boltOf(fabricId)) : null,
      cuts,
      layout,
      uses: usesOf(design, needs, wholePieces),
      costCents: fabric ? costOf(buyYards, fabric) : 0,
    };
  });
  return { lines, costCents: sumOf(lines, line => line.costCents) };
}

/** The one source of the figures in the info box, the PDF and the kit. Pieces whose artwork is unknown add nothing. */
export function* workOutMaterials(design: Design, catalog: Catalog, options?: CutOptions): Work<Materials> {
  const cutList = yield* asStage(0, 0.95, cutListOf(design, catalog, options));
  return yield* asStage(0.95, 1, materialsFor(design, catalog, cutList));
}

/** In one go, which is too slow for a phone's screen to wait for. */
export const materialsOf = (design: Design, catalog: Catalog, options?: CutOptions): Materials =>
  runWhole(workOutMaterials(design, catalog, options));
