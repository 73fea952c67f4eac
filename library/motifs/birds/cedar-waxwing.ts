import { circle, defineMotif, feathers, grow, leaf, limb, move, petal, polygon, spline, unite } from '../../src/kit';

// Known by its swept crest, bandit's mask, red wing drops and yellow tail tip. It holds up a berry.
export default defineMotif({
  title: 'Cedar Waxwing',
  tags: ['waxwing', 'songbird', 'berries', 'mask', 'crest', 'winter', 'orchard', 'tan'],
  sizeIn: 14,
  scenery: ['branch', 'leaf', 'dark berries', 'ripe berry'],
  draw(piece) {
    piece('branch', 'bark', unite(limb('8,62,1.4 24,70,2.4 48,72,3 82,68,3.6'), limb('20,68,1.4 17,77,1.2')));
    piece('leaf', 'forest', unite(leaf(10, 63, -110, 15, 6.6, 1), leaf(74, 69, -58, 17, 7, -1)));
    piece('dark berries', 'wine', unite(circle(14, 78, 2.8), circle(19, 78.4, 2.8)));
    piece('ripe berry', 'red', circle(16, 82, 2.8));
    const foot = unite(
      limb('4,-10,1.8 0,0,1.5'),
      limb('3,2,1.2 0,0,1.6! -3,0.6 -3.6,3,1.2'),
      limb('0,0,1.4 -0.4,3.4,1.2'),
    );
    piece('leg', 'char', unite(move(foot, 37, 70), move(foot, 46, 70.4)));
    const tail = piece('tail', 'grey', spline('54,69! 62,66! 68,80 75,95! 71,98 65,98.6! 59,82'));
    piece('tail band', 'black', polygon('58,87 63,83 64,86 67,81 72,84 78,100 62,100'), tail);
    piece('tail tip', 'yellow', polygon('60,95 76,89.4 80,100 62,102'), tail);
    const body = piece(
      'body',
      'tan',
      spline(
        '24,16! 28,10.6 36,7.6 46,6 56,3! 52,8! 56,9! 47,14! 47,23 53,34 60,50 64,70! 61,78! 51,69 38,63 29,52 26,39 27,28 24,21!',
      ),
    );
    piece('belly', 'yellow', spline('27,51! 33,52! 33,46! 38,50! 39,44! 56,52! 58,72! 36,68'), body);
    piece('undertail', 'white', polygon('48,68 50,64 66,64 64,80 54,78'), body);
    piece('crest glow', 'rust', spline('23,16! 28,8 58,1! 48,9! 42,10.4! 44,12.6! 34,13'), body);
    piece('breast light', 'sand', spline('31,24! 37,23 41,21! 38,30 36,42! 34,37! 31,44! 28.6,36'));
    const wing = piece('wing', 'char', spline('40,37 45,30 52,33 60,47 68,75! 55,65 44,52'));
    piece(
      'flight feathers',
      'grey',
      unite(leaf(44, 44, 51, 34, 3.2, 1.4), feathers('48,42 53,39', 2, 64, 68, 19, 4.6)),
      wing,
    );
    piece(
      'wax tips',
      'red',
      unite(petal(53, 55, 60, 7, 2.2), petal(55.6, 53.6, 63, 7, 2.2), petal(58.2, 52.4, 67, 7, 2.2)),
    );
    piece('shoulder', 'bark', spline('37,34 46,27 56,36 59,48! 54,44.6! 54,50! 49,46! 48,52! 40,46'), wing);
    const mask = spline('23.6,16.4! 30,14.6 37,14.4 44,12.6! 39,18.6 33,20.4 27,20.6!');
    piece('mask edge', 'white', grow(mask, 1.1), body);
    piece('mask and chin', 'black', unite(mask, spline('24,19! 28,20! 30,24 27.4,29! 26,24')));
    piece('held berry', 'red', circle(17, 17.6, 2.7));
    piece('bill', 'black', spline('25,15.8! 21,14.8 16.6,14.8! 22.6,18.2! 17.6,20.6! 25,21! 26.6,18.6!'));
    piece('eye', 'bark', circle(33.4, 17.2, 1.9));
    piece('eye glint', 'white', circle(32.9, 16.7, 0.65));
  },
});
