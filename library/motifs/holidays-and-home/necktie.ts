import { defineMotif, mirror, soften, spline, stroke } from '../../src/kit';

// A striped silk tie swings from a shirt collar.
export default defineMotif({
  title: 'Necktie',
  tags: ['tie', "father's day", 'dad', 'shirt', 'collar', 'menswear', 'office', 'stripes'],
  sizeIn: 13,
  pack: '2027-06',
  draw(piece) {
    piece('collar band', 'slate', spline('30,3! 48,1 66,3! 66,14! 48,24! 30,14!'));
    piece('narrow end', 'indigo', spline('44,26! 51,28! 43,52 35,76! 26,81! 22,71! 35,49'));
    const blade = piece('tie', 'red', spline('44,27! 52,27! 61,52 77,83! 69,100! 51,91! 44,58'));
    for (const y of [47, 64, 81]) piece('stripe', 'gold', stroke(`38,${y + 9},5.4 58,${y - 1} 80,${y - 17}`), blade);
    piece('knot shadow', 'indigo', spline('42,25! 54,25! 53.6,32! 48,35 43.4,32!'));
    piece('knot', 'red', soften(spline('37,15! 48,13 59,15! 53,30! 48,31 43,30!'), 1.4));
    piece('collar', 'sky', mirror(spline('48.1,13! 38,9 30,2! 25,12 23,18! 32,33! 39,22 48.1,16!'), 48));
  },
});
