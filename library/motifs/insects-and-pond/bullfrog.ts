import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  move,
  place,
  polygon,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Bullfrog',
  tags: ['frog', 'toad', 'amphibian', 'lily pad', 'pond', 'marsh', 'lake', 'summer', 'green'],
  sizeIn: 14,
  scenery: ['lily pad', 'lily pad highlight'],
  draw(piece) {
    const pad = piece('lily pad', 'forest', subtract(ellipse(50, 66, 52, 15), polygon('54,69 50,84 66,84')));
    piece('lily pad highlight', 'teal', grow(intersect(pad, move(pad, 0, -2)), -1.4));
    const toes = (x: number, y: number, degrees: number, length: number): Region =>
      place(weld(unite(...[-30, 0, 30].map(spread => turn(limb(`0,0,4 ${length},0,1.8`), spread))), 1), {
        x,
        y,
        turn: degrees,
      });
    piece('far front leg', 'moss', unite(limb('74,42,9 77,54,7 80,63,4.6'), toes(80, 63, 10, 10)));
    const body = piece(
      'body',
      'moss',
      weld(
        unite(
          spline('14,52 22,35 38,24 55,18 66,11 80,12 92,19 95,25 88,36 78,48 64,60 42,65 22,63'),
          circle(81, 11, 5.6),
        ),
        1,
      ),
    );
    piece('belly', 'cream', spline('96,24! 76,28 62,30 54,46 40,54! 38,68! 80,60'), body);
    piece('throat', 'yellow', spline('98,23! 62,27! 66,37 78,42 90,40!'), body);
    piece('back', 'olive', spline('10,54! 20,26 56,12! 54,26 42,36 28,44'), body);
    piece(
      'head',
      'lime',
      weld(
        unite(
          spline('52,20! 65,11.4 80,12 92,18.6 95.4,25! 80,28.6 66,30 58,33! 59,28! 53,28! 56,24!'),
          circle(70, 11.6, 8),
        ),
        1.4,
      ),
    );
    piece('mouth', 'forest', stroke('95,24.6,1 81,28.4,1.6 68,29.6,1.6 62,28,0.4'));
    piece('eardrum', 'bark', circle(59.4, 21.6, 3.8));
    piece('eardrum center', 'tan', circle(59.4, 21.6, 2));
    const thigh = spline('11,55 19,44 34,39 44,42 43,51 31,61 18,66 11,63');
    piece('thigh shadow', 'forest', grow(move(thigh, 1, 0), 1.6), body);
    const leg = piece('hind leg', 'lime', thigh);
    piece(
      'leg band',
      'moss',
      unite(leaf(15, 45, 56, 20, 4.4), leaf(23, 39, 56, 21, 4.8), leaf(33, 37, 56, 16, 4.4)),
      leg,
    );
    piece('hind foot', 'moss', unite(limb('15,65,6.6 24,68,5.4 32,69,4.4'), toes(31, 69, 4, 15)));
    piece('near front leg', 'lime', weld(unite(limb('57,39,9 53,51,8 60,60,6.4 63,66,4.6'), toes(63, 66, 18, 11)), 1));
    piece('eye rim', 'black', circle(70.6, 11.8, 5.8));
    piece('eye', 'gold', circle(70.6, 11.8, 4.7));
    piece('pupil', 'black', ellipse(71, 11.8, 3.6, 2.7));
    piece('eye glint', 'white', circle(72.2, 10.4, 1));
    piece('nostril', 'forest', circle(88, 19.4, 0.9));
  },
});
