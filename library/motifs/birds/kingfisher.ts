import { circle, defineMotif, leaf, limb, polygon, spline, stroke, unite } from '../../src/kit';

// Known by its big head and dagger bill, turquoise back and orange breast. It has caught a minnow.
export default defineMotif({
  title: 'Kingfisher',
  tags: ['common kingfisher', 'halcyon', 'river', 'stream', 'fishing', 'minnow', 'turquoise', 'blue', 'orange'],
  sizeIn: 12,
  scenery: ['perch', 'perch light'],
  draw(piece) {
    const perch = piece(
      'perch',
      'bark',
      unite(stroke('18,71,3 38,72,4.4 56,76,5 76,90,6'), stroke('32,72,3 24,80,2.2')),
    );
    piece('perch light', 'tan', stroke('18,70,1.4 38,70.6,2 56,74.4,2.4 77,88,2.6'), perch);
    piece('tail', 'indigo', spline('66,62! 75,60! 83,76 82,80 77,79'));
    piece(
      'foot',
      'scarlet',
      unite(
        ...[46, 55].map(x =>
          unite(
            limb(`${x + 2},64,2 ${x},${x / 4 + 59.6},1.8! ${x - 3},${x / 4 + 63},1.3`),
            limb(`${x},${x / 4 + 59.6},1.7 ${x + 1},${x / 4 + 64},1.3`),
          ),
        ),
      ),
    );
    const body = piece(
      'body',
      'orange',
      spline('31,20! 36,12 46,8.6 56,12 61,21 63,30 71,43 75,58 74,68! 62,68 49,66 39,56 35,43 35,33 31,26!'),
    );
    piece('belly shadow', 'rust', spline('37,52! 45,58! 44,52! 51,57! 50,44! 76,56! 76,72! 44,70'), body);
    piece('throat', 'white', spline('29,25! 40,26! 45,34! 41,33.6! 40,37! 37.6,35! 35,39! 31,34'), body);
    piece('hood and back', 'sea', spline('28,18! 40,4 60,8 80,56 76,68! 56,38 46,34 38,28 31,26!'), body);
    piece('crown light', 'aqua', spline('35,16! 41,11.6 49,10.6 56,15! 51,14.4! 53,17.6! 47,15! 47,17! 42,15'));
    piece('cheek', 'orange', spline('32,20.4! 41,19.4 48,20.6 54,24! 52,28.6! 45,26 39,23.4'));
    piece('neck patch', 'white', spline('52.6,23.4! 58,25 62,30! 56,31 51,28.4!'));
    piece('back stripe', 'aqua', stroke('60,31,0 68,42,6 73,56,6 78,72,0'));
    const wing = piece('wing', 'indigo', spline('49,41 54,35 62,38 69,50 74,70! 61,62 52,52'));
    piece(
      'flight feathers',
      'sea',
      unite(leaf(52, 44, 53, 27, 3.4, 1.6), leaf(57, 43, 59, 28, 3.4), leaf(61, 41, 65, 22, 3, -1)),
      wing,
    );
    piece('shoulder', 'blue', spline('46,38 56,32 65,40 67,50! 62,46.6! 62,53! 57,49! 56,54! 49,47'), wing);
    piece('lower bill', 'char', spline('5,26! 36,23! 32,27.6! 18,27.4'));
    piece(
      'minnow',
      'slate',
      unite(stroke('16,16,0.6 15,20,4.4 15,27,5 17,34,3 19,37,1.6'), polygon('18,35 24,39 20,39.4 17.6,43')),
    );
    piece('minnow belly', 'white', stroke('14.4,21,0 14.2,27,2.2 17,34.6,0'));
    piece('minnow eye', 'black', circle(15.2, 19.6, 0.75));
    piece('upper bill', 'black', spline('3,25! 18,21.6 31.6,19! 36,23.6! 20,24.8'));
    piece('eye', 'black', circle(41.6, 20.2, 2.4));
    piece('eye glint', 'white', circle(41, 19.5, 0.7));
  },
});
