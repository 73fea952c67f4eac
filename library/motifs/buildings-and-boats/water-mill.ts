import {
  band,
  cells,
  defineMotif,
  ellipse,
  move,
  polygon,
  puff,
  radial,
  range,
  rectangle,
  rim,
  ring,
  scallops,
  spline,
  stretch,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Water Mill',
  tags: ['gristmill', 'watermill', 'waterwheel', 'old mill', 'stream', 'creek', 'river', 'country', 'rustic'],
  sizeIn: 18,
  scenery: ['tree', 'sunlit leaves', 'bank', 'millpond', 'foam', 'ripple'],
  draw(piece) {
    const tree = piece('tree', 'forest', puff('7,64 4,42 11,29 22,27 26,62', 11, 5));
    piece('sunlit leaves', 'green', puff('1,44 6,28 17,24 15,33 8,40', 8, 3), tree);
    piece('bank', 'moss', spline('-2,76! 6,64 50,64 90,64 101,73! 80,82 40,86 12,84'));
    piece('millpond', 'blue', spline('44,78! 70,72 92,73 101,79! 90,83 94,87! 66,92 40,91 24,88! 38,84'));
    piece('chimney', 'char', unite(rectangle(62, 11, 6, 16), rectangle(61, 10, 8, 2.2)));
    piece('side wall', 'brown', polygon('46,38 86,40 86,74 46,80'));
    piece('side footing', 'char', polygon('46,62 86,60 86,75 46,80'));
    piece('roof', 'rust', polygon('31,14 73,20 90,43 48,42'));
    piece(
      'shingle rows',
      'brown',
      unite(stroke('38,23,1.6 72,26.6,.8'), stroke('42,30,1.6 70,32,.8'), stroke('46,36,1.6 82,38,.8')),
    );
    const gable = piece('gable wall', 'sand', polygon('15,76 15,40 31,15.6 48,40 48,80'));
    piece(
      'battens',
      'tan',
      unite(rim(gable, 0, 6), ...range(5).map(board => rectangle(19.6 + board * 5.7, 10, 0.9, 54))),
      gable,
    );
    const footing = piece('footing', 'char', polygon('14.6,61 48,62 48,80 14.6,76.4'));
    piece('stone', 'silver', unite(...cells('19,64 30,65 42,66 17,73 25,72 35,74 45,75', footing, 1.2, 1)));
    piece('gable trim', 'brown', stroke('12,43,2.4 31,14.6! 49.6,42.4'));
    for (const y of [29, 46]) {
      piece('window', 'yellow', rectangle(27.2, y + 0.2, 8, 9.6));
      piece(
        'window frame',
        'brown',
        unite(band(rectangle(27, y, 8.4, 10), 1.1), rectangle(30.8, y, 0.9, 10), rectangle(27, y + 4.5, 8, 0.9)),
      );
    }
    const wheel = (part: Region, x: number): Region => move(stretch(part, 0.8, 1), x, 64);
    piece('far wheel rim', 'bark', wheel(unite(ring(0, 0, 16, 6), radial(rectangle(16, -1, 5.4, 2), 16)), 72));
    piece(
      'waterwheel',
      'sand',
      wheel(unite(ring(0, 0, 18, 3.6), ring(0, 0, 10.4, 1.4), radial(stroke('0,0,2 17,3,2'), 8)), 68),
    );
    piece('axle', 'char', ellipse(68, 64, 2.4, 3));
    piece('falling water', 'sky', stroke('74,43,2.6 83,47,4.4 88.6,60,5.6 89,80,8'));
    piece('water glint', 'white', stroke('82,46,0 87.6,56,1.7 88.6,68,2 88,80,1.4'));
    piece('flume', 'tan', polygon('56,39.6 77,40.6 76,45 56,44'));
    piece('foam', 'white', unite(stroke('54,82,0 68,84,3 92,81,3'), scallops('66,83 80,82 93,79', 8, 2.6, 0.35, 3)));
    piece('ripple', 'sky', stroke('40,87,0 56,88,1.8 76,88.4,0'));
  },
});
