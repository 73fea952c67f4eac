import { defineMotif, ellipse, leaf, limb, place, spline, stroke, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Cherries',
  tags: ['cherry', 'fruit', 'orchard', 'summer', 'pie', 'kitchen', 'retro', 'red'],
  sizeIn: 8,
  draw(piece) {
    for (const [degrees, length, bend] of [
      [-8, 42, -4],
      [172, 38, 4],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, { x: 54, y: 13, turn: degrees });
      const blade = piece('leaf', 'forest', posed(leaf(0, 0, 0, length, 19, bend)));
      piece(
        'leaf light',
        'moss',
        posed(spline(`0,0! ${length / 2},${bend} ${length},0! ${length / 2},${bend * 6}`)),
        blade,
      );
      piece('leaf vein', 'lime', posed(stroke(`0,0,2 ${length * 0.45},${bend},2 ${length * 0.88},${bend * 0.4},0`)));
    }
    for (const [x, y, lean, stem] of [
      [72, 70, -10, '54,12,2.6 65,30,2.2 69.8,57,2.6'],
      [32, 77, 14, '54,12,2.6 42,34,2.2 35,64,2.6'],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, { x, y, turn: lean });
      const cherry = piece(
        'cherry',
        'wine',
        posed(spline('0,-16.6 9,-19 19,-12 21,2 14,15 0,20 -14,15 -21,2 -19,-12 -9,-19')),
      );
      piece(
        'cherry cheek',
        'red',
        posed(spline('0,-10 7,-13 14,-10 15,2 7,12 -6,14 -19,6 -21,-10 -10,-18 -6,-12')),
        cherry,
      );
      piece('cherry glow', 'coral', posed(spline('-11,-13! -7,-6 -8,2 -6,9! -15,3 -17,-6')));
      piece('shine', 'white', posed(ellipse(-12.4, -5, 1.8, 4.2, 12)));
      piece('stem', 'moss', limb(stem));
    }
    piece('twig', 'bark', limb('54,14,5 55,8,4 59,2,4.6'));
  },
});
