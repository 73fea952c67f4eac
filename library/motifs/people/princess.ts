import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  move,
  place,
  radial,
  scallops,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Princess',
  tags: ['fairy tale', 'ball gown', 'tiara', 'crown', 'queen', 'royal', 'girl', 'storybook', 'granddaughter'],
  sizeIn: 18,
  draw(piece) {
    const head = { x: 50, y: 17, turn: -6, scale: 0.66 };
    const hair = piece(
      'long hair',
      'rust',
      spline('49,7.6 57,10 60,19 64,27 70,32 70,40 64,44! 64,39 56,41 44,38 38,36 37,29 40,21 41,12'),
    );
    piece('hair wave', 'gold', stroke('58,19,0 61,29,2.2 67,35,2 66,41,0'), hair);
    piece(
      'neck and arms',
      'dawn',
      unite(
        limb('50,22,3.6 50,30,4'),
        spline('42,30 50,28 58,30 56,40 44,40'),
        limb('58,33,3.8 63,44,3 71,52,2'),
        leaf(70.4, 51.6, 24, 7, 2.8, 0.6),
        limb('42,33,3.8 37,44,3! 29,38,2'),
        ellipse(27.6, 36.6, 2.6, 1.8, 44),
      ),
    );
    const underskirt = piece(
      'underskirt',
      'white',
      unite(spline('46,47! 54,47! 68,70 73,95! 27,95! 32,70'), scallops('29,94 50,97 71,94', 7, 4.4)),
    );
    piece(
      'underskirt fold',
      'pink',
      unite(stroke('49,54,0 44,78,2.4 42,100,4'), stroke('51,54,0 56,78,2.4 58,100,4')),
      underskirt,
    );
    const skirt = piece(
      'overskirt',
      'pink',
      unite(
        spline('50.4,49! 45,46! 34,53 26,68 20,84 10,93! 21,97 33,95! 39,80 44,63'),
        spline('49.6,49! 55,46! 67,53 76,67 84,81 97,89! 85,96 69,95! 62,80 56,63'),
      ),
    );
    piece(
      'skirt fold',
      'magenta',
      unite(spline('44,51! 33,70 27,98! 18,98! 27,73'), spline('56,51! 70,70 80,98! 90,96! 76,71')),
      skirt,
    );
    piece(
      'hip swag',
      'plum',
      unite(spline('50,49! 45,45.6! 35,51 29,62! 38,63 46,57'), spline('50,49! 55,45.6! 65,51 72,62! 62,63 54,57')),
    );
    piece('bodice', 'magenta', spline('42.6,33! 50,34.6 57.4,33! 56.6,39 54.6,46.4! 50,51! 45.4,46.4! 43.4,39'));
    piece(
      'puff sleeves',
      'pink',
      unite(ellipse(41, 32.6, 4.2, 3.6, -40), ellipse(59, 32.6, 4.2, 3.6, 40), stroke('42,32,2.4 50,35,2.4 58,32,2.4')),
    );
    piece(
      'face',
      'dawn',
      place(spline('3,-8! 7,-3 10.4,0! 8.6,8 3.6,12.6 0,13.4 -3.6,12.6 -8.6,8 -10.4,0! -4,-3.4'), head),
    );
    piece(
      'crown',
      'gold',
      place(spline('-9,-10! -12.6,-21! -5.6,-16.6! 0,-25! 5.6,-16.6! 12.6,-21! 9,-10! 0,-11.6'), head),
    );
    piece('crown jewel', 'magenta', place(ellipse(0, -16, 1.9, 2.5), head));
    piece('eye', 'plum', place(mirror(stroke('2.2,2.4,.7 4.6,3.7,1.4 7.4,2.2,.6')), head));
    piece('smile', 'red', place(spline('-3,8.2! 0,8.2 3,8.2! 0,10.6'), head));
    piece('rose stem', 'moss', unite(stroke('28,41,.9 25.6,30,.9'), leaf(26.4, 34, 190, 6, 2.6)));
    piece('rose', 'red', move(radial(circle(1.5, 0, 1.9), 5), 25.4, 28.6));
  },
});
