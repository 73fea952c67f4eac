import { defineMotif, ellipse, mirror, move, place, rim, spline, stroke, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Red Crab',
  tags: ['beach', 'claws', 'shellfish', 'crustacean', 'seaside', 'tide pool', 'summer', 'cancer'],
  sizeIn: 14,
  draw(piece) {
    for (const [outline, light] of [
      ['20,47,5 29,44.6,7.4 39,43,4.4! 46.6,51,4.2! 48.6,57,3 48,64,0', '24,45,0 31,43,3 39,42.2,2! 46.6,50,0'],
      ['20,52,5 29,53,7.4 37.6,54,4.4! 42.6,64,4.2! 42.6,70,3 40,76,0', '24,51.6,0 31,52,3 38,53.4,2! 43,63,0'],
      ['17,56,5 24.6,60,7 31.6,64,4.4! 33.6,73,4! 32,79,2.8 28,84,0', '21,57,0 27,60,3 32.2,63.6,2! 34.2,73,0'],
      ['11,60,5 16.6,65.6,6.6 22,71,4.2! 21,79,3.8! 18,83.6,2.8 13,87,0', '15,63,0 19,66.6,2.8 22.8,71,1.8! 21.6,79,0'],
    ] as const) {
      const legs = piece('leg', 'red', mirror(stroke(outline)));
      piece('leg light', 'orange', mirror(stroke(light)), legs);
    }
    for (const pose of [{ turn: -3 }, { flip: true, turn: -6, scale: 0.92 }]) {
      const posed = (shape: Region): Region => place(move(shape, 0, -44), { ...pose, y: 44 });
      piece('arm', 'red', posed(spline('17,40! 26,35 31,31 31,25! 39,24! 40,29 42,32! 38.6,34 31,40 20,46!')));
      piece('pincer', 'wine', posed(spline('29,25! 19,23.6 11,16! 17,18.4! 19,17! 21,18.8! 23,17! 29,17!')));
      const claw = piece(
        'claw',
        'scarlet',
        posed(spline('37,29 41,21 37,11 27,5.4 18,5.6 10,10.6! 17,10! 19,12! 21,10.8! 24,14 25,22 30,28')),
      );
      piece('claw light', 'coral', posed(stroke('37.6,25,0 36,16,4.2 27,8.6,2.6 17,7.8,0')), claw);
    }
    piece('eye', 'black', mirror(ellipse(6.9, 32.4, 1.5, 2, 10)));
    const shell = piece(
      'shell',
      'red',
      mirror(
        spline(
          '-.1,30.4! 2,32! 4,30.8! 6.6,33.6 10,31.6! 11.6,33.6! 15.6,32.8! 16.6,35.4! 21,35! 21.4,38! 25.6,38.6! 25.2,41.4! 31,45! 25,49 19,59 10,65 -.1,66!',
        ),
      ),
    );
    piece('shell shadow', 'wine', rim(shell, -1, -3.6));
    piece('shell dome', 'scarlet', mirror(spline('-.1,35! 10,35.6 19,39 25,44.6! 19,49 14,56 7,59.4 -.1,60!')));
    piece(
      'shell light',
      'orange',
      spline('-23,44! -16,38.6 -4,36.4 9,37 19,41! 8,40.6! 12,44! -2,44.6! 1,49! -9,49! -10,55! -17,49'),
    );
  },
});
