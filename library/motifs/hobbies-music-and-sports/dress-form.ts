import {
  along,
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  petal,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

// An hourglass form in a flowered print, on a turned stand, with a tape measure around its neck.
export default defineMotif({
  title: 'Dress Form',
  tags: ['sewing', 'mannequin', 'dressmaker', 'fashion', 'seamstress', 'tape measure', 'vintage'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'stand',
      'brown',
      weld(
        unite(
          stroke('0,58,2.6 0,90,3'),
          ellipse(0, 72, 3.2, 4),
          ellipse(0, 79, 3.6, 1.3),
          ellipse(0, 87, 3.4, 3),
          limb('0,88,3 1,101,2.6'),
          mirror(limb('0,87,3 8,89,3 13,96,2.4 18,98,2.2 20,95.6,2.4')),
        ),
        0.8,
      ),
    );
    piece('finial', 'brown', weld(unite(circle(0, 0, 2.8), rectangle(-1, 0, 2, 6), ellipse(0, 6.4, 5.6, 2.4)), 0.6));
    const form = piece(
      'form',
      'magenta',
      spline(
        '-4.6,7! 4.6,7! 5.6,12.6 15,16 18,19.6 15.6,26 14.6,33 9.6,43 13,52 18,60 18.6,65! 0,68 -17.6,65! -16.6,58 -12,50 -9.6,43 -13.6,35 -17,29 -15.6,24 -17,19 -14,15.6 -5.6,12.6',
      ),
    );
    piece('side shade', 'wine', spline('14,15! 11.6,22 11,31 5.6,42 8,53 11,68! 22,68! 22,15!'), form);
    piece('bust light', 'pink', stroke('-10,20,0 -12.6,29,3 -7,39,0'));
    piece('hip light', 'pink', stroke('-7,48,0 -11.6,56,2.8 -13,64,0'));
    piece(
      'waist ribbon',
      'brown',
      unite(
        limb('-9.4,42.6,3 0,44 9.6,42.6'),
        petal(9, 43, -34, 11, 5.4),
        petal(9, 43, 14, 12, 5.4),
        stroke('10,43,1.6 17,51,2.8 24,55,0'),
      ),
    );
    const tape = '-4,58,3.8 -2,46 -3.6,30 -5.6,16 -4.4,10.6! 0,12 4.4,10.6! 5.4,17 4,27 5,37';
    const ticks = [...along('-2.6,55.6 -.4,46 -2,30 -3.6,19', 9), ...along('3.6,19 2.4,27 3,34', 4)].map(({ x, y }) =>
      rectangle(x - 1.4, y - 0.45, 2.8, 0.9),
    );
    piece('tape measure', 'yellow', subtract(stroke(tape), ...ticks));
  },
});
