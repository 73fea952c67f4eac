import {
  band,
  circle,
  defineMotif,
  ellipse,
  limb,
  place,
  polygon,
  rim,
  ring,
  scallops,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Grandmother Quilting',
  tags: ['grandma', 'granny', 'nana', 'quilter', 'sewing', 'rocking chair', 'patchwork', 'stitching'],
  sizeIn: 20,
  draw(piece) {
    const head = { x: 41, y: 16, turn: 14, scale: 0.92 };
    piece(
      'rocking chair',
      'bark',
      unite(
        limb('6,90,2.4 24,97,3 48,98,3 72,92,2.4'),
        limb('12,17,3 17,44,3.4 23,70,3.4! 20,95,2.8'),
        circle(11.6, 15, 2.6),
        limb('22,71,4 56,70,4'),
        limb('53,70,3 57,96,2.8'),
        stroke('21,85,2 55,85,2'),
      ),
    );
    piece('cushion', 'gold', spline('16,23 22,23 27,44 30,66 24,67 19,46'));
    piece('slipper', 'red', spline('60,89! 68,88 77,91 77,94.6! 60,94.6!'));
    piece('skirt', 'plum', spline('25,56! 50,55 63,60 67,74 70,89! 50,91! 48,72! 28,69'));
    piece(
      'face',
      'dawn',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          head,
        ),
        limb('37,22,5.4 35,30,6'),
      ),
    );
    piece('far sleeve', 'plum', stroke('38,35,8 50,44,6.4! 59,35,4.4'));
    piece('thread', 'red', stroke('66,26,.7 71,31,.7 66,41,.7 64,52,.7'));
    piece('needle', 'grey', stroke('67,24.4,1.1 61,33,.7'));
    piece('sewing hand', 'dawn', spline('57.4,34 59,29.6 63,28.6 65,30.4 63,33.6 60,36'));
    const cardigan = piece('cardigan', 'purple', spline('30,27! 40,30! 45,39 46,50 48,60! 25,62! 23,46 24,34'));
    piece('cardigan shadow', 'plum', rim(cardigan, 3, 0));
    const quilt = piece(
      'quilt',
      'white',
      spline('36,59! 48,54 59,48! 70,53 77,66 81,78 88,86! 72,85 58,88 44,83 31,83! 35,71'),
    );
    const rows = [
      ['red', 51, 58],
      ['sea', 64, 56],
      ['sea', 42, 71],
      ['gold', 55, 70],
      ['red', 68, 68],
      ['red', 46.6, 83],
      ['sea', 59.4, 82],
      ['gold', 72.4, 80],
    ] as const;
    for (const [fabric, x, y] of rows)
      piece('patch', fabric, place(polygon('-6.4,0 0,-6.4 6.4,0 0,6.4'), { x, y, turn: -10 }), quilt);
    piece('quilt binding', 'sea', band(quilt, 1.7));
    piece('near hand', 'dawn', spline('48,51 53,49 59,49.4 60.6,52 55,54 49,55'));
    piece('near sleeve', 'plum', unite(stroke('31,36,8.4 35,52,7! 50,53,4.8'), circle(31, 36, 4.2)));
    piece('lace collar', 'white', scallops('30,28.4 35,31 40.6,31', 4, 2.3));
    const hair = piece(
      'hair',
      'grey',
      place(unite(spline('8.6,-5! 6,-10.4 -3,-12 -10,-6 -10.6,2 -6,7! -2,2.6 1,-3.6'), circle(-11, -9, 5.4)), head),
    );
    piece(
      'hair wave',
      'white',
      place(unite(stroke('7,-7,0 0,-8,2.8 -8,0,0'), stroke('-14,-7,0 -13,-11,2 -8,-12,0')), head),
      hair,
    );
    piece('spectacles', 'bark', place(unite(ring(5.6, 0.6, 2.7, 0.8), stroke('3,0,.8 -2,-.6,.8')), head));
    piece('eye', 'bark', place(ellipse(5.6, 0.9, 1.1, 0.6), head));
    piece('smile', 'red', place(stroke('4.8,5.6,.5 6.4,6.5,1 8,6.3,.8'), head));
  },
});
