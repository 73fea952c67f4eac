import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  polar,
  rim,
  stroke,
  subtract,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Tiger Lily',
  tags: ['orange', 'lilium', 'spotted', 'daylily', 'summer', 'garden', 'wildflower', 'stargazer'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'stem',
      'forest',
      weld(unite(stroke('42,44,2.4 50,76,2.4 50,110,2.8'), stroke('50,86,2 70,68,1.8 84,46,1.7')), 0.8),
    );
    for (const [x, y, bearing, length, bend] of [
      [50, 106, -152, 38, 4],
      [50, 102, -26, 38, -4],
      [50, 90, -160, 28, 3],
    ] as const) {
      const blade = piece('leaf', 'forest', leaf(x, y, bearing, length, 7, bend));
      piece('leaf light', 'moss', rim(blade, 0, 3.2));
    }
    const bud = piece('bud', 'orange', limb('84,47,3 88,35,7.4 90,23,2.6'));
    piece('bud base', 'moss', unite(circle(84, 47, 4), tufts('83,46 85,47', 2, -82, -62, 15, 3.4)), bud);

    const tepals = [
      ['scarlet', '42,38,4 29,26,13 19,17,9 11,17,4 9,23,0'],
      ['scarlet', '42,38,4 56,28,13 67,20,9 75,21,4 76,27,0'],
      ['scarlet', '42,38,4 42,55,13 40,68,9 35,74,4 30,72,0'],
      ['orange', '42,38,4 42,21,16 44,9,10 49,3,4 55,4,0'],
      ['orange', '42,38,4 26,44,16 14,51,10 10,58,4 13,64,0'],
      ['orange', '42,38,4 57,46,16 67,54,10 69,62,4 65,67,0'],
    ] as const;
    // The spots are holes, so that one dark piece makes them all.
    piece(
      'spot backing',
      'brown',
      unite(...tepals.map(([, line]) => intersect(grow(stroke(line), -1), circle(42, 38, 31))), circle(42, 38, 6)),
    );
    for (const [fabric, line] of tepals) {
      const spots = along(line, 12)
        .slice(4, 8)
        .map(({ x, y, degrees }, index) =>
          circle(...polar(x, y, 3.6 - index * 0.7, degrees + (index % 2 ? 90 : -90)), 1.15 - index * 0.08),
        );
      piece('petal', fabric, subtract(stroke(line), ...spots));
    }
    piece(
      'throat',
      'yellow',
      unite(circle(42, 38, 4), ...[-137, -90, -36, 28, 90, 160].map(bearing => leaf(42, 38, bearing, 19, 4.6))),
    );
    const anthers = [
      [-160, 16],
      [-112, 18],
      [-62, 18],
      [-8, 18],
      [56, 16],
      [124, 16],
    ] as const;
    piece(
      'stamens',
      'lime',
      unite(
        circle(42, 38, 2.6),
        ...anthers.map(([bearing, reach]) =>
          stroke(`42,38,1.2 ${polar(42, 38, reach / 2, bearing - 8)} ${polar(42, 38, reach, bearing)}`),
        ),
      ),
    );
    for (const [bearing, reach] of anthers)
      piece('anther', 'wine', ellipse(...polar(42, 38, reach, bearing), 3, 1.2, bearing + 75));
  },
});
