import { circle, defineMotif, ellipse, grow, limb, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Cat Silhouette',
  tags: ['black cat', 'kitty', 'halloween', 'pet', 'feline', 'sitting', 'profile'],
  sizeIn: 12,
  draw(piece) {
    const cat = piece(
      'cat',
      'black',
      weld(
        unite(
          spline(
            '35,12! 40,5 44,1! 46,8 46,15! 48,23 48,32 54,42 65,53 71,68 70,83 62,91! 42,91! 41,88 46,85.6! 42,78 40,68! 37.6,78 37,88 35,91! 26.6,91! 26.6,88 30,85.6! 29,72 25,58 23,47 26,37 26,32.6! 21,31 18.4,28 16.4,24.4! 19.4,21 21.6,16 25,13.4! 25.4,7 27.6,1.6! 32,6',
          ),
          limb('60,87,8 74,87,6.6 84,79,6 85,67,5.6 80,56,5.2 81,46,4.8 88,43,4.2'),
        ),
        0.8,
      ),
    );
    piece('haunch highlight', 'char', stroke('64,66,0 56,63,2.2 49,68,3 48,77,2 52,85,0'), cat);
    piece('collar', 'scarlet', stroke('24,37,3.4 36,36.4,3.4 50,31,3.4'), grow(cat, 0.5));
    piece('bell', 'gold', circle(27, 40.4, 2.6));
    piece('eye', 'yellow', spline('23,22! 25.4,18.6 31,18.6! 28.4,22.2'));
    piece('pupil', 'black', ellipse(26.4, 20.2, 0.9, 2.4));
  },
});
