import { circle, defineMotif, ellipse, feathers, leaf, limb, move, spline, stroke, tufts, unite } from '../../src/kit';

// Known by its lemon body, black cap and black wings with white bars. It rides a coneflower's seed head.
export default defineMotif({
  title: 'Goldfinch',
  tags: [
    'american goldfinch',
    'finch',
    'wild canary',
    'songbird',
    'yellow',
    'coneflower',
    'summer',
    'meadow',
    'garden',
  ],
  sizeIn: 12,
  scenery: ['stem', 'leaf', 'back petals', 'front petals', 'seed head', 'seed tips'],
  draw(piece) {
    piece('stem', 'forest', stroke('38,68,2.6 39,86,2.6 43,102,2.8'));
    piece('leaf', 'moss', leaf(41.6, 98, -28, 24, 7.5, -2));
    piece('back petals', 'magenta', feathers('31,68 38,70 45,68', 4, 142, 38, 19, 6.5));
    piece('front petals', 'pink', unite(ellipse(38, 68, 9, 3), feathers('30,67 38,69 46,67', 5, 162, 18, 20, 6.6)));
    const cone = piece('seed head', 'brown', spline('27.5,68! 30,60 38,56 46,60 48.5,68! 38,71.5'));
    piece('seed tips', 'rust', unite(ellipse(37, 58, 9, 4), tufts('30,60 37,59 44,60', 5, 115, 65, 8, 3.4)), cone);
    const foot = unite(limb('4,-10,1.6 0,0,1.4'), limb('2.6,1.6,1.2 0,0,1.5! -3,2,1.2'));
    piece('leg', 'tan', unite(move(foot, 34.5, 57), move(foot, 42.4, 57)));
    const tail = piece('tail', 'black', spline('62,35! 76,38 91,39! 86,43! 89,48.4! 74,46 60,44!'));
    piece('tail edge', 'char', leaf(72, 41, 6, 15, 2.4), tail);
    const body = piece(
      'body',
      'yellow',
      spline('16,16! 19,10 26,7 34,8.6 41,14.6 51,20.6 61,30 70,37! 76,45.6! 60,46.4 45,50.5 32,48 23,39 20,28 17,22!'),
    );
    piece('belly shadow', 'gold', spline('21,37! 31,43.6! 30,40! 38,44! 37,40! 46,40 60,38! 58,54 26,52'), body);
    piece('undertail', 'white', spline('58,34! 80,47! 54,49! 57,46! 52,45! 56,43!'), body);
    piece('cap', 'black', spline('14,17! 16,5 31,5! 29,10.4 24,13 20,17!'), body);
    const wing = piece('wing', 'black', spline('35,25 40,19.6 50,21 62,28 79,42! 63,40.6 47,38 38,33'));
    piece(
      'wing bars',
      'white',
      unite(leaf(56, 28, 32, 15, 1.5), leaf(55, 32, 23, 19, 1.5), leaf(52, 35.6, 15, 14, 1.5)),
    );
    piece('wing bar', 'white', feathers('43,23 39,30', 3, 16, 26, 13, 5.4), wing);
    piece('wing coverts', 'black', unite(ellipse(41, 26, 6, 8, 25), feathers('43,23 39,30', 3, 16, 26, 11, 6)), wing);
    piece('shoulder', 'yellow', spline('32,22! 40,17 50,21.6! 45,22.6! 47,26! 41.6,25.6! 42,30! 35,28'));
    piece('beak', 'orange', spline('16.4,15.4! 13,17.2 9.6,20.4! 13,21.6 17.6,22! 19.4,19!'));
    piece('lower beak', 'rust', spline('10,20.4! 19.4,19.2! 17.6,22.4! 13,21.8'));
    piece('eye', 'black', circle(25.4, 16, 2.1));
    piece('eye glint', 'white', circle(24.9, 15.4, 0.7));
  },
});
