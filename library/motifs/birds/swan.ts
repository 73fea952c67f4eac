import { circle, defineMotif, ellipse, grow, leaf, rim, spline, stroke, subtract, unite, weld } from '../../src/kit';

// Known by its S-curved neck, arched wings and orange bill with a black knob.
export default defineMotif({
  title: 'Swan',
  tags: ['mute swan', 'white', 'lake', 'pond', 'graceful', 'wedding', 'water bird', 'swimming'],
  sizeIn: 16,
  scenery: ['water', 'near ripple', 'ripple glint'],
  draw(piece) {
    piece('water', 'lake', spline('2,75! 22,70 60,69 90,70 102,74! 90,77! 95,80! 66,83 38,83 12,80! 18,77.6!'));
    piece('far wing', 'mist', spline('38,58! 39,42 48,29 62,22 76,20! 72,25! 80,25! 75,30! 80,33! 66,56!'));
    const neck = stroke('30,66,20 23.6,53,13 27,39,8.6 33,25,7 32,12,7.2 24,7.6,8.4 17.6,12,8.4');
    const body = piece(
      'body',
      'silver',
      weld(
        unite(
          neck,
          ellipse(19.6, 11, 6.6, 4.8, -45),
          spline('18,58 30,52 50,56 80,58 98,50! 93,64 82,76! 26,76! 19,68'),
        ),
        2.4,
      ),
    );
    piece(
      'neck and breast',
      'white',
      subtract(grow(body, -0.6), rim(body, -2.8, 0), spline('17,64! 25,70 36,70 42,67! 36,50! 104,44! 104,80! 16,80!')),
    );
    piece('hull shadow', 'mist', spline('24,73! 50,68 80,62 98,52! 96,78! 24,78!'), body);
    const wing = piece(
      'near wing',
      'silver',
      spline(
        '36,60 41,48 54,37 72,32 90,29! 85,36! 93,36! 86,43! 93,45! 84,51! 89,54! 79,58! 82,62! 68,68 52,71 41,68',
      ),
    );
    piece(
      'plume shadows',
      'slate',
      unite(
        leaf(54, 50, -25, 34, 2.4, -3),
        leaf(54, 52, -16, 34, 2.4, -1),
        leaf(54, 54, -6, 31, 2.4, 1),
        leaf(54, 57, 2, 26, 2.4, 2.4),
        ellipse(54, 54, 3, 6),
      ),
      wing,
    );
    piece(
      'wing coverts',
      'white',
      spline('36.8,60 42,48 54,37.8 76,32.4! 64,40! 73,40! 63,47! 72,49! 62,54! 69,58! 59,60! 63,65! 50,67.6 41,66'),
    );
    piece('bill', 'orange', spline('13,13.6! 11.6,19 9.4,24.4 11.6,24.4 15,20 18.6,16.6!'));
    piece(
      'knob and mask',
      'black',
      unite(
        spline('13.4,12.4! 19.4,11! 17.8,14 18.6,17! 15.6,15.6 12.6,15.6!'),
        circle(13.2, 13.6, 1.5),
        ellipse(19.2, 11.2, 1.3, 0.95, -20),
      ),
    );
    piece('near ripple', 'sea', stroke('10,73,0 26,76,3.6 44,75.6,4 62,76.4,4 80,75.8,3.6 98,72,0'));
    piece('ripple glint', 'white', stroke('26,79.6,0 46,80.4,1.6 68,80,0'));
  },
});
