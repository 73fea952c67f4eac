import { circle, defineMotif, ellipse, feathers, leaf, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Angelfish',
  tags: ['fish', 'tropical', 'aquarium', 'striped', 'underwater', 'fins', 'reef', 'yellow'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'streamer',
      'gold',
      unite(stroke('68,62,3 66,78,2 58,94,1.3 47,104,0'), stroke('70,61,2.6 72,76,1.8 69,90,1.2 63,100,0')),
    );
    const tail = piece('tail fin', 'sea', spline('30,47! 18,39 2,31! 9,42 10,50 9,58 2,70! 18,61 30,54!'));
    piece(
      'tail ray',
      'aqua',
      unite(...[148, 169, 191, 212].map(degrees => leaf(30, 50.4, degrees, Math.abs(degrees - 180) > 20 ? 27 : 19, 3))),
      tail,
    );
    const topFin = piece('top fin', 'sea', spline('68,34! 56,17 40,5 18,-1! 29,12 33,28 32,46!'));
    piece(
      'top fin ray',
      'aqua',
      unite(
        stroke('61,33,4 48,15,3 26,2,0'),
        stroke('51,35,4 43,21,3 32,10,0'),
        stroke('42,40,4 39,29,2.6 35,21,0'),
        stroke('61,33,3 42,40'),
      ),
      topFin,
    );
    const lowFin = piece('lower fin', 'sea', spline('62,68! 52,82 38,93 18,99! 29,86 33,71 32,55!'));
    piece(
      'lower fin ray',
      'aqua',
      unite(
        stroke('57,68,4 45,84,3 26,95,0'),
        stroke('48,66,4 41,79,2.8 32,88,0'),
        stroke('41,61,3.6 38,71,2.4 35,78,0'),
        stroke('57,68,3 41,61'),
      ),
      lowFin,
    );
    const body = piece(
      'body',
      'gold',
      spline('93,48.6! 85,43 76,33 62,27.6 47,30 35,40 26,46.6! 26,54! 35,60 46,70 61,73 75,67 85,57 92.6,53! 89,51!'),
    );
    piece('side light', 'yellow', ellipse(63, 52, 31, 17), body);
    piece('back', 'orange', rim(body, -1, 4.4));
    piece('chest', 'cream', spline('93,52! 82,53 72,61 58,67 46,67! 60,78 82,68'), body);
    for (const line of [
      '74,29,3 79,42,4.4 79,53,3.6 74,67,0',
      '57,24,6 63,40,7 63,56,6.4 57,75,4',
      '42,30,5 48,43,5.6 48,57,5.4 43,72,4',
      '31,40,3 34,50,3.6 31,61,3',
    ])
      piece('stripe', 'indigo', stroke(line), body);
    piece('side fin', 'orange', feathers('72,55 72,55.4', 3, 150, 195, 13, 4));
    piece('eye ring', 'white', circle(80, 45, 3.3));
    piece('eye', 'black', circle(80.3, 45, 2.1));
    piece('eye glint', 'white', circle(81, 44.3, 0.6));
  },
});
