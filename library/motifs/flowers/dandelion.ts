import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  mirror,
  move,
  place,
  polygon,
  range,
  spline,
  star,
  stretch,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Dandelion',
  tags: ['wish', 'seed head', 'puff', 'yellow', 'weed', 'meadow', 'spring', 'wildflower', 'clock'],
  sizeIn: 16,
  draw(piece) {
    const toothed = mirror(
      spline('-.1,0! 1.6,-8 5,-10! 2.4,-16! 7.6,-17! 3.4,-25! 9,-26! 4,-33! 8,-34! 4.6,-41 -.1,-46!'),
    );
    piece('stems', 'moss', unite(stroke('46,104,2.4 52,66,2.1 60,28,1.9'), stroke('45,104,2.4 34,76,2.1 22,54,2.1')));
    for (const [fabric, pose] of [
      ['green', { x: 46, y: 104, turn: 36 }],
      ['forest', { x: 46, y: 104, turn: -68 }],
      ['forest', { x: 45, y: 104, turn: 76, scale: 0.96 }],
    ] as const) {
      piece('leaf', fabric, place(toothed, pose));
      piece('leaf vein', 'lime', place(stroke('0,0,1.4 0,-22,1.3 0,-41,0'), pose));
    }

    piece('outer down', 'silver', turn(star(60, 26, 24, 26.6, 21), 7.5, 60, 26));
    const parachute = (reach: number): Region =>
      unite(
        stroke(`0,0,0.9 ${reach},0,0.9`),
        move(polygon('-1,0 2.4,-3.6 2,-1.4 4.6,-1.6 2.8,0 4.6,1.6 2,1.4 2.4,3.6'), reach, 0),
      );
    piece('down', 'white', star(60, 26, 24, 24, 18.6));
    piece(
      'seeds',
      'mist',
      move(
        unite(circle(0, 0, 4), ...range(12).map(index => turn(parachute(index % 2 ? 10.6 : 15.6), index * 30 + 8))),
        60,
        26,
      ),
    );
    piece('seed heart', 'bark', circle(60, 26, 3.8));
    for (const pose of [
      { x: 88, y: 18, turn: -58, scale: 1.1 },
      { x: 90, y: 38, turn: -40 },
    ]) {
      piece('drifting seed', 'mist', place(unite(parachute(8), ellipse(0, 0, 2, 1)), pose));
    }

    const bloom = { x: 21, y: 52, turn: -26 };
    const rays = (count: number, length: number, spread: number): Region =>
      place(
        stretch(unite(circle(0, -1, 4), feathers('-2,0 2,0', count, -90 - spread, -90 + spread, length, 3.4)), 1, 0.84),
        bloom,
      );
    piece('back rays', 'gold', rays(11, 19, 100));
    piece('middle rays', 'yellow', rays(10, 16, 90));
    piece('inner rays', 'orange', rays(5, 9, 64));
    piece('bracts', 'forest', place(mirror(spline('-.1,-3! 2,0! 6,-2! 4,4! 7,9! 2,7! -.1,8!')), bloom));
  },
});
