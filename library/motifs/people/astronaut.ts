import {
  circle,
  defineMotif,
  ellipse,
  limb,
  place,
  rectangle,
  rim,
  spline,
  star,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Astronaut',
  tags: ['space', 'spaceman', 'spacewalk', 'space suit', 'cosmonaut', 'moon', 'explorer', 'science'],
  sizeIn: 18,
  scenery: ['star'],
  draw(piece) {
    const tilt = { x: 52, y: 21, turn: 14 };
    piece('tether', 'gold', stroke('38,56,1.6 22,58,1.6 10,68,1.6 3,62,1.6 9,56,1.6 13,66,1.6 7,82,1.6 -2,87,1.6'));
    piece('life support pack', 'slate', place(rectangle(-19, 5, 34, 33, 5), tilt));
    const far = piece(
      'far arm and leg',
      'silver',
      unite(stroke('60,39,11 73,40,9.4 80,28,7.6'), stroke('50,62,13 62,72,11.4 58,86,9')),
    );
    piece('far limb shadow', 'slate', rim(far, -1.6, -2));
    const suit = piece(
      'space suit',
      'white',
      weld(
        unite(
          spline('37,31 50,31 62,37 60,51 55,65 44,69 33,62 34,48'),
          stroke('39,36,11.6 26,40,9.6 18,49,7.6'),
          stroke('41,61,14 36,76,11.6 25,87,9'),
        ),
        1.4,
      ),
    );
    piece(
      'suit shadow',
      'silver',
      unite(rim(suit, -3, -2.4), stroke('30,72,1.6 41,79,1.8'), stroke('25,35,1.4 29,45,1.6')),
      suit,
    );
    piece('stripe', 'red', unite(stroke('32,67,2.8 46,73,2.8'), stroke('30,31,2.6 33,43.6,2.6')), suit);
    piece('belt', 'slate', stroke('32,57,3 44,61,3 57,61,3'), suit);
    const glove = unite(spline('-4,0! -4.6,-6 -2,-10 2.6,-9.6 4,-5 4,0!'), limb('2,-3,3.2 6.6,-6,2.8'));
    piece(
      'glove',
      'slate',
      unite(
        place(glove, { x: 79.6, y: 29, turn: 22, flip: true }),
        place(glove, { x: 18.6, y: 48, turn: -146, flip: true }),
      ),
    );
    const boot = spline('-5,0! 5,0! 5.4,3.6 10,6 10,10.6! -5.4,10.6!');
    piece('boot', 'slate', unite(place(boot, { x: 26, y: 86, turn: 46 }), place(boot, { x: 58.4, y: 84.6, turn: 24 })));
    piece('control panel', 'indigo', place(rectangle(-7, 20, 15, 10.6, 1.6), tilt));
    piece('red button', 'red', place(circle(-2.6, 25.2, 2.1), tilt));
    piece('gold button', 'gold', place(circle(3.6, 25.2, 2.1), tilt));
    piece('neck ring', 'red', place(ellipse(0, 12, 11.6, 4.4), tilt));
    const helmet = piece('helmet', 'white', circle(52, 20, 14.6));
    piece('helmet shadow', 'silver', rim(helmet, 2.2, -1.4));
    const visor = piece('visor', 'indigo', place(spline('2,-10.6 11,-7 12.6,1 9,8 2,9.6 -6,7.6 -9.4,0 -7,-7.6'), tilt));
    piece('visor reflection', 'blue', circle(62, 34, 13), visor);
    piece('visor glint', 'white', stroke('47,19,0 49,14,2.2 55,12.4,0'));
    for (const [x, y, size] of [
      [18, 16, 6],
      [86, 60, 5],
      [79, 86, 3.6],
    ] as const)
      piece('star', 'gold', star(x, y, 5, size, size * 0.46));
  },
});
