import {
  circle,
  defineMotif,
  leaf,
  limb,
  mirror,
  place,
  rectangle,
  ring,
  spline,
  star,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A brass fanous with arched panes of colored glass hangs from the tip of a crescent moon.
export default defineMotif({
  title: 'Eid Lantern',
  tags: ['eid', 'ramadan', 'fanous', 'lantern', 'crescent', 'islamic', 'muslim', 'eid mubarak'],
  sizeIn: 16,
  pack: '2027-05',
  draw(piece) {
    const moon = piece('crescent', 'gold', subtract(circle(46, 50, 48), circle(60, 46, 41)));
    piece('crescent light', 'yellow', subtract(circle(51, 49, 45), circle(60, 46, 41)), moon);
    const hung = (shape: Region): Region => place(shape, { x: 56, y: 3.6, turn: -3, scale: 0.94 });
    piece('hanger', 'rust', hung(unite(limb('0,-0.6,1.4 0,6'), ring(0, 9, 3.2, 1.6), limb('0,13,2 0,16,4.6'))));
    const frame = piece(
      'frame',
      'rust',
      hung(
        mirror(
          spline('-.1,16! 5,19 11,24 12,30! 19,33! 19,36! 17.6,36! 13,66! 15,67! 15,70! 9,72! 11,76 15,79! -.1,80.6!'),
        ),
      ),
    );
    piece('dome', 'teal', hung(mirror(spline('-.1,17.6! 4.6,20.4 9.8,25 10.4,30! -.1,31!'))));
    piece('dome shine', 'aqua', hung(leaf(-6.6, 29, -58, 10, 3, -1.2)));
    piece('side pane', 'teal', hung(mirror(spline('10,45! 11,41 13.6,38.4! 15.2,41 15,45! 11.8,64.6! 8,65.4!'))));
    piece('front pane', 'yellow', hung(mirror(spline('-.1,38! 3,41 7,43.6 7.8,48! 6,66! -.1,66!'))));
    piece('candle', 'white', hung(rectangle(-2.4, 57, 4.8, 9, 0.6)));
    piece('flame', 'scarlet', hung(spline('0.4,45! 3,52 0,56.4 -3,52')));
    piece(
      'brass band',
      'gold',
      hung(unite(limb('-18.4,34,2.8! -8,35! 8,35! 18.4,34!'), limb('-14.4,68,2.6! -6,69! 6,69! 14.4,68!'))),
    );
    piece('foot', 'gold', hung(mirror(spline('-.1,73.6! 7,73! 8.6,76 11.6,78! -.1,79!'))), frame);
    piece(
      'star',
      'gold',
      unite(turn(star(89, 28, 5, 9, 4), 12, 89, 28), star(88, 52, 5, 5.6, 2.6), star(30, 42, 5, 5, 2.4)),
    );
  },
});
