import fc from 'fast-check';
import * as core from '../src';
import { addMotifAt, catalog, designWith, emptyDesign, MOTIFS, nextId } from './support';
import { shapingEdits } from './support/shapingEdits';

const at = (x: number, y: number) => ({ x, y });
const piecesIn = (design: core.Design) => core.placedPieces(design, catalog);
const pieceIn = (design: core.Design, index = 0) => piecesIn(design)[index] as core.PlacedPiece;
const namesIn = (design: core.Design) => piecesIn(design).map(({ piece }) => piece.name);
const areasIn = (design: core.Design) => piecesIn(design).map(piece => Number(core.areaOf(piece).toFixed(1)));
const reopened = (design: core.Design) => core.readDesign(JSON.parse(JSON.stringify(design)));

const cut = (design: core.Design, points: core.Point[], pieces = piecesIn(design)) =>
  core.cutAlong(design, pieces, { points, tremorIn: 0.05, reachIn: 1 }, nextId).design;

const draw = (points: core.Point[], options: Partial<core.DrawnStroke> = {}, design = emptyDesign()) =>
  core.addDrawnShape(
    design,
    { points, tremorIn: 0, reachIn: 1, fabricId: 'gold', drawnAt: new Date(0), ...options },
    nextId,
  ).design;

/** Changes the point of a piece's outline that is nearest to a place, adding one if there is none. */
function reshape(
  design: core.Design,
  near: core.Point,
  change: (outline: core.EditableOutline, point: core.Point) => core.EditableOutline,
  index = 0,
) {
  const piece = pieceIn(design, index);
  const first = core.editableOutline(piece, 2);
  const place = core.nearestPlace(first, near).at;
  const pointOn = (outline: core.EditableOutline) =>
    core.pointsOn(outline).find(each => core.distance(each.at, place) < 0.1);
  const outline = pointOn(first) ? first : core.addPoint(first, place, 2);
  return core.reshapePiece(design, piece, change(outline, pointOn(outline)?.at as core.Point), nextId);
}

const dragged = (design: core.Design, from: core.Point, to: core.Point, index = 0) =>
  reshape(design, from, (outline, point) => core.movePoint(outline, point, to), index);

const square = designWith(['square', 10, 10]).design;

const placedAnyhow = fc.record({
  scale: fc.constantFrom(0.6, 1, 2.5),
  stretch: fc.constantFrom(0.7, 1, 2),
  rotationDeg: fc.integer({ min: 0, max: 359 }),
  flipH: fc.boolean(),
  flipV: fc.boolean(),
});
const placedAs = (design: core.Design, fields: Partial<core.Placement>) => ({
  ...design,
  placements: design.placements.map(placement => ({ ...placement, ...fields })),
});

