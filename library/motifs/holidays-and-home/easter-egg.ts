import {
  along,
  circle,
  defineMotif,
  ellipse,
  move,
  petal,
  place,
  radial,
  rim,
  scallops,
  spline,
  stretch,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

// A painted egg, banded and flowered, leaning in spring grass.
export default defineMotif({
  title: 'Easter Egg',
  tags: ['easter', 'spring', 'april', 'painted', 'decorated', 'pysanky', 'pastel', 'grass', 'holiday'],
  sizeIn: 10,
  scenery: ['back grass', 'grass', 'young grass'],
  draw(piece) {
    piece(
      'back grass',
      'forest',
      unite(ellipse(50, 93, 32, 4), tufts('22,93 50,93 78,93', 11, -122, -60, 28, 5.4, 1.4, 3)),
    );
    const onEgg = (shape: Region): Region => place(shape, { x: 51, y: 52, turn: 12 });
    const egg = piece(
      'egg',
      'aqua',
      onEgg(spline('0,-45 17,-37 29,-14 32,10 23,34 0,43 -23,34 -32,10 -29,-14 -17,-37')),
    );
    piece('egg shadow', 'sea', rim(egg, -5, -2));
    piece('painted tip', 'pink', onEgg(unite(ellipse(0, -44, 26, 11), scallops('-21,-37 0,-33 21,-37', 7, 4.2))), egg);
    piece(
      'lace',
      'white',
      onEgg(
        unite(
          stroke('-36,-3,22 0,3 36,-3'),
          scallops('-33,-14 0,-8.6 33,-14', 12, 3.7),
          scallops('-34,9 0,14.6 34,9', 12, 3.7),
        ),
      ),
      egg,
    );
    piece('band', 'plum', onEgg(stroke('-38,-3.6,21 0,3 38,-3.6')), egg);
    for (const y of [-20, 26]) {
      const points = along(`-32,${y - 5} 0,${y} 32,${y - 5}`, 13).map(
        (at, index) => `${at.x},${at.y + (index % 2 ? 2 : -2)},3!`,
      );
      piece('zigzag', 'yellow', onEgg(stroke(points.join(' '))), egg);
    }
    for (const [x, y, squash] of [
      [-20, 0.8, 0.8],
      [0, 3.2, 1],
      [20, 0.8, 0.8],
    ] as const) {
      piece(
        'flower',
        'pink',
        onEgg(move(stretch(unite(circle(0, 0, 3), radial(petal(0, 0, -90, 8.6, 6), 5)), squash, 1), x, y)),
      );
      piece('flower center', 'yellow', onEgg(circle(x, y, 2.4)));
    }
    piece('grass', 'moss', unite(ellipse(50, 95, 32, 3.6), tufts('22,95 50,96 78,95', 10, -135, -48, 16, 5, -1, 5)));
    piece(
      'young grass',
      'lime',
      unite(ellipse(50, 97, 22, 2.4), tufts('31,97 50,98 69,97', 7, -130, -52, 11, 4, 1, 8)),
    );
  },
});
