import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  polygon,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Prowling Cougar',
  tags: [
    'mountain lion',
    'puma',
    'panther',
    'catamount',
    'big cat',
    'western',
    'desert',
    'rocky mountains',
    'mascot',
    'tan',
  ],
  sizeIn: 20,
  scenery: ['rock ledge', 'top of the ledge'],
  draw(piece) {
    const ledge = piece(
      'rock ledge',
      'brown',
      polygon('6,64 40,62 70,64 98,68 103,74 94,80 88,89 60,87 42,92 28,85 10,83 2,71'),
    );
    piece('top of the ledge', 'rust', polygon('0,60 106,60 103,74 84,77 76,81 70,74 52,74 44,79 36,72 2,71'), ledge);
    piece(
      'far hind leg',
      'brown',
      spline('28,40 45,36 47,45 43.6,52 41.6,57 44.6,62.4! 49,63.6 50.4,67! 41,67! 38,62 34.4,56.6! 34,50'),
    );
    piece(
      'far foreleg',
      'brown',
      spline('62,40 77,42 72,52 66.6,60 66,64! 69.4,65.4 70.4,68.6! 61,68.6! 59.4,63 60.6,53'),
    );
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline(
            '92,22 82,21.6 73,18.4 64,21.4 52,22 38,19 27,20 20,25 17,35 15.6,45 8.6,53! 8.4,58 8.2,65 10,68.6! 19,68.6! 18,65.2 14.4,63.6! 15.6,57.4 23,53 32,47 37,40.6! 46,43 58,46 68,46.6! 73.6,55.6 80.6,64 83.4,70 86,72! 95.6,72! 94.4,68.4 89.8,66.2 85.8,57 83,46! 87,40.6 95,36',
          ),
          limb('26,23.4,6 14,28,4.8 6,40,4.2 -2,48,4.2 -8.6,46,4.2 -10,40,4'),
        ),
        0.8,
      ),
    );
    piece(
      'back',
      'bark',
      spline(
        '92,26! 85,26 79,29! 80,25.6! 73,23.6 66,27 60,31! 61,27.6! 54,28.4 47,31! 49,27.4! 42,26 35,28! 36.6,25! 27,24.4 19,26.4 12,30 5,41! 4,24 30,12 90,14',
      ),
      body,
    );
    piece(
      'belly',
      'cream',
      spline('36,39! 44,38 52,39.6! 50,37! 58,39.6 63,40! 61.6,37.6! 67.4,40! 69,49! 36,48!'),
      body,
    );
    piece('haunch shadow', 'bark', spline('39,28! 40,36 36,45 25,54 15,58! 22,51 31,44 37,36'), body);
    piece('shoulder shadow', 'bark', spline('67.6,29! 68,39 72,47 76,56 83,67! 73,59 65,46 64.6,37'), body);
    piece('thigh light', 'sand', spline('31,27! 33,33 29,42! 28,38.6! 24,45 18,50! 21,41 23,31'));
    piece('shoulder light', 'sand', spline('74,26! 78.6,32 79,42 82.4,57! 77,49 75,42! 73.6,44! 71.4,34'));
    piece('throat', 'cream', spline('92,31! 86,33 82,38! 84,37.6! 81.6,42 82.8,47! 98,40!'), body);
    piece('tail tip', 'brown', polygon('-15,36 -4,36 -4,46 -6.4,45.6 -5,49 -8,48 -8,53 -15,52'), body);
    piece('toe', 'bark', unite(leaf(92, 72, -112, 3.4, 0.9), leaf(15.6, 68.6, -112, 3.2, 0.9)));

    const onHead = (shape: Region): Region => place(shape, { x: 94, y: 28.6, turn: 4, scale: 1.2 });
    piece('far ear', 'brown', onHead(spline('-3,-6! -2.8,-9.8 -.8,-11.2 1.6,-9 2.6,-5!')));
    piece('jaw shadow', 'bark', onHead(spline('-7.6,1! -6.4,7 -1,10 4,8! 0,0')));
    const head = piece(
      'head',
      'tan',
      onHead(spline('-7.6,-4 -2,-7.6 4.4,-6 7.6,-2.8 11.4,0 11.8,3.4 10.4,5.8! 9.4,8.4 5,9 -1,8.4 -6.6,4.6')),
    );
    piece('crown', 'bark', onHead(spline('-9,-3! -2,-5 4,-4.4 7,-1.6 11,1! 12,-6 -4,-11')), head);
    piece('muzzle mark', 'brown', onHead(stroke('7.6,0,0 4.8,2.8,2.4 3,7,0')));
    piece('muzzle', 'white', onHead(spline('13,1! 8.6,.8 5.6,3 4.4,6.4 1,9! 12,11!')), head);
    piece(
      'nose and mouth',
      'brown',
      onHead(
        unite(spline('8.8,.2! 11.2,-.4 12.1,1 11.3,2.8!'), stroke('11.3,2,0.7 10.5,5.4,0.8! 7.4,6.2,0.8 3.6,6.2,0.5')),
      ),
    );
    piece('near ear', 'brown', onHead(spline('-7.4,-3! -9.2,-7.6 -7.8,-11 -3.8,-9.6 -1.4,-5.4!')));
    piece('inner ear', 'cream', onHead(spline('-6,-3.4! -7.6,-7.2 -6.8,-9.4 -4.4,-8.2 -2.8,-4.6!')));
    piece('eye patch', 'cream', onHead(ellipse(3.2, -1.5, 3.2, 2.1, 14)));
    piece('eye rim', 'black', onHead(spline('-.8,-2.8! 3,-3.5 5.2,-2.6 6.4,.4! 4.6,-.5 2,-.7')));
    piece('iris', 'yellow', onHead(ellipse(3.2, -2, 1.5, 1, 14)));
    piece('pupil', 'black', onHead(circle(3.7, -2.2, 0.75)));
  },
});
