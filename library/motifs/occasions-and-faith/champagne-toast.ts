import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  mirror,
  petal,
  place,
  rectangle,
  spline,
  star,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Champagne Toast',
  tags: ['champagne', 'toast', 'cheers', 'glasses', 'new year', 'wedding', 'anniversary', 'celebration', 'drink'],
  sizeIn: 14,
  draw(piece) {
    const bowl = mirror(spline('-.1,-1.4! 5,-1.1 8.8,0! 10.6,16 9,32 4,43 -.1,46!'));
    const flute = weld(unite(bowl, stroke('0,42,3.4 0,58,2.4 0,74,3'), ellipse(0, 75, 12, 3.2)), 3);
    for (const pose of [
      { x: 41.4, y: 22, turn: 15 },
      { x: 58.6, y: 22, turn: -15 },
    ]) {
      piece('glass', 'mist', place(flute, pose));
      const bubbles = place(
        unite(circle(2.6, 17, 2), circle(-0.4, 24, 1.6), circle(2.6, 30, 1.4), circle(0, 36, 1.2)),
        pose,
      );
      piece(
        'champagne',
        'gold',
        subtract(intersect(place(grow(bowl, -1.4), pose), rectangle(0, 32, 100, 60)), bubbles),
      );
      piece('glass shine', 'white', place(stroke('-5,3,0 -6.4,16,2.8 -4.4,33,0'), pose));
    }
    piece('sparkle', 'gold', unite(star(48, 11, 4, 10, 2.6), star(61, 7, 4, 5.6, 1.7)));
    const bow = mirror(
      unite(
        subtract(petal(0, 0, -18, 13, 8.4), petal(4, -1.3, -18, 6.4, 3)),
        stroke('0,0,2 5,6,3.2 7,14,0'),
        circle(0, 0, 2.4),
      ),
    );
    piece('bow', 'coral', mirror(place(bow, { x: 27.6, y: 73.4, turn: 15 }), 50));
  },
});
