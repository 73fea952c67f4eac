import fc from 'fast-check';
import * as core from '../../src';
import { nextId } from '.';

type Edit = (draft: core.Draft, ids: core.ObjectIds) => core.Design | core.Draft;
type Pieces = [core.PlacedPiece, ...core.PlacedPiece[]];

const FINGER_IN = 1.5;
const share = fc.integer({ min: -20, max: 120 }).map(percent => percent / 100);
const shares = fc.record({ x: share, y: share });

/** A point on or just beside some pieces, so that most strokes meet them. */
function spot(pieces: core.PlacedPiece[], { x, y }: core.Point) {
  const box = core.boundsOf(pieces);
  return { x: box.left + x * core.boxWidth(box), y: box.top + y * core.boxHeight(box) };
}

/** Every edit that makes or changes an outline, with random strokes and drags. */
export function shapingEdits(catalog: core.Catalog, point: fc.Arbitrary<core.Point>): fc.Arbitrary<Edit>[] {
  const onSelected =
    (change: (design: core.Design, pieces: Pieces) => core.Design | core.Draft): Edit =>
    ({ design }, ids) => {
      const [first, ...rest] = core.piecesOf(design, catalog, ids);
      return first ? change(design, [first, ...rest]) : design;
    };

  const reshape = fc
    .tuple(fc.nat(), shares, shares, fc.constantFrom('drag', 'drag', 'drag', 'remove', 'smooth', 'sharp'))
    .map(([pick, from, to, action]) =>
      onSelected((design, pieces) => {
        const piece = pieces[pick % pieces.length] ?? pieces[0];
        const outline = core.addPoint(core.editableOutline(piece, FINGER_IN), spot([piece], from), FINGER_IN);
        const at = core.vertexAt(
          core.pointsOn(outline).map(each => each.at),
          pick,
        );
        const changed =
          action === 'drag'
            ? core.movePoint(outline, at, spot([piece], to))
            : action === 'remove'
              ? core.removePoint(outline, at)
              : core.setPointKind(outline, at, action);
        return core.reshapePiece(design, piece, changed, nextId);
      }),
    );

  const cut = fc.tuple(share, fc.array(shares, { maxLength: 3 }), share).map(([start, bends, end]) =>
    onSelected((design, pieces) => {
      const points = [{ x: -0.1, y: start }, ...bends, { x: 1.1, y: end }].map(each => spot(pieces, each));
      return core.cutAlong(design, pieces, { points, tremorIn: 0.05, reachIn: 0.5 }, nextId);
    }),
  );

  const draw = fc
    .record({
      points: fc.array(point, { minLength: 2, maxLength: 9 }),
      tremorIn: fc.constantFrom(0, 0.1),
      mirrorX: fc.constantFrom(undefined, 10, 6.5),
    })
    .map(
      (stroke): Edit =>
        ({ design }) =>
          core.addDrawnShape(design, { ...stroke, reachIn: 1, fabricId: 'gold', drawnAt: new Date(0) }, nextId),
    );

  const withoutInput = [
    onSelected((design, pieces) => core.joinPieces(design, catalog, pieces, nextId)),
    onSelected((design, pieces) =>
      core.restoreShape(design, catalog, pieces.find(core.canRestoreShape) ?? pieces[0], nextId),
    ),
    onSelected((design, pieces) => core.addOutline(design, pieces, { widthIn: 0.25, fabricId: 'blue' }, nextId)),
    onSelected((design, pieces) => {
      const shape = pieces.slice(-1);
      return core.cutOut(design, shape, core.piecesBehind(core.placedPieces(design, catalog), shape), nextId);
    }),
  ];
  return [reshape, cut, draw, ...withoutInput.map(edit => fc.constant(edit))];
}
