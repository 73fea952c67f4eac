import { defineMotif, ellipse, polygon, spline, stroke, subtract, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Fence Post',
  tags: ['perch', 'fence', 'post', 'rail', 'wood', 'farm', 'country', 'pasture', 'bird'],
  sizeIn: 12,
  scenery: ['grass'],
  draw(piece) {
    const upper = piece('upper rail', 'bark', polygon('2,27 90,20 87,24 91,26 89,30 3,37 5,32'));
    piece('upper rail light', 'tan', spline('0,24! 92,17! 88,22.6! 68,25! 76,26! 18,31.6! 24,29.6! 0,30!'), upper);
    const lower = piece('lower rail', 'bark', polygon('3,55 90,57 88,62 90,67 1,65 4,61 0,59'));
    piece('lower rail light', 'tan', spline('0,52! 92,54! 90,59.6! 70,60! 78,62! 14,60.4! 22,59! 0,57.6!'), lower);
    const post = piece('post', 'brown', spline('32,6! 58,4! 58,40 60,96! 31,96! 33,50'));
    const grain = [
      stroke('40,7,2 40.4,18,1.6 39.6,34,0'),
      stroke('47,14,0 46.6,24,1.5 47.6,35,0'),
      stroke('41,37,0 38.6,47,1.6 41,58,1.4 40,74,0'),
      stroke('46,57,0 46.6,70,1.6 45.6,86,0'),
      ellipse(45, 46.6, 2.4, 4.6),
    ];
    piece(
      'weathered face',
      'tan',
      subtract(spline('33.6,4! 52,4! 51,28 52.6,48 51.6,70 53,98! 32.6,98! 34.6,50'), ...grain),
      post,
    );
    piece('post top', 'sand', subtract(ellipse(45, 5, 13.4, 4, -4), polygon('44,4 52,10 47,10')));
    piece(
      'grass',
      'moss',
      unite(
        spline('20,100! 30,94 60,94 72,100!'),
        tufts('26,98 35,97', 4, -122, -88, 25, 4, 1.6, 3),
        tufts('55,97 65,98', 4, -92, -56, 26, 4, -1.6, 5),
        tufts('40,98 50,98', 3, -105, -75, 13, 3.4, 1, 2),
      ),
    );
  },
});
