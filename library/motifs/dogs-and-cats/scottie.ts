import { circle, defineMotif, grow, intersect, spline, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Scottie Dog',
  tags: ['scottish terrier', 'scotty', 'puppy', 'pet', 'black dog', 'scotland', 'vintage'],
  sizeIn: 10,
  draw(piece) {
    const dog = piece(
      'dog',
      'black',
      spline(
        '2,24 5,21.6 15,19! 13,15.6! 21,13.6 24,13! 24.6,6 27,0! 30.6,9! 34,0! 37.4,8 38,16! 42,25 49,32 62,33.6 78,32! 81,22 86,12! 88.6,23 87.6,35! 92,44 93,55 97,64 97,74! 83,74! 83.6,71 86,69.6! 81,64! 78,68! 75,64! 71,69.6! 67,65! 62,70.6! 58,66! 53,70.6! 50,67! 49,74! 33,74! 33.6,70.6 37,69! 35,63! 32,65! 29,56 28,47 28,40! 24,41! 21,47! 18.6,44! 14,50! 12,45.6! 7,49! 5,39 4.6,29!',
      ),
    );
    piece(
      'coat highlight',
      'char',
      spline(
        '46,37! 60,38.6 76,37 84,39 88,48 88,56! 83,48! 81,58! 76,49! 72,61! 67,50! 62,62! 58,50! 52,61! 49,50! 42,59! 41,47',
      ),
      dog,
    );
    piece('beard', 'char', spline('7,28! 15,25 23,28 25,37! 21.6,34! 20,42! 17,36.6! 14,44! 11.6,37! 8.6,42!'));
    piece(
      'collar and bow',
      'scarlet',
      unite(
        intersect(stroke('26,44,4.6 37,39,4.6 46,27,4.6'), grow(dog, 0.6)),
        spline('45,28! 41,22 41,15! 46,15.6 50,18! 48,24'),
        spline('45,28! 50,23.6 57,22! 58,27 57,31.6! 50,31'),
        circle(45.6, 27.4, 2.6),
      ),
    );
    piece('eye', 'tan', subtract(spline('18.6,21! 21.4,17.8 26,19.6! 23.2,23.4'), circle(21.9, 19.6, 2.2)));
    piece('eye glint', 'white', circle(21.4, 19.4, 0.85));
  },
});
