import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  intersect,
  leaf,
  limb,
  place,
  spline,
  tufts,
  unite,
} from '../../src/kit';

// Known by its brick-red breast, dark head with a white eye ring, and the worm in its yellow bill.
export default defineMotif({
  title: 'American Robin',
  tags: ['robin', 'redbreast', 'thrush', 'songbird', 'spring', 'worm', 'lawn', 'backyard', 'orange'],
  sizeIn: 12,
  scenery: ['far grass', 'lawn', 'worm'],
  draw(piece) {
    piece(
      'far grass',
      'forest',
      unite(tufts('22,87 25,87', 4, -130, -70, 17, 3.2, 1.4), tufts('73,87 76,87', 4, -104, -48, 18, 3.2, -1.4, 3)),
    );
    piece('lawn', 'moss', spline('10,89! 28,84 52,82.6 74,84 90,89! 52,91'));
    const foot = unite(
      limb('-4,-21,2.6 -5,-14,2! 0,0,1.6'),
      limb('-5,1,1.2 0,0,1.7! 8,0,1.2'),
      limb('0,0,1.5 5.6,3,1.2'),
    );
    piece('far leg', 'brown', place(foot, { x: 60, y: 84, turn: -6 }));
    piece('near leg', 'brown', place(foot, { x: 45, y: 85, turn: 12 }));
    const tail = piece('tail', 'black', spline('28,52! 32,61! 18,67 4,73! 1,70 0,65! 14,59'));
    piece('tail light', 'char', leaf(30, 54, 155, 31, 4), tail);
    piece('worm', 'coral', limb('83,29,1.7 84.4,25,2 84.6,19 87.4,17.6 89,23,2.2 87.6,30 89.6,35 93.6,36,1.7'));
    const body = piece(
      'body',
      'char',
      spline('79,15! 75,9.6 68,8 61,11.6 56,21 47,30 35,43 23,55! 15,68! 33,64.6 48,68 63,63 74,52 78,39 77,28 79,20!'),
    );
    const breast = piece('breast', 'rust', spline('60,29! 66,27 80,26! 82,50 60,70 36,70! 38,54'), body);
    piece(
      'breast light',
      'orange',
      unite(spline('66,30 80,26 80,44 70,48 64,42'), tufts('64,42 69,46 75,45', 4, 128, 122, 17, 5.5, -1)),
      intersect(breast, body),
    );
    piece('undertail', 'white', spline('12,70! 24,59! 38,54! 45,59! 40,61! 46,64! 41,65! 45,70!'), body);
    piece('head', 'black', spline('56,19! 58,6 80,6 81,29! 73,30! 70,28! 66,30! 64,26.6! 60,27! 60,23!'), body);
    piece('throat', 'white', unite(leaf(78, 20, 135, 8.5, 2.4), leaf(78.4, 20, 108, 8.5, 2.4)), body);
    const wing = piece('wing', 'black', spline('55,28 62,33 60,44 48,54 34,59 19,61! 30,49 43,35'));
    piece(
      'flight feathers',
      'grey',
      unite(leaf(58, 41, 152, 39, 3.2, -3), leaf(54, 38, 146, 35, 3.2, -1), leaf(50, 34, 139, 26, 3)),
      wing,
    );
    piece(
      'shoulder',
      'char',
      unite(ellipse(54, 32, 10, 6, 40), feathers('50,30 54,34 59,37', 3, 140, 128, 14, 6.4)),
      wing,
    );
    piece('bill', 'yellow', spline('78,14.2! 84,15.2 91,18! 84,19.8 78.4,20.2! 76.4,17.8!'));
    piece('lower bill', 'gold', spline('76.4,17.8! 90,18! 84,20 78.4,20.4!'));
    piece('eye ring', 'white', ellipse(70.6, 15.6, 2.5, 2.9));
    piece('eye', 'black', circle(70.7, 15.6, 2.15));
    piece('eye glint', 'white', circle(71.3, 15, 0.68));
  },
});
