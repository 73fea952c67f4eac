import { circle, defineMotif, limb, puff, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Poodle',
  tags: ['dog', 'standard poodle', 'french poodle', 'show dog', 'pompom', 'curly', 'pet', 'canine'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'grey',
      unite(
        limb('36,56,6 27,65,4 24,68,3.6 27,78,3.2 29,82,3.6'),
        limb('66,52,10 64,66,6 70,79,3.4 69,93,3 66,95,3.6'),
      ),
    );
    piece(
      'far cuff',
      'silver',
      unite(puff('23,73 29,72 30,78 24,79', 7, 2.2), puff('66.6,83 72.6,83 72.6,89 66,89', 7, 2.2)),
    );
    piece(
      'body and legs',
      'silver',
      weld(
        unite(
          spline(
            '50,42 64,43 75,43 80,50 79,60 79,69 87,79! 87,90 87.6,97 81,97.6 80.6,95 83.6,93 83,81 73,72 68,62 64,56 52,60',
          ),
          limb('41,60,7 41,76,4 41,94,3.4 38,96.4,3.8'),
          stroke('74,46,3.6 79,38,2.6 80,30,2.2'),
        ),
        1,
      ),
    );
    const coat = unite(
      puff('27,28 38,25 43,36 55,41 58,51 54,61 42,65 30,61 24,50 25,38', 24, 3, 0.2),
      puff('77,21 84,21 86,27 81,31 75,28', 9, 2.6),
      puff('38,83 44,83 44.6,90 37.6,90', 8, 2.3),
      puff('82,83 88,83 88.6,90 82,90', 8, 2.3),
      puff('69,44 75,44 76,50 70,51', 7, 2.4),
    );
    piece('pompom shadow', 'mist', coat);
    piece(
      'pompom',
      'white',
      unite(
        puff('27,29 37,26 42,37 53,41 53,49 47,51 44,57 36,55 30,56 24.6,49 25.6,38', 22, 2.7, 0.25, 3),
        puff('77,21 83,21 83.6,25 80,27.6 75.6,26.6', 8, 2.4),
        puff('38,83 43,83 42.6,87.6 37.6,88', 7, 2.1),
        puff('82,83 87,83 86.6,87.6 82,88', 7, 2.1),
        puff('69,44 74,44 74,48 70,48.6', 6, 2.2),
      ),
    );
    const face = piece(
      'face',
      'silver',
      spline('32,10 22,11 18,15.6 7,18 5.6,21 9,24 18,25.6 24,28 26,33! 35,31! 37,20'),
    );
    piece('muzzle', 'white', spline('22,11! 18,15.6 7,18 6,21! 17,22 26,20 29,13!'), face);
    piece('collar', 'magenta', stroke('24,31.6,3 29,32.6,3 36,31,3'));
    piece('topknot', 'white', puff('20,9 23,3 31,1 37,5 38,13 31,12 26,9.6', 13, 2.7));
    piece('ear shadow', 'mist', puff('31,15 36,14 40,23 41,33 36,37 31,33 30,23', 14, 2.3));
    piece('ear', 'white', puff('32.6,14 36,13 38.6,22 39,30 36,33 33,30 32,22', 13, 1.9));
    piece(
      'bow',
      'magenta',
      unite(
        spline('34,12! 28,8.6! 27.6,12 29,15.6!'),
        spline('33,12.6! 38.6,7! 40.4,10 40.6,14!'),
        circle(33.8, 12, 1.6),
      ),
    );
    piece(
      'nose and mouth',
      'black',
      unite(spline('4.6,18.6 8,17.4 9.4,19.4 7,21.6 5,21'), stroke('6.6,21,0.8 10,22.8,0.8 16,23.2,0.9 20,21.8,0.4')),
    );
    piece('eye', 'black', spline('19.6,16.6! 21,14.4 23.4,14.2 25.2,16! 22.6,17.6'));
    piece('eye glint', 'white', circle(21.9, 15.4, 0.6));
  },
});
