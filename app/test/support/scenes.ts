import { randomUUID } from 'node:crypto';
import {
  areaOf,
  newDesign,
  objectsOf,
  offset,
  outlineOf,
  pieceAt,
  placedPieces,
  turnedBoxOf,
  subtract,
  type Design,
  type Point,
} from '@pressleaf/core';
import { addMotifAt } from '@pressleaf/core/test';
import { bundledCatalog, publisherDesigns } from '@pressleaf/library';

export const catalog = bundledCatalog();

function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new Error(`There is no ${what}`);
  return value;
}

export const fabricName = (id: string) => found(catalog.fabric(id), id).name;

export const publisherQuilt = (name: string) =>
  found(
    publisherDesigns().find(design => design.name === name),
    name,
  );

/** The fabric of each piece that is cut for a motif. */
export const fabricsOfMotif = ({ placements }: Design, motifId: string) =>
  placements.filter(each => each.motifId === motifId).map(each => each.fabricId);

/** A square design with motifs at these centres and scales, back to front. */
export function scene(sideIn: number, ...motifs: [id: string, x: number, y: number, factor?: number][]): Design {
  const start = {
    id: randomUUID(),
    name: 'Scene',
    blockWidthIn: sideIn,
    blockHeightIn: sideIn,
    backgroundFabricId: 'dawn',
  };
  return motifs.reduce(
    (design, [id, x, y, factor]) =>
      addMotifAt(design, found(catalog.motif(id), id), { x, y }, factor, randomUUID).design,
    newDesign(start),
  );
}

/** Each object's place, size and angle, back to front. */
export const objectsIn = (design: Design) =>
  objectsOf(placedPieces(design, catalog)).map(({ pieces }) => ({
    ...pieces[0].placement,
    ...turnedBoxOf(design, pieces),
  }));

export const objectIn = (design: Design, index = 0) => found(objectsIn(design)[index], `object ${index}`);

/** A point well inside the part of a piece that shows: the named piece, or else the object's largest. */
export function spotOn(design: Design, objectIndex = 0, pieceId?: string): Point {
  const pieces = placedPieces(design, catalog);
  const own = [...found(objectsOf(pieces)[objectIndex], 'such object').pieces].sort((a, b) => areaOf(b) - areaOf(a));
  const target = found(pieceId ? own.find(({ piece }) => piece.pieceId === pieceId) : own[0], 'such piece');
  const showing = subtract(outlineOf(target), pieces.slice(pieces.indexOf(target) + 1).flatMap(outlineOf));
  const insets = [1, 0.5, 0.25, 0.1, 0.05, 0.02].flatMap(inset => offset(showing, -inset).flat());
  return found(
    insets.find(point => pieceAt(pieces, point, 0) === target),
    'part of it that shows',
  );
}
