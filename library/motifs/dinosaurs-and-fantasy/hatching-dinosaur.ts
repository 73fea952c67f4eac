import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  intersect,
  leaf,
  limb,
  place,
  polygon,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Hatching Dinosaur',
  tags: ['baby dinosaur', 'dino', 'egg', 'hatchling', 'nursery', 'prehistoric', 'baby shower', 'kids'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'spikes',
      'orange',
      unite(
        stroke('42,9,4 55,12,4 62,25,4 61,40,4 65,56,4'),
        ...along('42,8 55,11 62,25 61,39 64,52', 6).map(({ x, y, degrees }) => leaf(x, y, degrees - 84, 10, 8)),
      ),
    );
    piece('eye and smile', 'forest', spline('17,22 30,17 44,11 53,20 48,35 30,37 17.6,32'));
    const baby = weld(
      unite(
        spline('14,26 18,18 29,15 36,8.6 46,6 57,11 63,23 62,38 66,54 68,72 32,72 36,54 40,45 38,40.6 28,39.6 18,35'),
        stroke('68,72,13 83,63,8 87,52,5 84,43,0'),
      ),
      1,
    );
    piece(
      'baby',
      'lime',
      subtract(
        baby,
        ellipse(44, 20, 3.6, 4.3),
        ellipse(21.6, 23, 1.5, 1.1, -30),
        stroke('20,31,1 29,34,1.8 39,33,1.8 45,29.4,1'),
      ),
    );
    piece('eye glint', 'parch', circle(43, 18.4, 1.4));
    piece('tummy', 'orange', spline('38,43! 46,46 51,56 52,72! 30,72! 32,55'), baby);
    const shell = intersect(
      spline('50,30 72,44 80,70 72,92 50,101 28,92 20,70 28,44'),
      polygon('14,66 23,54 31,66 39,59 47,69 55,60 63,68 76,55 86,68 86,104 14,104'),
    );
    piece('shell shade and spots', 'sea', shell);
    piece(
      'shell',
      'parch',
      subtract(
        intersect(shell, ellipse(43, 63, 32, 34)),
        ellipse(33, 80, 4.6, 5.4, -20),
        circle(48, 88, 3.4),
        ellipse(59, 78, 5, 4.2, -20),
        circle(45, 76, 2.2),
      ),
    );
    const paw = unite(limb('0,-8,7 -1,0,7'), feathers('-3,0 1,0', 3, 115, 70, 7, 3.6));
    piece('paw', 'lime', place(paw, { x: 30, y: 60, turn: 44 }));
    piece('paw', 'lime', place(paw, { x: 59, y: 62, turn: 6 }));
  },
});
