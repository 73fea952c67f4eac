import {
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  range,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Praying Mantis',
  tags: ['mantid', 'preying mantis', 'insect', 'bug', 'garden', 'green', 'twig', 'summer'],
  sizeIn: 16,
  scenery: ['twig', 'twig highlight', 'leaf'],
  draw(piece) {
    const twig = piece(
      'twig',
      'bark',
      unite(stroke('14,95,3 42,91,4 70,92,4.4 98,88,5'), stroke('30,92,2.4 20,86,1.8 14,84,1.4')),
    );
    piece('twig highlight', 'tan', rim(twig, 0, 1.4));
    piece('leaf', 'fern', leaf(17, 85, -156, 20, 9, 1));
    piece(
      'far leg',
      'forest',
      unite(
        limb('49,58,2.6 52,74,2! 47,90,1.3'),
        limb('54,60,2.6 72,72,2! 72,91,1.3'),
        limb('34,31,3.6 25,40,3.4! 13,28,4 10,26,2.4! 5,35,2 5,42,1'),
      ),
    );
    const abdomen = piece('abdomen', 'lime', spline('48,54! 64,57 82,64 94,66! 86,74 72,75 57,68 47,60!'));
    piece(
      'abdomen rings',
      'moss',
      unite(
        stroke('52,58,3 90,66,3'),
        ...range(5).map(index => stroke(`${61 + index * 6},${60 + index * 1.2},2.2 ${57 + index * 6.4},77,0.8`)),
      ),
      abdomen,
    );
    const wing = piece('wing', 'green', spline('46,50! 62,51 80,57 96,66! 80,67 62,64 48,58!'));
    piece('wing edge', 'forest', rim(wing, -0.4, 2));
    const thorax = piece('thorax', 'moss', limb('31,21,4.4 35,31,7 41,44,5 49,56,8'));
    piece('thorax shadow', 'forest', rim(thorax, -1.6, 0.8));
    piece(
      'walking leg',
      'moss',
      unite(limb('47,57,3.2 36,70,2.2! 39,89,1.5! 34,91,1.2'), limb('52,59,3.2 64,78,2.2! 84,87,1.5! 89,87,1.2')),
    );
    piece('spines', 'gold', unite(stroke('29,51,2 15,41,2'), tufts('27,51 16,43', 5, 118, 130, 6, 2)));
    const arm = piece(
      'folded foreleg',
      'lime',
      unite(
        limb('36,33,4.6 35,42,4.6 31,51,3.4'),
        limb('31,51,3.4 23,44,6 14,38,3.2'),
        limb('14,38,3 11,46,2.6 14,54,1.8 12,60,1'),
      ),
    );
    piece('foreleg shadow', 'moss', stroke('38,33,1 37,42,2.4 32,52,2'), arm);

    const onHead = (shape: Region): Region => place(shape, { x: 29, y: 16, turn: 14 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('antennae', 'bark', paired(stroke('0,-2,1 3,-11,0.9 9,-18,0.7')));
    piece('head', 'lime', paired(spline('-.1,-4.6! 8,-4.6 8,1 3.6,6 -.1,10!')));
    piece('jaws', 'moss', paired(spline('-.1,4! 3.2,4.4! -.1,10!')));
    piece('eye', 'forest', paired(spline('4.4,-5 8,-6.6 10.4,-3.6 8.6,0.6 5.4,2.4! 5,-1')));
    piece('eye glint', 'lime', paired(ellipse(7.8, -3.6, 0.8, 1.3, 24)));
  },
});
