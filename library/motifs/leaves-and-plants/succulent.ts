import { defineMotif, ellipse, grow, mirror, place, polygon, spline } from '../../src/kit';

export default defineMotif({
  title: 'Succulent',
  tags: ['echeveria', 'hens and chicks', 'rosette', 'houseplant', 'potted plant', 'desert', 'sage', 'green'],
  sizeIn: 10,
  draw(piece) {
    const pot = piece('pot', 'rust', spline('-27,2! 27,2! 25,24 20,40! -20,40! -25,24'));
    piece('pot shadow', 'brown', spline('-28,2! 28,2! 28,41! 11,41! 17,29 18,19.6! -28,18!'), pot);
    piece('pot rim', 'orange', spline('-30,-1! 30,-1! 29,14! 0,17 -29,14!'));
    piece('soil', 'brown', ellipse(0, 1, 28, 7));
    const blade = mirror(spline('-0.1,3! 6,-8 10.6,-23 8,-33 -0.1,-42!'));
    const face = spline('0,2! 3,-9 6.4,-23 5,-33 0,-42! -8,-33 -10.6,-23 -6,-8');
    const tip = polygon('-10,-27 0,-36 10,-27 10,-44 -10,-44');
    for (const [x, y, tilt, size] of [
      [0, -12, 0, 1.05],
      [-3, -10, -29, 1.08],
      [3, -10, 29, 1.08],
      [-6, -6, -59, 1.08],
      [6, -6, 59, 1.08],
      [0, -8, 0, 0.8],
      [-6, -2, -88, 1],
      [6, -2, 88, 1],
      [-2, -1, -50, 0.76],
      [2, -1, 50, 0.76],
      [0, 2, 0, 0.62],
    ] as const) {
      const pose = { x, y, turn: tilt, scale: size, flip: tilt < 0 };
      const shape = place(blade, pose);
      piece('leaf', 'forest', grow(shape, 0.9));
      piece('leaf face', size < 0.9 ? 'lime' : 'sage', place(face, pose));
      piece('blushed tip', 'coral', place(tip, pose), shape);
    }
  },
});
