import { defineMotif, ellipse, limb, mirror, petal, place, soften, spline, unite, type Region } from '../../src/kit';

// A plump jar under a frilled cloth cap, with a strawberry on its label.
export default defineMotif({
  title: 'Jam Jar',
  tags: ['jam', 'jelly', 'preserves', 'canning', 'strawberry', 'homemade', 'pantry', 'county fair'],
  sizeIn: 10,
  pack: '2027-08',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: -6 });
    const jar = piece(
      'jar',
      'wine',
      tilted(mirror(spline('-.1,-30! 24,-30! 26,-20 34,-6 35,18 33,37 25,44 12,46.4 -.1,47!'))),
    );
    piece('jam light', 'red', tilted(spline('-22,-24! 16,-24! 25,-2 26,22 20,38 -4,42 -25,39 -31.6,20 -31,-5')), jar);
    piece('shine', 'parch', tilted(spline('-24,-6! -24.4,12 -24,32! -28.6,12')));
    piece('label', 'parch', tilted(ellipse(1, 17, 20, 21)));
    piece('strawberry', 'red', tilted(spline('2,9 11,9 13.6,17 8,28 0,33 -7,27 -11,16 -7,8.6')));
    piece(
      'hull',
      'moss',
      tilted(
        soften(
          spline('1,0! 5,0.6! 4,5! 13,5.6! 8,9.6! 9.6,15! 3.6,12! 0,17! -2.4,11.4! -9,13! -6,8.4! -9,4! 0.6,5!'),
          0.5,
        ),
      ),
    );
    piece(
      'cloth frill',
      'coral',
      tilted(
        spline('-25,-31! 25,-31! 33,-22 40,-14! 31,-10 23,-13 13,-7 2,-11 -10,-7 -21,-13 -31,-10 -40,-15! -33,-22'),
      ),
    );
    piece('cloth top', 'coral', tilted(spline('-26,-28! -28,-38 -19,-44 0,-46 19,-44 28,-38 26,-28! 0,-25')));
    piece('cloth light', 'parch', tilted(spline('-23,-37! -12,-42 6,-42.6! -10,-38.4')));
    piece(
      'ribbon',
      'moss',
      tilted(
        unite(
          limb('-26,-29.6,4.4 0,-25.6 26,-29.6'),
          petal(20, -28, -44, 20, 10),
          petal(20, -28, -162, 18, 9.6),
          limb('20,-28,3.4 24,-18 22,-7'),
          limb('20,-28,3.4 32,-25 41,-22'),
        ),
      ),
    );
  },
});
