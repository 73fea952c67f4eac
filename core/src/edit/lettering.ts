import { boxCenter, boxHeight, boxOfPoints, boxWidth } from '../geometry/box';
import { applyMatrix } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import { joiningScale, joinWord } from '../lettering/joinWord';
import { layOutWords, type Layout, type SetLetter, type Words } from '../lettering/layout';
import { tidyLettering } from '../lettering/text';
import { LimitError, LIMITS, normalizeDegrees } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { placementMatrix, type Transform } from '../quilt/placedPieces';
import type { Design, Placement } from '../schema/design';
import type { Group } from '../schema/group';
import type { NewId } from '../schema/ids';
import { runWhole, type Work } from '../work';
import { figurePlacement, motifPlacements } from './addMotif';
import { plainGroup, withGroups } from './groups';
import { addPlacements } from './placements';
import type { Draft } from './selection';

export interface Lettering extends Words {
  readonly fabricId: string;
  readonly at: Point;
}

/** How a layout lies on the quilt. */
export interface LetteringStyle extends Transform, Pick<Placement, 'stretch' | 'underBorders'> {
  readonly group: Pick<Group, 'id' | 'parentId'>;
  /** By the index of the word, of the object in the word, and of the piece in the object. */
  fabricOf(word: number, object: number, piece: number): string;
}

/** Adds laid out words as one group. Each letter is an object, or in a joined alphabet each word. */
export function* placeWords(
  design: Design,
  words: Words,
  layout: Layout,
  style: LetteringStyle,
  newId: NewId,
): Work<Draft> {
  if (style.scale <= LIMITS.scale.min) throw new LimitError('Those words do not fit. Try shorter lines.');
  const { alphabet, arcDeg = 0 } = words;
  const { group, flipH, flipV, stretch, underBorders } = style;
  const isJoined = alphabet.joined && !words.isPreview;
  const motifScale = isJoined ? joiningScale(style.scale) : 1;
  const objects: (readonly Pick<SetLetter, 'motif' | 'center' | 'angleDeg'>[])[] = [];
  for (const [word, letters] of layout.words.entries()) {
    const details = { scale: motifScale, fabricId: style.fabricOf(word, 0, 0) };
    objects.push(isJoined ? [{ ...(yield* joinWord(letters, details, newId)), angleDeg: 0 }] : letters);
  }

  const shared = { scale: style.scale / motifScale, groupId: group.id, stretch, underBorders };
  const placements = objects.flatMap((inWord, word) =>
    inWord.flatMap(({ motif, center, angleDeg }, object) => {
      const at = applyMatrix(placementMatrix(style), { x: center.x, y: center.y * stretch });
      const rotationDeg = normalizeDegrees(style.rotationDeg + (flipH === flipV ? angleDeg : -angleDeg));
      return motifPlacements(motif, { ...at, ...shared }, newId).map((placement, piece) => ({
        ...placement,
        rotationDeg,
        flipH,
        flipV,
        fabricId: style.fabricOf(word, object, piece),
      }));
    }),
  );
  const entry: Group = {
    id: group.id,
    parentId: group.parentId,
    angleDeg: style.rotationDeg,
    kind: 'word',
    text: tidyLettering(words.text, alphabet),
    alphabetId: alphabet.id,
    arcDeg,
    motifScale,
  };
  const ownMotifs = isJoined ? [...design.ownMotifs, ...objects.flat().map(({ motif }) => motif)] : design.ownMotifs;
  return addPlacements(withGroups({ ...design, ownMotifs }, [entry]), placements);
}

/** Adds lettering as near to a point as leaves it wholly on the quilt, at a size that suits the block. */
export function* addLetteringInSteps(
  design: Design,
  catalog: Catalog,
  lettering: Lettering,
  newId: NewId,
): Work<Draft> {
  const layout = layOutWords(lettering, catalog);
  const bounds = boxOfPoints(layout.extremes);
  const size = { widthIn: boxWidth(bounds), heightIn: boxHeight(bounds), minScale: 0 };
  const { x, y, scale } = figurePlacement(design, size, lettering.at);
  const middle = boxCenter(bounds);
  const style: LetteringStyle = {
    x: x - middle.x * scale,
    y: y - middle.y * scale,
    scale,
    stretch: 1,
    rotationDeg: 0,
    flipH: false,
    flipV: false,
    underBorders: false,
    group: plainGroup(newId()),
    fabricOf: () => lettering.fabricId,
  };
  return yield* placeWords(design, lettering, layout, style, newId);
}

export const addLettering = (design: Design, catalog: Catalog, lettering: Lettering, newId: NewId): Draft =>
  runWhole(addLetteringInSteps(design, catalog, lettering, newId));
