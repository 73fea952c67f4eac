import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  move,
  polygon,
  soften,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Seen from the keyboard's right corner, with the wing-shaped lid propped open.
export default defineMotif({
  title: 'Grand Piano',
  tags: ['music', 'instrument', 'keyboard', 'keys', 'classical', 'concert', 'recital', 'pianist'],
  sizeIn: 18,
  draw(piece) {
    const leg = (x: number, y: number, length: number): Region =>
      weld(unite(stroke(`${x},${y},7 ${x},${y + 6},5 ${x},${y + length},2.6`), ellipse(x, y + 7, 3.6, 1.6)), 0.6);
    piece('caster', 'gold', unite(circle(9, 91, 2), circle(56, 100, 2), circle(88, 81, 2)));
    piece(
      'pedals',
      'gold',
      unite(
        limb('30,88,1.6 39,89.6'),
        ...[0, 1, 2].map(pedal =>
          limb(`${30.6 + pedal * 4},${88 + pedal * 0.7},1.4 ${27.6 + pedal * 4},${92 + pedal * 0.7},2.2`),
        ),
      ),
    );
    piece(
      'lyre',
      'char',
      unite(
        stroke('31,72,2 30,79,2.2 33,87,1.6'),
        stroke('38,73,2 39.4,80,2.2 36.6,88,1.6'),
        limb('30,87,3.2 39.6,88.6'),
      ),
    );
    piece('leg', 'black', unite(leg(9, 66, 24), leg(56, 75, 24), leg(88, 56, 24)));
    const lid = piece('lid', 'black', spline('13,46! 60,35! 76,29 85,19 83,11 72,10 60,10 51,5 43,1!'));
    piece('lid lining', 'steel', soften(grow(lid, -2.2), 0.6));
    piece(
      'lid shine',
      'slate',
      unite(stroke('25,40,0 37,22,5 48,5,3'), stroke('38,36,0 47,22,2 56,8,2')),
      grow(lid, -2.2),
    );
    const body = piece(
      'case',
      'black',
      spline('11,45! 60,35! 80,35.6 93,39 96,44! 96,55! 91,60 79,62.6 72,68 66,74! 56,80! 1,70! 1,62! 10,55!'),
    );
    piece('soundboard', 'gold', spline('19,45.4! 61,37! 79,37.6 91,41 89,46 76,48.6 68,52 62,53!'));
    piece(
      'strings',
      'rust',
      unite(
        limb('36,46,1.4 60,50.4'),
        limb('36,46,1.1 66,39'),
        limb('44,47.4,1.1 77,39.6'),
        limb('52,49,1.1 85,41.4'),
        limb('60,50.4,1.1 74,47'),
      ),
    );
    piece('case shine', 'steel', spline('67,58! 73,53.6 81,51.6 93,48.6! 93,54! 88,57.6 77,60.6 71,65 67,69!'), body);
    piece('lid prop', 'black', limb('76,50,1.7 65,11'));
    piece('music desk', 'black', polygon('24,34 52,38 50,54 21,49'));
    piece('sheet music', 'cream', spline('26,31! 32,30.6 38,33.6! 44,32.6 50,35! 48,50! 42,48 36,48! 30,46 24,46!'));
    piece(
      'notes',
      'black',
      unite(
        stroke('33,42,.9 33.8,35.6! 41.6,37! 40.8,43.6'),
        ellipse(31.6, 42.2, 1.9, 1.4, -15),
        ellipse(39.4, 43.8, 1.9, 1.4, -15),
      ),
    );
    piece('felt', 'rust', stroke('12,56.4,1.6 60,65'));
    piece('key fronts', 'silver', polygon('4,63.6 20,60 53,71 53,75.6 4,66.8'));
    piece('white keys', 'white', polygon('12,56.8 60,65.4 53,73.2 4,64.4'));
    piece(
      'black keys',
      'black',
      unite(
        stroke('12,57,.9 60,65.6'),
        ...[1, 2, 4, 5, 6, 8, 9, 11, 12, 13].map(key =>
          move(polygon('11,56.6 13.1,57 8.6,61.6 6.5,61.2'), key * 3.43, key * 0.615),
        ),
      ),
    );
  },
});
