import { circle, defineMotif, leaf, rim, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Sockeye Salmon',
  tags: ['fish', 'fishing', 'alaska', 'river', 'pacific', 'northwest', 'leaping', 'red'],
  sizeIn: 16,
  draw(piece) {
    const tail = piece('tail fin', 'forest', spline('81,57! 82,67 83,82! 89,72 92,69! 97,70 107,70! 98,61 88,54!'));
    piece(
      'tail ray',
      'moss',
      unite(...[38, 60, 86].map(degrees => leaf(84, 55, degrees, degrees === 60 ? 14 : 22, 3))),
      tail,
    );
    const dorsal = piece('dorsal fin', 'wine', spline('44,16! 52,8 58,6! 60,14 66,22!'));
    piece('dorsal ray', 'scarlet', tufts('48,17 57,20', 3, -52, -62, 10, 2.4), dorsal);
    piece(
      'small fin',
      'wine',
      unite(
        spline('75,32! 82,33 85,38 80,40!'),
        spline('63,48! 64,57 69,65! 72,58 77,55!'),
        spline('42,43! 45,52 52,56! 52,50 51,44!'),
      ),
    );
    const body = piece(
      'body',
      'scarlet',
      spline('18,25! 28,17 42,13.6 58,17 72,28 82,42 90,56! 86,59 81,60! 71,52 58,47 42,45.6 24,46!'),
    );
    piece('back', 'wine', unite(rim(body, -2, 4.4), tufts('30,18 48,17 64,24 75,35', 6, 15, 70, 10, 3.6)), body);
    piece('belly', 'coral', rim(body, 1, -5));
    piece(
      'tail base',
      'forest',
      unite(
        spline('80,60! 90,53! 93,60! 84,64!'),
        stroke('81,59,4 89,54'),
        tufts('82,59 88,55', 3, -138, -120, 10, 4.6),
      ),
      unite(body, tail),
    );
    piece('side gleam', 'pink', stroke('35,29,0 49,28.6,1.8 64,35,1.8 80,51,0'));
    const head = piece(
      'head',
      'moss',
      spline(
        '0,44! -.4,39.6 5,35 13,29 22,21.6! 28,28 30,38 27,47.4! 16,49 6,51 2.6,49.6 3,46.6! 6,47.6 15,41.6! 5,42',
      ),
    );
    piece('crown', 'forest', spline('-2,45! 3,39.6 10,35 18,29.6 28,30! 24,17 2,30'), head);
    piece('jaw', 'sage', spline('1,46! 7,47 16,42 22,43.6 28,42! 27,52 3,54'), head);
    piece('gill', 'forest', stroke('21,31,0 23.6,37,1.5 21,44,0'));
    piece('side fin', 'forest', spline('28,42! 36,44 42,52! 35,53 30,49'));
    piece('eye ring', 'gold', circle(14.6, 35, 2.5));
    piece('eye', 'black', circle(14.4, 35, 1.5));
  },
});
