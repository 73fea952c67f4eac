import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  mirror,
  move,
  place,
  spline,
  turn,
  unite,
  weld,
} from '../../src/kit';

// He waves and kicks up a heel, in icing cuffs and a bow tie.
export default defineMotif({
  title: 'Gingerbread Man',
  tags: ['christmas', 'cookie', 'gingerbread', 'baking', 'biscuit', 'icing', 'holiday'],
  sizeIn: 12,
  pack: '2027-12',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -8));
      return shape;
    };
    const dough = weld(
      unite(
        ellipse(50, 19, 19, 18),
        limb('50,46,28 50,62,30'),
        limb('42,46,17 26,43,16 15,32,16'),
        limb('58,45,17 72,47,16 85,54,16'),
        limb('44,66,19 38,80,18 35,93,18'),
        limb('57,66,19 66,78,18 79,85,18'),
      ),
      3,
    );
    piece('baked edge', 'bark', unite(grow(dough, 1), move(grow(dough, 0.6), 2, 2)));
    piece('cookie', 'tan', dough);
    const zigzag = limb('-7,1,2 -4.6,-1.4 -1.6,1.4 1.6,-1.4 4.6,1.4 7,-1');
    for (const [x, y, degrees] of [
      [19, 37, -44],
      [80, 51, 116],
      [36, 88, 12],
      [74, 82.6, -60],
    ] as const)
      piece('icing cuff', 'white', place(zigzag, { x, y, turn: degrees }));
    piece('icing curl', 'white', limb('40,8,1.6 43.6,5,2.2 47,7.4 51,4.6 55,7.4 59,6.6,1.6'));
    piece('cheek', 'coral', mirror(circle(62, 23, 3.6), 50));
    piece('eye', 'brown', mirror(ellipse(56.6, 16, 2.5, 3.2), 50));
    piece('smile', 'white', limb('41,24,1.8 45,28.4,2.4 50,29.6 55,28.4 59,24,1.8'));
    piece('bow tie', 'red', mirror(spline('49,39.6! 59,34.6 62,40 59,45.6'), 50));
    piece('knot', 'wine', circle(50, 40, 3));
    for (const y of [53, 64]) {
      piece('gumdrop', 'forest', circle(50, y, 4));
      piece('gumdrop shine', 'lime', ellipse(49, y - 1.2, 2.2, 1.6, -30));
    }
  },
});
