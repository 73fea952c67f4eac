import { circle, defineMotif, limb, mirror, polygon, scallops, spline, star, stroke, unite } from '../../src/kit';

// A striped big top, its curtains tied back and its pennant flying.
export default defineMotif({
  title: 'Circus Tent',
  tags: ['big top', 'carnival', 'fair', 'nursery', 'stripes', 'party', 'show', 'child'],
  sizeIn: 14,
  draw(piece) {
    piece('flagpole', 'indigo', limb('0,22,1.8 0,1'));
    piece('pennant', 'scarlet', spline('.6,1! 8,1 15,4.6 24,3! 16,10 8,9.6 .6,11!'));
    const wall = piece('wall', 'parch', mirror(spline('-.1,50! 42,50! 43,70 48,88! 26,92.6 -.1,94!')));
    piece(
      'wall stripe',
      'red',
      mirror(unite(spline('16,50! 25,50! 26,72 29,95! 19,95! 17,72'), spline('33,50! 44,50! 50,94! 39,94! 35,72'))),
      wall,
    );
    piece('doorway', 'indigo', polygon('-12,56 12,56 17,93.4 -17,93.4'));
    piece('curtain', 'gold', mirror(spline('-.1,58! 15,58! 16,70 17.6,80! 20,93.6! 11,94! 12,87 14,81! 6,75')));
    piece('tieback', 'blue', mirror(limb('13,81,2.6 18.4,80')));
    const roof = piece('roof', 'white', mirror(spline('-.1,17! 10,29 27,41 47,50! 26,56 -.1,58!')));
    piece(
      'roof stripes',
      'scarlet',
      mirror(
        unite(
          spline('-.1,16! 2.6,36 7,60! -.1,60!'),
          spline('0,17! 12,38 34,58! 20,60! 8,38'),
          spline('0,16! 30,30 54,52! 43,53! 23,42 8,29'),
        ),
      ),
      roof,
    );
    piece(
      'valance',
      'blue',
      unite(
        stroke('-46,52,4 -26,57.6 0,59.6 26,57.6 46,52'),
        scallops('-42.6,55 -25,59.6 0,61.6 25,59.6 42.6,55', 11, 4.5),
      ),
    );
    piece('braid', 'gold', limb('-47,50,2.6 -26,55.6 0,57.6 26,55.6 47,50'));
    piece('finial', 'gold', circle(0, 17.6, 3.2));
    piece('sign', 'indigo', circle(0, 56, 7.6));
    piece('star', 'yellow', star(0, 56.2, 5, 6.2, 2.8));
  },
});
