import {
  defineMotif,
  grow,
  limb,
  mirror,
  place,
  polygon,
  range,
  rectangle,
  rim,
  soften,
  spline,
  stroke,
  turn,
  type Region,
} from '../../src/kit';

// An opened envelope, with its note rising out and a heart for a seal.
export default defineMotif({
  title: 'Love Letter',
  tags: ['valentine', 'envelope', 'mail', 'note', 'romance', 'heart', 'wedding', 'pink'],
  sizeIn: 10,
  pack: '2027-02',
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, -9, 50, 60);
    const heart = mirror(spline('-.1,-4! 3.6,-8.6 9,-8 10.6,-2 6,5 -.1,10.6!'));
    const back = piece('envelope', 'tan', tilted(soften(polygon('8,44 50,10 92,44 92,96 8,96'), 2)));
    piece('lining', 'magenta', grow(back, -3));
    const onNote = (shape: Region): Region => place(shape, { x: 48, y: 50, turn: -2 });
    piece('note shadow', 'wine', onNote(rectangle(-26, -22, 56, 50)), back);
    piece('note', 'white', onNote(polygon('-28,-26 19,-26 28,-17 28,30 -28,30')));
    piece('folded corner', 'silver', onNote(polygon('19,-26 28,-17 19,-17')));
    for (const [y, count] of [
      [-16, 7],
      [-7, 12],
      [2, 11],
    ] as const) {
      piece(
        'handwriting',
        'slate',
        onNote(
          limb(
            range(count)
              .map(index => `${index * 3.8 - 21},${y + (index % 2 ? -0.9 : 0.9)},1.5`)
              .join(' '),
          ),
        ),
      );
    }
    piece('side flaps', 'sand', tilted(polygon('8,44 50,73 92,44 92,96 8,96')), back);
    piece('flap shadow', 'bark', tilted(spline('8,94! 43,66 50,63.4 57,66 92,94! 92,96! 8,96!')), back);
    piece('bottom flap', 'parch', tilted(spline('8,96! 43,68 50,65.4 57,68 92,96!')));
    const seal = piece('heart seal', 'red', tilted(place(heart, { x: 50, y: 71, scale: 1.2 })));
    piece('seal shadow', 'wine', rim(seal, -2.4, -2), rectangle(50, 64, 30, 30));
    piece('seal shine', 'pink', stroke('42,70,0 42.6,66,2.2 47,64.6,0'));
    for (const [fabric, pose] of [
      ['red', { x: 82, y: 12, turn: 18, scale: 0.85 }],
      ['coral', { x: 66, y: 3, turn: -6, scale: 0.55 }],
      ['coral', { x: 12, y: 20, turn: -24, scale: 0.65 }],
    ] as const) {
      piece('floating heart', fabric, place(heart, pose));
    }
  },
});
