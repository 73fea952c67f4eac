import {
  band,
  defineMotif,
  grow,
  leaf,
  limb,
  place,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

// A planked dinghy seen from above its bow, with two seats and its oars out.
export default defineMotif({
  title: 'Rowboat',
  tags: ['boat', 'dinghy', 'skiff', 'oars', 'rowing', 'lake', 'fishing', 'summer'],
  sizeIn: 16,
  pack: '2027-06',
  scenery: ['water', 'ripple'],
  draw(piece) {
    piece(
      'water',
      'lake',
      spline('2,62! 20,54 60,44 98,46! 90,51! 103,57! 88,62! 96,69! 70,75 40,77 14,73! 24,69! 4,68! 14,64!'),
    );
    const oar = weld(
      unite(limb('0,0,2.8 8,0,2.2 36,0,2.2'), soften(spline('32,-1! 41,-3.4 52,-3.8! 52,3.8! 41,3.4 32,1!'), 0.9)),
      1,
    );
    const hull = piece('hull', 'white', spline('5,31! 50,36 92,29! 89,44 84,52! 58,63 34,66 19,63! 9,49'));
    piece('lower plank', 'sand', spline('7,46! 32,58 60,55 92,39! 92,70! 7,70!'), hull);
    piece('bottom paint', 'red', spline('10,54! 33,62 60,59 90,45! 92,70! 7,70!'), hull);
    piece('top plank', 'sea', stroke('3,33,9 30,47,10 62,44,10 94,30,9'), hull);
    const opening = spline('5,30! 24,21 50,16 75,16! 85,21 92,30! 63,43 32,45 15,39');
    const inside = piece('inside', 'bark', opening);
    piece(
      'floor',
      'brown',
      unite(
        spline('16,38! 44,28 74,25! 86,34! 50,50'),
        ...[22, 42, 64].map(x => stroke(`${x},14,1.8 ${x + 1},26 ${x + 5},36`)),
      ),
      inside,
    );
    piece(
      'seat',
      'sand',
      unite(
        polygon('25,24 33,22 47,45 37,47'),
        polygon('51,19.6 59,19 74,40 65,44'),
        polygon('2,30 16,23 20,42 10,42'),
      ),
      inside,
    );
    piece('gunwale', 'tan', unite(band(grow(opening, 1), 2.8), limb('5.4,31,3.4 4.4,26,3')));
    for (const pose of [
      { x: 48, y: 27, turn: -118, scale: 0.66 },
      { x: 50, y: 32, turn: 52 },
    ]) {
      const shaft = piece('oar', 'gold', place(oar, pose));
      piece('oar tip', 'red', place(rectangle(45, -6, 4, 12), pose), shaft);
    }
    piece('ripple', 'white', unite(leaf(28, 71, 0, 30, 2, 1), leaf(78, 60, -16, 16, 1.8, 0.6)));
  },
});
