import { defineMotif, rectangle, spline, stroke, unite, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Grass Tuft',
  tags: ['stem', 'grass', 'blades', 'clump', 'meadow', 'lawn', 'foreground', 'greenery'],
  sizeIn: 7,
  draw(piece) {
    const ground = rectangle(-10, -10, 130, 80);
    const clump = (root: string, blades: string[]): Region => weld(unite(spline(root), ...blades.map(stroke)), 0.5);
    piece(
      'back blades',
      'forest',
      clump('24,72! 28,58 48,54 68,58 70,72!', [
        '28,72,5 22,44,4.2 7,24,0',
        '36,72,5 34,36,4.4 42,6,0',
        '46,72,5 50,30,4.4 70,0,0',
        '56,72,5 66,34,4.2 80,17,3 96,12,0',
        '66,72,5 76,48,4.2 95,33,0',
      ]),
      ground,
    );
    piece(
      'middle blades',
      'moss',
      clump('20,72! 26,63 48,60 70,63 74,72!', [
        '24,72,5 15,52,4 0,44,0',
        '33,72,5 29,40,4.2 19,13,0',
        '42,72,5 42,40,4.2 52,13,0',
        '52,72,5 58,40,4.2 72,16,0',
        '61,72,5 69,47,4 83,29,0',
        '69,73,5 82,56,4 94,52,2.8 104,56,0',
      ]),
      ground,
    );
    piece(
      'front blades',
      'lime',
      clump('17,72! 26,65 48,62 68,65 78,72!', [
        '21,73,4.6 14,64,3.6 4,61,0',
        '30,72,4.6 26,57,4 17,45,0',
        '38,72,4.6 38,53,4 32,35,0',
        '47,72,4.6 49,52,4 59,33,0',
        '56,72,4.6 60,58,4 71,46,0',
        '65,72,4.6 70,62,3.6 80,55,0',
        '73,73,4.6 81,66,3.4 92,64,0',
      ]),
      ground,
    );
  },
});
