import { circle, defineMotif, grow, leaf, ring, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Horse Portrait',
  tags: ['horse head', 'pony', 'mare', 'chestnut', 'equestrian', 'riding', 'stable', 'western', 'ranch'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'back of mane',
      'tan',
      spline('36,13! 50,11 66,17 80,30 90,47! 86,46! 93,60 95,74! 91,71! 92,86! 70,70! 40,30!'),
    );
    const neck = piece('neck', 'rust', spline('36,16! 54,18 72,34 83,58 88,84! 76,94 60,99 44,98! 47,84 46,68 40,54!'));
    piece(
      'throat shadow',
      'brown',
      spline('48,28! 55,40 54,54 52,62! 56,76 54,90! 52,86! 50,100! 36,100! 34,50!'),
      neck,
    );
    piece('neck highlight', 'orange', spline('60,44! 70,58 76,76 75,88! 71,81! 67,91! 65,74 61,60'));
    piece('far ear', 'brown', leaf(30, 20, -108, 19, 7, 1));
    const head = piece(
      'head',
      'rust',
      weld(
        unite(
          spline(
            '31,16 41,16 48,25 51,38 48,50 39,57! 30,64 25,71 21,73.6! 17,76 11,75 6,71 5,64 9,56 16,42 21,29 25,21',
          ),
          leaf(40, 22, -84, 22, 9, 1.4),
        ),
        1,
      ),
    );
    piece('inner ear', 'brown', leaf(40.4, 18, -85, 15, 4, 1));
    piece('cheek highlight', 'orange', spline('31,44! 38,38 43,29! 47,38 44,48 37,52'));
    piece('face hollow', 'brown', stroke('29,43,0 31,50,2.4 37,56,1.6 42,56,0'), head);
    piece('muzzle', 'bark', spline('2,58! 12,58 20,62 27,70! 20,82! 0,76!'), head);
    piece('blaze', 'white', spline('24,21! 26,28 22,38 17,49 11,59 7,65! 2,62! 14,34'), head);
    piece('nostril', 'black', spline('10,67 10.6,63 14,60.6 15,63 13,66'));
    piece('mouth', 'black', stroke('10,74,1.1 15,72,1.1 20,68,0.3'));
    piece('eye shadow', 'brown', spline('25.6,36! 28,30.6 33,29 37.6,31! 34,36 30,37.4'));
    piece('eye', 'black', spline('27,35.6! 29,31.8 32.6,30.8 35.6,32! 32.6,35.6'));
    piece('eye glint', 'white', circle(30.4, 32.8, 0.8));
    piece(
      'halter',
      'aqua',
      unite(stroke('11,49,2.8 20,52,2.8 27,57,2.8 32,65,2.8'), stroke('26,56,2.6 38,44,2.6 45,32,2.6 47,20,2.6')),
      grow(head, 0.5),
    );
    piece('halter ring', 'yellow', ring(26.4, 56, 2.1, 1.3));
    const mane = piece(
      'mane',
      'cream',
      spline(
        '45,15! 58,16 72,26 82,42 88,60 87,78! 82,68 79,60! 78,69! 73,56 69,47! 68,56! 63,43 60,36! 58,43! 54,31 48,23',
      ),
    );
    piece(
      'mane shadow',
      'sand',
      unite(
        stroke('50,17,0 60,26,3 67,42,0'),
        stroke('62,21,0 73,36,3.4 78,55,0'),
        stroke('78,38,0 83,52,2.4 86,68,0'),
      ),
      mane,
    );
    piece('forelock', 'cream', spline('38,14! 30,14 23,19 19,27 15,32! 21,30 24,26! 24,32! 29,26 31,23! 32,27! 36,21'));
  },
});
