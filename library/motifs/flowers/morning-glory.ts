import {
  circle,
  defineMotif,
  leaf,
  mirror,
  place,
  polar,
  range,
  rectangle,
  spline,
  star,
  stretch,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Morning Glory',
  tags: ['blue', 'vine', 'trumpet', 'climbing', 'summer', 'garden', 'trellis', 'september', 'bindweed'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'vine',
      'moss',
      weld(
        unite(
          stroke('24,104,2.2 40,88,2 52,66,2 56,42,1.8 66,20,1.6 80,8,1.4 90,11,1.3 89,19,1.2 83,18,1.1 84,14,1'),
          stroke('44,83,1.6 52,83,1.6 57,79,2'),
          stroke('52,66,1.8 46,62,2.4'),
          stroke('62,28,1.4 58,18,1.4'),
          stroke('36,93,1.4 50,100,1.3 60,97,1.2 58,92,1.1 54,94,1'),
        ),
        0.6,
      ),
    );
    const heart = mirror(spline('-.1,0! 6,4 13,1 14,-8 8,-17 2.6,-23 -.1,-29!'));
    for (const pose of [
      { x: 33, y: 84, turn: -80 },
      { x: 68, y: 33, turn: 84, scale: 0.9 },
    ]) {
      const blade = piece('leaf', 'forest', place(heart, pose));
      piece('leaf light', 'green', place(rectangle(0, -30, 15, 36), pose), blade);
      piece('leaf stalk', 'lime', place(stroke('0,9,1.5 0,-8,1.4 0,-24,0'), pose));
    }
    const bud = piece('bud', 'lilac', leaf(58.6, 20, -104, 21, 6));
    piece('bud twist', 'blue', stroke('61,14,1 55,8,3 54,-1,2'), bud);

    const trumpet = piece('side trumpet', 'white', spline('55,79! 65,70 69,56! 91,78! 74,77 57,82!'));
    piece('side trumpet shadow', 'lilac', spline('56,81! 72,72 78,64! 94,80! 70,84!'), trumpet);
    piece('side sepals', 'forest', unite(circle(56, 80.4, 2.2), tufts('55,80 56,81', 3, -62, -2, 10, 3)));
    const side = { x: 81, y: 64, turn: 42 };
    piece('side rim', 'blue', place(spline('-21,1 -15,-6 -6,-7 1,-9 9,-6.6 16,-6 21,1 13,6 6,6 0,8 -7,6 -14,6'), side));
    piece('side throat', 'sky', place(spline('-14,1! -5,1! -7,-5! -1,0! 5,-6! 5,1! 14,1! 0,5.6'), side));

    piece('face tube', 'silver', stroke('34,44,18 41,56,7 47,63,4'));
    const face = (shape: Region): Region => place(stretch(shape, 1, 0.86), { x: 28, y: 34, turn: -26 });
    piece(
      'face',
      'blue',
      face(
        spline(
          range(5)
            .map(
              index =>
                `${polar(0, 0, 28, index * 72 - 90)}! ${polar(0, 0, 26.6, index * 72 - 70)} ${polar(0, 0, 25, index * 72 - 54)} ${polar(0, 0, 26.6, index * 72 - 38)}`,
            )
            .join(' '),
        ),
      ),
    );
    piece('face star', 'plum', face(star(0, 0, 5, 28, 6.4)));
    piece('halo', 'sky', face(star(0, 1.4, 10, 14, 8.4)));
    piece('throat', 'white', face(star(0, 2, 5, 12, 6.6)));
    piece('eye', 'yellow', face(circle(0, 3, 4)));
  },
});
