import {
  along,
  circle,
  defineMotif,
  ellipse,
  intersect,
  limb,
  mirror,
  polygon,
  scallops,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Tiger Swallowtail',
  tags: ['butterfly', 'butterflies', 'insect', 'pollinator', 'garden', 'summer', 'yellow', 'stripes', 'wings'],
  sizeIn: 14,
  draw(piece) {
    const posed = (half: Region): Region => turn(mirror(half), 10);
    piece(
      'wings',
      'black',
      posed(
        unite(
          spline('1,-6! 12,-21 30,-32 47,-35 50,-30 45,-17 39,2! 1,3!'),
          spline('1,0! 33,0! 37,9! 35.4,12 37,17! 34,19.6 34.6,25! 31,27 29,33! 24,33 21,37! 17,34.6 13,37! 7,26'),
          limb('26,29,4.4 29,39,2.6 32.6,46,4'),
        ),
      ),
    );
    const forewings = piece(
      'forewing',
      'yellow',
      posed(spline('3,-5.6! 13,-19.6 30,-29.6 41,-31.6! 37.6,-17 32.6,-.6! 3,0!')),
    );
    const hindwings = piece('hindwing', 'yellow', posed(spline('3,1.4! 29,1.4! 29,10 24,18 17,23 10,27! 6,16')));
    piece('wing glow', 'gold', posed(polygon('0,-12 13,-20 14,-4 12,14 9,27 0,20')), unite(forewings, hindwings));
    piece(
      'tiger stripes',
      'black',
      posed(
        unite(
          ...[
            '2,-6,1.6 12.4,-20.4,1.6 30,-31,1.6 42,-33,1.6',
            '13,-21,4 14,-8,3.2 14,4,2.2 14,22,0.4',
            '21.6,-27,4.2 22,-18,3.2 21,-7,0',
            '29,-30,3.8 29,-24,3 27.6,-16,0',
            '36,-32,2.8 35.4,-28,2.2 34,-22,0',
          ].map(stroke),
        ),
      ),
    );
    piece('blue band', 'blue', posed(scallops('31,12 27.4,19.6 21,25 15,28.6', 6, 2.7)));
    piece('eyespot', 'orange', posed(circle(13.6, 32.6, 1.9)));
    piece(
      'edge spot',
      'yellow',
      posed(
        unite(
          ...[...along('45.4,-29 42,-18 37,-3', 5), ...along('33,18.6 29,26 21,32', 3)].map(({ x, y, degrees }) =>
            ellipse(x, y, 2, 1.05, degrees),
          ),
        ),
      ),
    );
    piece('antennae', 'black', posed(limb('0,-12,1.1 2.6,-21,1 7,-28,1 8.6,-29,2')));
    const body = piece('body', 'sand', posed(unite(ellipse(0, -3, 4, 7), limb('0,3,4.6 0,13,5 0,21,2.4'))));
    piece(
      'head and back',
      'char',
      unite(posed(circle(0, -11, 3.1)), intersect(body, posed(stroke('0,-11,4 0,-2,4.6 0,8,2.4 0,23,2')))),
    );
  },
});
