import { circle, defineMotif, range, spline, star, stroke, turn } from '../../src/kit';

export default defineMotif({
  title: 'Princess Feather',
  tags: [
    'princes feather',
    'plume',
    'pinwheel',
    'star',
    'traditional',
    'antique',
    'medallion',
    'block',
    'red and green',
  ],
  sizeIn: 20,
  draw(piece) {
    const plume = spline(
      '5,-1! 12,-4! 16.6,-7.6 17.6,-5.6! 23,-11.4 25,-10 23.6,-6.6! 31,-13.4 33.4,-11.4 30.4,-6.4! 39.6,-12.2 41.6,-9.6 36.6,-4.6! 47,-7.4 48,-4.2 41.4,-1! 51.4,0 51.4,3.4 44.6,3.6! 51,10 49,15.4 43.6,12 41,5.6! 39,13.4 35.8,12.4 36,2.2! 32.6,10.4 29.6,8.8 30.4,0! 26.6,7 24,5.4 24.4,-.8! 21,4 19,2.6 18.6,-.6! 5,2!',
    );
    const quill = stroke('7,0,1.2 20,-3.4,1.4 33,-2.8 42,2.2 47.4,11,.4');
    for (const index of range(8)) {
      piece('feather', index % 2 ? 'forest' : 'red', turn(plume, index * 45));
      piece('quill', 'gold', turn(quill, index * 45));
    }
    piece('star', 'gold', star(0, 0, 8, 13, 7));
    piece('star center', 'red', circle(0, 0, 4));
  },
});
