import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  intersect,
  limb,
  place,
  puff,
  scale,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pansy',
  tags: ['viola', 'purple', 'yellow', 'spring', 'garden', 'face', 'johnny jump up', 'cottage'],
  sizeIn: 10,
  draw(piece) {
    piece(
      'stem',
      'moss',
      weld(unite(stroke('50,60,3 52,84,3 49,102,3.2'), stroke('50,98,2 40,91,2'), stroke('51,94,2 62,88,2')), 0.8),
    );
    const blade = puff('2,0 9,-6 20,-5.6 30,0 20,5.6 9,6', 13, 3.2, 0);
    for (const pose of [
      { x: 40, y: 91, turn: -166 },
      { x: 62, y: 88, turn: -12, scale: 0.9 },
    ]) {
      piece('leaf', 'forest', place(blade, pose));
      piece('leaf vein', 'moss', place(stroke('-3,0,2 12,0,2 28,0,0'), pose));
    }
    const tilt = (shape: Region): Region => place(shape, { x: 50, y: 42, turn: -10 });
    const farTop = piece('far top petal', 'plum', tilt(spline('0,0! -6,-24 2,-37 12,-38 20,-36 28,-31 32,-20 26,-8')));
    piece('far top shadow', 'indigo', tilt(spline('0,0! -2,-36! 10,-27 13,-18! 28,-14! 26,0!')), farTop);
    piece('near top petal', 'purple', tilt(spline('0,0! -26,-7 -33,-19 -29,-31 -21,-35 -13,-40 -2,-37 6,-26 6,-14')));
    const side = spline('1,0! -8,-14 -20,-19 -30,-16 -36,-9 -36,-1 -34,8 -24,14 -12,10');
    const blotch = unite(ellipse(-9, 0, 9, 6), feathers('-2,0 -2,1', 5, 160, 222, 23, 6));
    for (const [name, flipped] of [
      ['left', false],
      ['right', true],
    ] as const) {
      const pose = { flip: flipped, scale: flipped ? 0.94 : 1 };
      piece(`${name} petal`, 'lilac', tilt(place(side, pose)));
      piece(`${name} petal light`, 'white', tilt(place(intersect(scale(blotch, 1.3), grow(side, -1.4)), pose)));
      piece(`${name} blotch`, 'indigo', tilt(place(scale(blotch, 0.92), pose)));
    }
    const lip = spline('0,-1! 13,4 25,13 29,24 23,34 12,38 1,35.6 -10,39 -22,35 -29,25 -25,13 -13,4');
    piece('lower petal edge', 'plum', tilt(lip));
    piece('lower petal', 'yellow', tilt(scale(lip, 0.89, 0, -1)));
    piece('lower blotch', 'indigo', tilt(unite(ellipse(0, 9, 10, 8), feathers('1,1 -1,1', 7, 44, 136, 24, 6.6))));
    piece('eye', 'gold', tilt(spline('0,-1! 5,4! 0,10! -5,4!')));
    piece('whiskers', 'white', tilt(limb('-5,2.6,2.4 -3,-1,3 0,-3,2 3,-1,3 5,2.6,2.4')));
    piece('center', 'moss', tilt(circle(0, 0.6, 2)));
  },
});
