import {
  circle,
  defineMotif,
  flip,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  spline,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Three heart-shaped leaflets, each folded along its midrib, on a curling stem.
export default defineMotif({
  title: 'Shamrock',
  tags: ['clover', "st patrick's day", 'irish', 'ireland', 'luck', 'march', 'spring', 'green', 'four leaf clover'],
  sizeIn: 8,
  pack: '2027-03',
  draw(piece) {
    const half = spline('-.1,0! 8,-9 18,-21 20,-34 11,-41 -.1,-35!');
    const threefold = (shape: Region): Region => unite(...[-104, 0, 104].map(degrees => turn(shape, degrees + 8)));
    piece('shamrock', 'forest', unite(threefold(grow(mirror(half), 1.4)), limb('0,0,4 -2,20,3.8 4,40,4.4 17,53,5.4')));
    piece('leaflets', 'green', unite(circle(0, 0, 4), threefold(grow(mirror(half), -1.2))));
    piece('sunlit half', 'moss', threefold(intersect(grow(mirror(half), -1.2), flip(half))));
    piece(
      'pale center',
      'lime',
      unite(circle(0, 0, 3), threefold(unite(leaf(0, 0, -90, 27, 3.6), mirror(leaf(0, -2, -66, 19, 3.4))))),
    );
  },
});
