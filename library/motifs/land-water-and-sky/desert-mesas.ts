import { defineMotif, ellipse, polygon, puff, rectangle, rough, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Desert Mesas',
  tags: ['buttes', 'monument valley', 'southwest', 'canyon', 'red rock', 'arizona', 'landscape', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    piece(
      'far mesas',
      'lilac',
      polygon('0,38 0,24 8,24 10,29 38,31 44,27 45,20 53,20 54,23 57,23 58,28 64,31 88,30 92,22 100,22 100,38'),
    );
    piece('far plain', 'plum', rectangle(0, 33, 100, 12));
    const mesa = piece(
      'mesa',
      'orange',
      rough('10,26 12,6 15,5 16,2 29,2 30,4 34,5 35.6,19 37,19 37.6,7 40,6.4 41.4,26', 0.1, 3),
    );
    piece('mesa face', 'rust', polygon('14,27 15.4,9 17.6,22 20,22 22,7 23.6,16 25,1 44,1 44,27'), mesa);
    piece('mesa shadow', 'wine', polygon('28,27 30,14 29,3 36,3 36.6,20 39.2,21 39,5 44,5 44,27'), mesa);
    const butte = piece(
      'butte',
      'orange',
      rough('66,29 67,14 69,14 69.8,22 71,22 72,11 75,9.4 82,9.6 84,13 85.6,29', 0.1, 6),
    );
    piece('butte face', 'rust', polygon('73,30 74.4,15 76,24 77.6,8 88,8 88,30'), butte);
    piece('butte shadow', 'wine', polygon('80,30 82,19 81,8 88,8 88,30'), butte);
    const farSlope = piece('butte slope', 'tan', spline('52,39! 61,32 66,26.6! 85.6,26! 91,32 100,37! 100,42! 56,42!'));
    piece('butte slope shade', 'rust', polygon('79,25 101,25 101,43 80,43 85,37 79,33 82,31'), farSlope);
    const slope = piece('mesa slope', 'tan', spline('0,33! 6,28 10,23! 26,24 41.4,23! 48,31 62,40! 60,46! 0,46!'));
    piece('mesa slope shade', 'rust', polygon('28,22 64,22 64,47 34,47 39,38 31,33 34,30'), slope);
    piece(
      'rock ledge',
      'rust',
      unite(stroke('5,28,1.2 16,28.6,1.3 30,28,0'), stroke('-1,34,1.4 16,34,1.5 33,35,0')),
      slope,
    );
    const floor = piece('desert floor', 'cream', spline('0,56! 0,39.6! 24,41 56,39 80,40.4 100,39.6! 100,56!'));
    piece('long shadow', 'sand', spline('30,44! 60,42 101,42.6! 101,48! 74,47 50,47.4! 60,45!'), floor);
    piece('red earth', 'rust', spline('0,56! 0,47! 20,47 48,52 76,52.6 100,50! 100,56!'));
    piece('sagebrush', 'olive', puff('78,51 81,48 86,47.6 90,51', 9, 1.9, 0.3, 2));
    piece('yucca', 'sage', unite(tufts('13,53 17,53', 7, -165, -15, 8, 1.8), ellipse(15, 53, 3, 1)));
  },
});
