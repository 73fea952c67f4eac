import { circle, defineMotif, ellipse, move, polygon, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Spotted Pig',
  tags: ['piglet', 'hog', 'piggy', 'sow', 'farm', 'barnyard', 'pink', 'curly tail', 'country', 'oink'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'far leg',
      'coral',
      unite(stroke('66,44,12 70,55,6.6 72,65,5'), stroke('26,44,15 27,54,8 27.6,59,5.6 30,65,5')),
    );
    piece('far ear', 'coral', spline('80,21! 85,12 94,8! 94,17 89,26!'));
    piece(
      'curly tail',
      'pink',
      stroke('12,23,3 4,22,2.4 0,17,2.2 2.4,12.6,2 6,15,1.8 3.4,19,1.8 -3,19.6,1.5 -6,16,0.5'),
    );
    const body = piece(
      'body',
      'pink',
      weld(
        unite(
          spline(
            '7,32 12,19 26,12 46,11 64,14 77,18 86,23 92,31 100,32! 102,37 101,42! 96,43.4 92,46.6 83,50 72,50 62,54 44,56 28,53 12,45',
          ),
          stroke('60,42,16 59,55,8.6 59,61,5.8 60,68,5.2'),
          stroke('19,36,24 17,49,15 12.6,58,6.6 13,62,5.4 14,68,5.2'),
        ),
        1.4,
      ),
    );
    piece(
      'back highlight',
      'dawn',
      spline('14,8! 72,8! 74,20! 66,20 61,23! 59,20! 53,23.6! 51,20! 44,23! 42,20! 30,23!'),
      body,
    );
    piece('belly shadow', 'coral', spline('32,39! 33,47! 42,50 51,48.6! 53,43! 54,50 55.4,59! 22,58! 28.6,48'), body);
    piece('jowl shadow', 'coral', stroke('70,28,0 69,38,2.2 74,47,4 84,50,4 93,46,0'), body);
    piece(
      'spot',
      'char',
      unite(
        spline('12,14 28,8 33,17 28,24 22,25 17,31 8,29'),
        spline('38,28 44,27 47,32 44,38 38,37 36,32'),
        spline('15,38 20,36 22,41 17,44'),
      ),
      body,
    );
    piece(
      'trotter',
      'brown',
      unite(
        ...(
          [
            [14, 68],
            [30, 65],
            [60, 68],
            [72, 65],
          ] as const
        ).map(([x, y]) => move(polygon('-2.7,-1.2 2.7,-1.2 4,3 1.4,3 .6,1 0,3 -2.8,3'), x, y)),
      ),
    );
    piece('snout', 'coral', ellipse(100, 36.8, 3.8, 5.8, -8));
    piece('nostril', 'wine', unite(ellipse(98.8, 37, 0.8, 1.7, -8), ellipse(101.6, 36.6, 0.7, 1.6, -8)));
    piece('snout wrinkle', 'coral', stroke('93.6,32,1.2 93,34.6,1 93.6,37,0.3'));
    piece('smile', 'wine', stroke('96,43,0.8 91,43,1 87.4,41.6,1 85.6,39,0.4'));
    piece('eye', 'black', spline('84,30.4! 85,27.8 87.4,27.6 88.8,30.4! 86.6,31.6'));
    piece('eye glint', 'white', circle(86.8, 28.9, 0.55));
    piece('near ear', 'char', spline('73,26! 71,18 75,9 83,3! 85,12 83,21 78,25'));
    piece('inner ear', 'coral', spline('75.6,24! 75.6,16 81.6,8! 82.4,15 80.6,21'));
  },
});
