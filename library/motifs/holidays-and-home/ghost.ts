import { defineMotif, ellipse, grow, intersect, move, soften, spline, stroke, subtract, unite } from '../../src/kit';

// A friendly sheet ghost swoops by with its arms flung wide.
export default defineMotif({
  title: 'Ghost',
  tags: ['halloween', 'boo', 'spooky', 'spirit', 'trick or treat', 'friendly ghost', 'october'],
  sizeIn: 12,
  pack: '2027-10',
  draw(piece) {
    const sheet = piece(
      'sheet shade',
      'mist',
      spline(
        '42,2 56,6 63,18 67,29 75,27 84,21 89,25 84,38 74,50 76,63 85,73 99,75! 90,83 78,83! 80,90 85,95! 71,94 60,87! 58,93 60,99! 48,94 40,85! 36,88 35,93! 27,80 23,60 12,53 3,41 6,36 15,38 22,37 23,22 29,8',
      ),
    );
    piece(
      'sheet',
      'white',
      soften(
        subtract(
          intersect(grow(sheet, -1.2), move(sheet, -3.6, -2)),
          stroke('35,58,0 37,74,4 42,88,6'),
          stroke('49,58,0 53,75,5 63,90,7'),
          stroke('62,48,0 66,68,4.6 80,85,6'),
        ),
        0.5,
      ),
    );
    piece('eye', 'black', unite(ellipse(34.6, 25, 3.8, 6, -8), ellipse(49, 22.6, 3.8, 6, -8)));
    piece('cheek', 'pink', unite(ellipse(30.6, 35.6, 3.8, 2.8, -10), ellipse(55.4, 31.6, 3.8, 2.8, -10)));
    piece('mouth', 'black', spline('39,36.6 43,35 47.4,35.4 48,42 44.6,47 40.6,43.4'));
  },
});
