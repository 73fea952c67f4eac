import {
  along,
  circle,
  defineMotif,
  leaf,
  limb,
  place,
  polygon,
  spiral,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Chameleon',
  tags: ['lizard', 'reptile', 'rainforest', 'madagascar', 'tropical', 'jungle', 'colorful'],
  sizeIn: 16,
  scenery: ['branch', 'leaf', 'leaf vein'],
  draw(piece) {
    piece('far foreleg', 'teal', limb('36,42,6 28,52,4! 24,61,3.4'));
    piece('far hind leg', 'teal', limb('62,44,7 56,52,4.4! 57,59,3.4'));
    for (const [x, y, degrees, length] of [
      [14, 64, 112, 24],
      [30, 63, 68, 22],
      [94, 55, -62, 21],
    ] as const) {
      piece('leaf', 'forest', leaf(x, y, degrees, length, 10));
      piece('leaf vein', 'lime', leaf(x, y, degrees, length - 4, 1.5));
    }
    piece('branch', 'bark', stroke('0,67,2.6 22,63,4 50,61,4.4 76,59,4.4 102,53,5'));
    piece(
      'crest',
      'orange',
      unite(
        stroke('34,20,3 46,12 60,11 74,18 83,32 86,44'),
        ...along('36,18 46,12 60,11 74,18 83,32 85.6,42', 13).map(({ x, y, degrees }) =>
          place(polygon('-2.8,1 0,-4.6 2.8,1'), { x, y, turn: degrees }),
        ),
      ),
    );
    const tail = spiral(73, 77, [16, 2], [-30, 560], [9, 2.4]);
    const body = piece(
      'body',
      'lime',
      unite(tail, spline('28,24 36,18 46,12 60,11 74,18 83,32 87,50 91,68! 83,72! 79,59 72,50 58,49 44,48 30,41')),
    );
    piece('belly', 'yellow', spline('28,38! 44,42 60,42 75,45 82,58 84,69! 60,62! 28,52!'), body);
    piece(
      'bands',
      'teal',
      unite(
        stroke('34,19,4 46,12,5 60,11 74,18 83,32 87,50,4 91,68,3'),
        tufts('41,14 52,11 64,12 75,19 82,31', 5, 82, 135, 26, 6.4, -2),
        tufts('86,45 89,60', 3, 155, 165, 8, 3.8),
      ),
      body,
    );
    piece('tail stripe', 'teal', spiral(73, 77, [19.4, 3.6], [-32, 540], [4, 1.4]), tail);
    piece(
      'foreleg',
      'sea',
      weld(unite(limb('41,38,7 46,49,4.8! 39,58,3.6'), limb('35,62,2.6 39,58,3.6! 42,63,2.6')), 0.4),
    );
    piece(
      'hind leg',
      'sea',
      weld(unite(limb('73,42,8.6 65,49,5.2! 70,56,3.6'), limb('66.6,61,2.6 70,56,3.6! 74,60,2.6')), 0.4),
    );
    piece('far foot', 'teal', limb('21,64,2.4 24.4,60,3.4! 27,64.4,2.4'));
    const head = piece('head', 'sea', spline('4,35 8,26 17,20 25,12 33,7! 36,16 36,28 33,39 25,45 15,42 7,39'));
    piece('throat', 'yellow', spline('3,36! 14,37.4 24,36.6 36,30! 36,48! 3,48!'), head);
    piece('casque', 'lime', spline('20,20! 26,14 31.6,10.6! 33,18 32,26! 28,21'));
    piece('mouth', 'forest', stroke('4,35.6,1 14,37.4,1.3 23,36.6,1.2 28,34,.4'), head);
    piece('eye turret', 'orange', circle(19, 28, 5.6));
    piece('eye', 'yellow', circle(18.2, 28, 3.4));
    piece('pupil', 'black', circle(17.8, 28, 1.9));
  },
});
