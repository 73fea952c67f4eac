import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  move,
  place,
  polar,
  polygon,
  radial,
  soften,
  spline,
  star,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Long white trumpets with curled tips: one faces us, one is seen from the side, and one is in bud.
export default defineMotif({
  title: 'Easter Lily',
  tags: ['lily', 'white', 'trumpet', 'easter', 'spring', 'church', 'flower', 'sympathy'],
  sizeIn: 16,
  pack: '2027-04',
  draw(piece) {
    piece(
      'back leaves',
      'forest',
      unite(
        leaf(50, 95, -152, 38, 7, 4),
        leaf(50, 86, -28, 38, 7, -4),
        leaf(51, 68, -42, 28, 6, -3),
        stroke('50,96,2 51,66'),
      ),
    );
    piece(
      'stem',
      'moss',
      unite(
        stroke('49,102,3 51,70,2.8 51,44,2.6 50,28,2'),
        stroke('51,50,2.4 53,39 59,34'),
        stroke('51,56,2.4 47,46 40,43'),
      ),
    );
    piece('front leaf', 'green', unite(leaf(50, 100, -14, 33, 6.6, -4), leaf(50, 83, -158, 30, 6, 3.4)));
    const bud = piece('bud', 'lime', spline('49,30! 45,18 43,8 46,0! 51,6 52,17 51.6,30!'));
    piece('bud light', 'white', leaf(46, 0, 82, 25, 5, 1), bud);
    const onSide = (shape: Region): Region => place(shape, { x: 57, y: 35, turn: -24 });
    piece(
      'far petals',
      'mist',
      onSide(unite(leaf(28, -2, -42, 21, 10, 2), leaf(28, 2, 42, 21, 10, -2), circle(29, 0, 5))),
    );
    piece(
      'side stamens',
      'gold',
      onSide(
        unite(limb('30,0,1.2 44,-5'), limb('30,0,1.2 44,5.6'), ellipse(44, -5, 1.3, 2.3), ellipse(44, 5.6, 1.3, 2.3)),
      ),
    );
    const trumpet = piece(
      'trumpet shade',
      'mist',
      onSide(
        spline(
          '0,-2! 14,-3.6 23,-8 25,-15 21,-21! 30,-18 33,-10 32,-4! 37,-3 42,0! 37,3.6 32,4.6! 33,11 30,18 21,21! 25,15 23,8.6 14,4 0,2!',
        ),
      ),
    );
    piece(
      'trumpet',
      'white',
      subtract(
        grow(trumpet, -0.6),
        onSide(unite(stroke('33,-4,1.8 24,-3,1.4 12,-1,0'), stroke('33,4.6,2.4 24,4.6,3 10,2,0'))),
      ),
    );
    piece('trumpet base', 'lime', onSide(polygon('-1,-4 12,-4 7,-1 16,0 7,1.4 12,4 -1,4')), trumpet);
    const onFace = (shape: Region): Region => place(stretch(shape, 0.92, 1), { x: 28, y: 43, turn: -14 });
    for (const [name, start, width] of [
      ['outer', -30, 13],
      ['inner', -90, 16],
    ] as const) {
      const petals = onFace(unite(circle(0, 0, 8), radial(leaf(...polar(0, 0, 3, start), start, 26, width, 2), 3)));
      piece(`${name} petal shade`, 'mist', grow(petals, 0.8));
      piece(`${name} petals`, 'white', soften(intersect(petals, move(petals, -0.6, -1)), 0.3));
    }
    piece('petal ribs', 'silver', onFace(unite(circle(0, 0, 6), radial(leaf(0, 0, -88, 21, 3, 1.4), 6))));
    piece('throat', 'lime', onFace(turn(star(0, 0, 6, 10, 5), 6)));
    piece(
      'filaments',
      'moss',
      onFace(
        unite(circle(1, 0, 3), ...[110, 165, 220].map(degrees => limb(`1,0,1.4 ${polar(0, 0, 10, degrees).join()},1`))),
      ),
    );
    piece(
      'anther',
      'gold',
      onFace(unite(...[110, 165, 220].map(degrees => ellipse(...polar(0, 0, 10, degrees), 1.7, 3.2, degrees)))),
    );
  },
});
