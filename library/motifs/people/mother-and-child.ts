import { circle, defineMotif, move, place, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Mother and Child',
  tags: ['mom', 'baby', 'motherhood', 'mothers day', 'newborn', 'madonna', 'love', 'family'],
  sizeIn: 18,
  draw(piece) {
    const head = { x: 44, y: 18, turn: 24, scale: 1.3 };
    const baby = { x: 69, y: 43, turn: 38, scale: 0.92, flip: true };
    const hair = piece('long hair', 'black', spline('46,3 35,4 28,14 26,27 19,39 15,52 8,60! 21,57 30,48 42,34'));
    piece('hair wave', 'indigo', stroke('33,14,0 30,28,3 22,42,3.4 17,55,0'), hair);
    piece('far side of shawl', 'indigo', spline('46,36 56,42 72,48 81,54 79,66 68,78 70,94! 40,94!'));
    const face = piece(
      'face',
      'tan',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          head,
        ),
        spline('35,22! 35,33 30,39! 40,54 54,48! 46,38 45,28!'),
      ),
    );
    piece('neck shadow', 'bark', spline('37,25! 41,28.4 45.4,32.4! 45.4,35! 40,32'), face);
    piece('blouse', 'coral', spline('32,40! 42,47 50,42! 58,51 58,70! 30,70!'));
    const blanket = piece(
      'baby blanket',
      'yellow',
      spline('72,31 80,36 82,46 76,58 62,70 46,75 40,69 47,59 58,49 63,36'),
    );
    piece(
      "baby's face",
      'tan',
      place(spline('-9,-2 -6,-8.4 1,-10 7,-7 8.8,-2 8.7,.8 10.1,3.2 8.9,4.6! 8.5,6.8 6.6,9.2 2,9.6 -4,7'), baby),
    );
    piece("baby's hair", 'black', place(spline('7.6,-6.6! 2,-10.6 -6,-9.2 -9.8,-2 -7,5! -4.6,-1 -1,-5.6 3,-5'), baby));
    piece("baby's eye", 'black', place(move(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), 0.4, 0.6), baby));
    piece('blanket fold', 'gold', spline('55,50! 66,55 76,51 84,40! 84,62! 50,80! 42,74! 55,68 64,59!'), blanket);
    const shawl = piece(
      'shawl',
      'teal',
      spline('34,34! 25,40 20,53 19,70 16,86 9,98! 26,101 44,98 58,100 70,94! 60,87 55,76! 52,66! 40,64! 39,48'),
    );
    piece(
      'shawl fold',
      'indigo',
      spline('27,50! 27,68 35,77 56,74! 59,84! 44,84 34,81! 37,92 45,102! 31,93 26,79! 24,92 18,103! 21,80 22,64'),
      shawl,
    );
    piece('shawl edge', 'aqua', stroke('32,34,4 37.4,48,4.4 38.6,65,4.4! 53,67.4,4'), shawl);
    piece('hand', 'tan', spline('52,68.6! 59,66.6 63,62 66,60.6! 65,64.6! 73,60.4 74.6,62 71,67.6 62,72.4 54,74.6!'));
    piece(
      'front hair',
      'black',
      place(spline('8.4,-4.6! 6,-9.4 -1,-11.6 -8,-9 -10.6,-1 -8,8 -3,12! -2.6,4 0,-2 4,-5'), head),
    );
    piece('hair shine', 'indigo', place(stroke('4,-8,0 -3,-6,2.2 -6,3,0'), head));
    piece('lowered eye', 'black', place(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), head));
    piece('lips', 'coral', place(spline('8.6,5.1! 5.6,5.8! 8,7.4!'), head));
    piece("baby's cheek", 'coral', place(circle(3.8, 5, 1.8), baby));
  },
});
