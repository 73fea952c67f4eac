import {
  arc,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  move,
  place,
  puff,
  rectangle,
  ring,
  spline,
  star,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Pot of Gold',
  tags: ['st patricks day', 'irish', 'rainbow', 'gold', 'coins', 'luck', 'leprechaun', 'shamrock', 'treasure'],
  sizeIn: 14,
  draw(piece) {
    (['scarlet', 'orange', 'yellow', 'moss', 'blue'] as const).forEach((fabric, stripe) =>
      piece('rainbow band', fabric, arc(66, 52, 48 - stripe * 4.8, 176, 300, stripe === 4 ? 5 : 5.8)),
    );
    const cloud = piece('cloud', 'mist', puff('74,28 80,19 89,11 97,18 101,27 87,31', 9, 5.8, 0.2, 3));
    piece('cloud light', 'white', move(cloud, -0.4, -2), grow(cloud, -0.7));
    piece('handles and feet', 'black', mirror(unite(ring(7, 66, 5, 2.4), limb('22,88,8 18,98,4.4')), 37));
    const pot = piece('pot', 'black', spline('14,55! 60,55! 61,61 67,73 62,88 37,96 12,88 7,73 13,61'));
    piece('pot shine', 'mist', stroke('17,65,0 12.6,75,3.4 20,88,0'), pot);
    piece('heap of gold', 'gold', spline('11,56! 20,45 36,38 52,44 63,56!'));
    for (const [x, y, lean] of [
      [32, 39.6, -18],
      [46, 42, 24],
      [20, 48.6, -34],
      [37, 50, 6],
      [55, 51, 30],
      [69, 96, 0],
    ] as const) {
      piece('coin edge', 'orange', place(rectangle(-5.6, -3.4, 11.2, 7.6, 3.7), { x, y, turn: lean }));
      piece(
        'coin',
        'yellow',
        place(subtract(ellipse(0, -0.5, 5.3, 3.1), stretch(star(0, 0, 4, 2.6, 1.1), 1, 0.7, 0, -1.6)), {
          x,
          y,
          turn: lean,
        }),
      );
    }
    piece('pot lip', 'black', limb('10,55.6,5.4 22,59 37,60 52,59 64,55.6'));
    piece('lip shine', 'mist', stroke('12,56,0 26,59.4,1.8 48,59.6,0'));
    const leaflet = mirror(spline('-.1,0! 5.4,-6 5.4,-10.6 2.4,-11.6 -.1,-9.6!'));
    piece(
      'shamrock',
      'moss',
      move(
        unite(leaflet, turn(leaflet, 100), turn(leaflet, -100), circle(0, 0, 1.8), stroke('0,0,1.6 .6,7 4,12,2.2')),
        38,
        78,
      ),
    );
  },
});
