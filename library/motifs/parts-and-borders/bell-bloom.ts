import { circle, defineMotif, limb, mirror, spline, stroke, turn, unite, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Bell Bloom',
  tags: ['bloom', 'flower', 'bellflower', 'bluebell', 'campanula', 'harebell', 'flower head', 'blue'],
  sizeIn: 5,
  draw(piece) {
    const nod = (shape: Region): Region => turn(shape, -18);
    piece('throat', 'indigo', nod(mirror(spline('-.1,54! 33,66! 31,79 23,90! 9,87 -.1,80!'))));
    piece(
      'stamens',
      'yellow',
      nod(
        weld(
          unite(
            mirror(unite(stroke('0,60,3 9,80,2.8 12,93,2.8'), circle(12, 94, 3.8))),
            stroke('0,60,3 0,99,2.8'),
            circle(0, 100, 4),
          ),
          0.6,
        ),
      ),
    );
    piece('bell', 'blue', nod(mirror(spline('-.1,14! 16,18 25,33 27,50 34,62 47,65! 37,74 24,74 14,66! -.1,66!'))));
    piece('front petal', 'mist', nod(mirror(spline('-.1,14! 10,30 12,50 16,65 11,77 -.1,86!'))));
    piece('petal vein', 'blue', nod(stroke('0,30,0 -0.6,56,3.6 0,78,0')));
    piece(
      'sepals',
      'moss',
      nod(
        weld(
          unite(mirror(spline('-.1,8! 13,11 24,20 30,32! 18,25 7,22! 4.6,30 -.1,37!')), limb('0,12,5.6 1,3,5 5,-3,5')),
          0.8,
        ),
      ),
    );
  },
});
