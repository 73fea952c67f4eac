import { circle, defineMotif, ellipse, limb, place, spline, stroke, unite, weld, type Region } from '../../src/kit';

// Trotting, with its head turned to show the flat snout and leaf-shaped ears.
export default defineMotif({
  title: 'Spotted Pig',
  tags: ['piglet', 'hog', 'piggy', 'sow', 'farm', 'barnyard', 'pink', 'curly tail', 'country', 'oink'],
  sizeIn: 16,
  draw(piece) {
    const hoof = spline('-2.4,-1! 2.4,-1! 3.4,1 4,3.4! 1.2,3.4! .4,1.6! -.2,3.4! -2.5,3.4!');
    for (const [x, y, turn] of [
      [12.6, 65, 4],
      [35.6, 63.6, -10],
      [54, 63.6, 12],
      [71.4, 65, -10],
    ] as const) {
      piece('trotter', 'brown', place(hoof, { x, y, turn }));
    }
    piece('far hind leg', 'tan', spline('24,44 40,46 38,54 35.4,58 38.2,63.4! 33.2,64.4! 28.4,58! 27,53'));
    piece('far foreleg', 'tan', spline('52,46 64,47 60.6,57 56.6,64.4! 51.4,63.4! 53,57'));
    const body = piece(
      'body',
      'dawn',
      weld(
        unite(
          spline(
            '11,27 19,16 34,11 52,11 68,15 80,24 80,42 73.6,50 72,57 74,64.8! 69,65.8! 65,59 60.6,52.6! 48,55 37,53.6 29,50! 22,55 16.6,59 15.2,65.6! 10,65.2! 9.8,60 9.4,55.6! 11.6,49 9.4,38',
          ),
          limb('14,25,2.8 8,23,2.1 4,18,1.9 6.4,14,1.8 9.6,16.6,1.7 6,21,1.5 0,21,1'),
        ),
        0.5,
      ),
    );
    piece(
      'belly shadow',
      'tan',
      spline(
        '32,33! 34.6,43 39,47.6! 38,44.6! 44,48.6 50,49.6! 48,47! 55,47.6 57.6,39! 61,49 66.6,58 71,67! 50,62 13,67! 14.6,57.6 23,51 30,43',
      ),
      body,
    );
    piece(
      'rump patch',
      'char',
      spline('12,22 14,16 26,8 36,10 35,17! 33.6,16! 32,22 28,26! 27.6,23! 24,28 19,31! 19.6,27! 15,30 9,32!'),
      body,
    );
    piece(
      'saddle patch',
      'char',
      spline('44,8! 58,8! 58,16 55,22! 54,19.6! 51.6,25 47,28! 47.6,23.6! 44,25! 45,17'),
      body,
    );
    piece(
      'spot',
      'char',
      unite(
        spline('17,38 20,36.6 23,33.6 25,36 22.6,41 17.6,43'),
        spline('37,28 40,27 42,30.6 46,32.6 45,37 39.6,36 38.4,32'),
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 81, y: 31, turn: 5 });
    piece('jowl shadow', 'tan', onHead(spline('-9,-12! -15.6,-2 -16,8! -14.6,7! -12,14 -6,20! 6,16 4,-6')), body);
    piece('far ear', 'tan', onHead(spline('2,-12! 6,-18.6 13,-21 21,-17! 16,-13 9,-7.6!')));
    piece('inner ear', 'pink', onHead(spline('6,-11! 10.6,-17 17.6,-17! 13.6,-13.4 9,-9.6!')));
    const head = piece(
      'head',
      'dawn',
      onHead(spline('-10,-10 0,-14 9,-11 12.4,-3 17,3 15,11 8,15.6 -2,15 -10.6,10 -13.4,1')),
    );
    piece('blaze', 'parch', onHead(spline('-2,-11! 2,-9.6! 3,-12! 7,-10 8.6,-3 15,3 10,10 4,8 2.6,0')), head);
    piece('cheek shadow', 'tan', onHead(spline('-11,6! -4,11.6 3,13.6 11,13.6! 8,19 -10,16')), head);
    piece('near ear', 'tan', onHead(spline('-2.6,-12.6! -7,-18.6 -15,-19.6 -23,-13! -17.6,-9.6 -11.6,-4.6!')));
    piece('inner ear', 'pink', onHead(spline('-6,-11.6! -11,-16 -19.6,-13.4! -15.6,-10.6 -11.4,-7!')));
    piece('mouth', 'bark', onHead(stroke('0,8,0 4,11,1 9,12.2,1.1 13,11,.8')));
    piece('snout rim', 'coral', onHead(spline('5.6,7 8,2.4 12.6,.8 17,2.6 19.6,6.6 17.6,10.4 13,11.6 8,11')));
    piece('snout', 'pink', onHead(spline('7.8,7 10,3.6 13.6,2 17.4,3.4 19.6,6.6 17.6,9.8 13.4,10.4 9.6,10')));
    piece('nostril', 'wine', onHead(unite(ellipse(11.6, 6.8, 1, 1.6, 12), ellipse(16.2, 6.5, 0.9, 1.5, -12))));
    piece('eye patch', 'tan', onHead(stroke('-8,-3,0 -3.6,-2.6,5.4 .4,1,2 4,4,0')));
    piece(
      'eye',
      'black',
      onHead(unite(spline('-5.8,-2.4! -3,-4 -.8,-1! -3.6,-.8'), spline('8.2,-2.6! 8.6,-5 11,-5.2! 10.6,-3'))),
    );
    piece('eye glint', 'white', onHead(circle(-3, -2.7, 0.5)));
  },
});
