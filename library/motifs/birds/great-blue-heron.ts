import { circle, defineMotif, leaf, polygon, rim, spline, stroke, tufts, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Great Blue Heron',
  tags: ['wading bird', 'crane', 'egret', 'marsh', 'lake', 'pond', 'wetland'],
  sizeIn: 20,
  draw(piece) {
    piece(
      'far leg',
      'bark',
      unite(stroke('52,60,4 55,69,1.6 57,76,2 56.6,80,1.3 57,97,1.3'), stroke('49,98.5,.5 57,97,1.4 61,98.5,.5')),
    );
    piece(
      'near leg',
      'tan',
      unite(stroke('45,60,4 46,69,1.7 47,77,2.1 46.2,81,1.4 43,98,1.4'), stroke('34,99.5,.5 43,98,1.5 48,99.6,.5')),
    );
    piece('thigh', 'rust', stroke('43,54,7 45,62,4.6 46,69,1.6'));
    piece('tail', 'indigo', tufts('60,62 63,58 64,55', 4, 38, 52, 17, 4.5, -0.5));
    piece('body', 'steel', spline('29,42 37,35.5 48,36 60,45 69,58 72,66! 58,65 44,60 33,52'));
    const neck = piece(
      'neck',
      'lilac',
      weld(
        unite(
          stroke('29,9,6 35,10.6,6.2 37.6,16,5 34,22.5,5.2 28.5,29,6.4 27.5,37,8.6 33,46,12'),
          spline('22,9! 27,5.6 33,5.6 37,9 33,13 28,13 22,12.4!'),
        ),
        0.8,
      ),
    );
    piece('neck shadow', 'plum', rim(neck, -2.2, 0.5), polygon('20,12 50,12 50,50 20,50'));
    piece(
      'chest plumes',
      'silver',
      unite(
        stroke('34.6,17,0 31,23,2 26.3,29,2.8 24.6,36,3.2 26,44,4'),
        tufts('24.6,37 26,42 30,46', 5, 104, 80, 16, 2.2, 0.8, 4),
      ),
    );
    const wing = piece(
      'wing',
      'slate',
      unite(
        spline('34,42 40,36 49,36.5 59,44 66,55 58,59 46,57 37,50'),
        tufts('45,54 53,53 59,47', 5, 26, 54, 16, 4.6, -0.5, 2),
      ),
    );
    piece('wing feather', 'steel', tufts('41,49 48,48 54,45', 4, 32, 46, 19, 2.4, 0.8, 9), wing);
    piece(
      'back plumes',
      'mist',
      unite(spline('36,39! 41,35.2 49,36 54,41 46,44'), tufts('37,39 42,38 48,36.5', 5, 54, 38, 22, 3, -1.7, 3)),
    );
    piece('shoulder', 'indigo', spline('35,39! 32,44 34,51 41,56! 38.6,50.5! 41,51.6! 37.6,45'));
    piece('shoulder patch', 'rust', leaf(34.6, 43, 72, 9, 2.2, 0.6));
    piece('face', 'white', spline('22,9! 27,5.6 33,5.8 35,9 32,12.4 27,13.3 22,12.4!'));
    piece(
      'crest',
      'indigo',
      unite(stroke('26,6.6,0 31,6.6,2.6 36,7.4,2.2 42,9,1.1 49,13.5,0'), stroke('34,7.4,1.6 40,10.6,1.1 44,16,0')),
    );
    piece('beak', 'gold', spline('6,13.2! 15,10.4 23.4,8.4! 25,10.4 27,11.6! 22,12.8 14,13.2'));
    piece('lower beak', 'rust', spline('7,13.2! 17,11.8 27,11.6! 22,13 14,13.4'));
    piece('eye', 'yellow', circle(26.6, 9.2, 1.15));
    piece('pupil', 'black', circle(26.5, 9.2, 0.66));
  },
});
