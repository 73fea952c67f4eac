import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  intersect,
  leaf,
  petal,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Farm Goose',
  tags: [
    'geese',
    'gander',
    'white goose',
    'mother goose',
    'poultry',
    'farm',
    'barnyard',
    'country',
    'ribbon',
    'nursery',
  ],
  sizeIn: 14,
  draw(piece) {
    piece(
      'far foot',
      'rust',
      unite(stroke('44,76,3.4 39,89,2.6'), spline('41,88! 40,91! 29,93! 30,90! 26,88! 29,86.6! 28,84!')),
    );
    piece(
      'near foot',
      'orange',
      unite(
        stroke('56,76,3.6 58,85,3 57,94,2.8'),
        spline('58.6,92! 58.6,95.6! 50,99.6! 49.6,97! 44,97! 46,95! 44,92.6!'),
      ),
    );
    piece('bill', 'orange', spline('21,6! 15,9.6 9,11.4 9.6,13.6 16,14 22,14.6!'));
    const body = piece(
      'body',
      'white',
      spline(
        '19.6,6.4! 24,2 31,2 35.6,8 36,20 35,33 39,43 52,43 68,47 80,48 92,42! 90,50! 92,50! 85,62 76,75 62,82 46,80 30,73 21,61 21,48 26,34 28,22 26,16.6 20.6,14.4! 21.6,10.6',
      ),
    );
    piece(
      'neck and belly shadow',
      'silver',
      unite(
        stroke('32,3,0 36,12,5 35.6,30,6 38,43,5 48,45,0'),
        spline('18,54! 27,63! 27,60! 36,68! 37,65! 50,69 70,64 92,48! 84,88! 24,84!'),
      ),
      body,
    );
    piece('deep shadow', 'mist', spline('32,72! 46,75! 45,73! 58,76! 58,73! 70,72 86,60! 78,88! 40,86!'), body);
    piece(
      'flight feathers',
      'slate',
      unite(leaf(52, 54, -6, 35, 7, 1), leaf(52, 58, -4, 31, 7, 1.6), leaf(50, 62, -1, 27, 7, 2)),
    );
    piece('wing coverts', 'mist', feathers('46,51 45,56 43,61', 4, -1, 14, [26, 20], 7, 1));
    piece('shoulder', 'white', unite(ellipse(42, 54, 9, 8.6), feathers('42,49 42,54 40,58', 3, 2, 22, [18, 14], 7)));
    piece(
      'ribbon',
      'blue',
      unite(
        intersect(stroke('20,31,3.4 40,34,3.4'), grow(body, 0.5)),
        stroke('26,33,2 21,39,3 19,46,3'),
        stroke('26,33,2 28,40,3 27,47,3'),
      ),
    );
    piece('bow', 'navy', unite(petal(26, 32, -156, 10, 6.6), petal(26, 32, 8, 10, 6.6)));
    piece('knot', 'blue', circle(26, 32, 2));
    piece('eye', 'black', circle(26, 7.6, 1.6));
    piece('eye glint', 'white', circle(25.6, 7.1, 0.5));
    piece('nostril', 'brown', ellipse(17, 10.4, 1.3, 0.55, -20));
  },
});
