import {
  band,
  circle,
  defineMotif,
  grow,
  mirror,
  polygon,
  range,
  rectangle,
  soften,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A strung oval head on an open throat, with a ball beside it.
export default defineMotif({
  title: 'Tennis Racket',
  tags: ['sport', 'racquet', 'tennis ball', 'court', 'match', 'summer', 'game'],
  sizeIn: 18,
  draw(piece) {
    const swung = (shape: Region): Region => turn(shape, 34);
    const head = mirror(spline('-.1,0! 13,4 21,16 21.6,32 14,48 -.1,55!'));
    const bed = grow(head, -1.4);
    piece(
      'strings',
      'slate',
      swung(
        unite(
          ...range(6).map(index => rectangle(-14.4 + index * 5.6, 0, 0.85, 56)),
          ...range(8).map(index => rectangle(-22, 7.4 + index * 5.6, 44, 0.85)),
        ),
      ),
      swung(bed),
    );
    const frame = piece(
      'frame',
      'scarlet',
      swung(weld(unite(band(head, 3.8), mirror(stroke('16.6,41,3.4 8,57,3.4 2,71,3.6 1.2,80'))), 0.9)),
    );
    piece(
      'frame shade',
      'wine',
      swung(
        unite(
          stroke('10,2,0 20.6,16,3 21,32,3.4 14,49,3 5,68,2.6 2.6,80,2.6'),
          stroke('-12,49,0 0,54.6,2.6 14,48,1.6'),
        ),
      ),
      frame,
    );
    piece('frame shine', 'cream', swung(stroke('-19.4,32,0 -19,17,1.6 -12,5.6,1.6 -2,2,0')));
    const grip = piece('grip', 'indigo', swung(soften(polygon('-3.4,77 3.4,77 3.8,101 -3.8,101'), 0.8)));
    piece(
      'grip wrap',
      'slate',
      swung(unite(...range(4).map(wrap => stroke(`-5,${84 + wrap * 4.6},1.2 5,${80.6 + wrap * 4.6}`)))),
      grip,
    );
    piece('grip band', 'cream', swung(unite(rectangle(-3.8, 75.6, 7.6, 2.6, 0.8))));
    piece('butt cap', 'scarlet', swung(rectangle(-4.4, 99.6, 8.8, 3, 1.2)));
    const ball = piece('ball', 'moss', circle(6, 75, 10.6));
    piece('ball light', 'lime', circle(4, 73, 10), ball);
    piece('ball seam', 'white', turn(mirror(stroke('-3,67,1.5 2,75 -3,83'), 6), -30, 6, 75), ball);
  },
});
