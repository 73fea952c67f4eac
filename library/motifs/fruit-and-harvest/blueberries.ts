import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  place,
  polar,
  spline,
  star,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Blueberries',
  tags: ['blueberry', 'berry', 'berries', 'fruit', 'maine', 'summer', 'sprig', 'blue'],
  sizeIn: 10,
  draw(piece) {
    for (const [x, y, degrees, length] of [
      [26, 22, -62, 28],
      [48, 26, -48, 34],
      [68, 32, -14, 34],
      [20, 20, 122, 32],
      [68, 32, 38, 32],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, { x, y, turn: degrees });
      const blade = piece('leaf', 'forest', posed(leaf(0, 0, 0, length, length * 0.5, -1)));
      piece(
        'leaf light',
        degrees > 0 ? 'moss' : 'lime',
        posed(spline(`0,0! ${length / 2},-1 ${length},0! ${length / 2},-16`)),
        blade,
      );
    }
    piece(
      'twig',
      'bark',
      unite(
        stroke('3,13,3.6 24,21,3.2 48,26,2.6 70,32,1.8'),
        stroke('38,24,2 36,36,1.7 30,48'),
        stroke('42,25,2 48,44,1.8 44,76'),
        stroke('52,27,2 62,38,1.7 68,52'),
        stroke('48,44,1.7 64,76'),
      ),
    );
    for (const [x, y, radius, degrees] of [
      [51, 45, 10, 70],
      [66, 78, 11.6, 55],
      [70, 57, 12, 20],
      [27, 56, 12.6, 140],
      [39, 81, 12.6, 110],
      [48, 63, 13.4, 70],
    ] as const) {
      piece('berry', 'indigo', ellipse(x, y, radius, radius * 0.94));
      piece('berry cheek', 'blue', circle(x - 1.4, y - 1.4, radius - 2.8));
      piece(
        'berry bloom',
        'sky',
        stroke(
          `${polar(x, y, radius - 3.6, 175)},0 ${polar(x, y, radius - 3.8, 222)},2.8 ${polar(x, y, radius - 4, 272)},0`,
        ),
      );
      piece('crown', 'black', star(...polar(x, y, radius * 0.26, degrees), 5, 4.8, 2.6));
    }
  },
});
