import { circle, defineMotif, ellipse, petal, puff, stretch, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Daisy Head',
  tags: ['bloom', 'flower', 'daisy', 'flower head', 'white', 'marguerite', 'spring', 'summer'],
  sizeIn: 6,
  draw(piece) {
    const rays = (offset: number, width: number, lengths: number[]): Region =>
      turn(
        stretch(
          unite(
            circle(0, 0, 15),
            ...lengths.map((length, index) =>
              petal(0, 0, offset + (index * 360) / lengths.length, length, width, index % 3 ? 1.4 : -1.2),
            ),
          ),
          1,
          0.9,
        ),
        -18,
      );
    piece('back petals', 'mist', rays(0, 13, [50, 49, 51, 50, 48, 49, 47, 46, 45, 46, 45, 47, 48, 49]));
    piece('middle petals', 'white', rays(13, 11.6, [50, 52, 51, 48, 46, 46, 49]));
    piece('front petals', 'white', rays(38.6, 12, [52, 53, 50, 47, 46, 48, 51]));
    const eye = piece('eye', 'orange', puff('-13,2 -6,-10 6,-12 13,-3 7,9 -5,11', 14, 3, 0.1));
    piece('eye light', 'yellow', ellipse(-2, -3, 13, 11, -18), eye);
  },
});
