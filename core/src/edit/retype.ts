import { groupBy } from '../collections';
import {
  boxCenter,
  boxContainsBox,
  boxHeight,
  boxOfBoxes,
  boxOfPoints,
  boxWidth,
  growBox,
  type Box,
} from '../geometry/box';
import { applyMatrix, chainMatrices, pivotMatrix, type Matrix } from '../geometry/matrix';
import { ORIGIN } from '../geometry/point';
import { layOutWords, type Layout, type Words } from '../lettering/layout';
import type { PlacedLettering } from '../lettering/readLettering';
import type { Catalog } from '../quilt/catalog';
import { blockBox, SEAM_ALLOWANCE_IN, showingBox } from '../quilt/frame';
import { boundsOf } from '../quilt/objects';
import { placementMatrix } from '../quilt/placedPieces';
import { turnedBoxOf } from '../quilt/turnedBox';
import type { Design, Placement } from '../schema/design';
import type { NewId } from '../schema/ids';
import type { Work } from '../work';
import { centerWithin } from './addMotif';
import { groupsAround, plainGroup } from './groups';
import { placeWords, type LetteringStyle } from './lettering';
import { NO_SELECTION, piecesOf, placementsOf, selectedIds, selectObjects, type Draft } from './selection';
import { OUTLINE_PIECE } from './shaping/outline';
import { stackInPlaceOf } from './stacking';

/** Each new word takes the fabrics of the old word in its place, letter by letter and starting over as need be. */
function fabricsOf(
  design: Design,
  { objectIds, alphabet }: PlacedLettering,
  old: Layout,
  usual: string,
): LetteringStyle['fabricOf'] {
  const placements = placementsOf(design, objectIds).filter(({ pieceId }) => pieceId !== OUTLINE_PIECE);
  const objects = [...groupBy(placements, ({ objectId }) => objectId).values()];
  const words = old.words
    .map(letters => objects.splice(0, alphabet.joined ? 1 : letters.length))
    .filter(word => word.length > 0);
  return (word, object, piece) => {
    const inWord = words[word % words.length] ?? [];
    const pieces: readonly Placement[] = inWord[object % inWord.length] ?? [];
    return (pieces[piece] ?? pieces[0])?.fabricId ?? usual;
  };
}

const matrixOf = (style: LetteringStyle): Matrix =>
  chainMatrices([1, 0, 0, style.stretch, 0, 0], placementMatrix(style));

/** Shrinks and moves lettering no more than it takes to bring it within a box. */
function keptWithin(room: Box, layout: Layout, style: LetteringStyle): LetteringStyle {
  const bounds = boxOfPoints(layout.extremes, matrixOf(style));
  const fitting = Math.min(1, boxWidth(room) / boxWidth(bounds), boxHeight(room) / boxHeight(bounds));
  const scale = style.scale * fitting;
  const middle = boxCenter(bounds);
  const center = centerWithin(room, middle, boxWidth(bounds) * fitting, boxHeight(bounds) * fitting);
  const { x, y } = applyMatrix(pivotMatrix(middle, 0, fitting), style);
  return { ...style, scale, x: x + center.x - middle.x, y: y + center.y - middle.y };
}

/**
 * Sets other words in place of some lettering, with its size, angle, flip, fabrics, name and place in the stack. Words
 * that would then run off the block, or off the quilt if the old ones crossed a border, are made to fit.
 */
export function* retypeLettering(
  design: Design,
  catalog: Catalog,
  old: PlacedLettering,
  words: Words,
  newId: NewId,
): Work<Draft> {
  const pieces = piecesOf(design, catalog, old.objectIds);
  // One letter that was resized by itself does not set the size.
  const usual = pieces.map(piece => piece.placement).sort((a, b) => a.scale - b.scale)[Math.floor(pieces.length / 2)];
  if (!usual) return { design, selection: NO_SELECTION };
  const [group = plainGroup(newId(), usual.rotationDeg)] = groupsAround(design, old.objectIds);
  const [oldLayout, layout] = [layOutWords(old, catalog), layOutWords(words, catalog)];
  const unplaced: LetteringStyle = {
    ...usual,
    ...ORIGIN,
    scale: usual.scale * (group.kind === 'word' ? group.motifScale : 1),
    rotationDeg: old.alphabet.joined ? usual.rotationDeg : group.angleDeg,
    group,
    fabricOf: fabricsOf(design, old, oldLayout, usual.fabricId),
  };

  // The old layout's 0,0 is kept rather than its middle, so that a new tail or accent does not move the baseline.
  const { center } = turnedBoxOf(design, pieces, unplaced.rotationDeg);
  const offset = applyMatrix(matrixOf(unplaced), boxCenter(boxOfPoints(oldLayout.extremes)));
  const oldBounds = boundsOf(pieces);
  const ground = showingBox(design, usual.underBorders || boxContainsBox(blockBox(design), oldBounds));
  const room = boxOfBoxes([growBox(ground, -2 * SEAM_ALLOWANCE_IN), oldBounds]);
  const style = keptWithin(room, layout, { ...unplaced, x: center.x - offset.x, y: center.y - offset.y });

  const gone = new Set(old.objectIds);
  const cleared = { ...design, placements: design.placements.filter(({ objectId }) => !gone.has(objectId)) };
  const placed = yield* placeWords(cleared, words, layout, style, newId);
  const ids = selectedIds(placed.selection);
  const pins = design.pinnedObjectIds;
  const retyped = {
    ...stackInPlaceOf(placed.design, ids, usual),
    pinnedObjectIds: pins.some(id => gone.has(id)) ? [...pins, ...ids] : pins,
  };
  return { design: retyped, selection: selectObjects(retyped, ids) };
}
