import {
  defineMotif,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  place,
  rectangle,
  spline,
  turn,
  unite,
} from '../../src/kit';

// Six broad stripes wind up a cane tied with a green bow.
export default defineMotif({
  title: 'Candy Cane',
  tags: ['christmas', 'peppermint', 'candy', 'sweets', 'stripes', 'bow', 'holiday'],
  sizeIn: 12,
  pack: '2027-12',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, 16));
      return shape;
    };
    const path = '60,100 60,70 60,40 60,25 54,11 41,6 28,11 22.4,21 22,28';
    const cane = limb(path.replace(' ', ',13.6 '));
    piece('cane edge', 'wine', move(grow(cane, 1.5), 0.5, 0.2));
    piece('cane', 'white', cane);
    const stripe = spline('-9.6,-10! -1.4,-10! 3,-2 9.6,10! 1.4,10! -5,0');
    for (const [x, y, degrees] of [
      [60, 95, -90],
      [60, 77, -90],
      [60, 37, -90],
      [58, 18, -108],
      [43, 6, 184],
      [25.4, 15, 126],
    ] as const)
      piece('stripe', 'red', place(stripe, { x, y, turn: degrees }), cane);
    piece(
      'bow',
      'moss',
      mirror(
        unite(spline('59,55! 69,46 81,44 84,54 77,61'), spline('59,54! 69,61 76,70 83,76! 75,76! 72,83! 68,70')),
        60,
      ),
    );
    piece('knot', 'forest', unite(rectangle(55, 49.6, 10, 11.6, 4), mirror(leaf(61, 55, -15, 18, 4.6), 60)));
  },
});
