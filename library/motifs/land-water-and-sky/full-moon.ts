import { circle, defineMotif, ellipse, move, rough, soften, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Full Moon',
  tags: ['moonlight', 'night', 'sky', 'lunar', 'craters', 'harvest moon', 'celestial', 'halloween', 'white'],
  sizeIn: 8,
  draw(piece) {
    const moon = piece('shaded edge', 'mist', circle(50, 50, 50));
    piece('half light', 'silver', circle(48, 48, 48), moon);
    piece('bright face', 'white', circle(43, 43, 46), circle(50, 50, 48.4));
    const seas = piece(
      'lunar seas',
      'silver',
      weld(
        soften(
          rough(
            '9,48 14,28 27,15 42,12 48,21 60,16 69,24 67,32 78,38 82,56 74,58 69,49 63,58 58,46 50,36 42,40 45,50 36,52 41,64 30,68 25,58 16,62',
            0.4,
            3,
          ),
          1.4,
        ),
        1.4,
      ),
    );
    piece(
      'dark plain',
      'mist',
      soften(
        unite(
          rough('22,27 30,18 41,18 43,29 33,35 25,35 23,50 14,48 16,36', 0.4, 5),
          rough('57,35 66,35 74,41 70,45 62,46', 0.4, 2),
          circle(59, 26, 5.4),
        ),
        1.4,
      ),
      seas,
    );
    for (const [x, y, radius] of [
      [53, 73, 7.4],
      [79, 28, 4],
      [33, 78, 3.6],
      [33, 44, 3.8],
      [72, 70, 4.6],
    ] as const) {
      const crater = piece('crater', 'grey', ellipse(x, y, radius, radius * 0.86, -25));
      piece('crater floor', 'silver', move(crater, radius * 0.26, radius * 0.3), crater);
    }
  },
});
