import type { Box } from '../geometry/box';
import { BoxIndex } from '../geometry/boxIndex';
import { islands } from '../geometry/clipping';
import { keptBounds } from '../geometry/neighbors';
import { largestFirst, type Region, regionArea } from '../geometry/region';
import { shows } from '../geometry/visible';
import { asStage, mapInSteps, type Work } from '../work';
import { closeSlits, roundTips } from './corners';
import type { Layer } from './layers';
import { overhangs } from './overhang';
import { enlargeToCut, fillSmallHoles, isBigEnough, SAFE_WIDTH_IN, strengthening } from './repair';

/** A piece with less than this in view is not worth cutting, and nobody misses it. */
const NOTICEABLE_SQ_IN = 0.01;

export interface Dropped {
  readonly layer: Layer;
  readonly region: Region;
  readonly reason: 'empty' | 'hidden' | 'too small';
}

/** One connected part of a layer. */
interface Island extends Layer {
  readonly layer: Layer;
  readonly layerIndex: number;
}

interface Candidate extends Island {
  readonly cuttable: boolean;
  readonly repairs: string[];
}

/** A small piece that was drawn on purpose, like a pupil, is grown. An offcut of a much larger shape is not. */
function isDeliberate({ layer, region }: Island): boolean {
  return layer.region.every(ring => regionArea([ring]) < 3 * regionArea(region));
}

/** It pauses between steps, since one large piece of a photo can take a tenth of a second. */
function* repair(island: Island, overhangIn: number): Work<Candidate> {
  const closed = closeSlits(island.region);
  const solid = fillSmallHoles(closed);
  const sturdy = yield* strengthening(solid, SAFE_WIDTH_IN);
  const rounded = roundTips(sturdy, overhangIn);
  yield;
  const [body = []] = rounded.length === 1 ? [rounded] : largestFirst(islands(rounded));
  const sized = isBigEnough(body) ? body : isDeliberate(island) && enlargeToCut(body);
  if (!sized) return { ...island, cuttable: false, repairs: [] };
  const repairs = [
    ...(solid === closed ? [] : [`filled the smallest holes of "${island.name}"`]),
    ...(sturdy === solid ? [] : [`widened a narrow neck of "${island.name}"`]),
    ...(sized === body ? [] : [`enlarged "${island.name}" enough to cut`]),
  ];
  return { ...island, region: fillSmallHoles(sized), cuttable: true, repairs };
}

/** A layer of which no island is left. */
function droppedWhole(layer: Layer): Dropped {
  const area = regionArea(layer.region);
  return {
    layer,
    region: layer.region,
    reason: area === 0 ? 'empty' : area < NOTICEABLE_SQ_IN ? 'too small' : 'hidden',
  };
}

/** Works from the top down, since a piece that is left out hides nothing. */
function* thoseInView(candidates: readonly Candidate[]): Work<Candidate[]> {
  const above = new BoxIndex<{ box: Box; region: Region }>();
  const inView = yield* mapInSteps([...candidates].reverse(), candidate => {
    const { region, cuttable } = candidate;
    const box = keptBounds(region);
    const covers = above.overlapping(box).map(cover => cover.region);
    if (!shows(region, covers, NOTICEABLE_SQ_IN)) return [];
    if (cuttable) above.add({ box, region });
    return [candidate];
  });
  return inView.flat().reverse();
}

/** Splits layers, in inches, into islands; repairs those that can be cut and leaves out the rest. */
export function* cutPieces(
  layers: readonly Layer[],
  overhang: boolean,
): Work<{ pieces: Island[]; dropped: Dropped[]; repairs: string[] }> {
  const islandsOf = (layer: Layer, layerIndex: number): Island[] =>
    islands(layer.region).map(region => ({ ...layer, layer, layerIndex, region }));
  const parts = (yield* asStage(0, 0.05, mapInSteps(layers, islandsOf))).flat();
  const growths = overhang ? yield* asStage(0.05, 0.15, overhangs(parts.map(part => part.region))) : [];
  const candidates: Candidate[] = [];
  for (const [index, part] of parts.entries()) {
    candidates.push(yield* repair(part, growths[index] ?? 0));
    yield 0.15 + (0.75 * candidates.length) / parts.length;
  }
  const inView = yield* asStage(0.9, 1, thoseInView(candidates));

  const pieces = inView.filter(({ cuttable }) => cuttable);
  const tooSmall = inView.filter(({ cuttable }) => !cuttable);
  const layersInView = new Set(inView.map(({ layer }) => layer));
  const dropped = [
    ...tooSmall.map(({ layer, region }): Dropped => ({ layer, region, reason: 'too small' })),
    ...layers.filter(layer => !layersInView.has(layer)).map(droppedWhole),
  ];
  return { pieces, dropped, repairs: pieces.flatMap(piece => piece.repairs) };
}
