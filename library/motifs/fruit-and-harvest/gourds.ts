import { defineMotif, ellipse, grow, leaf, limb, mirror, move, spline, stroke, unite, weld } from '../../src/kit';

// A speckled swan gourd, a two-tone pear gourd and a squat striped dumpling.
export default defineMotif({
  title: 'Gourds',
  tags: ['squash', 'gourd', 'ornamental', 'harvest', 'thanksgiving', 'fall', 'autumn'],
  sizeIn: 14,
  pack: '2027-11',
  draw(piece) {
    piece('swan stem', 'bark', stroke('12,26,3.4 10,33,2.4 13,39,2'));
    const swan = piece(
      'swan gourd',
      'forest',
      weld(
        unite(
          spline('38,38 54,46 60,64 52,80 34,84 18,76 14,60 22,45'),
          limb('38,50,20 40,28,13 36,11,11 24,6,10.6 14,13,11 12,24,8'),
        ),
        5,
      ),
    );
    piece('swan light', 'green', move(swan, -4, -2), grow(swan, -1.2));
    piece(
      'swan stripe',
      'lime',
      unite(
        stroke('37,33,0 27,50,4 21,62,4 24,75,0'),
        stroke('39,37,0 36,56,4.6 37,74,0'),
        stroke('13,17,0 19,7.6,2.8 31,7,0'),
      ),
    );
    piece('pear stem', 'bark', stroke('79,27,4.6 81,19,3 87,14,3'));
    const pear = piece(
      'pear gourd',
      'gold',
      spline('79,24 86,30 85,46 94,62 95,78 84,89 68,89 57,78 58,62 69,46 71,30'),
    );
    piece('pear light', 'yellow', move(pear, -5, -1), grow(pear, -1.2));
    piece(
      'green end',
      'forest',
      spline('52,68! 61,70! 66,62! 69,72! 75,63! 79,73! 85,64! 88,72! 98,64! 98,94! 52,94!'),
      pear,
    );
    piece('pear stripe', 'lime', unite(leaf(75, 71, 88, 17, 3), leaf(86, 72, 102, 15, 3, -1)));
    const lobes = unite(
      ellipse(26, 85, 12, 14, 10),
      ellipse(58, 85, 12, 14, -10),
      ellipse(35, 86, 12, 16),
      ellipse(49, 86, 12, 16),
    );
    piece('dumpling shade', 'sand', lobes);
    piece('dumpling gourd', 'parch', move(lobes, -2, -3), grow(lobes, -1));
    piece(
      'dumpling stripes',
      'orange',
      mirror(
        unite(
          stroke('42,74,2 42,88,6 42,102,2'),
          stroke('42,74,2 51,79,4 54,89,5 51,102,1.6'),
          stroke('42,74,2 57,74.6,3 65,83,4.4 64,97,1.6'),
        ),
        42,
      ),
      lobes,
    );
    piece('dumpling stem', 'bark', spline('36,76! 40,72 40,64! 45,63! 45,71 48,76! 42,77.6'));
  },
});
