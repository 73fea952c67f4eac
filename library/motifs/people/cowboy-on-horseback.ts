import { band, defineMotif, ellipse, leaf, limb, place, polygon, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Cowboy on Horseback',
  tags: ['western', 'horse', 'rider', 'lasso', 'rodeo', 'ranch', 'wrangler', 'wild west', 'man'],
  sizeIn: 20,
  draw(piece) {
    const head = { x: 48, y: 19, scale: 0.46 };
    piece(
      'far leg',
      'brown',
      unite(
        stroke('66,66,9 67,78,5 67,85,3.8 66,95,2.5 66.4,97,3.2 68,101,3.6'),
        stroke('29,62,13 34,74,8 31,83,4.2 33,88,2.8 37,95,2.7 40,100,3.8'),
      ),
    );
    piece('tail', 'black', spline('22,53! 14,51 8,57 5,67 -2,73! 5,73! 2,81! 11,75 15,65 17,59 21,58!'));
    piece('mane', 'black', spline('82,30! 75,27 68,28! 70,30.6! 62,34! 65,36! 59,41! 62,42! 57,49! 68,48! 80,36!'));
    const horse = piece(
      'horse',
      'rust',
      weld(
        unite(
          spline(
            '81,30 86,33 89,39 94,47 93.6,50.6 90,51.6 87,48.6 82,45.6 79.6,43! 77,50 76,58 74,66 67,72 56,73.6 45,72 37,69 27,69 20,64 19,56 25,51 34,50 45,52 56,50 63,43 71,33.6',
          ),
          stroke('68,63,10 76,69,6.4 84,72,4.2! 83.6,77,2.9 81.6,83,2.6 80,85,3.3 77,87,3.6'),
          stroke('28,60,16 25,71,10.6 20,78,5.6 16.6,82,4.4 15,88,2.9 13.6,95,2.6 13.6,97,3.3 14.6,101,3.8'),
          leaf(81, 33, -100, 8.6, 3.2),
        ),
        1,
      ),
    );
    piece('belly shadow', 'brown', spline('34,58! 38,66 50,69 62,67! 67,74! 50,78 31,73! 34,66'), horse);
    piece(
      'coat highlight',
      'orange',
      unite(spline('21,62! 23,55 29,52.6 35,53! 29,57 26,65! 25,60!'), spline('76,35! 70,41 65,52 67,62! 71,55 72,45')),
    );
    piece('stocking', 'cream', unite(polygon('8,89 20,91 20,98 8,98'), polygon('78,78 88,80 82,89 78,84')), horse);
    piece(
      'hoof',
      'black',
      unite(polygon('11.8,97.6 15.6,97.4 18,101.6 12,101.6'), polygon('78,84 80.2,87.2 76.6,90 74.4,85.6')),
    );
    piece('blaze', 'cream', stroke('86,34,0 88.4,39,2.4 93,47,1.8'), horse);
    piece("horse's eye", 'black', ellipse(84.6, 38, 1.3, 1, 40));
    piece('saddle blanket', 'red', spline('36,50! 57,49! 57,62! 37,63!'));
    piece('saddle', 'brown', spline('37,45! 42,49 52,49 55,44! 58,44! 57,52 53,58 41,58'));
    piece(
      'lasso',
      'gold',
      unite(
        band(ellipse(24, 4, 19, 5.6, -8), 1.2),
        stroke('40,4,1.1 36,9,1.1 32,13,1.1 27,26,1.1 31,40,1.1 40,47,1.1'),
      ),
    );
    piece(
      'face',
      'tan',
      unite(
        place(
          spline(
            '-8,-3 -5,-8.6 1,-10 6.4,-7.6 8.2,-2.4 7.9,-.8! 10.2,3.2! 8.3,4.2! 8.5,5.8 8,7.4 8,9.6 5.4,10.6 -1,8 -5,5',
          ),
          head,
        ),
        limb('47,22,3.6 47,27,4'),
      ),
    );
    piece('rein', 'black', unite(stroke('61,41,1 73,49,1 88.4,47.6,1! 80.6,34,1')));
    piece('hand', 'tan', unite(ellipse(32.6, 13, 2, 2.4), ellipse(61, 41, 2.4, 1.9)));
    const shirt = piece(
      'shirt',
      'blue',
      weld(
        unite(
          spline('42,26.6 48,26 52.6,29 52,38 51,45! 41.6,45! 41.6,36'),
          stroke('44,29.4,5.4 34.4,24,4.4! 32.8,15,3.2'),
          stroke('50,29,5 53.6,38,4.2! 59.6,40.6,3.2'),
        ),
        0.6,
      ),
    );
    piece('vest', 'brown', spline('41.6,26! 46,26! 46,36 49,45! 40,45! 42,35'), shirt);
    piece('boot', 'black', spline('52,66! 57,66! 58,70 63,71! 61,73.4 55,73! 55,74.4! 52,74.4!'));
    piece(
      'chaps',
      'tan',
      spline('41.4,43.6! 51,43.6! 57,50 60,55 58,68! 49,68.6! 51,66! 48,64.6! 51,62.4! 48,60.6! 51.6,58! 44,53 41,49'),
    );
    piece('bandanna', 'red', unite(spline('44,24! 50.6,24.6! 51,31! 46,28'), leaf(45, 25, -160, 6, 2.4)));
    piece(
      'cowboy hat',
      'brown',
      spline('37,12.6! 42.6,14! 43.4,8 45,7 48,8.4 51,7 52.6,8.4 53.4,14! 59.6,12! 56,16.6 48,17.4 41,17'),
    );
  },
});
