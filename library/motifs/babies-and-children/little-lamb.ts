import {
  circle,
  defineMotif,
  grow,
  intersect,
  limb,
  mirror,
  place,
  polygon,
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

// A lamb asleep, with her legs folded under her fleece.
export default defineMotif({
  title: 'Little Lamb',
  tags: ['sheep', 'baby', 'nursery', 'easter', 'farm', 'sleeping', 'christening', 'animal'],
  sizeIn: 12,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 33, y: 40, turn: -12 });
    const face = onHead(
      mirror(
        weld(
          unite(
            spline('-.1,-15! 11,-12 15.6,-2 14.6,9 8,17.6 -.1,20!'),
            spline('12,-9! 22,-9 31,-3 34,5 30,7 20,4 13,-2!'),
          ),
          1,
        ),
      ),
    );
    const forelegs = unite(
      soften(stroke('42,67,11 25,74,8.6 11,77,8.6'), 2.2),
      soften(stroke('52,73,12 46,82,9 31,85,8.6'), 2.2),
    );
    const hindLeg = soften(stroke('82,70,11 78,81,9 63,84.6,8.4'), 2.2);
    piece(
      'hooves and features',
      'bark',
      unite(grow(face, -0.8), polygon('30,40 60,50 82,70 36,72'), forelegs, hindLeg),
    );
    piece(
      'leg',
      'dawn',
      subtract(
        unite(forelegs, hindLeg, rectangle(42, 67, 40, 5)),
        circle(10, 78, 7),
        circle(31, 85.6, 5.8),
        circle(62, 85, 7),
      ),
    );
    const opening = intersect(grow(face, -1.8), onHead(rectangle(-14, 0, 28, 22)));
    piece(
      'fleece shadow',
      'mist',
      subtract(
        unite(
          puff('24,56 40,42 62,37 80,43 88,58 84,72 66,75 46,74 30,68', 18, 6.4, 0.12),
          puff('91,47 95,43 97,48 93,52', 5, 3.4, 0.1),
          onHead(puff('-13,-13 -7,-19 6,-19.6 13,-13 0,-11', 9, 5.6, 0.05)),
          onHead(rectangle(-13, -18, 26, 14)),
          stroke('42,32,4 54,36 54,44'),
        ),
        opening,
      ),
    );
    piece(
      'fleece',
      'white',
      subtract(
        puff('42,66 54,54 60,41 70,40.6 79,45 84,56 79,66 64,68', 13, 5.6, 0.12, 3),
        opening,
        spiral(73, 53, [1, 4.6], [0, 400], [1.4, 1.6]),
        spiral(59, 62, [1, 4.2], [120, 500], [1.4, 1.6]),
      ),
    );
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
    piece('inner ear', 'pink', onHead(mirror(spline('17,-4.6! 24,-4.4 29,-.6 30,3.4 23,1.6'))));
    piece('topknot', 'white', onHead(puff('-11,-11 -6,-17 5,-17.6 11,-11 0,-8', 9, 4.8, 0.1)));
  },
});
