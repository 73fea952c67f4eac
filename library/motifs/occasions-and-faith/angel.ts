import {
  band,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  place,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Angel',
  tags: [
    'christmas',
    'guardian angel',
    'wings',
    'halo',
    'herald',
    'trumpet',
    'heaven',
    'faith',
    'memorial',
    'christian',
  ],
  sizeIn: 20,
  draw(piece) {
    const head = { x: 64, y: 25, turn: -12, scale: 0.66 };
    piece(
      'far wing',
      'mist',
      unite(spline('56,42 46,28 44,10 52,17 57,28'), tufts('52,34 47,16', 4, 200, 246, 17, 6.4, -1, 3)),
    );
    piece(
      'flight feathers',
      'slate',
      unite(spline('54,48 36,42 22,16 42,22'), feathers('48,42 36,30 26,17', 7, 124, 216, [17, 29], 7.6, -1.4)),
    );
    piece(
      'middle feathers',
      'silver',
      unite(spline('54,46 40,38 26,17 42,22'), feathers('50,41 39,29 30,18.6', 7, 124, 210, [11, 21], 6.2, -1)),
    );
    piece(
      'wing top',
      'white',
      unite(spline('57,42 50,43 40,32 27,20 21,11! 33,16.6 46,21 52,31'), scallops('48,41 39,32 29,20', 5, 3.6)),
    );
    piece('foot', 'dawn', unite(limb('28,88,4 21,96,2.8'), leaf(22.4, 94.6, 126, 9.4, 3.8, 0.6)));
    piece(
      'trumpet',
      'gold',
      unite(stroke('69,28,1.2 88,22,1.7'), spline('86,21.6! 93,17.6 96.6,12.4! 100.4,24.4! 94.6,22.6 86.6,23.4!')),
    );
    piece(
      'face',
      'dawn',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          head,
        ),
        limb('63,29,3.8 62,37,4.2'),
      ),
    );
    const robe = piece(
      'robe',
      'sky',
      spline('58,35! 65,35! 69,43 67,54 66,67 60,81 47,92 35,100! 30,92 20,89 13,83 2,79! 20,76 37,67 50,55 53,44'),
    );
    piece(
      'robe fold',
      'blue',
      unite(spline('54,54! 41,70 14,85! 22,92! 44,74'), spline('60,55! 53,75 30,94! 37,100! 56,78')),
      robe,
    );
    piece('hem', 'gold', stroke('2,79,5 13,83,5 20,89,5 30,92,5 35,100,5'), robe);
    piece('sash', 'gold', stroke('50,53,3 58,56,3 68,56,3'), robe);
    piece('hand', 'dawn', unite(limb('77,35,2.8 79,27,2.3'), ellipse(79.6, 25, 2.2, 3, 10)));
    const sleeve = piece('sleeve', 'white', spline('57,39 62,37.6 70,40! 74,32! 80,33! 79,45 73,58! 65,50 59,45'));
    piece('sleeve fold', 'mist', spline('59,43! 69,47 77,39! 76,50 73,60! 62,52'), sleeve);
    piece('cuff', 'gold', stroke('73.6,32.4,2.4 80.4,33.6,2.4'));
    piece(
      'hair',
      'rust',
      place(
        spline('8.6,-4.6! 5,-10.6 -4,-11.6 -11,-5 -14,4 -20,9 -26,9! -22,14 -17,14! -21,20! -10,17 -3,8 0,-2'),
        head,
      ),
    );
    piece('halo', 'gold', band(ellipse(61, 12.6, 8.6, 3, -14), 1.4));
    piece('closed eye', 'rust', place(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), head));
  },
});
