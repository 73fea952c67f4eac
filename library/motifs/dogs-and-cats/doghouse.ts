import {
  circle,
  defineMotif,
  grow,
  intersect,
  mirror,
  place,
  polygon,
  puff,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Doghouse',
  tags: ['dog', 'kennel', 'dog house', 'puppy', 'backyard', 'bone', 'pet'],
  sizeIn: 12,
  draw(piece) {
    piece('walls', 'wine', polygon('12,44 38,17 62,42 92,38 92,78 63,90 12,86'));
    // The doorway and the gaps between the boards are cut out of the front, and the dark walls show through.
    const doorway = spline('25,92! 25,66! 28,57 37,53 46,58 49.6,68! 49.6,94!');
    piece(
      'front wall',
      'scarlet',
      subtract(
        polygon('12,44 38,17 63,45 63,90 12,86'),
        doorway,
        unite(
          stroke('10,56,1.6 22,56.6,1.2'),
          stroke('10,66,1.6 20,66.6,1.2'),
          stroke('10,76,1.6 20,76.6,1.2'),
          stroke('65,59,1.6 53,58.4,1.2'),
          stroke('65,69.6,1.6 55,69,1.2'),
          stroke('65,80,1.6 55,79.4,1.2'),
        ),
      ),
    );
    piece(
      'door trim',
      'cream',
      intersect(subtract(grow(doorway, 2.6), grow(doorway, -1)), polygon('12,40 63,40 63,90 12,86')),
    );
    piece('roof', 'teal', spline('37,11! 72,9! 99,43! 95,46.6 90,45.4! 86,49 81,47.6! 77,51 72,50! 66,52!'));
    piece('gable trim', 'cream', polygon('37.6,10 69,48.6 65,53 37.6,20.6 9,50 5,45.6'));
    piece(
      'bone sign',
      'cream',
      place(weld(mirror(unite(rectangle(-0.1, -2.2, 8, 4.4), circle(8, -2.3, 2.9), circle(8, 2.3, 2.9))), 0.5), {
        x: 37.4,
        y: 40.6,
        turn: -6,
      }),
    );
    piece('kibble', 'tan', puff('70,83 75,79.6 81,79.6 86,83 78,86', 10, 2));
    piece('bowl', 'teal', spline('67,83! 78,84 89,83! 93,93! 78,96 63,93!'));
    piece('bowl stripe', 'cream', spline('65.6,86.6! 78,88.2 90.4,86.6! 91.6,89.6! 78,91.6 64.4,89.6!'));
  },
});
