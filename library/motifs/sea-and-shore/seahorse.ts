import {
  along,
  cells,
  circle,
  defineMotif,
  feathers,
  intersect,
  leaf,
  limb,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Seahorse',
  tags: ['sea horse', 'ocean', 'reef', 'tropical', 'beach', 'aquarium', 'coastal', 'orange'],
  sizeIn: 16,
  draw(piece) {
    const fin = piece('back fin', 'aqua', feathers('54,44 55,50 53,56', 5, -35, 45, 16, 6.4));
    piece('fin ray', 'sea', unite(...[-35, -8, 18, 44].map(degrees => leaf(54, 50, degrees, 15, 2.2))), fin);
    piece(
      'crest',
      'rust',
      unite(
        stroke('38,13,4 48,13,5 55,22,5 54,34,4 55,46,4 53,60,4 47,72,3'),
        ...along('37,12 48,12 55,21 54,33 55,40', 7).map(({ x, y, degrees, t }) =>
          leaf(x, y, degrees - 80, 10 - 5 * t, 5),
        ),
        tufts('52,60 48,67', 2, 20, 25, 7, 4),
      ),
    );
    const body = piece(
      'body',
      'orange',
      weld(
        unite(
          spline(
            '13,27! 23,22 29,15 38,10.6 48,12 54,20 53.6,32 55,46 53,59 47,70 45,78! 37.6,76! 36,68 28,60 24.6,50 28,41 37,33 40,27! 34,28.6 27,28 17,33! 14,31',
          ),
          limb('42,70,9 41,81,7 45,93,5.8 55,97,5 63,91,4.2 62,82,3.5 55,81,2.9 52.6,86,2.3 56,88.6,1.8'),
        ),
        0.8,
      ),
    );
    piece(
      'back shadow',
      'rust',
      unite(
        stroke('51,17,0 52,32,4 53,48,6 49,62,5 44,76,3 45,88,2 54,95,0'),
        tufts('52,33 53,48 47,66', 6, 190, 178, 9, 3.4),
      ),
      body,
    );
    const belly = intersect(body, spline('42,27! 42,36 37,46 37,56 41,67 40,79! 20,70 18,42 36,31'));
    piece('belly', 'rust', belly);
    for (const plate of cells('38,35 35,40.6 33,46 32.6,51 33,56 35,61 38,67', belly, 1.1))
      piece('belly plate', 'yellow', plate);
    piece('tail highlight', 'gold', stroke('39,79,0 43,93,2.4 55,98.4,2.4 64.4,91,2 63,82,0'), body);
    piece('snout', 'gold', spline('12,30! 25,24.6 33,23.6 41,21! 39,28 28,31 15,36'), body);
    piece('cheek fin', 'aqua', feathers('43,23 43,24', 3, -15, 55, 8, 3.4));
    piece('eye ring', 'cream', circle(34, 18.6, 3.1));
    piece('eye', 'black', circle(33.7, 18.7, 1.9));
    piece('eye glint', 'white', circle(34.3, 18, 0.58));
  },
});
