import {
  circle,
  defineMotif,
  limb,
  mix,
  polygon,
  range,
  rectangle,
  star,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'American Flag',
  tags: [
    'flag',
    'usa',
    'stars and stripes',
    'patriotic',
    'fourth of july',
    'veteran',
    'old glory',
    'america',
    'quilt of valor',
    'memorial day',
    'veterans day',
  ],
  sizeIn: 18,
  draw(piece) {
    // `across` runs from the pole to the fly and `down` from the top edge to the bottom, each from 0 to 1.
    const wave = (across: number, down: number): [number, number] => [
      across * 92 + down * across * 5,
      8 + down * 56 + across * 7 - 5 * Math.sin(across * 9.4 - down * 1.1) * (0.45 + across * 0.55),
    ];
    const panel = (left: number, right: number, top: number, bottom: number): Region =>
      polygon([
        ...range(61).map(step => wave(mix(left, right, step / 60), top)),
        ...range(61).map(step => wave(mix(right, left, step / 60), bottom)),
      ]);
    const cloth = piece('white stripes', 'white', panel(0, 1, 0.01, 0.99));
    const folds = unite(stroke('44,6,0 46,36,9 52,78,13'), stroke('90,6,6 94,40,9 100,76,4'));
    piece('white fold', 'silver', folds, cloth);
    const stripes = piece(
      'red stripe',
      'red',
      unite(...range(7).map(row => panel(row < 4 ? 0.4 : 0, 1, (row * 2) / 13, (row * 2 + 1) / 13))),
    );
    piece('red fold', 'wine', stroke('45,8,3 47,36,9 52,78,13'), stripes);
    // The thirteen stars of 1777, large enough to cut.
    const stars = range(25)
      .filter(spot => spot % 2 === 0)
      .map(spot => star(...wave(0.07 + (spot % 5) * 0.074, 0.085 + Math.floor(spot / 5) * 0.094), 5, 3.5, 1.5));
    piece('star field', 'indigo', subtract(panel(0, 0.425, 0, 7 / 13), ...stars));
    piece('pole', 'bark', limb('-.6,4,2.6 -.6,94,3'));
    piece('finial', 'gold', unite(circle(-0.6, 1.4, 3.2), rectangle(-3, 4, 4.8, 2, 0.8)));
  },
});
