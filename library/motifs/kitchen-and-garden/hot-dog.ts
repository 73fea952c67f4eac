import { defineMotif, intersect, limb, move, place, spline, type Region } from '../../src/kit';

// A curved frank in a soft bun, with a ribbon of mustard.
export default defineMotif({
  title: 'Hotdog',
  tags: ['frankfurter', 'sausage', 'cookout', 'picnic', 'ballpark', 'summer', 'mustard', 'food'],
  sizeIn: 12,
  pack: '2027-07',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: -22 });
    const back = piece('back bun', 'tan', tilted(limb('-29,-13,22 0,-11,25 29,-13,22')));
    piece('bun crumb', 'cream', tilted(limb('-28,-8,19 0,-6,22 28,-8,19')), back);
    const frank = piece('frank shade', 'wine', tilted(limb('-43,-5,18 -22,0 0,1.4 22,0 43,-5')));
    piece('frank', 'red', intersect(frank, move(frank, -1, -3.6)));
    piece(
      'front bun',
      'tan',
      tilted(spline('-41,9 -34,3.4 -18,6 0,7 18,6 34,3.4 41,9 36,21 18,27 0,28 -18,27 -36,21')),
    );
    piece('bun shine', 'cream', tilted(spline('-34,9! -16,11 14,11.6! -8,16 -24,15')));
    piece(
      'mustard',
      'yellow',
      tilted(limb('-37,-6,3 -30,-7,4.2 -22,-1 -13,-5.6 -4,0.6 5,-5.2 14,0 22,-6.4 30,-3 38,-8,3')),
    );
  },
});
