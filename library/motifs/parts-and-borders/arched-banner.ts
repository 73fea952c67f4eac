import { arc, defineMotif, mirror, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Arched Banner',
  tags: ['banner', 'ribbon', 'arch', 'curved', 'name', 'title', 'lettering', 'welcome', 'sign'],
  sizeIn: 18,
  draw(piece) {
    const tail = spline('29,25! 38,17! 44,24 52,27! 45.6,31.6! 48,41! 37,37.6 27,31!');
    piece('tail', 'blue', mirror(tail));
    piece('tail stripe', 'gold', mirror(stroke('27,29,1.2 38,36,1.2 49,39.4,1.2')), mirror(tail));
    piece('fold', 'indigo', mirror(spline('35.4,26! 32,30 27,31! 30,19!')));
    piece('banner edge', 'blue', arc(0, 88, 80, -120, -60, 18));
    piece('gold trim', 'gold', arc(0, 88, 80, -119.4, -60.6, 15.4));
    piece('banner face', 'parch', arc(0, 88, 80, -118.7, -61.3, 13.4));
  },
});
