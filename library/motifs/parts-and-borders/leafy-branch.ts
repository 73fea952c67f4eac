import { defineMotif, limb, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Leafy Branch',
  tags: ['perch', 'branch', 'bough', 'limb', 'twig', 'leaves', 'tree', 'bird', 'summer'],
  sizeIn: 18,
  draw(piece) {
    const blade = spline('0,0! 3,-4.4 9,-5.8 16,-3.6 23,-2.4! 18,2 11,5.4 4,4.4');
    const leaves = [
      ['green', 19.6, 27, -118, 1],
      ['pine', 20.4, 27, -46, 1.12],
      ['lime', 33, 48, 38, 1.15],
      ['pine', 73.6, 26, -104, 1.05],
      ['lime', 74.4, 26, -36, 1.08],
      ['green', 85, 36, -4, 1.1],
      ['lime', 76, 44, 34, 1.15],
      ['pine', 61, 45, 70, 1.05],
    ] as const;
    const veins = leaves.map(([fabric, x, y, degrees, size]) => {
      const pose = { x, y, turn: degrees, scale: size };
      piece('leaf', fabric, place(blade, pose));
      return place(limb('-1,0,1.3 8,0,1 18,-1.2,0'), pose);
    });
    const bough = stroke('0,35,6.8 14,38,6.2 32,41,5.4 52,40,4.6 69,37,3.2 85,36,1.4');
    const twigs = [
      '12,38,3 18,32,2 20,26.6,1.8',
      '25,40,2.4 29,44.6,1.7 33,48,1.4',
      '63,38,2.6 70,32,1.9 74,25.6,1.7',
      '69,37,1.9 72,41,1.5 76,44,1.4',
      '57,39,1.8 60,42,1.5 61,45,1.3',
    ];
    piece('branch', 'brown', weld(unite(bough, ...twigs.map(stroke), ...veins), 0.5));
    piece('branch light', 'tan', stroke('-1,32.6,4.4 14,36,4 32,39.2,3.6 52,38.4,3 72,35.6,0'), bough);
  },
});
