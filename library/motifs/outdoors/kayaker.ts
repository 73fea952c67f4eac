import { defineMotif, ellipse, limb, petal, place, spline, stroke, unite } from '../../src/kit';

// A paddler reaching into her stroke.
export default defineMotif({
  title: 'Kayaker',
  tags: ['kayak', 'paddle', 'paddling', 'boat', 'lake', 'river', 'water sports', 'summer'],
  sizeIn: 16,
  scenery: ['water', 'wave', 'ripple'],
  draw(piece) {
    piece(
      'water',
      'sea',
      spline('-2,62! 20,56 60,52 100,52! 90,57! 106,60! 84,65! 92,69! 60,73 24,75! 32,71! 4,70! 14,65!'),
    );
    const hull = spline('0,46! 24,47 50,47 78,49 104,48! 92,59 68,65 40,63 14,56');
    piece('hull', 'red', hull);
    piece('deck', 'orange', spline('0,46! 22,44 50,43.6 78,46 104,48! 80,55 54,57 26,53.6'));
    piece('deck stripe', 'yellow', spline('64,48.6! 82,48 99,48.6! 82,51.4 65,52.6!'));
    piece('cockpit', 'indigo', ellipse(46, 49, 15, 4.4, 3));
    piece('far arm', 'sea', limb('48,28,6 57,33,5 65,34,4'));
    piece('ponytail', 'brown', spline('42,11 36,10 32,14 26,16! 32,20 38,18 42,15'));
    piece('shirt', 'sea', spline('38,26 46,23.6 52,28 53,40 54,51! 45,52.6 36,50.6! 36,38'));
    piece(
      'face',
      'tan',
      unite(stroke('45.6,18,4.6 45,26'), spline('42,11 50,9.6 52.6,14 54,17! 52.4,17.8! 51,21.6 46,21.6 41.6,17')),
    );
    const vest = piece(
      'life vest',
      'yellow',
      spline('38,25! 42,24! 46,29! 49,24.6! 52,27 54.6,36 53.6,46! 44,47.6 35.4,45.6! 35.6,34'),
    );
    piece('vest strap', 'indigo', stroke('34,41,1.8 45,42.6 56,41'), vest);
    piece('hair', 'brown', spline('41,11! 48,12! 45.6,16 43,20! 40.6,16'));
    piece('cap', 'red', spline('40,13! 41.6,7.6 47,5.6 52,8 53,10.6! 59,13! 51,13.2'));
    piece('paddle shaft', 'indigo', stroke('79,14,1.8 43,66'));
    for (const pose of [
      { x: 77, y: 17, turn: -55 },
      { x: 48, y: 58.6, turn: 125 },
    ])
      piece('paddle blade', 'yellow', place(petal(0, 0, 0, 19, 9), pose));
    piece('near arm', 'sea', limb('40,30,6.6 43,40,5.4 47,43,4.8 55,46,4'));
    piece('hand', 'tan', unite(ellipse(56.6, 46.4, 3, 2.6), ellipse(65.4, 33.8, 3, 2.6)));
    piece(
      'wave',
      'aqua',
      spline(
        '12,57! 26,62 33,64 31,60! 37,64 42,69 50,67 56,62! 56,65 70,63 86,59 98,54! 88,64 68,68 50,73 37,74 28,67',
      ),
    );
    piece('ripple', 'white', unite(stroke('28,68,0 39,72,2 54,69,0'), stroke('70,65,0 84,62,1.8 96,56,0')));
  },
});
