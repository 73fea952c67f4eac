import {
  defineMotif,
  ellipse,
  grow,
  limb,
  place,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

// A backpacker stepping uphill with a staff.
export default defineMotif({
  title: 'Hiker',
  tags: ['hiking', 'backpacker', 'trail', 'walking', 'trek', 'mountain', 'backpack', 'camping'],
  sizeIn: 14,
  scenery: ['rock'],
  draw(piece) {
    const head = { x: 52.4, y: 13.6, turn: -6, scale: 0.72 };
    piece('rock', 'tan', spline('45,100! 49,92! 55,85.6! 70,85! 80,83.6! 86,90! 89,100!'));
    piece('staff', 'bark', limb('71,17,2.6 72.6,34,2.2 77,84,1.8'));
    const boot = spline('-3,-4! 3,-4! 3.6,-.4 8,1.6 9.4,5! 1.4,5! .8,4.2! 0,5! -3.8,5! -3.8,1');
    piece('boot', 'bark', unite(place(boot, { x: 61.8, y: 80.8 }), place(boot, { x: 33, y: 94, turn: 8 })));
    const pack = unite(
      spline('32,21 41,20.6 43,30 39,47 30,49 25,45 26.6,32'),
      spline('27,33 22,34.6 20.6,43 26,45.6'),
    );
    const jacket = weld(
      unite(
        spline('45,20.6! 53.6,23.4! 56,29 56.4,38 53.6,47 54.6,53! 45,54.6 36.4,52! 38,42 40,28'),
        stroke('48,28,9 54,37.6,7.6 59,40,6.8 69.4,35.4,5'),
      ),
      0.6,
    );
    // The seams and folds are slits, over the dark piece that joins the trousers to the bedroll.
    piece(
      'trousers and bedroll',
      'indigo',
      unite(
        spline(
          '38,49! 53,49! 57,53 66,57 68.8,62 66.8,70 65.4,78! 58.2,78! 57.8,71 59.4,65.6! 48.6,63.6! 44.4,76 40,85 37.2,92! 29.8,91! 31.4,82 35,73 35.4,62 35.4,55',
        ),
        grow(unite(pack, jacket), -0.8),
        place(rectangle(-9, -4.2, 17, 8.4, 4), { x: 34, y: 18.6, turn: 12 }),
      ),
    );
    piece(
      'face and hand',
      'tan',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          head,
        ),
        limb('51,17,5 50,26,5'),
        limb('50,26,3 55,37,3 59,40,3 70,35,3.4'),
        ellipse(72.2, 34, 3.2, 2.7, -20),
      ),
    );
    piece('jacket', 'scarlet', subtract(jacket, stroke('47,34,0 51,41,1.5 55,44,1.2')));
    piece(
      'pack',
      'gold',
      subtract(
        unite(
          pack,
          stroke('40,23,3 46,23.6,2.6 48,27,2.4 44.6,34,2.2 39,39,2'),
          stroke('36,45,3 45,48,2.8 53.8,48,2.6'),
        ),
        stroke('29.6,27.6,1 34,30.6,1.4 40,29.6,1'),
        stroke('28,35,1.2 26.8,43,1.2'),
      ),
    );
    piece('hair', 'bark', place(spline('7,-6! -4,-9 -9.6,-3 -8.6,4 -5,8! -2.6,2! -.6,3! 1.6,-2'), head));
    piece(
      'hat',
      'gold',
      place(spline('-16,-2! -9,-6.4! -7.6,-13 -3,-15 1,-14 5,-14.6 8,-7.6! 17,-6.4! 9,-3.6 -4,-2.4'), head),
    );
  },
});
