import {
  circle,
  defineMotif,
  leaf,
  limb,
  mirror,
  polygon,
  rectangle,
  rim,
  spline,
  star,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// A tall western boot, with an inlaid shaft and a spur.
export default defineMotif({
  title: 'Cowboy Boot',
  tags: ['western', 'cowgirl', 'rodeo', 'ranch', 'texas', 'country', 'spur', 'leather'],
  sizeIn: 14,
  draw(piece) {
    piece('lining', 'brown', spline('17,8! 26,2 38,3 50,2 58,8! 38,20'));
    piece('heel', 'brown', polygon('20,86 40,88 38,100 25,100'));
    piece('heel layer', 'tan', stroke('22.8,94,1.4 38.8,94.6'));
    piece('sole', 'brown', limb('22,87,3.6 39,88.6 52,94 66,97.4 82,96 94,90,3'));
    const shaft = piece(
      'shaft',
      'sea',
      spline('16,8! 25,6 33,9 38,16! 43,9 51,6 59,8! 55,30 53,50 55,68! 21,70! 22,50 20,30'),
    );
    piece('shaft shadow', 'teal', rim(shaft, 5, 0), rectangle(0, 0, 29, 80));
    piece('collar', 'parch', limb('17,8.6,2.6 25,6.6 33,9.6 38,16.6! 43,9.6 51,6.6 58,8.6'));
    piece(
      'inlay',
      'parch',
      mirror(unite(leaf(38, 57, -64, 22, 4.6, -3), leaf(38, 57, -36, 14, 4, -2), leaf(38, 58, -90, 19, 4.4)), 38),
    );
    piece('star border', 'parch', star(38, 29, 5, 12, 5.8));
    piece('star', 'red', star(38, 29, 5, 8, 3.6));
    const foot = piece(
      'foot',
      'tan',
      spline(
        '21,65! 31,68 40,66 47,59 54,57! 57,67 66,76 80,81 92,82 95,86 92,89.6 81,94 66,95.4 52,92 39,87 20,86! 18,76',
      ),
    );
    piece('foot shadow', 'bark', spline('16,70! 29,72 37,80 52,86 66,90 82,89! 84,99! 16,92!'), foot);
    piece('toe cap', 'red', spline('77,77! 77,83 70,86! 76,89 76,98! 99,94! 99,78!'), foot);
    piece('shine', 'parch', stroke('55,68,0 62,76.6,3 73,81.6,0'));
    piece('spur', 'grey', limb('38,77,3 20,79,3 9,77,2'));
    piece('rowel', 'gold', subtract(star(8, 77, 7, 7, 3.2), circle(8, 77, 1)));
    piece('spur strap', 'brown', limb('55.6,66,5 47,72,5.4 38,77,3.6! 42,88,2.6'));
    piece('concho', 'gold', circle(38.6, 76.8, 3.2));
  },
});
