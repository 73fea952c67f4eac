import { circle, defineMotif, ellipse, feathers, leaf, limb, spline, stroke, tufts, unite } from '../../src/kit';

// Known by its hooked bill and bare white face, red, yellow and blue wing, and long trailing tail.
export default defineMotif({
  title: 'Scarlet Macaw',
  tags: ['macaw', 'parrot', 'tropical', 'rainforest', 'jungle', 'pirate', 'red', 'colorful', 'exotic'],
  sizeIn: 18,
  scenery: ['jungle leaf', 'young leaf', 'branch'],
  draw(piece) {
    piece('jungle leaf', 'forest', unite(leaf(22, 58, 128, 19, 8, 1.4), leaf(70, 54, -52, 16, 7, -1)));
    piece('young leaf', 'moss', leaf(22, 57, -150, 15, 6.6, 1));
    piece('branch', 'bark', limb('19,57,2 34,57,3 54,57,3.4 74,53.6,3.6'));
    piece('blue tail feathers', 'blue', unite(leaf(50, 52, 82, 36, 6), leaf(54, 52, 58, 35, 6, 1)));
    const tail = piece('long tail', 'red', unite(leaf(51, 50, 70, 55, 7.4, 2.4), leaf(51, 52, 77, 43, 5, 1.4)));
    piece('tail shadow', 'wine', leaf(53, 56, 70.6, 44, 2.2, 1.8), tail);
    piece('rump', 'aqua', unite(ellipse(52, 54, 4.6, 4), tufts('49,54 54,53', 3, 84, 62, 13, 4)));
    const body = piece(
      'body',
      'red',
      spline('27,6! 31,1.6 38,0.6 44,4.6 47,13 53,22 57,36 57,54! 48,55 39,51 32,42 29,31 31,22 28,16!'),
    );
    piece('breast shadow', 'wine', spline('31,41! 35,43! 35,37! 38,40! 39,28! 56,44! 56,58! 38,56'), body);
    piece('nape light', 'scarlet', spline('32,3.4! 38,2.2 43,6 45,15! 42.6,12! 42,16! 40.6,9 37,5'));
    piece(
      'foot',
      'char',
      unite(
        ...[38, 44.6].map(x =>
          unite(limb(`${x + 2},51,2.4 ${x},55,2`), feathers(`${x},53.6 ${x + 0.6},53.6`, 2, 106, 76, 6, 2.2)),
        ),
      ),
    );
    const wing = piece('wing', 'indigo', spline('38,27 43,19.6 51,20 58,31 62,47 65,67! 53,56 42,43'));
    piece(
      'flight feathers',
      'blue',
      unite(leaf(44, 39, 55, 25, 3.6, 0.6), leaf(50, 38, 63, 30, 3.8), leaf(56, 36, 74, 25, 3.6)),
      wing,
    );
    piece('green tips', 'moss', feathers('41,32 48,32 54,28', 4, 66, 70, 16, 4.8), wing);
    piece(
      'yellow band',
      'yellow',
      unite(ellipse(47, 31, 10, 5, -15), feathers('41,32 48,32 54,28', 4, 66, 70, 13, 5.2)),
      wing,
    );
    piece(
      'shoulder',
      'scarlet',
      unite(ellipse(46, 23, 11, 6, -10), feathers('39.6,26 46,26 52,23', 4, 72, 66, 9.6, 5)),
      wing,
    );
    piece('face', 'white', spline('27,7! 32,5 36.6,6.6 37,12 33.6,17 28,16!'));
    piece('lower bill', 'black', spline('23,13! 30,11.6! 31.6,17 28,19.6 24.6,18'));
    const bill = piece(
      'upper bill',
      'tan',
      spline('27.6,5! 22.6,6.6 19.6,12 20.4,17.6 23,21! 23.6,16 26,13.6 29.6,12.4! 29,8.6'),
    );
    piece('bill light', 'white', stroke('28,7.6,2.6 23.8,9.2,2.4 21.8,14.6,0'), bill);
    piece('eye', 'yellow', circle(33.2, 8.6, 1.7));
    piece('pupil', 'black', circle(33.1, 8.6, 1));
  },
});
