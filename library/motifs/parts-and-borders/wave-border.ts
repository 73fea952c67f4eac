import {
  defineMotif,
  grow,
  limb,
  move,
  range,
  rectangle,
  scallops,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Wave Border',
  tags: ['border', 'waves', 'ocean', 'sea', 'surf', 'nautical', 'beach', 'repeat', 'edging'],
  sizeIn: 24,
  draw(piece) {
    // Five waves, cut at the trough, so that one length runs on into the next.
    const frame = rectangle(0, -5, 120, 24);
    const row = (shape: Region): Region => unite(...range(7).map(index => move(shape, index * 24 - 24, 0)));
    const foam = unite(
      limb('6,7,0 9.4,3,1.6 14,1.6,2.2 18.6,3,2.4 20.6,6.6,2.4'),
      scallops('11,3.4 15,3 18,4.4 20.4,7.4', 5, 1.4),
    );
    piece(
      'waves',
      'sea',
      row(
        unite(
          grow(foam, 0.6),
          spline(
            '-.2,13! 4,9.4 8,4 14,1.6 19.6,3.6 20.6,7.6! 17.4,6 14.6,8 15.6,12 20,13.8 24.2,12.8! 24.2,19! -.2,19!',
          ),
        ),
      ),
      frame,
    );
    piece(
      'wave light',
      'aqua',
      row(unite(stroke('-12,12,0 -7,15.2,1.4 0,14.8,1.8 6,10,2.4 10,5.6,2 15,4,0'), stroke('0,15.6,2.4 24,15.6,2.4'))),
      frame,
    );
    piece(
      'deep water',
      'navy',
      row(spline('-.2,16.4! 6,14 11,8! 12.6,13.4 18,16.4 24.2,16.3! 24.2,19! -.2,19!')),
      frame,
    );
    for (const index of range(5)) piece('foam', 'white', move(foam, index * 24, 0));
  },
});
