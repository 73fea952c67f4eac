import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  rectangle,
  soften,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A snap-bottomed bodysuit with a round collar, swinging on its hanger.
export default defineMotif({
  title: 'Baby Bodysuit',
  tags: [
    'romper',
    'clothes',
    'layette',
    'nursery',
    'baby shower',
    'newborn',
    'infant',
    'hanger',
    'onesie',
    'baby boy',
    'baby girl',
  ],
  sizeIn: 12,
  draw(piece) {
    const swung = (shape: Region): Region => turn(shape, -7);
    piece(
      'hanger',
      'gold',
      swung(unite(limb('-6,1,2.4 -4,-4 2,-5.4 6,-1 3,4 0,8 0,13'), limb('-22,20,4 0,12.6,5 22,20,4'))),
    );
    const suit = mirror(spline('-.1,19! 11,15! 25,18.6 42,33! 33,46! 24,40! 24.6,58 27.6,77! 16,83 10,96! -.1,97.6!'));
    piece('binding and shadow', 'blue', swung(soften(grow(suit, 0.5), 1.4)));
    piece(
      'suit',
      'aqua',
      swung(
        subtract(
          suit,
          ellipse(0, 17, 11, 9),
          mirror(unite(stroke('43,31,8 32,47'), stroke('29,76.6,7 16,83 10,96'), stroke('25,42,3 22.6,33,2 23,22,0'))),
          rectangle(-20, 88.6, 40, 12),
          spline('25,40! 20,56 21,68 14,74! 22,73! 22,80! 32,80!'),
          stroke('-26,65,3 -19,69,2 -11,70,0'),
        ),
      ),
    );
    piece('collar', 'white', swung(mirror(spline('-.1,24! 7,21.4 10.6,14! 16,15.6 17.6,24 11,31.6 3.6,31 -.1,27!'))));
    piece('star', 'yellow', swung(soften(turn(star(0, 54, 5, 17, 8.6), -8, 0, 54), 1.8)));
    piece('snap', 'white', swung(unite(circle(-6, 92.6, 2), circle(0, 93.2, 2), circle(6, 92.6, 2))));
  },
});
