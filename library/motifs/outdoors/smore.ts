import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  move,
  place,
  polygon,
  rim,
  soften,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A toasted marshmallow and melting chocolate squeeze out between two graham crackers.
export default defineMotif({
  title: "S'more",
  tags: ['smores', 'marshmallow', 'campfire', 'camping', 'chocolate', 'graham cracker', 'summer', 'treat'],
  sizeIn: 12,
  pack: '2027-08',
  draw(piece) {
    const cracker = soften(polygon('-47,2 -4,-16 47,-4 8,18'), 2.4);
    const layCracker = (y: number, lean: number): void => {
      const posed = (shape: Region): Region => place(shape, { x: 50, y, turn: lean });
      piece('cracker edge', 'tan', posed(soften(polygon('-42,0.6 -4,-14 42,-4 42,4.6 8,24 -42,9.6'), 2)));
      piece('cracker', 'sand', posed(cracker));
    };
    layCracker(66, 1);
    piece(
      'chocolate',
      'brown',
      weld(
        unite(
          soften(polygon('14,57 48,44 86,53 86,61 57,78 14,65'), 1.6),
          limb('30,66,7 30,74,4.6 30,83,5.6'),
          limb('70,66,7 71,77,5'),
        ),
        2,
      ),
    );
    piece(
      'chocolate shine',
      'rust',
      unite(stroke('40,70,0 50,73.4,2 57,74.6,2.2! 66,70,0'), leaf(29.4, 83, -90, 9, 1.7)),
    );
    const mallow = piece(
      'marshmallow shade',
      'silver',
      weld(
        unite(
          spline('20,32 50,26 80,30 87,42 82,55 66,64 50,68 32,63 17,57 13,44'),
          limb('46,62,9 45,72,6'),
          limb('78,52,8 81,65,5.4'),
        ),
        2,
      ),
    );
    piece('marshmallow', 'white', intersect(grow(mallow, -0.7), move(mallow, -1.4, -2)));
    piece('toasting', 'gold', spline('8,30! 92,24! 90,39! 80,42 73,47 64,48 55,53 44,48 34,48 24,44 10,44!'), mallow);
    piece('scorch', 'rust', spline('8,30! 92,24! 88,33! 76,39 66,44 56,49 44,45 30,43 10,39!'), mallow);
    layCracker(23, -5);
    const onTop = (shape: Region): Region => place(shape, { x: 50, y: 23, turn: -5 });
    piece('cracker light', 'cream', onTop(rim(grow(cracker, -1), 3, 2.4)));
    piece('score line', 'tan', onTop(limb('-22,-6,1.3 25,6.4')));
    piece(
      'docking hole',
      'bark',
      onTop(
        unite(
          ...[0, 1, 2].flatMap(step => [
            ellipse(-23 + step * 13, 1.4 + step * 3.6, 1.9, 1.2),
            ellipse(-3 + step * 13, -7.6 + step * 3.2, 1.9, 1.2),
          ]),
        ),
      ),
    );
  },
});
