import { defineMotif, grow, rim, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Conch Shell',
  tags: ['seashell', 'shell', 'queen conch', 'beach', 'tropical', 'caribbean', 'whelk', 'pink'],
  sizeIn: 12,
  draw(piece) {
    const lip = piece(
      'flared lip',
      'sand',
      spline('30,30! 29,17 31,3! 39,10 47,9 55,10.6 63,12 70,17 78,21 83,29 89,36 92,46 97,54 100,67! 80,62 50,48'),
    );
    piece('lip lining', 'pink', grow(lip, -2.2));
    piece('lip blush', 'coral', spline('33,28! 36,17! 46,18.6 62,21 77,33 88,48 96,64! 60,54'), lip);
    piece('opening', 'wine', spline('37,30! 50,27 65,34 79,49 96,65! 60,56'));
    for (const outline of [
      '0,28! 7,27.6 12,25! 17,30 14,38 8,38! 6,33',
      '11,30! 15,26 17,20.6! 21,24 27,26 24,42 18,45 11,47! 12,41 10,36',
      '20,29! 23,24 25,16! 30,22 38,25 34,50 26,53 17,57! 19.6,49 18,40',
    ]) {
      const whorl = piece('whorl', 'cream', spline(outline));
      piece('whorl shadow', 'tan', rim(whorl, 1.6, -6));
    }
    const shell = piece(
      'body whorl',
      'tan',
      spline(
        '29,31! 34,25.6 44,28 56,34 68,43 81,55 99,66! 94,69 82,66 66,66 54,67 46,68 38,75! 37,67 34,63 25,66! 28.6,58 27.6,46',
      ),
    );
    piece(
      'shell light',
      'cream',
      spline('31,31! 35,26 48,26 72,44 97,65! 78,60 58,59 40,66! 42,58! 29,61! 37,50! 28.6,47! 37,41!'),
      shell,
    );
    piece('shell shadow', 'bark', stroke('38,75,0 45,67,5 62,65,5 82,65.6,4 96,69,2'), shell);
    for (const line of [
      '38,31,0 56,39,2.6 72,50,2 84,59,0',
      '41,42,0 57,47,3 72,54.6,2 84,61,0',
      '43,53,0 57,54.6,2.8 70,58.6,2 82,63,0',
    ])
      piece('shell band', 'rust', stroke(line), shell);
  },
});
