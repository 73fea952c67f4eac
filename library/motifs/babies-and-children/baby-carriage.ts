import {
  circle,
  defineMotif,
  limb,
  mirror,
  move,
  radial,
  range,
  ring,
  scallops,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  wedge,
  type Region,
} from '../../src/kit';

// A coach-built pram with a folding hood and lace along its side.
export default defineMotif({
  title: 'Baby Carriage',
  tags: ['pram', 'buggy', 'stroller', 'nursery', 'baby shower', 'newborn', 'vintage', 'baby boy', 'baby girl'],
  sizeIn: 12,
  draw(piece) {
    const wheel = (x: number, y: number, size: number): Region =>
      unite(ring(x, y, size, 3.4), circle(x, y, 3.2), radial(stroke(`${x},${y},1.8 ${x + size},${y}`), 6, x, y));
    piece(
      'handle and springs',
      'gold',
      unite(
        limb('72,48,3 80,36 84,24 90,19.6 96,22,4.4'),
        limb('28,64,2.8 42,73 63,84'),
        limb('60,64,2.8 46,73 25,83'),
      ),
    );
    piece('wheel', 'indigo', unite(wheel(24, 83, 13), wheel(64, 84, 12)));
    piece('hood ribs', 'indigo', wedge(41, 43, 36, 180, 285));
    piece(
      'hood',
      'aqua',
      subtract(
        unite(...range(4).map(index => turn(spline('42,44! 5,43! 6.6,35 8.8,26.8!'), index * 26.4, 41, 43))),
        ...[206.4, 232.8, 259.2].map(degrees => turn(stroke('48,43,0 64,43,1.8 80,43,2.4'), degrees, 41, 43)),
      ),
    );
    const body = piece('body shadow', 'indigo', spline('5,42! 79,42! 77,55 66,66 42,69.6 19,66 8,56'));
    piece('body', 'teal', spline('3,42! 76,42! 72,54 61,62 40,65 18,62 5,54'), body);
    piece(
      'lace',
      'white',
      unite(
        limb('5,42.6,4 79,42.6'),
        scallops('7.6,45 76.4,45', 12, 3.2),
        limb('41,42,3.4 50.4,8'),
        scallops('44,37 51.6,10', 6, 2.9),
      ),
    );
    piece('heart', 'gold', move(mirror(spline('-.1,-3! 2.4,-6 6,-5.4 7.2,-1.6 4.6,3 -.1,7!')), 41.6, 44));
  },
});
