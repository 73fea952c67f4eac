import {
  band,
  defineMotif,
  intersect,
  limb,
  move,
  petal,
  place,
  range,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

// A canvas knapsack with a buckled flap, a front pocket and a ruler tucked in its side.
export default defineMotif({
  title: 'Backpack',
  tags: ['book bag', 'school bag', 'knapsack', 'rucksack', 'back to school', 'student', 'satchel'],
  sizeIn: 12,
  pack: '2027-09',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -7));
      return shape;
    };
    piece('shoulder strap', 'bark', limb('62,20,5 80,20,7 92,42,7 92,66,4.4 76,88,3.6'));
    piece('loop', 'bark', limb('36,18,3.4 38,6 46,3 54,6 56,18'));
    const bag = piece('bag', 'wine', spline('12,88 9,66 13,34 24,16 46,12 67,16 78,36 82,66 80,88 66,96 36,97'));
    piece('front', 'scarlet', spline('4,98! 4,14! 48,12 62,32 67,64 64,100!'), bag);
    piece('leather base', 'bark', spline('4,83! 34,90 64,89 86,80! 86,102! 4,102!'), bag);
    const flap = spline('12,42 14,27 24,15 44,11.6 58,15 64,29 64,45 54,51 36,52 20,50');
    piece('flap shadow', 'wine', move(flap, 0.6, 3.6), bag);
    piece('flap', 'sea', flap);
    piece('flap shine', 'aqua', stroke('17,38,0 21,25,3.6 31,18,3 46,16,0'));
    const pocket = spline('16,62! 36,64 58,63! 59,80 53,88 35,89 19,86 15,78');
    piece('pocket shadow', 'wine', move(pocket, 3, 1.4));
    piece('pocket', 'gold', soften(pocket, 2));
    piece('zipper', 'bark', unite(limb('20,69,1.8 36,71 54,70'), petal(47, 70, 84, 10, 4)));
    for (const [x, y] of [
      [26, 45],
      [50, 46],
    ] as const) {
      piece('strap', 'bark', limb(`${x + 1.6},${y - 13},4.6 ${x},${y} ${x},${y + 11}`));
      piece('buckle', 'gold', band(rectangle(x - 4.2, y - 4, 8.4, 8, 2.4), 1.8));
    }
    piece(
      'ruler',
      'yellow',
      place(subtract(rectangle(-3.6, -34, 7.2, 38), ...range(5).map(i => rectangle(-4, -30 + i * 5.4, 3.6, 1.3))), {
        x: 73,
        y: 64,
        turn: 3,
      }),
    );
    const side = piece('side pocket', 'sea', spline('68,62! 77,61 84,57! 86,72 82,82 72,86 68,80'));
    piece('pocket binding', 'aqua', stroke('66,63.4,4 77,62.4 86,57.6'), side);
  },
});
