import { along, circle, defineMotif, ellipse, feathers, leaf, limb, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Field Mouse',
  tags: ['mouse', 'mice', 'harvest mouse', 'wheat', 'meadow', 'woodland', 'nursery', 'harvest', 'fall', 'autumn'],
  sizeIn: 14,
  scenery: ['wheat leaf', 'wheat stalk', 'wheat ear', 'grain'],
  draw(piece) {
    piece('wheat leaf', 'moss', unite(leaf(43, 96, -38, 42, 5.4, -4), leaf(42, 100, -128, 22, 4, 2)));
    piece('wheat stalk', 'tan', stroke('41,104,2.6 47,78,2.4 58,52,2.2 69,33,2 73,27,1.8'));
    const grainLine = '69,33 76,22 83,13';
    piece(
      'wheat ear',
      'tan',
      unite(
        stroke('69,33,3 76,22,7 84,12,4'),
        tufts(grainLine, 4, -90, -74, 21, 2),
        tufts(grainLine, 4, -22, -30, 21, 2),
      ),
    );
    for (const { x, y, degrees } of along(grainLine, 4).reverse()) {
      piece('grain', 'yellow', leaf(x, y, degrees - 26, 12, 5));
      piece('grain', 'gold', leaf(x, y, degrees + 28, 12, 5));
    }
    piece('tail', 'bark', stroke('24,69,3.4 16,78,2.6 18,88,2.2 30,90,2 44,85,1.8 51,87,1.6 49,92,1.4 41,92,0.6'));
    piece('far paw', 'coral', unite(limb('52,45,3 59,45,2.4'), feathers('59,44.6 59,45.6', 3, -30, 40, 6, 1.8)));
    const body = piece('body', 'tan', spline('34,30 25,39 19,52 19,65 26,73 37,73 46,65 51,54 53,42 48,32'));
    piece(
      'back',
      'rust',
      spline(
        '38,28! 35.2,35.2 35,43! 33,40! 30.6,45.2 30,51! 28,48! 26.1,53.3 26,59! 24.4,57! 26,68 34,76! 12,74! 14,36',
      ),
      body,
    );
    piece('belly', 'parch', spline('46,36! 44,47 41,57! 42,64 38,76! 58,62! 58,36!'), body);
    piece(
      'hind foot',
      'coral',
      unite(limb('35,72,3.6 45,75,2.8'), feathers('45,74.4 44.6,75.6', 3, -20, 48, 6.6, 1.9)),
    );
    piece('haunch', 'tan', spline('26,63 30,57 37,56 42,61 41,68 35,74 28,71'));
    piece('haunch shadow', 'bark', stroke('30,57,0 37,56,2 42,61.6,2.4 40,69,2 34,74,0'));
    piece('near paw', 'coral', unite(limb('49,53,3 55,53.6,2.4'), feathers('54.6,53 54.6,54', 3, -30, 44, 6, 1.8)));
    piece('near arm', 'tan', spline('36,44! 43,46.6 51,51! 50.6,55! 43,54 38,51'));
    piece('arm shadow', 'bark', stroke('36,47,0 41,53,2 50,55,0.6'));
    piece('far ear', 'bark', ellipse(44, 15, 5.4, 7, 14));
    const head = piece('head', 'tan', spline('31,27 36,19.6 45,18 53,21.6 60,26 63,28.6 60,32.6 52,37.6 42,40 34,36'));
    piece('crown', 'rust', spline('30,32! 38,25 46,21.6 54,24.4 63,28.6! 56,16 32,14'), head);
    piece('cheek', 'parch', spline('64,29.6! 56,30 50,32 41,33! 43,35! 41.2,36.3 39,37! 46,43 60,38'), head);
    piece('near ear', 'bark', ellipse(33, 18.6, 7.4, 8.6, -25));
    piece('inner ear', 'pink', ellipse(33.6, 19.4, 4.8, 6.2, -25));
    piece('eye', 'black', ellipse(49, 26.6, 2.8, 2.6));
    piece('eye glint', 'white', circle(49.8, 25.7, 0.8));
    piece('nose', 'coral', circle(62.6, 28.6, 1.8));
  },
});
