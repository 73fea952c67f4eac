import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  place,
  polar,
  polygon,
  rim,
  soften,
  spline,
  stroke,
  unite,
  wedge,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pomegranate',
  tags: ['fruit', 'seeds', 'rosh hashanah', 'harvest', 'winter', 'autumn', 'mediterranean', 'red'],
  sizeIn: 12,
  draw(piece) {
    for (const [degrees, length] of [
      [-62, 34],
      [-22, 38],
    ] as const) {
      const blade = piece('leaf', 'forest', leaf(58, 40, degrees, length, 12, -2));
      piece('leaf light', 'moss', rim(blade, 3, 4.6));
    }
    const whole = piece(
      'whole fruit',
      'wine',
      weld(
        unite(
          spline('36,21 54,25 66,40 66,60 54,76 35,80 16,73 6,56 8,37 20,25'),
          polygon('27,26 26,17 19,10 27,11.6 30,4 35,11 42,6 39,16 42,25'),
        ),
        1.4,
      ),
    );
    piece('fruit cheek', 'red', unite(ellipse(31, 46, 27, 27), polygon('28,26 27,16 30,5 34,16 35,26')), whole);
    piece(
      'fruit glow',
      'coral',
      unite(stroke('29,27,0 17,37,6 14,50,5 19,63,0'), stroke('27,28,0 24,38,4 25,52,0')),
      whole,
    );
    piece('shine', 'white', ellipse(17, 40, 1.5, 4.4, 22));
    const half = piece(
      'cut rind',
      'scarlet',
      unite(
        circle(71, 68, 26),
        place(polygon('-5,4 -4,-3 -8,-8 -2.4,-6.6 0,-11 2.4,-6.6 8,-8 4,-3 5,4'), { x: 86, y: 48, turn: 37 }),
      ),
    );
    piece('pith', 'cream', circle(71, 68, 23), half);
    for (const degrees of [-8, 82, 172, 262]) {
      const posed = (shape: Region): Region => place(shape, { x: 71, y: 68, turn: degrees });
      piece('seed chamber', 'wine', posed(soften(grow(wedge(0, 0, 22.2, -45, 45), -1.1), 2)));
      for (const [radius, bearing] of [
        [7, 0],
        [12, -19],
        [12, 19],
        [17.4, -26],
        [17, 0],
        [17.4, 26],
      ] as const)
        piece(
          'seed',
          bearing < 0 ? 'coral' : 'scarlet',
          posed(ellipse(...polar(0, 0, radius, bearing), 2.5, 2.1, bearing)),
        );
    }
  },
});
