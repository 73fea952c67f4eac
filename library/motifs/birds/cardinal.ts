import { circle, defineMotif, leaf, limb, move, polygon, rim, spline, tufts, unite } from '../../src/kit';

// Known by its crest, black mask and thick orange beak.
export default defineMotif({
  title: 'Cardinal',
  tags: [
    'northern cardinal',
    'redbird',
    'songbird',
    'red',
    'winter',
    'christmas',
    'xmas',
    'backyard',
    'berries',
    'red bird',
  ],
  sizeIn: 12,
  scenery: ['branch', 'branch shadow', 'leaf', 'young leaf', 'berries', 'ripe berry'],
  draw(piece) {
    const branch = piece(
      'branch',
      'bark',
      unite(limb('16,69,1.5 32,76,2.6 56,77,3.2 78,81,3.8 92,88,4.2'), limb('74,80,2.2 84,72,1.8 88,62,1.4')),
    );
    piece('branch shadow', 'brown', rim(branch, 0, -1.7), polygon('42,70 70,70 76,80 96,84 96,94 42,94'));
    piece('leaf', 'forest', unite(leaf(83, 73, -12, 16, 7, 1), leaf(21, 72, 160, 16, 7, 1)));
    piece('young leaf', 'moss', unite(leaf(87.5, 64, -70, 15, 6.5, -1), leaf(18, 70.5, -125, 16, 7, 1)));
    piece('berries', 'wine', unite(circle(73, 84, 2.8), circle(77.5, 86, 2.8)));
    piece('ripe berry', 'scarlet', circle(73.8, 88.3, 2.8));
    const foot = unite(
      limb('-3,-11,1.8 0,0,1.6'),
      limb('-3,2,1.3 0,0,1.6! 3,0.6 4,3,1.3'),
      limb('0,0,1.5 0.6,3.4,1.3'),
    );
    piece('leg', 'char', unite(move(foot, 51, 75), move(foot, 61, 75.4)));
    const tail = piece('tail', 'wine', spline('34,63! 44,69! 35,85 28,99 23,99.5! 21.5,96.5! 17,96! 16,92 25,78'));
    piece('tail feathers', 'red', unite(leaf(38, 66, 113, 34, 4.6), leaf(37, 64, 123, 35, 4.2)), tail);
    const body = piece(
      'body',
      'red',
      spline(
        '50,1! 60,6 68,13 72,21! 73,31 75,43 72,56 62,67 48,71 34,79! 31,69! 35,54 42,40 48,30 50,22! 46,17! 51,16! 46,9! 53,10!',
      ),
    );
    piece(
      'breast',
      'scarlet',
      unite(spline('60,33 68,30 78,36 78,52 68,54 61,48'), tufts('61,48 67,52 73,50', 4, 118, 120, 15, 5.5, -1)),
      body,
    );
    piece('belly shadow', 'wine', spline('32,68! 50,57! 50,63! 56,61! 55,66! 66,63! 58,74 33,82!'), body);
    piece('crest light', 'scarlet', unite(leaf(67, 16, -138, 19, 4.6, 1), leaf(66, 16, -165, 14, 3.6, 1)), body);
    const wing = piece('wing', 'wine', spline('51,35 58,40 57,52 47,64 27,76! 30,63 36,49 43,39'));
    piece(
      'flight feathers',
      'scarlet',
      unite(leaf(54, 45, 131, 33, 2.8, -2.2), leaf(50, 43, 126, 35, 2.8, -0.6), leaf(45, 43, 123, 24, 2.6, 0.6)),
      wing,
    );
    piece(
      'shoulder',
      'red',
      spline('46,33! 53,36.6 56.6,42 55.6,49 51.6,54.6! 51,49.6! 46,54.6! 45.6,49! 39.6,53! 41,46! 38.6,46.4! 42,40'),
    );
    piece('mask', 'black', spline('59,20! 64,17 71,17.5! 76,30 74,40! 71,36.5! 69,38.5! 66,31 63.5,24.5'), body);
    piece('lower beak', 'rust', spline('68.4,24.5! 79,26.3! 75.5,29.4 71,30.4!'));
    piece('upper beak', 'orange', spline('71.2,19.6! 76.4,22 80.4,27! 74,26.4 68,26!'));
    piece('eye', 'bark', circle(64.2, 20.8, 2.3));
    piece('pupil', 'black', circle(64.3, 20.8, 1.7));
    piece('eye glint', 'white', circle(64.8, 20.2, 0.72));
  },
});
