import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A chick dancing on one foot, with his scarf flying.
export default defineMotif({
  title: 'Little Penguin',
  tags: ['chick', 'baby', 'nursery', 'winter', 'scarf', 'bird', 'christmas', 'dancing'],
  sizeIn: 12,
  draw(piece) {
    const leaning = (shape: Region): Region => place(shape, { x: 50, y: 52, turn: -11 });
    const foot = spline('-4,-4 4,-4 10,4 8,7 4,6.4! 1,9 -3,7! -7,7.6 -9,4');
    piece(
      'feet',
      'orange',
      leaning(
        unite(
          place(foot, { x: -12, y: 40, turn: 14 }),
          place(foot, { x: 20, y: 37, turn: -42 }),
          stroke('-12,36,4 18,33'),
        ),
      ),
    );
    piece(
      'body',
      'indigo',
      leaning(
        weld(
          unite(
            mirror(spline('-.1,-45! 13,-42 22,-31 22.6,-16 21,-6 27,10 27,27 16,39 -.1,41.6!')),
            spline('-18,-6! -30,-8 -40,-17 -44,-15 -39,-2 -24,10!'),
            spline('19,-6! 32,3 42,17 40,21 32,18 23,12!'),
            leaf(-1, -43, -108, 10, 4, 1),
            leaf(1, -43, -58, 10, 4, -1),
          ),
          1,
        ),
      ),
    );
    piece('tummy shadow', 'silver', leaning(mirror(spline('-.1,-10! 14,-6 21,11 21,26 12,36 -.1,38!'))));
    piece(
      'face and tummy',
      'white',
      leaning(
        unite(
          mirror(spline('-.1,-26! 4,-33 11,-34.6 17,-28 18.6,-17 13,-8 -.1,-5!')),
          spline('-12,-7 8,-7 15,9 14,24 3,32 -11,31 -19.6,22 -19.6,9'),
        ),
      ),
    );
    piece(
      'scarf end',
      'red',
      leaning(spline('16,-9! 28,-12 36,-18 44,-18! 42,-14! 47,-12! 43.6,-9.6! 47,-6! 38,-6.6 29,-3.6 18,-3!')),
    );
    piece('scarf', 'red', leaning(limb('-19,-8.4,7 -10,-4.6,8 0,-3.6 10,-4.6 19,-8.4,7')));
    for (const x of [-9, 9])
      piece('eye', 'indigo', leaning(subtract(ellipse(x, -22, 3, 3.7), circle(x + 0.7, -23.2, 1))));
    piece('beak', 'orange', leaning(spline('-5,-17.4! 0,-20 5,-17.4! 0,-12.4')));
  },
});
