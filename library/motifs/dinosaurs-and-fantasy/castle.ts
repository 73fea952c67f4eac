import {
  circle,
  defineMotif,
  intersect,
  mirror,
  mix,
  move,
  place,
  polygon,
  puff,
  range,
  rectangle,
  spline,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Castle',
  tags: ['fairy tale', 'palace', 'medieval', 'princess', 'towers', 'kingdom', 'fantasy', 'knight'],
  sizeIn: 18,
  scenery: ['bush'],
  draw(piece) {
    const doorway = (x: number, y: number, width: number, height: number): Region =>
      unite(circle(x, y + width / 2, width / 2), rectangle(x - width / 2, y + width / 2, width, height - width / 2));
    const battlements = (left: number, right: number, y: number, count: number): Region =>
      unite(...range(count).map(index => rectangle(mix(left, right - 3.4, index / (count - 1)), y - 3.2, 3.4, 4)));
    const tower = (
      x: number,
      eaves: number,
      base: number,
      half: number,
      spire: number,
      windows: readonly number[],
    ): void => {
      const peak = eaves - spire;
      const wall = piece(
        'tower shade',
        'slate',
        unite(
          rectangle(x - half, eaves, half * 2, base - eaves),
          polygon(
            `${x - half - 1.4},${eaves - 1} ${x + half + 1.4},${eaves - 1} ${x + half + 1.4},${eaves + 5} ${x},${eaves + 14} ${x - half - 1.4},${eaves + 5}`,
          ),
        ),
      );
      piece('tower', 'silver', intersect(move(wall, -half * 0.55, 0), rectangle(-10, eaves + 2.6, 120, 100)), wall);
      for (const y of windows) piece('window', 'indigo', doorway(x - 0.6, y, 3.4, 7));
      if (half > 5)
        piece(
          'pennant',
          'scarlet',
          place(unite(rectangle(-0.5, -7, 1, 10), spline('0,-7! 4,-6.8 7,-5.4 11,-6! 7,-3 3,-3 0,-2.4!')), {
            x,
            y: peak,
          }),
        );
      const roof = piece(
        'roof',
        half > 5 ? 'navy' : 'blue',
        place(
          mirror(spline(`-.1,${-spire}! ${half * 0.5},${-spire * 0.45} ${half + 3},0! ${half * 0.6},1.2 -.1,1.4!`)),
          { x, y: eaves },
        ),
      );
      if (half > 5)
        piece(
          'roof light',
          'blue',
          polygon(`${x},${peak} ${x - half * 0.3},${eaves + 3} ${x - 20},${eaves + 3}`),
          roof,
        );
    };
    tower(33, 41, 72, 4.4, 16, [47]);
    tower(67, 34, 72, 4.4, 17, [41]);
    tower(50, 25, 72, 7.4, 22, [34]);
    piece('curtain wall', 'grey', unite(rectangle(18, 66, 64, 31.6), battlements(22, 78, 66, 10)));
    tower(15, 58, 98, 7, 20, [70]);
    tower(85, 58, 98, 7, 20, [70]);
    const gatehouse = piece(
      'gatehouse shade',
      'slate',
      unite(polygon('35,55 65,55 65,61 63,64 63,99 37,99 37,64 35,61'), battlements(35, 65, 55, 5)),
    );
    piece(
      'gatehouse',
      'silver',
      subtract(
        gatehouse,
        rectangle(60.4, 61, 8, 40),
        ...[40, 45, 50, 55, 60].map(x => doorway(x, 58, 2.6, 4.4)),
        rectangle(39.4, 68, 5, 2, 0.6),
        rectangle(53, 66, 5, 2, 0.6),
      ),
    );
    piece('gate arch', 'indigo', doorway(49.4, 73, 18, 26));
    piece('gate', 'rust', subtract(doorway(49.4, 75.4, 13.4, 23.6), rectangle(48.9, 77, 1, 30)));
    piece(
      'bush',
      'fern',
      intersect(
        unite(puff('3,99 7,93 15,95 24,92 31,99', 11, 3), puff('68,99 75,94 84,95 92,91 97,99', 11, 3, 0.25, 3)),
        rectangle(-5, 80, 110, 20),
      ),
    );
  },
});
