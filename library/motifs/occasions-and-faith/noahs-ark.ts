import {
  arc,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  move,
  place,
  polygon,
  range,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: "Noah's Ark",
  tags: ['bible', 'animals', 'rainbow', 'boat', 'flood', 'nursery', 'giraffe', 'elephant', 'baptism', 'christian'],
  sizeIn: 20,
  scenery: ['waves', 'wave crest'],
  draw(piece) {
    for (const [fabric, radius] of [
      ['red', 50],
      ['gold', 46.4],
      ['sea', 42.8],
    ] as const)
      piece('rainbow', fabric, arc(50, 50, radius, 164, 376, 4.4));
    const giraffe = unite(
      stroke('0,42,8.6 0,18,5.4 0,2,4.4'),
      spline('3,0 0,-3.4 -5,-2 -10,1.6 -9,4.6 -2,4.6'),
      leaf(1, -1, -18, 7, 2.8),
      limb('-1,-2,1.3 -.4,-7,1.7'),
    );
    for (const pose of [
      { x: 32, y: 24, turn: 4 },
      { x: 20, y: 39, turn: -2, scale: 0.82 },
    ]) {
      piece('giraffe', 'yellow', place(giraffe, pose));
      piece(
        'giraffe spot',
        'rust',
        place(unite(ellipse(0.4, 11, 1.6, 2.3), ellipse(-0.4, 19, 1.9, 2.5), ellipse(0.6, 27, 2.2, 2.7)), pose),
      );
      piece("giraffe's eye", 'brown', place(circle(-3, 0.2, 0.9), pose));
    }
    piece('cabin', 'white', polygon('37,66 37,44 49,34 61,44 61,66'));
    piece('window', 'brown', unite(circle(49, 47, 4.6), rectangle(44.4, 47, 9.2, 7)));
    piece('roof', 'red', spline('34,44! 42,37 49,29! 56,37 65,44! 62.6,47! 49,37! 36,47!'));
    piece(
      'elephant',
      'grey',
      weld(
        unite(spline('62,68 62,54 70,45 79,44 84,50 82,58 78,68'), limb('80,53,6.4 87,51,4.4 87.6,44,3.2 84.6,39,2.8')),
        1,
      ),
    );
    piece("elephant's ear", 'silver', spline('74,47 68,44 63,49 65,57 70,60 74,55'));
    piece("elephant's eye", 'brown', circle(79, 49.6, 0.9));
    const hull = piece(
      'hull',
      'rust',
      spline('-7,50! 10,59.6 30,64 50,65 70,64 90,59.6 107,50! 100,69 86,86 68,93 32,93 14,86 0,69'),
    );
    piece(
      'planks',
      'brown',
      unite(
        stroke('-8,50,5 10,60.2,5 30,64.6,5 50,65.6,5 70,64.6,5 90,60.2,5 108,50,5'),
        stroke('-4,64,1.4 26,73,1.4 50,75,1.4 74,73,1.4 104,64,1.4'),
        stroke('2,74,1.4 28,81,1.4 50,83,1.4 72,81,1.4 98,74,1.4'),
        rim(hull, -3, 0),
      ),
      hull,
    );
    const waves = unite(
      spline('0,92! 12,89 50,88.6 86,89 100,92! 92,98 50,100 8,98'),
      ...range(5).map(index => move(spline('0,92! 7,87 13,82.6 19,84! 15.6,87 21,92!'), index * 19.6, 0)),
    );
    piece('waves', 'sea', waves);
    piece('wave crest', 'white', stroke('10,94,0 28,93,1.8 48,96,2 68,93,1.8 90,94,0'));
    piece('dove', 'silver', spline('41,23! 46,22! 44,14! 50,17 52,21! 55,19.4 58.6,21! 56,22.6 52,26.6 46,26 42,27!'));
  },
});
