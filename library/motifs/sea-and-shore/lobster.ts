import { circle, defineMotif, feathers, leaf, limb, mirror, range, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Lobster',
  tags: ['maine', 'new england', 'claws', 'shellfish', 'crustacean', 'seafood', 'crawfish', 'red'],
  sizeIn: 16,
  draw(piece) {
    piece('antenna', 'rust', mirror(stroke('2,30,1.6 4,16,1.4 9,3,1.3 20,-3,1.2 34,1,1.1 41,12,1')));
    piece(
      'set of legs',
      'rust',
      mirror(
        unite(
          ...[
            '6,46,2.8 17,47,2.4! 27,44,1.8! 32,47,0',
            '6,50,2.8 17,52.4,2.4! 26,52,1.8! 31,57,0',
            '6,54,2.8 15,58,2.4! 23,60,1.8! 26,66,0',
            '5,57,2.8 12,63,2.4! 18,67,1.8! 19,74,0',
          ].map(line => stroke(line)),
          stroke('5,44,3 5,59'),
        ),
      ),
    );
    piece('arm', 'wine', mirror(limb('6,43,4.6 17,39,5.4! 22,31,5')));
    piece('pincer', 'red', mirror(spline('20,22! 14,17 13,10 16,4! 17.6,11 22,17!')));
    const claws = piece(
      'claw',
      'scarlet',
      mirror(spline('22,35 29,31 32.6,21 29,9 20,2! 21.4,10 20.6,16 16.6,21 17,30')),
    );
    piece('claw shadow', 'wine', mirror(stroke('20,35,0 29,30,5 32,20,5 27,6,0')), claws);
    piece('claw highlight', 'coral', mirror(leaf(21, 30, -76, 17, 4, 0.6)));
    const fan = piece('tail fan', 'red', feathers('1,85 -1,85', 5, 35, 145, 15, 7));
    piece(
      'tail fan light',
      'coral',
      unite(...[35, 62, 90, 118, 145].map(degrees => leaf(0, 85, degrees, 13, 2.4))),
      fan,
    );
    piece('tail', 'wine', limb('0,58,15 0,72,13.4 0,83,9'));
    for (const index of range(5)) {
      const [y, half] = [61 + index * 5.2, 9.4 - index * 0.75];
      piece(
        'tail plate',
        'scarlet',
        mirror(
          spline(
            `-.1,${y + 1}! ${half / 2},${y + 0.6} ${half - 1},${y - 0.6}! ${half},${y + 3.6}! ${half / 2},${y + 4.6} -.1,${y + 5}!`,
          ),
        ),
      );
    }
    piece('eye', 'black', mirror(circle(4.4, 29.6, 1.7)));
    const shell = piece('shell', 'scarlet', mirror(spline('-.1,22! 3,30 7.4,36 9.8,47 8.6,58! 4,60 -.1,60.4!')));
    piece('shell shadow', 'wine', rim(shell, -2, 0));
    piece('shell groove', 'wine', stroke('-9,39,0 -5,42,1.4 0,43.6,1.5 5,42,1.4 9,39,0'), shell);
    piece('shell highlight', 'coral', unite(leaf(-4, 46, 90, 12, 3.4, 0.6), leaf(-3, 39.6, -76, 10, 2.6)));
  },
});
