import {
  circle,
  defineMotif,
  intersect,
  limb,
  mirror,
  petal,
  polygon,
  range,
  rectangle,
  star,
  turn,
  unite,
  wedge,
  type Region,
} from '../../src/kit';

// A pleated half fan of stars and stripes.
export default defineMotif({
  title: 'Patriotic Bunting',
  tags: ['fourth of july', 'independence day', 'american', 'flag', 'usa', 'stars and stripes', 'summer'],
  sizeIn: 16,
  draw(piece) {
    const pleats = (radius: number): Region =>
      intersect(
        unite(
          wedge(0, 0, radius * 0.93, 0, 180),
          ...range(9).map(index => petal(0, 0, 10 + index * 20, radius, radius * 0.42)),
        ),
        rectangle(-60, 0, 120, 60),
      );
    const folds = unite(...range(8).map(index => wedge(0, 0, 60, 20 + index * 20, 25.6 + index * 20)));
    for (const [name, radius, fabric, shade, under] of [
      ['outer stripe', 52, 'red', 'wine', 36],
      ['white stripe', 43, 'white', 'silver', 28],
    ] as const) {
      const stripe = piece(name, fabric, pleats(radius));
      piece(`${name} pleats`, shade, unite(folds, circle(0, 0, under)), stripe);
    }
    piece('blue field', 'indigo', pleats(35));
    piece('inner white stripe', 'white', pleats(19));
    piece('rosette', 'red', pleats(12.6));
    for (const degrees of [20, 48, 76, 104, 132, 160]) {
      piece('star', 'white', turn(star(0, -26.4, 5, 5.4, 2.3), degrees + 90));
    }
    piece('header', 'steel', rectangle(-53, -4, 106, 5.4, 1));
    piece('cord', 'gold', mirror(unite(circle(53, -1.4, 3.2), limb('53,0,1.4 55,8 55,15'))));
    piece(
      'tassel',
      'gold',
      mirror(unite(circle(55, 16, 2.4), polygon('53.4,17 56.6,17 59,29 56.4,28 55,30 53.6,28 51,29'))),
    );
    piece('tassel tie', 'red', mirror(rectangle(52.4, 17.8, 5.2, 1.8, 0.6)));
  },
});
