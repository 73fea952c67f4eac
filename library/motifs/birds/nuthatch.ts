import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  petal,
  polygon,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// Known by creeping headfirst down a trunk, and by its blue-gray back and black eye stripe.
export default defineMotif({
  title: 'Nuthatch',
  tags: [
    'red-breasted nuthatch',
    'songbird',
    'upside down',
    'tree trunk',
    'woodland',
    'winter',
    'backyard',
    'blue gray',
  ],
  sizeIn: 12,
  scenery: ['trunk', 'bark furrows'],
  draw(piece) {
    const trunk = piece('trunk', 'tan', spline('9,3! 14,6! 19,0! 24,5! 30,2! 29,50 32,96! 7,96! 10,52'));
    piece(
      'bark furrows',
      'bark',
      unite(
        polygon('0,0 13,0 15,30 13,27 15,64 13,60 14,101 0,101'),
        leaf(19, 26, 90, 24, 2.6),
        leaf(20, 102, -92, 40, 3.6),
        leaf(26, 68, 88, 22, 2.2),
      ),
      trunk,
    );
    piece(
      'foot',
      'char',
      unite(
        limb('38,32,2.4 31,28,1.8 25,22,1.6'),
        limb('24,16.6,1.2 25,22,1.7! 20,23,1.2'),
        limb('38,52,2.4 30,53,1.8 25,56,1.6'),
        limb('21,52.6,1.2 25,56,1.7! 23,61.6,1.2'),
      ),
    );
    const tail = piece('tail', 'black', spline('37,26! 35,14 32,3! 35.6,3.4! 38,0.6! 41,2.4! 44,1! 48,22!'));
    piece('middle tail feathers', 'slate', petal(44, 24, -101, 22, 5.4), tail);
    const body = piece(
      'body',
      'orange',
      spline('79,70! 77,62.6 71,57 66.6,49 63,37 55,25 46,17 34.6,12! 34,28 32,42 35,57 44,70 56,78 68,79.6 78,75!'),
    );
    piece('belly shadow', 'rust', spline('38,8! 44,36 41,46! 39,42! 40,55! 37,52! 39,65! 28,52 30,12'), body);
    piece('face', 'white', spline('54,56! 70,52 84,68 72,84 53,79! 56,75! 50,73! 54,70! 49,66! 53,64!'), body);
    piece('throat shadow', 'silver', stroke('53,76,0 62,79.4,4.4 70,79.4,4 78,75,0'), body);
    piece('back', 'slate', spline('41,12! 60,18 70,52! 61,56 53,59! 46,40'), body);
    piece('cap', 'black', spline('60,51! 63,51.6! 63,47! 68,49! 80,58 81,70! 73,65 66,59.6'), body);
    piece('eye stripe', 'black', stroke('80,72.6,2.4 71,70,4 62,64.6,4.6 53,56,3'), body);
    const wing = piece('wing', 'indigo', spline('53,58 59,52 59,40 52,26 41,11! 41,28 42,43 46,54'));
    piece(
      'flight feathers',
      'mist',
      unite(leaf(46, 47, -97, 28, 3), leaf(50, 46, -103, 33, 3.2), leaf(55, 46, -108, 25, 3, 1.4)),
      wing,
    );
    piece('shoulder', 'slate', unite(ellipse(52, 54, 10, 6), feathers('46,53 57,51', 3, -100, -98, 13, 6)), wing);
    piece('bill', 'char', spline('78.6,70.2! 86,72.4 94,73.6! 86,75.6 77.6,75! 76.6,72.4!'));
    piece('eye ring', 'grey', circle(70.6, 69.6, 2.4));
    piece('eye', 'black', circle(70.7, 69.6, 1.85));
    piece('eye glint', 'white', circle(71.2, 69, 0.72));
  },
});
