import {
  defineMotif,
  ellipse,
  intersect,
  move,
  place,
  polar,
  polygon,
  range,
  spline,
  star,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// A ram's horn that twists from a dark mouthpiece up to a flared bell, with a Star of David on its side.
export default defineMotif({
  title: 'Shofar',
  tags: ['rosh hashanah', 'yom kippur', 'jewish', 'rams horn', 'high holidays', 'new year', 'judaica'],
  sizeIn: 14,
  pack: '2027-09',
  draw(piece) {
    const horn = piece(
      'horn',
      'tan',
      spline(
        '0,75! 7,63 18,57 31,58.6 43,60 54,55 60,44 61,29 66,12! 84,12 98,28! 89,39 85,54 75,70 59,79 42,77 29,70 19,67 11,70 4.6,78!',
      ),
    );
    piece(
      'horn shade',
      'bark',
      unite(
        subtract(horn, move(horn, -2.4, -4)),
        stroke('45,77,8 37,68,4.6 34,58,0'),
        stroke('65,75,9 54,68,5 48,58,0'),
        stroke('79,62,8 67,59,4.6 57,51,0'),
      ),
      horn,
    );
    piece(
      'mouthpiece',
      'brown',
      unite(intersect(horn, spline('-6,50! 16,50! 19,61 28,72! -6,86!')), ellipse(2.2, 77, 4.6, 2.6, 30)),
    );
    piece('bell rim', 'cream', spline('65,12 71,8 84,11 96,21 98.6,28 91,29 79,24.6 69,18'));
    piece('bell opening', 'brown', spline('69,12.6 73,11.4 83,14 92.6,21.4 94.6,25.6 89,25.2 80,21.4 72,16.6'));
    const hexagon = polygon(range(6).map(corner => polar(0, 0, 4.2, corner * 60)));
    piece('star', 'indigo', place(subtract(star(0, 0, 6, 11.4, 6.6), hexagon), { x: 74, y: 39, turn: 14 }));
  },
});
