import {
  along,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  range,
  rim,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Grasshopper',
  tags: ['cricket', 'locust', 'katydid', 'insect', 'bug', 'meadow', 'summer', 'green', 'garden'],
  sizeIn: 14,
  scenery: ['grass blade'],
  draw(piece) {
    piece(
      'grass blade',
      'forest',
      unite(stroke('-2,72,4 30,66,5.4 66,65,5 90,68,3 106,76,0'), stroke('0,72,3 20,73,4 40,78,3 52,85,0')),
    );
    piece(
      'far legs',
      'olive',
      unite(
        limb('54,44,8 44,26,6 36,12,2.8'),
        limb('36,12,2.4 33,38,1.8 33,63,1.6! 38,64,1.4'),
        limb('74,48,2.6 84,54,2.2! 87,66,1.5'),
      ),
    );
    const abdomen = piece('abdomen', 'gold', spline('8,42! 20,40 50,36 68,38 70,50 56,54 34,54 17,50'));
    piece(
      'abdomen rings',
      'moss',
      unite(
        stroke('10,42,3 60,42,6'),
        ...range(6).map(index => stroke(`${19 + index * 6},42,2.4 ${18 + index * 6},49,1.8 ${20 + index * 6},55,0.6`)),
      ),
      abdomen,
    );
    const wing = piece('wing', 'green', spline('66,30! 44,31 20,33 3,37! 14,42 40,44 64,42!'));
    piece('wing edge', 'forest', rim(wing, 0, 2));
    piece('antennae', 'bark', unite(stroke('84,28,1.4 87,15,1.2 96,4,0.9'), stroke('84,28,1.4 93,19,1.2 104,15,0.9')));
    const head = piece('head', 'lime', spline('76,28 83,25 89,30 91,40 89,49 84,50 77,44'));
    piece('cheek', 'moss', spline('76,38! 83,42 91,45! 90,54! 76,50!'), head);
    const saddle = piece('saddle', 'moss', spline('59,29! 69,28 78,26.6! 78,37 79,46! 72,49 65,46 64,37'));
    piece('saddle stripe', 'forest', rim(saddle, 0, 2.6));
    piece(
      'front leg',
      'lime',
      unite(limb('74,47,3.4 78,55,2.6! 76,64,1.8! 81,65,1.4'), limb('66,48,3.6 61,56,2.8! 64,63.6,1.8! 59,64,1.4')),
    );
    piece(
      'shin',
      'rust',
      unite(
        limb('23,15,3 18,38,2.2 14,66,2! 21,66,1.6'),
        ...along('20,28 17,44 15,58', 5).map(({ x, y }) => leaf(x, y, 152, 4.6, 1.6)),
      ),
    );
    const thigh = piece('thigh', 'lime', limb('55,46,10 46,38,11.4 33,24,6 24,15,3.6'));
    piece(
      'thigh chevrons',
      'forest',
      unite(
        stroke('57,48,1 28,19,1'),
        ...along('52,43.4 36,27.4', 4).map(({ x, y, t }) =>
          place(stroke('-.6,5,0.4 0,0,1.5! 5,-.6,0.4'), { x: x - 1, y: y - 1, scale: 1.1 - t * 0.35 }),
        ),
      ),
      thigh,
    );
    piece('knee', 'forest', circle(23.4, 14.6, 2.5));
    piece('eye', 'brown', ellipse(84.6, 33, 2.8, 4, -10));
    piece('eye glint', 'white', circle(85, 31.4, 0.9));
  },
});
