import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  move,
  place,
  polar,
  polygon,
  spline,
  unite,
  type Region,
} from '../../src/kit';

// A plump orb weaver lets herself down from a sagging web.
export default defineMotif({
  title: 'Spider and Web',
  tags: ['halloween', 'spiderweb', 'cobweb', 'orb weaver', 'spooky', 'garden spider', 'october'],
  sizeIn: 16,
  pack: '2027-10',
  draw(piece) {
    const spokes = [
      [-98, 44],
      [-52, 47],
      [-6, 49],
      [40, 44],
      [88, 44],
      [134, 46],
      [176, 43],
      [218, 47],
      [262, 44],
    ] as const;
    const threads = spokes.flatMap(([degrees, reach], index) => {
      const next = spokes[index + 1];
      if (!next) return [];
      const [nextDegrees, nextReach] = next;
      const swags = [0.3, 0.58, 0.86].map(share =>
        limb([
          [...polar(44, 42, reach * share, degrees), 1.5],
          polar(44, 42, (reach + nextReach) * share * 0.42, (degrees + nextDegrees) / 2),
          polar(44, 42, nextReach * share, nextDegrees),
        ]),
      );
      return [limb([[44, 42, 1.7], polar(44, 42, reach, degrees)]), ...swags];
    });
    piece('web', 'slate', unite(...threads));
    const onSpider = (shape: Region): Region => place(shape, { x: 69, y: 76, turn: -24, scale: 1.08 });
    const both = (half: Region): Region => onSpider(mirror(half));
    piece(
      'legs',
      'black',
      both(
        unite(
          limb('0,0,2.8 15,-9,2.6! 20,-18,2! 18,-28,1'),
          limb('0,1,2.8 18,-3,2.6! 26,-6,2! 30,-13,1'),
          limb('0,2,2.8 17,5,2.6! 23,13,2! 23,22,1'),
          limb('0,3,2.8 11,11,2.6! 13,21,2! 8,30,1'),
        ),
      ),
    );
    piece('head', 'black', onSpider(ellipse(0, 4, 7, 8)));
    const abdomen = piece('abdomen', 'black', both(spline('-.1,-28! 8,-25 12.6,-15 9,-4 -.1,0!')));
    piece('back', 'rust', grow(abdomen, -1.8));
    piece('back light', 'orange', onSpider(ellipse(-2.6, -16, 9, 11)), grow(abdomen, -1.8));
    piece('marking', 'parch', both(polygon('-.1,-25 2.6,-21.6 1,-19.6 6,-16 1.2,-13 4,-10 -.1,-4')));
    piece('eye', 'parch', both(circle(2.8, 6.4, 2.2)));
    piece('pupil', 'black', both(circle(2.6, 7, 1.05)));
    for (const [x, y] of [
      [17.4, 72],
      [7.4, 47.6],
      [86, 40.6],
    ] as const)
      piece('dewdrop', 'aqua', move(spline('0,-3.4! 2.4,2 0,4.4 -2.4,2'), x, y));
  },
});
