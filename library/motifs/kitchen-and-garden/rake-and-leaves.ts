import {
  arc,
  defineMotif,
  limb,
  mirror,
  mix,
  place,
  polygon,
  range,
  rectangle,
  soften,
  spline,
  stroke,
  tufts,
  turn,
  unite,
  wedge,
  type Region,
} from '../../src/kit';

// A fan rake leans into a heap of maple leaves.
export default defineMotif({
  title: 'Rake and Leaves',
  tags: ['rake', 'leaf pile', 'fall', 'autumn', 'yard', 'raking', 'maple', 'garden'],
  sizeIn: 16,
  pack: '2027-11',
  draw(piece) {
    piece(
      'leaf pile',
      'wine',
      unite(
        spline('30,99! 40,87 58,78 76,76 92,87 99,99! 64,101'),
        tufts('42,92 58,82 78,81 92,94', 6, -150, -20, 14, 7),
      ),
    );
    const onRake = (shape: Region): Region => place(shape, { x: 42, y: 52, turn: 28 });
    const tines = range(8).map(i => turn(limb('0,0,2.6 0,38,2.4! 1.6,42,1.8'), mix(-33, 33, i / 7)));
    piece('tines', 'forest', onRake(unite(...tines, wedge(0, 0, 17, 57, 123))));
    piece('brace', 'moss', onRake(arc(0, 0, 25, 53, 127, 3.2)));
    const handle = piece('handle', 'tan', onRake(limb('0,-56,4.6 0,0,4')));
    piece('handle shade', 'bark', onRake(rectangle(0.7, -60, 3, 60)), handle);
    piece('socket', 'moss', onRake(soften(polygon('-3,-7 3,-7 3.4,2 8,12 0,14 -8,12 -3.4,2'), 0.8)));
    piece('grip', 'forest', onRake(limb('0,-57,5.6 0,-45')));
    const maple = mirror(polygon('-.1,9 8,9 6.6,6 14,-1 11,-2 12,-8 7,-6.6 4.6,-3.6 6,-12 2.8,-11 -.1,-17'));
    const veins = mirror(unite(stroke('0,15,1.5 0,0,1.6 0,-12,0'), stroke('0,6,1.5 5,1,1.4 9.6,-4.6,0')));
    for (const [x, y, degrees, size, fabric, vein] of [
      [72, 78, 8, 0.9, 'gold', 'bark'],
      [48, 94, -70, 0.85, 'orange', 'wine'],
      [88, 93, 64, 0.85, 'orange', 'wine'],
      [68, 95, -16, 0.85, 'red', 'gold'],
      [82, 44, 140, 0.72, 'red', 'gold'],
      [24, 32, -140, 0.66, 'orange', 'wine'],
    ] as const) {
      const pose = { x, y, turn: degrees, scale: size };
      piece('maple leaf', fabric, place(maple, pose));
      piece('leaf veins', vein, place(veins, pose));
    }
  },
});
