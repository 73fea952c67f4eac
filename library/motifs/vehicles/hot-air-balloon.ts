import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  polygon,
  puff,
  rectangle,
  soften,
  spline,
  stretch,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Hot-Air Balloon',
  tags: ['balloon', 'sky', 'flying', 'travel', 'festival', 'albuquerque', 'adventure', 'summer', 'rainbow'],
  sizeIn: 14,
  scenery: ['cloud', 'cloud light'],
  draw(piece) {
    const cloud = piece(
      'cloud',
      'mist',
      intersect(puff('52,70 60,62 72,57 82,63 90,70', 9, 5.4), rectangle(40, 40, 60, 31)),
    );
    piece('cloud light', 'white', move(cloud, -1, -2.6), grow(cloud, -0.9));
    piece(
      'ropes',
      'brown',
      unite(stroke('37,74,1.1 39.6,89'), stroke('53,74,1.1 51,89'), stroke('38.6,83.6,1.2 51.6,83.6')),
    );
    piece('flame', 'orange', leaf(45, 84, -90, 10, 4));
    const envelope = mirror(spline('44.9,0! 62,3.4 75,15 79,31 74,47 63,61 54,72! 44.9,73!'), 45);
    piece('outer gores', 'scarlet', envelope);
    piece('shaded gore', 'wine', rectangle(45, -2, 40, 80), envelope);
    const middle = piece('middle gores', 'orange', stretch(envelope, 0.78, 1, 42));
    piece('shaded middle gore', 'rust', rectangle(45, -2, 40, 80), middle);
    const inner = piece('inner gores', 'yellow', stretch(envelope, 0.5, 1, 42));
    piece('shaded inner gore', 'gold', rectangle(44, -2, 40, 80), inner);
    piece('center gore', 'scarlet', stretch(envelope, 0.17, 1, 42.6));
    const chevrons = piece(
      'chevron band',
      'sea',
      intersect(
        polygon(
          '9,24 14,30 18,26 22.6,33 27,28 32.6,35 37.6,29.4 43,36 49,29.4 55,35 60.4,28 66,33 70.6,26 75,30 81,23 81,31 75,38 70.6,34 66,41 60.4,36 55,43 49,37.4 43,44 37.6,37.4 32.6,43 27,36 22.6,41 18,34 14,38 9,32',
        ),
        envelope,
      ),
    );
    piece('chevron shade', 'indigo', rectangle(60.4, 10, 30, 40), chevrons);
    piece('crown', 'sea', ellipse(44.4, 0, 17, 6), envelope);
    piece('skirt', 'indigo', spline('34,69.4! 45,71 56,69.4! 53.6,76! 45,77.4 36.4,76!'));
    const basket = piece('basket', 'tan', soften(polygon('38.4,88 52.4,88 51.4,98.6 47,100 39.4,99'), 0.8));
    piece(
      'basket shade',
      'bark',
      unite(rectangle(47, 86, 8, 16), rectangle(36, 92.4, 12, 1), rectangle(36, 95.6, 12, 1)),
      basket,
    );
    piece('basket rim', 'brown', limb('38,88.4,2.2 47,89! 52.8,88.2'));
  },
});
