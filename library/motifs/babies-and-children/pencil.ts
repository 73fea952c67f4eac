import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  limb,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  turn,
  unite,
} from '../../src/kit';

// A stubby yellow pencil at the end of the loop that it has drawn.
export default defineMotif({
  title: 'Pencil',
  tags: ['school', 'writing', 'teacher', 'drawing', 'back to school', 'homework', 'stationery'],
  sizeIn: 12,
  pack: '2027-09',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, 40));
      return shape;
    };
    piece(
      'pencil line',
      'char',
      limb('0,99,2 7,103,2.4 20,99,2.6 27,87,2.6 23,80,2.4 18,85,2.2 23,93,2.4 35,89,2.6 42,75,2.4 51,67,1.8'),
    );
    const wood = piece('sharpened wood', 'sand', soften(polygon('-11,66 11,66 11,74 0,101 -11,74'), 0.8));
    piece('lead', 'char', circle(0, 102, 12), wood);
    piece('eraser', 'coral', rectangle(-10.6, 0, 21.2, 24, 7));
    const barrel = piece(
      'barrel',
      'gold',
      unite(rectangle(-11, 22, 22, 50), ellipse(-7.6, 72, 3.4, 4), ellipse(0, 72, 4.6, 6), ellipse(7.6, 72, 3.4, 4)),
    );
    piece('lit facet', 'yellow', rectangle(-12, 22, 16.2, 60), barrel);
    piece('facet edge', 'gold', stroke('-4.2,24,2.4 -4.2,58,2 -4.2,73,0'));
    piece('ferrule', 'char', soften(spline('-12,13! 0,15 12,13! 12,26! 0,28 -12,26!'), 1));
    piece('ferrule band', 'sand', stroke('-12,19.4,4.6 0,21.4 12,19.4'), rectangle(-12, 0, 24, 40));
  },
});
