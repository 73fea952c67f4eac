import {
  defineMotif,
  ellipse,
  grow,
  mirror,
  polygon,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Rocket',
  tags: ['rocket ship', 'spaceship', 'space', 'launch', 'blast off', 'astronaut', 'retro', 'vehicle', 'grandson'],
  sizeIn: 14,
  draw(piece) {
    const aim = (shape: Region): Region => turn(shape, 36);
    piece(
      'outer flame',
      'scarlet',
      aim(spline('-7,72! -11,82 -10,94! -6,89! -4,100 2,113! 3.6,101 7,91! 10,96! 11.4,83 7,72!')),
    );
    piece('inner flame', 'yellow', aim(spline('-5,72! -6.6,81 -2,91 0,101! 3,90 6.6,81 5,72!')));
    const hull = aim(mirror(spline('-.1,-4! 10,9 16,28 16,48 9.6,68! -.1,69.6!')));
    piece(
      'fins and nozzle',
      'indigo',
      unite(
        grow(hull, -2),
        aim(mirror(unite(spline('14,42! 25,52 29,66 26,84! 20,70 8,64!'), polygon('-.1,64 6,64 8.6,75 -.1,76')))),
      ),
    );
    piece('hull', 'white', hull);
    piece('hull shade', 'sky', aim(spline('0,-4! 7,20 8.6,44 3,71! 22,71! 22,-4!')), hull);
    piece('nose cone', 'scarlet', aim(spline('-18,13! -1,17.6 18,13! 18,-6! -18,-6!')), hull);
    piece('porthole rim', 'yellow', aim(ellipse(-1.6, 32, 9, 9.6)));
    piece(
      'porthole',
      'indigo',
      aim(subtract(ellipse(-1.8, 32, 6.2, 6.8), stroke('-5.4,34,0 -4.6,29.8,1.9 -.6,27.6,0'))),
    );
    piece('near fin', 'scarlet', aim(spline('-2,47! 1.2,59 -.6,71 -4,82! -5.8,70 -5.6,58')));
  },
});
