import {
  circle,
  defineMotif,
  grow,
  intersect,
  limb,
  mirror,
  place,
  puff,
  rectangle,
  soften,
  spiral,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A lamb asleep, with her forelegs stretched out before her.
export default defineMotif({
  title: 'Little Lamb',
  tags: ['sheep', 'baby', 'nursery', 'easter', 'farm', 'sleeping', 'christening', 'animal'],
  sizeIn: 12,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 31, y: 34, turn: -12 });
    const skull = spline('-.1,-15! 11,-12 15,-2 13.6,9 7.6,17.6 -.1,20!');
    const face = onHead(mirror(weld(unite(skull, spline('12,-9! 21,-8 29,-1 31,8 27,9 18,4 13,-2!')), 1)));
    piece(
      'fleece shadow',
      'mist',
      unite(
        puff('21,56 38,44 62,41 80,45 89,60 86,76 66,79 44,79 24,74', 19, 6, 0.1),
        puff('92,58 97,58 99,65 94,66', 5, 3.4, 0.1),
        onHead(puff('-13,-13 -7,-19 6,-19.6 13,-13 0,-11', 9, 5.6, 0.05)),
        onHead(rectangle(-10, -18, 20, 36)),
      ),
    );
    // The legs meet under the fleece, and their hooves show from one dark piece beneath.
    const legs = unite(
      soften(stroke('30,70,10 18,76,7.4 6,78,7'), 2),
      soften(stroke('42,73,11 31,82,7.6 17,85,7.2'), 2),
      limb('30,72,3 78,75,3'),
      soften(stroke('80,74,10 80,82,8.4! 70,84.6,7 59,85,7.2'), 2),
    );
    const hooves = unite(circle(4, 78, 8), circle(18, 86, 5.2), circle(57, 86, 8));
    piece('hooves', 'bark', unite(grow(legs, -0.6), intersect(legs, hooves)));
    piece('legs', 'dawn', subtract(legs, hooves));
    piece(
      'fleece',
      'white',
      subtract(
        puff('23,57 40,48 62,43.6 78,47 86,60 85,75 72,76 57,73 42,76 27,69', 20, 5.2, 0.1, 3),
        spiral(75, 63, [1, 7], [-160, 290], [1.4, 2]),
        spiral(59, 51, [1, 4.2], [120, 500], [1.4, 1.6]),
        spiral(54, 64, [1, 3.8], [0, 380], [1.4, 1.6]),
      ),
    );
    piece(
      'bow',
      'pink',
      onHead(mirror(unite(spline('-.1,22! 5,19 10.6,18.6 11,26 6,26.4 -.1,24!'), circle(0, 22.6, 2.8)))),
    );
    piece('eyes and nose', 'bark', grow(onHead(mirror(skull)), -0.8));
    piece(
      'face',
      'dawn',
      subtract(
        face,
        onHead(
          unite(
            mirror(limb('4.6,3.4,1.2 7.8,5.8,1.7 11,3,1.2')),
            spline('-2.8,10.4 0,9.8 2.8,10.4 0,13.4'),
            mirror(limb('0,13,1.2 0,14.4! 1.8,15.8 3.8,15')),
          ),
        ),
      ),
    );
    piece('inner ear', 'pink', onHead(mirror(spline('16.6,-4.4! 22,-3.8 26.6,.6 27.6,5.4 21,2'))));
    piece('topknot', 'white', onHead(puff('-11,-11 -6,-17 5,-17.6 11,-11 0,-8', 9, 4.8, 0.1)));
  },
});
