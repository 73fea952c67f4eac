import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mix,
  polygon,
  rectangle,
  rim,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Excavator',
  tags: ['digger', 'construction', 'backhoe', 'steam shovel', 'building site', 'machine', 'truck', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    piece('far track', 'black', unite(limb('44,70,13 78,68,11'), rectangle(58, 58, 26, 10)));
    piece(
      'piston rod',
      'silver',
      unite(stroke('38,11,1.6 21,5.6'), stroke('13,24,1.5 6,44'), stroke('42.4,44,1.7 32,22')),
    );
    const boom = spline('20,12! 36,14.6 45,19 51,30 60,56! 50,59! 43,38 37,27 19,18.6!');
    piece('boom', 'yellow', soften(boom, 1.4));
    piece('boom shade', 'orange', rim(boom, 2.4, -2.2));
    piece('cylinder', 'char', unite(limb('46,17,3.2 33,9.6'), limb('50,58,3.2 41.4,42'), limb('17.4,12,3 11.4,28.6')));
    const stick = piece('dipper arm', 'yellow', soften(polygon('20,2 24.6,4.6 24,19 13,50 8,48.4 16,17'), 1.4));
    piece('arm shade', 'orange', rim(stick, -2, -0.4));
    piece(
      'bucket teeth',
      'silver',
      unite(
        stroke('22,65,2 28,59.6'),
        ...['21,65.6,3.4 29,69,.8', '24,63,3.4 32,65.6,.8', '27,60,3.4 34.6,62,.8'].map(stroke),
      ),
    );
    const bucket = piece('bucket', 'grey', spline('6,44! 17,45! 28.6,59! 21,67! 10,66 2,60 1,51'));
    piece('bucket mouth', 'char', spline('9.4,47! 17,46.4! 27,59! 21.4,64.4! 14,57'));
    piece('bucket shine', 'silver', stroke('4.6,49,0 4.6,58,2 13,64,0'), bucket);
    piece('pivot pin', 'char', circle(20.6, 15.6, 1.9));
    piece('exhaust', 'char', stroke('88,44,2.4 88,35 91,31.6'));
    const house = piece('engine house', 'yellow', spline('52,61! 52,46! 76,41.4! 92,42 98,45 99.4,51 99,59! 63,63!'));
    piece('house shade', 'orange', polygon('50,56 63,57.6 100,54.6 100,66 50,66'), house);
    piece('vent', 'char', unite(...[84, 87.6, 91.2].map(x => limb(`${x},46,1.6 ${x},51.4`))));
    const cab = piece('cab', 'yellow', spline('52,60! 51.6,45 55,30 58,27.4! 66,26.4 76,27.4 79,31 79.4,56! 63,57.6!'));
    piece('cab front', 'orange', spline('48,24! 66,24! 63,42 63,64! 48,64!'), cab);
    const glass = piece(
      'window',
      'indigo',
      soften(
        unite(polygon('57,31 63,30.4 61,43 61,53 54,52 54,43'), polygon('67.4,30.4 76,31.4 76.6,45 65.4,48 65.4,42')),
        1.2,
      ),
    );
    piece('window gleam', 'sky', polygon('52,46 78,29 78,35 52,52'), glass);
    const belt = limb('61,74,15 93,70,12');
    piece('near track', 'black', unite(belt, limb('56,73.4,14.6 62,74')));
    piece(
      'track plates',
      'char',
      unite(grow(belt, -0.6), scallops('93,64.4 77,65.4 61,67 54,74 61,81 77,78.4 93,75.6 98.6,70 95.6,65', 26, 1.3)),
    );
    piece('track well', 'black', grow(belt, -2));
    piece(
      'rollers',
      'silver',
      subtract(
        unite(
          limb('61,74,2 93,70'),
          ...along('61.4,74 92.6,70', 4).map(({ x, y, t }) => ellipse(x, y, mix(4.2, 3.2, t), mix(4.6, 3.4, t))),
        ),
        scallops('61.4,74 92.6,70', 4, 1.3),
      ),
    );
  },
});
