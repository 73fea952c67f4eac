import { boxCenter, boxRing, type Box } from '../geometry/box';
import { PHOTOS_CATEGORY } from '../photo/finish';
import type { Catalog } from '../quilt/catalog';
import { bindingRing, borderRings, quiltBox } from '../quilt/frame';
import { areaOf, type PlacedPiece } from '../quilt/placedPieces';
import { sceneOf } from '../quilt/placeholders';
import type { Design } from '../schema/design';
import type { FabricLook } from '../schema/fabric';
import type { Work } from '../work';
import { Grid } from './grid';
import { backgroundRole, creatureIdsOf, pieceRole, type Role } from './roles';
import { swatchIn } from './swatch';

/** A bold print cannot be read on less cloth than this, and only hides the shape. */
const SMALL_PIECE_SQ_IN = 6;
const NARROW_BORDER_IN = 1;

/** Anything that is cut from one fabric: a piece, a border, the background, the backing or a chosen binding. */
export interface Part {
  /** A placement's or a border's id, or else `background`, `backing` or `binding`. */
  readonly id: string;
  readonly fabricId: string;
  readonly role: Role;
  readonly placed: PlacedPiece | undefined;
  /** A bold print would hide its shape. */
  readonly needsCalm: boolean;
  shownSqIn: number;
  /** The inches of visible edge that it shares with each part beside it. */
  readonly edges: Map<Part, number>;
}

/** What shows of each part of a quilt, and what lies beside it. The grid's numbers are indexes of `parts`. */
export interface Survey {
  readonly parts: readonly Part[];
  readonly grid: Grid;
}

/** A likeness lies in the lights and darks of a photo's pieces, however large they are. */
const isFine = (placed: PlacedPiece): boolean =>
  areaOf(placed) < SMALL_PIECE_SQ_IN || placed.motif.category === PHOTOS_CATEGORY;

function addEdge(one: Part | undefined, other: Part | undefined, lengthIn: number): void {
  if (!one || !other) return;
  const total = (one.edges.get(other) ?? 0) + lengthIn;
  one.edges.set(other, total);
  other.edges.set(one, total);
}

function* measureCells({ parts, grid: { cells, columns, rows, cellIn } }: Survey): Work<void> {
  for (let row = 0; row < rows; row++) {
    const rowEnd = (row + 1) * columns;
    for (let at = row * columns; at < rowEnd; at++) {
      const number = cells[at] ?? 0;
      const right = at + 1 < rowEnd ? (cells[at + 1] ?? number) : number;
      const below = cells[at + columns] ?? number;
      const part = parts[number];
      if (part) part.shownSqIn += cellIn * cellIn;
      if (right !== number) addEdge(part, parts[right], cellIn);
      if (below !== number) addEdge(part, parts[below], cellIn);
    }
    yield;
  }
}

function* measure(design: Design, catalog: Catalog): Work<Survey> {
  const { pieces } = sceneOf(design, catalog);
  const grid = new Grid(quiltBox(design));
  const creatureIds = creatureIdsOf(pieces);
  const parts: Part[] = [];
  const add = (id: string, fabricId: string, role: Role, placed?: PlacedPiece): number => {
    const needsCalm = role === 'trim' || role === 'lettering' || (placed !== undefined && isFine(placed));
    return parts.push({ id, fabricId, role, placed, needsCalm, shownSqIn: 0, edges: new Map() }) - 1;
  };
  const addRing = (id: string, fabricId: string, role: Role, ring: { inner: Box; outer: Box }): void =>
    void grid.paint(add(id, fabricId, role), [boxRing(ring.outer), boxRing(ring.inner)]);
  function* addPieces(underBorders: boolean): Work<void> {
    for (const placed of pieces.filter(({ placement }) => placement.underBorders === underBorders)) {
      const { id, objectId, fabricId } = placed.placement;
      const role = pieceRole(placed, swatchIn(design, catalog, fabricId), creatureIds.has(objectId));
      const number = add(id, fabricId, role, placed);
      // An eye may be smaller than a cell, and must still stand out from the face.
      if (!grid.paint(number, placed.shape.region, placed.matrix)) {
        addEdge(parts[number], parts[grid.numberAt(boxCenter(placed.bounds)) ?? -1], grid.cellIn);
      }
      yield;
    }
  }

  const { backgroundFabricId, backingFabricId, bindingFabricId } = design;
  const role = backgroundRole(pieces, swatchIn(design, catalog, backgroundFabricId));
  add('background', backgroundFabricId, role);
  add('backing', backingFabricId, backingFabricId === backgroundFabricId ? role : 'border');
  yield* addPieces(true);
  for (const { border, ...ring } of borderRings(design)) {
    addRing(border.id, border.fabricId, border.widthIn < NARROW_BORDER_IN ? 'trim' : 'border', ring);
  }
  yield* addPieces(false);
  if (bindingFabricId) addRing('binding', bindingFabricId, 'trim', bindingRing(design));
  yield* measureCells({ parts, grid });
  return { parts, grid };
}

const surveys = new WeakMap<Design, { catalog: Catalog; survey: Survey }>();

export function* surveyOf(design: Design, catalog: Catalog): Work<Survey> {
  let known = surveys.get(design);
  if (known?.catalog !== catalog) surveys.set(design, (known = { catalog, survey: yield* measure(design, catalog) }));
  return known.survey;
}

/** New fabrics, by the ids of the parts that take them. */
export type PartFabrics = ReadonlyMap<string, FabricLook>;

export function withPartFabrics(design: Design, fabrics: PartFabrics): Design {
  const changed = <Each extends { id: string; fabricId: string }>(each: Each): Each => {
    const fabricId = fabrics.get(each.id)?.id ?? each.fabricId;
    return fabricId === each.fabricId ? each : { ...each, fabricId };
  };
  return {
    ...design,
    backgroundFabricId: fabrics.get('background')?.id ?? design.backgroundFabricId,
    backingFabricId: fabrics.get('backing')?.id ?? design.backingFabricId,
    bindingFabricId: fabrics.get('binding')?.id ?? design.bindingFabricId,
    borders: design.borders.map(changed),
    placements: design.placements.map(changed),
  };
}
