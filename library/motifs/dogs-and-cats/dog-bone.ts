import {
  defineMotif,
  grow,
  intersect,
  leaf,
  mirror,
  move,
  rectangle,
  soften,
  spline,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Dog Bone',
  tags: ['treat', 'biscuit', 'chew', 'bow', 'gift', 'pet', 'canine'],
  sizeIn: 10,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, -22);
    const bone = piece(
      'bone shadow',
      'tan',
      tilted(
        mirror(
          spline('-.1,-8.6! 16,-9 27,-12 34,-19 43,-20 49,-13 48,-5 44,0! 48,5 49,13 43,20 34,19 27,12 16,9 -.1,8.6!'),
        ),
      ),
    );
    piece('bone', 'cream', soften(intersect(grow(bone, -1.3), move(bone, -1.6, -5)), 1.5));
    piece(
      'ribbon',
      'wine',
      tilted(
        unite(
          rectangle(-4, -9.6, 8, 19.2, 1),
          spline('-1,-4! -9,4 -17,17! -11,16! -9,22! -4,8 2,-2!'),
          spline('1,-4! 10,3 19,15! 13,14.6! 11,21! 5,8 -2,-2!'),
        ),
      ),
    );
    piece(
      'bow',
      'red',
      tilted(mirror(subtract(spline('-.1,-6! 8,-15 17,-19 21,-13 20,-4 12,-1 -.1,-2!'), leaf(4, -5, -32, 12, 3.4)))),
    );
    piece('knot', 'scarlet', tilted(rectangle(-4, -9, 8, 9.4, 3)));
  },
});
