import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  polygon,
  range,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Dragonfly',
  tags: ['damselfly', 'darner', 'insect', 'pond', 'summer', 'wings', 'blue', 'garden', 'marsh'],
  sizeIn: 14,
  draw(piece) {
    const posed = (half: Region): Region => turn(mirror(half), 28);
    piece(
      'legs',
      'indigo',
      posed(unite(stroke('0,-6,1.4 8,-12,1.2! 8,-19,0.8'), stroke('0,-4,1.4 12,-9,1.2! 15,-16,0.8'))),
    );
    const hindwings = piece('hindwings', 'sea', posed(spline('-.1,0! 18,1 38,4 49,9 47,14 34,17 18,15 7,11 -.1,4!')));
    const forewings = piece(
      'forewings',
      'sea',
      posed(spline('-.1,-5! 16,-11 34,-16 48,-17 51,-13 43,-6 28,-2 12,-1.4 -.1,-1!')),
    );
    const panes = unite(grow(hindwings, -1.1), grow(forewings, -1.1));
    piece('wing pane', 'sky', panes);
    piece(
      'wing shimmer',
      'aqua',
      posed(polygon('0,-14 24,-16 20,-10 29,-9 20,-5 24,-1 22,3 29,7 20,8 24,13 15,12 14,18 0,18')),
      panes,
    );
    piece(
      'wing veins',
      'sea',
      posed(
        unite(
          ...[
            '-.1,-3,1.1 24,-8.4,1 49,-13.6,0.9',
            '20,-7.6,1 28,-2.6,0.9',
            '30,-9.6,1 38,-5,0.9',
            '39,-11.6,1 45,-8.4,0.9',
            '-.1,2,1.1 24,6.4,1 47,11,0.9',
            '12,4.2,1 19,14.4,0.9',
            '23,6.2,1 30,16,0.9',
            '34,8.4,1 40,15,0.9',
          ].map(stroke),
        ),
      ),
    );
    piece('wing spot', 'plum', posed(unite(limb('39,-15.4,2.2 44,-15.8,2.2'), limb('39,5.6,2.2 43.6,7.4,2.2'))));
    const abdomen = piece(
      'abdomen',
      'indigo',
      posed(unite(limb('0,4,6 0,14,4.2 0,36,3.8 0,50,4 0,54,2.8'), leaf(0.6, 53, 76, 7, 1.8))),
    );
    piece(
      'abdomen segment',
      'blue',
      posed(unite(...range(6).map(index => ellipse(0, 12 + index * 7.4, 2.4, 2.9)))),
      grow(abdomen, 0.3),
    );
    piece('thorax', 'forest', posed(spline('-.1,-10! 4,-8 5,-1 3.4,6 -.1,8!')));
    piece('thorax stripe', 'lime', posed(leaf(2, -8, 90, 12, 2.2, -0.4)));
    piece('face', 'lime', posed(ellipse(0, -15, 3, 3)));
    piece('eyes', 'indigo', posed(ellipse(2.7, -12.4, 3.1, 3.4)));
    piece('eye glint', 'sky', posed(circle(3.2, -13.4, 1)));
  },
});
