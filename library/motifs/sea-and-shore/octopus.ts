import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  limb,
  move,
  scallops,
  soften,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Octopus',
  tags: ['tentacles', 'ocean', 'reef', 'kraken', 'underwater', 'cephalopod', 'nautical', 'coral'],
  sizeIn: 18,
  draw(piece) {
    for (const line of [
      '44,44,8 30,41,6.4 20,32,5 21,21,3.8 16,13,2.8 9,15,2 10,20,1.2',
      '56,46,8 70,45,6.4 82,38,5 83,27,3.8 89,21,2.8 95,24,2 93,29,1.2',
      '47,50,8 38,64,6.6 27,73,5 16,73,3.8 10,80,2.6 14,86,1.8 18,83,1.2',
      '54,50,8 64,63,6.6 74,72,5 85,73,3.8 91,80,2.6 87,86,1.8 83,83,1.2',
    ]) {
      const arm = piece('far arm', 'wine', limb(line));
      piece('far arm light', 'red', soften(intersect(arm, move(arm, 0, -1.8)), 0.4));
    }
    const arms = [
      '44,48,9 32,55,7.4 18,56,6 7,50,4.4 4,41,3.2 9,37,2.2 12,41,1.3',
      '56,48,9 68,56,7.4 82,58,6 94,53,4.4 98,45,3.2 94,40,2.2 90,44,1.3',
      '47,50,9 45,66,8 39,80,6 38,91,4.4 31,97,3.2 25,93,2.2 28,88,1.3',
      '53,50,9 55,66,8 55,80,6.2 61,92,4.6 71,94,3.4 74,87,2.3 69,84,1.3',
    ];
    for (const [guide, count] of [
      ['33,58 18,59 5.4,51.6', 8],
      ['67,59 82,61 95.4,54.6', 8],
      ['45.6,73 42,81 40,92', 5],
      ['58.6,69 58.2,79.6 62.6,89.6', 6],
    ] as const)
      piece('row of suckers', 'gold', unite(scallops(guide, count, 1.75), stroke(guide.replace(' ', ',1.4 '))));
    const body = piece(
      'body',
      'scarlet',
      weld(
        unite(
          spline('41,47 40,38 41,30 38,19 43,7 56,2 68,7 71,18 66,28 60,34 60,46 51,55'),
          ...arms.map(line => limb(line)),
          circle(42, 38, 5),
          circle(58, 39, 5),
        ),
        1.2,
      ),
    );
    piece('head shadow', 'wine', spline('62,2! 68,13 65,23 57,30 47,31.6! 55,33 62,33! 76,22 72,6'), body);
    piece('head highlight', 'coral', spline('43,24! 42,16 47,8 57,5.6! 51,11 48,18! 46,18'));
    piece(
      'arm highlight',
      'coral',
      unite(
        stroke('49,47,3 41,48,2.6 31,53,2.4 18,54.4,2 8,49,0'),
        stroke('49,47,3 59,48.6,2.6 69,54.4,2.4 82,56.4,2 93,52,0'),
        stroke('48,47,3 44,62,2.6 38,79,0'),
        stroke('51,47,3 53.6,63,2.6 53.6,80,2 59,91,0'),
      ),
      body,
    );
    piece('freckle', 'pink', unite(circle(58, 13, 1.7), circle(55, 20, 1.3), circle(61, 19, 1)));
    piece('eye', 'yellow', unite(circle(42.4, 38, 3.3), circle(57.4, 39, 3.3)));
    piece('pupil', 'black', unite(ellipse(43, 38.3, 2.2, 1.7), ellipse(56.9, 39.3, 2.2, 1.7)));
  },
});
