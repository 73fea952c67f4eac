import { defineMotif, leaf, mirror, move, place, puff, spline, stroke, unite, weld } from '../../src/kit';

// A ruffled pompon over ferny leaves, with a second bloom in its long green cup.
export default defineMotif({
  title: 'Marigold',
  tags: ['cempasuchil', 'day of the dead', 'october', 'birth flower', 'orange', 'diwali', 'garden', 'autumn'],
  sizeIn: 14,
  pack: '2027-11',
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(unite(stroke('46,106,3 44,80,2.8 39,50,2.8'), stroke('46,96,2.4 64,78,2.2 77,60,2.2')), 1),
    );
    for (const pose of [
      { x: 45, y: 92, turn: -62 },
      { x: 46, y: 102, turn: 76, scale: 0.92 },
    ]) {
      const leaflets = [10, 18, 26].map(reach => leaf(0, -reach, -42, 16 - reach * 0.14, 4.6));
      piece(
        'leaf',
        'forest',
        place(mirror(unite(stroke('0,0,1.8 0,-30'), leaf(0, -28, -90, 14, 4.6), ...leaflets)), pose),
      );
    }
    piece('side bloom', 'orange', puff('68,49 74,41 86,41 94,50 93,58 80,57', 9, 3.8, 0.15, 2));
    piece('side ruffle', 'yellow', puff('73,51 80,48 88,55 80,57', 6, 3, 0.1));
    piece('cup', 'moss', spline('72,54! 76,56.6! 79,54.6! 81,58.6! 86,59! 80,65 73,68! 72,61'));
    piece('outer ruffle', 'rust', puff('38,10 58,17 65,37 57,54 38,61 18,55 10,37 18,17', 17, 5.4, 0.14, 3));
    piece('lower ruffle', 'orange', puff('38,10 56,17 62,34 54,49 38,54 21,49 13,34 20,17', 15, 4.8, 0.16, 5));
    const middle = puff('37,13 51,18 55,30 48,40 37,43 25,40 19,30 24,18', 12, 4.4, 0.16, 7);
    piece('ruffle shadow', 'rust', move(middle, 0.6, 2.6));
    piece('middle ruffle', 'gold', middle);
    const upper = puff('37,17 46,21 47,29 37,34 27,29 28,21', 8, 3.8, 0.14, 2);
    piece('upper shadow', 'rust', move(upper, 0.4, 2.2));
    piece('upper ruffle', 'orange', upper);
    piece('crown', 'yellow', puff('37,20 41.6,23.6 37,27 32,23.6', 5, 2.9, 0.1));
  },
});
