import { circle, defineMotif, intersect, limb, move, rectangle, soften, spline, unite } from '../../src/kit';

// The Americas and the Atlantic, with Africa and Europe turning away.
export default defineMotif({
  title: 'Planet Earth',
  tags: ['world', 'globe', 'earth day', 'space', 'america', 'travel', 'geography', 'ocean'],
  sizeIn: 12,
  draw(piece) {
    const globe = piece('night side', 'indigo', circle(50, 50, 48));
    const day = circle(45, 46, 48);
    piece('ocean', 'blue', day, globe);
    const americas = soften(
      spline(
        '8,20! 22,6! 34,7 41,9! 36,14 37,18 41,21! 43,14! 48,14 53,21! 48,24! 50,26! 44,29 40,34 38.6,37! 39.6,42.6! 37,42 35.6,38.6! 29,38.6 26.6,43 29,47.6 32,45.6 35,45.6! 34,50! 37,51 38,55 41,55! 45,52 53,54 60,58 62,62! 70,65 72,68 68,74 66,80 60,83 56,88 51,90 48,96! 44,95! 44,86 45,77 40,72 37,65 40,58! 35,57 31,52.6 24,50 20,46 18,39! 16.6,43! 14,35 14,28 16,22',
      ),
      0.6,
    );
    const oldWorld = soften(
      spline(
        '74,8! 71,15 75,19 73,23! 76,26! 72,28 73,33 78,32.6 81,27 87,29! 87,33! 79,35.6 76,41 75,49 79,56 86,57 89,60 89,69 86,80! 104,76! 104,20!',
      ),
      0.6,
    );
    piece('Americas', 'green', americas, globe);
    piece('lowlands', 'lime', soften(intersect(intersect(americas, move(americas, -2.6, -2)), globe), 1.6));
    piece('Africa and Europe', 'green', oldWorld, globe);
    piece('Sahara', 'lime', intersect(oldWorld, rectangle(60, 34, 50, 24)), day);
    piece('Greenland and the ice cap', 'white', spline('32,0! 36,5.6 46,6.6 52,8 56,15! 61,11 66,8 68,0!'), globe);
    piece(
      'cloud',
      'white',
      unite(
        limb('10,66,3.6 30,68'),
        circle(16, 64, 4),
        circle(23, 63.6, 5),
        limb('49,42,3.2 67,41'),
        circle(55, 38.6, 4.4),
        circle(61.6, 39, 3.4),
      ),
    );
  },
});
