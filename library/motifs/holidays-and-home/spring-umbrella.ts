import { defineMotif, limb, mirror, move, place, spline, unite, type Region } from '../../src/kit';

// A tilted dome with scalloped panels, a glimpse of its lining and a crook handle.
export default defineMotif({
  title: 'Spring Umbrella',
  tags: ['umbrella', 'rain', 'april showers', 'parasol', 'spring', 'weather', 'baby shower'],
  sizeIn: 12,
  pack: '2027-04',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 44, turn: 20 });
    piece('lining', 'plum', tilted(spline('-44,0! 0,-16 44,0! 35,3 28,9! 14,7 0,12! -14,7 -28,9! -35,3')));
    piece(
      'handle',
      'gold',
      tilted(unite(limb('0,-46,2.2 0,-36,3.4 0,0,3 0,38,3'), limb('0,34,5.2 0,45 -3,52 -9,53.6 -14.6,50 -15.6,44'))),
    );
    const canopy = piece(
      'canopy',
      'coral',
      tilted(mirror(spline('-.1,-38! 21,-33 38,-19 45,1! 39,-3.6 32,-2! 23,-7.6 12,-4! 6,-7.6 -.1,-8.6!'))),
    );
    piece('panel', 'white', tilted(mirror(spline('0,-38! 18,-29 29,-15 32,0! 12,0! 10.6,-20'))), canopy);
    piece('cap', 'plum', tilted(spline('-7,-36.6! 0,-40.4 7,-36.6! 0,-33')));
    const drop = spline('0,-7! 3,-1 3.8,3 0,6.4 -3.8,3 -3,-1');
    piece('raindrop', 'aqua', unite(move(drop, 10, 50), move(drop, 86, 76), move(drop, 70, 86)));
  },
});
