import { circle, defineMotif, grow, polygon, rim, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Chickadee',
  tags: ['songbird', 'black-capped', 'backyard', 'winter', 'pine', 'branch'],
  sizeIn: 12,
  scenery: ['dark needles', 'branch', 'branch highlight', 'light needles'],
  draw(piece) {
    piece(
      'dark needles',
      'forest',
      unite(
        tufts('21,77 12,80 9,81', 7, 75, 215, 17, 1.9, 0.4),
        tufts('74,79 80,86 82,88', 7, -15, 135, 15, 1.9, 0.4, 5),
      ),
    );
    const branch = piece(
      'branch',
      'bark',
      unite(stroke('8,81,2 26,76,3.4 48,74,4.2 70,77,4.6 98,72,5.6'), stroke('66,77,3 75,81,2.4 82,88,1.6')),
    );
    piece('branch highlight', 'tan', rim(branch, 0, 1.6), polygon('22,60 99,60 99,77 22,77'));
    piece(
      'light needles',
      'moss',
      unite(
        tufts('20,77 15,79 12,80', 5, 100, 240, 14, 1.9, 0.4, 8),
        tufts('76,82 79,85 80,86', 4, 10, 150, 12, 1.9, 0.4, 3),
      ),
    );
    piece(
      'leg',
      'char',
      unite(stroke('43,60,2 41,67,1.5 39,72,1.8 40,76,1'), stroke('53,60,2 52,67,1.5 49,72,1.8 50,76.4,1')),
    );
    piece('tail', 'char', spline('64,47! 80,54 97,60 96.5,63 93,63.4! 93,66 78,61 63,57!'));
    piece('tail stripe', 'grey', stroke('66,51,3 82,57,2.4 95,62,0'));
    const body = piece(
      'body',
      'white',
      spline('19,29 22,20 32,14.6 43,17 50,25 61,33 69,45 73,55! 64,59 54,64.6 40,64 28,56 22,44'),
    );
    piece(
      'belly',
      'cream',
      unite(spline('30,60 40,54 50,46 75,48 70,66 45,70'), tufts('36,60 43,54 48,47', 5, 205, 228, 13, 5, 1)),
      body,
    );
    piece(
      'flank',
      'sand',
      unite(spline('48,62 54,50 74,48 70,64'), tufts('54,62 53,56 54,50', 4, 185, 222, 13, 4.4, 1, 3)),
      body,
    );
    piece('back', 'grey', spline('43,32 48,22! 64,30 74,52! 58,44'), body);
    piece('wing', 'char', spline('43,37 50,33.6 61,38 71,47 79,56! 66,55 53,51 45,44'));
    for (const bar of ['54,46.6,0 64,51.4,1.6 75,54.6,0', '55,43,0 65,48,1.6 74,52.4,0', '57,40,0 64,43.4,1.6 70,48,0'])
      piece('wing bar', 'silver', stroke(bar));
    piece(
      'shoulder',
      'grey',
      unite(spline('42,37 46,31 54,32 52,39 46,42'), tufts('44,39 48,36 52,33', 4, 48, 34, 11, 4.4, 0, 6)),
    );
    piece('cap', 'black', spline('17,31! 17,18 32,11 46,15 52,28! 46,27.6 38,27.4 30,29.4 24,30'), grow(body, 0.25));
    piece(
      'bib',
      'black',
      unite(spline('17,32! 23,32.4 29,37 36,41! 29,43.6 21,44!'), tufts('23,40 27,40 30,39', 3, 80, 40, 7, 3.4)),
      grow(body, 0.25),
    );
    piece('beak', 'char', spline('20.6,27.6! 16,28.8 12,31.4! 16,32.6 21,32.8!'));
    piece('eye ring', 'grey', circle(28.4, 25.6, 2.3));
    piece('eye', 'black', circle(28.3, 25.4, 1.75));
  },
});
