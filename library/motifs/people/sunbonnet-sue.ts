import { defineMotif, leaf, limb, petal, place, scallops, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Sunbonnet Sue',
  tags: ['girl', 'bonnet', 'dutch doll', 'traditional', 'vintage', 'prairie', 'child', 'nursery', 'granddaughter'],
  sizeIn: 12,
  draw(piece) {
    piece('shoes', 'indigo', spline('30,86! 29,95 31,99! 44,99! 46,97.4! 48,99! 61,99! 64,96.4 60,93.4 54,86!'));
    piece('tulip stem', 'teal', unite(stroke('71,68,1.8 75,56,2 82,44,1.8'), leaf(75, 57, -22, 15, 4.6, 1.4)));
    piece(
      'tulip',
      'magenta',
      place(spline('0,1 -5,-2.4 -6,-8 -6.4,-13! -2.4,-9.6! 0,-14.6! 2.4,-9.6! 6.4,-13! 6,-8 5,-2.4'), {
        x: 81.4,
        y: 45.4,
        turn: 26,
      }),
    );
    piece('dress', 'teal', spline('40,33! 31,50 22,70 9,84! 21,90.6 36,90.4 52,92 73,87! 67,70 61,51 55,35!'));
    piece(
      'pinafore',
      'yellow',
      unite(
        spline('45,37! 40,54 35,66 28,76! 48,80 70,76! 66,62 61.6,48 56,36!'),
        scallops('32,76 49,79.4 66.6,76.4', 5, 4.7),
        stroke('42,52,3.4 29,51,3'),
        petal(31, 51, -140, 12, 7),
        petal(31, 51, 164, 13, 7),
        leaf(31, 51, 122, 17, 4, -1),
      ),
    );
    piece('hand', 'dawn', unite(limb('62,58,5 70,58.6,5'), spline('68,57 72,54.4 77,56 77,61 71,62')));
    piece('sleeve', 'magenta', spline('44,42 50,40 56,46 61,52 68,54.6! 66.6,63! 55,62 46,56 42,48'));
    piece('bonnet crown', 'magenta', spline('52,5! 39,2 27,7 22,18 26,28 33,32! 26,39! 35,41 46,38!'));
    piece('bonnet brim', 'yellow', spline('48,4! 60,5.6 71,13 80,23! 72,28 65,37 58,44! 48,42 37,35! 41,19'));
    piece(
      'bonnet ribbon',
      'indigo',
      unite(stroke('50,3.6,4.4 42,18,4.8 37.6,35.4,4.4'), petal(38, 33, -160, 13, 6.6), petal(38, 33, 130, 10, 5.6)),
    );
  },
});
