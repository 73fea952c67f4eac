import { defineMotif, intersect, move, spline, stroke, subtract } from '../../src/kit';

export default defineMotif({
  title: 'Lily Pad',
  tags: ['lilypad', 'pond', 'water lily', 'leaf', 'lake', 'summer', 'green'],
  sizeIn: 6,
  draw(piece) {
    const pad = piece(
      'pad',
      'forest',
      spline(
        '50,49! 58,58 63,66 60,70 46,71 34,68.6 21,67 10,61.6 2,57 0,50 7,42.6 18,38.6 29,34.4 43,33.6 56,32 70,34.6 83,36.6 93,42 100,49 97,56 88,62 79,63.6 67,56',
      ),
    );
    // The veins are slits in the top cloth, through which the dark pad shows.
    const veins = [
      '30,47,2 8,50',
      '35,42,1.8 20,41',
      '46,41,1.8 41,36',
      '57,41,1.8 66,37',
      '68,44,1.8 86,43',
      '71,50,1.8 90,55',
      '32,53,2 17,61',
      '43,56,2.2 40,65',
    ];
    const top = subtract(intersect(pad, move(pad, 0, -2.6)), ...veins.map(vein => stroke(`50,48,2 ${vein},0`)));
    piece('top', 'moss', top);
    piece('sunlit side', 'lime', spline('50,48! 30,47 8,50! -4,52! 0,28! 78,28! 66,37! 57,41'), top);
  },
});
