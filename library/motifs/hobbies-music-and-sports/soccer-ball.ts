import { circle, defineMotif, grow, leaf, place, radial, spline, star, stretch, stroke, unite } from '../../src/kit';

// The dark patches and their seams are one piece, laid over a shaded ball.
export default defineMotif({
  title: 'Soccer Ball',
  tags: ['sport', 'futbol', 'team', 'goal', 'kick', 'coach'],
  sizeIn: 10,
  draw(piece) {
    const ball = piece('ball', 'slate', circle(0, 0, 50));
    piece('half shade', 'mist', circle(-3, -4, 49), ball);
    piece('lit side', 'white', circle(-9, -11, 45), grow(ball, -1.8));
    const fifth = unite(
      stroke('0,-12,1.8 0,-32'),
      spline('0,-30! 9,-33.4 16,-37! 14,-45 10,-54! -10,-54! -14,-45 -16,-37! -9,-33.4'),
      stroke('15,-37.2,1.8 24.2,-33.2 30.8,-25.8'),
    );
    const patches = unite(star(0, 0, 5, 16.6, 14), radial(fifth, 5));
    piece('patches', 'black', place(stretch(patches, 1.02, 0.98), { x: -3, y: -2.6, turn: -14 }), ball);
    piece('patch shine', 'slate', leaf(-14, -1, -52, 15, 3, -1.4));
  },
});
