import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  mix,
  move,
  place,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

// Landing with wings spread: known by its round white head, gold eyes and dark flecks.
export default defineMotif({
  title: 'Snowy Owl',
  tags: ['owl', 'arctic', 'winter', 'snow', 'white', 'flying', 'raptor', 'tundra', 'wings'],
  sizeIn: 18,
  pack: '2027-01',
  draw(piece) {
    piece('tail', 'slate', feathers('-4,22 0,24 4,22', 5, 122, 58, 21, 8));
    piece('tail feathers', 'silver', unite(ellipse(0, 26, 7, 6), feathers('-4,22 0,24 4,22', 5, 122, 58, 19.6, 5)));
    for (const pose of [
      { x: 8, y: 6, turn: -14 },
      { x: -8, y: 6, turn: 2, flip: true },
    ]) {
      const arm = spline('-2,-6 10,-17 22,-27 29,-25 28,-14 16,-1 2,10');
      const flight = unite(
        grow(arm, 0.9),
        feathers('23,-25 25,-20 23,-14', 6, -42, 24, [31, 27], 8.4, 1),
        feathers('20,-11 12,-4 2,2', 5, 36, 72, [25, 19], 8.4),
      );
      piece('wing', 'slate', place(flight, pose));
      piece(
        'flight feathers',
        'silver',
        place(unite(arm, feathers('23,-25 25,-20 23,-14', 6, -42, 24, [29.6, 25.6], 5, 1)), pose),
      );
      piece(
        'wing coverts',
        'white',
        place(unite(arm, feathers('23,-24 23,-15 13,-5 2,2', 8, -38, 74, [19, 14], 7.4)), pose),
      );
      piece(
        'wing fleck',
        'char',
        place(
          unite(
            ...along('32,-26 28,-15 13,-2', 4).map(({ x, y, t }) =>
              place(stroke('-1,-2.4,0 .4,0,1.6 -1,2.4,0'), { x, y, turn: mix(-20, 60, t) }),
            ),
          ),
          pose,
        ),
      );
    }
    const body = piece('body', 'mist', spline('0,-8 12,-3 15,10 11,24 0,31 -11,24 -15,10 -12,-3'));
    piece('talons', 'black', mirror(tufts('6,32 7,32.4 8,32', 3, 122, 52, 7, 2, 0.6)));
    piece(
      'breast',
      'white',
      unite(
        intersect(grow(body, -1), spline('0,-8 11,-3 11,12 8,22 0,26 -10,22 -15,8 -12,-3')),
        mirror(limb('6,18,8 7,26,6 7,31,5.6')),
      ),
    );
    piece(
      'breast fleck',
      'char',
      unite(
        ...(
          [
            [-7, 7],
            [1, 8],
            [8, 6.6],
            [-3.6, 13.6],
            [4.6, 14],
            [0, 19.6],
          ] as const
        ).map(([x, y]) => move(stroke('-2.6,-1,0 0,.4,1.6 2.6,-1,0'), x, y)),
      ),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 0, y: -9, turn: -6 });
    const head = piece('head', 'slate', onHead(mirror(spline('-.1,-12! 8,-10.4 13,-3.6 13,4 8,9.6 -.1,11.6!'))));
    piece('face', 'white', grow(head, -0.9));
    piece('face shading', 'silver', onHead(mirror(spline('1,3! 3,-3 10.6,-4.6! 10.6,2 6.6,5'))));
    piece('eye rim', 'black', onHead(mirror(spline('2.2,.6! 4,-2.2 9,-2.6! 8.2,1 5.4,2.6'))));
    piece('iris', 'yellow', onHead(mirror(ellipse(5.6, -0.1, 2.2, 1.9))));
    piece('pupil', 'black', onHead(mirror(circle(5.5, -0.6, 1.2))));
    piece('beak', 'black', onHead(leaf(0, 2, 90, 5.6, 2.6)));
  },
});
