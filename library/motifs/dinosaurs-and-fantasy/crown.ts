import {
  circle,
  defineMotif,
  ellipse,
  grow,
  mirror,
  polygon,
  scallops,
  soften,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Crown',
  tags: ['king', 'queen', 'royal', 'princess', 'prince', 'gold', 'jewels', 'tiara', 'fairy tale'],
  sizeIn: 10,
  draw(piece) {
    const tilt = (shape: Region): Region => turn(shape, -7);
    piece(
      'back points',
      'rust',
      tilt(mirror(unite(spline('-.1,38! 8,31 13,15! 15,15! 19,30 29,40! 28,66! -.1,66!'), circle(14, 15, 3)))),
    );
    const crown = piece(
      'crown',
      'gold',
      tilt(
        mirror(
          unite(
            spline(
              '-.1,5! 2,7! 6,27 14,42 22,37 27,19! 29.4,19! 31,36 36,43 42,38 47,28! 49,29! 42,50 37,76! 20,81 -.1,82.6!',
            ),
            circle(0, 5, 4.6),
            circle(28, 18, 4),
            circle(48, 27, 3.6),
          ),
        ),
      ),
    );
    piece('shine', 'yellow', soften(grow(crown, -2.6), 0.5), tilt(polygon('-50,34 0,13 50,34 50,68 -50,68')));
    piece('band', 'red', tilt(mirror(spline('-.1,66! 20,64.4 41,58! 39,71.6! 20,77.4 -.1,79!'))), crown);
    piece('ruby', 'red', tilt(soften(polygon('0,34 8,48 0,61 -8,48'), 0.8)));
    piece('sapphire', 'aqua', tilt(mirror(ellipse(26, 52, 3.6, 5.4, 10))));
    piece(
      'string of beads',
      'yellow',
      tilt(
        unite(
          stroke('-34,66.8,1.6 -20,70.8 0,72.4 20,70.8 34,66.8'),
          scallops('-34,66.8 -20,70.8 0,72.4 20,70.8 34,66.8', 9, 3.2),
        ),
      ),
    );
  },
});
