import {
  band,
  circle,
  defineMotif,
  ellipse,
  limb,
  rectangle,
  rim,
  scallops,
  soften,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A streamlined enamel mixer with its whisk over a steel bowl.
export default defineMotif({
  title: 'Stand Mixer',
  tags: ['baking', 'kitchen', 'mixer', 'baker', 'appliance', 'mixing bowl', 'retro', 'cooking'],
  sizeIn: 13,
  draw(piece) {
    const stand = piece(
      'stand',
      'red',
      soften(spline('64,28! 88,28! 86,52 90,80 93,94! 54,98 12,95! 14,88 40,86 62,85 70,72 70,48'), 2),
    );
    piece(
      'stand shade',
      'wine',
      spline('62,28! 66,42! 79,43! 80,62 82,82 72,92 10,92.6! 10,102! 98,102! 98,28!'),
      stand,
    );
    piece('stand shine', 'coral', stroke('74,48,0 75,66,2.8 71,83,0'));
    piece('bowl rim', 'silver', ellipse(37, 55, 29, 7));
    const inside = piece('inside of bowl', 'steel', ellipse(37, 55, 26.6, 5.2));
    piece('batter', 'cream', scallops('16,62 37,59 58,62', 6, 6), inside);
    piece(
      'whisk',
      'grey',
      unite(
        limb('36,33,3 36,42'),
        band(spline('36,39! 44,48 44,57 36,62 28,57 28,48'), 1.4),
        band(spline('36,39! 39.4,50 36,62 32.6,50'), 1.2),
        rectangle(28, 30, 16, 7, 2),
      ),
    );
    piece('bowl handle', 'grey', limb('11,62,3 2,63 2,73 15,78'));
    const bowl = piece(
      'bowl',
      'grey',
      spline('8,55! 20,59.6 37,61 54,59.6 66,55! 63,72 50,85! 52,89! 37,91 22,89! 24,85! 11,72'),
    );
    piece('bowl light', 'silver', spline('6,52! 56,52! 54,69 44,81 30,83 6,72!'), bowl);
    piece('bowl shine', 'white', stroke('15,62,0 19,72,4 28,81,0'));
    piece('hub', 'grey', rectangle(7, 14, 10, 12, 3));
    const head = piece('head', 'red', spline('13,20 18,8 38,2 64,3 84,10 92,22 88,32 66,34 40,32 19,31'));
    piece('head shade', 'wine', rim(head, -2, -5));
    piece('head shine', 'coral', stroke('20,14,0 32,8,4 54,7,3.6 74,11,0'));
    piece('chrome band', 'silver', stroke('11,21,3.6 50,22 94,24'), head);
    piece('dial', 'silver', circle(77, 36, 5));
    piece('dial center', 'steel', circle(77, 36, 2.4));
    piece('speed lever', 'steel', unite(limb('54,22.2,1.4 68,22.8'), circle(60, 22.4, 2.6)));
  },
});
