import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  spline,
  star,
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
    piece('glow', 'yellow', posed(circle(0, 33, 22.6)));
    piece('flash', 'white', posed(star(0, 33, 14, 21, 9.6)));
    piece(
      'legs and antennae',
      'black',
      posed(
        unite(
          ...[
            '0,-10,2.8 14,-19,2.2! 16,-28,1.6! 21,-31,1.2',
            '0,0,2.8 15,9,2.4! 18,20,1.7! 23,24,1.2',
            '0,-4,2.8 20,-1,2.4',
            '0,-14,2 2,-28,1.7 6,-38,1.5 13,-45,1.3 21,-46,1.1',
          ].map(limb),
          ellipse(0, -25, 6, 4.6),
        ),
      ),
    );
    const abdomen = piece('abdomen', 'brown', posed(spline('-.1,-12! 7,-9 9.6,6 10,22 7.6,36 -.1,45!')));
    piece(
      'abdomen band',
      'tan',
      posed(unite(...[3, 9, 15].map(y => stroke(`-.1,${y},2.4 5,${y - 0.6},2 10,${y - 3},0.6`)))),
      abdomen,
    );
    piece('lantern', 'lime', posed(spline('-.1,21! 6,20 12,17! 12,48! -.1,48!')), abdomen);
    piece(
      'lantern light',
      'yellow',
      posed(
        subtract(
          spline('-.1,22.6! 5,22 8.6,20.6! 6.6,34 -.1,43!'),
          stroke('1,30,0 5,29.4,1.3 10,27,1.6'),
          stroke('1,36,0 4,35.6,1.2 9,33,1.6'),
        ),
      ),
    );
    const wings = piece('wing', 'sky', posed(spline('4,-8! 22,-5 37,5 44,19! 33,20 21,14 11,4')));
    piece(
      'wing shadow',
      'slate',
      posed(unite(...['24,-1,2 39,13', '20,3,2 32,16', '14,3,2 22,12'].map(vein => stroke(`4,-8,3 ${vein},0`)))),
      wings,
    );
    const covers = piece(
      'wing cover edge',
      'gold',
      posed(spline('3,-13! 16,-17 32,-15.6 44,-9 47,-3 41,-1.6 22,-3.6 3,-6!')),
    );
    piece('wing cover', 'black', subtract(grow(covers, -1.3), posed(circle(0, -8, 9))));
    piece('wing cover sheen', 'grey', posed(stroke('11,-11.6,0 25,-12,2.6 41,-6.6,0')));
    piece('shield', 'gold', posed(spline('-.1,-25! 6,-23 9.8,-16 10,-8! 5,-8.4 -.1,-7!')));
    piece('shield patch', 'scarlet', posed(spline('-.1,-22! 4.6,-20.4 7,-15.6 6.6,-11! -.1,-10!')));
    piece('shield stripe', 'black', posed(spline('-.1,-23! 1.8,-20 1.5,-15 3,-9.6! -.1,-5!')));
  },
});
