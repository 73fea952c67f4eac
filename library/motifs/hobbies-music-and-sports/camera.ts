import {
  circle,
  defineMotif,
  grow,
  move,
  polygon,
  rectangle,
  ring,
  soften,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A rangefinder with a leather wrap. Its windows and lens rings are holes over the dark body.
export default defineMotif({
  title: 'Vintage Camera',
  tags: ['photography', 'photo', 'photographer', 'lens', 'film', 'travel', 'retro'],
  sizeIn: 11,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, -10);
    const front = weld(unite(rectangle(0, 14, 92, 56, 9), soften(polygon('28,18 35,2 59,2 66,18'), 3)), 2);
    piece(
      'body',
      'char',
      tilted(
        unite(
          weld(unite(grow(front, 1), move(front, 4, -2), move(front, 8, -4)), 3),
          rectangle(11, 4, 13, 10, 2),
          rectangle(77, 3, 15, 10, 2),
        ),
      ),
    );
    piece(
      'metal front',
      'silver',
      tilted(subtract(front, rectangle(71, 18.6, 14, 8, 2), circle(14, 22.6, 3.4), rectangle(40, 6.6, 14, 6.4, 1.6))),
    );
    piece('leather wrap', 'teal', tilted(polygon('-.6,31 92,31 100,27 100,58 92,62.6 -.6,62.6')));
    piece('lens barrel', 'char', tilted(weld(unite(circle(49, 43, 23.6), circle(43, 46, 23.6)), 8)));
    piece('lens ring', 'silver', tilted(ring(43, 46, 19.4, 3.6)));
    const glass = piece('glass', 'blue', tilted(subtract(circle(43, 46, 14.6), circle(43.6, 45, 6.6))));
    piece(
      'glint',
      'white',
      tilted(unite(stroke('32,47,0 35,38.6,4 44,34.6,0'), circle(50, 53.6, 2.2))),
      grow(glass, 3),
    );
    piece('top shine', 'white', tilted(stroke('3,28,0 5,18.6,2.2 14,16.4,1.8 28,16.6,0')));
  },
});
