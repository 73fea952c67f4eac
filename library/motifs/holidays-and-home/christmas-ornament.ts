import {
  band,
  circle,
  defineMotif,
  leaf,
  limb,
  move,
  petal,
  rectangle,
  rim,
  scallops,
  star,
  stretch,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// Known by its round shine, painted band and crimped cap, hung from a fir sprig.
export default defineMotif({
  title: 'Christmas Ornament',
  tags: ['xmas', 'bauble', 'ball', 'holiday', 'december', 'decoration', 'glass', 'red', 'gold'],
  sizeIn: 10,
  draw(piece) {
    const twig = '14,20 36,10 60,6 84,9';
    piece(
      'needles',
      'forest',
      unite(
        stroke('14,20,3 36,10 60,6 84,9'),
        tufts(twig, 11, 190, 228, 14, 3.8),
        tufts(twig, 11, 115, 148, 14, 3.8, 0, 4),
        leaf(16, 19, 150, 14, 3.8),
      ),
    );
    piece(
      'young needles',
      'moss',
      unite(
        stroke('16,19,2 36,10 60,6 84,9'),
        tufts(twig, 7, 175, 212, 11, 3, 0, 2),
        tufts(twig, 7, 128, 160, 11, 3, 0, 3),
      ),
    );
    piece('twig', 'bark', limb('18,18,1.4 36,10,2 60,6,2.4 90,10,3'));
    piece('hanger', 'gold', band(petal(54, 34, -90, 31, 9), 1.7));
    const cap = piece('cap', 'gold', rectangle(46.5, 29, 15, 12, 2));
    piece('cap shadow', 'rust', rim(cap, -3.6, 0));
    const ball = piece('ball', 'scarlet', circle(54, 70, 33));
    piece('ball shading', 'red', rim(ball, -9, -9));
    piece('ball shadow', 'wine', rim(ball, -3.4, -4));
    piece('cap crimp', 'yellow', scallops('48,38.6 54,39.4 60,38.6', 4, 2.5));
    piece(
      'band trim',
      'gold',
      unite(
        stroke('18,64,20 54,73 90,64'),
        scallops('18,54 54,63 90,54', 14, 3.3),
        scallops('18,74 54,83 90,74', 14, 3.3),
      ),
      ball,
    );
    piece('band', 'forest', stroke('14,62.6,18 54,73 94,62.6'), ball);
    for (const [x, y, squash] of [
      [28, 67.6, 0.6],
      [44, 72, 1],
      [64, 72, 1],
      [80, 67.6, 0.6],
    ] as const) {
      piece('painted star', 'white', move(stretch(star(0, 0, 8, 7.4, 3.2), squash, 1), x, y));
    }
    piece('shine', 'white', stroke('31,52,0 37,46,3.6 46,42.6,0'));
  },
});
