import { defineMotif, ellipse, grow, limb, mirror, move, rim, spline, stroke, unite } from '../../src/kit';

// A stout mug of chocolate, topped with whipped cream and a cinnamon stick.
export default defineMotif({
  title: 'Mug of Cocoa',
  tags: ['hot chocolate', 'cup', 'coffee', 'drink', 'whipped cream', 'cinnamon', 'cozy', 'winter', 'kitchen'],
  sizeIn: 10,
  pack: '2027-02',
  draw(piece) {
    piece('saucer', 'indigo', ellipse(46, 91, 44, 10));
    piece('saucer glaze', 'aqua', ellipse(46, 89.4, 41, 7.4));
    const handle = piece('handle', 'sea', limb('72,50,7 86,47,6.4 93,57,6.4 86,71,6 68,78,6.4'));
    piece('handle light', 'sky', stroke('79,47,0 87,47.4,2 92.6,56,0'), handle);
    const mug = piece('mug', 'sea', spline('15,40! 77,40! 76,62 71,81 62,91 46,93 30,91 21,81 16,62'));
    piece('mug shadow', 'steel', rim(mug, -8, -3));
    piece('mug shine', 'sky', stroke('21,52,0 22.6,65,3.4 28,81,0'));
    piece('rim', 'parch', ellipse(46, 40, 32, 10));
    piece('cocoa', 'brown', ellipse(46, 40.4, 28.4, 7.2));
    const stick = piece('cinnamon stick', 'rust', stroke('62,40,6 76,10,6'));
    piece('cinnamon curl', 'brown', stroke('63,39,1.5 77,9,1.5'), stick);
    const cream = piece(
      'cream shadow',
      'sand',
      spline('24,39 25,32 30,28! 32,21 38,17! 42,12 43,5! 51,9 55,17! 60,21 61,27! 67,32 67,40 56,43.6 38,43.6'),
    );
    piece(
      'whipped cream',
      'white',
      unite(
        stroke('25,35,7 38,38,8 54,35,7 64,29,0'),
        stroke('31,25,7 41,26,8 51,23,6 57,18,0'),
        stroke('38,17,2 46,14,7 44,5,2'),
      ),
      cream,
    );
    const heart = move(mirror(spline('-.1,-5! 4,-10 10,-9.4 12,-3 7,5.6 -.1,12!')), 45, 69);
    piece('heart outline', 'parch', grow(heart, 2.2));
    piece('heart', 'red', heart);
    piece(
      'steam',
      'mist',
      unite(stroke('19,30,0 14,22,3 19,13,3 16,3,0'), stroke('27,17,0 26,11,2.4 31,5,2.4 30,-2,0')),
    );
  },
});
