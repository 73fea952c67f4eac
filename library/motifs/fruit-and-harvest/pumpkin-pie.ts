import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  move,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// One slice with a fluted crust and a swirl of cream, on a blue plate.
export default defineMotif({
  title: 'Pumpkin Pie',
  tags: ['thanksgiving', 'pie', 'slice', 'dessert', 'whipped cream', 'baking', 'fall', 'autumn'],
  sizeIn: 12,
  pack: '2027-11',
  draw(piece) {
    piece('plate edge', 'indigo', ellipse(52, 68, 52, 22.6));
    piece('plate', 'slate', ellipse(52, 65.6, 52, 22));
    piece('plate well', 'silver', ellipse(52, 66, 45, 17.4));
    piece('pastry', 'tan', soften(spline('9,52! 88,38! 93,42! 84,72! 10,73!'), 1.6));
    piece('cut filling', 'rust', soften(spline('8,50! 86,42! 80,66.6! 9,68.4!'), 1.2));
    piece('crust shade', 'tan', unite(scallops('57,21 75,27 90,41', 6, 6), stroke('55,24,8 73,30 87,44')));
    piece('fluted crust', 'sand', scallops('57,19.4 75,25.4 89.6,39', 6, 4.7));
    const top = piece('filling', 'orange', soften(spline('6,51.6! 54,23.6! 71,31 85,47.6!'), 0.8));
    piece('glaze', 'gold', stroke('16,49,0 30,43,4 42,34,0'), top);
    piece('cream shadow', 'rust', ellipse(57, 41, 16, 4.6));
    const cream = piece(
      'cream shade',
      'silver',
      spline('40,38 41,32 45,29.6! 46,24 51,21! 54,17 53,11! 61,15 63.6,22! 67,25 67,30! 70.6,34 68,40 55,43'),
    );
    piece(
      'whipped cream',
      'white',
      subtract(
        intersect(grow(cream, -0.5), move(cream, -1.6, -1.6)),
        stroke('47,32,0 57,33,2.4 69,28,3'),
        stroke('51,23,0 57,24.6,2 65,20.6,2.4'),
      ),
    );
  },
});
