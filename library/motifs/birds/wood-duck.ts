import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  leaf,
  limb,
  move,
  polygon,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// Known by its drooping green crest, white bridle and red eye. It stands on a log.
export default defineMotif({
  title: 'Wood Duck',
  tags: ['duck', 'drake', 'woodie', 'crest', 'pond', 'swamp', 'waterfowl', 'colorful', 'log'],
  sizeIn: 16,
  scenery: ['log', 'log shadow', 'log end'],
  draw(piece) {
    const log = piece(
      'log',
      'bark',
      spline('14,78! 44,77 66,78! 73,72! 77,74! 74,79! 86,80! 82,83! 88,85! 83,88! 44,88 14,89!'),
    );
    piece('log shadow', 'brown', polygon('10,85 50,83.6 44,85.4 70,83 66,85 90,84 90,92 10,92'), log);
    piece('log end', 'sand', ellipse(14, 83.5, 3.4, 5.6));
    const foot = unite(limb('2,-13,2.8 0,-1,2.2'), spline('0,-3! -10,0.6! -7,1.6! -7,4! -3,2.8! -1,4.4! 2.4,-1!'));
    piece('foot', 'gold', unite(move(foot, 38, 78), move(foot, 52, 78.6)));
    const tail = piece('tail', 'indigo', spline('76,43! 90,41 101,37! 101,42 96,48 78,57!'));
    piece('tail sheen', 'blue', leaf(80, 49, -24, 20, 3.4, 1), tail);
    const body = piece(
      'body',
      'wine',
      spline('21,27! 35,28! 40,35 55,35 72,41 86,46! 80,57 66,66 46,70 28,66 18,56 15.6,44 18,34'),
    );
    piece(
      'breast speck',
      'parch',
      unite(
        leaf(21, 44, -90, 3, 1.8),
        leaf(27, 43, -90, 3, 1.8),
        leaf(23, 51, -90, 3.4, 2),
        leaf(26.6, 58, -90, 3.8, 2.2),
      ),
    );
    const flank = piece('flank', 'sand', spline('32,42! 74,46! 75,55 69,70! 32,74! 33,56'), body);
    piece(
      'belly',
      'parch',
      spline('30,60! 46,61! 44,63! 58,61! 56,63.4! 70,60! 66,74! 30,74!'),
      intersect(body, flank),
    );
    const wing = piece('wing', 'black', spline('33,39 42,34.6 56,34.4 72,39 88,41! 78,47 64,52 48,51 37,46'));
    piece(
      'wing feathers',
      'blue',
      unite(leaf(52, 39, 6, 30, 3.8, -1), leaf(50, 43, 4, 28, 4), leaf(48, 46, 9, 22, 3.6, 1)),
      wing,
    );
    piece('shoulder', 'forest', spline('30,32! 50,32! 62,38! 54,39! 60,43! 51,43.6! 55,48! 44,48 30,44!'), wing);
    piece('black side bar', 'black', stroke('34,41,1 35.6,53,4.4 33.4,67,1'));
    piece('white side bar', 'white', stroke('33,39,0 32.6,52,3.2 31,66.6,2'), body);
    const head = piece(
      'head',
      'black',
      spline('14,17! 17,9.6 26,5 37,7.6 44,16 49,31! 44,28! 43,31! 37,26! 35,33! 27,35 19,33! 19,28 14,24!'),
    );
    piece('crest', 'teal', spline('12,16! 14,2 42,2 52,33! 41,19 32,12.6 22,12'), head);
    piece('cheek', 'plum', spline('26,17! 33,17.6 39,23 43,31! 35,25 29,23'), head);
    piece(
      'crest stripe',
      'white',
      unite(stroke('16,14.6,0 22,11,1.2 33,11.4,1.4 42,18.6,1.4 48,30,0'), stroke('27,16,0 35,17.8,1.4 43,28,0')),
    );
    piece('bridle', 'white', spline('14,24! 21,25 26.4,20! 26,27! 31,28 36,26! 32,31 25,32 19,33.4! 16,30'), head);
    const bill = piece('bill', 'red', spline('15,15.4! 10,21 3.4,25 3,27.6 9,27 17.4,24.6! 16.6,20'));
    piece('bill patch', 'white', leaf(13, 22.4, 156, 8.6, 2.6), bill);
    piece('bill tip', 'black', circle(2.6, 26.6, 2.8), bill);
    piece('eye', 'red', circle(22, 16.6, 2.6));
    piece('pupil', 'black', circle(21.8, 16.6, 1.3));
    piece('eye glint', 'white', circle(21.3, 16, 0.55));
  },
});
