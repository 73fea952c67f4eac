import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  place,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

// He leaps skyward in a saddle blanket and a collar of bells.
export default defineMotif({
  title: 'Flying Reindeer',
  tags: ['christmas', 'reindeer', 'deer', 'santa', 'leaping', 'antlers', 'jingle bells', 'winter'],
  sizeIn: 16,
  pack: '2027-12',
  draw(piece) {
    const hoof = spline('-1,-2! 3,-2.4 6.6,1.6! -1,2!');
    piece(
      'far legs',
      'bark',
      unite(limb('66,56,9 79,55,5 87,53,3.8! 97,57,2.8'), limb('33,66,11 27,79,5.6 20,83,3.8! 13,94,2.8')),
    );
    const antler = unite(
      limb('0,0,2.8 -5,-8,2.6 -14,-14,2.2 -20,-23,1.2'),
      limb('-2,-4,2 3,-9,1.8 4,-14,1.2'),
      limb('-7,-10,2 -5,-16,1.8 -6,-22,1.2'),
      limb('-13,-13.4,2 -20,-13,1.8 -26,-16,1.2'),
    );
    piece('far antler', 'bark', place(antler, { x: 77, y: 23, turn: 30, scale: 0.9 }));
    piece('tail', 'tan', leaf(25, 57, -140, 14, 7, 2));
    piece('tail flash', 'parch', leaf(24, 58, -146, 11, 3.4, -0.6));
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline(
            '21,63 27,53 42,50 56,45 64,37 68,26 75,21 82,22.6 87,25.6 93,27 93,32 86,34.6 79,36 77,47 73,59 62,67 48,69 35,73 25,72',
          ),
          limb('29,64,16 21,74,7.6 12,75,4.2! 1,84,3'),
          limb('65,58,11 76,63,5.6 84,64,4.2! 80,75,3'),
          leaf(72, 26, -166, 14, 6, 1),
        ),
        1.4,
      ),
    );
    piece('belly shade', 'bark', stroke('30,75,3 38,69,4 52,68,5 64,65,0'), body);
    piece('haunch line', 'bark', stroke('37,58,0 38,65,2 33,73,2.4'), body);
    piece(
      'ruff',
      'parch',
      unite(
        spline('92,32.6! 85,35.4 80,38 79,48 74,56 69,51 72,41 77,33 84,32'),
        tufts('78,45 75,52 70,52', 4, 70, 110, 9, 4),
      ),
    );
    piece('antler', 'brown', place(antler, { x: 74, y: 23, turn: -6 }));
    for (const [x, y, degrees] of [
      [97, 57, 22],
      [13, 94, 122],
      [1, 84, 140],
      [80, 75, 110],
    ] as const)
      piece('hoof', 'brown', place(hoof, { x, y, turn: degrees }));
    const blanket = piece('blanket trim', 'gold', spline('39,49.6! 48,47.6 57,43.4! 61,54 58,61 48,63.4 42,59'));
    piece('blanket', 'forest', move(grow(blanket, -1.8), -0.4, -1.6), blanket);
    piece('collar', 'red', limb('64,38,4.2 70,43.6 78,45.6'));
    piece('bell', 'gold', unite(circle(65.6, 42, 2.1), circle(70.6, 46, 2.1), circle(76.4, 47.8, 2.1)));
    piece('inner ear', 'bark', leaf(70, 25.6, -166, 9, 2.4, 0.8));
    piece('eye', 'brown', ellipse(80.4, 26.8, 1.7, 1.4, 10));
    piece('nose', 'brown', ellipse(93, 28.6, 2.4, 2.2));
  },
});
