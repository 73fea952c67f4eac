import {
  circle,
  defineMotif,
  leaf,
  place,
  polygon,
  radial,
  soften,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// Four old cloth-bound books piled askew, two showing their spines and two their pages.
export default defineMotif({
  title: 'Stack of Books',
  tags: ['reading', 'book', 'library', 'book club', 'school', 'teacher', 'study', 'novel'],
  sizeIn: 13,
  draw(piece) {
    const books = [
      { x: 0, y: 72, width: 68, thick: 17, turn: 0, cover: 'indigo', top: 'sea', spine: true },
      { x: 7, y: 55, width: 62, thick: 15, turn: -1, cover: 'wine', top: 'red', spine: false },
      { x: 1, y: 38, width: 60, thick: 15, turn: 1, cover: 'forest', top: 'moss', spine: true },
      { x: 12, y: 24, width: 50, thick: 13, turn: -3, cover: 'wine', top: 'red', spine: true },
    ] as const;
    for (const { width, thick, cover, top, spine, ...pose } of books) {
      const piled = (shape: Region): Region => place(shape, pose);
      const drop = width * 0.12;
      const onFace = (from: number, to: number, inset: number): Region =>
        polygon([
          [from, from * 0.12 + inset],
          [to, to * 0.12 + inset],
          [to, to * 0.12 + thick - inset],
          [from, from * 0.12 + thick - inset],
        ]);
      const [back, far] = [width + 25, drop - 15];
      const whole = piece(
        'cover',
        cover,
        piled(
          soften(
            spline(
              `0,0! 25,-15! ${back},${far}! ${back},${far + 2}! ${back - 1.4},${far + thick / 2} ${back},${far + thick - 2}! ${back},${far + thick}! ${width},${drop + thick}! 0,${thick}! ${spine ? -2.6 : 1.4},${thick / 2}`,
            ),
            0.6,
          ),
        ),
      );
      piece(
        'front board',
        top,
        piled(soften(polygon(`2,-.4 25.2,-14 ${back - 2},${far + 0.4} ${width - 0.2},${drop - 0.8}`), 0.6)),
      );
      const end = spline(
        `${width + 1.6},${drop + 1.4}! ${back - 0.6},${far + 2.6}! ${back - 1.4},${far + thick / 2} ${back - 0.6},${far + thick - 2}! ${width + 1.6},${drop + thick - 3.2}! ${width - 0.4},${drop + thick / 2}`,
      );
      if (spine) {
        piece('gilt band', 'gold', piled(unite(onFace(5, 8, 0.4), onFace(width - 10, width - 7, 0.4))), whole);
        piece(
          'title label',
          'gold',
          piled(subtract(soften(onFace(15, width - 17, 3.4), 1.6), onFace(19, width - 21, thick / 2 - 0.7))),
        );
      } else {
        piece(
          'fore edge',
          'cream',
          piled(subtract(onFace(2, width + 2, 2.4), stroke('1,6,1.1 30,9.4,0'), stroke('1,9.4,1.1 20,11.6,0'))),
        );
      }
      piece('pages', spine ? 'cream' : 'tan', piled(end));
    }
    piece('bookmark', 'red', spline('48,67! 54,67.6! 55,76 54,88! 51,84.6! 47.6,87.6! 49,76'));
    piece(
      'cover ornament',
      'gold',
      place(stretch(unite(circle(0, 0, 4), radial(leaf(0, 0, 0, 15, 7), 8)), 1.15, 0.4), { x: 49, y: 17.6, turn: -2 }),
    );
  },
});
