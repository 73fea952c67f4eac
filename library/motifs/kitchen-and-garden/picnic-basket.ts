import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  range,
  rectangle,
  soften,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A wicker hamper with one lid raised on a loaf and a bottle, and a checked cloth hanging out.
export default defineMotif({
  title: 'Picnic Basket',
  tags: ['picnic', 'hamper', 'gingham', 'wicker', 'summer', 'bread', 'wine', 'park'],
  sizeIn: 15,
  pack: '2027-07',
  draw(piece) {
    piece('far handle', 'brown', stroke('36,52,3.4 38,22 53,11 68,22 70,52'));
    const lid = piece('open lid', 'bark', soften(polygon('50,48 78,22 96,33 58,58'), 2));
    piece('lid panel', 'tan', grow(lid, -2.4));
    piece('inside', 'brown', ellipse(50, 53, 42, 8));
    const onBottle = (shape: Region): Region => place(shape, { x: 24, y: 54, turn: -20 });
    const bottle = piece('bottle', 'forest', onBottle(mirror(spline('-.1,-42! 3,-42! 3.2,-29 7.6,-21 8,6! -.1,6!'))));
    piece('foil', 'red', onBottle(rectangle(-3.8, -43, 7.6, 9, 1)));
    piece('bottle label', 'white', onBottle(rectangle(-9, -16, 13, 11, 1)), bottle);
    piece('loaf', 'gold', limb('44,56,13 41,38,13 38,24,10'));
    piece('loaf score', 'white', unite(...[0, 1, 2].map(index => leaf(35 + index * 1.5, 29 + index * 8, -36, 9, 2.6))));
    piece('apple', 'red', unite(ellipse(70, 50, 6.4, 8, -10), ellipse(76, 50, 6.4, 8, 10)));
    piece('apple leaf', 'forest', leaf(73, 44, -50, 9, 4));
    const hamper = piece('hamper', 'bark', spline('8,54! 50,60 92,54! 89,78 83,92 50,97 17,92 11,78'));
    const weave = (y: number, inset: number, count: number): Region => {
      const guide = `${inset},${y},1.2 50,${y + 5} ${100 - inset},${y}`;
      return unite(
        stroke(guide),
        ...along(guide, count).map(({ x, y: level, degrees }) =>
          place(rectangle(-5.6, -2.8, 11.2, 5.6), { x, y: level, turn: degrees }),
        ),
      );
    };
    piece(
      'weave',
      'tan',
      unite(weave(63, 13, 6), weave(70.6, 20, 5), weave(78.2, 13, 6), weave(85.8, 20, 5)),
      grow(hamper, -1.4),
    );
    piece('rim', 'sand', limb('8,54,5.4 28,58.6 50,60 72,58.6 92,54'));
    const onCloth = (shape: Region): Region => place(shape, { x: 30, y: 84, turn: -132 });
    const cloth = piece(
      'cloth',
      'white',
      intersect(onCloth(rectangle(0, 0, 38, 38, 1.4)), spline('4,51! 28,55 58,56.6! 58,90! 4,90!')),
    );
    piece(
      'cloth checks',
      'red',
      onCloth(unite(...range(4).flatMap(index => [rectangle(index * 9, 0, 4, 40), rectangle(0, index * 9, 40, 4)]))),
      cloth,
    );
    piece('near handle', 'sand', limb('62,66,4 64,30 55,15 42,14 31,26 29,54'));
    piece('rivet', 'brown', circle(62, 64.6, 1.2));
  },
});
