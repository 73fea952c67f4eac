import {
  defineMotif,
  ellipse,
  leaf,
  mirror,
  place,
  polygon,
  spline,
  star,
  stretch,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A flared top hat in stars and stripes, tipped at a jaunty angle.
export default defineMotif({
  title: 'Uncle Sam Hat',
  tags: ['top hat', 'patriotic', 'fourth of july', 'independence day', 'america', 'stars and stripes', 'parade'],
  sizeIn: 13,
  pack: '2027-07',
  draw(piece) {
    const tipped = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: -11 });
    piece('brim edge', 'indigo', tipped(spline('-47,19 -36,14 0,17 36,14 47,19 39,34 20,43 0,45 -20,43 -39,34')));
    const brim = piece(
      'brim',
      'white',
      tipped(spline('-44,19.6 -35,16.4 0,19 35,16.4 44,19.6 36,31 19,38.6 0,40.6 -19,38.6 -36,31')),
    );
    piece('brim shadow', 'mist', tipped(spline('-24,26! 20,14! 38,15! 35,26 20,35 -4,36')), brim);
    const crown = piece('crown', 'white', tipped(mirror(spline('-.1,-37! 32,-37! 26,-8 24,26! 13,30.6 -.1,32!'))));
    piece('crown shade', 'mist', tipped(polygon('12,-40 36,-40 30,34 9,34')), crown);
    for (const [x, width] of [
      [-30, 8],
      [-15.6, 9],
      [3.6, 10],
      [22, 8],
    ] as const) {
      piece(
        'stripe',
        'red',
        tipped(stroke(`${x},-38,${width} ${x * 0.82},-8,${width * 0.82} ${x * 0.76},24,${width * 0.74}`)),
        crown,
      );
    }
    piece('edge shade', 'wine', tipped(stroke('32,-38,5 26,-8,4 24,24,4')), crown);
    piece('top edge', 'wine', tipped(ellipse(0, -37, 32.6, 8.6)));
    const top = piece('top', 'red', tipped(ellipse(-0.4, -37.8, 30.6, 6.6)));
    piece('top shine', 'coral', tipped(leaf(-25, -38, -5, 32, 4, -1.6)), top);
    const hatband = piece('hatband', 'blue', tipped(spline('-25.4,7! 0,13 25.4,7! 25,26.6! 0,32.6 -25,26.6!')));
    piece('hatband shade', 'indigo', tipped(spline('20,4! 28,4! 28,36! -10,36! 14,28 20,18')), hatband);
    piece(
      'star',
      'white',
      tipped(
        unite(
          star(0, 23, 5, 7.6, 3.2),
          mirror(place(stretch(star(0, 0, 5, 7, 3), 0.84, 1), { x: 16, y: 20.6, turn: -12 })),
        ),
      ),
    );
  },
});
