import {
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  spline,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Dressmaker's shears, half open, with gilt handles and one long finger bow.
export default defineMotif({
  title: 'Sewing Scissors',
  tags: ['sewing', 'shears', 'quilting', 'craft', 'dressmaker', 'notions', 'cutting'],
  sizeIn: 12,
  draw(piece) {
    const lower = (shape: Region): Region => turn(shape, -20);
    const upper = (shape: Region): Region => turn(shape, -48);
    piece('lower blade', 'steel', lower(spline('-12,-6! -2,-3 24,-1.4 58,0! 48,4.6 24,7.4 2,7 -6,3 -14,0!')));
    piece('lower edge', 'silver', lower(spline('6,-1! 26,-.2 54,.6! 28,3.4 8,3.4!')));
    const thumb = subtract(
      weld(unite(limb('-7,-1.4,8.4 -26,-7,5.6'), ellipse(-36, -11, 14, 11, 20)), 4),
      ellipse(-36.4, -11.2, 9, 6.2, 20),
    );
    const fingers = subtract(
      weld(unite(limb('-11,2.2,8.4 -24,5,6'), spline('-22,6 -36,1 -52,3 -58,12 -52,20 -38,20 -27,15')), 4),
      spline('-28,8.6 -37,6 -49,7.4 -53,12 -49,15.6 -38,15 -31,12.4'),
    );
    piece('thumb bow', 'rust', lower(thumb));
    piece('thumb bow light', 'gold', move(lower(thumb), -0.9, -1.3), lower(thumb));
    piece('upper blade', 'slate', upper(spline('-12,6! -2,5 6,2.6 26,1.4 58,0! 48,-5.6 24,-8 2,-7 -6,-3 -14,0!')));
    piece('upper edge', 'silver', upper(spline('6,-4! 26,-5.6 44,-4.4 54,-.8! 28,-1.2')));
    piece('finger bow', 'rust', upper(fingers));
    piece('finger bow light', 'gold', move(upper(fingers), -0.9, -1.3), upper(fingers));
    piece('screw', 'gold', circle(0, 0, 3));
  },
});
