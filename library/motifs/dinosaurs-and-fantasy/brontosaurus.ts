import { circle, defineMotif, spline, stroke, subtract, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Brontosaurus',
  tags: [
    'dinosaur',
    'dino',
    'long neck',
    'sauropod',
    'apatosaurus',
    'brachiosaurus',
    'prehistoric',
    'jurassic',
    'kids',
  ],
  sizeIn: 16,
  draw(piece) {
    piece(
      'far legs',
      'plum',
      spline('27,56! 68,56! 63,70 62,83! 52,83! 54,77 53,66! 38,66! 33,75 31,83! 21,83! 24,76 26,66'),
    );
    piece('eye', 'indigo', circle(12, 5.6, 2.8));
    const outline = spline(
      '1,8 4,4.6 8,3 13,.6 20,3 25,12 28,26 33,38 41,41 53,39 66,44 77,55 87,59 95,54 99,42! 100,56 92,67 80,69 75,68! 76,76 77,85! 65,85! 66,78 63,71! 55,73 46,72! 45,78 46,85! 34,85! 35,78 33,68 24,59 18,44 16,27 14.6,16 11,12.4 4,11.8',
    );
    piece('body', 'lilac', subtract(outline, circle(12, 5.6, 1.4)));
    piece(
      'throat and chest',
      'dawn',
      spline('0,9.4! 6,9.6 12,9! 17,14 20,28 23,44 29,56 34,62 34.4,72! 10,62! 0,20!'),
      outline,
    );
    piece('belly', 'dawn', spline('46,73! 47.4,64! 54,65.4 60.4,63.6! 63.4,72! 55,77'), outline);
    piece(
      'back stripes',
      'purple',
      unite(
        stroke('25,10,0 29,27,4 34,38,5 42,41,6 53,39,7 66,44,7 77,55,5 87,59,4 95,54,3 99,43,1'),
        tufts('39,40 53,39 66,44 75,53', 6, 100, 120, 16, 5.6, -1),
        tufts('28,19 30,28 34,36', 3, 160, 140, 9.6, 4),
        tufts('83,57 91,56', 2, 105, 70, 8, 4),
      ),
      outline,
    );
    piece('shoulder line', 'plum', stroke('43,55,0 47,62,2.2 46,73,1.6'), outline);
    piece('haunch line', 'plum', stroke('62,55,0 60.4,63,2.2 63,72,1.6'), outline);
  },
});
