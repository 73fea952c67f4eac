import {
  circle,
  defineMotif,
  flip,
  leaf,
  mirror,
  petal,
  place,
  radial,
  soften,
  spline,
  star,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Floral Corner',
  tags: ['corner', 'border', 'flowers', 'floral', 'spray', 'frame', 'rose', 'wedding', 'garden'],
  sizeIn: 10,
  draw(piece) {
    const both = (shape: Region): Region => unite(shape, turn(flip(shape), -90));
    for (const [x, y, degrees, length, width] of [
      [33, 14, -19, 27, 12],
      [34, 27, 26, 27, 12],
      [68, 17, 30, 21, 9.4],
    ] as const) {
      const blade = piece('leaf', 'moss', both(leaf(x, y, degrees, length, width, -1)));
      piece(
        'leaf shade',
        'forest',
        both(place(spline(`0,0! ${length / 2},-1 ${length},0! ${length},8! 0,8!`), { x, y, turn: degrees })),
        blade,
      );
    }
    piece('bud', 'coral', both(leaf(86, 7.6, -10, 15, 8)));
    const sepals = spline('82,8.4! 85,4.4 91,2! 88.6,6! 93,6.6! 89,8.6! 93,11.4! 86.6,11.4');
    piece('stems', 'forest', both(unite(stroke('20,20,2.4 44,20,2.2 64,14,2 85,8,1.8'), sepals)));
    const blossom = (shape: Region): Region => both(place(shape, { x: 65, y: 13, turn: 20 }));
    piece('small flower', 'blue', blossom(unite(circle(0, 0, 4), radial(petal(0, 0, 0, 11, 9), 5))));
    piece('small flower center', 'yellow', blossom(soften(star(0, 0, 5, 5.4, 2.8), 0.8)));
    const petals = (length: number, degrees: number): Region =>
      place(unite(circle(0, 0, 10), radial(mirror(spline('-.1,0! 9,-9 11,-17 6,-22 -.1,-21!')), 5)), {
        x: 23,
        y: 23,
        turn: degrees,
        scale: length / 22,
      });
    piece('outer petals', 'magenta', petals(21, -45));
    piece('middle petals', 'pink', petals(16, -9));
    piece('inner petals', 'coral', petals(10.6, -45));
    piece('flower eye', 'wine', circle(23, 23, 6));
    piece('stamens', 'yellow', unite(circle(23, 23, 3), radial(circle(26, 23, 1.5), 7, 23, 23)));
  },
});
