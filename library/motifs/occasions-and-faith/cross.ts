import {
  circle,
  defineMotif,
  grow,
  leaf,
  mirror,
  place,
  radial,
  ring,
  spline,
  star,
  stretch,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Cross',
  tags: ['christian', 'easter', 'church', 'faith', 'lily', 'baptism', 'communion', 'religious', 'jesus', 'crucifix'],
  sizeIn: 14,
  draw(piece) {
    piece('halo', 'yellow', ring(0, 32, 19, 5));
    const arm = (length: number, degrees: number): Region =>
      place(
        mirror(
          spline(
            `-.1,0! 6.4,0! 6.4,${12 - length}! 7.6,${8 - length} 10,${5 - length}! 4.6,${3.4 - length} -.1,${-length}!`,
          ),
        ),
        { y: 32, turn: degrees },
      );
    const cross = piece('cross', 'purple', unite(arm(36, 0), arm(36, 90), arm(36, 270), arm(76, 180)));
    piece('inlay', 'yellow', grow(cross, -4.6));
    piece(
      'lily leaves',
      'moss',
      unite(
        circle(0, 78, 4),
        leaf(0, 78, -32, 34, 9, -2.4),
        leaf(0, 78, 22, 30, 8, -2),
        leaf(0, 78, 148, 34, 9, -2.4),
        leaf(0, 78, 202, 30, 8, -2),
      ),
    );
    const bloom = (shape: Region): Region => place(stretch(shape, 1, 0.92), { y: 78, turn: 20 });
    piece('outer petals', 'silver', bloom(radial(leaf(0, 0, 90, 17, 9, 1.4), 3)));
    piece('inner petals', 'white', bloom(unite(circle(0, 0, 4), radial(leaf(0, 0, -90, 17, 10, 1.4), 3))));
    piece('lily throat', 'moss', bloom(star(0, 0, 6, 8, 2.8)));
    piece('lily center', 'yellow', bloom(unite(circle(0, 0, 1), radial(circle(0, -1.7, 1.7), 3))));
  },
});
