import { circle, defineMotif, move, rectangle, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Sunset Bands',
  tags: ['sky', 'sunrise', 'dusk', 'evening', 'twilight', 'clouds', 'orange', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const sky = rectangle(0, 0, 100, 58);
    const bands = [
      ['twilight', 'plum', '0,0! 100,0!', 18],
      ['violet band', 'lilac', '0,9! 20,7 46,9! 36,11! 68,10 100,5!', 26],
      ['rose band', 'coral', '0,15! 26,17 58,15 76,15.6! 68,13.6! 100,13!', 34],
      ['flame band', 'sunset', '0,25! 18,23 38,24! 30,26! 64,24 100,21!', 44],
      ['amber band', 'orange', '0,35! 28,37 58,34 100,36!', 58],
    ] as const;
    for (const [name, fabric, top, bottom] of bands) piece(name, fabric, spline(`${top} 100,${bottom}! 0,${bottom}!`));
    piece(
      'golden glow',
      'yellow',
      spline('0,58! 0,50! 14,48 28,47! 16,44.6! 36,42 48,41! 40,39! 62,37.6 84,40! 76,41.6! 100,45! 100,58!'),
    );
    piece('horizon glow', 'dawn', spline('10,58! 30,54 42,52.6! 32,50.6! 60,47 88,50! 80,52! 100,54! 100,58!'));
    piece('sun', 'scarlet', circle(61, 54, 10.6), sky);
    for (const cloud of [
      unite(stroke('-2,29,4 14,28,3.6 28,28.6,2 42,27.6,0'), stroke('-2,32,3 20,31.4,3.4 38,32.6,2 58,31.4,0')),
      unite(stroke('102,17,4 86,18.6,3.4 72,18,2 58,19,0'), stroke('102,21,3 84,21.6,3 66,22.8,2 44,22,0')),
    ]) {
      piece('cloud lining', 'yellow', move(cloud, 0, 1.1), sky);
      piece('cloud', 'plum', cloud, sky);
    }
    piece('low streak', 'wine', stroke('56,49,0 72,47.6,1.8 84,48,1.6 98,46.6,0'));
    piece('high streak', 'pink', stroke('6,4.6,0 22,3.6,1.3 38,4.6,1.3 58,3.6,0'));
  },
});
