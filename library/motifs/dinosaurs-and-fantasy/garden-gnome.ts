import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Garden Gnome',
  tags: ['gnome', 'elf', 'tomte', 'dwarf', 'garden', 'woodland', 'beard', 'fairy tale'],
  sizeIn: 12,
  draw(piece) {
    piece('boots', 'brown', mirror(spline('-.1,84! 15,84! 15,92! 22,91 27,95 26,101! 4,101! 3,92 -.1,90!')));
    piece(
      'hands',
      'dawn',
      unite(
        limb('-29,52,6 -20,64,4 20,68,4 25,77,6'),
        ellipse(-31, 47, 4.2, 5.6, -15),
        limb('-29,49,3 -25,45.6,2.8'),
        circle(25.4, 78.6, 4.4),
      ),
    );
    const coat = piece(
      'coat',
      'blue',
      weld(
        unite(
          mirror(spline('-.1,46! 14,49 19,62 20,76 22,87! 11,90 -.1,90.6!')),
          stroke('-12,56,12 -24,60,10 -30,51,9'),
          stroke('12,54,12 23,63,10 25.6,76,9'),
        ),
        0.8,
      ),
    );
    piece('belt', 'brown', stroke('-21,77,5.4 0,81 20.4,77'), coat);
    const beard = piece(
      'beard',
      'white',
      spline(
        '-15,35! 15,35! 19,46 18,56! 16,54.6! 14,65 9,72! 8,69! 4,78 -4,85! -4,79 -9,72! -10,74! -15,64 -16,56! -18.6,58! -19,46',
      ),
    );
    piece('eyes', 'brown', rectangle(-9, 38, 18, 7.4, 2), beard);
    piece('smile', 'red', spline('-4.6,55! 0,55.6 4.6,55! 0,59.6'));
    piece(
      'face',
      'dawn',
      subtract(mirror(spline('-.1,33! 13,34! 14,44 10.6,49.4 4,48 -.1,48!')), mirror(ellipse(5.8, 42.4, 1.7, 2.1))),
    );
    piece('nose', 'dawn', ellipse(0, 48, 5, 4.4));
    piece(
      'hat',
      'red',
      spline('-20,42! -17,30 -10,15 -2,3 8,-4 18,-4 25,3! 17,1.6 12,6 12,17 16,30 20,42! 11,38.4 0,37 -11,38.4'),
    );
  },
});
