import { defineMotif, intersect, place, rectangle, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Weeping Willow',
  tags: ['willow tree', 'pond', 'riverbank', 'drooping', 'spring', 'summer', 'green'],
  sizeIn: 18,
  draw(piece) {
    const curtain = spline(
      '-3,0! 5,-5 14,-1 20,13 22,30 21,47! 18,30! 16.4,42 14.6,52! 12.6,27! 11,38 9,46! 7.6,20! 4.6,35! 3,12',
    );
    const sunlight = spline('-1,-1! 5,-5 14,-1 20,13 21.6,31! 16.6,13! 16,31! 11.6,9! 10,24! 6,6');
    piece(
      'far fronds',
      'forest',
      spline(
        '50,8 76,18 86,46 84,80! 80,66! 77,82! 73,64! 69,78! 66,58! 62,70! 58,54! 52,61! 42,54! 38,72! 35,58! 31,80! 27,64! 23,82! 20,66! 16,78! 14,46 25,18',
      ),
    );
    const limbs = [
      '49,94,17 51,86,9.6 53,74,8 49,62,7 42,48,4.4 33,36,2',
      '51,68,5 57,54,4.4 60,42,3 68,32,1.6',
      '47,57,4 50,42,3 48,20,1.4',
    ];
    const trunk = piece('trunk', 'bark', intersect(weld(unite(...limbs.map(stroke)), 1), rectangle(0, 0, 100, 91)));
    piece('trunk shadow', 'brown', stroke('55,94,6 55,82,4 55.6,70,3.4 57.6,56,0'), trunk);
    piece('bark highlight', 'tan', stroke('45,91,0 50.4,78,2 48.6,65,2 42,49,0'), trunk);
    for (const [x, y, size, shade, light] of [
      [76, 36, 0.92, 'pine', 'moss'],
      [24, 35, 0.96, 'moss', 'lime'],
      [66, 18, 0.98, 'green', 'lime'],
      [34, 17, 0.94, 'green', 'lime'],
      [52, 8, 0.86, 'moss', 'lime'],
      [49, 7, 0.8, 'moss', 'lime'],
      [50, 9, 0.56, 'green', 'lime'],
    ] as const) {
      const pose = { x, y, scale: size, flip: x < 50 };
      piece('hanging fronds', shade, place(curtain, pose));
      piece('sunlit fronds', light, place(sunlight, pose));
    }
  },
});
