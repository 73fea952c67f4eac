import { circle, defineMotif, polygon, range, star, turn } from '../../src/kit';

export default defineMotif({
  title: "Mariner's Compass",
  tags: ['compass rose', 'star', 'nautical', 'sunburst', 'medallion', 'traditional', 'block', 'north', 'navy'],
  sizeIn: 16,
  draw(piece) {
    piece('outer ring', 'indigo', circle(0, 0, 50));
    piece('ground', 'white', circle(0, 0, 45));
    piece('sixteen small rays', 'slate', turn(star(0, 0, 16, 45, 22), 11.25));
    piece('eight middle rays', 'gold', turn(star(0, 0, 8, 45.6, 15), 22.5));
    for (const [start, light, dark, name] of [
      [45, 'scarlet', 'wine', 'diagonal'],
      [0, 'blue', 'indigo', 'cardinal'],
    ] as const) {
      piece(`${name} points`, light, turn(star(0, 0, 4, 46, 10), start));
      for (const quarter of range(4))
        piece(`${name} point shade`, dark, turn(polygon('0,0 0,-46 7.07,-7.07'), start + quarter * 90));
    }
    piece('center ring', 'gold', circle(0, 0, 10.6));
    piece('center', 'indigo', circle(0, 0, 8.6));
    piece('center star', 'white', star(0, 0, 8, 7.4, 3.4));
  },
});
