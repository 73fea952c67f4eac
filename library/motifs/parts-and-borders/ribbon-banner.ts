import { defineMotif, spline, stroke, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Ribbon Banner',
  tags: ['banner', 'ribbon', 'name', 'title', 'lettering', 'label', 'sign', 'words'],
  sizeIn: 18,
  draw(piece) {
    // Each end is the other turned half round.
    const both = (shape: Region): Region => unite(shape, turn(shape, 180, 50, 15));
    const tails = piece('tail', 'red', both(spline('23,14! 11,14 0,17! 6.6,23.4! 1,33! 12,30 23,30.4!')));
    piece(
      'tail stripe',
      'gold',
      both(unite(stroke('0,19.4,1.1 11,16.2 16,16'), stroke('0,31.2,1.1 12,27.8 21,28'))),
      tails,
    );
    piece('fold', 'wine', both(spline('13,22! 23,20! 23,30.4! 17,28.4 13,24.4!')));
    piece('banner edge', 'red', spline('13,5.6! 30,3.2 50,5.6 70,8 87,5.6! 87,24.4! 70,26.8 50,24.4 30,22 13,24.4!'));
    piece(
      'banner face',
      'parch',
      spline('14.4,6.6! 30,4.6 50,7 70,9.4 85.6,7.4! 85.6,23.4! 70,25.4 50,23 30,20.6 14.4,22.6!'),
    );
  },
});
