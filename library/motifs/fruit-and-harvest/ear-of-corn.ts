import {
  along,
  defineMotif,
  grow,
  leaf,
  mix,
  rectangle,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Ear of Corn',
  tags: ['maize', 'corn on the cob', 'vegetable', 'farm', 'harvest', 'fall', 'summer', 'yellow'],
  sizeIn: 14,
  draw(piece) {
    const leaning = (shape: Region): Region => turn(shape, 26);
    piece(
      'silk',
      'tan',
      leaning(
        unite(
          stroke('0,9,3 -2,0,2.4 -9,-4,1.6 -14,-1,0'),
          stroke('0,9,3 1,-2,2.2 -2,-10,0'),
          stroke('0,9,3 4,0,2.2 10,-3,1.6 14,1,0'),
        ),
      ),
    );
    piece('far husk', 'forest', leaning(unite(leaf(-2, 88, -106, 66, 18, -3), leaf(2, 88, -75, 70, 18, 3))));
    const cob = piece(
      'cob',
      'rust',
      leaning(spline('0,4.6 7,9 11.6,26 13.4,50 11,76 0,86 -11,76 -13.4,50 -11.6,26 -7,9')),
    );
    for (const across of [-2, 2, -1, 1, 0]) {
      const guide = `${across * 2},${8 + across ** 2 * 0.6} ${across * 4.5},26 ${across * 5.4},50 ${across * 5},${68 - Math.abs(across) * 3}`;
      const kernels = along(guide, 12).map(({ x, y, t }) => {
        const width = mix(2.8, 4.7, Math.min(1, t * 2.4));
        return rectangle(x - width / 2, y - 2.3, width, 4.6, 1.7);
      });
      piece(
        'row of kernels',
        Math.abs(across + 0.4) > 1.5 ? 'gold' : 'yellow',
        leaning(unite(...kernels, stroke(guide.replace(' ', ',1.4 ')))),
        grow(cob, 0.6),
      );
    }
    piece('stalk', 'moss', leaning(stroke('0,85,8 0,93,6 -1,99,6.4')));
    const right = piece('husk', 'moss', leaning(spline('-4,90! -3,72 7,55 20,44 34,47! 24,51 18,62 14,80 6,90!')));
    piece('husk rib', 'lime', leaning(stroke('4,86,0 8,67,3.4 18,50,2.4 29,46.6,0')), right);
    const left = piece(
      'husk',
      'lime',
      leaning(spline('6,90! 4,75 -5,60 -18,51 -29,54 -35,64! -26,59 -19,63 -15,79 -6,90!')),
    );
    piece(
      'husk rib',
      'forest',
      leaning(unite(stroke('-1,89,1.4 -6,73,2.6 -15,59,2 -26,55.6,0'), stroke('-1,89,1.4 -10,79,2 -15,67,0'))),
      left,
    );
  },
});
