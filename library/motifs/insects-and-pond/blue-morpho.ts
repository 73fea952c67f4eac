import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  limb,
  petal,
  scallops,
  spline,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Blue Morpho',
  tags: ['butterfly', 'butterflies', 'insect', 'rainforest', 'tropical', 'flying', 'side view', 'blue', 'wings'],
  sizeIn: 12,
  draw(piece) {
    const farWing = piece('far wing', 'indigo', spline('30,58! 21,40 17,20 20,4 27,3 39,14 47,32 42,52'));
    piece('far wing blue', 'sea', feathers('31,57 32,57 33,57', 4, -108, -72, [44, 38], 10), grow(farWing, -1.6));
    const hindwing = piece(
      'hindwing',
      'black',
      unite(
        spline('32,61! 52,48 76,43 86,52 86,66 77,78 62,82 46,75'),
        scallops('81,49 84.6,59 81,71 71,78.6 59,79', 7, 4.4),
      ),
    );
    piece(
      'hindwing blue',
      'blue',
      unite(feathers('35,61 36,62 36,63', 4, -13, 24, [46, 36], 10), petal(36, 62, 2, 46, 10)),
      hindwing,
    );
    piece('hindwing shimmer', 'aqua', tufts('35,61 35,62 35,63', 4, -12, 26, 31, 4.6), hindwing);
    const forewing = piece('forewing', 'black', spline('30,60! 34,38 46,17 62,3 72,1 76,9 76,22 79,35 77,46! 54,55'));
    piece('forewing blue', 'blue', feathers('32,58 33,58 33,59', 5, -60, -22, [53, 44], 10, -1), grow(forewing, -1.5));
    piece('forewing shimmer', 'aqua', tufts('32,58 33,58 33,58.6', 4, -62, -24, 36, 5, -1, 4), grow(forewing, -1.5));
    piece(
      'wing spot',
      'white',
      unite(
        ...along('68,6 71.6,14 73,25 75.6,37', 5).map(({ x, y, t }) => circle(x, y, 1.7 - t * 0.6)),
        ...along('83,51 84.6,60 80.6,72 70,79.6', 4).map(({ x, y }) => circle(x, y, 1)),
      ),
    );
    piece(
      'legs and antennae',
      'black',
      unite(
        ...[
          '22,57,1.2 15,46,1.1 8,40,1.1 6,39.6,2.2',
          '22,58,1.2 12,52,1.1 4,50,1.1 2,50.4,2.2',
          '27,64,1.4 21,70,1.2! 21,77,1.1',
          '30,65,1.4 28,73,1.2! 30,80,1.1',
          '32,66,1.4 35,75,1.2! 40,80,1.1',
        ].map(limb),
      ),
    );
    piece(
      'body',
      'bark',
      weld(unite(circle(22.6, 59, 3.8), ellipse(30, 63, 7, 4.4, 28), limb('34,66,5 43,73,5.4 51,81,2.4')), 0.6),
    );
    piece('eye', 'black', circle(21.8, 58.6, 1.8));
  },
});
