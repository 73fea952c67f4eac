import {
  band,
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  rectangle,
  spline,
  stroke,
  turn,
  unite,
} from '../../src/kit';

// A tall felt hat with a sweeping brim and a big brass buckle.
export default defineMotif({
  title: 'Pilgrim Hat',
  tags: ['thanksgiving', 'pilgrim', 'buckle', 'hat', 'colonial', 'november', 'harvest'],
  sizeIn: 11,
  pack: '2027-11',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -10));
      return shape;
    };
    const brim = piece('brim', 'black', spline('0,64 14,55 50,52 86,54 100,61 92,74 72,83 46,85 20,80 5,72'));
    piece('brim light', 'steel', stroke('6,63,0 18,73,4.6 42,79,4.4 70,77,0'), brim);
    const crown = piece('crown', 'black', spline('31,11! 50,7 69,11! 72,38 78,64! 50,73 22,64! 28,38'));
    piece('crown light', 'steel', spline('34,17! 48,19.6! 39,31 32,47! 32.6,32'));
    piece('crown top', 'steel', ellipse(50, 10.6, 19, 5.2));
    piece('hatband', 'rust', stroke('20,53,15 50,61 80,53'), grow(crown, 0.9));
    piece('buckle', 'gold', unite(band(rectangle(41, 49, 24, 23, 4), 4.6), limb('44,60.4,3.2 54,60.4')));
    piece('buckle shine', 'yellow', stroke('43.2,66,0 43.4,55,2.6 47,51.4,2.6 60,51.2,0'));
  },
});
