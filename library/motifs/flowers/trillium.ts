import {
  circle,
  defineMotif,
  intersect,
  leaf,
  limb,
  move,
  petal,
  place,
  radial,
  spline,
  subtract,
  unite,
  weld,
  type PartPlacement,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Trillium',
  tags: ['white', 'wake robin', 'woodland', 'wildflower', 'spring', 'ontario'],
  sizeIn: 10,
  draw(piece) {
    const whorl = (shape: Region, placements: readonly PartPlacement[]): Region =>
      unite(circle(0, 0, 4), ...placements.map(placement => place(shape, placement)));
    const leaves = [
      { turn: -6, scale: 0.92 },
      { turn: 112, flip: true },
      { turn: 238, scale: 1.04 },
    ];
    const blade = spline('0,0! -17,-12 -21,-28 -12,-44 2,-57! 11,-43 20,-28 16,-12');
    piece('stem and leaves', 'forest', weld(unite(whorl(blade, leaves), limb('0,0,3.6 5,40,3.4 2,66,3.8')), 0.8));
    piece('leaf light', 'green', whorl(intersect(blade, spline('0,2! -1,-30 2,-58! 30,-58! 30,2!')), leaves));
    piece(
      'sepals',
      'lime',
      whorl(leaf(0, 0, -90, 38, 11, 1.6), [{ turn: 54 }, { turn: 188, scale: 0.94 }, { turn: 298 }]),
    );
    const petals = [{ turn: 2, scale: 0.94 }, { turn: 120 }, { turn: 244, scale: 1.02 }];
    const wavy = spline('0,2! -9,-7 -14,-17 -12,-24 -10,-30 -5,-34 0,-42! 4,-35 10,-30 11.6,-24 13.6,-17 9,-7');
    piece('petal shadows', 'mist', whorl(move(wavy, 1.8, 0), petals));

    piece('petals', 'white', whorl(subtract(wavy, leaf(0, -9, -90, 24, 2.8, 0.8)), petals));
    piece('stamens', 'gold', unite(circle(0, 0, 3), radial(petal(0, 0, 10, 9, 3.6), 6)));
  },
});
