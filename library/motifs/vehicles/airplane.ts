import {
  defineMotif,
  ellipse,
  grow,
  polygon,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Airplane',
  tags: ['plane', 'jet', 'airliner', 'aircraft', 'travel', 'flying', 'vacation', 'vehicle'],
  sizeIn: 14,
  draw(piece) {
    const climb = (shape: Region): Region => turn(shape, -14, 50, 45);
    const hull = climb(
      spline('3,37! 24,37 60,35 80,35.4 88,38.4 92,42.4 98,46 98,50.6 88,54 60,55 32,52 14,45.6 3,40!'),
    );
    piece(
      'far wings and windows',
      'indigo',
      unite(
        grow(hull, -1),
        climb(soften(unite(polygon('44,39 36,11 43,10 68,39'), polygon('12,39 20,28 25,28 27,39')), 1.6)),
      ),
    );
    const windows = unite(
      ...[32, 39, 46, 53, 60, 67, 74].map(x => ellipse(x, 42, 1.9, 2.3)),
      soften(polygon('80,39 86.4,39.6 90,43.6 80,43.6'), 0.8),
    );
    piece('fuselage', 'white', subtract(hull, climb(windows)));
    piece('belly', 'sky', rim(hull, 0, -5));
    piece(
      'tail fin and stripe',
      'scarlet',
      climb(
        unite(
          soften(spline('4,39! 0,15! 8,15! 17,30 28,38! 16,41'), 1),
          stroke('6,38,4 18,43,4 36,47.4,3 70,48,3 96,47.6,1'),
        ),
      ),
    );
    piece('tailplane', 'blue', climb(soften(polygon('7,40 20,43 5,55 -3,54'), 1.4)));
    piece('engine', 'scarlet', climb(spline('46,62! 56,59.6 65,60! 65,69.4! 56,69.6 46,66!')));
    piece('engine intake', 'indigo', climb(ellipse(65, 64.7, 2.6, 4.7)));
    const wing = piece('near wing', 'blue', climb(soften(spline('42,50! 54,48.6 67,51! 29,84! 18,84! 38,58!'), 1.4)));
    piece('wing shine', 'sky', climb(stroke('61,52,0 47,63.6,3 26,82,0')), wing);
  },
});
