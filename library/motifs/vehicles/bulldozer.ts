import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  polygon,
  rectangle,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Bulldozer',
  tags: ['dozer', 'construction', 'crawler', 'earth mover', 'building site', 'machine', 'yellow', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    piece('exhaust stack', 'char', unite(stroke('58,34,2.2 58,14 57,10.6 54,9'), rectangle(55.6, 19, 4.8, 11, 1.6)));
    const body = piece(
      'body',
      'yellow',
      weld(spline('6,54! 6,39 9,35 15,34! 17,12! 44,11! 47,31.6! 66,32 74,34 76,40 76,60!'), 1),
    );
    piece(
      'body shade',
      'orange',
      unite(
        polygon('35,10 48,10 48,32 37,34'),
        spline('63,62! 63,40 65,35.6 78,34! 78,62!'),
        polygon('4,46 64,49 64,62 4,62'),
      ),
      body,
    );
    const glass = piece(
      'window',
      'indigo',
      soften(unite(polygon('19.6,16 32.6,15.4 34,35 26,35 18.4,31'), polygon('37.4,15.4 42.8,16 45,30 39,31')), 1.2),
    );
    piece('window gleam', 'sky', polygon('27,14 32,14 23,36 18,36'), glass);
    piece('roof', 'gold', soften(spline('12.6,14! 15,9.6 34,7.4 46,9 49,13.6! 35,12.6!'), 0.8));
    piece('beacon', 'orange', spline('27,8.4! 27.6,4.6 30,3.4 32.4,4.6 33,8!'));
    piece('vent', 'char', unite(...[46, 50.4, 54.8, 59.2].map(x => limb(`${x},38.4,1.8 ${x - 1},44.4`))));
    piece(
      'grille',
      'char',
      subtract(rectangle(65.4, 37.6, 8.6, 16, 2), ...[40.6, 43.6].map(y => limb(`67.4,${y},1.2 72,${y}`))),
    );
    const belt = limb('9,60,17 48,64,21');
    piece('near track', 'black', unite(belt, limb('48,64,21 55,63.6')));
    piece(
      'track plates',
      'char',
      unite(grow(belt, -0.6), scallops('9,52 28,53 48,54 58,64 48,74 28,71 9,68 1,60 5.4,53', 30, 1.4)),
    );
    piece('track well', 'black', grow(belt, -2.4));
    piece(
      'rollers',
      'silver',
      subtract(
        unite(
          limb('10,60,2 47,64'),
          ellipse(9.6, 60, 4.8, 5.4),
          ellipse(21.4, 61.3, 5, 5.8),
          ellipse(34, 62.6, 5.4, 6.2),
          ellipse(47.4, 64, 6, 7),
        ),
        scallops('9.6,60 21.4,61.3', 2, 1.6),
      ),
    );
    piece('piston rod', 'silver', stroke('52,50,1.8 64,57'));
    piece('push arm', 'gold', limb('33,62.4,4.6 64,70,5.6'));
    piece('pivot pin', 'char', circle(33.6, 62.5, 1.3));
    piece('blade end', 'orange', spline('59,48! 65,47! 70,64 67,81! 58,78! 60,64'));
    const blade = piece('blade', 'grey', spline('63.6,47! 97,44.6! 95,54 96.6,64 102,72! 67,81! 63,72 62,59'));
    piece('blade shade', 'char', spline('60,46! 100,43! 98,52! 80,53.6 60,60!'), blade);
    piece('blade shine', 'silver', stroke('66,67,0 78,63.6,3.4 94,61,0'));
    piece('cutting edge', 'silver', polygon('65,76.4 99,68.4 103,72.4 67,82'));
    piece('blade lip', 'yellow', limb('61,47.4,3.4 97,44.6,2.8'));
  },
});
