import {
  circle,
  defineMotif,
  limb,
  mirror,
  place,
  rectangle,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Nurse',
  tags: ['medical', 'hospital', 'scrubs', 'stethoscope', 'caregiver', 'healthcare', 'doctor', 'hero'],
  sizeIn: 18,
  draw(piece) {
    const head = { x: 50, y: 23, turn: 6 };
    piece(
      'hair',
      'black',
      place(unite(spline('0,-16 11,-12 14.6,-1 12,10 0,13 -12,10 -14.6,-1 -11,-12'), circle(12, 11, 6.6)), head),
    );
    const neck = piece('neck', 'tan', spline('45,32! 44.4,41 38,46! 49,60! 61,46! 54,41 54,32!'));
    piece('neck shadow', 'bark', spline('44,34! 55,34! 54.6,39 44,43!'), neck);
    piece('arm on hip', 'tan', limb('28,58,8.4 18,73,6.6! 31,87,4.4'));
    const scrubs = piece(
      'scrubs',
      'sea',
      spline(
        '42,43! 49,55! 57,43! 68,47 74,55 78,65! 68,69! 67,82 71,101! 50,104 29,101! 33,82 32,64! 30,67! 20.6,61! 26,52 31,47',
      ),
    );
    piece('scrubs fold', 'indigo', unite(spline('33,56! 36,72 45,84! 37,80! 35,92 37,104! 26,104! 30,66!')), scrubs);
    piece('neckband', 'aqua', stroke('41,43.4,2.6 49,56,2.6! 58,43.4,2.6'));
    piece('pocket', 'aqua', spline('40,89! 51,89.6! 50.6,98 45,99.6 40,97.6'));
    piece('hand on hip', 'tan', spline('28,84.6 33,83.6 39,86 39.6,89 34,90.6 29,89'));
    piece(
      'stethoscope',
      'black',
      unite(
        stroke('43,42,1.7 38.6,49,1.7 38.6,60,1.7 41,66,1.7'),
        stroke('56,42,1.7 60.6,48,1.7 60.6,55,1.7'),
        limb('57.4,65,1.4 56,60,1.4 60.6,55,1.4 64.6,60,1.4 63,65,1.4'),
      ),
    );
    piece('chest piece', 'white', circle(41.6, 68, 3.7));
    piece('chest piece center', 'indigo', circle(41.6, 68, 1.7));
    piece('clipboard', 'bark', turn(rectangle(57, 68, 19, 25, 1.4), 12, 66, 80));
    piece('chart', 'white', turn(subtract(rectangle(59, 70.4, 15, 20.4), rectangle(63, 69, 7, 4)), 12, 66, 80));
    piece(
      'arm',
      'tan',
      weld(
        unite(
          stroke('73,66.6,8 80,81,6.6! 69,87,4.4'),
          spline('70,84.6 66,82 64,82.4! 65.6,84.4! 59,85 59,88.6 65,90.4 70,89'),
        ),
        0.6,
      ),
    );
    piece(
      'face',
      'tan',
      place(spline('0,-12 9,-8.6 10.8,0 8.6,8.6 3.6,13.2 0,14 -3.6,13.2 -8.6,8.6 -10.8,0 -9,-8.6'), head),
    );
    piece('front hair', 'black', place(spline('-12,2! -12,-9 0,-15 12,-9 12,2! 8,-3 4,-8! -4,-4'), head));
    const cap = piece('cap', 'white', place(spline('-10,-9.6! -13,-18! 0,-22 13,-18! 10,-9.6! 0,-12'), head));
    piece('cap band', 'aqua', place(stroke('-13,-10,2.6 0,-12.4,2.6 13,-10,2.6'), head), cap);
    piece('cap heart', 'red', place(mirror(spline('-.1,-18.4! 2,-19.8 3.4,-18 -.1,-14.2!')), head));
    piece('eye', 'black', place(mirror(stroke('2.4,2,.6 4.8,.7,1.4 7.4,2,.5')), head));
    piece('nose', 'bark', place(stroke('-1.5,5.6,.6 0,6.3,.9 1.5,5.6,.6'), head));
    piece('smile', 'red', place(spline('-3.8,8.4! 0,9 3.8,8.4! 0,11.2'), head));
  },
});
