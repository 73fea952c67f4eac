import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  range,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Firefly',
  tags: ['lightning bug', 'glowworm', 'insect', 'beetle', 'glow', 'night', 'summer', 'light', 'yellow'],
  sizeIn: 12,
  draw(piece) {
    const posed = (half: Region): Region => turn(mirror(half), 24);
    piece(
      'rays',
      'gold',
      posed(
        unite(circle(0, 30, 15), ...range(6).map(index => leaf(0, 30, 90 - index * 24, index % 2 === 0 ? 34 : 28, 5))),
      ),
    );
    piece('glow', 'yellow', posed(circle(0, 30, 17)));
    piece(
      'legs and antennae',
      'black',
      posed(
        unite(
          ...[
            '0,-10,2.4 13,-16,2! 16,-24,1.2',
            '0,0,2.4 13,12,2! 15,20,1.2',
            '0,-14,2 2,-26,1.6 7,-35,1.4 15,-40,1.2 21,-39,1.1',
          ].map(limb),
          circle(0, -24, 5),
        ),
      ),
    );
    const abdomen = piece('abdomen', 'brown', posed(spline('-.1,-12! 7,-9 9,6 9.6,22 7,34 -.1,41!')));
    piece('lantern', 'lime', posed(spline('-.1,20! 12,17! 12,44! -.1,44!')), abdomen);
    piece(
      'lantern light',
      'white',
      posed(subtract(spline('-.1,22! 7.6,20.4! 5.6,32 -.1,38.4!'), stroke('-.1,29,1.6 9,27,1.6'))),
    );
    piece('abdomen band', 'tan', posed(unite(stroke('-.1,6,1.4 10,4,1.4'), stroke('-.1,13,1.4 10,11,1.4'))), abdomen);
    const wings = piece('wing', 'sky', posed(spline('4,-8! 22,-4 38,6 42,15 35,18 21,12 10,2')));
    piece('wing vein', 'slate', posed(stroke('5,-7,1.4 22,4,1.3 37,14,0.4')), wings);
    const covers = piece('wing cover edge', 'gold', posed(spline('3,-13! 18,-17 35,-15 46,-8! 36,-3 19,-3 3,-7!')));
    piece('wing cover', 'char', grow(covers, -1.3));
    piece('shield', 'gold', posed(spline('-.1,-24! 6,-22 9.4,-16 9,-10! -.1,-9!')));
    piece('shield patch', 'scarlet', posed(spline('-.1,-21.6! 4.6,-20 7,-15.6 6.6,-11.8! -.1,-11!')));
    piece('shield stripe', 'black', posed(ellipse(0, -16, 2, 5.4)));
  },
});
