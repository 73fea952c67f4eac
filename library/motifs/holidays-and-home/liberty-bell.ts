import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A bronze bell with its famous crack hangs from an arched elm yoke.
export default defineMotif({
  title: 'Liberty Bell',
  tags: ['philadelphia', 'independence day', 'fourth of july', 'patriotic', 'america', 'freedom', 'bell', 'history'],
  sizeIn: 13,
  pack: '2027-07',
  draw(piece) {
    const yoke = soften(mirror(spline('-.1,2! 14,3 24,8 34,10! 44,10! 44,26! 27,26! 20,21 12,18! -.1,18!')), 1.4);
    piece('axle', 'char', limb('-48,21,5 48,21'));
    piece('bell crown', 'rust', soften(polygon('-9,16 9,16 12,32 -12,32'), 2));
    piece('yoke', 'brown', yoke);
    piece(
      'yoke light',
      'tan',
      subtract(
        intersect(grow(yoke, -1), move(yoke, -2, -4)),
        leaf(-41, 17, -8, 25, 1.6, -1),
        leaf(16, 12, 12, 23, 1.6, 1),
      ),
    );
    piece('iron strap', 'char', mirror(unite(limb('9,2,3.6 6.4,27'), rectangle(35, 8.6, 3.6, 19, 1))));
    const swung = (shape: Region): Region => turn(shape, 7, 0, 24);
    piece('mouth', 'brown', swung(ellipse(0, 86, 37, 8.6)));
    piece('clapper', 'grey', swung(unite(limb('2,80,3 4,99,2.6'), circle(3.4, 92.4, 5))));
    const bell = piece(
      'bell',
      'gold',
      swung(mirror(spline('-.1,26! 13,27.4 20,34 22.6,50 26,66 33,77 38.6,83 38,87! 20,83.4 -.1,82.4!'))),
    );
    piece('bell shade', 'rust', swung(spline('6,24! 13,37 15,56 19,72 27,88! 44,90! 30,24!')), bell);
    piece('shine', 'yellow', swung(spline('-15,45! -10,44! -12,60 -17,72! -25,74! -18,61')));
    piece(
      'raised band',
      'bark',
      swung(
        unite(stroke('-24,37,1.8 0,34.4 24,37'), stroke('-25,43,1.8 0,40.4 25,43'), stroke('-37,80,2.2 0,75 37,80')),
      ),
      bell,
    );
    piece('crack', 'brown', swung(stroke('-1,85,4! 1,75,3.4! -3,69,3! 2,62,2.6! -1,56,2! 4,50,1.5! 4,45,0')), bell);
  },
});
