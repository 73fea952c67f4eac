import {
  along,
  defineMotif,
  limb,
  place,
  rim,
  scallops,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Monarch Caterpillar',
  tags: ['larva', 'inchworm', 'insect', 'bug', 'milkweed', 'stripes', 'garden', 'leaf', 'spring', 'nursery'],
  sizeIn: 12,
  scenery: ['nibbled leaf', 'leaf highlight', 'stem and veins'],
  draw(piece) {
    const blade = piece(
      'nibbled leaf',
      'forest',
      subtract(spline('4,66! 14,48 40,36 72,38 103,58! 82,76 52,85 22,81'), scallops('74,80 80,74 88,73', 3, 5)),
    );
    piece('leaf highlight', 'moss', spline('0,66! 50,62 104,58! 90,92! 10,92!'), blade);
    piece(
      'stem and veins',
      'lime',
      unite(
        ...[
          '-5,70,3.2 10,65.6,2.8 50,62,2.2 98,58.4,0.5',
          '15,65,1.6 24,73,1.4 36,78,0.4',
          '34,63,1.6 44,72,1.4 57,78,0.4',
          '54,62,1.6 61,68,1.4 70,72,0.4',
          '44,62,1.6 52,55,1.4 62,51,0.4',
          '64,61,1.6 72,54,1.4 82,52,0.4',
        ].map(stroke),
      ),
    );
    const spine = '11,51 23,44 37,37 52,36 66,34 77,26 87,24';
    const segments = along(spine, 11).map(({ x, y, degrees }) => ({ x, y, turn: degrees }));
    const onSegments = (shape: Region, from: number, to: number): Region =>
      unite(...segments.slice(from, to).map(pose => place(shape, pose)));
    piece(
      'feet and feelers',
      'black',
      unite(
        onSegments(limb('0,0,6 0,7,4.6 0.6,10,3'), 0, 7),
        onSegments(stroke('0,0,4 0,9,2.6 2.6,12.6,0.6'), 7, 10),
        ...[
          '81,21,2.6 80,12,1.8 74,5,1.2',
          '83,21,2.6 88,11,1.8 97,7,1.2',
          '14,47,2.4 8,39,1.6 2,37,1.2',
          '15,46,2.4 13,37,1.6 9,32,1.2',
        ].map(limb),
        stroke(segments.map(({ x, y }) => [x, y, 8])),
      ),
    );
    const body = piece('body', 'white', weld(scallops(spine, 11, 8), 2));
    piece('belly shadow', 'silver', rim(body, -1, -3.6));
    piece('yellow band', 'yellow', onSegments(stroke('1,-9,5.6 -0.8,0,5.4 1,9,4.6'), 0, 10), body);
    piece('black band', 'black', onSegments(stroke('1,-9,2.8 -0.8,0,2.2 1,9,1.4'), 0, 10), body);
    const head = piece('head', 'black', spline('86,17 93,18 97.6,25 96,32 90,33.6 85,27'));
    piece(
      'face stripe',
      'yellow',
      unite(stroke('89,18.6,0.6 88,25,2 91,32,0.6'), stroke('93,21,0.6 92.6,25.6,1.8 95,30,0.6')),
      head,
    );
  },
});
