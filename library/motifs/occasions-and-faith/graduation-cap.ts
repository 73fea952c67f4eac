import {
  circle,
  defineMotif,
  ellipse,
  limb,
  polygon,
  rectangle,
  rim,
  soften,
  spiral,
  spline,
  stretch,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Graduation Cap',
  tags: ['graduation', 'mortarboard', 'graduate', 'diploma', 'school', 'college', 'tassel', 'commencement'],
  sizeIn: 12,
  draw(piece) {
    const crown = piece('crown', 'indigo', spline('25,30! 74,28! 77,52! 66,54 52,62! 38,56 24,56!'));
    piece('board edge', 'indigo', soften(polygon('1,27 52,8 99,21 99,25 49,46 1,31'), 0.8));
    piece('crown light', 'slate', spline('20,42! 36,45 50,51! 52,64! 20,64!'), crown);
    piece('mortarboard', 'blue', soften(polygon('1,27 52,5 99,21 49,42'), 0.8));
    piece(
      'tassel',
      'gold',
      unite(
        ellipse(50, 23, 4.4, 2.8),
        limb('50,23,2 68,23.6 83,28 86,36 86,44'),
        circle(86, 44, 3.4),
        spline('84,45! 88,45! 91,55 94,65! 90,63.6! 88,67! 85,64! 81,66! 82,55'),
      ),
    );
    const scroll = piece('diploma', 'white', spline('10,69! 44,71 78,67! 81,74 79,82! 44,81 11,84!'));
    piece(
      'diploma shade',
      'slate',
      unite(
        rim(scroll, -1.6, -2.6),
        subtract(ellipse(11, 76.5, 5, 7.6), stretch(spiral(11, 76.5, [1, 5.2], [0, 480], [1.7, 1.9]), 0.66, 1, 11, 76)),
      ),
    );
    piece(
      'ribbon',
      'gold',
      unite(
        rectangle(42, 69.6, 7, 13, 1.6),
        polygon('43,80 47,82 41,95 39,91 34,92'),
        polygon('44,82 48,80 58,91 53,90.6 51,95'),
      ),
    );
  },
});
