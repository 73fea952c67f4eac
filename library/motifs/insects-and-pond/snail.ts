import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  polar,
  range,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Garden Snail',
  tags: ['shell', 'spiral', 'slow', 'escargot', 'garden', 'woodland', 'rain', 'nursery'],
  sizeIn: 9,
  draw(piece) {
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline(
            '0,67! 16,61 40,54 60,52 71,45 77,35 84,30.6 91,33 92,39 87,46 83,57 75,66 63,69 52,68 40,70 27,68 14,69',
          ),
          limb('84,33,3.8 84,22,2 80.6,13,1.6'),
          ellipse(80.2, 12, 1.7, 2.2, -24),
          limb('88,34,3.8 93,25,2 99,19,1.6'),
          ellipse(99.6, 18.4, 1.7, 2.2, 46),
          limb('90,38,3 95,40,1.7 97.6,43,1.5'),
        ),
        1,
      ),
    );
    piece(
      'back',
      'sand',
      spline('6,64.6! 20,64.6 29,63 40,65.4 51,63.4 62,64 73,60 80,49 84,41 90,36 87,32! 70,30! 20,54!'),
      body,
    );
    // A true shell's coil: it doubles in width with each turn.
    const coil = (reach: number, width: (radius: number, t: number) => number): Region =>
      stroke(
        range(49).map(step => {
          const radius = 25 * 2.15 ** ((step - 48) / 18);
          return [...polar(37, 39, radius * reach, 22 + (step - 48) * 20), width(radius, step / 48)];
        }),
      );
    const shell = piece(
      'shell',
      'brown',
      weld(
        unite(
          coil(1, radius => radius * 0.74 + 1.6),
          circle(37, 39, 14),
          spline('22,50! 50,42! 70.4,49! 69,54 61,58.4 46,61 32,59'),
        ),
        1,
      ),
    );
    const mouth = spline('53,42! 72,42! 68,58! 36,60! 32,57! 46,53');
    piece(
      'whorl',
      'rust',
      unite(
        coil(1, radius => Math.max(1.5, radius * 0.74 - 1.6)),
        mouth,
      ),
      grow(shell, -1.4),
    );
    piece(
      'whorl band',
      'gold',
      coil(1.08, (radius, t) => radius * 0.36 * Math.min(1, (1 - t) * 14)),
    );
    piece('shine', 'parch', stroke('24,24,0 33,17.6,2.6 45,16.6,3 56,23,0'));
  },
});
