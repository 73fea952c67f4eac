import { defineMotif, limb, mirror, place, soften, spline, unite, type Region } from '../../src/kit';

// A two-handled dairy churn with a mushroom lid and a cow on its painted band.
export default defineMotif({
  title: 'Milk Can',
  tags: ['milk churn', 'dairy', 'farm', 'farmhouse', 'country', 'vintage', 'cow', 'rustic'],
  sizeIn: 12,
  pack: '2027-08',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: 4 });
    piece('handle', 'steel', tilted(mirror(limb('14,-24,4 27,-27 33,-18 25,-3'))));
    const can = piece(
      'can',
      'grey',
      tilted(mirror(spline('-.1,-38! 15,-38! 14.6,-26 20,-17 26,-8! 26,41! 28,42! 28,47! 15,50.6 -.1,51.6!'))),
    );
    piece(
      'can light',
      'silver',
      tilted(spline('-12.6,-30! 6,-30! 8,-20 15,-6! 15,44! -4,45.4 -23.6,42! -23.6,-7.4! -15,-20')),
      can,
    );
    piece('shine', 'white', tilted(spline('-8,-27! -8,-17 -14,-5! -19.6,-6.4! -12,-17')));
    piece(
      'lid',
      'steel',
      tilted(
        unite(
          spline('-20,-36 -13,-42 0,-44 13,-42 20,-36 13,-31.6 0,-30.6 -13,-31.6'),
          limb('-8,-42,3.6 -6,-51 6,-51 8,-42'),
        ),
      ),
    );
    piece('lid light', 'silver', tilted(spline('-15,-36.6! -5,-41 9,-40! -3,-36.6')));
    piece('painted band', 'red', tilted(spline('-26.6,0! 0,4 26.6,0! 26.6,34! 0,38.6 -26.6,34!')));
    piece(
      'cow',
      'white',
      tilted(
        soften(
          spline(
            '-21,16! -17,11! -18.6,5.6! -14.6,8.8! -12,5.6! -12,9.6! -7.6,9! -8.6,12! 2,13 14,11.6! 19,14 21.6,25! 18.6,25! 17,16! 15.6,22! 16.4,33! 13,33! 11.4,25! 10,28.6 6.6,28.6 5,25.6! -4,25.4! -5,34! -8.4,34! -9.4,23.6 -13,18! -19.6,19.4!',
          ),
          0.6,
        ),
      ),
    );
  },
});
