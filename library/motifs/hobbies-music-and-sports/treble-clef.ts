import { circle, defineMotif, grow, leaf, move, stroke, turn, unite, weld } from '../../src/kit';

// A pen-drawn clef that swells and thins, with a gilt edge behind it.
export default defineMotif({
  title: 'Treble Clef',
  tags: ['music', 'g clef', 'symbol', 'choir', 'song', 'musician', 'notation'],
  sizeIn: 14,
  draw(piece) {
    const stem = unite(
      stroke('21,20,2.2 23.6,40,2.2 29,70,2.2 31,88,2.2 27,97,2.2 19,98,2.2 14,93,2.4'),
      circle(17.6, 90.6, 5.8),
    );
    const sweep = unite(
      stroke(
        '21.6,26,2.2 20.6,15,2.6 23.6,5,4 27.6,1.6,3.6 31,9,2.8 30.4,20,4.4 23,32,6.6 11,44,7 5.6,57,5.2 10,71,3.2 23,77.6,2.4 36,75,2.8 42.4,65,5 38,54.6,6.6 27,51.6,6.4 18.6,57,4.6 18,65,2.8 23.6,70.6,0',
      ),
    );
    const clef = weld(unite(stem, sweep), 0.6);
    piece('gilt edge', 'gold', turn(weld(unite(grow(clef, 0.9), move(grow(clef, 0.9), 1.2, 0.8)), 0.6), 6));
    piece('clef', 'navy', turn(clef, 6));
    piece(
      'shine',
      'aqua',
      turn(
        unite(
          stroke('27,26,0 20,34.6,2.2 11,43.6,2.4 6,54,0'),
          stroke('22,53.4,0 29,51.2,2.2 37.6,54.4,2.2 42,62,0'),
          leaf(14.4, 92, -55, 6.4, 2.2, -1),
        ),
        6,
      ),
    );
  },
});