describe('reshaping', () => {
  test('a square has four sharp points, and its sides stay straight when one is dragged', () => {
    expect(core.pointsOn(core.editableOutline(pieceIn(square), 2)).map(({ kind }) => kind)).toEqual(
      Array(4).fill('sharp'),
    );
    const kite = dragged(square, at(12, 12), at(14, 14));
    expect(areasIn(kite)).toEqual([24]);
    expect(pieceIn(kite).piece.pathData).not.toContain('C');
  });

  test('a side bows out, and a point can be removed or smoothed', () => {
    expect(areasIn(dragged(square, at(10, 8), at(10, 5)))).toEqual([24]);
    expect(areasIn(reshape(square, at(12, 12), core.removePoint))).toEqual([8]);
    const rounded = reshape(square, at(12, 12), (outline, point) => core.setPointKind(outline, point, 'smooth'));
    expect(
      core.pointsOn(core.editableOutline(pieceIn(rounded), 2)).filter(({ kind }) => kind === 'sharp'),
    ).toHaveLength(3);
  });

  test('a drag through the far side is refused', () => {
    expect(() => dragged(square, at(10, 8), at(10, 14))).toThrow('cannot cross itself');
  });

  test('the point lands under the finger however the piece is placed, and Restore shape works after reopening', () => {
    fc.assert(
      fc.property(placedAnyhow, fields => {
        const design = placedAs(designWith(['flag', 10, 10]).design, fields);
        const onQuilt = (x: number, y: number) =>
          core.applyMatrix(pieceIn(design, 1).matrix, at(x, y * fields.stretch));
        const longer = reopened(dragged(design, onQuilt(3, -2.5), onQuilt(5, -2), 1));
        expect(core.distanceToEdge(core.outlineOf(pieceIn(longer, 1)), onQuilt(5, -2))).toBeLessThan(0.002);
        expect(namesIn(longer)).toEqual(['pole', 'cloth', 'dot']);
        expect(core.restoreShape(longer, catalog, pieceIn(longer, 1), nextId)).toEqual(design);
      }),
      { numRuns: 30 },
    );
  });

  test('a drawn shape is restored too, though the motif that it was drawn as is gone', () => {
    const drawn = draw([at(4, 4), at(8, 4), at(8, 8), at(4, 8)]);
    const changed = reopened(dragged(dragged(drawn, at(8, 8), at(10, 10)), at(4, 4), at(2, 2)));
    expect(changed.ownMotifs).toHaveLength(1);
    const restored = pieceIn(core.restoreShape(changed, catalog, pieceIn(changed), nextId));
    expect([core.outlineOf(restored), core.canRestoreShape(restored)]).toEqual([core.outlineOf(pieceIn(drawn)), false]);
  });
});

describe('cutting', () => {
  test('the larger part runs under the smaller, even if the stroke stops a little short', () => {
    const parts = piecesIn(cut(square, [at(11, 8.5), at(11, 11.5)]));
    expect(parts.map(({ piece, bounds }) => [piece.name, bounds.left, bounds.right])).toEqual([
      ['left square', expect.closeTo(8), expect.closeTo(11 + core.MOTIF_UNDERLAP_IN)],
      ['right square', expect.closeTo(11), expect.closeTo(12)],
    ]);
  });

  test('parts keep their object, depth and credit', () => {
    const credited = { ...MOTIFS.flag, id: 'own-flag', artistCredit: 'A studio', license: 'CC BY' };
    const flag = addMotifAt(emptyDesign({ ownMotifs: [credited] }), credited, at(10, 10)).design;
    const design = addMotifAt(flag, MOTIFS.square, at(10, 8)).design;
    const result = cut(design, [at(5, 8), at(15, 8)], piecesIn(design).slice(0, 3));
    expect(namesIn(result)).toEqual(['lower pole', 'upper pole', 'upper cloth', 'lower cloth', 'dot', 'square']);
    expect(core.objectsOf(piecesIn(result)).map(core.objectName)).toEqual(['flag', 'square']);
    expect(pieceIn(result).motif).toMatchObject({ artistCredit: 'A studio', license: 'CC BY' });
  });

  test('a loop inside a piece cuts a patch from it', () => {
    const loop = Array.from({ length: 30 }, (_, step) => at(10 + Math.cos(step / 5), 10 + Math.sin(step / 5)));
    expect(piecesIn(cut(square, loop)).map(({ shape }) => shape.region.length)).toEqual([2, 1]);
  });

  test.each([
    ['right across', [at(10, 5), at(10, 10)]],
    ['sliver', [at(8.05, 5), at(8.05, 15)]],
  ])('a stroke that divides nothing is refused: %s', (reason, points) => {
    expect(() => cut(square, points)).toThrow(reason);
  });
});

