import { along, defineMotif, leaf, mix, place, range, spline, stretch, stroke, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Fern Frond',
  tags: ['fern', 'woodland', 'forest floor', 'botanical', 'shade garden', 'foliage', 'green'],
  sizeIn: 16,
  draw(piece) {
    const spine = '30,102,2 30,74,1.8 38,44,1.5 54,19,1.2 74,7,0.9';
    const pinna = (length: number): Region => {
      const lobes = Math.max(1, Math.round(length / 6));
      const side = (sign: number): string[] =>
        range(lobes).flatMap(lobe => {
          const [reach, width] = [
            (length * (lobe + 1)) / (lobes + 1),
            (1.8 + length * 0.066) * (1 - (lobe / lobes) ** 1.6 * 0.55),
          ];
          return [
            `${reach - 0.2},${sign * width + reach ** 2 * 0.005}!`,
            `${reach},${sign * width * 0.45 + reach ** 2 * 0.005}!`,
          ];
        });
      return spline(
        ['0,0.8!', ...side(1), `${length},${length ** 2 * 0.005}!`, ...side(-1).reverse(), '0,-0.8!'].join(' '),
      );
    };
    const lengths = [26, 31, 32, 31, 28, 26, 23, 20, 17, 14, 11, 8];
    along(spine, 16)
      .slice(3, -1)
      .forEach(({ x, y, degrees, t }, index) => {
        const shape = pinna(lengths[index] ?? 6);
        const spread = mix(80, 52, t);
        piece(
          'left leaflet',
          t > 0.55 ? 'lime' : 'moss',
          place(stretch(shape, 1, -1), { x, y, turn: degrees - spread + 8 }),
        );
        piece('right leaflet', t > 0.65 ? 'moss' : 'forest', place(shape, { x, y, turn: degrees + spread - 4 }));
      });
    piece('frond tip', 'lime', leaf(70, 9, -22, 10, 3));
    piece('stem', 'bark', stroke(spine));
  },
});
