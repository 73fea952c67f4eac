import {
  along,
  circle,
  defineMotif,
  ellipse,
  limb,
  place,
  scallops,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Monarch Caterpillar',
  tags: ['larva', 'inchworm', 'insect', 'bug', 'milkweed', 'stripes', 'garden', 'leaf', 'spring', 'nursery'],
  sizeIn: 12,
  draw(piece) {
    const blade = piece(
      'nibbled leaf',
      'forest',
      subtract(spline('4,60! 20,51 46,49 76,52 102,62! 80,76 50,82 22,76'), scallops('72,79 78,73 86,74', 3, 5)),
    );
    piece('leaf highlight', 'green', spline('0,60! 50,65 104,62! 90,90! 10,90!'), blade);
    piece(
      'stem and veins',
      'lime',
      unite(
        ...[
          '-5,57,3 10,61,2.6 50,65,2.2 96,62.4,0.5',
          '18,62,1.6 26,70,1.4 36,76,0.4',
          '38,64,1.6 46,72,1.4 56,78,0.4',
          '58,65,1.6 63,70,1.4 69,73,0.4',
        ].map(stroke),
      ),
    );
    const spine = '12,49 24,48 34,38 45,31 56,37 64,46 75,44 82,33 85,24';
    const segments = along(spine, 13);
    piece(
      'feet and feelers',
      'black',
      unite(
        ...segments
          .slice(0, -1)
          .filter((_, index) => index < 3 || index > 6)
          .map(({ x, y, degrees }) => place(limb('0,0,5 0,9.6,3'), { x, y, turn: degrees })),
        ...['83,21,2.4 78,11,1.8 71,7,1.2', '86,20,2.4 88,9,1.8 94,3,1.2', '12,47,2.2 7,39,1.6 1,37,1.2'].map(limb),
        stroke(segments.map(({ x, y }) => [x, y, 6])),
      ),
    );
    const body = piece('body', 'yellow', scallops(spine, 13, 7.8));
    const rings = (width: number): Region =>
      unite(
        ...segments.slice(0, -1).map(({ x, y, degrees }) =>
          place(
            stroke([
              [0.6, -8.4, width],
              [-0.6, 0, width],
              [0.6, 8.4, width],
            ]),
            { x, y, turn: degrees },
          ),
        ),
      );
    piece('white band', 'white', rings(4.8), body);
    piece('black band', 'black', rings(2.2), body);
    piece('head', 'black', ellipse(87, 22, 7.6, 7.2));
    piece('face marking', 'yellow', stroke('83,16.6,0.5 82.6,22,1.8 87,27,0.5'));
    piece('eye', 'white', circle(89.6, 20.6, 2.2));
    piece('pupil', 'black', circle(90.1, 20.6, 1.3));
  },
});
