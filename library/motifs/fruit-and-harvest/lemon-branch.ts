import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  petal,
  place,
  radial,
  rim,
  spline,
  star,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Lemon Branch',
  tags: ['lemons', 'citrus', 'fruit', 'blossom', 'mediterranean', 'kitchen', 'summer', 'yellow'],
  sizeIn: 14,
  draw(piece) {
    const addLeaf = (x: number, y: number, degrees: number, length: number): void => {
      const posed = (shape: Region): Region => place(shape, { x, y, turn: degrees });
      const blade = piece('leaf', 'forest', posed(leaf(0, 0, 0, length, length * 0.42, -2)));
      piece('leaf light', 'moss', posed(spline(`0,0! ${length / 2},-2 ${length},0! ${length / 2},-16`)), blade);
      piece('leaf vein', 'lime', posed(stroke(`0,0,1.3 ${length * 0.45},-2,1.3 ${length * 0.88},-.8,0`)));
    };
    addLeaf(20, 17, 118, 31);
    addLeaf(32, 20, -48, 28);
    addLeaf(56, 24, -40, 30);
    addLeaf(76, 24, -4, 28);
    addLeaf(50, 23, 78, 34);
    addLeaf(72, 24, 42, 31);
    const branch = piece(
      'branch',
      'bark',
      unite(
        stroke('2,10,4.4 22,18,3.8 50,23,3 78,24,1.8'),
        stroke('39,21,2.2 39,32,2 37,44,2'),
        stroke('63,24,2 67,31,1.8 69,40,1.8'),
      ),
    );
    piece('branch highlight', 'tan', stroke('2,8.6,1.8 22,16.8,1.6 50,22,1.4 70,23.2,0'), branch);
    for (const pose of [
      { x: 74, y: 58, turn: -14, scale: 0.88 },
      { x: 33, y: 65, turn: 10 },
    ]) {
      const lemon = piece(
        'lemon',
        'gold',
        place(
          spline('0,-25 5,-23 14,-16 18.6,-1 15,14 6,23 3,27.4 -2,27.6 -5,23 -15,14 -18.6,-1 -14,-16 -5,-23'),
          pose,
        ),
      );
      piece('lemon shadow', 'orange', rim(lemon, -1.6, -1));
      piece('lemon cheek', 'yellow', place(ellipse(-5, -3, 16, 22), pose), lemon);
      piece('shine', 'white', place(stroke('-7,-16,0 -12,-7,3.2 -12,6,0'), pose));
    }
    piece(
      'blossom shadow',
      'pink',
      place(unite(circle(0, 0, 4), radial(petal(0, 0, 10, 12.4, 7.6), 5)), { x: 49, y: 23 }),
    );
    piece('blossom', 'white', place(unite(circle(0, 0, 3), radial(petal(0, 0, 10, 11, 5.2), 5)), { x: 49, y: 23 }));
    piece('blossom center', 'gold', star(49, 23, 8, 4, 2.4));
  },
});
