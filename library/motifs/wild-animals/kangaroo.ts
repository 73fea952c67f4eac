import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Kangaroo and Joey',
  tags: [
    'roo',
    'wallaby',
    'joey',
    'pouch',
    'mother and baby',
    'australia',
    'outback',
    'marsupial',
    'nursery',
    'orange',
  ],
  sizeIn: 18,
  draw(piece) {
    piece('far foot', 'bark', unite(limb('60,72,9 57,84,5 55,94,4'), limb('55,94.6,3.8 68,95,3.4 79,95.6,2.2')));
    piece('far arm', 'bark', limb('70,35,6 77,39,3.8 83,38.6,2.8 86,41,2.2'));
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline('65,17 63,28 56,37 44,45 36,58 35,72 44,80 60,81 71,76 75,65 73,53 75,41 74,30 76,20'),
          stroke('42,66,16 32,82,10 20,93,6.4 6,97,3.8 -6,96,0.8'),
        ),
        3,
      ),
    );
    piece(
      'back and tail',
      'rust',
      spline(
        '67,14! 67,29 63,39! 62,36! 58.1,41 56,47! 55,44! 50.7,47.9 48,53! 47,50! 40,63 36,76 27,87 16,94 -8,97! -9.4,88.5 -8,80! 40,30',
      ),
      body,
    );
    piece('chest', 'cream', spline('73,20! 70,31 67,42! 69,41! 66,54 60,64 58,84! 82,84! 82,20!'), body);
    piece('pouch opening', 'brown', ellipse(70, 63.6, 6, 2.6, -12));
    const onJoey = (shape: Region): Region => place(shape, { x: 75.6, y: 60.6, turn: 8, scale: 1.1 });
    piece('joey ears', 'bark', onJoey(unite(leaf(-1, -1, -126, 11.6, 3.6), leaf(-0.6, -1, -86, 11, 3.4))));
    piece('joey', 'tan', onJoey(spline('-5,6 -4,-1 0,-3.6 4,-2.4 8.6,0.6 8,3 3,4.4 1,8')));
    piece('joey eye', 'black', onJoey(ellipse(2.2, -0.3, 1, 0.85)));
    piece('joey nose', 'black', onJoey(circle(8.2, 1.3, 0.95)));
    piece('pouch', 'sand', spline('62,64! 70,66.6 78,65! 77,73 71,79 60,81!'));
    piece('thigh shadow', 'bark', spline('46,58! 53,55.4 61,58 66,67 63,77 57,82 48,80!'));
    const leg = piece(
      'hind leg',
      'tan',
      weld(
        unite(
          spline('40,66 45,58 53,57 60,61 63,68 59,76 53,85 49,97 44.6,97 46,86 46,79'),
          limb('46.6,97.4,4.6 60,98,3.8 73,98.6,2.6'),
        ),
        1,
      ),
    );
    piece(
      'thigh light',
      'sand',
      spline(
        '45,60! 52,54 64,60 64,74 54,90 52,95 78,94! 78.7,98 78,102! 46,102! 48.6,88 54,75 55,67! 53.3,69.3 51,71! 51.7,67 51,63! 49.2,64.3 47,65!',
      ),
      leg,
    );
    piece('toe', 'brown', spline('68,96.8! 73,97 77,99.8! 68,100.2!'));
    const arm = piece('near arm', 'tan', limb('64,37,8 69,44,5 75,44,3.4 80,43.6,3 82.6,46.6,2.4'));
    piece('front paw', 'brown', circle(83, 46, 4), arm);
    piece('far ear', 'bark', leaf(71, 14, -84, 16, 5.4));
    piece('near ear', 'rust', leaf(68.6, 15, -120, 18, 7));
    piece('inner ear', 'cream', leaf(67.8, 13.4, -120, 13.6, 3.4));
    const head = piece('head', 'tan', spline('65,16 69,11.4 75,11.4 80,14.6 86,18 86.6,21.4 83,23.6 76,24.6 69,24'));
    piece('forehead', 'rust', spline('64,18! 70,14 76,14 81,17 88,20! 80,8 66,8'), head);
    piece('cheek', 'parch', spline('88,20! 81,19.4 76,21 70,20.6! 74,27 86,26'), head);
    piece(
      'nose and mouth',
      'black',
      unite(ellipse(85.6, 19.2, 1.7, 1.5), stroke('85.6,20,0.8 84.4,21.8,0.8! 80.4,22,0.3')),
    );
    piece('eye', 'black', spline('73.4,16! 76,15.2 77.8,17.8! 75,18'));
    piece('eye glint', 'white', circle(75.8, 16.3, 0.45));
  },
});
