import { defineMotif, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Bare Branch',
  tags: ['twig', 'limb', 'perch', 'stick', 'winter', 'woodland', 'brown'],
  sizeIn: 16,
  draw(piece) {
    const limbs = [
      '0,52,7 14,48,6 28,49,5.2 46,41,4.4 62,40,3.4 80,31,2.2 99,28,0.7',
      '22,49,3.6 31,36,2.8 42,28,2.1 48,13,0.7',
      '44,42,3 56,51,2.3 70,53,1.7 84,61,0.7',
      '61,40,2.3 67,28,1.7 77,16,0.7',
      '32,35,1.8 29,26,1.3 31,17,0.7',
      '41,29,1.6 51,26,1.2 59,20,0.7',
      '77,33,1.6 86,39,1.2 95,40,0.7',
      '57,51,1.5 60,58,1.2 66,63,0.7',
      '69,53,1.3 76,48,1.1 83,47,0.7',
      '85,30,1.3 89,23,1 94,19,0.7',
      '12,49,3.4 19,57,2.4',
    ];
    const branch = piece('branch', 'bark', weld(unite(...limbs.map(stroke)), 0.9));
    piece('branch shadow', 'brown', stroke('0,55,3.4 14,50.6,3 28,51.4,2.8 46,43,2.2 62,41.4,1.8 76,34.6,0'), branch);
    piece('bark highlight', 'tan', stroke('0,49.6,1.8 14,46.2,1.8 28,47.6,1.6 46,39.8,1.4 60,39.2,0'), branch);
    piece('fork highlight', 'tan', stroke('25,43,0 30.6,35.6,1.2 40,29,0'), branch);
  },
});
