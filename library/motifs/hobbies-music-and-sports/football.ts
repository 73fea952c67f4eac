import { along, defineMotif, limb, mirror, soften, spline, stroke, turn, unite, type Region } from '../../src/kit';

// Pebbled leather in flight, with two stripes and a row of laces.
export default defineMotif({
  title: 'Football',
  tags: ['sport', 'american football', 'pigskin', 'team', 'touchdown', 'fall', 'tailgate'],
  sizeIn: 12,
  draw(piece) {
    const thrown = (shape: Region): Region => turn(shape, -34);
    const ball = piece(
      'ball',
      'brown',
      thrown(soften(spline('-53,0! -32,-22 0,-30 32,-22 53,0! 32,22 0,30 -32,22'), 3.4)),
    );
    const upper = piece('upper panel', 'rust', thrown(spline('-54,-1! -28,7 0,10 28,7 54,-1! 54,-34! -54,-34!')), ball);
    piece('lower panel', 'rust', thrown(spline('-49,3! -28,9 0,12 28,9 46,4! 24,18 -4,24 -30,18')), ball);
    piece(
      'leather light',
      'orange',
      thrown(spline('-44,-4! -26,-20 0,-26.6 24,-22 40,-10! 22,-16 0,-18.6 -24,-14')),
      upper,
    );
    piece('stripe', 'cream', thrown(mirror(stroke('27,-26,5.6 33,0,7 27,26,5.6'))), ball);
    piece(
      'laces',
      'white',
      thrown(
        unite(
          limb('-20,-6,2.6 0,-8 20,-6'),
          ...along('-14,-7 0,-8 14,-7', 5).map(({ x, y }) => limb(`${x * 0.96},${y - 5},3 ${x},${y + 5}`)),
        ),
      ),
    );
  },
});
