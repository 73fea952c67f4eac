import { defineMotif, ellipse, polygon, puff, rectangle, spline, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Farmhouse',
  tags: ['house', 'home', 'porch', 'farm', 'country', 'homestead', 'rural', 'white', 'summer'],
  sizeIn: 18,
  scenery: ['trunk', 'shade tree', 'sunlit leaves', 'lawn', 'path', 'hedge'],
  draw(piece) {
    piece('trunk', 'bark', stroke('9,44,2.6 9,62,3 8.6,72,4.6'));
    const crown = piece('shade tree', 'forest', puff('3,44 3,30 12,20 23,24 26,42 14,48', 12, 4));
    piece('sunlit leaves', 'green', puff('1,34 3,24 13,18 18,24 10,29', 8, 3), crown);
    const lawn = piece('lawn', 'moss', spline('-4,76! 10,68 50,66 88,67 103,79! 82,81! 88,84! 46,86 4,83! 11,79!'));
    piece('path', 'sand', spline('37,76! 49,77! 47,82 39,89! 14,89! 31,82'), lawn);
    piece('chimney', 'red', unite(rectangle(32, 11, 5.4, 12), rectangle(31.2, 10, 7, 2)));
    // The windows are cut out of the walls, so one dark piece glazes them all.
    piece('window glass', 'indigo', polygon('22,35 70,33 78,23 88,37 88,68 68,72 22,70'));
    const upstairs = [25, 39.6, 55].flatMap(x => [rectangle(x, 37.4, 6.4, 3.6), rectangle(x, 42, 6.4, 3.6)]);
    const side = [
      '72,38 76,38.4 76,46.6 72,46.6',
      '82,39 85.6,39.4 85.6,46.8 82,46.8',
      '72,56 76,55.7 76,65 72,65.7',
      '82,55.2 85.6,55 85.6,63.4 82,64',
    ];
    piece(
      'gable wall',
      'mist',
      subtract(polygon('66,76 66,33 78,17 90,36 90,71'), ...side.map(polygon), ellipse(78.4, 29.6, 1.9, 2.4)),
    );
    piece('front wall', 'white', subtract(polygon('20,33 67,31 67,54 20,54'), ...upstairs));
    piece(
      'shutter',
      'forest',
      unite(...[25, 39.6, 55].flatMap(x => [rectangle(x - 2.6, 37.2, 2.2, 8.6), rectangle(x + 6.8, 37.2, 2.2, 8.6)])),
    );
    piece('porch wall', 'slate', polygon('20,53 67,53 67,75 20,72'));
    piece('porch window', 'yellow', unite(rectangle(23.6, 58, 7, 7), rectangle(53, 59, 7.4, 7.4)));
    piece('door', 'scarlet', rectangle(39.6, 58.6, 7, 15));
    piece('roof', 'red', polygon('28,19 78,14.4 67,34 16,35.4'));
    piece('gable eave', 'wine', stroke('66.6,33.4,2 78,15.4! 92,37'));
    piece('porch floor', 'bark', polygon('13,71 66,74.4 67,77.6 13,74.4'));
    const posts = [15, 35, 49, 64].map(x => stroke(`${x},55,1.7 ${x},${71 + x * 0.064}`));
    const balusters = [19, 23, 27, 31, 52.8, 56.5, 60.2].map(x =>
      stroke(`${x},${65 + x * 0.05},1 ${x},${70.6 + x * 0.064}`),
    );
    piece(
      'porch posts and rails',
      'white',
      unite(
        ...posts,
        ...balusters,
        stroke('14.2,55.6,2.4 64.8,57'),
        stroke('15,65.6,1.2 35,66.6'),
        stroke('49,67.4,1.2 64,68.2'),
      ),
    );
    piece('porch roof', 'red', polygon('20,48.6 67,48.6 66,56.6 11.6,55.2'));
    piece('steps', 'grey', polygon('36.4,73.4 48,74.2 48,76.4 49,76.6 49,79.4 34.4,78.4 34.4,75.8 36.4,75.6'));
    piece('hedge', 'forest', puff('69,77 72,72 82,70 91,67 93,72 80,76', 11, 2.6));
  },
});
