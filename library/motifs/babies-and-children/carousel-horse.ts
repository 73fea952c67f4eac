import {
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  petal,
  place,
  polygon,
  rectangle,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
  weld,
} from '../../src/kit';

// A jumper on a twisted brass pole, with an arched neck and a plume.
export default defineMotif({
  title: 'Carousel Horse',
  tags: ['merry-go-round', 'pony', 'carnival', 'fair', 'nursery', 'ride', 'vintage', 'circus'],
  sizeIn: 18,
  draw(piece) {
    piece('pole stripe', 'magenta', rectangle(48.2, 2, 3.6, 102));
    piece(
      'pole',
      'gold',
      subtract(
        unite(rectangle(47.4, 0, 5.2, 106), circle(50, -2, 4.2), ellipse(50, 3, 5, 1.6), ellipse(50, 106, 7, 2.4)),
        ...[9, 16, 23, 74, 81, 88, 95].map(y => polygon(`48.4,${y + 2} 51.6,${y - 1} 51.6,${y + 2} 48.4,${y + 5}`)),
      ),
    );
    piece(
      'far leg',
      'slate',
      unite(limb('34,56,10 21,54,6 14,54,5! 10,62,3.4 9,67,4'), limb('66,60,12 67,72,7 73,78,4.4! 70,86,3.4 68,90,4')),
    );
    const tail = piece(
      'tail',
      'plum',
      spline('76,47! 82,39 91,39 96,48 95,59 101,66! 95,66 92,63! 93,70 97,75! 88,72 84,62 85,50 80,51!'),
    );
    piece('tail light', 'pink', stroke('80,45,0 87,42.6,3 91,50,4 89.6,61,3 92,70,0'), tail);
    piece(
      'mane',
      'plum',
      unite(spline('26,16 38,16 46,30 47,44 36,38'), tufts('28,16 36,19 40,27 41,37', 6, -24, 50, 12, 6.4, -1.8)),
    );
    piece(
      'plume',
      'magenta',
      unite(petal(23, 17, -122, 13, 5, -1), petal(23, 17, -92, 15, 5.4, -1.6), circle(23, 17, 1.6)),
    );
    const horse = piece(
      'horse shadow',
      'mist',
      weld(
        unite(
          spline(
            '24,17! 27,13 30.6,10.6! 31,14 30.6,17! 38,23 41,35 46,44 58,46 70,43 79,48 80,58 70,65 54,67 38,65 29,58 26,48 28,36! 23,37 19,43 14,44 10.6,40 13,32 18,22',
          ),
          limb('36,59,11 25,66,6.4 19,69,5! 24,76,3.4 28,79,4'),
          limb('72,55,15 78,67,8 86,72,4.8! 88,81,3.4 90,86,4'),
        ),
        1.2,
      ),
    );
    piece(
      'horse',
      'white',
      subtract(
        move(horse, 0.6, -2.6),
        stroke('27,37,3 31,33,2.4 32,27,0'),
        polygon('0,64 17,66 26,72 40,70 76,70 94,74 94,99 0,99'),
      ),
      horse,
    );
    piece(
      'hoof',
      'gold',
      unite(
        ...(
          [
            [9, 68, 6],
            [29, 79.6, -56],
            [67.6, 91, 24],
            [90.4, 87, -20],
          ] as const
        ).map(([x, y, degrees]) =>
          place(soften(polygon('-2.3,-1.4 2.3,-1.4 3,4 -3.4,4'), 0.6), { x, y, turn: degrees }),
        ),
      ),
    );
    piece('forelock', 'plum', spline('27,17! 21,16 16,20 14,26! 19,23 24,21'));
    piece(
      'fringe and breast collar',
      'gold',
      unite(
        scallops('44,47 45,56 54,60.6 64,57 67,47', 10, 2.4),
        ellipse(55, 52, 11, 7),
        limb('44,47,3.6 36,52 27,52.6'),
      ),
    );
    piece('blanket', 'teal', spline('43,42! 56,45.4 67,43.4! 64,55 54,59 45.6,55'));
    piece('saddle', 'magenta', spline('42,39 46,39 53,43 61,41 66,37 67,42 62,49 54,52 46,48'));
    piece(
      'bridle and rein',
      'magenta',
      unite(
        stroke('12.4,33,1.6 17,35.4 20.6,40.6'),
        stroke('17,35.4,1.5 25,29 29,17'),
        stroke('18,38,1.3 27,45 37,45 44,41'),
      ),
    );
    piece('rosette', 'gold', circle(17.6, 36, 1.8));
    piece('eye', 'indigo', ellipse(21, 27, 1.4, 1.7, 20));
    piece('nostril', 'mist', ellipse(13.6, 39.4, 0.9, 1.3));
  },
});
