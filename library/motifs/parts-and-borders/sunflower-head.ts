import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  polar,
  radial,
  range,
  seededRandom,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Sunflower Head',
  tags: ['bloom', 'flower', 'sunflower', 'flower head', 'yellow', 'summer', 'autumn', 'harvest'],
  sizeIn: 7,
  draw(piece) {
    const rays = (offset: number, length: number, width: number, seed: number): Region => {
      const random = seededRandom(seed);
      const petals = range(13).map(index => {
        const degrees = offset + (index * 360) / 13;
        return leaf(
          ...polar(0, 0, 18, degrees),
          degrees + (random() - 0.5) * 14,
          length * (0.92 + random() * 0.16),
          width,
          (random() - 0.4) * 3,
        );
      });
      return weld(unite(circle(0, 0, 24), ...petals), 0.5);
    };
    piece('back petals', 'orange', rays(14, 32, 13, 3));
    piece('front petals', 'yellow', rays(0, 32, 11.6, 8));
    piece('floret ring', 'rust', unite(circle(0, 0, 21), radial(circle(20.4, 0, 3.6), 20)));
    const seeds = unite(radial(ellipse(12, 0, 2.1, 1.2, 40), 9), radial(ellipse(5, 1, 1.9, 1.2, 40), 4));
    piece('seed head', 'brown', subtract(circle(0.6, 0.8, 18.6), seeds));
  },
});
