import {
  circle,
  defineMotif,
  ellipse,
  grow,
  mirror,
  place,
  polygon,
  rectangle,
  scallops,
  soften,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Camper Trailer',
  tags: ['camping', 'caravan', 'rv', 'vintage', 'retro', 'travel', 'road trip', 'glamping', 'summer', 'aqua'],
  sizeIn: 16,
  scenery: ['pine', 'campsite', 'ground shadow'],
  draw(piece) {
    piece(
      'pine',
      'forest',
      place(mirror(polygon('-.1,0 5,12 2.6,11.4 8,24 4.4,23 11,36 6,35 13.6,48 2,47 2,62 -.1,62')), { x: 88, y: 6 }),
    );
    piece('campsite', 'moss', spline('-3,76! 12,66 50,63 88,63 103,73! 88,76! 93,80! 50,83 16,81'));
    piece('ground shadow', 'forest', ellipse(52, 72, 33, 4));
    piece(
      'hitch',
      'char',
      unite(stroke('20,63,1.8 4,68! 30,68'), stroke('7,63,1.6 7,76'), rectangle(4.4, 75, 5.2, 1.6)),
    );
    const front = piece('front', 'silver', spline('17,65! 12,52 14,37 24,27 42,24 60,25! 50,50 34,69!'));
    piece('front skirt', 'sea', polygon('5,49 40,52 40,72 5,72'), front);
    const pane = piece('front window frame', 'grey', soften(polygon('17.4,35 31,35 27.6,47 14.6,46'), 1.6));
    piece('front window', 'indigo', grow(pane, -1.1));
    const shell = piece('chrome edge', 'grey', spline('34,70! 29.6,56 32,39 42,28 58,24.4 74,28 85,40 88,55 84,67!'));
    const side = piece('side', 'white', grow(shell, -1.2));
    piece('side skirt', 'aqua', polygon('25,53 92,51 92,72 25,72'), side);
    piece('lightning stripe', 'coral', stroke('28,53.4,2.2 68,52.4! 65,56! 90,55'), side);
    const door = piece('door frame', 'grey', spline('40,69.4! 40,40! 42,35.6 46.6,34 51,35.6 53,40! 53,68.6!'));
    piece('door', 'coral', grow(door, -1.1));
    piece('porthole rim', 'white', circle(46.5, 43, 3.7));
    piece('porthole', 'indigo', circle(46.5, 43, 2.6));
    piece('door handle', 'white', rectangle(48.4, 53, 2.8, 1.3));
    piece('side window', 'indigo', rectangle(59, 36, 18, 12, 1.6));
    piece('curtain', 'yellow', mirror(spline('60,37! 67,37! 64.6,43 62,47! 60,47!'), 68));
    const awning = piece(
      'awning',
      'coral',
      unite(polygon('59,32.6 76,33 79.6,38 56.4,38'), scallops('58.7,38 77.3,38', 5, 2.35)),
    );
    piece('awning stripe', 'white', mirror(polygon('62.4,32 66.2,32 65.6,41 60.6,41'), 68), awning);
    piece('tire', 'black', ellipse(68, 68.6, 7, 7.6));
    piece('whitewall', 'white', ellipse(68.4, 68.6, 4.4, 4.9));
    piece('hubcap', 'coral', ellipse(68.6, 68.6, 2.4, 2.7));
    piece('step', 'char', polygon('41,69 52,68.6 54,73 42,73.6'));
  },
});
