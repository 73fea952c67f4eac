import { defineMotif, limb, soften, spline, star, stroke, turn, type Region } from '../../src/kit';

// A creased felt hat, its brim rolled up at the sides.
export default defineMotif({
  title: 'Cowboy Hat',
  tags: ['western', 'cowgirl', 'rodeo', 'ranch', 'texas', 'country', 'ten-gallon', 'felt'],
  sizeIn: 12,
  draw(piece) {
    const tipped = (shape: Region): Region => turn(shape, -8);
    piece(
      'back of the brim',
      'bark',
      tipped(spline('1,34 8,27 20,33 34,40 66,40 80,32 92,25 99,32 94,48 76,62 50,68 24,63 7,50')),
    );
    const crown = piece(
      'crown',
      'tan',
      tipped(spline('26,50! 28,28 32,11 39,6 50,10.6 61,5.6 68,10 72,28 75,50! 50,60')),
    );
    piece('crown shadow', 'bark', tipped(spline('64,4! 66,16 65,30 68,56! 80,56! 80,4!')), crown);
    piece('crease', 'bark', tipped(spline('39,9! 49,13.6 59,9! 54,18 49,31! 45,19')));
    piece('hatband', 'brown', tipped(stroke('22,43,11 37,48 50,49.6 63,48 79,42')), crown);
    piece(
      'brim',
      'tan',
      tipped(spline('1,32! 8,34 17,44 32,51.6 50,54 68,51 83,42 92,32 99,30! 96,44 80,59 50,69 22,61 5,47')),
    );
    piece('brim binding', 'brown', tipped(limb('1,32,1.8 5,47,2.6 22,61,3.2 50,69,3.4 80,59,3.2 96,44,2.6 99,30,1.8')));
    piece('brim light', 'sand', tipped(stroke('8,41,0 20,52.6,4 38,59,5 60,60,0')));
    piece('star', 'aqua', tipped(soften(star(50, 48.6, 5, 7, 3.4), 0.5)));
    piece('crown light', 'sand', tipped(stroke('37,11,0 34.6,22,4.4 34,37,0')));
  },
});
