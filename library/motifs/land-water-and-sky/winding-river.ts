import {
  defineMotif,
  ellipse,
  grow,
  move,
  puff,
  rectangle,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Winding River',
  tags: ['stream', 'creek', 'valley', 'meander', 'water', 'meadow', 'landscape', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, 0, 100, 60);
    piece('far hills', 'slate', spline('0,20! 0,6! 16,1 36,6 54,10 72,4 86,1.6 100,5! 100,20!'));
    piece(
      'far woods',
      'forest',
      unite(scallops('0,11 20,10 44,12.6', 15, 2.3, 0.35, 2), scallops('68,12 84,10.6 100,10', 11, 2.3, 0.35, 6)),
      frame,
    );
    piece('far meadow', 'sage', spline('0,30! 0,12! 24,11.6 54,12 80,12 100,11! 100,30!'));
    piece('middle meadow', 'lime', spline('0,44! 0,17! 22,18 50,23 78,19 100,17! 100,44!'));
    const willows = piece(
      'willows',
      'forest',
      unite(puff('6,31 10,24 17,23 23,31', 11, 2.8, 0.25, 3), puff('79,35 83,27.6 90,26 95,32', 11, 2.6, 0.25, 8)),
    );
    piece('willow tops', 'green', move(willows, -2, -4), willows);
    piece('near meadow', 'moss', spline('0,60! 0,30! 20,29 50,35 80,34 100,29! 100,60!'));
    const river = spline(
      '55,12! 45,15.6 49,20 60,24 50,28.6 28,35 23,43 33,51 28,60! 74,60! 68,50 48,42 52,36.6 70,30 73,23.6 58,18.4 51,15.6 59,12!',
    );
    piece('riverbank', 'bark', grow(move(river, 0, -0.6), 1), rectangle(0, 12, 100, 48));
    piece(
      'sandbar',
      'sand',
      unite(spline('64,32! 55,40 62,44.6 70,52! 40,44!'), spline('38,30! 19,37 18,44 31,53! 36,44!')),
    );
    piece('river', 'sky', river);
    piece(
      'current',
      'sea',
      spline('55,19.6! 67,25 56,31.4 37,38 39,45 54,53 55,61! 20,61! 16,38! 48,27 62,24.6'),
      river,
    );
    piece('deep water', 'deep', spline('40,30! 30,37.6 30,44 40,52 38,61! 20,61! 16,34!'), river);
    piece(
      'glint',
      'white',
      unite(
        stroke('46,55,0 56,54.6,1.2 66,55.4,0'),
        stroke('38,48,0 47,47.8,1.1 56,48.6,0'),
        stroke('40,36,0 46,34.4,.9 54,33.4,0'),
      ),
    );
    piece(
      'ferny bank',
      'fern',
      unite(spline('0,60! 0,44! 14,48 26,56 31,60!'), spline('70,60! 84,49 100,43! 100,60!')),
    );
    piece('rushes', 'lime', unite(tufts('79,58 84,58', 5, -120, -62, 11, 1.7, 0.7, 2), ellipse(81.5, 58, 3.4, 0.9)));
  },
});
