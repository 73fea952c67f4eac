import {
  circle,
  defineMotif,
  feathers,
  grow,
  leaf,
  limb,
  mirror,
  scallops,
  spline,
  unite,
  type Region,
} from '../../src/kit';

// A lace-edged heart with a tulip growing inside it.
export default defineMotif({
  title: 'Folk Heart',
  tags: ['valentine', 'love', 'scandinavian', 'pennsylvania dutch', 'tulip', 'wedding', 'folk art', 'red'],
  sizeIn: 12,
  pack: '2027-02',
  draw(piece) {
    const edge = '0,-24 10,-37 25,-41 39,-33 44,-16 37,4 20,24 0,43';
    const heart = mirror(spline('-.1,-24! 10,-37 25,-41 39,-33 44,-16 37,4 20,24 -.1,43!'));
    piece('scalloped edge', 'wine', unite(heart, mirror(scallops(edge, 18, 4.8))));
    piece('heart', 'red', heart);
    piece('inner heart', 'parch', grow(heart, -4));
    piece(
      'vine',
      'forest',
      mirror(
        unite(
          limb('0,32,2.2 0,-2'),
          limb('0,22,1.8 10,8 21,-2 24,-12'),
          leaf(0, 28, -42, 17, 6),
          leaf(15, 3, -8, 15, 5.4, -1),
          leaf(15, 3, -92, 14, 5),
        ),
      ),
    );
    piece('tulip heart', 'gold', leaf(0, 0, -90, 21, 9));
    piece('tulip', 'red', mirror(spline('-.1,-4! 4,-11 11,-16! 9,-7 7,2 -.1,6!')));
    piece('tulip base', 'sea', leaf(0, 6, -90, 9, 5));
    const fan = (count: number, length: number, width: number): Region =>
      mirror(feathers('23.4,-12 24,-12 24.6,-12', count, -126, -48, length, width));
    piece('fan flower', 'sea', fan(5, 20, 6.6));
    piece('inner petals', 'gold', fan(3, 13, 5.6));
    piece('flower base', 'red', mirror(circle(24, -12, 3.6)));
  },
});
