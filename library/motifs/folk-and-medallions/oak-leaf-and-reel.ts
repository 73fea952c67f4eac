import { circle, defineMotif, mirror, radial, rectangle, spline, stroke, subtract, turn, unite } from '../../src/kit';

export default defineMotif({
  title: 'Oak Leaf and Reel',
  tags: ['oak', 'reel', 'album', 'traditional', 'antique', 'block', 'symmetrical', 'autumn', 'red and green'],
  sizeIn: 16,
  draw(piece) {
    const oakLeaf = mirror(
      spline(
        '-.1,-20! 1.3,-20! 1.4,-29! 5,-30 8.6,-34 7.4,-36 4,-36 8,-39 11.6,-44 9.6,-46.4 4.2,-45 7,-49 8.6,-54 6.4,-55.4 3.2,-54 3,-59 -.1,-63!',
      ),
    );
    piece('oak leaf', 'forest', radial(turn(oakLeaf, 45), 4));
    piece('leaf vein', 'moss', radial(turn(stroke('0,-30,1.6 0,-44,1.5 0,-58,0'), 45), 4));
    piece('acorn', 'gold', radial(spline('-3.4,-33! -3,-38 0,-41.6! 3,-38 3.4,-33!'), 4));
    piece(
      'acorn cap',
      'bark',
      radial(unite(spline('-4.4,-34.4! -3,-31 0,-30 3,-31 4.4,-34.4!'), rectangle(-0.8, -31, 1.6, 6)), 4),
    );
    // The reel is a square with hollow sides, ringed by four crescents that meet at its points.
    const window = spline('-15,-17! 0,-21.4 15,-17! 0,-10.6');
    piece(
      'reel',
      'red',
      subtract(radial(spline('0,1! -19,-18! -11,-24.6 0,-27 11,-24.6 19,-18!'), 4), radial(window, 4)),
    );
    piece('reel center', 'gold', circle(0, 0, 4.6));
  },
});
