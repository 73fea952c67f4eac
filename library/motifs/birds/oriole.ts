import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  move,
  petal,
  polygon,
  radial,
  spline,
  star,
  stroke,
  turn,
  unite,
} from '../../src/kit';

// Known by its black hood, flame-orange body and white wing bar. It looks back over its shoulder.
export default defineMotif({
  title: 'Baltimore Oriole',
  tags: ['oriole', 'songbird', 'orange', 'black', 'blossom', 'orchard', 'spring', 'maryland'],
  sizeIn: 14,
  scenery: ['branch', 'leaf', 'young leaf', 'blossom', 'blossom blush', 'blossom center'],
  draw(piece) {
    piece('branch', 'bark', unite(limb('84,66,4 60,68,3.4 36,70,2.8 12,64,1.6'), limb('34,70,2 26,78,1.4')));
    piece('leaf', 'forest', unite(leaf(12, 62, -104, 19, 7.4, 1), leaf(27, 77, 124, 16, 7, -1)));
    piece('young leaf', 'moss', unite(leaf(11, 66, 142, 18, 7, -1), leaf(76, 66, -48, 17, 7, -1)));
    piece('blossom', 'pink', radial(petal(13, 65, -80, 9.4, 7), 5, 13, 65));
    piece('blossom blush', 'coral', turn(star(13, 65, 5, 6, 2.6), 10, 13, 65));
    piece('blossom center', 'yellow', circle(13, 65, 1.8));
    const foot = unite(limb('4,-12,2 0,0,1.5'), limb('3,2,1.2 0,0,1.6! -3,0.6 -4,3,1.2'), limb('0,0,1.4 -0.6,3.4,1.2'));
    piece('leg', 'char', unite(move(foot, 37, 68), move(foot, 47, 67.4)));
    const tail = piece('tail', 'orange', spline('57,63! 65,57! 76,72 87,86! 85,89 82,89! 81,92 78,91! 75,92! 68,79'));
    piece('middle tail feathers', 'black', spline('59,61! 66,54! 92,86! 82,94! 72,79'), tail);
    const body = piece(
      'body',
      'orange',
      spline('45,13! 41,7.4 34,5.6 27,9 24,17 23,27 22,38 27,51 38,60 52,63 66,74! 67,60! 59,43 49,31 43.6,25 45,19!'),
    );
    piece('belly light', 'yellow', spline('29,54! 37,55! 35,51! 43,53! 42,48! 62,58! 68,76! 42,66'), body);
    piece('breast glow', 'scarlet', spline('20,26! 38,26! 35,38 34,46! 31,42! 30,49! 27,44! 25,49! 20,40'), body);
    piece('hood', 'black', spline('22,25! 22,6 40,2 48,14 54,36! 42,34! 36,30! 33,35! 31,30! 28,32! 27,27!'), body);
    piece('crown sheen', 'steel', stroke('39,8.6,0 32,8.2,2.2 27.4,13,2.2 26,21,0'));
    const wing = piece('wing', 'black', spline('38,34 43,28 51,32 61,44 72,65! 58,59 46,51 39,42'));
    piece(
      'feather edge',
      'white',
      unite(leaf(57, 45, 58, 15, 1.5), leaf(54, 47.6, 46, 19, 1.5), leaf(50, 50, 38, 14, 1.5)),
    );
    piece('wing bar', 'white', feathers('49,34 42,39', 3, 54, 50, 12.6, 5.2), wing);
    piece(
      'wing coverts',
      'black',
      unite(ellipse(45, 36, 7, 5, -35), feathers('49,34 42,39', 3, 54, 50, 10.6, 5.8)),
      wing,
    );
    piece('shoulder', 'orange', spline('37,34! 44,33 50,37.6! 46,37.4! 47,41! 43,40! 43,44! 38,40'));
    piece('bill', 'grey', spline('44.8,13! 50,14.4 56.4,17.6! 50,18.6 44.8,19! 43,16.6!'));
    piece('lower bill', 'steel', polygon('43,16.6 56.4,17.6 50,18.8 44.8,19.2'));
    piece('eye ring', 'grey', circle(37.4, 14.2, 2.2));
    piece('eye', 'black', circle(37.5, 14.2, 1.7));
    piece('eye glint', 'white', circle(38, 13.7, 0.65));
  },
});
