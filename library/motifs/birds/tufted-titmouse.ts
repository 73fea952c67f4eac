import { circle, defineMotif, ellipse, leaf, limb, move, place, spline, stroke, tufts, unite } from '../../src/kit';

// Peering down from a twig: known by its gray crest, big black eye and peach flank.
export default defineMotif({
  title: 'Tufted Titmouse',
  tags: ['songbird', 'backyard', 'feeder', 'winter', 'crest', 'gray', 'woodland', 'beech'],
  sizeIn: 12,
  pack: '2027-01',
  scenery: ['twig', 'beech leaf', 'leaf vein'],
  draw(piece) {
    piece('twig', 'bark', unite(limb('14,92,4 36,81,3.4 62,75,2.8 88,76,1.6'), limb('34,82,2 46,90,1.4')));
    for (const pose of [
      { x: 84, y: 76, turn: 28 },
      { x: 44, y: 89, turn: 14 },
      { x: 27, y: 85, turn: -150 },
    ]) {
      piece('beech leaf', 'gold', place(leaf(0, 0, 0, 21, 10, 1), pose));
      piece('leaf vein', 'rust', place(stroke('-1,0,1.4 8,1,1.3 17,.6,0'), pose));
    }
    piece(
      'leg',
      'char',
      unite(
        ...(
          [
            [46, 77],
            [57, 75],
          ] as const
        ).map(([x, y]) =>
          move(
            unite(limb('-4,-13,1.8 0,0,1.5'), limb('-3,2.6,1.2 0,0,1.5! 3,0 4,2.4,1.2'), limb('0,0,1.4 1,3.4,1.2')),
            x,
            y,
          ),
        ),
      ),
    );
    const tail = piece('tail', 'char', spline('32,38! 6,15! 2,17 2,20! -1,22! 25,49!'));
    piece('tail feathers', 'grey', unite(leaf(30, 41, -135, 35, 3.6), leaf(28, 45, -140, 34, 3.4)), tail);
    piece('beak', 'black', spline('82,33! 87,35.6 89.6,39! 86,39.6 81,39!'));
    const body = piece(
      'body',
      'grey',
      spline(
        '84,33! 83,25 78,16 68,5! 68.4,11! 62,8! 63.6,14.6! 58.6,14! 59,21 53,28 40,32 26,35! 21,45! 30,56 42,66 57,68 71,61 79,49 82,40!',
      ),
    );
    piece('underside', 'silver', spline('86,29! 77,25 70,28 66,35 59,41 42,46 20,43! 26,66 60,76 84,56'), body);
    piece(
      'breast',
      'white',
      unite(
        spline('84,30! 77,26 71,28.6 67,36 62,43 64,52 73,52 80,43'),
        tufts('64,49 68,53 73,51', 4, 148, 134, 14, 5),
      ),
      body,
    );
    piece(
      'flank',
      'orange',
      unite(spline('33,50 46,47 59,45 59,53 50,58 40,57'), tufts('42,54 47,57 53,56', 3, 194, 168, 12, 4)),
      body,
    );
    piece(
      'crest light',
      'silver',
      unite(leaf(79, 24, -122, 17, 3.6), leaf(77, 23, -146, 16, 3.4), leaf(75, 23, -172, 13, 3)),
      body,
    );
    const wing = piece('wing', 'char', spline('60,36 59,45 48,51 33,51 15,45! 30,39 46,33 55,32'));
    piece(
      'flight feathers',
      'mist',
      unite(leaf(48, 38, 168, 27, 2.6), leaf(49, 42, 172, 28, 2.6, -1), leaf(50, 45.6, 172, 22, 2.4, -1)),
      wing,
    );
    piece(
      'shoulder',
      'slate',
      unite(spline('46,33 55,30.6 61,36 58,45 49,44'), tufts('49,34 51,40 55,44', 4, 168, 152, 12, 5)),
    );
    piece('forehead patch', 'black', ellipse(83.6, 31, 3.4, 4.4), body);
    piece('eye patch', 'cream', ellipse(74.6, 32.6, 4.2, 3.8));
    piece('eye', 'black', circle(75, 32.6, 2.6));
    piece('eye glint', 'white', circle(75.7, 31.7, 0.75));
  },
});
