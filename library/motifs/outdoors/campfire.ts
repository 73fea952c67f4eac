import {
  defineMotif,
  ellipse,
  leaf,
  place,
  spiral,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// Three layers of flame over a pair of crossed logs.
export default defineMotif({
  title: 'Campfire',
  tags: ['fire', 'camping', 'bonfire', 'flames', 'logs', 'camp', 'summer', 'scouts'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'outer flame',
      'red',
      spline(
        '50,82 28,76 18,61 20,46 17,35! 26,41 30,49! 31,35 39,23 47,13 46,0! 59,11 64,24 63,35! 69,29 71,19! 79,32 78,46 76,52! 82,49 85,43! 86,59 77,75',
      ),
    );
    piece(
      'middle flame',
      'orange',
      spline(
        '50,81 34,76 26,65 25,54! 31,59 36,60! 37,44 44,32 52,20! 56,33 56,43 59,50! 66,45 71,37! 71,50 69,61! 78,58! 73,72 63,79',
      ),
    );
    piece('inner flame', 'yellow', spline('50,82 39,77 35,66! 42,68! 43,56 50,41! 53,54 58,63! 64,56! 65,69 60,78'));
    for (const [name, pose] of [
      ['back', { x: 50, y: 83, turn: -17, flip: true }],
      ['front', { x: 52, y: 84, turn: 17 }],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece(
        `${name} log`,
        name === 'back' ? 'brown' : 'bark',
        posed(spline('-36,-6! -10,-6.4 10,-7! 15,-12! 20,-10.6! 18,-7.4! 36,-8.6! 42.6,0 36,8.6! 0,7 -36,6! -39.6,0')),
      );
      piece(
        `${name} log end`,
        'yellow',
        posed(
          subtract(ellipse(35.6, 0, 5.8, 7.2), stretch(spiral(35.6, 0, [0.8, 5], [0, 480], [1.4, 1.5]), 0.8, 1, 35.6)),
        ),
      );
    }
    piece(
      'bark line',
      'brown',
      place(unite(stroke('-33,3,0 -5,4,3.4 27,5,0'), stroke('-14,3.4,1.4 2,-1,2 24,-2.6,0')), {
        x: 52,
        y: 84,
        turn: 17,
      }),
    );
    piece('spark', 'orange', unite(leaf(28, 28, -100, 14, 5, -1), leaf(69, 13, -84, 10, 4, 1)));
  },
});
