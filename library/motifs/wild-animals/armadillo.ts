import {
  along,
  cells,
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  move,
  polygon,
  range,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Armadillo',
  tags: ['nine-banded', 'texas', 'armor', 'shell', 'southwest', 'western', 'desert', 'prairie', 'brown'],
  sizeIn: 16,
  draw(piece) {
    const foot = unite(limb('-2,-12,10 -1.6,-5,6 0,-1,4.4'), tufts('0,-2 0,0', 3, -2, 20, 7, 2, -0.5));
    piece('far leg', 'brown', unite(move(foot, 39, 59), move(foot, 72, 59)));
    const tailLine = '22,43,10 10,51,7 -2,55,4.4 -14,52,0.8';
    const tail = piece('tail', 'brown', stroke(tailLine));
    piece(
      'tail ring',
      'tan',
      unite(
        ...cells(
          along(tailLine, 7)
            .slice(1, -1)
            .map(({ x, y }) => [x, y]),
          grow(tail, 0.5),
          1.1,
          0.2,
        ),
      ),
    );
    piece('belly', 'cream', spline('24,44 74,36 78,46 66,53 46,55 28,52'));
    piece('near leg', 'bark', unite(move(foot, 27, 61), move(foot, 62, 61)));
    const shell = piece(
      'shell',
      'brown',
      spline('16,47! 17,32 26,18 42,11.6 58,13.6 71,22 78,32! 73,40 70,49! 56,50.6 42,51 28,50.6'),
    );
    const plates = grow(shell, -0.5);
    const hip = piece('hip shield', 'tan', intersect(plates, spline('37,8! 32,30 33,54! 8,54! 8,8!')));
    const shoulder = piece('shoulder shield', 'tan', intersect(plates, spline('65,10! 60.4,32 61,54! 84,54! 84,10!')));
    for (const index of range(6)) {
      piece(
        'band',
        index % 2 ? 'sand' : 'rust',
        move(stroke('40,8,3.6 35,30,3.6 35.8,54,3.6'), index * 4.55, 0),
        plates,
      );
    }
    piece(
      'hip scales',
      'sand',
      unite(spline('38,8! 34,28! 18,30! 20,14'), scallops('19,31 26,29.6 33,27', 4, 2.8)),
      hip,
    );
    piece('hip shadow', 'bark', unite(polygon('12,43 36,45 36,54 12,54'), scallops('17,42 25,44 33,44', 5, 2.5)), hip);
    piece(
      'shoulder scales',
      'sand',
      unite(polygon('60,10 80,20 78,30 60,25'), scallops('62,25 69,27 75,30', 4, 2.6)),
      shoulder,
    );
    piece(
      'shoulder shadow',
      'bark',
      unite(polygon('58,45 76,42 76,54 58,54'), scallops('61,44.6 67,44 72,42', 4, 2.3)),
      shoulder,
    );
    piece('far ear', 'brown', leaf(82, 32, -74, 16, 5.6));
    const head = piece('head', 'tan', spline('73,36 77,30 84,30 90,37 96,45 101,50 99,53 92,50 83,47.6 76,44'));
    piece('cheek', 'cream', spline('72,40! 82,43.6 92,47.6 100,53! 86,54 74,48'), head);
    piece(
      'head shield',
      'bark',
      unite(stroke('81,29,6 89,35,5 96,45,1'), scallops('82,32 87,35.6 91,40', 4, 1.9)),
      head,
    );
    piece('near ear', 'bark', leaf(78.6, 35, -102, 19, 7));
    piece('inner ear', 'coral', leaf(78.2, 32.6, -102, 13.6, 3.4));
    piece('nose', 'brown', ellipse(100, 51.4, 1.2, 1.9, 30));
    piece('eye', 'black', circle(85, 40.4, 1.8));
    piece('eye glint', 'white', circle(85.4, 39.8, 0.6));
  },
});
