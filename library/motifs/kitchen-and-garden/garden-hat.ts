import { circle, defineMotif, move, petal, place, radial, spline, unite, type Region } from '../../src/kit';

// A floppy straw hat with a trailing ribbon and a daisy in its band.
export default defineMotif({
  title: 'Garden Hat',
  tags: ['straw hat', 'sun hat', 'bonnet', 'gardening', 'derby', 'summer', 'ribbon', 'daisy'],
  sizeIn: 13,
  pack: '2027-05',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: -12 });
    piece(
      'brim shade',
      'tan',
      tilted(spline('-50,10 -38,-4 -14,-11 18,-11 40,-4 50,8 40,19 20,24 -2,29 -24,23 -42,20')),
    );
    piece(
      'brim',
      'yellow',
      tilted(spline('-49,8 -38,-4 -14,-11 6,-8! 22,8! 30,4 28,-8.6! 40,-4 48,7 38,16 19,19 -2,25.4 -24,19 -41,17')),
    );
    const crown = piece('crown shade', 'tan', tilted(spline('-23,4! -21,-16 -11,-27 4,-28.6 17,-22 23,-8 24,4! 0,11')));
    piece('crown', 'yellow', tilted(spline('-21,4! -19,-16 -10,-25.4 3,-26.6 12,-18 15,8!')), crown);
    piece(
      'ribbon tails',
      'teal',
      tilted(
        unite(
          spline('13,4! 21,3! 22,18 17,31 19,45! 14,41! 9,45! 8,31 13,17'),
          spline('17,4! 23,1! 31,14 34,27 43,37! 36,37! 34,42! 26,30 23,16'),
        ),
      ),
    );
    piece('hatband', 'teal', tilted(spline('-23,-6! 0,1 23.6,-6! 25,4! 0,12 -24.4,4!')));
    piece('daisy', 'white', tilted(move(unite(circle(0, 0, 5), radial(petal(0, 0, 0, 14, 7.4), 6)), 16, 1)));
    piece('daisy center', 'coral', tilted(circle(16, 1, 4.4)));
  },
});
