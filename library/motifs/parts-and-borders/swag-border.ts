import {
  circle,
  defineMotif,
  grow,
  leaf,
  mirror,
  move,
  radial,
  rectangle,
  scallops,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Swag Border',
  tags: ['border', 'swag', 'tassel', 'drape', 'festoon', 'scallop', 'baltimore', 'repeat', 'edging'],
  sizeIn: 24,
  draw(piece) {
    // It starts and ends at the bottom of a swag, so that two lengths join into a whole one.
    const frame = rectangle(0, -5, 120, 30);
    const row = (half: string): Region => unite(...[0, 40, 80, 120].map(x => move(mirror(spline(half)), x, 0)));
    const frill = unite(
      ...[0, 40, 80, 120].map(x => move(scallops('-17.6,6 -10,13.4 0,15.8 10,13.4 17.6,6', 13, 2.2), x, 0)),
    );
    const drape = row('-.1,6.6! 10,5 20.2,0.6! 20.2,4! 11,13.2 -.1,16.2!');
    piece('frill', 'gold', unite(frill, grow(drape, -0.3), ...[20, 60, 100].map(x => circle(x, 3, 2))), frame);
    piece('fold shadows', 'wine', drape, frame);
    const folds = [0, 40, 80, 120].flatMap(x =>
      ['-15,4.8,0 -8,8,1.2 0,9.2,1.5 8,8,1.2 15,4.8,0', '-15,7.6,0 -8,11.4,1.2 0,12.8,1.5 8,11.4,1.2 15,7.6,0'].map(
        line => move(stroke(line), x, 0),
      ),
    );
    piece('swags', 'red', subtract(drape, ...folds), frame);
    for (const x of [20, 60, 100]) {
      piece(
        'tassel',
        'forest',
        move(
          unite(
            circle(0, 2, 1.8),
            stroke('0,2,1 0,10,1'),
            circle(0, 10.4, 1.6),
            mirror(spline('-.1,11! 1,11.6! 2.2,14.4 3.2,17.4! 1.5,17! -.1,18!')),
            mirror(leaf(0, 2, -18, 8, 3, -0.4)),
          ),
          x,
          0,
        ),
      );
      piece(
        'rosette',
        'gold',
        move(subtract(unite(circle(0, 0, 2.2), radial(circle(0, -2.1, 1.4), 6)), circle(0, 0, 0.8)), x, 2),
      );
    }
  },
});
