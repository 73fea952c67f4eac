import { circle, defineMotif, ellipse, grow, spline } from '../../src/kit';

// Curved gores meet at a cap that is tipped toward us.
export default defineMotif({
  title: 'Beach Ball',
  tags: ['ball', 'beach', 'summer', 'pool', 'toy', 'vacation', 'stripes', 'play'],
  sizeIn: 10,
  pack: '2027-06',
  draw(piece) {
    const ball = piece('ball shade', 'silver', circle(50, 50, 46));
    piece('ball', 'white', circle(45, 44, 43), grow(ball, -1.4));
    piece('red panel', 'scarlet', spline('37,28! 33,58 44,98! 70,104! 88,84! 68,49'), ball);
    piece('blue panel', 'blue', spline('37,28! 68,23 99,41! 100,0! 66,3! 49,12'), ball);
    piece('yellow panel', 'yellow', spline('37,28! 27,19 14,17! -6,30! 3,67! 14,43'), ball);
    piece('red panel shine', 'white', spline('51,43! 62,54 67,68! 58,57'));
    piece('cap edge', 'silver', ellipse(37, 28, 9.6, 7.8, -30));
    piece('cap', 'white', ellipse(36.6, 27.4, 7.4, 5.6, -30));
  },
});
