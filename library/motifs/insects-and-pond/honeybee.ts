import {
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  polar,
  polygon,
  range,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Honeybee',
  tags: ['bee', 'honey', 'honeycomb', 'beekeeper', 'hive', 'insect', 'pollinator', 'garden', 'summer', 'gold'],
  sizeIn: 12,
  scenery: ['honeycomb', 'honey cell'],
  draw(piece) {
    const comb = (
      [
        [-22.5, 26],
        [0, 39],
        [22.5, 26],
        [22.5, 52],
        [0, 13],
        [45, 39],
      ] as const
    ).map(([x, y]) => polygon(range(6).map(corner => polar(x, y, 15, corner * 60))));
    piece('honeycomb', 'tan', grow(unite(...comb.map(cell => grow(cell, 0.2))), 1));
    comb.forEach((cell, index) => piece('honey cell', index % 2 === 0 ? 'dawn' : 'yellow', grow(cell, -1.4)));

    const posed = (half: Region): Region => turn(mirror(half), -18);
    piece(
      'legs and antennae',
      'black',
      posed(
        unite(
          ...[
            '0,-6,3 13,-13,2.6! 16,-22,1.8 19,-25,1.2',
            '0,0,3 17,7,2.6! 23,15,1.8 27,17,1.2',
            '0,3,3 16,17,3! 20,29,4 20,35,2 23,40,1.2',
            '0,-8,2 2,-22,1.5 5,-29,1.4! 12,-34,1.5',
          ].map(limb),
        ),
      ),
    );
    const abdomen = piece('abdomen', 'orange', posed(spline('-.1,5! 7,7 12,16 12,28 7,39 -.1,45!')));
    piece('abdomen highlight', 'gold', posed(ellipse(0, 22, 6, 16)));
    piece(
      'stripe',
      'black',
      posed(
        unite(
          stroke('-.1,16,4 7,15,4 14,12,4'),
          stroke('-.1,25,4.4 7,24,4.4 14,21,4.4'),
          stroke('-.1,33.4,4.4 7,32.4,4.4 14,29,4.4'),
          ellipse(0, 44, 9, 5.4),
        ),
      ),
      abdomen,
    );
    piece('hindwing', 'mist', posed(spline('6,-1! 22,0 35,6 35,12 26,13 14,7')));
    const forewings = piece('forewing', 'sky', posed(spline('6,-5! 22,-13 40,-15 49,-10 45,-2 32,2 18,0')));
    piece(
      'wing vein',
      'slate',
      posed(
        unite(
          ...[
            '6,-5,1.8 22,-12.4,1.8 40,-14.6,1.2',
            '7,-4.6,1.4 26,-6.6,1.3 44,-9,0.4',
            '22,-6,1.3 30,-3,1.2 39,-2.6,0.4',
          ].map(stroke),
        ),
      ),
      forewings,
    );
    piece('head', 'bark', posed(spline('-.1,-25! 5,-23.6 9,-17 7,-12 -.1,-11!')));
    piece('eye', 'black', posed(ellipse(6.2, -18.6, 2.8, 4.6, -22)));
    const thorax = piece(
      'fuzzy thorax',
      'gold',
      posed(spline('-.1,-14! 6,-13 11,-8! 9.6,-7.6! 12.4,-2! 10.4,-2.4! 11,4! 8.6,2.6! 7.6,8! 5,6! 3,10! -.1,8!')),
    );
    piece('back', 'brown', posed(spline('-.1,-9.6! 4.6,-8.4 7,-3 6,3! 4,1.6! 2.6,5! -.1,3.6!')), thorax);
  },
});
