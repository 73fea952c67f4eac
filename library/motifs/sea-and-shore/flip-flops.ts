import { circle, defineMotif, grow, limb, move, petal, place, radial, spline, unite, type Region } from '../../src/kit';

// A kicked-off pair, each with a flower at the toe.
export default defineMotif({
  title: 'Flip-Flops',
  tags: ['sandals', 'thongs', 'beach', 'summer', 'vacation', 'pool', 'shoes', 'tropical'],
  sizeIn: 12,
  pack: '2027-06',
  draw(piece) {
    const sole = spline(
      '-7,-43 6,-40 15,-29 17,-12 14,8 13,28 9,40 0,43 -10,39 -12.6,26 -9.6,8 -14,-10 -17,-27 -15,-38',
    );
    for (const pose of [
      { x: 27, y: 47, turn: -13, flip: true },
      { x: 67, y: 55, turn: 15 },
    ]) {
      const posed = (shape: Region): Region => place(shape, pose);
      const edge = grow(posed(sole), 1.4);
      piece('sole', 'indigo', unite(edge, move(edge, 1, 1.4), move(edge, 2, 2.8)));
      piece('footbed', 'aqua', posed(sole));
      piece(
        'strap',
        'scarlet',
        posed(unite(limb('-3,-22,4.4 9,-11,6.6 15,9,5.4'), limb('-3,-22,4.4 -11,-9,6.4 -11.4,10,5.4'))),
      );
      piece('flower', 'white', posed(move(unite(circle(0, 0, 4), radial(petal(0, 0, -90, 11.4, 8), 5)), -3, -22)));
      piece('flower center', 'yellow', posed(circle(-3, -22, 3.6)));
    }
  },
});
