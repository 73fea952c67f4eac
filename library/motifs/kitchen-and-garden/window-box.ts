import {
  along,
  band,
  circle,
  defineMotif,
  grow,
  intersect,
  mirror,
  place,
  polygon,
  puff,
  radial,
  range,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// An arched cottage window, its shutters swung open, over a box that spills flowers and ivy.
export default defineMotif({
  title: 'Window Box',
  tags: ['window', 'flower box', 'shutters', 'cottage', 'geraniums', 'planter', 'garden', 'summer'],
  sizeIn: 16,
  pack: '2027-05',
  draw(piece) {
    const shutter = spline('27,20! 18,11 8,8! 8,70! 27,66!');
    piece('shutter', 'indigo', mirror(grow(shutter, -1), 50));
    piece(
      'shutter face',
      'sea',
      mirror(
        subtract(shutter, ...range(5).map(index => stroke(`12,${21 + index * 8.4},2 23,${25 + index * 7.4}`))),
        50,
      ),
    );
    const opening = unite(circle(50, 26, 24), rectangle(26, 26, 48, 46));
    const glass = piece('glass', 'indigo', opening);
    piece('reflection', 'sea', unite(polygon('26,42 62,4 70,8 26,55')), grow(glass, -2));
    piece(
      'window frame',
      'white',
      intersect(
        unite(
          band(grow(opening, -0.9), 3.4),
          rectangle(48.7, 2, 2.6, 70),
          rectangle(26, 24, 48, 2.4),
          rectangle(26, 43, 48, 2.4),
        ),
        grow(opening, -0.9),
      ),
    );
    piece('bracket', 'bark', mirror(spline('26,88! 35,88! 32,94 29,99! 26,99!'), 50));
    const box = piece('box', 'tan', soften(polygon('13,70 87,70 83,91 17,91'), 1.4));
    piece('box shade', 'bark', spline('10,68! 90,68! 90,93! 77,93! 78,82! 50,81 10,80!'), box);
    piece('foliage', 'forest', puff('15,68 24,60 50,57 76,60 85,68 70,73 30,73', 15, 5.6));
    for (const [guide, count] of [
      ['20,68 12,78 12,92', 4],
      ['78,68 87,78 86,95', 5],
      ['54,68 57,76 54,85', 3],
    ] as const) {
      piece(
        'trailing ivy',
        'lime',
        unite(
          stroke(guide.replace(' ', ',1.3 ')),
          ...along(guide, count).map(({ x, y, degrees }, index) =>
            place(spline('-1,0! 4,-3 10,0! 4,3'), { x, y, turn: degrees + (index % 2 ? 50 : -50) }),
          ),
        ),
      );
    }
    for (const [fabric, x, y, size] of [
      ['pink', 21, 62, 0.9],
      ['pink', 49, 57, 0.95],
      ['scarlet', 78, 62, 0.95],
      ['scarlet', 35, 67, 1.15],
      ['pink', 65, 69, 1],
      ['scarlet', 50, 71, 0.8],
    ] as const) {
      piece(
        'flower',
        fabric,
        place(unite(circle(0, 0, 3), radial(circle(0, -4.4, 3.5), 5)), { x, y, scale: size, turn: x * 7 }),
      );
      piece('flower center', 'white', circle(x, y, 2.1 * size));
    }
  },
});
