import { defineMotif, ellipse, limb, place, rectangle, spline, stroke, unite } from '../../src/kit';

// A backpacker stepping uphill with a staff.
export default defineMotif({
  title: 'Hiker',
  tags: ['hiking', 'backpacker', 'trail', 'walking', 'trek', 'mountain', 'backpack', 'camping'],
  sizeIn: 14,
  draw(piece) {
    piece('staff', 'bark', limb('78,24,2.2 79,87,1.8'));
    piece('pack', 'gold', unite(spline('29,20 42,19 43,32 37,50 26,51 21,46 23,33'), rectangle(17.6, 35, 10, 13, 3.4)));
    piece(
      'face, hand and legs',
      'tan',
      unite(
        spline('49,8 58,8 60,12 61.6,15! 59.6,16! 58.6,20 54,20.6! 52,26! 46,24! 48.6,17'),
        stroke('49,23,4 42,54'),
        limb('49,29,5 61,40,5 68,38.6,4.2 76,34,3.4'),
        ellipse(77.6, 33.4, 3.2, 2.9),
        limb('44,55,9 60,62,7.4 62,64,6.6! 61,72,6.2 61.6,81,4'),
        limb('40,57,9 36,73,6.6! 30.6,81,6.2 25,91,4'),
      ),
    );
    piece('shorts', 'forest', spline('35,48! 50,48! 53,53 61,57! 56,67! 45,63! 42,71! 31,68! 32,57'));
    piece(
      'shirt',
      'scarlet',
      spline('45,21.6! 52.6,24.6! 56,30 64,36! 61,44! 54,40! 51,52! 42,53 33.6,50! 37,36 40,26'),
    );
    piece(
      'straps',
      'gold',
      unite(limb('41,23,3 47,24.6,2.8 48,32,2.4 43,40,2 36,44,2'), stroke('35,43,3 35,48! 51,50')),
    );
    piece('pack flap', 'bark', spline('28,20! 41,20! 39,28 33,33 23,31!'));
    const boot = spline('-3.4,-4! 3.4,-4! 4,0 9,2 10.6,6! -4,6! -4.2,1');
    piece('boot', 'bark', unite(place(boot, { x: 61.6, y: 82 }), place(boot, { x: 24.6, y: 92, turn: 24 })));
    piece(
      'hat and bedroll',
      'forest',
      unite(
        spline('39,12! 46,8! 47,2 53,.6 58,1.6 60,6.6! 68,7.6! 59,10.6 48,12.6'),
        place(rectangle(-10, -5, 20, 10, 4.6), { x: 33.6, y: 16, turn: 10 }),
      ),
    );
  },
});
