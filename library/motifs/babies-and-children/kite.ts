import {
  along,
  circle,
  defineMotif,
  limb,
  mirror,
  place,
  polygon,
  rectangle,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A diamond kite with bowed edges and a dancing tail of bows.
export default defineMotif({
  title: 'Kite',
  tags: ['wind', 'march', 'spring', 'sky', 'flying', 'toy', 'child', 'rainbow', 'summer'],
  sizeIn: 14,
  pack: '2027-03',
  draw(piece) {
    const aloft = (shape: Region): Region => place(shape, { x: 66, y: 24, turn: 30 });
    const tail = '45,60 40,72 49,82 46,94 32,96 21,85 9,84 2,94';
    piece('tail', 'indigo', limb(tail.replace(' ', ',1.3 ')));
    piece('streamer', 'coral', aloft(mirror(stroke('25,0,1.6 29,8,2.8 26,16,2.6 30,26,0'))));
    const sail = piece('sail', 'red', aloft(mirror(spline('-.1,-26! 11,-12 26,0! 11.6,20 -.1,44!'))));
    piece('gold panel', 'gold', aloft(rectangle(0, -30, 30, 30)), sail);
    piece('blue panel', 'blue', aloft(rectangle(-30, 0, 30, 50)), sail);
    piece('green panel', 'lime', aloft(rectangle(0, 0, 30, 50)), sail);
    for (const [fabric, corner] of [
      ['orange', '-14,0 0,-14'],
      ['yellow', '14,0 0,-14'],
      ['sky', '-14,0 0,25'],
      ['forest', '14,0 0,25'],
    ] as const) {
      piece('inner panel', fabric, aloft(polygon(`0,0 ${corner}`)));
    }
    piece('spars', 'brown', aloft(unite(limb('0,-28,1.6 0,45'), limb('-28,0,1.6 28,0'))));
    const knots = along(tail, 11);
    for (const [index, fabric] of (['red', 'gold', 'moss', 'blue', 'plum'] as const).entries()) {
      const knot = knots[index * 2 + 1];
      if (!knot) continue;
      piece(
        'bow',
        fabric,
        place(mirror(spline('-.1,-1! 7,-4.4! 6.4,0 7,4.4! -.1,1!')), { x: knot.x, y: knot.y, turn: knot.degrees + 90 }),
      );
      piece('knot', 'indigo', circle(knot.x, knot.y, 1.6));
    }
  },
});
