import {
  defineMotif,
  ellipse,
  move,
  place,
  polygon,
  soften,
  spline,
  stretch,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Stepping Stones',
  tags: ['path', 'stones', 'rocks', 'walkway', 'stream', 'crossing', 'pond', 'japanese garden', 'landscape'],
  sizeIn: 16,
  scenery: ['water', 'ripple', 'reeds'],
  draw(piece) {
    piece(
      'water',
      'sea',
      spline(
        '0,62! 12,54! 6,51! 24,42! 16,39! 32,29! 26,26! 42,17! 38,14! 58,5 84,1 100,5! 90,10! 98,15! 88,20! 99,28! 90,33! 98,42! 84,49! 90,55! 72,62! 76,66! 48,74 18,72 6,68! 12,65!',
      ),
    );
    for (const [x, y, size, outline] of [
      [75, 6, 0.42, '-20,1 -10,-7 10,-7 21,0 8,7 -9,6'],
      [57, 14, 0.52, '-21,-2 -6,-8 16,-6 20,3 2,7 -14,5'],
      [71, 25, 0.64, '-21,3 -13,-6 4,-9 21,-2 14,6 -4,6'],
      [54, 39, 0.8, '-21,-1 -14,-7 0,-6 12,-8 21,1 6,8 -12,5'],
      [36, 58, 1.04, '-22,2 -15,-6 1,-9 15,-5 21,3 8,5 -7,8.6'],
    ] as const) {
      const set = (shape: Region): Region => place(shape, { x, y, scale: size });
      const top = soften(polygon(outline), 2.6);
      piece('ripple', 'sky', set(stroke('-22,0,0 -24,7,2 -8,13.4,2.4 12,12,2.4 24,6,2 22,0,0')));
      piece(
        'stone side',
        'char',
        set(weld(unite(top, move(stretch(top, 1.04, 1), 0, 2), move(stretch(top, 1.05, 1), 0, 4)), 3)),
      );
      piece('stone top', 'grey', set(top));
      piece('stone light', 'silver', set(polygon('-24,0 -14,-11 14,-10 9,-3 1,-3 -4,2 -12,1 -17,3')), set(top));
    }
    piece('reeds', 'lime', unite(ellipse(78, 60, 6, 1.6), tufts('74,60 82,60', 5, -108, -55, 19, 2.8, -1.2, 6)));
  },
});
