import {
  circle,
  defineMotif,
  feathers,
  leaf,
  limb,
  mirror,
  polygon,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Seen from below: known by its fanned brick-red tail, dark shoulder bars and streaked belly band.
export default defineMotif({
  title: 'Red-Tailed Hawk',
  tags: ['hawk', 'redtail', 'raptor', 'bird of prey', 'soaring', 'flying', 'buzzard', 'prairie', 'brown'],
  sizeIn: 20,
  draw(piece) {
    const bank = (shape: Region): Region => turn(shape, 20);
    const pair = (shape: Region): Region => bank(mirror(shape));
    const tail = piece('tail', 'rust', bank(feathers('-1.6,12 1.6,12', 6, 124, 56, 22, 6.6)));
    piece(
      'tail feathers',
      'orange',
      bank(unite(...[117, 99, 81, 63].map(degrees => leaf(0, 13, degrees, 19.6, 3)))),
      tail,
    );
    const wings = piece(
      'wings',
      'brown',
      pair(
        spline(
          '-1,-6! 10,-9 22,-14 34,-16 47,-22! 40,-14.6! 52,-17! 42,-10.6! 53,-10.6! 42,-6.4! 51,-4! 41,-2.4! 47,2! 39,2! 40,6! 34,6.6! 33,10! 28,9.6! 26,13! 21,11.6! 18,14! 14,12! 10,13.6! -1,9!',
        ),
      ),
    );
    piece(
      'flight feathers',
      'sand',
      pair(
        spline(
          '-1,-5! 22,-12 39,-15! 35,-11! 41,-10! 35.6,-7! 41,-4.6! 35,-3.4! 38,0.6! 32,0! 33,5! 28,3! 27,8.6! 23,5.6! 20,10! 17,6.6! 13,10.4! 10,7! -1,8!',
        ),
      ),
      wings,
    );
    piece(
      'wing linings',
      'parch',
      pair(
        spline(
          '-1,-6! 12,-9 23,-13 33,-13! 29,-9.6! 33,-7! 28,-6! 30,-2! 24.6,-2.6! 25,2! 20,0! 19,4! 15,1.6! 12,5! -1,3!',
        ),
      ),
      wings,
    );
    piece(
      'shoulder bar',
      'bark',
      pair(unite(stroke('3,-6,3.6 12,-8.4,4 23,-13,2.6'), stroke('22,-13,2 27,-11,2.8 27,-4,0'))),
    );
    const body = piece('body', 'cream', pair(spline('-0.1,-11! 5,-9 7,-1 6.4,8 3.6,16 -0.1,20!')));
    piece('breast', 'white', pair(spline('-0.1,-10! 4.6,-7 5,1! 3,-1! 2,3! -0.1,1!')), body);
    piece(
      'belly band',
      'bark',
      pair(polygon('-0.1,4 1.4,5.4 2.8,2.6 4,5 7,1.6 6.4,9.6 4.6,7.4 3.4,11 1.8,8 -0.1,11.6')),
      body,
    );
    piece('foot', 'gold', pair(unite(limb('2.2,12.6,1.5 2,15.6'), feathers('2,14.6 2.1,14.6', 2, 104, 70, 4, 1.4))));
    const head = piece(
      'head',
      'bark',
      bank(
        spline(
          '4.6,-17! 1,-19.6 -3.4,-18.4 -5.4,-13.6 -7,-6! -4,-8! -2.6,-5.4! 0,-8! 2.6,-5.6! 4,-8.4! 6.6,-6.4! 4.6,-11 5,-13.4!',
        ),
      ),
    );
    piece('cheek', 'tan', bank(spline('5,-14! 0,-13.6 -3,-14! -2,-9.6! 0,-11! 1.6,-8! 3,-10! 5,-9!')), head);
    piece('beak base', 'gold', bank(polygon('4,-17.4 6,-16.8 6,-13.6 2.6,-14')));
    piece('beak', 'char', bank(spline('5.4,-17! 7.8,-15.8 8.2,-12.4! 6.8,-13.6 5,-13.8!')));
    piece('eye', 'gold', bank(circle(1.4, -16.2, 1.35)));
    piece(
      'pupil and brow',
      'black',
      bank(unite(circle(1.5, -16.3, 0.8), stroke('-1.4,-17.6,0 1.4,-17.4,1 4,-16.4,0'))),
    );
  },
});
