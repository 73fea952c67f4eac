import {
  band,
  circle,
  defineMotif,
  grow,
  limb,
  mirror,
  petal,
  place,
  polygon,
  scallops,
  spline,
  star,
  unite,
  type Region,
} from '../../src/kit';

// A pair hung by their laces: known by the tall boot, stacked heel and toothed blade.
export default defineMotif({
  title: 'Ice Skates',
  tags: ['figure skates', 'skating', 'winter', 'sport', 'rink', 'pond', 'boots'],
  sizeIn: 12,
  pack: '2027-01',
  draw(piece) {
    piece(
      'hanging laces',
      'red',
      unite(
        limb('49,8,1.6 38,22 29,40'),
        limb('49,8,1.6 61,17 71,31'),
        mirror(unite(band(petal(49, 8, -22, 17, 9), 1.6), circle(49, 8, 2.2)), 49),
      ),
    );
    for (const [side, pose] of [
      ['far', { x: 75, y: 31, turn: 14, flip: true }],
      ['near', { x: 25, y: 40, turn: -16 }],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece(
        `${side} blade`,
        side === 'far' ? 'char' : 'grey',
        posed(
          unite(
            spline(
              '-28,46! -25,45! -22,51 -14,53 28,53! 26,56.6! -16,56.6 -24,55! -27,54.6! -26.4,52! -29,51! -27.6,49!',
            ),
            polygon('-18,45 -11,45 -13,54 -16,54'),
            polygon('-5,44 1,43 -1,54 -4,54'),
            polygon('14,46 21,46 19,54 16,54'),
          ),
        ),
      );
      piece(`${side} sole`, 'bark', posed(spline('-25,41! 24,35! 23,48! 12,48! 11,42.6! 4,43.6 -6,47 -18,47 -24,45')));
      const boot = piece(
        `${side} boot shadow`,
        'slate',
        posed(
          spline(
            '0,0! 10,1.6 22,0! 21,12 21.6,23 24.6,32 23.6,39! 10,39.6 -4,43.6 -18,44 -25,42! -24,35 -14,30.6 -4,23 0,13',
          ),
        ),
      );
      const upper = piece(`${side} boot`, 'white', grow(boot, -0.9));
      piece(`${side} heel counter`, 'mist', posed(spline('18,0! 17,14 16,25 9,32 6,42! 28,42! 28,0!')), upper);
      piece(
        `${side} lacing`,
        'red',
        posed(limb('0,8,1.4! 6,11! -1,15! 4.6,19.6! -4,22.6! 0,28! -9,27! -6,33! -14,30.6!')),
      );
      piece(`${side} cuff`, 'sea', posed(unite(scallops('1,1 11,2.6 21,1', 6, 3.4))));
      piece(`${side} snowflake`, 'blue', posed(star(12, 17, 6, 4.6, 1.9)));
    }
  },
});
