import { defineMotif, ellipse, grow, mirror, spline, stroke, subtract, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Flying Saucer',
  tags: ['ufo', 'alien', 'spaceship', 'outer space', 'martian', 'science fiction', 'roswell', 'kids'],
  sizeIn: 12,
  draw(piece) {
    const tilt = (shape: Region): Region => turn(shape, -12);
    piece('beam', 'yellow', tilt(spline('-11,48! 11,48! 29,88! 15,93 0,94 -15,93 -29,88!')));
    piece('underside', 'indigo', tilt(spline('-44,42! 44,42! 28,54 14,57! 0,61 -14,57! -28,54')));
    piece('dome', 'indigo', tilt(spline('-24,34! -22,14 -12,3 0,0 12,3 22,14 24,34!')));
    piece(
      'alien',
      'lime',
      tilt(
        subtract(
          unite(
            spline('0,7 9,9.6 11,17 6,24.6 0,28 -6,24.6 -11,17 -9,9.6'),
            spline('-11,38! -8,31 -2.4,29! -2,24! 2,24! 2.4,29! 8,31 11,38!'),
          ),
          mirror(ellipse(4.8, 17.4, 3.7, 2.2, -40)),
        ),
      ),
    );
    piece('dome gleam', 'silver', tilt(stroke('-19,27,0 -17.6,16,3.2 -10,6.6,0')));
    const rimBand = tilt(spline('-51,40! -30,34 0,36 30,34 51,40! 44,47 24,52 0,53.6 -24,52 -44,47'));
    piece('lights', 'yellow', grow(rimBand, -0.8));
    piece(
      'rim',
      'purple',
      subtract(
        rimBand,
        tilt(mirror(unite(ellipse(0, 49, 3.6, 2.4), ellipse(17, 48.2, 3.4, 2.3, -5), ellipse(33, 45.8, 3, 2, -12)))),
      ),
    );
    piece(
      'hull',
      'silver',
      tilt(spline('-51,40! -40,32 -24,26! -15,32 0,34 15,32 24,26! 40,32 51,40! 26,42.6 0,44.6 -26,42.6')),
    );
  },
});
