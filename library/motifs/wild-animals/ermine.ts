import { circle, defineMotif, ellipse, leaf, rectangle, spline, stroke, tufts, unite } from '../../src/kit';

// Upright on a log: known by its long slim body, low round ears and black tail tip.
export default defineMotif({
  title: 'Ermine',
  tags: ['stoat', 'weasel', 'winter', 'white', 'snow', 'woodland', 'standing', 'log'],
  sizeIn: 14,
  pack: '2027-01',
  scenery: ['log', 'bark furrow', 'log end', 'heartwood', 'snow shadow', 'snow'],
  draw(piece) {
    const log = piece('log', 'bark', spline('12,88! 50,87 82,88! 86,92! 83,94! 87,98! 82,103! 48,103.6 12,103!'));
    piece('bark furrow', 'brown', unite(leaf(18, 101, 0, 48, 3), leaf(86, 98, 180, 34, 2.6)), log);
    piece('log end', 'tan', ellipse(12, 95.5, 5.4, 7.8));
    piece('heartwood', 'bark', ellipse(12, 95.5, 2.2, 3.8));
    const snow = piece(
      'snow shadow',
      'slate',
      spline('13,87.6! 26,84.6 50,85 72,84.6 83,88! 78,92 70,91.6 62,95 52,93.4 41,95.6 31,92.4 22,93'),
    );
    piece(
      'snow',
      'white',
      unite(spline('10,82! 34,82! 28,88 31,90.6! 21,91 10,89!'), spline('66,82! 86,82! 86,89! 76,90 67,89.6! 70,87')),
      snow,
    );
    const tail = piece('tail', 'mist', stroke('60,79,8 72,78,6 80,69,6.6 82,57,8.4 87,42,0'));
    piece('tail light', 'white', stroke('60,75,5 71,75.4,5 78,68,5.6 80,58,6'), tail);
    piece(
      'tail tip',
      'black',
      unite(rectangle(72, 38, 24, 21), tufts('78.6,57 82,57 85.6,58', 3, 96, 106, 9, 3.4)),
      tail,
    );
    piece('far ear', 'slate', spline('27,9! 28,4.6 31.4,3 34.4,5 35,9!'));
    piece('far forepaw', 'mist', spline('30,35 22,36.6 17,38.6 14.4,44 16,47 18.6,45.4 20.4,42.4! 30,44'));
    const body = piece(
      'body',
      'mist',
      spline(
        '13,15.6 17.6,11.8 24,7.4 32,6.4 39,10 42.4,19 43,30 46.6,42 55,53 64,63 67.6,75 65,85 57,89! 46,88 39,81 35,71 29,60 25.4,50 24.8,40 26,30 24.6,24.4 18.6,22 14.4,19.2',
      ),
    );
    piece(
      'coat shading',
      'silver',
      spline(
        '10,4! 34,6 39,14 39.6,23! 38.4,21.6! 39.6,33 43.6,45! 41.4,43.6! 47,52 55,60! 50,61 44,69 44,80 46,90! 10,80!',
      ),
      body,
    );
    piece(
      'throat and belly',
      'white',
      spline(
        '25,25.6! 30,25.6 35,23! 34.6,30 36,37! 33.6,35! 35,46 41,58! 38.4,57! 41,63 42,69! 40,67.6! 41,78! 36,68 30.6,58 27,49 26.4,40 27.6,31',
      ),
      body,
    );
    const haunch = piece(
      'haunch',
      'silver',
      spline('46.4,73 50,65.6 57,64 63,70 63.6,80 59,88 54,90! 34,90! 35,86.6 41,85 50,84.4! 47,79'),
    );
    piece(
      'haunch light',
      'white',
      spline('44,72 49,63 58,65 61,74! 58.6,72! 58,77 56,82! 54.6,78! 53.6,83 50,87.6 32,88.6! 32,82'),
      haunch,
    );
    piece('foreleg shadow', 'mist', spline('38,38! 39.4,47 35,53.6 27,54.6! 25,46! 31,40.6!'));
    piece(
      'near foreleg',
      'white',
      spline('33,35! 36.8,41 36,48 31,50.8 24.6,50.6! 23,54.6 20.4,56.4 18.6,53.4 19.8,47.6 24,44.8 29.6,43!'),
    );
    piece(
      'face',
      'white',
      spline('13.6,16 19,12.4 25,8.8 32,8.6 36,13 36,19! 34,18.6! 32.6,22! 30.6,21! 26,22.4 19,20.6'),
      body,
    );
    piece('ear', 'white', spline('33.6,10.6! 35,6 39,4.6 42,7.4 41.4,12 37.6,14.6!'));
    piece('inner ear', 'grey', spline('35.6,11! 36.6,7.8 38.8,6.8 40.2,8.4 39.4,11 37.4,12.8!'));
    piece('mouth', 'grey', stroke('14,17,0.9 17.6,19.4,1 23,19.2,0.3'));
    piece('eye', 'black', spline('21.4,14.6! 23.4,11.8 27.2,12.4! 25.4,15.2'));
    piece('eye glint', 'white', circle(23.8, 13.1, 0.6));
    piece('nose', 'brown', spline('12.4,15.4 14.4,14.2 15.6,15.4 13.8,17.6'));
  },
});
