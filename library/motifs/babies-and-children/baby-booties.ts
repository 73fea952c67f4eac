import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  mirror,
  move,
  petal,
  place,
  scallops,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// A pair of knitted booties, with turned cuffs and ribbon ties.
export default defineMotif({
  title: 'Baby Booties',
  tags: ['shoes', 'bootees', 'knitted', 'nursery', 'baby shower', 'newborn', 'infant', 'pink', 'baby boy', 'baby girl'],
  sizeIn: 12,
  draw(piece) {
    for (const [side, pose] of [
      ['far', { x: 34, y: -17, turn: 8 }],
      ['near', { x: 0, y: 0, turn: -8 }],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      const cuff = unite(
        spline('0,5 7,-.6 19,-2.4 31,-.6 38,5 36,18 19,21 2,18'),
        scallops('3,17 19,21 35,17', 6, 3.8),
      );
      const bootie = spline('5,10! 33,10! 34,24 44,28 56,34 60,45 53,54 34,57 12,55 1,48 2,35 6,24');
      piece(`${side} sole and lining`, 'magenta', posed(unite(bootie, move(bootie, 1, 2), grow(cuff, 1.4))));
      piece(
        `${side} bootie`,
        'pink',
        posed(
          subtract(
            intersect(
              bootie,
              unite(
                spline('-5,0! 70,0! 66,38! 52,47 34,50 14,48 -5,40!'),
                scallops('0,43 14,48.6 34,50.6 52,47.6 61,41', 12, 3),
              ),
            ),
            stroke('27,33,0 31,41,2 42,44,2 54,39,0'),
          ),
        ),
      );
      piece(`${side} cuff`, 'white', posed(subtract(cuff, ellipse(19, 5.4, 14, 4.2))));
      piece(
        `${side} bow`,
        'sea',
        posed(
          place(
            unite(
              mirror(
                unite(
                  subtract(petal(0, 0, -16, 13, 9), ellipse(8, -2.3, 2.6, 1.4, -16)),
                  limb('0,0,2.4 4,5,2.6 6,10,3'),
                ),
              ),
              circle(0, 0, 2.8),
              limb('0,0,3 -14,1 -26,-3'),
            ),
            { x: 32, y: 28, turn: -4 },
          ),
        ),
      );
    }
  },
});
