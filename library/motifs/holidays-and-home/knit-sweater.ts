import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  place,
  polygon,
  range,
  rectangle,
  spline,
  star,
  stroke,
  turn,
  unite,
} from '../../src/kit';

// A roll-neck with a Fair Isle yoke, one sleeve hanging and one folded across.
export default defineMotif({
  title: 'Knit Sweater',
  tags: ['jumper', 'pullover', 'fair isle', 'knitting', 'cozy', 'wool', 'autumn', 'winter'],
  sizeIn: 14,
  pack: '2027-11',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -6));
      return shape;
    };
    const ribbing = (name: string, x: number, y: number, degrees: number, count: number): void => {
      const half = count * 2.3 + 1;
      const pose = { x, y, turn: degrees };
      const cuff = piece(name, 'parch', place(rectangle(-half, -4.6, half * 2, 10, 2), pose));
      piece(
        `${name} ribs`,
        'tan',
        place(
          unite(
            rectangle(-half, -5, half * 2, 2.4),
            ...range(count).map(i =>
              stroke(`${(i - (count - 1) / 2) * 4.6},-4,1.9 ${(i - (count - 1) / 2) * 4.6},4,1.1`),
            ),
          ),
          pose,
        ),
        cuff,
      );
    };
    const hanging = limb('30,26,19 16,46,18 10,66,16 10,72,13');
    const folded = limb('70,26,19 84,46,18 85,59,17 66,66,13');
    piece('hanging sleeve', 'rust', hanging);
    piece('sleeve shade', 'wine', stroke('28,36,5 22,54,5 16,78,4'), hanging);
    ribbing('cuff', 10, 79, 2, 3);
    ribbing('hem', 50, 89, 0, 10);
    const body = piece('body', 'rust', spline('39,13! 61,13! 73,19 75,42 77,72 75,84! 50,86 25,84! 23,72 25,42 27,19'));
    piece('body shade', 'wine', unite(stroke('73,38,4 73,54,8 74,74,7 73,86,5'), move(grow(folded, 2), -1, 2)), body);
    piece('folded sleeve', 'rust', folded);
    piece('elbow light', 'orange', stroke('84,42,0 89,54,3.6 81,63,0'));
    piece('sleeve light', 'orange', stroke('14,43,0 8,56,3.4 6.6,69,0'));
    for (const x of [33, 46])
      piece(
        'cable',
        'orange',
        unite(
          ...range(5).map(i => mirror(leaf(x - 0.3, 57 + i * 6.4, -58, 9.6, 3.8), x)),
          stroke(`${x},55,1.4 ${x},82`),
        ),
      );
    ribbing('cuff', 61, 66.6, 80, 3);
    const whole = unite(body, hanging, folded);
    piece('yoke points', 'parch', star(50, 4, 26, 46, 38.6), whole);
    piece('yoke', 'indigo', circle(50, 4, 37), whole);
    for (const degrees of [42, 58, 74, 90, 106, 122, 138])
      piece('diamond', 'gold', turn(polygon('75,4 80,.8 85.6,4 80,7.2'), degrees, 50, 4), whole);
    piece('neck stripe', 'parch', circle(50, 4, 23.4), whole);
    piece('neck band', 'rust', circle(50, 4, 20.6), whole);
    ribbing('collar', 50, 13, 0, 5);
    piece('neck opening', 'wine', ellipse(50, 8.4, 11.6, 2.6));
  },
});
