import { circle, defineMotif, leaf, limb, range, spline, stroke, unite } from '../../src/kit';

// Swirled frosting and a cherry, in a pleated paper case.
export default defineMotif({
  title: 'Cupcake',
  tags: ['cake', 'baking', 'dessert', 'birthday', 'frosting', 'cherry', 'sweet', 'food'],
  sizeIn: 10,
  draw(piece) {
    const paper = piece('paper case', 'sea', spline('15,62! 85,62! 75,98! 50,103 25,98!'));
    piece(
      'pleats',
      'aqua',
      unite(
        stroke('14,64,9 50,68 86,64'),
        ...range(5).map(pleat =>
          stroke(
            `${22 + pleat * 14},66,10 ${26 + pleat * 12},83,6.6 ${30 + pleat * 10},${101 - Math.abs(pleat - 2) * 1.6},1.6`,
          ),
        ),
      ),
      paper,
    );
    piece(
      'frosting',
      'coral',
      spline(
        '9,60 12,50 20,45! 22,35 32,29! 37,20 51,14 64,20 69,29! 78,34 81,44! 89,50 91,61 82,68 68,68 52,72 34,69 19,68',
      ),
    );
    piece('lower swirl', 'pink', spline('11,58 14,51 21,47.6! 40,53 62,51.6 81,46! 76,56 56,65 32,65.6 17,64.6'));
    piece('middle swirl', 'pink', spline('22.6,43! 25,35.6 33,31.6! 50,34.6 69,31! 63,41 44,47'));
    piece('top swirl', 'pink', spline('34.6,28! 39,21 51,16.4 62,21! 52,29'));
    piece('cherry', 'red', unite(circle(51, 12, 8.6), limb('52,6,1.8 55,-3 62,-8,2.4')));
    piece('cherry shine', 'pink', leaf(45.4, 13, -56, 8, 2.8, -1.2));
  },
});
