import {
  band,
  circle,
  defineMotif,
  limb,
  mirror,
  place,
  rectangle,
  soften,
  spline,
  star,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A tin pail heaped with sand, its handle dropped and a shovel stuck in the top.
export default defineMotif({
  title: 'Pail and Shovel',
  tags: ['bucket', 'spade', 'beach', 'sand', 'summer', 'toy', 'seaside', 'children'],
  sizeIn: 12,
  pack: '2027-06',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 46, y: 48, turn: -7 });
    piece(
      'shovel',
      'scarlet',
      place(
        weld(
          unite(
            limb('0,0,6 0,-32'),
            band(soften(spline('-11,-49! 11,-49! 8,-35 0,-29 -8,-35'), 2), 4.4),
            rectangle(-11.6, -15, 23, 26, 5),
          ),
          1.4,
        ),
        { x: 58, y: 42, turn: 22 },
      ),
    );
    piece('sand', 'sand', tilted(spline('-29,2! -21,-8 -9,-14 3,-10 15,-6 29,2! 0,12')));
    const pail = piece('pail', 'blue', tilted(spline('-30,2! 0,7 30,2! 21,54! 0,60 -21,54!')));
    piece('pail light', 'aqua', tilted(spline('-27.6,2! 19,2! 13,55.4! -3,57.4 -19,52.4!')), pail);
    piece('rim', 'yellow', tilted(limb('-30,1,5.6 -16,6 0,7.4 16,6 30,1')));
    piece(
      'starfish',
      'yellow',
      tilted(place(soften(weld(star(0, 0, 5, 18, 6.6), 3), 1.5), { x: -19, y: 49, turn: -10, scale: 1.2 })),
    );
    piece('handle', 'scarlet', tilted(mirror(unite(limb('28,11,3.4 23,23 12,29.6 0,31'), circle(28, 11.4, 3.8)))));
  },
});
