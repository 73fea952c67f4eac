import {
  circle,
  defineMotif,
  intersect,
  leaf,
  limb,
  place,
  radial,
  rim,
  spline,
  star,
  stretch,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// Known by its needle bill, ruby throat and blade wings as it hovers at a flower.
export default defineMotif({
  title: 'Ruby-Throated Hummingbird',
  tags: ['hummingbird', 'hummer', 'hovering', 'garden', 'trumpet flower', 'nectar', 'summer', 'green', 'flying'],
  sizeIn: 12,
  scenery: ['stem', 'leaf', 'trumpet', 'flower lip', 'flower throat', 'sepals'],
  draw(piece) {
    piece('stem', 'forest', limb('4,92,2.2 2,76,2 3,63,1.8 7,56,1.8'));
    piece('leaf', 'moss', unite(leaf(3, 82, -30, 21, 8.5, -2), leaf(2.5, 74, -130, 15, 7, 1)));
    piece('trumpet', 'orange', spline('4,57! 9,47 11,37! 23,47! 15,52 8,60!'));
    piece(
      'flower lip',
      'red',
      place(stretch(radial(leaf(0, 0, -90, 14.5, 9.4, 0.6), 6), 0.62, 1), { x: 17, y: 41, turn: -48 }),
    );
    piece('flower throat', 'yellow', place(stretch(star(0, 0, 6, 6.4, 3.2), 0.62, 1), { x: 17, y: 41, turn: -48 }));
    piece('sepals', 'forest', unite(leaf(4, 61, -80, 10, 4), leaf(4, 61, -35, 10, 4)));
    piece('far wing', 'plum', spline('58,42! 58,28 63,13 73,0! 74,7! 72.6,9! 74,15! 72,17! 73,23! 70,42!'));
    piece('far flight feathers', 'indigo', unite(leaf(61, 40, -75, 37, 3, -2.6), leaf(62, 40, -71, 26, 2.8, 1)));
    const tail = piece('tail', 'indigo', spline('69,66! 77,63! 86,73 93,85! 85,81! 86,91! 79,83! 76,93! 72,82'));
    piece('tail light', 'sea', tufts('73,67 76,66', 3, 86, 54, 18, 4), tail);
    piece('bill', 'black', stroke('19,35.4,0.8 31,31.8,1.6 43,30.4,2.8'));
    const body = piece(
      'body',
      'moss',
      spline('40,29! 44,24 51,22.5 57,26 61,35 69,44 75,56 80,72! 76,70! 74,75! 66,70 55,63 47,51 44.5,40 41,32.5!'),
    );
    piece('back shadow', 'forest', unite(rim(body, -4.5, 2), tufts('64,48 71,50', 3, 68, 68, 19, 5)), body);
    piece(
      'breast',
      'white',
      spline('42,36! 56,35! 55,42! 58,48! 55.5,48! 60,56! 57.5,56! 66,64 74,76! 50,70 40,50'),
      body,
    );
    piece('belly shadow', 'sage', spline('45,48! 52,55! 52,53! 58,61! 59,59.5! 68,66 74,76! 50,70'), body);
    const throat = piece(
      'throat',
      'wine',
      spline('40,31.5! 47,32.4 55,34! 56,39! 52.6,39! 52,43! 49,41.6! 47,45! 43,43!'),
      body,
    );
    piece(
      'throat flash',
      'red',
      spline('40,31.5! 46,32.4 51,33.6! 51.6,38! 48.6,37! 47.6,41! 42,39!'),
      intersect(throat, body),
    );
    piece('crown', 'lime', spline('42,27.6! 46,23.6 52,23 56,27! 50,25.6'), body);
    const wing = piece(
      'near wing',
      'plum',
      spline('59,42 66,31 81,19 100,12! 98,18 94,22! 95,23.4! 88,29! 89,31! 82,35.4! 82.6,38! 76,41! 76,44! 66,49'),
    );
    piece(
      'flight feathers',
      'lilac',
      unite(leaf(62, 40, -37, 44, 4.2, -2.5), leaf(62, 42, -29, 30, 3.6), leaf(62, 44, -20, 20, 3.4, 0.8)),
      wing,
    );
    piece('shoulder', 'lime', spline('59,46 58.6,40 62,35 69,31! 67,36! 73,35! 69,40! 74,41! 68,44.4! 70,47! 63,48.6'));
    piece('eye ring', 'white', leaf(47, 29, 8, 7, 3.4));
    piece('eye', 'black', circle(48.4, 29, 2));
    piece('eye glint', 'white', circle(48, 28.4, 0.75));
  },
});
