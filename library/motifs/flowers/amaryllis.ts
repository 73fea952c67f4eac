import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  polygon,
  radial,
  rectangle,
  spline,
  star,
  stroke,
  tufts,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Known by its huge starred trumpets, back to back on one thick stalk above the bulb.
export default defineMotif({
  title: 'Amaryllis',
  tags: ['hippeastrum', 'red', 'bulb', 'winter', 'christmas', 'potted', 'houseplant', 'trumpet', 'bloom'],
  sizeIn: 16,
  pack: '2027-02',
  draw(piece) {
    piece('leaf', 'forest', unite(leaf(49, 88, -116, 40, 6.4, 4), leaf(52, 88, -62, 36, 6.4, -4)));
    const stalk = piece(
      'stalk',
      'moss',
      unite(stroke('50,90,5 51,58,4.4 52,28,4'), limb('52,30,3 56,24 62,24,4'), limb('52,30,3 54,18')),
    );
    piece('stalk light', 'lime', stroke('49,86,1.4 50,60,1.6 51,40,0'), stalk);
    piece('bulb', 'tan', spline('47,80! 50,82! 53,80! 58,87 57,94 43,94 42,87'));
    const pot = piece('pot', 'rust', unite(rectangle(35, 89, 30, 5.6, 1), polygon('37,92 63,92 60,108 40,108')));
    piece('pot shadow', 'brown', polygon('35,94.6 66,94.6 62,109 55,109 57,96.6 35,96'), pot);
    piece('bud', 'red', leaf(54, 19, -76, 21, 7.4, 1));
    piece('bud sheath', 'moss', tufts('53.6,20 54,20 54.4,20', 2, -98, -54, 10, 3.6));
    const onSide = (shape: Region): Region => place(shape, { x: 60, y: 24, turn: 14 });
    piece('far petals', 'wine', onSide(unite(leaf(10, 0, -30, 24, 11), leaf(10, 0, 28, 24, 11))));
    const trumpet = piece(
      'trumpet',
      'red',
      onSide(spline('0,-2! 9,-6 15,-14 21,-22! 24,-13 20,-5! 27,-4 35,0! 27,5 20,5! 24,13 20,22! 14,14 9,6 0,2!')),
    );
    piece(
      'trumpet streaks',
      'coral',
      onSide(unite(leaf(2, 0, -40, 24, 2.8, 2), leaf(2, 0, 0, 27, 3), leaf(2, 0, 40, 24, 2.8, -2))),
      trumpet,
    );
    piece('trumpet base', 'moss', onSide(tufts('-1,0 -.5,0 0,0', 3, -26, 26, 9, 3)));
    const onFace = (shape: Region): Region => place(shape, { x: 34, y: 30, turn: -12 });
    piece(
      'back petals',
      'wine',
      onFace(unite(circle(0, 0, 6), radial(spline('0,-2! 9,9 9.6,19 0,29! -9.6,19 -9,9'), 3))),
    );
    piece(
      'back petal light',
      'red',
      onFace(unite(circle(0, 0, 6), radial(spline('0,0! 6,11 7,19 0,27! -7,19 -6,11'), 3))),
    );
    piece(
      'front petals',
      'scarlet',
      onFace(unite(circle(0, 0, 5), radial(spline('0,2! 8,-8 10,-18 1,-29! -9.6,-19 -8,-8'), 3))),
    );
    piece('white star', 'white', onFace(unite(circle(0, 0, 4), radial(leaf(0, 0, -90, 21, 4.6), 6))));
    piece('throat', 'moss', onFace(star(0, 0, 6, 7, 3.4)));
    piece(
      'stamens',
      'gold',
      onFace(
        unite(
          ...[-24, 4, 32].map(degrees => turn(unite(limb('0,0,1 -5,6 -11,7'), ellipse(-11.6, 6.6, 1.1, 2.1)), degrees)),
        ),
      ),
    );
  },
});
