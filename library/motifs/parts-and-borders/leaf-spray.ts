import { defineMotif, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Leaf Spray',
  tags: ['stem', 'leaves', 'sprig', 'laurel', 'frond', 'foliage', 'greenery', 'filler'],
  sizeIn: 12,
  draw(piece) {
    const blade = spline('-1,-0.7! 6,-3.8 14,-5.6 23,-3.6 32,1.6! 24,3.4 15,5.6 7,4.2 -1,0.7!');
    const leaves = [
      ['pine', 20, 78, -104, 1.1],
      ['green', 23, 73, -2, 1.16],
      ['green', 30, 61, -100, 1.08],
      ['pine', 34, 56, -2, 1.1],
      ['moss', 43, 45, -92, 0.96],
      ['moss', 47, 41, 0, 0.98],
      ['lime', 56, 32, -82, 0.78],
      ['green', 60, 29, 2, 0.8],
      ['lime', 67, 23, -40, 0.88],
    ] as const;
    const veins = leaves.map(([fabric, x, y, degrees, size]) => {
      const pose = { x, y, turn: degrees, scale: size };
      piece('leaf', fabric, place(blade, pose));
      return place(stroke(`0,0,${1.5 / size} 12,-0.3,${1.2 / size} 25,0.3,0`), pose);
    });
    piece(
      'stem',
      'brown',
      weld(unite(stroke('12,98,2.8 20,78,2.5 30,61,2.2 43,45,2 56,32,1.7 67.4,22.7,1.5'), ...veins), 0.5),
    );
  },
});
