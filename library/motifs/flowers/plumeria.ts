import {
  circle,
  defineMotif,
  grow,
  intersect,
  leaf,
  petal,
  place,
  radial,
  spline,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Plumeria',
  tags: ['frangipani', 'tropical', 'hawaii', 'lei', 'white', 'yellow', 'island', 'beach', 'aloha'],
  sizeIn: 12,
  draw(piece) {
    for (const [bearing, length, fabric] of [
      [-42, 58, 'forest'],
      [128, 52, 'forest'],
      [92, 50, 'pine'],
    ] as const) {
      const pose = { x: 52, y: 50, turn: bearing, scale: length / 50 };
      piece('leaf', fabric, place(spline('0,0! 18,-7 36,-8.6 46,-4 52,0! 46,4 36,8.6 18,7'), pose));
      piece(
        'leaf veins',
        'lime',
        place(
          unite(
            stroke('2,0,1.6 30,0,1.4 48,0,0'),
            ...[23, 30, 37].flatMap(x => [1, -1].map(side => stroke(`${x},0,1.2 ${x + 4},${side * 6},0.3`))),
          ),
          pose,
        ),
      );
    }
    piece('bud stalk', 'bark', stroke('66,56,2 86,44,2'));
    const bud = piece('bud', 'pink', petal(82, 46.4, -36, 19, 6.6));
    piece('bud twist', 'coral', stroke('82,48,3 90,41,3 94,34,1'), bud);

    const paddle = spline('0,1! -6,-8 -10,-18 -7,-27 3,-32! 10,-25 11,-16 6,-7');
    const glow = spline('0,2! -9,-9! -7,-19! -4,-16! -1,-23! 1.6,-17! 5,-20! 7,-8!');
    for (const [name, edge, pose] of [
      ['small bloom', 'coral', { x: 72, y: 68, turn: 30, scale: 0.76 }],
      ['large bloom', 'pink', { x: 36, y: 36, turn: -8, scale: 1.06 }],
    ] as const) {
      const whorl = (shape: Region): Region => place(stretch(radial(shape, 5), 1, 0.92), pose);
      piece(`${name} rolled edges`, edge, whorl(unite(grow(paddle, 0.9), turn(paddle, 9))));
      // Each petal stops short of the next, so that a rolled edge shows between them.
      const face = unite(subtract(paddle, turn(paddle, -60)), circle(0, 0, 4));
      piece(`${name} petals`, 'white', whorl(face));
      piece(`${name} glow`, 'yellow', whorl(unite(intersect(glow, face), circle(0, 0, 4))));
      piece(`${name} eye`, 'orange', whorl(unite(circle(0, 0, 2), leaf(0, 0, -58, 12, 3, 1.2))));
    }
  },
});
