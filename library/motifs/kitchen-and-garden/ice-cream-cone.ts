import {
  band,
  circle,
  defineMotif,
  grow,
  leaf,
  limb,
  mirror,
  move,
  place,
  polygon,
  range,
  scallops,
  soften,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Two ruffled scoops on a waffle cone, topped with a cherry.
export default defineMotif({
  title: 'Ice Cream Cone',
  tags: ['ice cream', 'dessert', 'summer', 'gelato', 'scoop', 'waffle cone', 'sweet', 'food'],
  sizeIn: 12,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, 12);
    const outline = soften(polygon('-20,50 20,50 0,104'), 2);
    const cone = piece('cone', 'gold', tilted(outline));
    piece(
      'waffle',
      'rust',
      tilted(
        unite(
          mirror(unite(...range(5).map(line => stroke(`-22,${34 + line * 11},1.4 22,${72 + line * 11}`)))),
          band(outline, 1.3),
          polygon('16,50 23,50 0,108 -1,100'),
        ),
      ),
      cone,
    );
    const scoop = weld(
      unite(spline('-19,6! -18,-7 -10,-16 0,-18.6 10,-16 18,-7 19,6!'), scallops('-17.6,6 0,10 17.6,6', 6, 5, 0.2, 4)),
      0.8,
    );
    const lower = piece('caramel scoop', 'rust', tilted(place(scoop, { y: 43, scale: 1.1 })));
    piece('vanilla cream', 'cream', move(lower, -2, -1.4), grow(lower, -1.1));
    const upper = (shape: Region): Region => tilted(place(shape, { x: -1, y: 19, turn: -8 }));
    const berry = piece('strawberry scoop', 'red', upper(scoop));
    piece('strawberry cream', 'pink', move(berry, -2.6, -1.8), berry);
    piece('scoop shine', 'cream', upper(stroke('-15,2,0 -13.6,-6,3.4 -6,-13,0')));
    piece('cherry', 'red', tilted(unite(circle(-2, -1, 5.4), limb('-2,-4,1.4 0,-11 5,-14,1.8'))));
    piece('cherry shine', 'pink', tilted(leaf(-5.6, -1, -52, 5.4, 2, -0.8)));
  },
});
