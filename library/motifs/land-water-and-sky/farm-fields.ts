import {
  circle,
  defineMotif,
  intersect,
  limb,
  mix,
  move,
  polygon,
  range,
  rim,
  scallops,
  spiral,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Farm Fields',
  tags: ['farmland', 'crops', 'furrows', 'patchwork', 'countryside', 'hay bales', 'harvest', 'landscape', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const far = piece('far pasture', 'sage', spline('0,24! 0,5! 22,1 50,6 78,2 100,4! 100,24!'));
    piece('far field', 'tan', polygon('16,-1 34,-1 52,22 8,22'), far);
    piece('far field', 'sand', polygon('68,-1 84,-1 76,22 46,22'), far);
    piece('far field', 'moss', polygon('83,-1 101,-1 101,22 75,22'), far);
    piece(
      'hedgerow',
      'forest',
      unite(scallops('3,11 12,9.6 22,10', 7, 2.2, 0.3, 2), scallops('66,12.6 76,10.6 87,10', 8, 2.1, 0.35, 5)),
    );
    const crop = piece('green field', 'lime', spline('0,36! 0,12! 20,10.6 42,14 62,20! 62,36!'));
    piece(
      'crop row',
      'green',
      unite(...range(4).map(row => stroke(`${10 + row * 9},9,1 ${2 + row * 11},18,2.6 ${row * 13 - 7},33,5`))),
      crop,
    );
    const wheat = piece('wheat field', 'yellow', spline('32,36! 40,25! 56,16 78,11.6 100,12! 100,40!'));
    piece(
      'mown swath',
      'gold',
      unite(
        stroke('50,22,0 74,16.6,2 101,16.6,2.6'),
        stroke('52,27,0 76,22.6,2.6 101,23,3.2'),
        stroke('68,30,0 84,29,2.6 101,30,3.6'),
      ),
      wheat,
    );
    for (const [x, y, size] of [
      [70, 20, 2.5],
      [86, 25, 3.4],
    ] as const) {
      piece('hay bale', 'bark', limb(`${x},${y},${size * 2} ${x + size},${y}`));
      piece('bale end', 'cream', circle(x, y, size));
      piece('bale coil', 'tan', spiral(x, y, [0.3, size - 0.7], [0, 480], [0.65, 0.7]));
    }
    piece('near hedge', 'forest', scallops('3.4,26 12,24.6 22,24', 6, 2.8, 0.2, 3));
    const headland = piece('grassy headland', 'moss', spline('0,56! 0,27! 30,24.6 62,28 100,35! 100,56!'));
    const soil = intersect(move(headland, 0, 2), headland);
    piece('plowed field', 'bark', soil);
    for (const row of range(7)) {
      const [top, foot] = [16 + row * 8, -24 + row * 24];
      const plants = stroke(`${top},25,.8 ${mix(top, foot, 0.48) + 3},37,4.4 ${foot},60,11`);
      piece('planted row', 'green', plants, soil);
      piece('row highlight', 'lime', rim(plants, row < 3 ? 2 : -2, 0.8), soil);
    }
  },
});
