import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

// A bottle and a glass of red, behind a wedge of cheese and a few grapes.
export default defineMotif({
  title: 'Wine and Cheese',
  tags: ['wine', 'bottle', 'wine glass', 'cheese', 'grapes', 'vineyard', 'party', 'picnic', 'food', 'drink'],
  sizeIn: 15,
  draw(piece) {
    const bottle = piece(
      'bottle',
      'forest',
      soften(mirror(spline('35.9,0! 40.6,0! 41,20 43,28 48.6,36 49.6,46! 49.6,88! 35.9,90!'), 36), 1.4),
    );
    piece('bottle shine', 'moss', stroke('34,22,0 31.6,31,2.4 27,39,3.2 26.4,50,0'));
    piece('foil', 'wine', unite(rectangle(30.8, 0, 10.4, 17, 1), rectangle(30, 1.6, 12, 3.6, 1)));
    piece('label', 'white', stroke('22,62,23 36,63.6 50,62'), bottle);
    piece(
      'label crest',
      'gold',
      unite(limb('27,65,1.4 36,66 45,65'), leaf(36, 66, -90, 12, 5), mirror(leaf(36, 66, -42, 11, 4.4), 36)),
    );
    const glass = piece(
      'glass',
      'mist',
      weld(
        unite(
          spline('59,30! 70,28 81,30! 85,46 81,58 70,64 59,58 55,46'),
          stroke('70,62,2.4 70,88'),
          ellipse(70, 89, 11, 2.8),
        ),
        2.4,
      ),
    );
    piece('wine', 'wine', rectangle(50, 44, 40, 18.4), grow(glass, -1.4));
    piece('wine surface', 'red', ellipse(70, 44, 13.4, 2.8));
    piece('glass rim', 'white', ellipse(70, 30.6, 9.6, 1.5));
    piece('glass shine', 'white', stroke('61,35,0 59,46,2.4 63,57,0'));
    const cheese = piece(
      'cheese',
      'yellow',
      subtract(soften(polygon('2,85 46,80 46,99 2,101'), 1), circle(1.4, 93, 3)),
    );
    piece('cheese top', 'gold', spline('2,85.6! 32,70! 41,73.6 46,81!'));
    piece(
      'cheese hole',
      'gold',
      unite(circle(14, 92, 2.8), ellipse(27, 89, 4, 3.4), circle(38, 93, 3), circle(23, 100, 3.2)),
      cheese,
    );
    piece(
      'grape leaf',
      'moss',
      place(unite(leaf(0, 0, -90, 15, 9), mirror(leaf(0, 0, -36, 13, 8))), { x: 83, y: 88, turn: 46 }),
    );
    const grapes = [
      [56, 98],
      [64, 98.6],
      [72, 99],
      [80, 98],
      [62, 91],
      [70, 91.4],
      [78, 90.4],
      [85, 92],
      [75, 84],
    ] as const;
    piece('grape bunch', 'wine', weld(unite(...grapes.map(([x, y]) => circle(x, y, 4.9))), 0.4));
    piece('grape', 'plum', unite(...grapes.map(([x, y]) => circle(x - 0.5, y - 0.5, 3.3))));
  },
});
