import {
  circle,
  defineMotif,
  limb,
  mirror,
  move,
  place,
  radial,
  range,
  rectangle,
  soften,
  spline,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A shoe hung heels up to hold the luck in, with a four-leaf clover. The nail holes show the piece beneath.
export default defineMotif({
  title: 'Horseshoe',
  tags: ['lucky', 'good luck', 'western', 'horse', 'ranch', 'cowboy', 'clover', 'farrier'],
  sizeIn: 10,
  draw(piece) {
    const hung = (shape: Region): Region => turn(shape, -12);
    const shoe = soften(
      mirror(
        spline(
          '-.1,45! 20,40 35,26 41,4 38,-18 30,-35! 35,-38! 32,-46! 15,-41! 17,-31 22,-16 24,2 20,17 11,25 -.1,27.6!',
        ),
      ),
      1.4,
    );
    piece('edge', 'char', unite(...range(4).map(step => move(hung(shoe), step, step * 0.9))));
    const nailHoles = mirror(
      unite(
        ...(
          [
            [29.6, -17, -16],
            [32.6, 0, 0],
            [28.6, 18, 24],
            [16, 32, 56],
          ] as const
        ).map(([x, y, degrees]) => place(rectangle(-1.9, -3.2, 3.8, 6.4, 1), { x, y, turn: degrees })),
      ),
    );
    piece('shoe', 'grey', hung(subtract(shoe, nailHoles)));
    piece(
      'shine',
      'silver',
      hung(
        unite(
          stroke('-30,-30,0 -37,-11,2.8 -37.6,8,3.4 -32,25,2.8 -17,39,0'),
          stroke('20,-29,0 26,-8,2.4 25,13,3 14,26.6,2.4 -2,31,0'),
        ),
      ),
    );
    const heart = mirror(spline('-.1,1! 5,-4 8,-10 6.6,-15 2.6,-15.6 -.1,-13!'));
    piece('stem', 'forest', limb('-1,-2,2.4 1,13,2.6 8,29,3.2'));
    piece('clover', 'forest', place(radial(heart, 4), { x: -1, y: -3, turn: 34, scale: 1.12 }));
    piece(
      'clover light',
      'lime',
      place(unite(radial(stretch(heart, 0.72, 0.92), 4), circle(0, 0, 2)), { x: -1, y: -3, turn: 34 }),
    );
  },
});
