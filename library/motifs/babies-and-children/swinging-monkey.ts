import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A young monkey swinging from a vine by one hand, with a banana in the other.
export default defineMotif({
  title: 'Swinging Monkey',
  tags: ['jungle', 'nursery', 'banana', 'vine', 'animal', 'zoo', 'baby', 'safari'],
  sizeIn: 16,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 40, y: 37, turn: -14 });
    piece('vine', 'forest', stroke('14,4,1.4 34,10,2.6 62,9,3 82,4,2.4 96,6,1.2'));
    piece('leaf', 'green', unite(leaf(22, 7, 152, 18, 8.6, -1.4), leaf(82, 4, 58, 19, 9, -1.4)));
    piece('young leaf', 'lime', unite(leaf(44, 10, -52, 13, 6.6, 1), leaf(90, 4.4, 28, 14, 6.4, -1)));
    piece('tail', 'bark', limb('60,73,4.6 74,72,4 85,63,3.6 86,52,3.4 79,48,3.2 74,53,3 77.6,57.4,2.8'));
    piece('far leg', 'brown', limb('50,74,10 38,78,7.4 34,82,6 33,89,5'));
    piece('far foot', 'tan', unite(limb('33,90,5.6 25,93,5'), limb('31,89,3 26.6,87,2.6')));
    const body = piece(
      'body',
      'bark',
      weld(
        unite(
          spline('42,50 56,47 63,58 66,72 59,81 48,79 41,66'),
          limb('55,52,9 63,38,6.6 65,28,5.8 63,14,5'),
          limb('44,56,7.6 33,64,6 26,65,5.4 18,61,5'),
          limb('59,75,12 55,86,7.6 58,91,6 65,96,5'),
        ),
        1.6,
      ),
    );
    piece('back shadow', 'brown', spline('64,44! 59,52 62,66 61,78 56,87! 66,87! 72,66'), body);
    piece('tummy', 'dawn', spline('48,56 55,57 58,66 56,74 50,75 45,67'));
    piece('near foot', 'tan', unite(limb('66,96,5.8 64,104,5'), limb('64,97,3 59.6,99.6,2.6')));
    piece(
      'banana',
      'yellow',
      soften(spline('13,47! 16,48! 15,52! 16,61 20,69 28,75! 26,78! 13,74 6.4,63 11.6,51.6!'), 0.5),
    );
    piece('banana stalk', 'brown', stroke('14.8,46.4,3.4 13.6,50.4'));
    piece(
      'hand',
      'tan',
      unite(spline('59,12 58.6,6 63,4.6 67,6.4 67,13 63,16'), spline('20,58 21,63 16,65 11.6,63 11,59 15,57')),
    );
    piece(
      'head',
      'bark',
      onHead(
        unite(
          mirror(unite(spline('-.1,-17! 11,-14 17,-4 16,8 9,15 -.1,17!'), circle(18.6, 1, 6.4))),
          leaf(-2, -15, -112, 8, 4, 1),
          leaf(0, -15, -66, 10, 4.4, -1),
        ),
      ),
    );
    piece('inner ear', 'dawn', onHead(mirror(ellipse(19.6, 1, 3.2, 3.9))));
    piece('face', 'dawn', onHead(mirror(spline('-.1,-7! 5,-10.6 11,-8 12.6,-2 11,3! 13,8 9,14 -.1,16.4!'))));
    for (const x of [-5.8, 5.8])
      piece('eye', 'brown', onHead(subtract(ellipse(x, -1.6, 2.3, 2.9), circle(x + 0.5, -2.6, 0.8))));
    piece('nose', 'bark', onHead(spline('-2.4,3 0,2.4 2.4,3 0,5.2')));
    const grin = piece('grin', 'brown', onHead(spline('-7.4,6.6! 0,8 7.4,6.6! 4.4,11.6 0,13.4 -4.4,11.6')));
    piece('tongue', 'coral', onHead(ellipse(0, 13, 3.6, 2.8)), grin);
  },
});
