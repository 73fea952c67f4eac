import { circle, defineMotif, radial, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Penny Flower',
  tags: ['bloom', 'flower', 'penny rug', 'folk art', 'circles', 'wool', 'primitive', 'flower head'],
  sizeIn: 5,
  draw(piece) {
    piece('outer petals', 'wine', unite(circle(0, 0, 36), radial(circle(0, -35, 14.6), 8)));
    piece(
      'petal tongues',
      'gold',
      subtract(
        unite(circle(0, 0, 26), radial(unite(circle(0, -35, 10), stroke('0,-20,12 0,-35,20')), 8)),
        radial(circle(0, -37, 3.8), 8),
      ),
    );
    piece('large penny', 'teal', circle(0, 0, 28));
    piece('scalloped penny', 'parch', unite(circle(0, 0, 18), radial(circle(0, -17, 4.6), 12)));
    piece('middle penny', 'rust', circle(0, 0, 14));
    piece('small penny', 'gold', circle(0, 0, 7));
  },
});
