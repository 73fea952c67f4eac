import { BOLD_PRINT, boxRing, colorDistance, nearestFabrics, printBoldness, runWhole, withFabrics } from '../src';

const cloth = (id: string, color: string, boldness = 0.05) => ({ id, name: id, color, repeatIn: 8, boldness });
const FABRICS = [cloth('red-print', '#c82828', 0.3), cloth('red', '#cc2c2c'), cloth('navy', '#182850')];

test('color distance gives Sharma’s published CIEDE2000 figure', () => {
  const distance = colorDistance(
    { mode: 'lab65', l: 50, a: 2.6772, b: -79.7751 },
    { mode: 'lab65', l: 50, a: 0, b: -82.7485 },
  );
  expect(distance).toBeCloseTo(2.0425, 4);
});

test('the nearest fabrics come first, and all of them can be asked for', () => {
  expect(nearestFabrics('#cc2c2c', FABRICS, 3).map(({ id }) => id)).toEqual(['red', 'red-print', 'navy']);
});

test('a flat color takes a quiet fabric before a slightly nearer print, and a chosen fabric is kept', () => {
  const patch = { name: 'patch', color: '#c82828', region: [boxRing({ left: 0, top: 0, right: 1, bottom: 1 })] };
  const layers = runWhole(withFabrics([patch, { ...patch, fabricId: 'navy' }], FABRICS));
  expect(layers.map(layer => layer.fabricId)).toEqual(['red', 'navy']);
});

test.each([3, 4] as const)('boldness tells solids, stripes and sparse dots apart, with %d channels', channels => {
  const boldnessOf = (grayAt: (pixel: number) => number) =>
    printBoldness(
      Uint8Array.from({ length: 128 * 128 * channels }, (_, at) => grayAt(Math.floor(at / channels))),
      channels,
    );
  expect(boldnessOf(() => 90)).toBe(0);
  expect(boldnessOf(pixel => (pixel % 2) * 255)).toBeCloseTo(0.5, 1);
  expect(boldnessOf(pixel => 90 + (pixel % 20))).toBeLessThan(BOLD_PRINT);
  expect(boldnessOf(pixel => (pixel % 20 ? 90 : 255))).toBeGreaterThan(BOLD_PRINT);
});
