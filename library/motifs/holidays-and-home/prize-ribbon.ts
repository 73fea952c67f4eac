import { circle, defineMotif, place, radial, soften, spline, star, unite, type Region } from '../../src/kit';

// A pleated first-place rosette with fluttering tails.
export default defineMotif({
  title: 'Prize Ribbon',
  tags: ['blue ribbon', 'rosette', 'first place', 'award', 'winner', 'county fair', 'quilt show', 'champion'],
  sizeIn: 12,
  pack: '2027-08',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 30, turn: -8 });
    piece(
      'side tail',
      'indigo',
      tilted(
        unite(
          spline('-18,12! -3,17! -9,40 -17,64! -22,54! -33,56! -23,34'),
          spline('18,12! 3,17! 8,40 18,63! 22,53! 33,54! 23,34'),
        ),
      ),
    );
    piece('middle tail', 'blue', tilted(spline('-8,16! 8,16! 7,44 9,74! 0,66! -8,75! -10,44')));
    piece('outer ruffle', 'indigo', tilted(unite(circle(0, 0, 25), radial(circle(0, -25, 6.4), 14))));
    piece('inner pleats', 'blue', tilted(soften(star(0, 0, 14, 28.6, 21.6), 0.8)));
    piece('button rim', 'gold', tilted(circle(0, 0, 17.4)));
    piece('button', 'parch', tilted(circle(-0.6, -0.6, 14.2)));
    piece(
      'number one',
      'indigo',
      tilted(
        soften(
          spline(
            '-7,-5! -3.6,-7.4 -1.4,-11! 2.6,-11! 2.6,6! 6,6.6! 6,9.6! -6.4,9.6! -6.4,6.6! -2.8,6! -2.8,-3.6! -6,-2.2!',
          ),
          0.5,
        ),
      ),
    );
  },
});
