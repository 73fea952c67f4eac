import { along, circle, defineMotif, leaf, mix, polar, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Sailfish',
  tags: ['marlin', 'swordfish', 'billfish', 'fish', 'fishing', 'florida', 'ocean', 'blue'],
  sizeIn: 20,
  draw(piece) {
    const ribs = along('69,33 54,34 40,41 29,54', 8).map(({ x, y, t }) => ({
      x,
      y,
      degrees: mix(-98, -158, t),
      length: 22 + 12 * Math.sin(t * 3) - t * 11,
    }));
    const edge = ribs.flatMap(({ x, y, degrees, length }) => [
      `${polar(x, y, length, degrees)}!`,
      `${polar(x - 3, y + 1, length - 2.6, degrees - 4)}`,
    ]);
    const sail = piece('sail', 'blue', spline(`73,34! ${edge.join(' ')} 27,62! 50,44!`));
    piece(
      'sail rib',
      'indigo',
      unite(
        ...ribs.map(({ x, y, degrees, length }) => leaf(x, y, degrees, length, 2.4)),
        stroke('69,33,3 54,34 40,41 29,54'),
      ),
      sail,
    );
    const tail = piece('tail fin', 'indigo', spline('22,71! 12,73 -1,82! 11,79.6 20,80! 26,86 33,97! 32,84 26,73!'));
    piece('tail highlight', 'blue', rim(tail, 0, 2.4));
    piece(
      'lower fin',
      'indigo',
      unite(spline('38,55! 41,61 39,69! 36,63 31,62!'), stroke('67,45,2.4 62,55,1.6 53,64,0')),
    );
    const body = piece(
      'body',
      'sea',
      spline(
        '114,24! 88,30 77,29.4 62,30.6 46,35.6 33,46 24,61 20.6,76! 25,77! 30,65 40,56 54,49.6 70,46 83,41 94,34.6! 83,36! 90,32.6!',
      ),
    );
    piece('belly', 'silver', spline('96,33! 82,37 68,39.6 52,44 37,53 25,71! 50,70 90,50'), body);
    piece('back', 'indigo', spline('116,24! 90,33! 80,32.4 64,35 48,39.6 35,49 26,63 22,78! 10,50 50,20'), body);
    for (const { x, y, degrees } of along('61,35 47,40 34,51', 5))
      piece('side bar', 'aqua', leaf(x, y, degrees - 80, 8, 1.7), body);
    piece('gill', 'steel', stroke('75,34,0 73.6,39,1.2 77,43.4,0'));
    piece('side fin', 'indigo', leaf(72, 41, 152, 15, 3.6, -1));
    piece('eye ring', 'white', circle(81, 34, 2));
    piece('eye', 'black', circle(81.2, 34, 1.2));
  },
});
