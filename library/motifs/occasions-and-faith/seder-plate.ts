import {
  band,
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  move,
  place,
  polar,
  polygon,
  puff,
  radial,
  range,
  rectangle,
  rough,
  soften,
  spline,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// The six Passover foods around a Star of David, with matzah and a cup of wine behind.
export default defineMotif({
  title: 'Seder Plate',
  tags: ['passover', 'pesach', 'jewish', 'matzah', 'seder', 'holiday', 'spring', 'kiddush cup'],
  sizeIn: 16,
  pack: '2027-04',
  draw(piece) {
    const onMatzah = (shape: Region): Region => place(shape, { x: 24, y: 25, turn: -14 });
    const matzah = piece(
      'matzah edge',
      'tan',
      onMatzah(soften(rough('-20,-20 20,-20.1 20.1,20 -20.1,20', 0.07, 3, 3), 1)),
    );
    piece(
      'matzah',
      'cream',
      subtract(
        grow(matzah, -1),
        onMatzah(
          unite(
            ...[4, 4, 4, 2, 1].flatMap((count, row) =>
              range(count).map(column => rectangle(column * 8.4 - 15.4, row * 6 - 15, 5.4, 1.4)),
            ),
          ),
        ),
      ),
    );
    const cup = piece(
      'wine cup',
      'grey',
      mirror(spline('85.9,6! 96,6! 95,19 91,27 88,30 88,38 90,42 95,45! 85.9,47!'), 86),
    );
    piece('cup shine', 'white', leaf(80, 10, 80, 16, 3, 1), cup);
    piece('cup rim', 'white', ellipse(86, 6, 10.4, 3.8));
    piece('wine', 'wine', ellipse(86, 6, 9, 2.6));
    const onPlate = (shape: Region): Region => move(stretch(shape, 1, 0.8), 49, 58);
    const plate = onPlate(unite(circle(0, 0, 43), radial(circle(35, 0, 11), 16)));
    piece('plate edge', 'indigo', unite(plate, move(plate, 0, 2.6)));
    piece('plate', 'blue', plate);
    piece('plate well', 'indigo', onPlate(circle(0, 0, 39)));
    piece('dishes', 'white', onPlate(radial(circle(0, -26.4, 13.5), 6)));
    const triangle = band(polygon([-90, 30, 150].map(degrees => polar(0, 0, 11.6, degrees))), 1.5);
    piece('star of David', 'cream', move(stretch(unite(triangle, turn(triangle, 180)), 1, 0.84), 49, 58));
    piece('horseradish', 'wine', puff('42,39 46,35 50,33 54,36 56,40 49,41', 8, 2.4));
    piece(
      'shank bone',
      'tan',
      weld(unite(limb('66,51,3 78,44,3'), circle(78, 42.6, 2), circle(80, 45.4, 2), circle(64, 51, 1.8)), 0.6),
    );
    piece('shank', 'bark', spline('64,48 68,45 74,44.4! 76,47.6! 71,53 66,53.6'));
    piece('charoset', 'bark', puff('65,71 68,66 72,64.6 76,67 79,71 72,73', 9, 2.3));
    piece(
      'apple bit',
      'cream',
      unite(ellipse(68.4, 70, 1.8, 1.1, 30), ellipse(72.4, 66.4, 1.8, 1.1, -20), ellipse(75.4, 71, 1.8, 1.1, -40)),
    );
    const egg = piece('egg', 'tan', spline('18,49 21,43 28,41 34,43.6 32,50 24,53.6'));
    piece('egg light', 'cream', ellipse(25.6, 45.8, 6, 3.2, -22), egg);
    piece(
      'parsley',
      'moss',
      unite(
        ...(
          [
            [22, 65.6],
            [28.6, 64],
            [32, 69.6],
          ] as const
        ).flatMap(([x, y]) => [
          limb(`22,75,1.2 ${x},${y}`),
          move(unite(circle(0, 0, 2), radial(circle(0, -2.3, 1.4), 5)), x, y),
        ]),
      ),
    );
    piece('romaine', 'moss', puff('41,82 46,76.6 53,74.6 57,77 54,82 47,84', 11, 2));
    piece(
      'romaine rib',
      'cream',
      unite(stroke('39,83,2 48,80,1.5 56,76.6,0'), leaf(45, 81, -60, 6, 1.3), leaf(47, 80.4, 12, 6, 1.3)),
    );
  },
});
