import { defineMotif, flip, limb, place, spline, stretch, turn, unite, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Leaf Corner',
  tags: ['corner', 'border', 'leaves', 'laurel', 'frame', 'foliage', 'greenery', 'sprig'],
  sizeIn: 10,
  draw(piece) {
    const both = (shape: Region): Region => unite(shape, turn(flip(shape), -90));
    const blade = spline('-1.6,0! 4,-4.6 12,-6.6 22,-4.4 32,-1.6! 23,3.2 14,6.4 5,4.6');
    // Each pair of leaves is cut as one piece.
    const paired = (shape: Region): Region => unite(turn(shape, 38), stretch(turn(shape, 34), 1, -1));
    const vein = limb('0,0,2 12,0,1.7 24,-0.8,0');
    const corner = { x: 21, y: 21, turn: -135, scale: 0.9 };
    const tip = { x: 83, y: 15, turn: -8, scale: 0.8 };
    const pairs = [
      ['forest', { x: 29, y: 16.6, turn: -2 }],
      ['green', { x: 57, y: 17, turn: 0, scale: 0.92 }],
    ] as const;
    const fanned = (shape: Region): Region =>
      unite(shape, place(shape, { turn: 64, scale: 0.72 }), stretch(place(shape, { turn: 64, scale: 0.72 }), 1, -1));
    piece('corner leaves', 'moss', place(fanned(blade), corner));
    const inner = { x: 25, y: 25, turn: 47, scale: 1 };
    piece('inner leaf', 'lime', place(blade, inner));
    for (const [fabric, pose] of pairs) piece('leaf pair', fabric, both(place(paired(blade), pose)));
    piece('tip leaf', 'lime', both(place(blade, tip)));
    const arm = unite(
      limb('21,21,2.6 29,16.6,2.5 44,16.6,2.3 57,17,2.2 83,15,1.7'),
      place(vein, tip),
      ...pairs.map(([, pose]) => place(paired(vein), pose)),
    );
    piece(
      'stems',
      'bark',
      weld(unite(both(arm), place(vein, corner), limb('21,21,2 25,25,2'), place(vein, inner)), 0.5),
    );
  },
});
