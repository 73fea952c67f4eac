import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  move,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A solid body with two horns, a pale pickguard and a row of pickups.
export default defineMotif({
  title: 'Electric Guitar',
  tags: ['music', 'instrument', 'rock', 'rock and roll', 'blues', 'band', 'musician', 'teen'],
  sizeIn: 20,
  draw(piece) {
    const slung = (shape: Region): Region => turn(shape, 42);
    const outline = spline(
      '-4,56! -8,55 -10,50 -10.6,44.6 -14,45 -17,53 -16,62 -13.6,70 -16.6,79 -20.6,89 -17,98 -6,101.6 8,101.6 18,98 21,90 18,81 14,74 15.6,66 17,58 14.6,52.6 12.4,54 10.6,59 6,61 3,59!',
    );
    piece('side', 'wine', slung(weld(unite(outline, move(outline, 1.5, 0.3), move(outline, 3, 0.6)), 1)));
    const body = piece('body', 'red', slung(outline));
    piece('body light', 'scarlet', slung(spline('-22,40! 0,40! 6,80 0,93 -12,96 -24,94!')), body);
    piece('shine', 'white', slung(stroke('-13.4,79,0 -17,88,1.8 -14.6,95,1.5 -8,98,0')));
    piece(
      'pickguard',
      'white',
      slung(spline('-4,58! -8,60 -8,70 -10,79 -7,83 4,83.6 11,90 16,91 16,84 11,75 12.6,66 14,59! 10,63 4,63!')),
    );
    piece(
      'tuning keys',
      'grey',
      slung(
        unite(
          limb('-1.6,7,2 1.6,-8'),
          ...along('-6.6,6 -2.6,-9', 6).map(({ x, y }) =>
            unite(ellipse(x, y, 1.5, 1.2), limb(`${x},${y},1 ${x + 4.6},${y + 1}`)),
          ),
        ),
      ),
    );
    piece(
      'headstock',
      'tan',
      slung(spline('-2.4,14! -2.6,11 -4.4,7.6! 0,-9 3.6,-11.4 7,-8.6 5.6,-4! 7,3 7,7! 3.6,10 2.4,14!')),
    );
    const neck = soften(polygon('-2.6,12 2.6,12 3.6,63 -3.6,63'), 0.6);
    piece('neck', 'white', slung(grow(neck, -0.4)));
    piece(
      'fingerboard',
      'brown',
      slung(subtract(neck, ...[18, 26, 33.4, 40, 46, 51.6, 57].map(y => circle(0, y, 0.9)))),
    );
    piece(
      'pickup',
      'black',
      slung(unite(limb('-3.6,67,2.6 3.6,67'), limb('-3.6,73,2.6 3.6,73'), limb('-3.6,78.4,2.6 3.6,80'))),
    );
    piece('bridge', 'grey', slung(rectangle(-5.6, 84.6, 11, 4.6, 1)));
    piece(
      'strings',
      'grey',
      slung(
        unite(
          limb('-2.6,86,1 2.6,86'),
          mirror(stroke('1.7,12,.66 2.6,86')),
          limb('-1.7,12.2,.66 -1.2,5'),
          limb('1.7,12.2,.66 2,-5'),
          circle(-1.2, 5, 1),
          circle(2, -5, 1),
        ),
      ),
    );
    piece('whammy bar', 'black', slung(limb('4,87,1 7.6,81,1 8.6,72,1.5')));
    piece('knob', 'gold', slung(unite(circle(10.4, 82.4, 1.8), circle(13.4, 87.4, 1.8))));
  },
});
