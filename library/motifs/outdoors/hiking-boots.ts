import {
  defineMotif,
  ellipse,
  limb,
  petal,
  place,
  rectangle,
  spline,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// A pair of leather boots with red laces, the far one up on its toe.
export default defineMotif({
  title: 'Hiking Boots',
  tags: ['hike', 'trail', 'shoes', 'walking', 'backpacking', 'camping', 'mountain', 'laces'],
  sizeIn: 14,
  draw(piece) {
    for (const [side, pose] of [
      ['far', { x: 42, y: -22, turn: 15, scale: 0.94 }],
      ['near', { x: 0, y: 0 }],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece(
        `${side} tongue`,
        'brown',
        posed(unite(spline('6,3 22,1 30,-5 37,-4 38,10 44,23 56,32 40,36 20,20'), limb('4,8,3.4 -1,1'))),
      );
      const boot = piece(
        `${side} boot`,
        'tan',
        posed(spline('3,5! 16,7 33,1! 35,14 42,26 54,33 67,36 74,43 73,52! 40,55 1,53! -1,42 3,26')),
      );
      piece(
        `${side} heel and toe cap`,
        'bark',
        posed(spline('-4,30! 10,33 19,42 21,49! 52,49! 53,40 60,31! 82,36! 82,60! -4,60!')),
        boot,
      );
      piece(`${side} ankle panel`, 'moss', posed(spline('0,10! 24,7! 26,20 35,34! 29,38 22,35 13,27 0,24!')), boot);
      piece(`${side} collar`, 'forest', posed(limb('4,6,7.4 14,8.6,8 24,5,7')));
      piece(
        `${side} sole`,
        'char',
        posed(
          subtract(
            spline('-1,51! 40,53 75,48! 75,55 66,60 48,62 32,61! 28,58! 23,58! 22,62! -1,61!'),
            ...(
              [
                [6, 62],
                [14, 62],
                [40, 62.4],
                [48, 62.4],
                [56, 62],
                [64, 61],
                [71, 58.6],
              ] as const
            ).map(([x, y]) => rectangle(x - 1.3, y - 3.2, 2.6, 6)),
          ),
        ),
      );
      piece(`${side} welt`, 'sand', posed(limb('0,51.6,2.6 40,53.4 62,52 74.4,48.6')));
      piece(
        `${side} lace`,
        'scarlet',
        posed(
          unite(
            limb('37,7,1.9 29,11! 39,14.6! 32,20! 43.6,22! 38,28.6! 50,28! 46,34.4! 55,32'),
            subtract(petal(37, 7, -26, 14, 8), ellipse(45.4, 3, 3.4, 2, -26)),
            limb('37,7,1.9 45,10 49,17'),
          ),
        ),
      );
    }
  },
});
