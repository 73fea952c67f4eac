import { defineMotif, ellipse, place, puff, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Acacia',
  tags: ['umbrella thorn', 'africa', 'savanna', 'safari', 'serengeti', 'flat top', 'tree', 'green'],
  sizeIn: 18,
  scenery: ['savanna', 'tree shadow'],
  draw(piece) {
    piece('far foliage', 'pine', puff('14,25 30,16 52,13 76,16 88,24 66,24 40,25', 26, 2.8, 0.3, 3));
    const limbs = [
      '47,76,8 48,68,5 47,58,4.6',
      '47,60,3.8 39,48,3 28,40,2.3 15,30,1',
      '47,60,3.8 55,48,3 69,41,2.3 85,31,1',
      '53,51,2.6 54,38,2 62,28,1.4 65,20,0.9',
      '40,50,2.4 41,37,1.9 35,27,1.3 33,20,0.9',
      '54,39,1.6 49,30,1.2 48,20,0.9',
      '66,42,1.7 70,32,1.2 76,23,0.9',
      '29,41,1.6 27,32,1.2 23,24,0.9',
      '41,37,1.3 43,29,1 42,22,0.8',
      '70,40.6,1.5 80,42,1.2 88,40,0.9',
    ];
    const trunk = piece('trunk', 'brown', weld(unite(...limbs.map(stroke)), 0.7));
    piece('bark highlight', 'tan', stroke('45,75,2 46.8,67,1.6 45.6,59,1.4 39,48.6,0'), trunk);
    const canopy = spline(
      '-20,2! -16,-1.4 -12,-2! -8,-4.4 -3,-4! 3,-5.4 8,-3.6! 13,-3.4 16,-1! 21,2! 15,3 10,2! 5,3.6 -2,2.4! -8,3.6 -13,2.2!',
    );
    for (const [x, y, size] of [
      [52, 13, 1.2],
      [29, 18, 1],
      [75, 19, 1],
      [16, 28, 0.8],
      [85, 29, 0.8],
      [87, 39, 0.5],
    ] as const) {
      const pose = { x, y, scale: size, flip: x < 50 };
      const foliage = piece('canopy', 'forest', place(canopy, pose));
      piece(
        'sunlit leaves',
        x < 60 && y < 20 ? 'lime' : 'moss',
        place(spline('-22,1! -14,0! -9,0.8 -3,-0.8! 4,0.4 10,-1! 20,-0.6! 0,-12!'), pose),
        foliage,
      );
    }
    const ground = piece(
      'savanna',
      'gold',
      spline('20,78! 30,75! 29,71! 35,74! 37,70! 40,74! 55,73.6! 59,69.6! 60,74! 66,71! 66,75! 78,78!'),
    );
    piece('tree shadow', 'tan', ellipse(57, 78, 17, 2.4), ground);
  },
});
