import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  petal,
  place,
  polygon,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// Three balloons tugging at their ribbons.
export default defineMotif({
  title: 'Balloons',
  tags: ['party', 'birthday', 'celebration', 'bunch', 'baby shower', 'child', 'helium', 'carnival'],
  sizeIn: 14,
  draw(piece) {
    const balloon = mirror(
      unite(spline('-.1,-21! 11,-17.6 17.4,-6 15.6,8 8,18.6 -.1,23!'), soften(polygon('-1,20 1,20 4,27 -1,27'), 0.7)),
    );
    const poses = [
      ['coral', 'yellow', { x: 51, y: 17, turn: 4 }],
      ['plum', 'aqua', { x: 72, y: 45, turn: 26 }],
      ['plum', 'coral', { x: 27, y: 40, turn: -19 }],
    ] as const;
    piece(
      'ribbons',
      'plum',
      unite(
        stroke('49,42,1.4 47.6,64 49,86'),
        stroke('61,67.6,1.4 56,77 49,86'),
        stroke('35,64,1.4 40,76 49,86'),
        limb('49,86,1.6 45,94 49,101 46,109'),
        limb('49,86,1.6 55,93 55,100 61,105'),
        mirror(subtract(petal(49, 86, -14, 13, 8), ellipse(57, 84, 3, 1.8, -14)), 49),
        circle(49, 86, 2),
      ),
    );
    for (const [shade, fabric, pose] of poses) {
      const whole = piece('balloon shadow', shade, place(balloon, pose));
      piece('balloon', fabric, place(ellipse(-2.6, -3, 17.6, 22), pose), whole);
      piece('shine', 'white', place(limb('-12.4,-3,1.6 -10.6,-10,3.4 -5.6,-14.6,3.6'), pose));
    }
  },
});
