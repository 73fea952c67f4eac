import {
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  radial,
  scallops,
  spline,
  stretch,
  stroke,
  unite,
} from '../../src/kit';

// A footed cup in flowered china, with a gilt rim, a scrolled handle and a curl of steam.
export default defineMotif({
  title: 'Teacup',
  tags: ['tea', 'cup and saucer', 'china', 'afternoon tea', 'kitchen', 'tea party', 'cozy', 'mug', 'drink'],
  sizeIn: 10,
  draw(piece) {
    piece('saucer edge', 'gold', move(stretch(unite(circle(0, 0, 43), radial(circle(40, 0, 9), 16)), 1, 0.32), 46, 80));
    piece('saucer', 'pink', ellipse(46, 79, 42, 11.6));
    piece('handle', 'gold', limb('77,43,4 87,35,4 97,39,4.4 95,51,4 82,60,3.4 71,65,3 77,68,2.6'));
    const cup = piece('cup', 'wine', spline('10,34! 82,34! 78,48 73,63 58,75! 62,81! 46,85 30,81! 34,75! 19,63 14,48'));
    piece('flowered china', 'magenta', spline('6,32! 73,32! 70,51 62,67 46,74.6 30,73! 6,66!'), cup);
    piece(
      'gilt rim',
      'gold',
      unite(ellipse(46, 33, 38, 12), scallops('15,38.6 30,43.4 46,44.6 62,43.4 77,38.6', 9, 4.2)),
    );
    const inside = piece('inside', 'white', ellipse(46, 32.8, 34.6, 9.4));
    piece('tea', 'wine', ellipse(46, 37, 30, 8), inside);
    piece(
      'steam',
      'white',
      unite(stroke('39,19,0 35,11,4.4 41,2,4 39,-8,0'), stroke('52,18,0 50,12,3.4 56,5,3.2 55,-2,0')),
    );
  },
});
