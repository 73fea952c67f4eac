import {
  along,
  arc,
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  intersect,
  leaf,
  limb,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// Known by its nodding topknot, white-framed black throat and plump, scaled belly.
export default defineMotif({
  title: 'California Quail',
  tags: ['quail', 'topknot', 'plume', 'game bird', 'partridge', 'desert', 'southwest', 'covey', 'gray'],
  sizeIn: 12,
  scenery: ['ground'],
  draw(piece) {
    piece('ground', 'sand', spline('18,96! 36,92 60,92 80,96! 50,99'));
    piece(
      'far leg',
      'char',
      unite(limb('54,76,3 60,86,2! 58,94,1.7'), limb('51,95,1.2 58,94,1.8! 62,95,1.2'), limb('58,94,1.6 54,97.4,1.2')),
    );
    piece(
      'near leg',
      'char',
      unite(limb('45,76,3 43,86,2! 37,94,1.7'), limb('29,93.4,1.2 37,94,1.8! 41,96,1.2'), limb('37,94,1.6 32,97,1.2')),
    );
    piece('tail', 'steel', spline('72,56! 86,63 98,67! 96,70 91,73! 70,72!'));
    piece('topknot', 'black', limb('32,18,1.6 32,10,1.9 28,4.6,3.6 22.6,5.6,6'));
    const body = piece(
      'body',
      'slate',
      spline(
        '21,24! 24,18 31,15.6 38,18.6 42,27 47,36 60,41 73,51 81,65! 73,75 58,82 41,81 27,72 20,58 21,45 24,36 21,28!',
      ),
    );
    piece('breast light', 'mist', spline('25,44! 33,43 39,40! 37,48 35,55! 32,50! 29,58! 27,53! 24,59! 22.6,52'));
    const belly = piece('belly', 'cream', spline('22,66! 32,62 44,56! 74,66! 60,86 34,84'), body);
    const scales = ['27,67 45,63', '31,71.6 49,67.6', '35,76 53,72'].flatMap(row => along(row, 4));
    piece(
      'belly scales',
      'brown',
      unite(...scales.map(({ x, y }) => arc(x, y, 3.2, -35, 190, 1.3))),
      intersect(belly, body),
    );
    const flank = piece('flank', 'rust', spline('41,58! 80,58! 78,76 62,80 49,73'), body);
    piece(
      'flank streak',
      'cream',
      unite(leaf(47, 66, 24, 13, 2), leaf(55, 74, 12, 12, 2), leaf(62, 71, 0, 12, 2)),
      flank,
    );
    const wing = piece('wing', 'brown', spline('41,49 47,40 60,41 73,51 84,66! 68,67 53,64 44,58'));
    piece(
      'wing feathers',
      'tan',
      unite(leaf(54, 46, 33, 29, 3.6, -2), leaf(52, 50, 27, 31, 3.6), leaf(50, 55, 24, 24, 3.6, 1)),
      wing,
    );
    piece('shoulder', 'bark', unite(ellipse(47, 47, 8, 11, 30), feathers('52,42 45,54', 3, 26, 30, 15, 7)), wing);
    piece('cap', 'rust', spline('24,14! 38,14 43,27! 34,22 25,20!'), body);
    const throat = spline('20,23! 28,22.4 34,25 34.6,32 30,38 22,39!');
    piece('white frame', 'white', unite(grow(throat, 1.9), stroke('22,21,2.2 32,21.4,2.4 41,28,0')), body);
    piece('throat', 'black', throat, body);
    piece('beak', 'char', spline('22,23.4! 18,24.6 15.6,28! 22,28.6! 23.4,26!'));
    piece('eye', 'bark', circle(28.4, 25.4, 1.9));
    piece('eye glint', 'white', circle(28, 25, 0.72));
  },
});
