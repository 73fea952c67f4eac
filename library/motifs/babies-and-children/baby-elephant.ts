import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  move,
  place,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// A calf stepping out, with a heart tossed from her trunk. The shadow shows between the pieces laid over it.
export default defineMotif({
  title: 'Baby Elephant',
  tags: ['calf', 'nursery', 'baby shower', 'safari', 'jungle', 'animal', 'heart', 'trunk', 'baby boy', 'baby girl'],
  sizeIn: 12,
  draw(piece) {
    const body = spline(
      '16,60 25,49 42,46 60,52 64,66 61,78 60,88 61,95! 53,96.4 45,95! 44.6,82! 34,81! 29,88 26,96! 18,95 11,91! 14.6,80 14,70',
    );
    const head = soften(
      spline(
        '42,30 54,21 68,23 76,33 80.6,41 86,40.6 87.6,34 85,26! 93,22.6! 96.6,34 93.6,48 84,55.6 74,55.4 68,53! 69.4,57.4 73,60! 65,64 52,62 42,52',
      ),
      0.7,
    );
    const ear = spline('51,30 44,21 31,17.6 20,24 18.6,36 24,44 28,54 38,59 47,53 50.6,42');
    piece(
      'shadow and far legs',
      'slate',
      unite(
        body,
        head,
        move(ear, 1.4, 1.4),
        spline('58,24 64,16 74,14.6 80,22 78,33 72,38'),
        soften(spline('56,67! 65,70 72,77 77,86! 72,90.6 66,92.6! 62,85 54,80!'), 1.4),
        soften(spline('26,76! 47,76! 46,83! 41.6,84! 42.6,93.6! 36,94.6 30,93.6!'), 1),
        stroke('18,60,3.4 10,62,2.4 5.6,57,2'),
        leaf(6, 58.6, -108, 10, 5.6),
      ),
    );
    piece(
      'body',
      'mist',
      soften(
        subtract(
          body,
          move(head, -1, 3.6),
          move(ear, 0, 3),
          spline('29,75! 35,79.4 44.6,80! 44.6,84! 33,84! 32,80'),
          scallops('50,95.6 58.6,95', 3, 2),
          scallops('16.4,93.6 24.4,95.4', 3, 2),
        ),
        0.3,
      ),
    );
    piece(
      'head',
      'mist',
      subtract(
        head,
        stroke('81,38,2.6 80,47,0'),
        stroke('85.4,39,2.4 90,45,0'),
        stroke('86,34,2.2 93,34,0'),
        move(ear, 1.6, 1),
      ),
    );
    piece('ear', 'silver', ear);
    piece(
      'inner ear',
      'pink',
      spline('47.4,33 42,25.6 32,22.6 24.6,27 23.6,35 28.6,42 32,50.6 38.6,53.6 44.6,49 47,41'),
    );
    piece('cheek', 'pink', ellipse(61, 51, 4.8, 4));
    piece('eye', 'indigo', subtract(ellipse(66.4, 40.4, 3, 3.7), circle(67.2, 39.2, 1)));
    piece(
      'heart',
      'pink',
      place(mirror(spline('-.1,-3.6! 2.8,-7 7,-6.4 8.4,-2 5.4,3.6 -.1,8!')), { x: 87, y: 10, turn: 10 }),
    );
  },
});
