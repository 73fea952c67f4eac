import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  place,
  radial,
  spline,
  stroke,
  tufts,
  turn,
  unite,
} from '../../src/kit';

// Known by its five broad freckled sepals, ring of stamens and hand-shaped leaves.
export default defineMotif({
  title: 'Hellebore',
  tags: ['lenten rose', 'christmas rose', 'winter', 'shade garden', 'pink', 'plum', 'bloom', 'bud'],
  sizeIn: 12,
  pack: '2027-01',
  draw(piece) {
    piece(
      'stem',
      'moss',
      unite(stroke('44,50,3 52,76,3 52,102,3.4'), stroke('52,84,2.4 70,56,2.2 80,24,2 88,17,1.8 93,25,1.8')),
    );
    for (const pose of [
      { x: 47, y: 86, turn: 176 },
      { x: 57, y: 84, turn: -8, scale: 1.08 },
    ]) {
      const fingers = [-44, 0, 42];
      piece(
        'leaf',
        'forest',
        place(unite(limb('-5,2,2 2,0'), ...fingers.map(degrees => leaf(0, 0, degrees, degrees ? 26 : 34, 9.6))), pose),
      );
      piece(
        'leaf veins',
        'sage',
        place(unite(...fingers.map(degrees => turn(stroke('0,0,1.4 12,0,1.3 23,0,0'), degrees))), pose),
      );
    }
    const bud = piece('bud', 'wine', spline('93,24 100,30 100,39 94,46! 87,39 86,30'));
    piece('bud petal', 'pink', leaf(91, 24, 84, 22, 8, 2), bud);
    piece('bract', 'moss', tufts('92,23 93,23 94,23', 3, 150, 30, 11, 4.4));
    for (const index of [0, 2, 4, 1, 3]) {
      const pose = { x: 40, y: 38, turn: index * 72 - 14 };
      const sepal = place(spline('0,2! -12,-8 -17,-20 -11,-30 0,-36! 10,-31 17,-21 13,-8'), pose);
      piece('petal edge', 'wine', sepal);
      piece('petal', 'pink', grow(sepal, -1.2));
      piece(
        'petal light',
        'parch',
        place(unite(ellipse(0, -12, 9, 10), tufts('-5,-14 0,-16 5,-14', 5, -122, -58, 14, 5, 0, index + 1)), pose),
        sepal,
      );
    }
    piece(
      'freckled flare',
      'wine',
      move(
        unite(
          circle(0, 0, 10),
          radial(unite(leaf(0, -6, -90, 17, 3.2), leaf(0, -6, -114, 13, 3), leaf(0, -6, -66, 13, 3)), 5),
        ),
        40,
        38,
      ),
    );
    piece('nectaries', 'moss', move(unite(circle(0, 0, 8), radial(circle(0, 8, 2.8), 10)), 40, 38));
    piece(
      'stamens',
      'yellow',
      move(unite(circle(0, 0, 3), radial(unite(stroke('0,0,1.2 7,0'), circle(7.4, 0, 1.4)), 10)), 40, 38),
    );
    piece('flower center', 'lime', circle(40, 38, 3.2));
  },
});
