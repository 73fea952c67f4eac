import { circle, defineMotif, limb, place, rim, spline, stroke, tufts, unite, type Pose } from '../../src/kit';

export default defineMotif({
  title: 'Calla Lily',
  tags: ['arum', 'white', 'wedding', 'easter', 'elegant', 'zantedeschia', 'spring', 'bridal'],
  sizeIn: 16,
  draw(piece) {
    const blade = piece(
      'leaf',
      'forest',
      spline('54,92! 50,84 54,76 63,71 70,63 80,60 94,54! 90,67 88,77 80,84 75,94 67,102! 63,97 62,89!'),
    );
    piece('leaf light', 'green', spline('61,89! 76,72 95,53! 60,54! 40,98!'), blade);
    piece('leaf stalk', 'lime', stroke('45,112,2.6 60,90,2 76,72,1.5 89,59,0'));
    const low = piece('low leaf', 'forest', spline('42,110! 30,103 20,100 15,90 8,84 4,72! 16,75 26,77 33,85 40,91'));
    piece('low leaf light', 'moss', spline('43,111! 26,90 3,71! 40,70!'), low);
    const bloom = (name: string, pose: Pose, stalk: string): void => {
      piece(`${name} stem`, 'moss', stroke(stalk));
      const funnel = piece(
        `${name} funnel`,
        'white',
        place(spline('-2,32! -5,20 -12,6 -16,-4! 17,-6! 11,8 4.6,21 2,32!'), pose),
      );
      piece(`${name} funnel fold`, 'silver', place(spline('-3,3! 2,14 0,33! 20,20! 20,-6!'), pose), funnel);
      piece(
        `${name} green base`,
        'lime',
        place(unite(circle(0, 31, 5), tufts('-2,30 2,30', 3, -102, -78, 15, 3.4)), pose),
        funnel,
      );
      const spathe = spline('-1,9! -12,5 -20,-4 -19,-15 -9,-24 3,-28 11,-33 15,-40! 16,-30 19,-20 22,-9 18,1 8,5');
      piece(
        `${name} rolled edge`,
        'mist',
        place(unite(spathe, spline('-1,10! -13,9 -22,1 -21,-12! 0,-10! 21,-13! 24,-3 19,6 8,8')), pose),
      );
      const face = piece(`${name} spathe`, 'white', place(spathe, pose));
      piece(`${name} hollow`, 'silver', place(spline('-1,10! -8,1 -8,-11 -1,-21 11,-30! 5,-19 5,-9 7,0'), pose), face);

      const spadix = piece(`${name} spadix`, 'yellow', place(limb('-1,4,3 -.6,-5,4.8 2,-16,3'), pose));
      piece(`${name} spadix shadow`, 'orange', rim(spadix, -1.6, 0));
    };
    bloom('tall bloom', { x: 58, y: 28, turn: 10 }, '52.6,58,3.8 47,84,3.2 45,112,3.4');
    bloom('low bloom', { x: 23, y: 50, turn: -20, scale: 0.74, flip: true }, '30.8,71.4,3 38,92,2.8 42,112,3');
  },
});
