import { along, defineMotif, leaf, mix, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Palm Frond',
  tags: ['palm leaf', 'areca', 'tropical', 'jungle', 'beach', 'palm sunday', 'summer', 'green'],
  sizeIn: 16,
  draw(piece) {
    const spine = '14,100,2.8 24,70,2.3 42,40,1.7 70,19,1';
    along(spine, 14)
      .slice(3)
      .forEach(({ x, y, degrees, t }, index) => {
        const length = 18 + 20 * Math.sin(Math.PI * (0.1 + t * 0.8));
        const spread = mix(66, 16, t * t);
        piece('lower leaflet', index % 2 ? 'pine' : 'forest', leaf(x, y, degrees + spread + 8, length, 4.4, -2.4));
        piece('upper leaflet', index % 2 ? 'lime' : 'moss', leaf(x, y, degrees - spread + 4, length * 0.94, 4.4, -1.8));
      });
    piece('tip leaflet', 'moss', leaf(69, 19.6, -26, 26, 3.8, -1.4));
    piece('stem', 'moss', stroke(spine));
  },
});
