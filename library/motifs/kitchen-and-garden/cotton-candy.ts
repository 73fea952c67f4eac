import { defineMotif, place, polygon, puff, soften, spline, stroke, unite, weld, type Region } from '../../src/kit';

// A cloud of pink and blue spun sugar wound onto a thin, striped paper cone.
export default defineMotif({
  title: 'Cotton Candy',
  tags: ['candy floss', 'fairy floss', 'fair', 'carnival', 'sweet', 'pink', 'circus', 'treat'],
  sizeIn: 12,
  pack: '2027-08',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: 14 });
    const cone = piece('paper cone', 'sea', tilted(soften(polygon('-6.6,4 6.6,4 2,56 -2,56'), 1.4)));
    piece(
      'cone stripe',
      'white',
      tilted(unite(...[24, 34, 44].map(y => stroke(`-10,${y + 5},4.4 10,${y - 5}`)))),
      cone,
    );
    const floss = piece(
      'blue floss',
      'aqua',
      tilted(weld(puff('0,-48 17,-41 24,-20 19,1 0,9 -19,1 -24,-20 -17,-41', 13, 9, 0.14, 5), 2)),
    );
    piece('floss shade', 'coral', tilted(spline('-38,6! -22,8 -10,3 4,3 16,-4 26,-7 38,-18! 38,-62! -38,-62!')), floss);
    piece(
      'pink floss',
      'pink',
      tilted(spline('-38,4! -22,5 -11,-1 2,-2 12,-9 21,-14 24,-25 28,-33 30,-52! 10,-64! -38,-62!')),
      floss,
    );
    piece(
      'wisp',
      'white',
      tilted(
        unite(
          stroke('-30,-42,4 -14,-39,3.4 6,-46,0'),
          stroke('34,-42,4 16,-28,3.6 -10,-26,0'),
          stroke('-38,-20,4 -20,-13,3.6 4,-15,0'),
        ),
      ),
      floss,
    );
  },
});
