import { defineMotif, ellipse, grow, limb, rim, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Hermit Crab',
  tags: ['crab', 'shell', 'beach', 'tide pool', 'claws', 'seaside', 'crustacean', 'summer'],
  sizeIn: 14,
  draw(piece) {
    for (const line of ['34,62,4 20,62,3.6! 11,70,2.8! 9,80,0', '52,64,4.4 66,69,4! 73,77,3! 73,86,0'])
      piece('far leg', 'wine', stroke(line));
    for (const outline of [
      '84,18! 98,13! 93,28!',
      '73,18 82,14.6 90,21 93,32 87,38',
      '58,18 70,14 81,23 87,38 82,49 70,44',
    ]) {
      const whorl = piece('whorl', 'aqua', spline(outline));
      piece('whorl shadow', 'sea', rim(whorl, -1, -6));
      piece('whorl stripe', 'cream', rim(whorl, -2, 1.6));
    }
    const shell = piece('shell', 'aqua', spline('30,42 35,26 49,17 63,20 74,34 78,51 71,64 56,68 38,60'));
    piece('shell shadow', 'sea', unite(rim(shell, -4, -7), tufts('74,48 70,60 60,66', 4, -125, -110, 14, 5)), shell);
    for (const line of ['43,18,3 57,26,4 67,42,4 68,62,0', '34,26,2.4 47,30,3 57,42,0'])
      piece('shell stripe', 'cream', stroke(line), shell);
    const lip = piece('shell lip', 'cream', ellipse(44, 53, 19.6, 14, 42));
    piece('opening', 'brown', grow(lip, -2.6));
    piece(
      'feelers',
      'rust',
      unite(stroke('30,52,1.4 17,45,1.1 7,34,1 5,25,.8'), stroke('30,53,1.4 15,51,1.1 2,45,.8')),
    );
    piece('eye stalk', 'orange', unite(limb('30,50,2.6 25,41,1.8'), limb('35,49,2.6 32,39,1.8')));
    const body = piece('body', 'scarlet', spline('25,54 30,46.6 40,46 50,54 53,64 42,67 30,63'));
    piece('body highlight', 'coral', rim(body, 1, 4));
    for (const line of ['47,60,5.4 59,66,4.8! 63,77,3.6! 59,89,0', '43,62,5.4 51,71,4.8! 52,81,3.6! 46,90,0']) {
      const leg = piece('near leg', 'rust', stroke(line));
      piece('leg highlight', 'orange', rim(leg, -2.2, 1));
    }
    piece('arm', 'wine', limb('37,61,6 40,69,6.4'));
    piece('pincer', 'red', spline('30,80! 26,87 17,90! 22,84 23,78!'));
    const claw = piece('big claw', 'scarlet', spline('41,70 35,64.6 25,66 17,74 14,85! 20,80 25,79 30,83 38,79'));
    piece('claw highlight', 'coral', stroke('37,69,0 29,69,3.6 21,74,2.6 17,80,0'), claw);
    piece('eye', 'black', unite(ellipse(24.4, 40, 1.5, 2.2, -28), ellipse(31.6, 38, 1.5, 2.2, -16)));
  },
});
