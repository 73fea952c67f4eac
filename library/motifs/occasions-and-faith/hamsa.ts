import { circle, defineMotif, grow, leaf, limb, mirror, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Hamsa',
  tags: ['hand of fatima', 'hand of miriam', 'khamsa', 'amulet', 'protection', 'blessing', 'jewish', 'islamic', 'luck'],
  sizeIn: 14,
  draw(piece) {
    const hand = piece(
      'gold edge',
      'gold',
      mirror(
        spline('-.1,0! 5,2.4 8,10! 14,7 20,10.6 22.6,20 23,46! 27,41 34,38.6 43,42! 37,48 35,60 33,76 22,92 -.1,100!'),
      ),
    );
    piece('hand', 'indigo', grow(hand, -2));
    piece('finger', 'sea', unite(limb('0,9.6,9.6 0,41,10'), mirror(limb('14,16,8.6 14.4,43,9.4'))));
    const sprig = (x: number, top: number): Region =>
      unite(
        stroke(`${x},${top + 5},1.1 ${x},43`),
        leaf(x, top + 7, -90, 8, 3.4),
        ...[15, 23].map(drop => mirror(leaf(x, top + drop, -60, 7, 2.8), x)),
      );
    piece('finger sprig', 'cream', unite(sprig(0, 10), sprig(14.2, 16), sprig(-14.2, 16)));
    piece('thumb leaf', 'coral', mirror(stroke('36,43,0 30,48,4.6 28.6,58,0')));
    const almond = spline('-26,63! -13,54 0,51 13,54 26,63! 13,71.6 0,74.4 -13,71.6');
    piece('eyelid', 'gold', almond);
    piece('eye white', 'cream', grow(almond, -2.2));
    piece('iris', 'blue', circle(0, 62.7, 8.6));
    piece('inner iris', 'aqua', circle(0, 62.7, 5.8));
    piece('pupil', 'indigo', circle(0, 62.7, 3.4));
    piece('scroll', 'aqua', mirror(unite(stroke('0,94,1.4 13,90,2 23,81,2 28,69,0'), leaf(16, 88, -88, 13, 4.6, -1))));
    piece('outer lotus petals', 'magenta', mirror(leaf(0, 93, -46, 17, 7.4, 1)));
    piece('lotus petal', 'coral', leaf(0, 94, -90, 18, 8.6));
  },
});
