import {
  circle,
  defineMotif,
  grow,
  intersect,
  mirror,
  move,
  place,
  polygon,
  range,
  rectangle,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Bluebonnet',
  tags: ['texas', 'wildflower', 'blue', 'lupine', 'spring', 'prairie', 'hill country', 'flower'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('46,108,2.8 40,80,2.4 34.6,44,2'),
          stroke('45.6,106,2.2 61,90,2 74,62,2'),
          stroke('45,104,1.8 34,94 22,88'),
          stroke('46,106,1.8 60,100 74,99'),
        ),
        0.6,
      ),
    );
    const fan = (blade: Region): Region =>
      unite(circle(0, 0, 1.2), ...[-116, -58, 0, 58, 116].map(degrees => turn(blade, degrees)));
    for (const pose of [
      { x: 22, y: 88, turn: -62 },
      { x: 74, y: 99, turn: 84, scale: 0.9 },
    ]) {
      piece('leaf', 'forest', place(fan(spline('0,1! -3.4,-10 0,-17! 3.4,-10')), pose));
      piece('leaf veins', 'moss', place(fan(polygon('-.9,0 0,-13 .9,0')), pose));
    }
    const bonnet = spline('0,-6! 4.6,-3.6 5.4,1.6 0,4.4 -5.4,1.6 -4.6,-3.6');
    const spot = spline('0,-3! 1.7,.6 0,2.2 -1.7,.6');
    for (const [pose, rows] of [
      [{ x: 82, y: 34, turn: 16, scale: 0.92 }, 3],
      [{ x: 31, y: 10, turn: -6 }, 4],
    ] as const) {
      const tiers = range(rows).map(row => ({ y: 16 + row * 12.4, reach: 6.6 + row * 1.9, size: 0.82 + row * 0.1 }));
      const tip = mirror(spline('-.1,-5! 2.4,-2.6 2,0! 4.8,1.6 3.6,5! 6.4,7.6 4,12 -.1,13!'));
      piece('tip shade', 'sage', place(grow(tip, 1.3), pose));
      const keels = tiers.map(({ y, reach }) =>
        move(mirror(spline(`-.1,-7! ${reach},-4! ${reach + 5},0 ${reach + 7},5.4! ${reach},5 4,3! -.1,9.4!`)), 0, y),
      );
      piece('keels', 'indigo', place(unite(...keels, stroke(`0,14,14 0,${4 + rows * 12.4},${12 + rows * 3.8}`)), pose));
      piece('white tip', 'white', place(tip, pose));
      for (const { y, reach, size } of tiers) {
        const three = (part: Region): Region =>
          unite(
            mirror(place(part, { x: reach, y: y - 2, turn: 28, scale: size * 0.92 })),
            place(part, { y, scale: size }),
          );
        const row = unite(three(bonnet), rectangle(-reach, y - 2.4, reach * 2, 3.6));
        // The spot on each bonnet is a hole over a white strip.
        piece(
          'white spots',
          'white',
          place(intersect(grow(row, -0.7), rectangle(-reach - 2.6, y - 5, reach * 2 + 5.2, 8.2)), pose),
        );
        piece('row of bonnets', 'blue', place(subtract(row, three(spot)), pose));
      }
    }
  },
});
