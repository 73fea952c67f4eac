import fc from 'fast-check';
import {
  addOwnMotif,
  asOwnMotif,
  boundsOf,
  boxCenter,
  colorDistance,
  lightened,
  lookOfTile,
  makeFabricTile,
  pixelDifference,
  placedPieces,
  runWhole,
  savedMotif,
  shelfItemSchema,
  sumOf,
  areaOf,
  type Pixels,
} from '../src';
import { catalog, designWith, emptyDesign, nextId } from './support';

describe('a tile made from a photo', () => {
  const SIDE = 300;
  const indexes = (length: number) => Array.from({ length }, (_, index) => index);
  const tileOf = (colorAt: (x: number, y: number) => number[]) => {
    const data = Uint8Array.from(indexes(SIDE ** 2).flatMap(at => colorAt(at % SIDE, Math.floor(at / SIDE))));
    return runWhole(makeFabricTile({ width: SIDE, height: SIDE, data }));
  };
  /** As a window on the left would light it. */
  const lit = (levelAt: (x: number, y: number) => number) => (x: number, y: number) => {
    const level = levelAt(x, y) * (1 - (0.4 * x) / SIDE) * (1 - 0.5 * (y / SIDE - 0.4) ** 2);
    return [level, level, level, 255];
  };
  /** For each column and then each row, how much it differs from the next, going round at the edge. */
  function steps({ data, width: side }: Pixels) {
    const stepsBy = (forward: number, sideways: number) =>
      indexes(side).map(line => {
        const [from, to] = [line * forward, ((line + 1) % side) * forward];
        return (
          sumOf(indexes(side), at => Math.sqrt(pixelDifference(data, from + at * sideways, to + at * sideways))) / side
        );
      });
    return [...stepsBy(4, 4 * side), ...stepsBy(4 * side, 4)];
  }

  test('is one even color when the cloth is', () => {
    const levels = [...new Set(tileOf(lit(() => 220)).data.filter((_, at) => at % 4 === 0))];
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThanOrEqual(4);
  });

  test('repeats a crooked plaid with no step that the plaid itself lacks', () => {
    fc.assert(
      fc.property(fc.integer({ min: 22, max: 45 }), fc.integer({ min: -3, max: 3 }), (period, degrees) => {
        const tilt = (degrees * Math.PI) / 180;
        const wave = (at: number) => 45 * Math.sin((2 * Math.PI * at) / period);
        const tile = tileOf(lit((x, y) => 150 + wave(x + tilt * y) + wave(y - tilt * x)));
        const steepestInPlaid = (Math.sqrt(3) * 45 * 2 * Math.PI) / period;
        expect(Math.max(...steps(tile))).toBeLessThan(steepestInPlaid);
        expect(Math.max(...steps(tile))).toBeGreaterThan(steepestInPlaid / 2);
      }),
      { numRuns: 6 },
    );
  });

  test('straightens checks, and does not turn them further to meet the next row', () => {
    const band = (at: number) => (Math.sin((2 * Math.PI * at) / 23.3) > 0 ? 80 : 0);
    const { data, width } = tileOf(lit((x, y) => 80 + band(x + 0.035 * y) + band(y - 0.035 * x)));
    const rows = indexes(width).map(y => sumOf(indexes(width), x => data[4 * (y * width + x)]) / width);
    expect(Math.max(...rows) - Math.min(...rows)).toBeGreaterThan(50);
  });

  test('lies on white where the photo is transparent, and can be made darker', () => {
    const tile = tileOf(() => [255, 0, 0, 128]);
    expect(colorDistance(lookOfTile(tile).color, '#ff7f7f')).toBeLessThan(1);
    expect(colorDistance(lookOfTile(lightened(tile, -2)).color, '#cb6565')).toBeLessThan(1);
  });
});

test('a saved selection comes back in another design just as it was sized, turned, stretched and colored', () => {
  const own = { id: 'own-gingham', name: 'Gingham', color: '#aa3344', repeatIn: 4, pictureId: 'a'.repeat(64) };
  const { design: plain } = designWith(['square', 4, 5], ['frame', 12, 9]);
  const changes = [
    { rotationDeg: 30, stretch: 2, fabricId: own.id },
    { flipH: true, scale: 0.5 },
  ];
  const placements = plain.placements.map((placement, index) => ({ ...placement, ...changes[index] }));
  const design = { ...plain, placements, ownFabrics: [own, { ...own, id: 'own-other' }] };
  const pieces = placedPieces(design, catalog);

  const item = savedMotif(design, pieces, { id: nextId(), name: 'Pair', addedAt: '2028-01-01T00:00:00.000Z' });
  expect(shelfItemSchema.parse(item)).toEqual({ ...item, ownFabrics: [own] });

  const { design: other } = addOwnMotif(emptyDesign(), asOwnMotif(item), boxCenter(boundsOf(pieces)), nextId);
  const looks = (of: typeof pieces) =>
    of.map(placed => [
      placed.placement.fabricId,
      ...[areaOf(placed), ...Object.values(placed.bounds)].map(value => value.toFixed(2)),
    ]);
  expect(looks(placedPieces(other, catalog))).toEqual(looks(pieces));
});
