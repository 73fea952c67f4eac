import { defineMotif, leaf, move, place, spline, stroke, subtract, unite, type Region } from '../../src/kit';

// Three ridged roots fanning from their feathery tops.
export default defineMotif({
  title: 'Carrots',
  tags: ['vegetable', 'garden', 'carrot', 'harvest', 'easter', 'bunch', 'kitchen', 'food'],
  sizeIn: 13,
  draw(piece) {
    const plume = unite(
      stroke('0,0,2.6 34,0,2'),
      leaf(31, 0, 0, 13, 5),
      ...[11, 20.4, 29.4].flatMap(at => [-44, 44].map(spread => leaf(at, 0, spread, 14.6 - at * 0.12, 4.2))),
    );
    const frond = (degrees: number, length: number): Region => place(plume, { turn: degrees, scale: length / 42 });
    const root = spline('0,-1 8,1 10,9 8,28 4,48 -2,66! -4,48 -8,28 -10,9 -8,1');
    const ridges = unite(leaf(-13, 13, 6, 15, 2.6), leaf(11, 23, 174, 13, 2.6), leaf(-11, 33, 6, 12, 2.4));
    const left = { x: -15, y: 0, turn: 32, scale: 0.9 };
    const right = { x: 17, y: 6, turn: -2, scale: 0.9 };
    const middle = { x: 0, y: 7, turn: 16 };
    piece('back tops', 'forest', unite(move(frond(-100, 42), -15, 2), move(frond(-34, 42), 16, 8)));
    piece('front tops', 'moss', move(unite(frond(-88, 48), frond(-54, 48)), 0, 9));
    for (const pose of [left, right, middle]) {
      const whole = piece('carrot', 'rust', place(root, pose));
      piece('carrot light', 'orange', place(subtract(move(root, -2.6, -1), ridges), pose), whole);
    }
  },
});
