import { defineMotif, ellipse, leaf, limb, place, spline, stroke, tufts, unite, weld } from '../../src/kit';

// Trotting: known by its swept antlers with a brow shovel, white mane and broad hooves.
export default defineMotif({
  title: 'Caribou',
  tags: ['reindeer', 'deer', 'antlers', 'winter', 'arctic', 'tundra', 'christmas', 'xmas', 'alaska'],
  sizeIn: 18,
  pack: '2027-01',
  draw(piece) {
    const antler = weld(
      unite(
        limb('0,0,2.6 9,-8,2.4 15,-20,2.3 12,-32,2.4 2,-39,1.2'),
        limb('12,-13,2 20,-14,1'),
        limb('14,-27,2 20,-35,1'),
        limb('12,-32,2 14,-42,1'),
        limb('8,-35,2 7,-44,1'),
        limb('4,-4,2 -3,-13,2 -11,-16,1'),
        limb('-3,-13,2 -4,-20,1'),
        limb('-6,-14,1.8 -9,-20,1'),
        limb('0,-1,2 -8,-3,2.4 -14,-1,1'),
        limb('-8,-3,2.4 -14,-5,1'),
        limb('-7,-3,2.4 -11,-9,1'),
      ),
      0.8,
    );
    piece('far antler', 'bark', place(antler, { x: 22, y: 35, turn: 20, scale: 0.94 }));
    piece('far foreleg', 'brown', spline('40,64 51,66 50,78 51,85 53,95 54,100! 50,100! 49.4,95 46.6,86 44,78'));
    piece(
      'far hind leg',
      'brown',
      spline('70,60 85,62 82,73 80,79 81.6,84! 77.6,92 75,100! 71,100! 73.6,93 75.6,85 72,77 69,69'),
    );
    piece('tail', 'parch', leaf(87, 51, -28, 9, 4.6));
    const body = piece(
      'body',
      'bark',
      spline(
        '32,50 45,44 60,47.6 78,46.6 88,51 90.6,61 90,71 92,78 96,82! 95.6,90 97,100! 93,100! 92,92 90,85 83,78 76,68.6! 68,71 57,73.6 43,73! 35,76 27.6,80! 29,86 32,91.6! 28.6,93.8! 25.4,87.6 22.4,80 23.6,76.4 31,68',
      ),
    );
    for (const [x, y, turn] of [
      [52, 99, 0],
      [73, 99, 0],
      [30, 92.2, -32],
      [95, 99, 0],
    ] as const) {
      piece('hoof', 'black', place(spline('-2.1,0! 2.1,0! 2.4,4! -4,4!'), { x, y, turn }));
    }
    piece(
      'belly shadow',
      'brown',
      unite(spline('45,69 60,67 74,62! 76,69! 60,78 44,74'), tufts('47,70 60,69 72,66', 5, -55, -40, 8, 4)),
      body,
    );
    piece(
      'back light',
      'tan',
      unite(spline('42,42 80,43 86,51 70,53 46,53'), tufts('50,51 66,51 80,50', 6, 56, 60, 10, 4.6)),
      body,
    );
    piece('rump patch', 'parch', ellipse(91, 55, 4.6, 9, -10), body);
    piece(
      'mane shadow',
      'sand',
      unite(
        spline('18,42 26,37 36,43 46,44 48,54 42,65 30,65 22,56'),
        tufts('22,53 30,63 42,61 45,49', 8, 100, 30, 10, 5),
      ),
    );
    piece(
      'mane',
      'white',
      unite(
        spline('18,42 26,37.6 35,43 40,48 36,56 28,58 22,53'),
        tufts('21,50 28,56 36,53 38,47', 7, 96, 36, 10, 4.4, 0, 5),
      ),
    );
    const head = piece('head', 'bark', spline('24,35 17,34.6 10,38 2,41 1,45.6 5,48.4 13,48.4 21,48.6 26,43'));
    piece('face shading', 'brown', stroke('20,34,3 11,38,6 3,42,5'), head);
    piece('muzzle', 'parch', ellipse(2, 45.6, 5, 6), head);
    piece('nose', 'black', ellipse(2.6, 43, 1.8, 1.2, -30));
    piece('near antler', 'tan', place(antler, { x: 19, y: 35, turn: -2 }));
    piece('ear', 'bark', leaf(23, 38.6, -20, 11, 4.8));
    piece('inner ear', 'cream', leaf(25, 38, -20, 7, 2));
    piece('eye ring', 'tan', ellipse(16.4, 40, 3.2, 2.1, -12));
    piece('eye', 'black', ellipse(15.8, 40, 1.7, 1.4, -12));
  },
});
