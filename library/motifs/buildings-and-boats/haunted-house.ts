import {
  band,
  circle,
  defineMotif,
  grow,
  mirror,
  place,
  polygon,
  rectangle,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A crooked mansion with a leaning tower and every lamp lit.
export default defineMotif({
  title: 'Haunted House',
  tags: ['halloween', 'spooky', 'mansion', 'victorian', 'bats', 'full moon', 'ghost', 'october'],
  sizeIn: 18,
  pack: '2027-10',
  scenery: ['moon', 'bat'],
  draw(piece) {
    piece('moon', 'parch', circle(62, 32, 29));
    piece('chimney', 'char', polygon('22,46 19,28 17,28 16.6,24.6 26,23 26.4,26.4 25,27 28,46'));
    piece('side wing', 'slate', polygon('60,62 90,64 85,96 60,96'));
    piece('wing roof', 'black', spline('60,48! 72,51 85,47! 88,59 97,68! 78,66 60,68!'));
    const walls = piece('walls', 'plum', spline('13,56! 66,54! 65,97! 20,97! 19,76'));
    piece('eave shadow', 'indigo', polygon('10,55 68,52 68,98 61,98 62,64 10,65'), walls);
    piece('main roof', 'black', spline('20,37! 42,40 62,36! 65,49 73,58! 40,57 5,61! 16,51'));
    const tower = piece('tower', 'slate', spline('34,26! 57,28! 54,52 54,97! 35,97! 37,56'));
    piece('tower shade', 'indigo', polygon('30,24 60,24 60,98 51.6,98 51,52 53,33 30,31'), tower);
    piece('spire', 'black', spline('28,28! 38,19 44,6 52,-6! 51,8 55,21 63,31! 46,28'));
    piece('porch roof', 'black', spline('29,77! 38,71 44,63! 51,71 60,76! 44,75'));
    const arch = spline('-4,6! -4.4,-2 0,-7! 4.4,-2 4,6!');
    for (const [x, y, size, degrees] of [
      [44.6, 41, 1.05, 4],
      [26, 72, 1, -7],
      [76, 78, 1.2, 6],
      [27, 49, 0.7, -6],
    ] as const) {
      const pose = { x, y, scale: size, turn: degrees };
      const pane = piece('window', 'yellow', place(arch, pose));
      piece(
        'window frame',
        'black',
        unite(
          band(grow(pane, 1), 1.5),
          place(unite(rectangle(-0.6, -6.6, 1.2, 13), rectangle(-4.4, -0.4, 8.8, 1.2)), pose),
        ),
      );
    }
    piece('round window', 'orange', circle(44.4, 56.6, 3));
    const door = piece('doorway', 'orange', spline('38.6,96! 38.4,84 44,78 49.6,84 49.4,96!'));
    piece('door', 'black', polygon('44,82 51,77 51,98 44,94'), door);
    piece('steps', 'char', polygon('16,95 88,94 89,98 56,98 57,101 61,101 62,105 27,105 28,101 32,101 33,98 15,99'));
    piece('boards', 'tan', unite(stroke('21,84,2.4 33,90'), stroke('22,91,2.4 33,83')));
    const bat = mirror(spline('-.1,-1.4! 1.4,-3.4! 2,-1! 6,-4.6 12,-2! 9,-.6 8,2! 5.4,1.2 3.6,3.4! 2,2.6 -.1,5!'));
    piece(
      'bat',
      'black',
      unite(place(bat, { x: 75, y: 22, turn: 14 }), place(bat, { x: 21, y: 11, turn: -18, scale: 0.8 })),
    );
  },
});
