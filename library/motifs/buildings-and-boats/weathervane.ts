import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  mirror,
  petal,
  polygon,
  rectangle,
  rim,
  spiral,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A copper rooster rides an arrow above the compass letters.
export default defineMotif({
  title: 'Weathervane',
  tags: ['weather vane', 'rooster', 'wind', 'barn', 'farmhouse', 'copper', 'country', 'compass'],
  sizeIn: 16,
  pack: '2027-08',
  draw(piece) {
    piece(
      'post',
      'char',
      unite(
        stroke('50,58,2.4 50,98,3'),
        spline('48,91! 52,91! 55,98 64,103! 36,103! 45,98'),
        limb('27,80,2 73,80'),
        mirror(spiral(56.4, 86, [6, 1.6], [180, 600], [1.7, 1.4]), 50),
      ),
    );
    piece('letter W', 'char', limb('12,74.6,2.3! 15.6,86! 19.6,77! 23.6,86! 27.4,74.6!'));
    piece('letter E', 'char', unite(limb('82,74.4,2.3! 74,74.4! 74,86! 82,86!'), limb('74,80,2.2 80,80')));
    piece(
      'arrow',
      'char',
      unite(
        limb('20,59,2.4 80,59'),
        spline('8,59! 24,52.6! 21.6,59 24,65.4!'),
        polygon('70,59 76,53 91,53 86,59 91,65 76,65'),
      ),
    );
    const ball = piece('ball', 'rust', circle(50, 69, 5));
    piece('ball shine', 'gold', circle(48.6, 67.6, 2.4), ball);
    piece('legs', 'char', unite(limb('46,46,2.6 44,58,1.8'), limb('52,46,2.6 53,52,2 50,58')));
    piece(
      'long tail feathers',
      'teal',
      unite(
        stroke('58,32,7 62,14,7 73,4,5.6 87,9,0'),
        stroke('59,35,7 70,22,6.6 82,21,5 90,32,0'),
        stroke('58,38,6 70,35,5 77,40,3.6 78,49,0'),
      ),
    );
    piece(
      'short tail feathers',
      'rust',
      unite(stroke('58,34,6 66,18,5.6 78,12,4.6 90,20,0'), stroke('58,37,6 70,28,5.4 80,31,4 84,42,0')),
    );
    piece(
      'comb and wattle',
      'red',
      unite(feathers('28,10 33,9', 4, -138, -34, 9, 4.2), ellipse(30.6, 9, 4, 2.4), petal(26.6, 14, 100, 9.6, 5)),
    );
    piece('beak', 'gold', polygon('27,10.6 19.6,13.6 27,15.6'));
    const body = piece(
      'body',
      'rust',
      spline('26,11 31,7.6 37,11 41,21 49,28 57,27 62,29 63,38 57,45 53,50! 49,48! 45,50! 41,45 31,39 26,30 27.6,19'),
    );
    piece('breast shade', 'brown', rim(body, 1, -2.8), rectangle(20, 30, 50, 24));
    piece('hackle', 'gold', spline('24,4! 42,4! 48,28! 42,26! 41,32! 36,27! 33,32! 31,26! 25,29!'), body);
    const wing = piece('wing', 'orange', spline('37,34 43,30.6 52,31.6 61,32! 57,36! 59,37! 53,40! 54,42! 44,41.6'));
    piece('wing feather', 'brown', leaf(42, 35.4, 4, 13, 1.7, 1), wing);
    piece('eye', 'brown', circle(30.4, 12.6, 1.3));
  },
});
