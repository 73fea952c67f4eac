import {
  circle,
  defineMotif,
  grow,
  intersect,
  mix,
  polar,
  range,
  soften,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Chambered Nautilus',
  tags: ['seashell', 'shell', 'spiral', 'beach', 'fibonacci', 'ocean', 'coastal', 'pearl'],
  sizeIn: 12,
  draw(piece) {
    // The shell widens about threefold with each turn.
    const reach = (degrees: number): number => 56 * 3 ** (degrees / 360);
    const onWall = (degrees: number, share = 1): [number, number] => polar(0, 0, reach(degrees) * share, degrees + 20);
    const wall = (from: number, to: number, share = 1): string =>
      range(13)
        .map(step => `${onWall(mix(from, to, step / 12), share)}${step % 12 ? '' : '!'}`)
        .join(' ');
    const chamber = (from: number, to: number): Region =>
      spline(`${wall(from, to)} ${onWall(to - 13, 0.66)} ${wall(to, from, 1 / 3)} ${onWall(from - 13, 0.66)}`);
    const shell = piece(
      'shell',
      'rust',
      weld(unite(circle(0, 0, 6), ...range(8).map(index => grow(chamber(-90 * index - 90, -90 * index), 3.4))), 1),
    );
    const pearl = piece('pearl wall', 'cream', grow(shell, -2.4));
    const mouth = piece('living chamber', 'orange', grow(chamber(-66, 0), -0.8));
    piece(
      'tiger stripe',
      'brown',
      unite(
        ...[-55, -40, -25, -10].map(degrees =>
          stroke(
            `${onWall(degrees, 1.02)},7 ${onWall(degrees - 7, 0.82)},5 ${onWall(degrees - 8, 0.62)},3 ${onWall(degrees - 6, 0.42)},0`,
          ),
        ),
      ),
      mouth,
    );
    const fabrics = [
      'aqua',
      'aqua',
      'aqua',
      'aqua',
      'sea',
      'sea',
      'sea',
      'sea',
      'sea',
      'blue',
      'blue',
      'blue',
      'blue',
      'indigo',
      'indigo',
      'indigo',
      'indigo',
      'indigo',
    ] as const;
    const wallAt = (index: number): number => -66 - index * 20 - index ** 2 * 0.55;
    fabrics.forEach((fabric, index) => {
      const hollow = piece(
        'chamber',
        fabric,
        soften(grow(chamber(wallAt(index + 1), wallAt(index)), -0.7), 0.5),
        pearl,
      );
      if (index < 9)
        piece('chamber shade', index < 4 ? 'sea' : 'aqua', soften(intersect(hollow, turn(hollow, -11)), 0.6));
    });
    piece('center', 'indigo', circle(0.6, 0, 3));
  },
});
