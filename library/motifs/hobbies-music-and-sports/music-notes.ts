import { defineMotif, ellipse, leaf, limb, place, spline, stroke, unite, weld, type Region } from '../../src/kit';

// A beamed pair and two flagged notes, dancing.
export default defineMotif({
  title: 'Music Notes',
  tags: ['music', 'melody', 'song', 'eighth notes', 'choir', 'singing', 'notation'],
  sizeIn: 12,
  draw(piece) {
    const head = (x: number, y: number): Region => ellipse(x, y, 11, 7.8, -24);
    const gleam = (x: number, y: number): Region => leaf(x - 7.4, y + 1.4, -34, 12, 2.8, -1.6);
    const single = weld(
      unite(
        head(0, 0),
        limb('8.8,-2,3.2 8.8,-46'),
        spline('9,-47.6! 14,-40 23,-32 25,-22 19,-11! 20.6,-22 17,-29 9,-33!'),
      ),
      1,
    );
    const paired = (shape: Region): Region => place(shape, { x: 16, y: 62, turn: -10 });
    piece(
      'beamed pair',
      'navy',
      paired(
        weld(
          unite(
            head(0, 0),
            head(32, -5),
            limb('8.8,-2,3.2 8.8,-48'),
            limb('40.8,-7,3.2 40.8,-54'),
            spline('7.2,-50! 24,-51.6 42.4,-57! 42.4,-47! 24,-41.6 7.2,-40!'),
          ),
          1,
        ),
      ),
    );
    piece('pair shine', 'sky', paired(unite(gleam(0, 0), gleam(32, -5), stroke('11,-46,0 24,-47.4,2.6 39,-52,0'))));
    const large = { x: 72, y: 86, turn: 14, scale: 0.95 };
    piece('large note', 'magenta', place(single, large));
    piece('large note shine', 'pink', place(gleam(0, 0), large));
    const small = { x: 70, y: 26, turn: 10, scale: 0.64 };
    piece('small note', 'sea', place(single, small));
    piece('small note shine', 'sky', place(gleam(0, 0), small));
  },
});
