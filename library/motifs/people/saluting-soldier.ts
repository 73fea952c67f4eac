import { circle, defineMotif, limb, place, polygon, rectangle, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Saluting Soldier',
  tags: [
    'military',
    'veteran',
    'army',
    'salute',
    'patriotic',
    'memorial day',
    'veterans day',
    'valor',
    'service',
    'quilt of valor',
    'man',
  ],
  sizeIn: 14,
  draw(piece) {
    const head = { x: 54, y: 23, scale: 1.25 };
    piece(
      'face',
      'tan',
      unite(
        place(
          spline(
            '-8,-3 -5,-8.6 1,-10 6.4,-7.6 8.2,-2.4 7.9,-.8! 10.2,3.2! 8.3,4.2! 8.5,5.8 8,7.4 8,9.6 5.4,10.6 -1,8 -5,5',
          ),
          head,
        ),
        limb('52,30,11 51,41,12'),
      ),
    );
    const jacket = piece(
      'uniform',
      'olive',
      weld(
        unite(
          spline('44,36.6! 52,39 58,39.6! 60,44! 68,49 71,62 69,80 71,100! 54,102 36,100! 39,80 35,60 36,47 43,42!'),
          stroke('42,52,15 26,48,12.6 12,43,11! 24,33,9.6 36,25,7.6'),
        ),
        1,
      ),
    );
    piece(
      'uniform shadow',
      'forest',
      unite(
        spline('6,45! 24,51 38,54! 43,67 44,82 42,103! 30,103! 28,62!'),
        stroke('36,82,5.6 54,83.4,5.6 73,82,5.6'),
        stroke('57.6,48,1.6 57,64,1.8 57,82,1.6'),
        spline('43,36! 60,39! 63,50! 58,47.6! 52,51! 42,42!'),
      ),
      jacket,
    );
    piece('arm at side', 'forest', spline('64,46! 73,50 77,62 78,80 77,98! 69,99! 68,80 68,62'));
    piece('buckle', 'gold', rectangle(53, 79.6, 8, 7.4, 1));
    piece('medal', 'gold', unite(polygon('59.6,56 66,56 66,60 62.8,63.4 59.6,60'), circle(62.8, 65, 2.8)));
    piece('cap', 'olive', spline('43,18! 41,12 36,8! 50,4 64,0 70,2 66,10 65,17!'));
    piece(
      'visor and hair',
      'brown',
      unite(spline('42.6,14! 65.6,12.6! 66,16 73,21! 64,20 54,19.6! 53,25! 50,23.6! 47,30! 43.6,27')),
    );
    piece('cap badge', 'gold', circle(62, 7.4, 2.8));
    piece('saluting hand', 'tan', spline('33,23! 38,19 45,16.4 55,15.4 56.4,17.6 48,21! 49,23 43,25.6 37.6,28.4!'));
  },
});
