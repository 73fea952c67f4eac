import { circle, defineMotif, ellipse, limb, place, spline, stroke, unite, weld } from '../../src/kit';

// She rides her broom across the full moon, with hair and cape streaming.
export default defineMotif({
  title: 'Flying Witch',
  tags: ['halloween', 'witch', 'broomstick', 'broom', 'full moon', 'magic', 'spooky', 'october'],
  sizeIn: 18,
  pack: '2027-10',
  scenery: ['moon shade', 'moon'],
  draw(piece) {
    const moon = piece('moon shade', 'gold', circle(52, 44, 37));
    piece('moon', 'yellow', circle(48, 41, 35.6), moon);
    const cape = piece(
      'cape',
      'black',
      spline('44,35! 56,38 70,36 87,29! 84,38 79,41! 85,43 91,42! 84,50 75,51! 77,55! 62,57 48,52!'),
    );
    piece('cape lining', 'purple', spline('48,42! 64,45 84,44! 74,49! 72,54! 52,55!'), cape);
    piece('broom handle', 'bark', limb('1,48,2.4 12,52.6,2.6 40,60,2.8 80,71,2.8'));
    piece(
      'bristles',
      'tan',
      spline('76,68! 86,66 98,68 109,66! 104,72! 111,75! 103,77.6! 108,84! 99,82.6! 100,89! 86,82 75,73!'),
    );
    piece(
      'bristle shade',
      'bark',
      unite(
        stroke('78,71,2 92,71,2 103,71,0'),
        stroke('78,71,2 91,76,2.2 102,80,0'),
        stroke('78,71,2 87,79,2 97,85,0'),
      ),
    );
    piece('broom binding', 'orange', limb('79,67.6,2.8 77.4,74'));
    for (const [x, y, degrees] of [
      [44, 73, -34],
      [35, 72, -8],
    ] as const) {
      const pose = { x, y, turn: degrees };
      piece('stocking', 'orange', place(stroke('0,-4,5 0,10,3.2'), pose));
      piece(
        'boot',
        'black',
        place(spline('-2.8,7! 2.8,7! 2.2,12 3,18! 1,18! 0,16! -5,18.6 -9,17.6 -11,14! -7,15 -2.6,12.6'), pose),
      );
    }
    const dress = piece(
      'dress',
      'plum',
      spline(
        '39,36! 47,36! 51,44 54,52 62,58 68,68 72,76! 64,74! 62,80! 55,75.6! 50,79! 45,74! 38,76! 36,72! 30,73! 28,62 31,56 42,52! 37,45',
      ),
    );
    piece(
      'skirt folds',
      'black',
      unite(
        stroke('42,52,3 53,50.6'),
        stroke('50,52,2 57,62,3.6 63,74,0'),
        stroke('49,52,2 46,62,3.4 50,75,0'),
        stroke('46,52,2 37,61,2.6 37,70,0'),
      ),
      dress,
    );
    piece('hand', 'moss', ellipse(23.6, 55, 3, 2.4, -20));
    piece('sleeve', 'black', spline('41,38 46,39 44,46 36,53 29,60! 24.6,51.6! 34,46'));
    piece(
      'face',
      'moss',
      spline('34,21! 33.4,26 29.6,30! 33.2,30.6! 33.4,32! 36.6,31.6! 33.6,33.4! 33.8,36 39,35! 40,38.6! 44,37! 46,22!'),
    );
    piece(
      'hair',
      'orange',
      unite(
        spline('38,22! 40,28 43,35 50,35 52,28 47,20!'),
        stroke('46,24,6 56,26,6 63,22,3.6 70,23,0'),
        stroke('46,31,7 56,34,6 64,30,4 73,30,0'),
      ),
    );
    piece('eye', 'black', stroke('34.6,26.8,.6 36,27.8,1 38,26.8,.4'));
    const hat = piece(
      'hat',
      'black',
      weld(
        unite(
          spline('32,21! 38,10 46,1 54,0 62,6! 53,5 49,9 49,21!'),
          spline('20,23! 32,19.6 48,18 60,19! 50,23 35,24.6'),
        ),
        0.6,
      ),
    );
    piece('hatband', 'plum', stroke('33.6,16.6,3.2 42,17 49,15.8'), hat);
  },
});
