import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  petal,
  scallops,
  soften,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Dala Horse',
  tags: ['swedish', 'scandinavian', 'nordic', 'sweden', 'dalecarlian', 'wooden horse', 'folk art', 'christmas', 'red'],
  sizeIn: 12,
  draw(piece) {
    const horse = piece(
      'horse',
      'red',
      soften(
        spline(
          '4,32! 12,19 21,9! 24,0! 30,7! 40,14 47,28 54,37 68,38 82,38 91,45 93,60 93,92! 80,92! 77,76 72,68 58,68 45,68 41,76 39,92! 26,92! 24,70 21,54 23,42 23,33! 17,36 10,40!',
        ),
        1.2,
      ),
    );
    piece('carved shade', 'wine', spline('35,93! 37,74 43,64.6 58,64 74,64.6 81,74 84,93!'), horse);
    piece(
      'mane',
      'white',
      unite(stroke('29,8,3 38,14.6 45,28 51,36'), feathers('30,9 38,15 44,27 47,32', 5, 125, 150, 11, 4.6, -1)),
      grow(horse, -1.2),
    );
    piece('harness', 'white', unite(stroke('20,51,5.6 36,54 54,48'), stroke('70,48,5.6 82,52 95,51')), horse);
    piece('harness stripe', 'blue', unite(stroke('20,51,2.4 36,54 54,48'), stroke('70,48,2.4 82,52 95,51')), horse);
    piece(
      'bridle',
      'white',
      unite(stroke('8,23,2.2 17,37'), stroke('13,30,2 21.6,25 23,8'), stroke('22,26,2 24,35')),
      horse,
    );
    piece(
      'saddle edge',
      'white',
      unite(ellipse(62, 40, 13, 18), scallops('50,38 51,50 62,59 73,50 74,38', 9, 3.6)),
      horse,
    );
    piece('saddle', 'forest', ellipse(62, 39, 12.4, 19), horse);
    piece(
      'kurbits petals',
      'yellow',
      unite(
        circle(62, 42, 2.6),
        ...[22, 56, 90, 124, 158].map(degrees => petal(62, 42, degrees, degrees === 90 ? 14 : 11, 4)),
      ),
    );
    piece('saddle seat', 'blue', ellipse(62, 38, 6.6, 7), horse);
    for (const x of [30.6, 86])
      piece(
        'painted sprig',
        'yellow',
        unite(circle(x, 61, 1.8), feathers(`${x - 0.4},61 ${x + 0.4},61`, 3, 122, 58, 9, 3)),
      );
    piece('eye white', 'white', ellipse(18.6, 20, 2.9, 2.1, -35));
    piece('eye', 'black', circle(18.5, 20, 1.3));
  },
});
