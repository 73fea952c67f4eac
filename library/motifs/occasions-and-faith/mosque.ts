import {
  circle,
  defineMotif,
  mirror,
  move,
  place,
  polygon,
  rectangle,
  scallops,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Mosque',
  tags: ['masjid', 'islam', 'muslim', 'ramadan', 'eid', 'minaret', 'dome', 'crescent', 'faith'],
  sizeIn: 16,
  draw(piece) {
    const onion = mirror(spline('-.1,-34! 5,-28.6 15,-22 20.6,-12 17,0! -.1,0!'));
    const archway = (x: number, top: number, half: number, base: number): Region =>
      move(
        mirror(
          spline(
            `-.1,${top}! ${half * 0.7},${top + half * 0.6} ${half},${top + half * 1.5}! ${half},${base}! -.1,${base}!`,
          ),
        ),
        x,
        0,
      );
    for (const x of [-44, 44]) {
      const tower = piece(
        'minaret',
        'cream',
        move(
          mirror(polygon('-.1,19 2.8,19 2.8,30 5.6,30 5.6,33 3.4,36 3.6,54 6.4,54 6.4,57 4,60 4.6,92 -.1,92')),
          x,
          0,
        ),
      );
      piece(
        'minaret shade',
        'tan',
        unite(
          rectangle(x + 1, 18, 7, 75),
          rectangle(x - 7, 33, 14, 3),
          rectangle(x - 7, 57, 14, 3),
          archway(x, 22, 1.3, 29),
        ),
        tower,
      );
      piece('minaret cap', 'sea', place(stretch(onion, 0.23, 0.38), { x, y: 20 }));
    }
    piece(
      'crescent finial',
      'gold',
      unite(subtract(circle(0, 6, 6), circle(2.2, 4.2, 4.9)), stroke('0,11,1.4 0,21'), circle(0, 16, 2)),
    );
    piece('side dome', 'sea', mirror(place(onion, { x: 28, y: 64, scale: 0.48 })));
    piece('drum', 'gold', rectangle(-17, 50, 34, 10));
    const dome = piece('great dome', 'sea', move(onion, 0, 52));
    piece('dome shade', 'teal', spline('0,17! 10,34 11,44 8,53! 24,53! 24,17!'), dome);
    piece('dome shine', 'aqua', stroke('-3,25,0 -13,35,4.4 -13.6,48,0'));
    piece('prayer hall', 'tan', rectangle(-40, 64, 80, 28));
    piece('cornice', 'cream', rectangle(-40, 63, 80, 3.4));
    piece('window', 'indigo', mirror(unite(archway(22.6, 71, 3.2, 86), archway(33, 71, 3.2, 86))));
    piece('portal', 'cream', unite(rectangle(-16, 57, 32, 35), scallops('-13.6,57 13.6,57', 7, 2.3)));
    piece('tile panel', 'sea', rectangle(-12.6, 61, 25.2, 31));
    piece('arch', 'gold', archway(0, 62.6, 10, 92));
    piece('doorway', 'indigo', archway(0, 66.6, 7.2, 92));
    piece('steps', 'bark', unite(rectangle(-51, 91, 102, 3.4, 1), rectangle(-20, 93, 40, 4, 1)));
  },
});
