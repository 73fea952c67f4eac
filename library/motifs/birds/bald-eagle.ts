import {
  along,
  circle,
  defineMotif,
  feathers,
  leaf,
  limb,
  mix,
  move,
  petal,
  place,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// Known by its white head and tail, hooked yellow beak and broad, fingered wings.
export default defineMotif({
  title: 'Bald Eagle in Flight',
  tags: [
    'eagle',
    'bald eagle',
    'flying',
    'soaring',
    'raptor',
    'patriotic',
    'america',
    'usa',
    'bird of prey',
    'fourth of july',
    'quilt of valor',
  ],
  sizeIn: 20,
  draw(piece) {
    const farWing = piece(
      'far wing',
      'black',
      unite(
        spline('36,56! 30,42 24,28 32,22 43,22! 42,25! 48,26! 46.6,29! 52,31! 54,56!'),
        ...along('27,34 29,27 36,27', 5).map(({ x, y, t }) => leaf(x, y, mix(-138, -88, t), mix(27, 20, t), 5.4, -1.4)),
        leaf(37, 30, -72, 17, 5.4),
      ),
    );
    piece(
      'far wing coverts',
      'brown',
      unite(stroke('38,58,10 31,40,9 25,28,5'), tufts('27,32 33,42 39,52', 5, -92, -45, 13, 5)),
      farWing,
    );
    const tail = piece('tail', 'silver', feathers('66,66 65,70', 5, 2, 52, 25, 7.6));
    piece(
      'tail feathers',
      'white',
      unite(...[3, 19, 35, 51].map(degrees => petal(65, 67.6, degrees, 23.6, 4.8))),
      tail,
    );
    const foot = unite(
      limb('4,-6,2.8 0,0,2.6'),
      stroke('0,0,2.2 -4,-0.6,1.8 -7,1.6,0'),
      stroke('0,0,2.2 -3,2.6,1.8 -3.6,6,0'),
      stroke('0,0,2.2 2.6,2.4,1.8 2,5.6,0'),
    );
    piece('far foot', 'gold', place(foot, { x: 40, y: 81, turn: 14 }));
    piece('far thigh', 'black', spline('42,68! 53,70! 48,76 43,78.6!'));
    piece('near foot', 'yellow', move(foot, 51, 85));
    const body = piece(
      'body',
      'brown',
      spline('27,53! 40,51 55,55 66,62 72,67! 68,68! 71,72! 66,72! 63,76 57,81! 56,79.4! 52.6,81! 52,74! 40,72 28,65!'),
    );
    piece(
      'belly shadow',
      'black',
      spline('30,65! 42,68! 40,65.4! 52,69! 51,66.4! 62,70 66,72! 58,73 52,75! 38,74'),
      body,
    );
    const fingers = along('66,20 71,23 72,31', 6).map(({ x, y, t }) =>
      leaf(x, y, mix(-42, 12, t), 29 - 26 * (t - 0.4) ** 2, 5.6, 1.4),
    );
    const wing = piece(
      'near wing',
      'black',
      unite(
        spline('40,56! 45,40 52,26 68,17! 76,26 76,36 68,50 58,62!'),
        ...fingers,
        feathers('70,33 64,45 54,57', 7, 18, 30, [17, 12], 5.8),
      ),
    );
    piece(
      'long coverts',
      'brown',
      unite(
        spline('40,57! 45,40 52,26 68,17! 66,32 54,58'),
        ...along('62,23 63,31 58,43 50,55', 9).map(({ x, y, t }) =>
          leaf(x, y, mix(-34, 36, Math.sqrt(t)), mix(25, 14, t), 5),
        ),
      ),
      wing,
    );
    piece(
      'shoulder',
      'bark',
      unite(spline('38,57 44,40 52,26 68,17! 58,30 51,44 47,59'), tufts('56,26 50,37 44,56', 7, -18, 30, 12, 5)),
    );
    piece('wing edge', 'tan', stroke('41,50,0 46,38,2.6 53,26.6,2.8 68,17.4,0'));
    const head = piece(
      'head',
      'silver',
      spline(
        '12,54! 16,50.4 23,49.6 31,50.6 38,52! 34,54.6! 39,58! 34,59.4! 37.6,64! 32,63.6! 33,69! 26,65 19,62 13,60.4!',
      ),
    );
    piece(
      'crown',
      'white',
      spline('12,54! 17,51 24,50.6 35,52.4! 30,54.6! 35,57.6! 29,58! 32,62! 24,60.4 14,59!'),
      head,
    );
    piece('lower beak', 'gold', spline('7,59! 18.6,57.6! 14,61 10,61'));
    piece('beak', 'yellow', spline('13,53! 8,54 5,57.6 6,62.6! 8.4,59.6 13,59 19,58.4! 14.6,56.4'));
    piece('eye', 'gold', circle(17.8, 54.6, 1.65));
    piece('pupil and brow', 'black', unite(circle(17.6, 54.5, 0.95), stroke('14.4,54.2,0 17.4,53.2,1.1 21.6,52.9,0')));
  },
});