describe('joining', () => {
  test('the parts of a cut cover the old outline, and joining them restores it', () => {
    fc.assert(
      fc.property(fc.constantFrom('square', 'frame', 'flag'), placedAnyhow, fc.nat(359), (name, fields, degrees) => {
        const design = placedAs(designWith([name, 10, 10]).design, fields);
        const index = name === 'flag' ? 1 : 0;
        const whole = pieceIn(design, index);
        const { x, y } = core.boxCenter(whole.bounds);
        const line = [at(x - 30, y), at(x + 30, y)].map(end =>
          core.applyMatrix(core.pivotMatrix({ x, y }, degrees), end),
        );
        const divided = cut(design, line, [whole]);
        const parts = piecesIn(divided).filter(core.canRestoreShape);
        const difference = core.fillEvenOdd([...core.unite(...parts.map(core.outlineOf)), ...core.outlineOf(whole)]);
        expect(core.holdsCircle(difference, 0.02)).toBe(false);
        const joined = core.joinPieces(divided, catalog, parts, nextId).design;
        expect(core.outlineOf(pieceIn(joined, index))).toEqual(core.outlineOf(whole));
        expect([namesIn(joined), joined.ownMotifs]).toEqual([namesIn(design), []]);
      }),
      { numRuns: 60 },
    );
  });

  test('pieces of two objects become one in the fabric of the larger, across a hairline gap but not a wide one', () => {
    const join = ({ design }: { design: core.Design }) =>
      core.joinPieces(design, catalog, piecesIn(design), nextId).design;
    const joined = join(designWith(['square', 4.95, 10], ['frame', 10, 10]));
    expect([areasIn(joined), pieceIn(joined).placement.fabricId]).toEqual([[36.2], 'blue']);
    expect(() => join(designWith(['square', 4, 10], ['frame', 10, 10]))).toThrow('touch');
  });
});

describe('cutting out', () => {
  const cutOut = (left: number, top: number, right: number, bottom: number) => {
    const design = draw(core.boxRing({ left, top, right, bottom }), {}, square);
    const shape = piecesIn(design).slice(1);
    return core.cutOut(design, shape, core.piecesBehind(piecesIn(design), shape), nextId).design;
  };

  test('it leaves a hole, a notch or two pieces, and the shape goes', () => {
    expect([cutOut(9, 9, 11, 11), cutOut(11, 9, 14, 11), cutOut(9, 5, 10, 15)].map(areasIn)).toEqual([
      [12],
      [14],
      [8, 4],
    ]);
  });

  test('a wall too thin to cut is thickened, and a shape that misses or leaves nothing is refused', () => {
    expect(core.outlineProblem(pieceIn(cutOut(8.03, 9, 11, 11)).piece)).toBeUndefined();
    expect(() => cutOut(2, 2, 4, 4)).toThrow('Move the shape');
    expect(() => cutOut(7, 7, 13, 13)).toThrow('leave nothing');
  });
});

test('an outline lies just behind what it surrounds, and moves with it', () => {
  const { design, ids } = designWith(['frame', 10, 10], ['square', 5, 5], ['square', 15, 5]);
  const outline = (pieces: core.PlacedPiece[]) =>
    core.addOutline(design, pieces, { widthIn: 0.5, fabricId: 'gold' }, nextId);
  const one = pieceIn(outline([pieceIn(design, 1)]).design, 1);
  expect(one.placement).toMatchObject({ objectId: ids[1][0], fabricId: 'gold' });
  expect(Object.values(one.bounds)).toEqual([2.5, 2.5, 7.5, 7.5].map(inches => expect.closeTo(inches, 1)));

  const both = outline(piecesIn(design).slice(1));
  expect(namesIn(both.design).map(name => name.split(' ').at(-1))).toEqual([
    'frame',
    'outline',
    'outline',
    'square',
    'square',
  ]);
  expect(core.unitsOf(both.design, piecesIn(both.design)).map(({ pieces }) => pieces.length)).toEqual([1, 4]);
});

