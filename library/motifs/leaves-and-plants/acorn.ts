import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  mirror,
  place,
  scallops,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// One glossy nut in a scalloped cap, with an oak leaf on its stalk.
export default defineMotif({
  title: 'Acorn',
  tags: ['oak', 'nut', 'fall', 'autumn', 'woodland', 'thanksgiving', 'oak leaf'],
  sizeIn: 10,
  pack: '2027-11',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, 16));
      return shape;
    };
    const onLeaf = (shape: Region): Region => place(shape, { x: 48, y: 16, turn: -88 });
    piece(
      'oak leaf',
      'moss',
      onLeaf(mirror(spline('-.1,0! 2,-7 9,-10 11,-15 6,-18 13,-22 15,-28 7,-30 11,-36 10,-41 5,-41 3.4,-48 -.1,-50!'))),
    );
    piece('leaf vein', 'gold', onLeaf(stroke('0,0,2.6 0,-22,2.4 0,-44,0')));
    const nut = piece('nut shade', 'rust', spline('24,48! 76,48! 77,68 68,87 55,96 50,102! 45,96 32,87 23,68'));
    piece('nut', 'gold', spline('20,59! 46,64 68,60! 65,79 49,95! 20,86'), grow(nut, -1.6));
    piece('nut grain', 'rust', stroke('57,60,3.6 56,76,3 49,92,0'));
    piece('stalk', 'brown', stroke('50,30,8 49,17,5.4 56,5,6.4'));
    const cap = piece(
      'cap',
      'brown',
      unite(spline('19,50! 23,35 36,26 50,24 64,26 77,35 81,50! 50,56'), scallops('23,50 50,56 77,50', 7, 5.4)),
    );
    piece(
      'middle scales',
      'tan',
      unite(ellipse(50, 34, 32, 12), scallops('24,42 50,48 76,42', 6, 5.8)),
      grow(cap, -1.4),
    );
    piece('upper scales', 'brown', unite(ellipse(50, 28, 26, 9), scallops('29,34 50,39.6 71,34', 5, 5.6)), cap);
    piece('top scales', 'tan', unite(ellipse(50, 27, 15, 4), scallops('37,29 50,32 63,29', 4, 4.8)), grow(cap, -1.4));
  },
});
