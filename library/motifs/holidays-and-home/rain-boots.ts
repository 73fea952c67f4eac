import {
  band,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  move,
  place,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
  weld,
  type PaletteFabricId,
  type Region,
} from '../../src/kit';

// A pair of rubber boots in a puddle, one of them filled with tulips.
export default defineMotif({
  title: 'Rain Boots',
  tags: ['wellies', 'galoshes', 'wellingtons', 'spring', 'rain', 'puddle', 'tulips', 'garden', 'yellow'],
  sizeIn: 12,
  pack: '2027-03',
  scenery: ['puddle'],
  draw(piece) {
    piece('puddle', 'aqua', weld(unite(ellipse(52, 98, 42, 7), ellipse(30, 103, 24, 5), ellipse(78, 93, 22, 6)), 1));
    const boot = (side: string, x: number, y: number, fabric: PaletteFabricId, shade: PaletteFabricId): void => {
      const posed = (shape: Region): Region => move(shape, x, y);
      piece(`${side} sole`, 'indigo', posed(spline('1,50! 47,50! 47,56! 30,57.6 16,55! 15,58! 1,58!')));
      const upper = piece(
        `${side} boot`,
        fabric,
        posed(spline('-1,0! 13,1.6 27,0! 25,16 24,30 30,38 42,42 47,48 46,53! 30,54 15,52 1,53! 0,44 2,33 0,16')),
      );
      piece(`${side} boot shadow`, shade, rim(upper, 5, -2.6));
      piece(
        `${side} shine`,
        'white',
        posed(unite(stroke('21,9,0 20,18,2.4 19.6,29,0'), stroke('30,42,0 37,44,2.2 42,47.6,0'))),
      );
      piece(`${side} top band`, 'indigo', posed(limb('0,1,4 13,2.6 26,1')));
      piece(`${side} strap`, 'indigo', posed(limb('1,10,3 12,11')));
      piece(`${side} buckle`, 'silver', posed(band(rectangle(5, 7.4, 5.4, 6.4, 1.2), 1.4)));
    };
    boot('far', 46, 39, 'gold', 'rust');
    piece(
      'tulip leaves',
      'forest',
      unite(leaf(27, 50, -136, 30, 7, 3), leaf(34, 50, -48, 32, 7, -3), leaf(30, 50, -100, 28, 6)),
    );
    piece(
      'tulip stems',
      'moss',
      unite(stroke('29,50,2 24,34 16,22'), stroke('31,50,2 33,30 33,14'), stroke('33,50,2 41,34 50,22')),
    );
    for (const [pose, fabric, shade] of [
      [{ x: 17, y: 24, turn: -28 }, 'pink', 'red'],
      [{ x: 33, y: 16, turn: 0 }, 'scarlet', 'wine'],
      [{ x: 49, y: 23, turn: 32 }, 'pink', 'red'],
    ] as const) {
      piece('inner petal', shade, place(leaf(0, 0, -90, 19, 10), pose));
      piece('tulip', fabric, place(mirror(spline('-.1,1! 6,-2 7.6,-9 6,-17! 2,-12 -.1,-6!')), pose));
    }
    boot('near', 18, 46, 'yellow', 'orange');
  },
});
