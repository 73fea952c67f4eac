import {
  defineMotif,
  ellipse,
  leaf,
  limb,
  move,
  range,
  rectangle,
  rim,
  scallops,
  spline,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Known by its woven lattice, fluted crust and the cherries beside the dish.
export default defineMotif({
  title: 'Cherry Pie',
  tags: ['dessert', 'baking', 'lattice', 'kitchen', 'pastry', 'cherries', 'picnic', 'homemade', 'red', 'food'],
  sizeIn: 12,
  pack: '2027-02',
  draw(piece) {
    const dish = piece('pie dish', 'blue', spline('3,48! 97,48! 88,72! 72,80 50,83 28,80 12,72!'));
    piece(
      'dish flutes',
      'indigo',
      unite(
        ellipse(50, 52, 48, 22),
        ...range(7).map(index => stroke(`${14 + index * 12},58,4 ${19 + index * 10.4},86,1`)),
      ),
      dish,
    );
    const filling = piece('filling', 'wine', ellipse(50, 43, 44, 24));
    piece('glaze', 'red', ellipse(47, 45, 36, 18));
    const strips = (degrees: number): Region =>
      move(
        stretch(turn(unite(...[-28, -9.4, 9.4, 28].map(x => rectangle(x - 3.3, -50, 6.6, 100))), degrees), 1, 0.56),
        50,
        42,
      );
    piece('lower lattice strip', 'tan', strips(40), filling);
    piece('upper lattice strip', 'cream', strips(-50), filling);
    const edge = range(25)
      .map(index => `${50 + 45 * Math.cos((index * Math.PI) / 12)},${43 + 23.6 * Math.sin((index * Math.PI) / 12)}`)
      .join(' ');
    const crust = subtract(unite(scallops(edge, 25, 5), ellipse(50, 43, 46, 24.6)), ellipse(50, 42.4, 41, 20.4));
    piece('browned edge', 'rust', move(crust, 0, 1.8));
    piece('fluted crust', 'sand', crust);
    piece('cherry stems', 'moss', unite(limb('80,80,1.4 85,69 93,62'), limb('94,83,1.4 95,72 93,62')));
    piece('cherry leaf', 'forest', leaf(93, 62, -10, 15, 7, -1));
    for (const [x, y] of [
      [79, 83],
      [94, 85],
    ] as const) {
      const cherry = piece('cherry', 'red', ellipse(x, y, 7, 6.4));
      piece('cherry shadow', 'wine', rim(cherry, -1.8, -1.8));
      piece('cherry shine', 'white', ellipse(x - 2.6, y - 2.2, 1.7, 0.9, -45));
    }
    piece(
      'steam',
      'mist',
      unite(...[36, 50, 64].map(x => move(stroke('0,14,0 -2.4,9,2.6 2,3,2.6 0,-4,0'), x, x === 50 ? -3 : 0))),
    );
  },
});
