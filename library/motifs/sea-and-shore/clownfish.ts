import { circle, defineMotif, grow, leaf, move, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Clownfish',
  tags: ['anemonefish', 'fish', 'reef', 'tropical', 'aquarium', 'ocean', 'striped', 'orange'],
  sizeIn: 12,
  draw(piece) {
    for (const [name, outline] of [
      ['front dorsal fin', '30,30 35,19 45,15.6 55,21 56,32'],
      ['rear dorsal fin', '56,32 61,21 71,20 79,29 76,42'],
      ['tail fin', '78,44 87,34 97,33 102,46 99,61 89,63 78,54'],
      ['lower fin', '58,62 76,56 78,67 71,75 62,72'],
      ['belly fin', '32,64 45,66 48,78 43,83 35,77'],
    ] as const) {
      const fin = piece(`${name} edge`, 'black', spline(outline));
      piece(name, 'orange', grow(fin, -2));
    }
    const body = piece(
      'body',
      'orange',
      spline(
        '2,48 6,40 17,30 34,25 54,27 70,35 84,42 85,49 84,55 72,59 56,67 36,69 18,65 6,57 2.6,53.6 6,51.4! 2.6,50.4',
      ),
    );
    piece('back', 'rust', rim(body, 0, 6));
    piece('belly', 'gold', rim(body, 0, -6.4));
    for (const line of [
      '25,22,8 29,36,8 29,50,7.4 22,70,5',
      '55,22,7 54,36,7.6 50,47,12 54,58,8 54,72,7',
      '79,34,4.4 81,48,4.6 79,62,4.4',
    ]) {
      piece('stripe edge', 'black', grow(stroke(line), 1.6), grow(body, 0.3));
      piece('stripe', 'white', stroke(line), grow(body, -0.9));
    }
    const fin = piece('side fin edge', 'black', spline('35,52! 44,49 52,52 52,60 45,64 38,60'));
    piece('side fin', 'gold', move(fin, -2, -0.8), fin);
    piece('fin ray', 'orange', unite(...[-2, 24, 50].map(degrees => leaf(35.6, 53, degrees, 13, 2.4))), fin);
    piece('eye ring', 'yellow', circle(15, 43, 4.2));
    piece('eye', 'black', circle(14.7, 43, 2.9));
    piece('eye glint', 'white', circle(15.6, 41.9, 0.9));
  },
});
