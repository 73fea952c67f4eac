import {
  defineMotif,
  ellipse,
  intersect,
  limb,
  place,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  turn,
} from '../../src/kit';

// Five crayons fan from an open box, and a sixth lies in front.
export default defineMotif({
  title: 'Crayons',
  tags: ['crayon box', 'coloring', 'art', 'school', 'kindergarten', 'rainbow', 'teacher', 'children'],
  sizeIn: 12,
  pack: '2027-09',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -6));
      return shape;
    };
    const stick = soften(polygon('-1.6,0 1.6,0 4.2,11 5.4,11.4 5.4,64 -5.4,64 -5.4,11.4 -4.2,11'), 0.7);
    piece('inside of box', 'indigo', polygon('20,48 30,42 80,42 72,70 22,70'));
    for (const [fabric, x, y, degrees] of [
      ['red', 16, 12, -15],
      ['orange', 31, 4, -8],
      ['yellow', 47, 1, -1],
      ['moss', 63, 5, 7],
      ['blue', 79, 11, 16],
    ] as const) {
      const pose = { x, y, turn: degrees };
      const crayon = piece('crayon', fabric, place(stick, pose));
      piece('wrapper band', 'indigo', place(stroke('-6,17,3 0,18.4 6,17'), pose), crayon);
      piece('wrapper shine', 'parch', place(stroke('-2.4,22,0 -2.4,28,2 -2.4,42,0'), pose));
    }
    piece('box side', 'indigo', soften(polygon('68,51 81,42 81,84 72,93 68,92'), 0.6));
    const box = piece(
      'box',
      'sea',
      soften(spline('18,47! 27,47.6! 33,54 45,57 57,55.4 63,49.6! 72,50! 72,93! 18,89!'), 1),
    );
    piece('label', 'parch', ellipse(45, 71, 20, 10.6, 3), box);
    piece('scribble', 'red', limb('32,73,2.4 39,66! 40,76! 48,66! 49,76! 57,69'));
    const fallen = { x: 104, y: 90, turn: 84 };
    const crayon = piece('loose crayon', 'plum', place(stick, fallen));
    piece('wrapper', 'parch', place(rectangle(-6, 17, 12, 41), fallen), crayon);
    piece('wrapper center', 'plum', place(rectangle(-6, 20, 12, 35), fallen), crayon);
    piece('wrapper oval', 'indigo', place(ellipse(0, 37.6, 3, 10), fallen));
  },
});
