import { circle, defineMotif, ellipse, mirror, move, place, polygon, stroke, unite, type Region } from '../../src/kit';

// Three beaded thimbles hang from a cane with toothed leaves.
export default defineMotif({
  title: 'Raspberries',
  tags: ['raspberry', 'berries', 'fruit', 'summer', 'red', 'bramble', 'garden', 'jam'],
  sizeIn: 12,
  pack: '2027-07',
  draw(piece) {
    piece(
      'cane',
      'bark',
      unite(
        stroke('4,14,3.2 28,12,2.8 52,18,2.4 70,28,2 78,44,1.8'),
        stroke('22,12,2 24,26,1.8 21,42'),
        stroke('44,15,2 50,36,1.8 49,60'),
      ),
    );
    const half = polygon(
      '-.1,0 6,-2 6,-4 11,-7 9.6,-9 13,-14 10.6,-15 12,-21 9,-21 8.6,-27 6,-26.4 4.4,-32 2.6,-31 -.1,-37',
    );
    for (const pose of [
      { x: 55, y: 19, turn: 80, scale: 1.1 },
      { x: 44, y: 16, turn: -62, scale: 1 },
    ]) {
      piece('leaf', 'moss', place(mirror(half), pose));
      piece('leaf shade', 'forest', place(half, pose));
      piece(
        'leaf vein',
        'lime',
        place(
          unite(
            polygon('-1,0 1,0 0,-33'),
            ...[5, 14].map(y => polygon(`0,${-y} 8,${-y - 9} 0,${-y - 2.6} -8,${-y - 9}`)),
          ),
          pose,
        ),
      );
    }
    const rows = [
      [5, [-7.6, 0, 7.6]],
      [12, [-11, -3.8, 3.8, 11]],
      [19.4, [-7.6, 0, 7.6]],
      [26, [-3.8, 3.8]],
    ] as const;
    const beads = (radius: number): Region =>
      unite(...rows.flatMap(([y, columns]) => columns.map(x => circle(x, y - x * x * 0.012, radius))));
    const threads = unite(...rows.map(([y, columns]) => stroke(columns.map(x => [x, y - x * x * 0.012, 1.4]))));
    for (const pose of [
      { x: 21, y: 40, turn: 12 },
      { x: 78, y: 43, turn: -14 },
      { x: 49, y: 59, turn: 2, scale: 1.08 },
    ]) {
      piece('berry', 'wine', place(beads(4.9), pose));
      piece('row of drupelets', 'red', place(move(unite(beads(3.3), threads), -0.3, -0.4), pose));
      piece('berry shine', 'pink', place(ellipse(-4.8, 10.6, 1.7, 1.2, -40), pose));
      piece(
        'sepals',
        'moss',
        place(polygon('0,-3 5,-3 13,-5 8,0 12,4 4,2.6 0,7 -4,2.6 -12,4 -8,0 -13,-5 -5,-3'), pose),
      );
    }
  },
});
