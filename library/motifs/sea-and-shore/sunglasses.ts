import { defineMotif, limb, mirror, move, place, soften, spline, unite, type Region } from '../../src/kit';

// Cat-eye frames of the fifties, with their arms open behind.
export default defineMotif({
  title: 'Sunglasses',
  tags: ['shades', 'glasses', 'summer', 'beach', 'retro', 'cat eye', 'vacation', 'sun'],
  sizeIn: 12,
  pack: '2027-06',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: -10 });
    piece(
      'arm',
      'wine',
      tilted(
        unite(limb('-44,-12,5 -25,-28,3.6 -13,-35,3.8 -5,-29,4.4'), limb('44,-12,5 39,-28,3.6 32,-37,3.8 24,-32,4.4')),
      ),
    );
    const frame = soften(
      mirror(spline('-.1,-7! 7,-8 20,-13 36,-14 51,-18! 47,-5 42,10 29,18 14,16 6,5 3,0.6 -.1,0!')),
      1,
    );
    piece('frame edge', 'wine', tilted(move(frame, 0.8, 2.2)));
    piece('frame', 'coral', tilted(frame));
    piece('lens', 'indigo', tilted(mirror(spline('10,-2 19,-7.6 33,-9 41.6,-7 38.6,6 28,13.4 16,11.4'))));
    const glint = spline('-9,7! -6,-2 6,-6! -1,0');
    piece('glint', 'aqua', tilted(unite(move(glint, 24, 0.4), place(glint, { x: -28, y: 0, turn: 12 }))));
  },
});
