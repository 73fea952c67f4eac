import { defineMotif, grow, move, soften, spline, stroke, turn, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Conch Shell',
  tags: ['seashell', 'shell', 'queen conch', 'beach', 'tropical', 'caribbean', 'whelk', 'pink'],
  sizeIn: 12,
  draw(piece) {
    const lying = (shape: Region): Region => turn(shape, 14, 50, 50);
    for (const outline of [
      '-4,48! 10,41! 12,48 10,54!',
      '7,43! 10,36! 13,39 20,37! 21,58! 13,57 10,59! 7,53! 5.6,48',
      '17,38! 20,27! 24,31.6 33,30! 34,64! 25,63.6 21,68! 17,58! 15,48',
    ]) {
      const whorl = piece('whorl', 'tan', lying(spline(outline)));
      piece('whorl light', 'cream', move(grow(whorl, -1.4), -1, -1.6), grow(whorl, -1.1));
    }
    const shell = piece(
      'shell',
      'tan',
      lying(
        spline(
          '29,32! 32,24 33,12! 39,21 43,22 49,13! 53,23 66,29 82,39 104,47! 104,52! 80,60 50,72 34,76! 29,64! 26,48',
        ),
      ),
    );
    piece(
      'shell light',
      'cream',
      lying(spline('28,30! 33,10! 37,26! 46,31! 37,36! 45,42! 35,47! 41,54! 33,58! 36,76! 22,60')),
      grow(shell, -1.4),
    );
    for (const line of [
      '49,17,2 50,29,4 50,44,2.6 46,56,0',
      '60,24,3.4 61,35,3.4 58,48,2',
      '71,30,3 71,39,3 68,50,2',
      '82,37,2.6 80,50,2.4',
    ])
      piece('shell stripe', 'rust', lying(stroke(line)), shell);
    const lip = piece(
      'flared lip',
      'tan',
      lying(spline('105,51! 88,48 70,45.6 54,47 42,55 36,68 33,83! 43,82 51,86 60,83 69,82 76,75 84,71 89,63 97,58')),
    );
    piece('lip edge', 'cream', grow(lip, -1.3));
    piece('lip lining', 'pink', soften(grow(lip, -3.8), 1));
    piece('opening', 'coral', lying(spline('98,52! 70,48.6 55,50 45,57 41,71! 54,73 70,68 84,59')));
    piece('hollow', 'wine', lying(spline('94,51.6! 70,48.4 55,49.8 45,57 42,66! 52,59 68,55')));
  },
});
