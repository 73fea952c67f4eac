import { along, defineMotif, leaf, move, petal, spline, star, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Camel',
  tags: ['dromedary', 'hump', 'desert', 'caravan', 'egypt', 'sahara', 'nativity', 'wise men', 'christmas', 'tan'],
  sizeIn: 18,
  draw(piece) {
    const pad = spline('-1.2,-3! 1.2,-3! 2.4,-1.2 4.6,0 5.2,1.6! -2.2,1.6! -2.2,-0.4');
    piece(
      'far leg',
      'bark',
      weld(
        unite(
          stroke('52,50,10 50,65,5.4 49,76,3.4 48.8,79,4.4 48,82,2.8 45,94,2.6'),
          move(pad, 45, 96),
          stroke('22,46,13 27,61,8 25,72,3.8 24.4,76,4.2 26,81,2.8 30,94,2.6'),
          move(pad, 30.2, 96),
        ),
        0.8,
      ),
    );
    piece('tail', 'bark', unite(stroke('11,37,2.6 6,46,1.8 5,56,1.5'), leaf(5, 53, 94, 12, 3.4)));
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline(
            '9,42 14,32 23,26 30,16 38,13 46,18 53,29 61,35 68,39 73,35 74,24 75,14 80,9 87,9 92,11 98,12.6 99.6,16.6 97,20.6 91,20.6 85,22 84,33 80,46 71,53 62,55 52,59 38,57 26,51 14,52',
          ),
          stroke('57,46,13 58,62,7 61,75,3.8 62,79,5 62.6,83,3.1 65,95,2.8'),
          move(pad, 65.2, 97),
          stroke('17,42,16 17,57,10.6 12,70,4.6 9,76,4.8 8.6,81,3.2 7,95,2.8'),
          move(pad, 7, 97),
          leaf(79, 13, -146, 8, 3.6),
        ),
        0.8,
      ),
    );
    piece(
      'sunlit coat',
      'sand',
      unite(
        spline(
          '60,32! 70,30 72,6 100,6! 100.8,10.5 100,15! 91,14.6 84,16 80,20! 80.5,26.1 79,32! 77.6,30! 77.3,36.2 75,42! 73.6,40! 71.3,43.5 68,46! 67,43.6! 64,44.3 61,44! 61.5,50.1 60,56! 59.1,52.2 57,49! 55,52! 52,38',
        ),
        spline('8,34! 22,24! 22,42 18,56! 16.3,52.2 16,48! 14.1,50.2 13,53! 11,44'),
      ),
      body,
    );
    piece(
      'throat and belly',
      'bark',
      unite(
        spline(
          '97,21! 88,19 82,21! 82.9,27.5 81.6,34! 80.4,33! 79.7,39.3 77,45! 75.6,44! 72.8,47.6 69,50! 66.1,51 63,51! 63.3,55.6 62,60! 86,50',
        ),
        spline('24,44! 32,51 43,53 52,51! 54,62! 22,58!'),
      ),
      body,
    );
    const blanket = piece(
      'blanket border',
      'gold',
      unite(
        spline('21,27! 29.6,15.4 38,12.2 46.6,17.4 54,29! 51,45! 37,47 23,44!'),
        ...along('24.6,43 37,46 49.6,44', 5).map(({ x, y }) => petal(x, y - 1.6, 90, 9, 3.2)),
      ),
    );
    const cloth = piece('saddle blanket', 'red', spline('23.4,20! 38,8 51.6,20! 49,42.6! 37,44.4 25,41.8!'), blanket);
    piece('woven band', 'teal', stroke('20,31,10 37,34,10 56,31,10'), cloth);
    piece(
      'woven diamonds',
      'parch',
      unite(...along('30,33.2 37.2,34 44.4,33.4', 3).map(({ x, y }) => star(x, y, 2, 3.4, 4.4))),
    );
    piece(
      'halter',
      'red',
      unite(
        stroke('93,11.2,1.4 91.4,20.8,1.4'),
        stroke('92,17,1.2 84,17.6,1.2 78,11,1.2'),
        stroke('91.6,20,1 84,36,1 68,42,1 53,33,1'),
      ),
    );
    piece('eye', 'black', spline('84,12.8! 86.4,11.6 88.4,13.6! 86,14.4'));
    piece('nostril', 'brown', leaf(98.4, 15, -160, 3.6, 1.2));
    piece('mouth', 'brown', stroke('99,18,1 96,18.2,1 93.4,17.6,0.3'));
  },
});
