import { defineMotif, leaf, mirror, place, rectangle, rim, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Oak Leaf and Acorns',
  tags: ['acorn', 'oak leaves', 'fall', 'autumn', 'woodland', 'thanksgiving', 'nut', 'brown', 'foliage'],
  sizeIn: 12,
  draw(piece) {
    const blade = mirror(
      spline(
        '-0.1,0! 4,-6 9,-13 8,-16 4.6,-16 10,-21 16,-28 14,-31.6 6,-29 11,-36 18,-45 15,-48 6,-44 8,-50 11,-57 8,-58.6 4.4,-56 3.4,-63 -0.1,-66!',
      ),
    );
    const veins = unite(
      stroke('0,10,2.2 0,-30,1.7 0,-61,0'),
      mirror(
        unite(
          stroke('0,-18,1.4 7,-24,1.2 13,-29,0'),
          stroke('0,-33,1.4 8,-39.6,1.2 15,-45,0'),
          stroke('0,-46,1.3 4,-51,1.1 8,-56,0'),
        ),
      ),
    );
    for (const [light, shade, vein, pose] of [
      ['gold', 'tan', 'bark', { x: 42, y: 56, turn: -42, scale: 0.86 }],
      ['orange', 'rust', 'brown', { x: 53, y: 54, turn: 24 }],
    ] as const) {
      const shape = piece('leaf', light, place(blade, pose));
      piece('shaded half', shade, place(rectangle(0, -70, 30, 72), pose), shape);
      piece('leaf vein', vein, place(veins, pose));
    }
    piece(
      'twig',
      'brown',
      weld(
        unite(
          stroke('86,66,4 68,62,3.2 48,63,2.6'),
          stroke('50,63,2.2 43,66,2 39,72,2'),
          stroke('56,62.6,2.2 59,67,2 60,74,2'),
        ),
        0.6,
      ),
    );
    for (const pose of [
      { x: 38, y: 75, turn: 24 },
      { x: 61, y: 77, turn: -14 },
    ]) {
      const nut = piece('acorn', 'tan', place(spline('-7,0! 7,0! 7.4,9 4,16 0,19.6! -4,16 -7.4,9'), pose));
      piece('acorn shadow', 'rust', rim(nut, -3.6, -1));
      piece('acorn shine', 'cream', place(leaf(-4, 6, 82, 9, 2.2, 0.6), pose));
      piece(
        'acorn cap',
        'brown',
        place(unite(spline('-9,2! -7,-3 0,-5.4 7,-3 9,2!'), scallops('-7,2 0,3.4 7,2', 5, 2.2)), pose),
      );
      piece(
        'cap scales',
        'bark',
        place(unite(spline('-7,-1! -4,-4.4 3,-4.8 6,-1!'), scallops('-5.4,-1 0,0 4.4,-1', 4, 1.8)), pose),
      );
    }
  },
});
