import { circle, defineMotif, limb, ring, spline, star, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Praying Hands',
  tags: ['prayer', 'faith', 'church', 'blessing', 'christian', 'worship', 'sympathy', 'devotion', 'jesus'],
  sizeIn: 14,
  scenery: ['glory', 'glory rays'],
  draw(piece) {
    piece('glory', 'indigo', circle(52, 41, 39));
    piece('glory rays', 'gold', unite(ring(52, 41, 39, 2.2), star(53, 43, 12, 35, 12)));
    const far = piece(
      'far hand',
      'tan',
      spline('50,78! 52,58 56,30 66,11 71,7.6 73.6,11 73,17! 75.4,20 74.6,28! 75.6,32 72,46 69,57 66.6,66 69,78!'),
    );
    piece('far hand shadow', 'bark', spline('66,46! 63,59 57,69 56,80! 46,80! 50,56'), far);
    piece('far sleeve', 'indigo', spline('46,82! 71,76! 77,87 81,98! 62,102 42,102!'));
    piece('far cuff', 'silver', spline('48,77! 70,72! 72.6,79! 48,85!'));
    const fingers = [
      '47,41,7.6 53,24,6.4 61,11,4.8',
      '53,43,7.6 59,25,6.6 66.6,8.6,4.8',
      '58,46,7 63.6,30,6 69.6,16,4.6',
      '61.6,50,6.4 66.6,39,5.4 70.4,28,4.2',
    ].map(guide => limb(guide));
    const hand = piece(
      'near hand',
      'dawn',
      unite(
        ...fingers,
        weld(
          unite(
            spline('30,72! 37,61 39,50 45,37 58,38 65,48 61,59 53,69 47,81!'),
            limb('40,58,6 38.6,47,7.6 40,38,5.6 42,30,4.6'),
          ),
          0.5,
        ),
      ),
    );
    piece(
      'finger shadows',
      'tan',
      unite(
        stroke('51,42,0 56,25,1.3 64.4,9,1.1'),
        stroke('56.4,44,0 61.6,27.4,1.3 69,12,1.1'),
        stroke('60.6,48,0 65.2,35,1.3 70,24,1.1'),
      ),
      hand,
    );
    piece('thumb shadow', 'tan', stroke('45.6,30,1.2 43.6,40,1.8 44,52,0'), hand);
    piece('hand shadow', 'tan', spline('67,46! 59,57 51,65 42,79! 52,84! 66,62'), hand);
    piece('edge of palm', 'bark', stroke('69,40,0 64.6,53,1.3 59,62.4,1.6 53,69.6,1.6 49,77,1.6'));
    const sleeve = piece('sleeve', 'blue', spline('27,73! 49,84! 47,94 44,103! 24,102 7,95! 17,84'));
    piece(
      'sleeve fold',
      'indigo',
      unite(spline('31,80! 25,92 21,103! 14,100! 22,89'), spline('41,84! 33,104! 38,104!')),
      sleeve,
    );
    piece('cuff', 'white', spline('29,67! 39,73 51.6,77! 49.6,86! 36,82 24,75!'));
  },
});
