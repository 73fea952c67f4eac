import { circle, defineMotif, ellipse, leaf, limb, polygon, spline, stroke, unite, weld } from '../../src/kit';

// Known by its pink S-curved neck, bent black-tipped bill and one-legged stance.
export default defineMotif({
  title: 'Flamingo',
  tags: ['pink', 'tropical', 'florida', 'beach', 'summer', 'wading bird', 'lagoon', 'caribbean'],
  sizeIn: 20,
  scenery: ['pool'],
  draw(piece) {
    piece('pool', 'aqua', spline('28,98! 40,95.6 58,95.6 72,98! 62,99.4! 65,101! 48,102 34,101! 38,99.4!'));
    piece(
      'tucked leg',
      'coral',
      unite(
        limb('44,54,2.4 29,69,1.6! 52,73,1.4'),
        circle(29.4, 68.8, 1.5),
        spline('51,72! 56,74 57,80! 54.6,78! 52.6,79.6!'),
      ),
    );
    piece(
      'standing leg',
      'coral',
      weld(
        unite(
          limb('48,54,2.6 47,76,1.6 48,98,1.5'),
          ellipse(47, 76, 1.5, 2),
          polygon('46.4,99 47.6,96.6 56,98.6 53,99.2 53,100.4'),
        ),
        1,
      ),
    );
    piece('black wing tips', 'black', unite(leaf(32, 46, 152, 17, 4.4, 1), leaf(34, 48, 143, 14, 4)));
    const neck = stroke('57,47,12 66,41,7 66.6,31,5 60,20,4.4 57.6,10,4.4 62.6,3.6,5 68,5,6');
    const body = piece(
      'body',
      'pink',
      weld(
        unite(
          neck,
          ellipse(67, 5.4, 4.8, 3.8, 35),
          spline('20,48! 29,39 41,33.6 53,35 61,42 62,50 53,55 48,59! 45,56 34,53'),
        ),
        1.4,
      ),
    );
    piece(
      'neck and belly shadow',
      'coral',
      unite(
        stroke('60,3,0 55.6,10,3 58,21,3.4 64,31,3 63,40,0'),
        spline('70,36! 65,46 56,51! 57,48.6! 48,51 28,48! 40,64 66,56'),
      ),
      body,
    );
    const wing = piece(
      'wing',
      'scarlet',
      spline('57,42 51,35.4 41,33.4 29,38 17,49! 25,46.6! 21,53! 30,49! 28,54! 40,51 51,49'),
    );
    piece(
      'long plumes',
      'coral',
      spline('58,42 52,34 40,32 30,37 23,44! 33,41! 27,48! 38,44.6! 34,50! 44,47! 43,50! 53,48.6'),
      wing,
    );
    piece(
      'shoulder plumes',
      'pink',
      spline('59,43 53,35 42,33.4 33,37.6! 42,37! 36,42! 46,40.4! 42,45! 50,43.6! 49,47! 55,47'),
    );
    const bill = piece('bill', 'parch', spline('67.6,4.6! 72,5.4 76,9 76.6,13.6 73.4,18.4! 72.6,13.4 68.6,9.6! 69,7'));
    piece('bill tip', 'black', spline('71,13.4! 74,11.6 76,8.4! 80,12 74,21'), bill);
    piece('eye', 'yellow', circle(67.2, 4.8, 1.35));
    piece('pupil', 'black', circle(67.3, 4.8, 0.75));
  },
});
