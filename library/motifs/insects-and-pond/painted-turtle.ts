import {
  cells,
  circle,
  defineMotif,
  ellipse,
  intersect,
  limb,
  rim,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Painted Turtle',
  tags: ['terrapin', 'slider', 'tortoise', 'reptile', 'pond', 'log', 'basking', 'lake', 'shell', 'summer'],
  sizeIn: 16,
  scenery: ['log', 'log shadow', 'log end', 'growth ring'],
  draw(piece) {
    const log = piece('log', 'bark', spline('4,58! 40,55 70,53 98,52! 101,60 99,69! 60,71 5,75!'));
    piece(
      'log shadow',
      'brown',
      unite(rim(log, 0, -4), stroke('6,66,3 34,64,2.4 62,63.6,0'), stroke('101,60,3 86,61,2 68,60,0')),
      log,
    );
    piece('log end', 'sand', ellipse(5, 66.4, 5, 8.6));
    piece('growth ring', 'tan', ellipse(5, 66.4, 2.4, 4.8));
    piece(
      'tail and far leg',
      'forest',
      unite(stroke('18,44,5 9,48,3 2,47,0'), limb('72,42,7 80,47,6 82,53,5 86,53.6,3')),
    );
    const head = piece(
      'head and neck',
      'forest',
      spline('66,33! 75,28 80,18 87,13 95,14 100,18 98,22.6 91,26 86,35 76,44 66,44!'),
    );
    piece(
      'neck stripe',
      'yellow',
      unite(
        stroke('99,20,0.9 92,21.6,1.3 87,25,1.5 82,34,1.6 73,41,1'),
        stroke('88,17.4,1.8 83,22,1.4 78.6,31,1.4 71,36,1'),
      ),
      head,
    );
    piece('lower shell', 'gold', spline('16,42! 74,38! 70,47 50,52 28,51'));
    const legs = piece(
      'near leg',
      'forest',
      unite(
        limb('63,43,9 62,51,8 67,57,6'),
        tufts('68,55.6 68,58 66,59', 3, 0, 56, 7.4, 2.6),
        limb('27,45,10 21,52,8 22,58,6'),
        tufts('23,57 23,59 21,60', 3, 0, 56, 7.4, 2.6),
      ),
    );
    piece(
      'leg stripe',
      'scarlet',
      unite(stroke('63,44,2 62,51,1.8 67,57.6,0.4'), stroke('26,46,2 21,52,1.8 22,59,0.4')),
      legs,
    );
    const shell = piece(
      'shell rim',
      'scarlet',
      spline('10,44! 17,33 28,21 44,16 59,19 70,29 76,37! 66,43 44,47 22,47'),
    );
    piece(
      'rim plate',
      'pine',
      unite(
        ...cells(
          '16,43 25,44 34,44.6 43,44 52,43 61,41 70,37',
          intersect(shell, spline('6,38! 24,40 44,39.6 62,35 74,29! 84,50! 6,54!')),
          1.4,
        ),
      ),
    );
    const dome = piece(
      'shell',
      'gold',
      spline('14,37.6! 19,29 29,19.6 44,15.4 59,18.4 71.6,30.6! 62,35.6 44,40 25,40.4'),
    );
    piece('top plate', 'moss', unite(...cells('29,21 44,17 59,19', intersect(dome, ellipse(43, 10, 34, 16)), 1.3)));
    piece(
      'side plate',
      'olive',
      unite(...cells('23,34 36,33 50,32 63,28', subtract(dome, ellipse(43, 10, 34, 16)), 1.3)),
    );
    piece('eye', 'yellow', circle(92.6, 17, 2.1));
    piece('pupil', 'black', circle(92.9, 17, 1.3));
  },
});
