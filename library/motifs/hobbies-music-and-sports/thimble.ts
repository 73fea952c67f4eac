import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  scallops,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Dimpled silver with a scalloped gilt band, and a threaded needle. The dimples show the dark piece beneath.
export default defineMotif({
  title: 'Thimble',
  tags: ['sewing', 'quilting', 'notions', 'needle', 'thread', 'hand sewing', 'silver'],
  sizeIn: 10,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, -12);
    const cup = piece(
      'thimble',
      'steel',
      tilted(spline('-29,70! -25,36 -21,14 -12,3 0,.6 12,3 21,14 25,36 29,70! 0,78')),
    );
    const rows = [
      [12, 3, 8.4],
      [21, 4, 13.6],
      [30, 5, 17],
      [39, 4, 14.6],
    ] as const;
    const dimples = rows.flatMap(([y, count, reach]) =>
      along(`${-reach - 1},${y - 1} -1,${y + 1.4} ${reach - 1},${y - 1}`, count).map(({ x, y: down }) =>
        circle(x, down, 2.3),
      ),
    );
    piece(
      'dimpled side',
      'silver',
      tilted(subtract(spline('-30,60! -30,0! 6,0! 17,13 21,34 22,60!'), ...dimples)),
      grow(cup, -1.5),
    );
    const gilt = piece(
      'gilt band',
      'gold',
      tilted(unite(stroke('-30,54,14 0,59 30,54'), scallops('-26,48 0,52 26,48', 8, 4))),
      cup,
    );
    piece('heart', 'red', tilted(mirror(spline('-.1,56! 3.4,53.4 6.6,56.6 4.6,61.6 -.1,65.6!'))), gilt);
    piece('rim shade', 'steel', tilted(limb('-28,68,8 -15,72.4 0,74 15,72.4 28,68')));
    piece('rolled rim', 'silver', tilted(limb('-28,67.6,4.4 -15,72 0,73.4 13,72.4 24,69,2')));
    piece('rim shine', 'white', tilted(stroke('-26,67.6,0 -14,71.6,2.4 2,73,0')));
    piece(
      'needle',
      'steel',
      subtract(
        weld(unite(stroke('46,76,0 49,52,3.2 54,12,3.8'), ellipse(54.6, 6, 3.9, 8.4, 7)), 3),
        ellipse(54.6, 6, 1.6, 5.4, 7),
      ),
    );
    piece('thread', 'red', limb('55,6,2 65,8 70,22 62,40 62,56 66,70 56,83 36,84 20,82 8,87'));
    piece('thread end', 'red', limb('50.4,6,2 42,2 34,4 28,-1'));
  },
});
