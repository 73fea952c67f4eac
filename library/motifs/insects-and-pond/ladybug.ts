import { circle, defineMotif, ellipse, limb, mirror, spline, subtract, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Ladybug',
  tags: ['ladybird', 'lady beetle', 'insect', 'bug', 'garden', 'spots', 'red', 'spring', 'good luck'],
  sizeIn: 6,
  draw(piece) {
    const paired = (half: Region): Region => turn(mirror(half), -24);
    const legs = [
      '14,-12,3.4 23,-18,2.8! 25,-25,1.8',
      '18,0,3.4 28,-1,2.8! 32,4,1.8',
      '16,12,3.4 26,18,2.8! 27,26,1.8',
    ];
    const antenna = limb('3,-29,2.2 6,-35,1.9 11,-38,1.9 13,-38,3');
    piece(
      'body and legs',
      'black',
      paired(
        unite(ellipse(0, 2, 23.6, 25), ellipse(0, -17, 15.6, 9), ellipse(0, -26, 8, 6), antenna, ...legs.map(limb)),
      ),
    );
    // The spots are holes, through which the body shows.
    const spots = [
      circle(0, -11, 4.8),
      circle(14.4, -6, 3.4),
      circle(7.6, 3, 4.2),
      circle(17.6, 6.6, 2.6),
      circle(9.6, 16.6, 3.4),
    ];
    piece(
      'wing cover',
      'scarlet',
      paired(subtract(spline('.8,-13! 15,-15.6! 22,-6 23,7 16,21 2.6,26.6! .9,10'), ...spots)),
    );
    piece('white marking', 'white', paired(spline('5,-23.6! 10,-22 13.4,-17.6! 8,-17.6')));
  },
});
