import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  limb,
  mirror,
  rectangle,
  spline,
  stroke,
  turn,
  unite,
  weld,
} from '../../src/kit';

// A teacher's brass handbell in mid-swing, seen from just below.
export default defineMotif({
  title: 'School Bell',
  tags: ['handbell', 'bell', 'teacher', 'brass', 'schoolhouse', 'back to school', 'ringing'],
  sizeIn: 11,
  pack: '2027-09',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, 24));
      return shape;
    };
    const handle = piece('handle', 'bark', mirror(spline('-.1,0! 5.6,2 8,9 6,20 3.8,31 6.4,36 4.6,40 5,48! -.1,48!')));
    piece('handle shine', 'gold', stroke('-2,3.6,0 -4,10,2.8 -1.6,25,0'), handle);
    const bell = piece(
      'bell',
      'gold',
      unite(
        mirror(spline('-.1,46! 11,48 18,56 20.6,70 24.6,81 31,89! -.1,90!')),
        ellipse(0, 90, 31.6, 10),
        rectangle(-7.6, 42, 15.2, 8, 2.4),
      ),
    );
    piece('bell shade', 'rust', spline('7,47! 12,58 13.6,70 18,80! 30,86! 34,70 22,44'), bell);
    piece('bell shine', 'yellow', stroke('-6,51,0 -12,59,5.4 -14,71,4.6 -19,81,0'));
    piece('lip', 'yellow', ellipse(0, 90, 31.8, 10.2));
    piece('mouth', 'brown', ellipse(0, 90.6, 27.6, 7));
    piece('clapper', 'rust', weld(unite(limb('3,86,3.2 8,97'), circle(9, 99, 6.2)), 1));
    piece('clapper shine', 'yellow', ellipse(7.4, 97.6, 2.4, 1.8, -40));
  },
});
