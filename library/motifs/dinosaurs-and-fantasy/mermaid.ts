import {
  circle,
  defineMotif,
  feathers,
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
      'indigo',
      unite(
        spline('30,10 35,2.6 45,1 55,6 64,16 62,30 52,41 42,38 35,29 29,30 23,27! 27,25 28.6,19'),
        stroke('46,6,5 60,11,9 71,9,5.6 81,13,0'),
        stroke('54,16,10 67,22,10 78,20,6.4 89,26,0'),
        stroke('52,25,10 62,33,9 73,32,5.6 82,38,0'),
        stroke('49,33,9 56,42,6 65,43,3.4 70,48,0'),
      ),
    );
    piece(
      'hair wave',
      'blue',
      unite(
        stroke('44,4,2 52,7,2.6 61,10.6,2.6 74,9,0'),
        stroke('46,5,2 56,15,2.6 67,22,3 78,19.6,2 85,23,0'),
        stroke('46,5,2 52,23,2.6 62,32.6,3 76,33,0'),
        stroke('50,18,1.4 51,33,2.4 57,41.6,2.2 65,43,0'),
      ),
      hair,
    );
    const farArm = weld(
      unite(
        limb('35,29,4.4 31,35,4 26.6,39.4,3! 22,36.4,3 16.6,32,1.9'),
        spline('17.6,31.4! 15.6,29 13.6,28! 14,30 11,30 8,28.8! 10,31.6 13.6,33 17,33.6!'),
      ),
      0.5,
    );
    piece('far arm', 'dawn', farArm);
    piece('far arm shadow', 'tan', stroke('35,34,3 27,41,2.2! 21,37.6,1.6 16,33.4,0'), farArm);
    piece('starfish', 'orange', place(soften(star(0, 0, 5, 6.6, 2.5), 0.5), { x: 12, y: 25, turn: -8 }));
    const body = piece(
      'body',
      'dawn',
      unite(
        weld(
          unite(
            spline(
              '37.6,18! 38,23.6 34,26.4 32,30.6 29.6,35 31.4,39 33,45 30,55! 45,56! 42.6,49 41.6,44 44,37 46.6,29 44,25 42.2,23 42.6,17!',
            ),
            limb('44,29,5.6 51,24.6,4.2 58,18.6,3! 53.6,14.6,3.2 46,11,2'),
          ),
          0.7,
        ),
        spline('36,6 33.2,9.6 33,12.6 31.4,15.6! 32.9,16.5! 33.2,18.8 34.2,21 38,20.6 43,17 44,9'),
      ),
    );
    piece('side shadow', 'tan', stroke('57,21.6,0 47.6,29.6,2 43.6,37,3 41,44,2.6 44,55,4'), body);
    piece('neck shadow', 'tan', spline('37.4,20.8! 40,19.8 43,17! 42.6,23.6!'), body);
    const fin = piece(
      'tail fin',
      'sea',
      spline('61,89! 65,79 74,73 80,68 83,61! 84,72 80,82 72,88! 81,87.6 88,93 91,99 96,103! 85,102.6 72,100 62,93!'),
    );
    piece(
      'fin ray',
      'aqua',
      unite(
        stroke('63,90,2 69,80,2.6 81,70,0'),
        stroke('63,90,2 73,84,2.2 81,76,0'),
        stroke('63,90,2 77,90.6,2.4 88,97,0'),
        stroke('63,90,2 72,96,2.6 87,100.6,0'),
      ),
      fin,
    );
    const tail = piece(
      'tail',
      'teal',
      spline(
        '31.6,50! 26.6,58 23.6,69 27.6,81 39,90 52,93.4 62,92.6 70,89! 62,87.6 53,86 44,80.6 41,73 45.6,62 43.6,52! 38,53',
      ),
    );
    piece('tail light', 'aqua', rim(tail, 3.2, -1));
    for (const [x, y, degrees, size] of [
      [43, 86, -62, 0.62],
      [36.6, 80, -38, 0.8],
      [33.6, 71.6, 0, 0.92],
      [35.6, 62, 16, 1],
    ] as const)
      piece(
        'row of scales',
        'lime',
        place(rim(scallops('-4.6,0 4.6,0', 3, 3.1), 0, -2.2), { x, y, turn: degrees, scale: size }),
        tail,
      );
    piece(
      'waist frill',
      'gold',
      unite(leaf(37, 54, -152, 11, 4.2, -1), leaf(37, 54, -18, 12, 4.2, 1), circle(37, 54, 1.5)),
    );
    piece(
      'shell top',
      'scarlet',
      unite(
        stroke('31,36.4,2 44,37,1.6'),
        feathers('31.6,38.6 31.7,38.6', 2, -108, -80, 7, 3.4),
        feathers('36.4,39.4 36.5,39.4', 4, -124, -56, 7.6, 3.2),
      ),
    );
    piece('front hair', 'indigo', spline('31.4,10.6! 33,4.6 40,1.6 47,4 49,12 46,17 42,20! 41.4,16 39.6,11 36,8.2'));
    piece('hair shine', 'blue', stroke('34,6,0 39,5.4,2 44.6,10,2.4 44,18,0'));
    piece('closed eye', 'black', stroke('34.2,12.8,.5 35.8,13.6,.8 38,12.6,.3'));
    piece('lips', 'scarlet', spline('32.6,17.4! 35,17.3! 33.1,18.7'));
    piece(
      'hair flower',
      'coral',
      place(unite(radial(petal(0, 0, 0, 3.4, 2.4), 5), circle(0, 0, 1.2)), { x: 46.4, y: 9.6 }),
    );
  },
});
