import { circle, defineMotif, grow, limb, mirror, move, rectangle, scallops, spline, unite, weld } from '../../src/kit';

// The old Shaker emblem: an open hand with a heart in its palm.
export default defineMotif({
  title: 'Heart in Hand',
  tags: ['valentine', 'love', 'friendship', 'shaker', 'charity', 'folk art', 'palm'],
  sizeIn: 10,
  pack: '2027-02',
  draw(piece) {
    const fingers = [
      '38,50,9.6 35.4,30,8.6 34,13,7',
      '48,48,9.6 48,26,8.8 48,6,7.2',
      '57,50,9.4 59.6,29,8.4 61,12,7',
      '65,56,8.6 70,41,7.4 73,27,6.2',
      '39,72,15 25,60,10 20,50,8.4 15,45,7',
    ];
    piece(
      'hand',
      'tan',
      weld(
        unite(
          spline('33,46 50,43 68,50 69,66 63,80 63,92! 39,92! 38,80 32,66'),
          ...fingers.map(finger => limb(finger)),
        ),
        1,
      ),
    );
    const heart = move(mirror(spline('-.1,-6! 4,-11 10,-10.6 12.6,-4 8,5 -.1,13!')), 50, 62);
    piece('heart outline', 'parch', grow(heart, 2));
    piece('heart', 'red', heart);
    piece('lace', 'white', unite(scallops('38,87 51,88 64,87', 6, 3.4), rectangle(36, 87, 30, 6)));
    piece('cuff', 'navy', spline('35,89! 51,90.4 67,89! 70,104! 51,106 32,104!'));
    piece('button', 'gold', circle(60, 97.6, 2.8));
  },
});
