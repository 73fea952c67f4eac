import {
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  mix,
  move,
  petal,
  place,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// Known by its purple goblets, orange stigmas and grassy leaves pushing through snow.
export default defineMotif({
  title: 'Crocus',
  tags: ['spring', 'bulb', 'purple', 'march', 'early', 'snow', 'garden', 'saffron'],
  sizeIn: 10,
  pack: '2027-03',
  scenery: ['snow shadow', 'snow'],
  draw(piece) {
    piece(
      'leaves',
      'forest',
      unite(
        leaf(44, 97, -140, 46, 5, 4),
        leaf(46, 97, -106, 56, 5, 2),
        leaf(54, 97, -74, 66, 5, -2),
        leaf(57, 97, -36, 44, 5, -4),
        ellipse(50, 96, 9, 3),
      ),
    );
    for (const pose of [
      { x: 49, y: 52, turn: -2, scale: 1.12 },
      { x: 29, y: 71, turn: -30, scale: 0.86 },
    ]) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece(
        'stem',
        'sage',
        stroke(
          `${pose.x},${pose.y - 2},5 ${mix(pose.x, 49, 0.4)},${mix(pose.y, 97, 0.5)},3.8 ${mix(pose.x, 50, 0.6)},97,4`,
        ),
      );
      piece('back petals', 'plum', posed(unite(petal(0, 0, -104, 41, 17), petal(0, 0, -76, 41, 17))));
      piece(
        'stigma',
        'orange',
        posed(unite(limb('0,-16,2 -4.6,-32,3.6'), limb('0,-16,2 0,-35,3.8'), limb('0,-16,2 4.6,-32,3.6'))),
      );
      piece('side petals', 'purple', posed(mirror(spline('-.1,2! 9,-4 18,-17 20,-35! 10,-29 4,-18 -.1,-8!'))));
      const front = piece(
        'front petal',
        'lilac',
        posed(spline('0,3! -8,-6 -10,-17 -6,-25 0,-28.6! 6,-25 10,-17 8,-6')),
      );
      piece(
        'petal veins',
        'plum',
        posed(unite(leaf(0, 3, -90, 25, 2.8), leaf(0, 3, -106, 20, 2.6, -1), leaf(0, 3, -74, 20, 2.6, 1))),
        front,
      );
    }
    piece('bud stem', 'sage', stroke('71,72,4.4 64,85,3.6 59,97,3.8'));
    const bud = piece('bud', 'gold', spline('67,76! 69,63 76,51 88,44! 89,57 82,69 71,78!'));
    piece('bud petal', 'yellow', spline('69,77! 64,62 76,46 88,44! 81,54 78,67'), bud);
    piece('front leaves', 'moss', unite(leaf(49, 98, -112, 32, 4.6, 2), leaf(51, 98, -72, 34, 4.6, -2)));
    const snow = piece('snow shadow', 'mist', spline('18,102! 27,95 38,92 50,94 62,92 74,96 84,102! 52,104'));
    piece('snow', 'white', move(snow, -2, -3.4), grow(snow, -0.8));
  },
});
