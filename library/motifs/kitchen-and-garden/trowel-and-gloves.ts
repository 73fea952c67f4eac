import {
  circle,
  defineMotif,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  petal,
  place,
  radial,
  rectangle,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A wooden-handled trowel leans across a pair of flowered gardening gloves.
export default defineMotif({
  title: 'Trowel and Gloves',
  tags: ['gardening', 'garden tools', 'spade', 'gloves', 'planting', 'potting shed', 'spring', 'gardener'],
  sizeIn: 14,
  pack: '2027-05',
  draw(piece) {
    const hand = weld(
      unite(
        spline('-11,14! -14,-2 -14,-14! 13,-16! 14,0 11,14!'),
        limb('-11,-12,6.6 -16,-22 -18,-30,6'),
        limb('-4,-14,7 -7,-28 -8,-38,6.4'),
        limb('3,-14,7 2.6,-30 2,-41,6.6'),
        limb('10,-14,7 11.6,-27 12,-37,6.4'),
        limb('9,2,10 19,-5,8 23,-14,6.6'),
      ),
      0.6,
    );
    for (const [fabric, shade, pose] of [
      ['moss', 'forest', { x: 49, y: 50, turn: 8 }],
      ['lime', 'moss', { x: 26, y: 62, turn: -18, flip: true }],
    ] as const) {
      const glove = piece('glove shade', shade, place(hand, pose));
      piece('glove', fabric, soften(intersect(glove, move(glove, -1.7, -0.6)), 0.6));
      const cuff = piece('cuff', 'coral', place(spline('-12,11! 0,12.6 12,11! 16,28! 0,31 -16,28!'), pose));
      piece(
        'cuff band',
        'white',
        place(unite(scallops('-13,14 0,15.6 13,14', 6, 2.7), rectangle(-14, 9, 28, 6)), pose),
        cuff,
      );
    }
    piece('daisy', 'white', move(unite(circle(0, 0, 2), radial(petal(0, 0, 0, 8.6, 5), 6)), 24.6, 58));
    piece('daisy center', 'coral', circle(24.6, 58, 2.6));
    const onTrowel = (shape: Region): Region => place(shape, { x: 76, y: 56, turn: 20 });
    const blade = piece('blade', 'grey', onTrowel(mirror(spline('-.1,-48! 8,-37 12.6,-20 12,-6! -.1,-2!'))));
    piece('blade light', 'silver', onTrowel(spline('-.6,-45! -7.4,-35 -11,-20 -10.4,-7.6! -.6,-4.4!')), blade);
    piece('shank', 'grey', onTrowel(stroke('0,-25,0 0,-12,5 0,-2,4 0,10,4')));
    const handle = piece('handle', 'rust', onTrowel(subtract(limb('0,13,7 0,24,9.4 0,38,10.6'), circle(0, 38, 1.9))));
    piece('handle shine', 'gold', onTrowel(leaf(-2, 34, -88, 19, 2.6)), handle);
    piece('ferrule', 'gold', onTrowel(rectangle(-4.4, 7, 8.8, 6.4, 1.4)));
  },
});
