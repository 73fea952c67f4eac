import {
  along,
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  polar,
  polygon,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Gecko',
  tags: ['lizard', 'reptile', 'tropical', 'hawaii', 'southwest', 'desert', 'day gecko'],
  sizeIn: 12,
  draw(piece) {
    const foot = (x: number, y: number, degrees: number): Region =>
      unite(
        ...[-88, -44, 0, 44, 88].map(spread => {
          const [tipX, tipY] = polar(x, y, 7, degrees + spread);
          return unite(
            stroke([
              [x, y, 2.6],
              [tipX, tipY, 1.8],
            ]),
            circle(tipX, tipY, 1.85),
          );
        }),
      );
    piece(
      'forelegs',
      'teal',
      weld(
        unite(limb('19,31,3.6 26,40,4.8! 42,32,7 56,29,4.8! 59,18,3.6'), foot(19, 31, -135), foot(59, 18, -70)),
        0.5,
      ),
    );
    piece(
      'hind legs',
      'teal',
      weld(unite(limb('27,69,3.6 31,57,5.4! 47,62,8 63,58,5.4! 70,66,3.6'), foot(27, 69, 125), foot(70, 66, 35)), 0.5),
    );

    const body = piece(
      'body',
      'lime',
      weld(
        unite(
          place(mirror(spline('-.1,-14! 4,-12 7.4,-4 9,3 6,9 -.1,13!')), { x: 31.6, y: 14, turn: -27 }),
          stroke(
            '34,19,10 40,30,12 47,44,18 47,58,15 43,72,10 44,87,8.4 56,97,6.6 70,95,5 74,86,3.6 68,81,2.4 63,85,0',
          ),
        ),
        1.4,
      ),
    );
    piece(
      'eye',
      'indigo',
      place(mirror(subtract(ellipse(6.6, -2.6, 3, 3.9, -18), circle(6.2, -3.6, 1))), { x: 31.6, y: 14, turn: -27 }),
    );
    piece(
      'side shade',
      'moss',
      spline('43,25! 49,38 51,52 47,66 43.4,78 46,88 56,95 68,94 72,88! 64,90! 56,80! 66,44!'),
      body,
    );
    piece(
      'back diamonds',
      'scarlet',
      unite(
        stroke('34,19,1.2 40,30 46,44 45.6,58 42,72'),
        ...along('34,19 40,30 46,44 45.6,58 42,72', 6).map(({ x, y, degrees, t }) =>
          place(soften(polygon('-6.4,0 0,-4.4 6.4,0 0,4.4'), 1), {
            x,
            y,
            turn: degrees,
            scale: 1 - Math.abs(t - 0.6) * 0.55,
          }),
        ),
      ),
    );
  },
});
