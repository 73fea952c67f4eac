import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  petal,
  place,
  polar,
  radial,
  spline,
  unite,
} from '../../src/kit';

// Oval berries under a wiry, small-leaved vine, with one cut to show its four chambers.
export default defineMotif({
  title: 'Cranberries',
  tags: ['cranberry', 'berries', 'thanksgiving', 'bog', 'red berries', 'harvest', 'christmas', 'fruit'],
  sizeIn: 12,
  pack: '2027-11',
  draw(piece) {
    for (const [guide, fabric] of [
      ['48,50 36,28 12,16', 'forest'],
      ['52,50 62,24 88,10', 'moss'],
    ] as const) {
      const leaves = along(guide, 7)
        .slice(2)
        .flatMap(({ x, y, degrees, t }) =>
          t === 1
            ? [petal(x, y, degrees, 12, 6)]
            : [petal(x, y, degrees - 54, 13, 6), petal(x, y, degrees + 54, 13, 6)],
        );
      piece('leaves', fabric, unite(...leaves, limb(guide.replace(' ', ',2.2 '))));
      piece('vine', 'bark', limb(guide.replace(' ', ',1.6 ')));
    }
    piece('shadow between berries', 'brown', spline('30,58 50,48 72,56 74,80 40,86 20,76'));
    for (const [x, y, degrees] of [
      [50, 50, -60],
      [29, 59, 100],
      [72, 58, -30],
      [52, 71, 30],
      [17, 79, 140],
      [40, 87, 20],
    ] as const) {
      const berry = piece('berry shade', 'wine', ellipse(x, y, 13.6, 11.8, degrees));
      piece('berry', 'red', move(berry, -3.6, -4.4), grow(berry, -1.2));
      piece('shine', 'parch', leaf(x - 8, y - 1, -52, 9, 2.8, -1.2));
      piece('blossom end', 'brown', ellipse(...polar(x, y, 9.4, degrees), 1.3, 2, degrees));
    }
    piece('cut berry', 'wine', circle(72, 85, 13.6));
    piece('flesh', 'parch', circle(71.2, 84.4, 10.6));
    piece(
      'chamber',
      'wine',
      place(radial(spline('0,-1.8! 2,-5 2,-7.4 0,-8.6 -2,-7.4 -2,-5'), 4), { x: 71.2, y: 84.4, turn: 28 }),
    );
  },
});
