import { circle, defineMotif, ellipse, limb, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Spotted Pig',
  tags: ['piglet', 'hog', 'piggy', 'sow', 'farm', 'barnyard', 'pink', 'curly tail', 'country', 'oink'],
  sizeIn: 16,
  draw(piece) {
    piece('far hind leg', 'coral', spline('22,42 37,44 35,53 31.6,58 33.6,64! 28.6,64.6! 25,57.6! 24,52'));
    piece('far foreleg', 'coral', spline('64,44 75,44 75,53 77.6,59 79.6,64! 74.6,64.6! 70.6,58'));
    piece('far ear', 'coral', spline('80,21! 84,14 91,11.6 97,14! 92,18 88,26!'));
    const body = piece(
      'body',
      'pink',
      weld(
        unite(
          spline(
            '11,26 18,15.6 32,10.6 50,10.6 66,13.6 78,18 87,24 93,31 101,33! 102.4,37 101.6,41.6! 96,43! 93,45.6 84,47.6 76,48 68,49! 65.6,56 64,61 64.6,66! 59,66! 58,59 56,52! 46,53 36,51.6 29,48.6! 23,54 18,58.6 17.6,66! 12.4,66! 11.4,60 10.4,55.6! 12,49 9.4,38',
          ),
          limb('13,24,2.6 7,23,2 3,18.6,1.8 5,14.6,1.7 8.4,16.6,1.6 6,21,1.5 -1,23,1'),
        ),
        0.5,
      ),
    );
    piece(
      'belly shadow',
      'coral',
      spline('32,37! 34.6,44 40,47.6 49,48 53.4,46 55,40! 57,47 59,56 60,66! 50,60 26,58 15,61! 21.6,51.6 29,44'),
      body,
    );
    piece('jowl shadow', 'coral', spline('73,27! 73.6,37 79,43.6 88,45 96,43! 90,52 68,51! 70.6,45 69.6,36'), body);
    piece('rump patch', 'char', spline('14,16 26,8 38,9 39,16 34,19.6 33,25.6 27,27.6 23,24 18,25.6 15.6,22'), body);
    piece('shoulder patch', 'char', spline('49,8 62,9 64,17 60,21 60.6,27 55,30 50.6,26 51,21 47,16'), body);
    piece(
      'spot',
      'char',
      unite(
        spline('17,35 21,32.6 25,35.6 23.6,40 20,43 16.6,40'),
        spline('40,30 43.6,28 46,32 47.6,36 43.6,38.6 39.6,35.6'),
      ),
    );
    const hoof = spline('-2.7,0! 2.7,-.4! 4.6,3.4! 1.4,3.4! .4,1.8! 0,3.4! -2.7,3.4!');
    piece(
      'trotter',
      'brown',
      unite(
        place(hoof, { x: 15, y: 65 }),
        place(hoof, { x: 31, y: 63.6 }),
        place(hoof, { x: 61.7, y: 65 }),
        place(hoof, { x: 77, y: 63.6 }),
      ),
    );
    piece('snout', 'coral', ellipse(101, 37.2, 2.8, 4.9, -6));
    piece('nostril', 'wine', ellipse(101.5, 36.8, 0.9, 1.7, -6));
    piece('mouth', 'wine', stroke('96.6,42.6,0.9 92,42,1 88,39.6,0.3'));
    const ear = piece('ear', 'char', spline('73,23 72.4,16 76,10 83,7.4 90,9! 86,13 84,20 79,26'));
    piece('inner ear', 'coral', spline('76.6,24! 76,17.6 79.6,12.6 85,10.6! 82.6,15 81,21'), ear);
    piece('eye', 'black', spline('83.4,30! 86,28.4 88.4,31.4! 85.6,32'));
    piece('eye glint', 'white', circle(86.2, 29.8, 0.55));
  },
});
