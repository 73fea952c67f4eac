import { circle, defineMotif, ellipse, limb, place, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Firefighter',
  tags: ['fireman', 'fire hose', 'first responder', 'hero', 'rescue', 'helmet', 'fire department', 'man'],
  sizeIn: 18,
  scenery: ['water', 'spray'],
  draw(piece) {
    const head = { x: 40, y: 17, scale: 0.68 };
    const water = piece(
      'water',
      'blue',
      spline('72,39! 82,28 93,21 102,21! 96,26! 105,28! 97,31.6! 103,37! 88,36 73.6,42!'),
    );
    piece(
      'spray',
      'silver',
      unite(stroke('73,40,1 85,30,2.4 96,24,0'), stroke('73,40,1 86,33.6,2.2 97,33.4,0')),
      water,
    );
    piece('air tank', 'silver', limb('24,32,9 21,51,9'));
    piece('tank strap', 'black', stroke('17.6,40,2.6 29,42,2.6'));
    piece(
      'boot',
      'black',
      unite(
        spline('15,90! 24,92! 24,96 29,98.6 29,101! 13,101!'),
        spline('47,91! 56,91! 57,95 64,97.6 64,101! 47,101!'),
      ),
    );
    const pants = piece(
      'pants',
      'gold',
      unite(stroke('33,60,13 28,77,11.4 19,93,10.4'), stroke('41,60,13 51,75,11.6 51.6,93,10.4')),
    );
    piece('pants shadow', 'rust', rim(pants, 3, 0));
    piece('leg stripe', 'silver', unite(stroke('14,83,3.2 30,90,3.2'), stroke('44,86.6,3.2 60,86.6,3.2')), pants);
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
        limb('39,21,5 38,27,5'),
      ),
    );
    piece('far sleeve', 'rust', stroke('43,32,8 52,42,7 61,45,5.6'));
    const coat = piece(
      'turnout coat',
      'gold',
      spline('32,23.6! 38,26 44,25! 48,34 48,48 51,64! 38,67 24,65! 27,50 26.6,35 31,28!'),
    );
    piece('coat shadow', 'rust', spline('31,28! 30,42 34,53 30,68! 20,68! 22,30!'), coat);
    piece('coat stripe', 'silver', unite(stroke('23,60,3.4 38,62,3.4 52,59,3.4'), stroke('36,38,3.2 50,37,3.2')), coat);
    piece('hose', 'red', stroke('63,46,4 48,54,4 28,58,4 10,66,4 3,80,4 5,93,4 -3,99,4 -10,99,4'));
    piece('nozzle', 'black', unite(stroke('62,46.6,5 71,41.6,3.2'), stroke('70,42,5 74,39.8,5.6')));
    const sleeve = piece('near sleeve', 'yellow', unite(stroke('34,33,9 35,47,8! 46,52,6.4'), circle(34, 33, 4.5)));
    piece('sleeve stripe', 'silver', stroke('42,46,3 39,55,3'), sleeve);
    piece('glove', 'black', unite(ellipse(49, 53, 4.2, 3.6, -20), ellipse(61.6, 46.4, 3.4, 4, -20)));
    piece('hair', 'black', place(spline('-9,-5! 2,-5! .6,2! -2,0! -4,7! -9,6!'), head));
    piece('eye', 'black', place(ellipse(5.4, 0.4, 1, 1.3), head));
    const helmet = piece(
      'helmet',
      'red',
      spline('23,20! 29,15 32,11! 34,4.6 40,2.4 46,5 48,11! 53,13.6! 42,14 33,17.6'),
    );
    piece('helmet brim', 'wine', stroke('22,20.4,3.4 33,15.4,3.4 43,12.6,3 54,13,3'), helmet);
    piece('helmet shield', 'yellow', spline('43,10.6! 42.6,4.6 46,1! 49,4.6 48.6,10.6!'));
  },
});
