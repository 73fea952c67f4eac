import { along, circle, defineMotif, grow, leaf, place, polygon, spline, stroke, subtract, unite } from '../../src/kit';

// Known by its dagger bill and red eye, striped necklace and checkered back, riding low in the water.
export default defineMotif({
  title: 'Common Loon',
  tags: ['loon', 'diver', 'lake', 'north woods', 'water bird', 'black and white', 'summer', 'cabin', 'minnesota'],
  sizeIn: 16,
  scenery: ['water', 'near ripple', 'ripple glint'],
  draw(piece) {
    piece('water', 'lake', spline('4,52! 24,47 60,46 90,47 104,50! 92,53! 98,56! 70,59 40,60 14,57! 22,54.5!'));
    const body = piece(
      'body',
      'black',
      spline(
        '15,19! 18,13 25,10 33,12 37.5,19 37,28 37,34 42,34 54,29.5 70,30 85,36 99,40! 93,46 84,53! 20,53! 17,45 20,37 24,30 22,25.5 15,23.5!',
      ),
    );
    piece('head sheen', 'indigo', spline('20,14! 26,11.8 32,13.6 35.4,19 34,26! 32,21! 30.5,23! 29,16.5'));
    piece('collar', 'forest', stroke('19,34.6,3.4 28,36.4,3.4 39,35.6,2'), body);
    piece(
      'breast',
      'white',
      spline('15,38! 22,37.5 32,40! 27,41.6! 35,43! 29,44.8! 37,46.4! 31,48! 40,50! 38,55! 14,55!'),
      body,
    );
    piece('breast shadow', 'silver', spline('14,38! 20,38! 20,45 25,49.5 38,51! 38,55! 14,55!'), body);
    piece(
      'necklace',
      'white',
      unite(...[24.6, 27, 29.4, 31.8, 34.2].map((x, index) => leaf(x, 33.6 + index * 0.3, -76, 4.6 + index, 1.3))),
    );
    const back = spline('39,40 46,34 56,30.6 70,31 84,37 92,42! 78,45 60,46.5 46,45');
    piece('white of back', 'white', grow(back, -0.5));
    const rows = [along('49,35.4 58,33.3 69,33.6 79,37.2', 7), along('44.5,40 57,37.9 69,38.2 75,39.6', 7)];
    const checks = rows
      .flat()
      .map(({ x, y, degrees }) => place(polygon('-1.7,-1.4 1.2,-1.4 1.7,1.4 -1.2,1.4'), { x, y, turn: degrees }));
    const specks = along('50,43 62,42.8 74,43.3 85,41', 8).map(({ x, y }) => circle(x, y, 0.95));
    piece('checkered wing', 'char', subtract(grow(back, 0.8), ...checks, ...specks));
    piece('bill', 'char', spline('0,22.4! 8,19.8 16,18.2! 19.5,22! 16,24 8,23.7'));
    piece('bill light', 'grey', spline('0,22.4! 8,19.8 16,18.2! 17.6,21!'));
    piece('eye', 'scarlet', circle(23, 17.2, 1.9));
    piece('pupil', 'black', circle(22.8, 17.2, 0.85));
    piece('near ripple', 'sea', stroke('8,51,0 22,52.6,3.2 40,52.8,3.4 58,52,4 78,52.2,4 98,48,0'));
    piece('ripple glint', 'white', stroke('34,56.6,0 50,57,1.5 72,56,0'));
  },
});
