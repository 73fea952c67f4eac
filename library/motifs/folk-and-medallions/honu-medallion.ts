import {
  cells,
  circle,
  defineMotif,
  grow,
  mirror,
  petal,
  radial,
  spline,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Honu Medallion',
  tags: ['hawaiian', 'sea turtle', 'turtle', 'ocean', 'tropical', 'symmetrical', 'traditional', 'two color', 'blue'],
  sizeIn: 18,
  draw(piece) {
    const shell = mirror(spline('-.1,-49! 7,-47 11,-39 9.6,-29 -.1,-20!'));
    const head = mirror(spline('-.1,-46! 3,-47! 3.2,-51 4.2,-55 2.8,-59.4 -.1,-61!'));
    const flippers = mirror(
      unite(
        spline('6,-46! 12,-51 19,-50 24,-43 25,-35! 20,-41 15,-43.6 9,-41!'),
        spline('7,-30! 12,-27 14,-22 12.6,-16.6! 8,-20 4,-25!'),
      ),
    );
    const plates = cells('0,-43 0,-35.6 0,-28 -7,-40 7,-40 -7,-31.6 7,-31.6', grow(shell, -1.2), 1.4, 0.2);
    const honu = subtract(unite(shell, head, flippers, stroke('0,-23,2.6 0,-6,2')), ...plates);
    const seaweed = mirror(spline('-.1,0! 1.2,-8! 1.1,-27! 3.2,-33 -.1,-42!'));
    piece('shell', 'aqua', radial(turn(grow(shell, -0.8), 45), 4));
    piece(
      'medallion',
      'indigo',
      subtract(
        unite(radial(turn(honu, 45), 4), radial(seaweed, 4), circle(0, 0, 10)),
        radial(petal(2, 0, 0, 6, 3.4), 4),
      ),
    );
  },
});
