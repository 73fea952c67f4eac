import { circle, defineMotif, ellipse, leaf, limb, move, polygon, spline, stroke, unite } from '../../src/kit';

// Known by its very long hooked bill, deep pouch and folded neck. It rests on a piling.
export default defineMotif({
  title: 'Pelican',
  tags: ['brown pelican', 'seabird', 'pouch', 'pier', 'piling', 'beach', 'coast', 'gulf', 'florida'],
  sizeIn: 16,
  scenery: ['piling', 'piling shadow', 'piling top', 'rope'],
  draw(piece) {
    const post = piece('piling', 'bark', polygon('45,79 67,79 68,100 44,100'));
    piece('piling shadow', 'brown', polygon('61,78 70,78 70,101 58,101 61,92 59,93'), post);
    piece('piling top', 'sand', ellipse(56, 79, 11.2, 2.8));
    piece('rope', 'sand', unite(limb('44.4,89,2.2 56,91 67.6,88'), limb('44.2,92.4,2.2 56,94.4 67.8,91.4')));
    const foot = unite(limb('1.6,-12,3 0,-1,2.4'), spline('0,-3! -8,0.6! -5.4,1.4! -5,3.4! -2,2.4! 0,3.6! 2.2,-1!'));
    piece('foot', 'char', unite(move(foot, 52, 77.6), move(foot, 63, 78)));
    piece('tail', 'char', spline('74,58! 84,65 91,73! 85,72.6! 85,75! 70,68!'));
    const body = piece('body', 'char', spline('38,44 48,37 62,37 76,47 82,63 70,70 56,70.6 43,64 37,54'));
    const neck = piece(
      'neck',
      'silver',
      spline(
        '37,8! 41,3.4 48,2 54,6 56,15 53,26 50,35 53,42 48,52 44,60! 42.6,55! 39.6,58! 36,48 37.6,37 43,26 45,18 38,15!',
      ),
    );
    piece(
      'neck light',
      'white',
      spline('38,8! 46,4 52,8 52,17 47,29 44,39 45,49! 42,46! 40,52! 37.4,46 38.6,37 44,26 45,18!'),
      neck,
    );
    piece('nape', 'brown', stroke('54,7,0 55.6,15,4 52.4,26,5 49.6,35,4.6 52,43,3'), unite(neck, body));
    piece('crown', 'yellow', spline('35,9! 40,0 52,0 57,9! 52,7.4! 52.6,10! 46,6.4 41,6.6'), neck);
    const wing = piece('wing', 'brown', spline('47,46 53,37.6 65,37.6 78,47 92,67! 78,66 62,64 51,57'));
    piece(
      'flight feathers',
      'grey',
      unite(leaf(62, 43, 39, 35, 5, -2), leaf(59, 48, 31, 32, 5), leaf(55, 52, 30, 24, 5, 1)),
      wing,
    );
    piece(
      'wing coverts',
      'silver',
      spline('44,44 54,34 68,38 78,50! 70,47! 74,55! 65,51! 67,58! 58,54! 59,60! 48,55'),
      wing,
    );
    const pouch = piece('pouch', 'orange', spline('6,33! 40,12! 46,14 46.6,21 41,31 30,36 17,34'));
    piece('pouch shadow', 'rust', spline('10,34! 26,32 37,26 43,18! 41,26! 47,19! 46,34 26,40'), pouch);
    piece('bill', 'gold', spline('37.4,7.4! 22,19 6,30! 6,33.6! 24,24 42.6,13.4! 40,11'));
    piece('bill hook', 'scarlet', spline('10,27.4! 5,30 3,33 4.4,36.6! 6.4,33.6 11.6,30.8!'));
    piece('eye ring', 'gold', leaf(39, 10.8, -14, 8.4, 4));
    piece('eye', 'black', circle(43.4, 9.6, 1.3));
  },
});
