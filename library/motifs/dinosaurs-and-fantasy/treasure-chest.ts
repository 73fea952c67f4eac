import {
  band,
  circle,
  defineMotif,
  ellipse,
  grow,
  place,
  polygon,
  puff,
  ring,
  scallops,
  soften,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Treasure Chest',
  tags: ['pirate', 'gold', 'coins', 'jewels', 'loot', 'adventure', 'trunk', 'sunken treasure'],
  sizeIn: 14,
  draw(piece) {
    piece('lid end', 'brown', spline('72,9! 82,7 91,16 92,31 84,44!'));
    piece('lid end band', 'gold', stroke('72,9,3 81.6,7.6 90,16.6 91,31 84,44'));
    const lid = piece('lid rim', 'gold', soften(polygon('12,5 74,8 86,46 24,41'), 1));
    piece('lid lining', 'wine', grow(lid, -3));
    piece('inside', 'brown', polygon('6,51 24,40 86,45 68,59'));
    const heap = piece('heap of gold', 'gold', puff('13,52 22,43 34,36 46,31 58,36 70,43 78,48 66,58', 24, 3));
    piece(
      'bright coins',
      'yellow',
      unite(scallops('18,48 30,41 44,33 56,37', 8, 3.4), scallops('44,34 44,43 54,48 68,48', 7, 3.2)),
      heap,
    );
    piece('ruby', 'red', place(polygon('-6,-1 -3.4,-5 3.4,-5 6,-1 0,6'), { x: 60, y: 42, turn: 16 }));
    piece(
      'emerald',
      'sea',
      place(polygon('-3,-5 3,-5 5,-2 5,2 3,5 -3,5 -5,2 -5,-2'), { x: 34, y: 46, turn: -20, scale: 0.9 }),
    );
    const side = piece('side frame', 'tan', polygon('66,57 87,44 86,75 66,91'));
    piece('side', 'brown', grow(side, -2.8));
    piece('handle', 'gold', stretch(ring(77, 67, 4.8, 1.9), 0.75, 1, 77, 67));
    const front = piece('plank gaps', 'brown', polygon('5,50 68,57 67,91 8,82'));
    piece('plank', 'rust', subtract(front, stroke('5,61,1.2 68,69'), stroke('5,71,1.2 68,79.6')));
    piece(
      'brass bands',
      'gold',
      unite(band(grow(front, 0.3), 3.2), stroke('20,52,4 21.4,83'), stroke('53,56,4 53,88')),
    );
    piece('lock plate', 'yellow', spline('31,54! 43,55.4! 43,65 37,71.4! 31,64'));
    piece('keyhole', 'brown', unite(circle(37, 60.6, 1.9), polygon('36.4,61 37.6,61 38.6,66.2 35.4,66')));
    piece('string of pearls', 'white', scallops('49,51 47.6,61 50,72 56,76 61,70 62,60 65,52', 17, 2.15));
    piece(
      'spilled coins',
      'gold',
      unite(
        ellipse(5, 88, 5.6, 3),
        ellipse(14, 91, 5.6, 3),
        ellipse(23, 90.6, 5, 3),
        ellipse(82, 88, 5.6, 3),
        ellipse(90, 85, 5.4, 3),
      ),
    );
    piece('coin', 'yellow', unite(ellipse(11, 86.6, 5.2, 3.2, 14), ellipse(85, 84, 5, 3.4, -20)));
  },
});
