import {
  circle,
  defineMotif,
  leaf,
  limb,
  place,
  polygon,
  rim,
  scallops,
  soften,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Stegosaurus',
  tags: ['dinosaur', 'dino', 'plates', 'spikes', 'prehistoric', 'jurassic', 'herbivore', 'kids'],
  sizeIn: 18,
  draw(piece) {
    const plate = soften(polygon('-3,4 -6.4,-7 0,-17 6.4,-8 3.4,4'), 1);
    for (const [x, y, turn, scale] of [
      [26, 38, -44, 0.55],
      [35, 28, -34, 0.85],
      [48, 21, -12, 1.05],
      [63, 21, 14, 1.05],
      [76, 28, 30, 0.85],
      [87, 35, 18, 0.55],
    ] as const)
      piece('far plate', 'wine', place(plate, { x, y, turn, scale }));
    for (const [x, y, turn, scale] of [
      [21, 42, -28, 0.42],
      [30, 34, -44, 0.68],
      [41, 25, -25, 0.95],
      [55.6, 21, 0, 1.12],
      [69.6, 25, 24, 0.95],
      [81.6, 33, 28, 0.68],
    ] as const) {
      piece('near plate', 'orange', place(plate, { x, y, turn, scale }));
      if (scale > 0.5) piece('plate glow', 'yellow', place(leaf(0, 2, -90, 14, 4.6), { x, y, turn, scale }));
    }
    piece(
      'tail spikes',
      'gold',
      unite(
        limb('97,37.6,4 95,29,2.8 95,21,0'),
        limb('102.4,34.6,3.6 101,26,2.6 103,18,0'),
        limb('97,38.6,4 104,43,2.8 112,44,0'),
        limb('102.4,34.6,3.6 109,36,2.4 116,34,0'),
        stroke('97,38,2 103,34,2'),
      ),
    );
    piece('far foreleg', 'forest', spline('32,48! 42,52! 36,60 34,68! 25,68! 28,63 29,56'));
    piece('far hind leg', 'forest', spline('55,48! 68,50! 62,60 62,68! 51,68! 54,63 53,56'));
    const body = piece(
      'body',
      'moss',
      spline(
        '1,47 4,43 11,40.6 18,42 26,37 36,26 48,20 60,19.6 72,25 84,34 94,36 101,33 108,28! 104,36 95,43 84,46 72,51 58,56 42,56 30,52 20,50 12,51 4,51',
      ),
    );
    piece(
      'back',
      'fern',
      unite(
        spline('18,40! 34,18 70,14 90,30 108,26! 96,38 84,37 70,31 54,26 40,30 28,40'),
        tufts('30,35 41,27 55,24 70,29 85,36', 8, 70, 105, 10, 5),
      ),
      body,
    );
    piece('belly', 'lime', spline('0,48.6! 10,48 20,47 32,48 46,51 62,49 82,42.6 96,41! 90,60! 0,60!'), body);
    for (const [name, outline, x] of [
      ['foreleg', '36,45 41,41 46,45 47,54 45,62 46,70! 35,70! 37.6,64 38,56', 37.2],
      ['hind leg', '59,39 66,33 74,38 75,48 73,56 76,63 76,70! 64,70! 66.6,64 63,57 59,49', 66.4],
    ] as const) {
      const leg = piece(name, 'olive', spline(outline));
      piece(`${name} shadow`, 'forest', rim(leg, -2, 0));
      piece('toenails', 'yellow', scallops(`${x},69.7 ${x + 5},69.7`, 3, 1.7), leg);
    }
    piece('eye', 'forest', circle(9.4, 44.6, 1.4));
    piece('smile', 'forest', stroke('1.4,48.4,.9 6,48.8,1 10.6,47.6,.5'), body);
  },
});
