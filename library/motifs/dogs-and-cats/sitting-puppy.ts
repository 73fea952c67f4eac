import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Sitting Puppy',
  tags: ['dog', 'pup', 'mutt', 'pet', 'floppy ears', 'nursery', 'baby'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'haunches and tail',
      'tan',
      weld(
        unite(
          spline('48,58 64,63 73,74 73,86! 79,90 77,95 62,95 48,91 34,95 21,95 19,90 25,86! 25,74 33,63'),
          stroke('70,82,8 81,76,6.6 86,66,4.6 84,56,1'),
        ),
        1,
      ),
    );
    piece(
      'chest and front legs',
      'cream',
      spline(
        '35,46! 62,46! 65,62 62,78 61,90! 64,95 61,99 53,99 50.6,95 51,84 49,76! 47,84 47.4,95 45,99 37,99 34,95 37,90! 36,78 33,62',
      ),
    );
    piece('bandana', 'red', spline('32,48! 65,47! 66,54! 58,63 49,69! 39,63 31.6,55!'));

    const onHead = (shape: Region): Region => place(shape, { x: 48, y: 30, turn: -11 });
    const paired = (half: Region): Region => onHead(mirror(half));
    // The eyes, nose and smile are holes in the head, over one dark piece.
    piece('eyes and nose', 'brown', paired(spline('-.1,-8! 14,-7 16,6 11,19 -.1,21!')));
    const features = unite(
      ellipse(9, -0.6, 3.7, 4),
      spline('-.1,7! 3.6,7.2 5,9.4 3.4,12.4 -.1,14!'),
      stroke('0,13,1.3 0,16.4,1.3! 4,18,1.3 8.6,15.6,1.2'),
    );
    piece(
      'head',
      'cream',
      paired(subtract(spline('-.1,-21! 10,-19.6 17,-13 20,-1 19,10 13,19 7,23 -.1,24!'), features)),
    );
    piece(
      'eye patch',
      'tan',
      onHead(subtract(spline('3,-2 5,-11 11,-18 16,-14 19.6,-2 17,6 9,6.6'), ellipse(9, -0.6, 3.7, 4))),
    );
    piece('eye glint', 'cream', onHead(unite(circle(-10, -2, 1.2), circle(8, -2, 1.2))));
    piece('ear', 'bark', paired(spline('10,-20! 20,-19 28,-10 31,2 27,12 21,11 17.6,1 16,-11')));
  },
});
