import {
  circle,
  defineMotif,
  feathers,
  grow,
  leaf,
  limb,
  petal,
  place,
  radial,
  rim,
  scallops,
  soften,
  spline,
  star,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Mermaid',
  tags: ['siren', 'ocean', 'fantasy', 'fairy tale', 'girl', 'underwater', 'tail', 'teal'],
  sizeIn: 20,
  draw(piece) {
    const hair = piece(
      'long hair',
      'wine',
      unite(
        spline('31,9 38,2 48,3 55,12 64,17 62,28 50,31 37,27 31,26 27,27! 29.4,19'),
        limb('46,7,8 59,14,8 69,11,5 78,14,0'),
        stroke('52,17,9 65,23,9 76,21,6 86,27,0'),
        stroke('48,24,9 58,33,8 69,32,5 76,38,0'),
        stroke('47,27,7 52,37,5 60,42,0'),
      ),
    );
    piece(
      'hair wave',
      'scarlet',
      unite(
        stroke('43,4,2 51,10,3 59,14,2.6 69,11,0'),
        stroke('44,6,2 53,18,3 65,23,3.4 76,20.6,2 83,24,0'),
        stroke('44,8,2 49,23,3 58,32,3 70,32,0'),
      ),
      hair,
    );
    piece(
      'far arm',
      'tan',
      weld(unite(limb('35,27,4.6 28,35.6,3.6! 19,30,2.3'), limb('19,30,2.5 15.6,28.6,2.8 11,28.4,1.2')), 0.6),
    );
    piece('starfish', 'gold', place(soften(star(0, 0, 5, 6.6, 2.7), 0.5), { x: 14, y: 23.6, turn: -8 }));
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline(
            '37.6,18! 37.6,23 33.6,25.6 32,31 32.6,37 34.4,43 32,53! 45.6,53! 43.6,44 45,35 46.6,27 42.4,23.6 42.4,17!',
          ),
          spline('36,6.6 33.4,10 33.2,13 31.4,15.8! 33,16.6! 33.2,18.6 34.4,21 38,20.6 43,17 44,9'),
        ),
        0.3,
      ),
    );
    piece('waist shadow', 'rust', stroke('46,31,3 43.2,43,2.8 45.6,54,3'), body);
    piece('neck shadow', 'rust', spline('37,20.8! 40,20 43,17! 43,23!'), body);
    const fin = piece(
      'tail fin',
      'sea',
      spline('59,89! 63,78 73,71 83,62! 83,73 78,83 71,88! 81,88 89,94 94,103! 83,101 70,101 60,93!'),
    );
    piece(
      'fin ray',
      'aqua',
      unite(
        stroke('61,90,2 68,79,3 80,68,0'),
        stroke('61,90,2 72,84,2.4 80,75,0'),
        stroke('61,90,2 76,91,2.6 88,97,0'),
        stroke('61,90,2 70,96,2.8 85,99.6,0'),
      ),
      fin,
    );
    const tail = piece(
      'tail',
      'teal',
      spline('33,48! 27,57 23,69 27,81 39,90 52,93.4 61,92.6 69,89! 62,87.6 53,86 44,80 41,72 46,62 45.6,49! 39,52'),
    );
    piece('tail light', 'aqua', rim(tail, 3.6, -1));
    for (const [guide, count] of [
      ['33,57 42,59.6', 3],
      ['29.6,64 38.6,66.6', 3],
      ['29,73 37,72.6', 3],
      ['33,81 39.6,78.6', 2],
    ] as const) {
      const row = scallops(guide, count, 2.6);
      piece('row of scales', 'lime', weld(rim(grow(row, count === 2 ? 1.3 : 0.2), 0, -1.6), 0.3), tail);
    }
    piece(
      'waist frill',
      'lilac',
      unite(leaf(39, 53, -146, 11, 4.4), leaf(39, 53, -32, 11.6, 4.4), circle(39, 53, 1.4)),
    );
    piece(
      'shell top',
      'plum',
      unite(
        stroke('33,35,2 45,35.6,1.8'),
        feathers('33.4,37 33.5,37', 3, -122, -78, 7, 3),
        feathers('39,37.6 39.1,37.6', 4, -122, -58, 7.6, 3),
      ),
    );
    piece('shell light', 'lilac', unite(...[-116, -90, -64].map(degrees => leaf(39, 37, degrees, 6, 1.5))));
    const arm = piece(
      'near arm',
      'tan',
      weld(unite(limb('45,27.6,4.8 50.6,39,3.6! 52,50,2.3'), limb('52,50,2.4 53.4,53,2.8 56.4,56,1.1')), 0.6),
    );
    piece('arm highlight', 'cream', stroke('45.6,27,0 48.4,32,1.4 51,39,0'), arm);
    piece('front hair', 'scarlet', spline('31.6,10! 33,5 40,2 46,5 47,13 45,21 42,25! 41.6,17 39.6,11.6 36,8.6'));
    piece('closed eye', 'black', stroke('34.4,12.8,.5 36,13.8,.85 38.6,12.8,.3'));
    piece('lips', 'scarlet', spline('32.7,17.5! 35.2,17.4! 33.2,18.8'));
    piece(
      'hair flower',
      'yellow',
      place(unite(radial(petal(0, 0, 0, 3.4, 2.4), 5), circle(0, 0, 1.2)), { x: 44, y: 8.6 }),
    );
  },
});
