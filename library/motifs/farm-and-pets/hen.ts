import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  petal,
  place,
  polygon,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Hen and Chick',
  tags: ['chicken', 'mother hen', 'poultry', 'farm', 'barnyard', 'country', 'kitchen', 'eggs', 'spring', 'farmhouse'],
  sizeIn: 14,
  draw(piece) {
    const foot = (x: number, y: number, size: number): Region =>
      place(
        unite(
          ...['-1,-14,3 0,0,2.6', '0,0,2.4 5,-.4,1.8 9,.4,0.5', '0,0,2.4 3,2.4,1.8 6,4,0.5', '0,0,2.2 -5,1.6,0.5'].map(
            stroke,
          ),
        ),
        { x, y, scale: size },
      );
    piece('leg', 'gold', unite(foot(35, 84, 1), foot(51, 82, 1), foot(81, 85, 0.55), foot(89, 84, 0.55)));
    piece('tail', 'brown', feathers('20,46 22,41 27,38', 5, -172, -108, [19, 28], 9));
    piece('tail coverts', 'orange', feathers('22,49 25,43 30,41', 4, -176, -118, [15, 20], 7.4));
    const body = piece(
      'body',
      'rust',
      spline('18,36 26,31 38,35 50,32 66,30 73,42 72,56 62,68 53,74! 46,72! 35,76! 30,71 20,64 15,50'),
    );
    piece(
      'underside',
      'copper',
      spline('10,50! 19,54! 19,51! 26,60! 34,62 48,65! 49,62! 56,64! 57,60! 63,61! 75,50! 66,82! 20,80!'),
      body,
    );
    piece('flight feathers', 'brown', feathers('42,43 44,48 45,53', 4, 186, 176, [24, 19], 6.4));
    piece('wing coverts', 'gold', feathers('48,44 50,49 50,55', 4, 184, 160, [19, 15], 7));
    piece('shoulder', 'orange', unite(ellipse(52, 49, 9, 9.6), feathers('52,43 53,49 53,54', 3, 180, 156, 13, 7)));
    piece(
      'neck feathers',
      'gold',
      unite(spline('58,13 66,9 73,13 74,24 72,35 60,37 50,33 55,24'), tufts('52,31 60,35 71,33', 6, 140, 82, 11, 5.4)),
    );
    piece(
      'head feathers',
      'orange',
      unite(spline('58.6,13 66,9 72,13 72,22 57,23'), tufts('58,21 64,23 70,22', 4, 122, 88, 10, 4.6)),
    );
    piece('beak', 'yellow', spline('73,13.6! 78,15 81,18.6! 73,19!'));
    piece(
      'comb and wattle',
      'red',
      unite(
        scallops('61,8 66,6.6 71,8 73.6,11', 4, 2.7),
        stroke('61,9,4 67,9,4 73,12,4'),
        spline('65,11 72,11 74.4,16 72,20 66,18'),
        petal(72, 18, 82, 8.6, 5),
      ),
    );
    piece('eye', 'yellow', circle(69.4, 15, 1.9));
    piece('pupil', 'black', circle(69.6, 15, 1.25));
    piece('beak of chick', 'orange', polygon('78,62 73.6,63 77.6,66'));
    piece('chick', 'yellow', weld(unite(circle(82, 64, 5.6), spline('78,69 86,67 92,68 96,66! 94,75 87,80 79,77')), 1));
    piece('wing of chick', 'gold', leaf(83, 72, 4, 10, 5, 1));
    piece('eye of chick', 'black', circle(80.6, 62.6, 1));
  },
});
