import {
  defineMotif,
  mirror,
  mix,
  move,
  petal,
  place,
  polygon,
  rectangle,
  spline,
  stretch,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Wheat Sheaf',
  tags: ['grain', 'barley', 'harvest', 'farm', 'prairie', 'thanksgiving', 'autumn', 'gold'],
  sizeIn: 16,
  draw(piece) {
    const stalks = [
      [-2, -19, 47, -136],
      [2, 20, 46, -46],
      [-1, -10, 37, -112],
      [1, 11, 36, -68],
      [0, 0, 32, -90],
    ] as const;
    piece('dry leaf', 'sand', mirror(stroke('3,70,2 13,60,4 25,59,4 36,68,0')));
    piece('far straws', 'bark', mirror(spline('-.1,60! 6,60! 4.4,71 13,98! -.1,100!')));
    piece(
      'straws',
      'gold',
      unite(
        ...stalks.map(([at, x, y]) =>
          stroke(
            `${x},${y},1.8 ${x * 0.45},${mix(y, 68, 0.5)},2 ${at * 1.9},71,2.4 ${at * 6},${101 - at * at * 0.6},4`,
          ),
        ),
      ),
    );
    for (const [, x, y, degrees] of stalks) {
      const posed = (shape: Region): Region => place(stretch(shape, 0.78, 1), { x, y, turn: degrees + 90 });
      const grains = spline(
        '.6,1! -4,-2 -6.6,-9! -3.2,-7.4! -6.8,-15.4! -3.2,-13.8! -6.4,-21.6! -2.8,-20! -5.2,-27.4! -2,-25.6! 0,-33! .6,-25!',
      );
      piece('beard', 'tan', posed(mirror(polygon('-.1,-20 4.6,-20 9,-39 2.8,-26 1.3,-26 -.1,-44'))));
      piece('wheat ear', 'orange', posed(mirror(grains)));

      piece('lit grains', 'yellow', posed(move(grains, -0.4, 0)));
      piece(
        'grain crease',
        'rust',
        posed(
          mirror(
            polygon('-.1,0 .7,0 .7,-3 4.6,-8.2 .7,-5.8 .7,-9.4 4.6,-14.6 .7,-12.2 .7,-15.6 4.2,-20.8 .6,-18.4 -.1,-23'),
          ),
        ),
      );
    }
    piece('ribbon tail', 'wine', mirror(spline('0,69! 8,74 14,84! 10,83! 8,87! 5,78 0,73!')));
    piece('bow', 'red', mirror(spline('-.1,69! 8,64 14,65 14,72 8,73.6 -.1,72!')));
    piece('bow fold', 'wine', mirror(petal(2, 70.4, -8, 9, 3)));
    piece('knot', 'scarlet', rectangle(-3, 67, 6, 7, 2));
  },
});
