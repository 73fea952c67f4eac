import {
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  rectangle,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type PaletteFabricId,
} from '../../src/kit';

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
    const leg = (name: string, fabric: PaletteFabricId, line: string, x: number, y: number, degrees: number): void => {
      piece(name, fabric, limb(line));
      piece('hoof', 'black', place(spline('-2,0! 2,0! 2.6,4! -4,4!'), { x, y, turn: degrees }));
      piece('sock', 'parch', place(rectangle(-2.2, -1.6, 4.4, 2.4, 0.8), { x, y, turn: degrees }));
    };
    leg('far foreleg', 'brown', '44,66,9 46,79,4.6 47,85,4 50,98,3', 50, 99, 0);
    leg('far hind leg', 'brown', '78,62,13 74,75,7 77,84,4 70,98,3', 70, 99, 0);
    piece('tail', 'parch', leaf(87, 51, -28, 9, 4.6));
    leg('near foreleg', 'bark', '40,64,11 31,75,5.4 25,80,4.2 26,86,3.2 29,92,3', 29.4, 92.6, -32);
    leg('near hind leg', 'bark', '81,60,16 84,73,8 92,82,4.2 94,90,3.2 95,98,3', 95, 99, 0);
    const body = piece('body', 'bark', spline('32,50 45,44 60,47.6 78,46.6 88,51 90,61 85,70 74,69 60,73 44,73 34,66'));
    piece(
      'belly shadow',
      'brown',
      unite(spline('45,69 60,67 74,62 77,72 60,78 44,76'), tufts('47,70 60,69 72,66', 5, -55, -40, 8, 4)),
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
    piece('eye ring', 'cream', ellipse(16, 40, 2.6, 1.9, -12));
    piece('eye', 'black', ellipse(15.8, 40, 1.7, 1.4, -12));
  },
});
