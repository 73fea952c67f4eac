import {
  defineMotif,
  grow,
  intersect,
  limb,
  mirror,
  move,
  place,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// Three heirloom pumpkins, each tipped a little on the one below.
export default defineMotif({
  title: 'Stacked Pumpkins',
  tags: ['pumpkin stack', 'topiary', 'heirloom', 'porch', 'fall', 'autumn', 'thanksgiving', 'harvest'],
  sizeIn: 16,
  pack: '2027-11',
  draw(piece) {
    const lobes = [
      '-8,-15 -24,-18 -36,-9 -37,6 -28,17 -14,17',
      '8,-15 24,-18 36,-9 37,6 28,17 14,17',
      '-3,-15 -15,-16 -25,-6 -25,9 -16,20 -3,17',
      '3,-15 15,-16 25,-6 25,9 16,20 3,17',
      '0,-16 9,-10 12,4 8,18 0,21.6 -8,18 -12,4 -9,-10',
    ];
    const outline = unite(...lobes.map(lobe => spline(lobe)));
    const ribs = mirror(
      unite(stroke('4,-14,0 10.6,-2,2.2 10.6,10,3 6,21,5'), stroke('14,-15,0 24,-6,2.2 25.6,7,3 20,19,5')),
    );
    const skin = soften(subtract(intersect(grow(outline, -1), move(outline, -1.6, -3)), ribs), 0.6);
    for (const [x, y, size, degrees, shade, fabric, light] of [
      [50, 80, 1, 0, 'rust', 'orange', 'yellow'],
      [48, 52, 0.78, -6, 'forest', 'sage', 'parch'],
      [51, 30, 0.57, 8, 'tan', 'parch', 'white'],
    ] as const) {
      const pose = { x, y, scale: size, turn: degrees };
      piece('pumpkin shade', shade, place(outline, pose));
      piece('pumpkin', fabric, place(skin, pose));
      piece(
        'highlight',
        light,
        place(
          unite(
            stroke('-2,-7,0 -5,2,4 -3.6,13,0'),
            stroke('-16,-8,0 -20,0,3.2 -19,10,0'),
            stroke('-27,-12,0 -32,-5,2.8 -32,4,0'),
          ),
          pose,
        ),
      );
    }
    piece('tendril', 'forest', limb('54,20,1.4 63,14 72,16 78,11,1.2 75,6 71,8 73,11'));
    piece('stem', 'bark', spline('46,23! 50,18 51,11 57,5! 61,9! 56,13 55.4,19 58,24! 52,24.6'));
    const onLeaf = (half: Region): Region => place(mirror(half), { x: 47, y: 18, turn: 98, scale: 0.68 });
    piece('leaf', 'forest', onLeaf(spline('-.1,1! 8,-3 15,3! 11,8! 16,19! 7,18! 5,25 -.1,31!')));
    piece('leaf veins', 'sage', onLeaf(unite(stroke('0,-5,2.2 0,14,1.8 0,27,0'), stroke('0,4,1.8 6,10,1.7 12,16,0'))));
  },
});
