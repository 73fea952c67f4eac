import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  leaf,
  mirror,
  petal,
  rectangle,
  rim,
  spline,
  stroke,
  tufts,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Manta Ray',
  tags: ['stingray', 'ray', 'ocean', 'reef', 'diving', 'gliding', 'tropical', 'navy'],
  sizeIn: 16,
  draw(piece) {
    const gliding = (shape: Region): Region => turn(shape, 28);
    piece('tail', 'indigo', gliding(stroke('0,20,3.4 1,36,1.8 8,50,1.3 7,64,.8')));
    piece('tail fin', 'steel', gliding(mirror(petal(2, 16, 72, 14, 7))));
    const horns = piece(
      'head fin',
      'slate',
      gliding(mirror(spline('5,-19! 6.6,-25 4.6,-31! 10,-28.6 12,-22 11,-15!'))),
    );
    piece('head fin lining', 'silver', gliding(ellipse(0, -25, 8.6, 8)), horns);
    const body = piece(
      'body',
      'indigo',
      gliding(
        spline(
          '0,-21 9,-20.4 14,-16 28,-14 43,-5 55,12! 40,7 26,9 14,17 6,23 0,25 -6,23 -14,16 -26,7 -41,1 -57,2! -45,-10 -29,-16 -14,-16.4 -9,-20.4',
        ),
      ),
    );
    piece(
      'wing edge',
      'blue',
      gliding(
        unite(
          spline('15,-14! 28,-12 42,-3.6 51,8! 38,0 26,-4'),
          tufts('19,-11 30,-7 40,-2', 4, 95, 70, 10, 4.4),
          spline('-15,-14! -29,-14 -44,-8.6 -53,0! -39,-6 -26,-6'),
          tufts('-19,-12 -30,-11 -41,-8', 4, 88, 115, 9, 4.4),
        ),
      ),
      body,
    );
    piece('trailing edge', 'mist', intersect(rim(body, 0.9, -1.8), gliding(mirror(rectangle(8, -3, 55, 30)))));
    piece('shoulder patch', 'silver', gliding(mirror(spline('2.4,-15! 9,-15.6 19,-12! 12,-8 7,1! 5,-8'))));
    piece('spine', 'steel', gliding(leaf(0, 24, -90, 30, 6)));
    for (const [x, y, r] of [
      [9, 7, 1.3],
      [14, 3, 1.1],
      [8, 13, 1],
    ] as const)
      piece('spot', 'sky', gliding(mirror(circle(x, y, r))));
    piece('eyelid', 'slate', gliding(mirror(ellipse(10.6, -19, 2.4, 1.7, 55))));
    piece('eye', 'black', gliding(mirror(circle(10.8, -19.2, 1.1))));
  },
});
