import {
  cells,
  defineMotif,
  ellipse,
  grow,
  intersect,
  polygon,
  puff,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Stone Bridge',
  tags: ['bridge', 'arch', 'river', 'stream', 'creek', 'footbridge', 'park', 'country', 'gray'],
  sizeIn: 18,
  scenery: ['tree', 'sunlit leaves', 'far bank', 'river', 'reflection', 'near bank', 'grassy bank', 'rushes', 'ripple'],
  draw(piece) {
    const tree = piece('tree', 'forest', puff('72,40 70,22 80,12 92,18 95,42', 11, 4.6));
    piece('sunlit leaves', 'green', puff('66,22 76,8 86,10 82,19 74,25', 7, 3.8), tree);
    piece('far bank', 'sage', spline('20,58! 34,49 50,51 66,47 82,56! 50,60'));
    piece('river', 'blue', spline('26,56! 50,55 76,54! 84,64 94,74! 78,76! 83,80! 50,82 14,79! 20,75! 6,73! 20,66'));
    piece('reflection', 'indigo', spline('28,61! 38,58! 42,65 54,68 66,64 70,57! 78,58! 72,69 54,74 35,71'));
    piece('far parapet', 'char', spline('3,43! 26,29 52,22.6 76,28 97,41! 96,47! 52,32 4,50!'));
    piece('roadway', 'sand', spline('-3,54! 4,47 26,33.6 48,28! 40,40 10,58!'));
    const span = spline('29,66! 32,51 42,41.6 53,39.4 65,42.6 73,51 76,63!');
    piece(
      'underside',
      'black',
      subtract(
        intersect(grow(span, 1), polygon('20,30 80,30 80,58 40,58 28,65')),
        spline('39,68! 40,54 47,46 58,43 69,46 77,54 80,68!'),
      ),
    );
    const face = subtract(spline('6,53! 28,36.6 52,28.6 76,33 98,45! 98,58! 76,62! 29,65! 6,66!'), span);
    piece('mortar', 'char', face);
    const archRing = intersect(grow(span, 7), face);
    piece(
      'arch stone',
      'silver',
      unite(...cells('26,60 29,50 35,42 44,37 53,36 62,37 70,42 76,49 79,57', archRing, 1.1, 0.6)),
    );
    cells(
      '11,54 20,48 12,62 19,58 28,41 78,38 85,43 94,48 86,52 93,56',
      subtract(face, grow(span, 6.6)),
      1.1,
      0.8,
    ).forEach((stone, index) => piece('stone', index % 3 ? 'grey' : 'tan', stone));
    piece('coping', 'silver', stroke('5,53,3 28,36.4 52,28.4 76,32.8,2.6 99,45,2.2'));
    piece('near bank', 'moss', spline('-6,70! -3,54! 6,57 14,63 27,64 33,69! 20,73 6,74'));
    piece('grassy bank', 'moss', spline('73,64! 82,59 92,56 99,50 104,66! 88,68'));
    piece('rushes', 'forest', unite(ellipse(17, 71, 3, 1.4), tufts('15.6,71 18.4,71', 5, -130, -50, 12, 2.2, 1)));
    piece('ripple', 'sky', unite(stroke('44,61,0 54,61.6,1.7 64,60.6,0'), stroke('34,76,0 50,77.6,1.8 68,76.6,0')));
  },
});
