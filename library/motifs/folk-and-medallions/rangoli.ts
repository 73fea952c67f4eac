import {
  circle,
  defineMotif,
  grow,
  mirror,
  petal,
  radial,
  scale,
  spline,
  star,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A lotus in colored powders, ringed by eight little lamps.
export default defineMotif({
  title: 'Rangoli',
  tags: ['diwali', 'kolam', 'mandala', 'indian', 'hindu', 'lotus', 'medallion', 'festival of lights'],
  sizeIn: 18,
  pack: '2027-10',
  draw(piece) {
    const lotusPetal = mirror(spline('-.1,-43! 4,-37.6 11,-32 12,-24 6,-12! -.1,-12!'));
    const lotus = unite(radial(lotusPetal, 8), circle(0, 0, 20));
    const between = (shape: Region): Region => turn(radial(shape, 8), 22.5);
    piece('flame', 'orange', between(spline('0,-55! 3.2,-48 0,-43 -3.2,-48')));
    piece(
      'ring of lamps',
      'wine',
      unite(
        circle(0, 0, 35),
        between(spline('-7.6,-45! 0,-44.2 7.6,-45! 5,-39.6 2,-38! 3,-33! -3,-33! -2,-38! -5,-39.6')),
      ),
    );
    piece('chalk outline', 'white', grow(lotus, 1.6));
    piece('outer lotus', 'magenta', lotus);
    piece('teardrop', 'yellow', radial(spline('0,-38! 4,-31 0,-27 -4,-31'), 8));
    const inner = turn(scale(lotus, 0.68), 22.5);
    piece('inner outline', 'white', grow(inner, 1.3));
    piece('inner lotus', 'sea', inner);
    piece('dark ground', 'indigo', circle(0, 0, 18.6));
    piece('marigold petals', 'orange', unite(circle(0, 0, 6), radial(petal(0, 0, -90, 17, 8), 8)));
    piece('center star', 'yellow', turn(star(0, 0, 8, 10.4, 6), 22.5));
    piece('center', 'wine', circle(0, 0, 3.8));
  },
});