describe('drawing', () => {
  const shaky = (corners: core.Point[]) =>
    corners.slice(1).flatMap((corner, index) =>
      Array.from({ length: 25 }, (_, step) => {
        const { x, y } = core.pointAlong(core.vertexAt(corners, index), corner, step / 25);
        return at(x + 0.04 * Math.sin(step * 1.7), y + 0.04 * Math.cos(step * 2.3));
      }),
    );

  test('a freehand house keeps its eaves', () => {
    const house = [at(6, 16), at(6, 10), at(10, 6), at(14, 10), at(14, 16), at(6, 16)];
    const outline = core.outlineOf(pieceIn(draw(shaky(house), { tremorIn: 0.12 })));
    expect(Math.max(...house.map(corner => core.distanceToEdge(outline, corner)))).toBeLessThan(0.2);
  });

  test('a line from edge to edge is land, which fills down into the seam', () => {
    const land = pieceIn(draw([at(19.4, 12), at(10, 9), at(-3, 12)]));
    expect([core.isBackdrop(land), land.placement.underBorders, land.motif.title]).toEqual([true, true, 'Land']);
    expect(Object.values(land.bounds)).toEqual([-0.25, 9, 20.25, 20.25].map(inches => expect.closeTo(inches, 1)));
    expect(core.isBackdrop(pieceIn(draw([at(0.5, 12), at(9, 19.5)])))).toBe(true);
    expect(core.isBackdrop(pieceIn(draw([at(0, 12), at(20, 12), at(20, 14), at(0, 14)])))).toBe(false);
  });

  test('with a mirror, half an outline makes one shape and a loop beside the line makes a pair', () => {
    const options = { mirrorX: 10, tremorIn: 0.12 };
    const diamond = piecesIn(draw(shaky([at(9.6, 4), at(6, 8), at(9.7, 12)]), options));
    expect(diamond.map(({ bounds }) => bounds.left + bounds.right)).toEqual([expect.closeTo(20)]);
    const pair = draw(shaky([at(4, 4), at(7, 4), at(7, 7), at(4, 4)]), options);
    expect(namesIn(pair).sort()).toEqual(['left shape', 'right shape']);
  });
});

test('a tiny step in a straight edge is not fitted with a curve that doubles back', () => {
  const thousandths = fc.integer({ min: -12, max: 12 }).map(value => value / 4000);
  fc.assert(
    fc.property(fc.array(thousandths, { minLength: 3, maxLength: 6 }), fc.nat(359), (wobbles, degrees) => {
      const ring = [at(-3, 0), ...wobbles.map((y, index) => at(index * 0.004, y)), at(3, 0), at(0, 3)];
      const pathData = core.fitPathData(core.transformRegion([ring], core.pivotMatrix(core.ORIGIN, degrees)), 0.009);
      expect(core.crossesItself(core.flattenPath(pathData, 0.00005))).toBe(false);
    }),
    { numRuns: 1000 },
  );
});

test('random strokes and drags give valid, cuttable pieces that never cross themselves, or are refused', () => {
  const inches = fc.integer({ min: -20, max: 220 }).map(tenths => tenths / 10);
  const step = fc.tuple(fc.nat(), fc.oneof(...shapingEdits(catalog, fc.record({ x: inches, y: inches }))));
  fc.assert(
    fc.property(fc.array(step, { minLength: 6, maxLength: 6 }), steps => {
      let { design } = designWith(['frame', 9, 9], ['flag', 10, 10], ['square', 12, 11]);
      for (const [pick, edit] of steps) {
        const { objectId } = design.placements[pick % design.placements.length] as core.Placement;
        try {
          const result = edit({ design, selection: core.NO_SELECTION }, [objectId]);
          design = 'selection' in result ? result.design : result;
        } catch (error) {
          if (!(error instanceof core.LimitError)) throw error;
        }
        const made = reopened(design).ownMotifs.flatMap(motif => motif.pieces);
        expect(
          made.filter(piece => core.outlineProblem(piece) ?? core.crossesItself(core.shapeOf(piece).region)),
        ).toEqual([]);
      }
    }),
    { numRuns: 50 },
  );
});
