import { along, circle, defineMotif, ellipse, polar, rim, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Giant Kelp',
  tags: ['seaweed', 'kelp forest', 'algae', 'ocean', 'underwater', 'sea plant', 'pacific', 'green'],
  sizeIn: 18,
  scenery: ['rock', 'rock light', 'bubble'],
  draw(piece) {
    const fronds = [
      ['46,96,1.6 37,84,3 25,76,8 22,62,8 13,52,6 13,38,0', 'forest', 'sage'],
      ['52,96,1.6 62,86,3 75,80,8 79,67,8 88,58,5.4 88,46,0', 'forest', 'sage'],
      ['49,96,2 48,74,3 54,56,10 48,38,10.4 55,20,8.4 52,8,5 58,-4,0', 'forest', 'moss'],
      ['48,96,2 43,78,2.6 35,62,9 37,46,9.4 28,31,8 30,19,5 24,8,0', 'moss', 'lime'],
      ['51,96,2 55,80,2.6 66,66,9 65,51,9.4 74,37,8 72,25,5 79,14,0', 'moss', 'lime'],
    ] as const;
    for (const [line, fabric, ribFabric] of fronds) {
      const stations = along(line, 17);
      const ruffles = stations
        .slice(5, 14)
        .map(({ x, y, degrees }, index) =>
          circle(...polar(x, y, 2.8, degrees + (index % 2 ? 90 : -90)), 3.4 - index * 0.12),
        );
      const blade = piece('blade', fabric, weld(unite(stroke(line), ...ruffles), 4));
      piece(
        'blade light',
        ribFabric,
        stroke(
          stations
            .slice(3, 16)
            .filter((_, index) => index % 2 === 0)
            .map(({ x, y, t }) => [x, y, 3.4 * Math.sin(t * 3.3)]),
        ),
        blade,
      );
      for (const { x, y, degrees } of stations.slice(4, 5)) piece('float', 'gold', ellipse(x, y, 4, 2.8, degrees));
    }
    const rock = piece('rock', 'steel', spline('30,105! 35,97 47,93 60,95.6 69,105!'));
    piece('rock light', 'slate', rim(rock, 2, 4));
    for (const [x, y, radius] of [
      [16, 27, 3],
      [12, 18, 2.2],
      [15, 10, 1.6],
      [86, 33, 2.6],
      [89, 25, 1.8],
    ] as const)
      piece('bubble', 'aqua', circle(x, y, radius));
  },
});
