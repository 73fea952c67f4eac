import { defineMotif, leaf, spline, stroke, unite, weld } from '../../src/kit';

// Two broad leaves and a new one unfurl from a mound of earth.
export default defineMotif({
  title: 'Seedling',
  tags: ['sprout', 'shoot', 'plant', 'garden', 'grow', 'spring', 'earth day', 'new life'],
  sizeIn: 10,
  pack: '2027-04',
  scenery: ['soil', 'soil light'],
  draw(piece) {
    piece('soil', 'brown', spline('18,95! 26,86 38,81 50,79 63,82 74,87 82,95! 66,98 50,99 32,98'));
    piece('new leaf', 'lime', leaf(51, 42, -98, 30, 13, -3));
    const left = piece('left leaf', 'forest', spline('44,49! 38,34 22,27 3,30! 10,43 25,53'));
    piece('left leaf light', 'green', spline('46,50! 26,39 2,30! 14,18 42,26'), left);
    const right = piece('right leaf', 'forest', spline('57,39! 60,22 76,11 98,10! 93,28 77,41'));
    piece('right leaf light', 'green', spline('55,41! 76,25 99,9! 76,2 54,18'), right);
    piece(
      'stem',
      'lime',
      weld(
        unite(
          stroke('49,88,6 47,73,5.2 50,56,4.6 51,40,3'),
          stroke('49,60,4 43,49,3.4 27,39.6,2.4 11,33,0'),
          stroke('50,54,4 57,40,3.6 75,26,2.6 91,15,0'),
        ),
        1,
      ),
    );
    piece('soil light', 'bark', spline('27,92! 32,86 39,86! 46,83 54,85.6! 62,85 69,91! 58,91 49,94 38,92'));
  },
});
