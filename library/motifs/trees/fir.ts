import { islands, regionArea } from '@pressleaf/core';
import { defineMotif, intersect, move, polygon, range, seededRandom, soften, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Fir',
  tags: ['evergreen', 'pine', 'spruce', 'conifer', 'forest', 'christmas tree', 'winter'],
  sizeIn: 16,
  draw(piece) {
    const random = seededRandom(3);
    piece('trunk', 'bark', stroke('50,40,2 50,90,3.6 50,100,6'));
    for (const tier of range(8).reverse()) {
      const top = tier * 7.2 + tier * tier * 0.36;
      const height = 12 + tier * 1.1;
      const side = (sign: number): string[] => {
        const reach = sign * (5 + tier * 3.1) * (0.8 + random() * 0.36);
        const droop = height * (0.85 + random() * 0.3);
        const teeth = 2 + Math.floor(tier / 2);
        const hem = range(teeth).flatMap(tooth => {
          const x = 50 + reach * (1 - (tooth + 1) / (teeth + 0.4));
          return [
            `${x + reach * 0.02},${top + droop * (0.83 + random() * 0.04)}!`,
            `${x + sign * 1.4},${top + droop * (1 + random() * 0.14)}!`,
          ];
        });
        return [`${50 + reach * 0.36},${top + droop * 0.52}`, `${50 + reach},${top + droop * 0.8}!`, ...hem];
      };
      const outline = [`50,${top - 2}!`, ...side(1), `50,${top + height * 0.84}!`, ...side(-1).reverse()];
      const bough = piece('bough', tier % 2 ? 'pine' : 'forest', spline(outline.join(' ')));
      const sunnySide = polygon(
        `0,-9 ${50 + tier * 0.6},-9 ${51 + tier * 0.5},${top + height * 0.4} ${46 - tier},${top + height} 0,110`,
      );
      const upperFace = soften(intersect(bough, move(bough, -1.2 - tier * 0.25, -2.6 - tier * 0.24)), 0.4);
      const [mainPatch = []] = islands(intersect(upperFace, sunnySide)).sort((a, b) => regionArea(b) - regionArea(a));
      piece('sunlit needles', tier % 2 ? 'green' : 'moss', mainPatch);
    }
  },
});
