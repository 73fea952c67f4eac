import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  leaf,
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
      '46,46,9 31,45,6.6 19,39,5.2 16,28,4.2 20,19,3.2 16,11,2.4 9,12,1.7 9,17,1',
      '56,48,9 70,50,6.6 82,46,5.2 86,37,4 87,28,3 93,24,2.2 97,28,1.6 94,31,1',
      '47,54,9 40,67,6.6 29,75,5 18,76,4 10,82,3 12,90,2.2 18,90,1.6 18,86,1',
      '54,54,9 63,68,6.6 73,77,5 84,79,4 91,86,3 88,93,2 83,91,1',
    ]) {
      const arm = piece('far arm', 'wine', limb(line));
      piece('far arm light', 'red', soften(intersect(arm, move(arm, 0.6, -2)), 0.5));
    }
    const arms = [
      '44,50,10 32,58,7.6 18,61,6 7,55,4.6 4,46,3.4 9,41,2.4 13,45,1.7 11,48,1',
      '53,51,10 66,60,7.6 80,65,6 92,62,4.6 97,54,3.4 94,48,2.4 89,50,1.7 90,54,1',
      '45,52,10 41,66,8 43,78,6.4 40,90,4.8 31,95,3.6 24,90,2.6 27,84,1.8 31,86,1',
      '51,52,10 55,66,8 54,79,6.4 59,92,4.8 69,96,3.6 75,90,2.6 71,85,1.8 67,88,1',
    ];
    for (const [guide, count] of [
      ['33,61.4 26,64 17,64 8,59', 7],
      ['66,64.4 73,67 82,68 92,64.6', 7],
      ['38,70 39.6,77 38.6,86', 4],
      ['58.6,71 57.6,78 59.6,88', 4],
    ] as const)
      piece('row of suckers', 'gold', unite(scallops(guide, count, 1.8), stroke(guide.replace(' ', ',1.4 '))));
    const body = piece(
      'body',
      'scarlet',
      unite(
        weld(
          unite(
            spline('40,48 39,39 38,33 42,28 45,17 54,6 67,1.6 77,7 78,18 71,28 61,34 58,41 58,50 49,59'),
            intersect(unite(...arms.map(line => limb(line))), circle(49, 53, 23)),
          ),
          3.2,
        ),
        ...arms.map(line => limb(line)),
      ),
    );
    piece(
      'mantle shadow',
      'wine',
      spline('71,2! 74.6,12 71,21 64,25! 67,25! 59,30 55.6,37 56,44 61,53! 66,38 84,22 82,6'),
      body,
    );
    piece('mantle light', 'orange', spline('44,28! 48,16 56,7.6 68,4! 60,11 53,20'), body);
    piece(
      'arm light',
      'orange',
      unite(
        stroke('45,38,0 42,48,3 31,56.4,2.8 18,59.4,2.2 8,53.6,0'),
        stroke('46,40,0 54,50,3 67,58.4,2.8 80,63.4,2.2 92,60.6,0'),
        stroke('45,40,2 45,53,3 42.4,66,2.6 44.4,79,2 41,90,0'),
        stroke('45,40,2 50,54,3 53.4,66,2.6 52.6,79,2 57,91,0'),
      ),
      body,
    );
    piece('eyelid', 'wine', unite(leaf(46, 34, 8, 10, 6.4), ellipse(39.6, 33, 2.2, 3.2, 10)));
    piece('eye', 'yellow', unite(ellipse(50.6, 34.9, 2.9, 2.2, 8), ellipse(39.4, 33.2, 1.4, 2, 10)));
    piece('pupil', 'black', unite(ellipse(50.4, 34.8, 2.1, 1.2, 8), ellipse(39.3, 33.3, 1.2, 0.9, 8)));
  },
});
