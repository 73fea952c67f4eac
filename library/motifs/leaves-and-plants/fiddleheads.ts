import { along, circle, defineMotif, ellipse, limb, petal, place, spiral, spline, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Fiddleheads',
  tags: ['fern', 'unfurling', 'spiral', 'koru', 'woodland', 'spring', 'new growth', 'green'],
  sizeIn: 14,
  scenery: ['moss'],
  draw(piece) {
    for (const [x, y, radius, stalk, fabric, light, flipped] of [
      [19, 46, 13, '32,46,3.8 35,70,4 46,98,4.6', 'forest', 'moss', true],
      [80, 57, 12, '68,57,3.6 65,77,4 54,98,4.6', 'forest', 'moss', false],
      [60, 20, 17, '43,20,5 46,46,5 50,72,5.2 50,98,5.6', 'moss', 'lime', false],
    ] as const) {
      const pose = { x, y, flip: flipped };
      const leaflets = along(stalk, 11)
        .slice(2, 6)
        .flatMap(({ x: rootX, y: rootY, degrees, t }) =>
          (radius > 15 ? [-1, 1] : [flipped ? 1 : -1]).map(side =>
            petal(rootX, rootY + 6, degrees + side * 118, radius * (0.42 + t * 0.7), 4, -side),
          ),
        );
      piece('leaflet', radius > 15 ? 'forest' : 'moss', unite(...leaflets));
      const coil = place(
        unite(
          spiral(0, 0, [radius, radius * 0.16], [180, 720], [radius * 0.3, radius * 0.2]),
          circle(radius * 0.06, 0, radius * 0.22),
        ),
        pose,
      );
      const shoot = piece('fiddlehead', fabric, unite(coil, limb(stalk)));
      const shine = unite(
        place(spiral(0, 0, [radius, radius * 0.44], [180, 540], [2, 1]), pose),
        limb(along(stalk, 6).map(point => [point.x, point.y, 2 - point.t])),
      );
      piece('highlight', light, shine, shoot);
      piece('coil center', 'lime', place(circle(radius * 0.06, 0, radius * 0.14), pose));
    }
    piece('papery scales', 'bark', unite(ellipse(50, 98, 9, 3), tufts('43,99 57,99', 4, -128, -52, 14, 6, 1, 2)));
    piece('moss', 'green', spline('26,102! 36,97 50,96 64,97 75,102!'));
  },
});
