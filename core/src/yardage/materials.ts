import { sumOf } from '../collections';
import { boxArea } from '../geometry/box';
import type { Catalog } from '../quilt/catalog';
import { bindingFabricIdOf, fabricIdsOf } from '../quilt/counts';
import { blockBox, borderRings, type Size } from '../quilt/frame';
import { areaOf, placePiece, type PlacedPiece } from '../quilt/placedPieces';
import type { Design } from '../schema/design';
import type { Fabric } from '../schema/fabric';
import { formatInches } from '../units/format';
import { appliqueCut, backgroundCut, backingCut, bindingCut, borderCut, cutName, type Cut } from './cuts';
import { patchMeasurer } from './patches';
import { pieceUses } from './uses';
import { costOf, upToEighth, yardsForArea, yardsForLength } from './yards';

const SQUARING_UP_IN = 1;

export interface MaterialLine {
  readonly fabricId: string;
  /** Undefined while the catalog lacks it. */
  readonly fabric: Fabric | undefined;
  /** A to Z without I and O, then AA, AB and so on. */
  readonly code: string;
  /** By area, with waste. It can be less than the cuts take. */
  readonly yards: number;
  /** Enough for the cuts, and never less than `yards`. A kit holds this much. */
  readonly buyYards: number;
  /** Why `buyYards` is more than `yards`, fit to show. */
  readonly reason: string | null;
  readonly cuts: readonly Cut[];
  /** Such as "Background" and "Great blue heron: beak, eye". */
  readonly uses: readonly string[];
  /** Of `buyYards`. */
  readonly costCents: number;
}

export interface Materials {
  /** One for each fabric that the info box counts. */
  readonly lines: readonly MaterialLine[];
  readonly costCents: number;
}

/** All that a design asks of one fabric. */
interface Demand {
  area: number;
  readonly frameCuts: Cut[];
  readonly patches: Size[];
  readonly pieces: PlacedPiece[];
}

const noDemand = (): Demand => ({ area: 0, frameCuts: [], patches: [], pieces: [] });

/** No I or O: after a piece's number, "11 I" and "8 O" read as 111 and 80. */
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

function letterCode(index: number): string {
  const rounds = Math.floor(index / CODE_LETTERS.length);
  return (rounds > 0 ? letterCode(rounds - 1) : '') + CODE_LETTERS.charAt(index % CODE_LETTERS.length);
}

function demandsOf(design: Design, catalog: Catalog): Map<string, Demand> {
  const demands = new Map<string, Demand>();
  const ask = (fabricId: string, area: number): Demand => {
    let demand = demands.get(fabricId);
    if (!demand) demands.set(fabricId, (demand = noDemand()));
    demand.area += area;
    return demand;
  };

  ask(design.backgroundFabricId, boxArea(blockBox(design))).frameCuts.push(backgroundCut(design));
  borderRings(design).forEach((ring, index) => {
    ask(ring.border.fabricId, boxArea(ring.outer) - boxArea(ring.inner)).frameCuts.push(borderCut(ring, index + 1));
  });
  const backing = backingCut(design);
  ask(design.backingFabricId, backing.size.widthIn * backing.size.heightIn).frameCuts.push(backing);
  // The area formula leaves the binding out; only Buy allows for it.
  ask(bindingFabricIdOf(design), 0).frameCuts.push(bindingCut(design));

  const patchOf = patchMeasurer(design);
  for (const placement of design.placements) {
    const placed = placePiece(design, catalog, placement);
    if (!placed) continue;
    const demand = ask(placement.fabricId, areaOf(placed));
    demand.pieces.push(placed);
    const patch = patchOf(placed);
    if (patch) demand.patches.push(patch);
  }
  return demands;
}

function reasonToBuyMore(cuts: readonly Cut[], neededIn: number): string {
  const kinds = [...new Set(cuts.map(cut => (cut.kind === 'border' ? cut.kind : cutName(cut).toLowerCase())))];
  const last = kinds.pop();
  const list = kinds.length > 0 ? `${kinds.join(', ')} and ${last}` : last;
  return `Cutting the ${list} takes ${formatInches(upToEighth(neededIn))} in of cloth.`;
}

/** The one source of the figures in the info box, the PDF and the kit. Pieces whose artwork is unknown add nothing. */
export function materialsOf(design: Design, catalog: Catalog): Materials {
  const demands = demandsOf(design, catalog);
  const lines = fabricIdsOf(design).map((fabricId, index): MaterialLine => {
    const { area, frameCuts, patches, pieces } = demands.get(fabricId) ?? noDemand();
    const cuts = patches.length > 0 ? [...frameCuts, appliqueCut(patches)] : frameCuts;
    const neededIn = cuts.length > 0 ? cuts.reduce((sum, cut) => sum + cut.clothIn, SQUARING_UP_IN) : 0;
    const yards = yardsForArea(area);
    const buyYards = Math.max(yards, yardsForLength(neededIn));
    const fabric = catalog.fabric(fabricId);
    return {
      fabricId,
      fabric,
      code: letterCode(index),
      yards,
      buyYards,
      reason: buyYards > yards ? reasonToBuyMore(cuts, neededIn) : null,
      cuts,
      uses: [...frameCuts.map(cutName), ...pieceUses(design, pieces)],
      costCents: fabric ? costOf(buyYards, fabric) : 0,
    };
  });
  return { lines, costCents: sumOf(lines, line => line.costCents) };
}

/**
 * The cloth for a pattern that release 1.0.0 made, which stored no materials. Its kit must hold what its PDF asks for,
 * so each fabric's Buy must never fall below 1.0.0's, however `materialsOf` changes.
 */
export const firstReleaseMaterialsOf = (design: Design, catalog: Catalog): Materials => materialsOf(design, catalog);
