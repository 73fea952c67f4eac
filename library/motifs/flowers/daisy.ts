import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  mirror,
  petal,
  place,
  radial,
  range,
  seededRandom,
  spline,
  stretch,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Daisy',
  tags: ['white', 'shasta', 'oxeye', 'marguerite', 'meadow', 'wildflower', 'summer', 'spring', 'april'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(unite(stroke('40,36,2.4 42,66,2.2 50,104,2.6'), stroke('49,100,2 62,83,1.9 75,66,1.9')), 0.7),
    );
    const toothed = mirror(
      spline('-.1,0! 1.4,-8 4.6,-14! 2.8,-15! 6.4,-21! 4,-21.6! 6.4,-28! 3.6,-28! 3,-33 -.1,-36!'),
    );
    for (const pose of [
      { x: 47.6, y: 95, turn: -52 },
      { x: 49, y: 101.4, turn: 66, scale: 0.9 },
    ]) {
      piece('leaf', 'forest', place(toothed, pose));
      piece('leaf vein', 'lime', place(stroke('0,0,1.4 0,-18,1.4 0,-31,0'), pose));
    }
    const side = { x: 75, y: 66, turn: 32 };
    piece(
      'side bloom back petals',
      'mist',
      place(unite(circle(0, -1, 3), feathers('-2,0 2,0', 5, -146, -36, 21, 6.4)), side),
    );
    piece('side bloom center', 'yellow', place(ellipse(0, -9, 7, 5), side));
    piece(
      'side bloom front petals',
      'white',
      place(stretch(unite(circle(0, -1, 4), feathers('-2,0 2,0', 7, -172, -10, [19, 18], 6, 1)), 1, 0.56), side),
    );
    piece(
      'calyx',
      'forest',
      place(spline('-7,-3! -3.6,-2! -2.4,-4.6! 0,-2.4! 2.4,-4.6! 3.6,-2! 7,-3! 4,2 0,3.6 -4,2'), side),
    );

    const head = (shape: Region): Region => place(stretch(shape, 1, 0.84), { x: 38, y: 30, turn: -18 });
    const rays = (start: number, seed: number): Region => {
      const random = seededRandom(seed);
      return head(
        unite(
          circle(0, 0, 7),
          ...range(8).map(index =>
            petal(0, 0, start + index * 45 + random() * 8, 29 + random() * 4.6, 7.6, random() * 3 - 1.5),
          ),
        ),
      );
    };
    piece('back petals', 'mist', rays(0, 3));
    piece('petal edges', 'silver', turn(rays(15, 8), -3, 38, 30));
    piece('middle petals', 'white', rays(15, 8));
    const front = rays(30, 4);
    piece('petal shadows', 'mist', turn(front, -3.4, 38, 30));
    piece('front petals', 'white', front);
    piece('center shadow', 'orange', head(unite(circle(0, 0.4, 8.6), radial(circle(8.2, 0, 1.9), 15))));
    const disc = piece('center', 'gold', head(circle(0, -1, 8.8)));
    piece('center light', 'yellow', head(circle(-1.6, -3.4, 6.4)), disc);
  },
});
