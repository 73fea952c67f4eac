import { defineMotif, intersect, mix, place, polar, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Ginkgo Leaves',
  tags: ['gingko', 'maidenhair', 'fan leaf', 'japanese', 'fall', 'autumn', 'yellow', 'gold', 'foliage'],
  sizeIn: 12,
  draw(piece) {
    const fan = spline(
      '0,3! -5,-7 -15,-13 -27,-17! -26,-23 -22,-26 -20,-31 -14,-33 -10,-36.6 -3,-36 0,-25! 3,-35 9,-37 14,-33.6 20,-32 22,-27 26,-24 28,-18! 15,-13 5,-7',
    );
    const ribs = unite(
      ...[-147, -125, -104, -76, -55, -33].map(degrees =>
        stroke([
          [0, 2, 1.4],
          [...polar(0, -2, 13, mix(degrees, -90, 0.34)), 1.7],
          [...polar(0, -5, 27, degrees), 0],
        ]),
      ),
    );
    for (const [stem, edge, blade, vein, pose] of [
      ['53,100,2.6 47,84,1.8 33,70,1.8', 'moss', 'lime', 'moss', { x: 34, y: 71, turn: -56, scale: 0.8 }],
      ['53,100,2.6 57,83,1.8 69,68,1.8', 'orange', 'gold', 'rust', { x: 68, y: 69, turn: 48, scale: 0.86 }],
      ['53,100,3 52,70,2 47,41,2', 'gold', 'yellow', 'tan', { x: 47, y: 41, turn: -9, scale: 1.08 }],
    ] as const) {
      const shape = piece('leaf edge', edge, place(fan, pose));
      piece('leaf', blade, place(spline('0,6! -30,-14! -20,-24 -9,-32 8,-32 20,-25 31,-15!'), pose), shape);
      piece('stem and ribs', vein, weld(unite(stroke(stem), intersect(place(ribs, pose), shape)), 0.3));
    }
  },
});
