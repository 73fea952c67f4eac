import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  rectangle,
  ring,
  scallops,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A ring-handled rattle, tied with a bow.
export default defineMotif({
  title: 'Baby Rattle',
  tags: ['toy', 'nursery', 'baby shower', 'newborn', 'infant', 'teether', 'bow', 'baby boy', 'baby girl'],
  sizeIn: 10,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, 30);
    piece(
      'handle',
      'sea',
      tilted(
        weld(
          unite(
            stroke('0,16,9 0,32,6 0,46,8.6 0,56,6'),
            ring(0, 66, 11, 6),
            stroke('0,16,4 0,-24'),
            circle(0, -26, 4.4),
          ),
          2,
        ),
      ),
    );
    const ball = piece('ball shadow', 'gold', tilted(circle(0, 0, 25)));
    piece('ball', 'yellow', circle(-3.6, -3.6, 25), ball);
    piece(
      'band',
      'sea',
      tilted(
        subtract(
          unite(
            stroke('-28,-3,11 0,4 28,-3'),
            scallops('-27,2.6 0,9 27,2.6', 10, 3.2),
            scallops('-27,-7.6 0,-1 27,-7.6', 10, 3.2),
          ),
          star(0, 4.4, 5, 5.6, 2.8),
          star(-14.4, 2, 5, 4.6, 2.3),
          star(14.4, 2, 5, 4.6, 2.3),
        ),
      ),
      ball,
    );
    piece('top stripe', 'coral', tilted(stroke('-22,-20,3.4 0,-14 22,-20')), ball);
    piece(
      'ribbon ends',
      'coral',
      tilted(
        unite(
          spline('0,28! -10,36 -17,47! -11,46! -9,52! -5,40 2,31!'),
          spline('0,28! 10,35 19,43! 13,44! 13,50! 6,40 -2,31!'),
          mirror(ellipse(9, 29, 9, 4)),
        ),
      ),
    );
    piece(
      'bow',
      'pink',
      tilted(mirror(subtract(spline('-.1,27! 10,22.6 19,21.6 22,29 18,36.6 9,35 -.1,32!'), leaf(2, 29.4, 0, 13, 3.6)))),
    );
    piece('knot', 'coral', tilted(rectangle(-4, 25, 8, 9, 3)));
  },
});
