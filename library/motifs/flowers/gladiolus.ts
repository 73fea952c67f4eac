import { defineMotif, leaf, petal, place, radial, spline, star, stroke, turn } from '../../src/kit';

export default defineMotif({
  title: 'Gladiolus',
  tags: ['glad', 'gladiola', 'sword lily', 'august', 'summer', 'spike', 'garden', 'flower'],
  sizeIn: 18,
  draw(piece) {
    for (const [degrees, length, bend] of [
      [-118, 68, 1],
      [-62, 74, -1],
    ] as const) {
      const blade = piece('sword leaf', 'forest', leaf(40, 114, degrees, length, 8, bend));
      piece('leaf light', 'moss', leaf(41, 114, degrees + 1, length, 3, bend), blade);
    }
    piece('stem', 'moss', stroke('40,114,3 40,70,2.6 40,32,2 44,14,1.6 51,2,1'));
    for (const [x, y, degrees, length] of [
      [48, 7, -50, 9],
      [45, 13, -112, 10],
      [42.6, 20, -38, 13],
      [41, 27, -122, 15],
    ] as const) {
      piece('bud', 'coral', petal(x, y, degrees, length, length * 0.44));
      piece('bud sheath', 'moss', leaf(x, y, degrees, length * 0.66, length * 0.32));
    }
    const ruffled = spline('-1,1! -5,-4 -6.6,-8 -4.6,-10.4 -3.6,-13 0,-15.6! 3.6,-13 4.6,-10.4 6.6,-8 5,-4 1,1!');
    for (const pose of [
      { x: 46, y: 33, turn: 24, scale: 0.66 },
      { x: 34, y: 44, turn: -22, scale: 0.8 },
      { x: 48, y: 56, turn: 18, scale: 0.9 },
      { x: 32, y: 69, turn: -16, scale: 0.98 },
      { x: 46, y: 85, turn: 10, scale: 1.06 },
    ]) {
      piece('outer petals', 'red', place(turn(radial(ruffled, 3), 60), pose));
      piece('inner petals', 'coral', place(radial(ruffled, 3), pose));
      piece('throat', 'yellow', place(star(0, 0, 6, 7, 2.6), pose));
    }
  },
});
