import { circle, defineMotif, limb, range, spline, turn, type Region } from '../../src/kit';

// A paper pinwheel, each corner curled in to the pin.
export default defineMotif({
  title: 'Pinwheel',
  tags: ['toy', 'windmill', 'whirligig', 'summer', 'spinner', 'child', 'wind', 'party'],
  sizeIn: 14,
  draw(piece) {
    const spun = (shape: Region, quarter: number): Region => turn(shape, quarter * 90 + 32);
    piece('stick', 'gold', limb('0,0,4.2 -8,80'));
    for (const quarter of range(4))
      piece(
        'blade',
        quarter % 2 ? 'navy' : 'magenta',
        spun(spline('-1,1! -2,-24 0,-49! 12,-39 22,-25! 14,-6!'), quarter),
      );
    for (const quarter of range(4))
      piece('curl', quarter % 2 ? 'aqua' : 'pink', spun(spline('-1,0! 8,-15 22,-25! 26,-13 23,0! 12,1.6'), quarter));
    piece('pin', 'gold', circle(0, 0, 5));
  },
});
