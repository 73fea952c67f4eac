import { defineMotif, intersect, move, rectangle, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Awareness Ribbon',
  tags: ['ribbon', 'pink ribbon', 'breast cancer', 'survivor', 'hope', 'support', 'cause'],
  sizeIn: 12,
  draw(piece) {
    piece('inside of loop', 'wine', spline('35,9! 40,3.6 50,2 60,3.6 65,9! 63,22! 50,17.6 37,22!'));
    const back = piece(
      'back tail',
      'magenta',
      spline('63.6,6.6! 70,20 69,33 57,53 42,74 31,98! 27,87! 15,87! 29,64 47,41 59,24 62,16'),
    );
    const front = spline('36.4,6.6! 30,20 31,33 43,53 59,74 73,98! 76,87! 88,86! 72,64 53,41 41,24 38,16');
    piece('crossing shadow', 'wine', intersect(move(front, -3, 3.4), rectangle(20, 40, 50, 40)), back);
    piece('front tail', 'pink', front);
    piece('tail shade', 'coral', spline('28,20! 35,33 48,53 65,73 77,92! 72,102! 24,50!'), front);
    piece('satin shine', 'white', stroke('37,24,0 47,39,2.4 60,55,0'));
    piece('loop shine', 'pink', stroke('65,16,0 65,28,3 57,41,0'));
    piece('tail shine', 'pink', stroke('36,62,0 29,72,2.8 22,84,0'));
  },
});
