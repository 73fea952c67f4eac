import { defineMotif, grow, limb, move, polygon, scallops, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Schooner',
  tags: ['tall ship', 'sailing ship', 'boat', 'windjammer', 'clipper', 'nautical', 'ocean', 'sea', 'maine', 'sails'],
  sizeIn: 20,
  scenery: ['sea', 'near wave', 'bow wave', 'wake'],
  draw(piece) {
    piece('sea', 'steel', spline('0,76! 16,69 50,68 84,68 102,74! 90,78! 95,81! 52,85 8,82! 14,79!'));
    piece('pennant', 'scarlet', spline('34.4,0! 29,.6 22,0! 28,3.4 34.6,3.8!'));
    const sails = [
      ['main topsail', '34.4,5! 35,28! 18,17.6! 27,12.6'],
      ['fore topsail', '57,9! 57,31! 41,21.6! 50,16.6'],
      ['mainsail', '17.6,18.6! 35,29.6! 36,59! 20,59.6 3,58! 8,38'],
      ['foresail', '40.6,22.6! 57,32.6! 57.6,59! 48,60 38.6,59! 38.4,40'],
      ['flying jib', '58,10! 80,32 100,55! 90,49 80,48! 73,30'],
      ['jib', '58,19! 76,38 91,57! 82,54 72,54! 68,37'],
      ['staysail', '58,30! 70,44 81,60! 71,58.6 60.6,59.6! 61.4,45'],
    ] as const;
    for (const [name, outline] of sails) {
      const sail = piece(`${name} shade`, 'mist', grow(spline(outline), 0.4));
      piece(name, 'white', move(sail, name.endsWith('jib') ? 2 : 4.6, 0.6), grow(sail, -0.8));
    }
    piece(
      'main mast',
      'brown',
      unite(stroke('34.6,0,.9 36.6,67,1.8'), limb('16.6,17.4,1.1 35,29,1.4'), limb('1.6,58.4,1.2 36,60,1.5')),
    );
    piece(
      'fore mast',
      'brown',
      unite(stroke('57.4,6,.9 58.6,67,1.8'), limb('40,21.6,1.1 57.6,32,1.4'), limb('38.6,59.6,1.2 58,60,1.4')),
    );
    piece('bowsprit', 'brown', stroke('78,61.6,2 102,55,1'));
    piece('deck', 'tan', spline('11,64! 30,63 60,62.6 84,60! 76,67 30,69'));
    piece('deckhouse', 'red', polygon('41,67 41,62.4 53,62.4 54,67'));
    const hull = piece('hull', 'black', spline('10,63.6! 34,66.6 60,65.6 85,59.6! 81,67 74,76! 24,76! 16,70'));
    piece('sunlit bow', 'char', spline('70,60! 69,68 64,78! 90,78! 90,56!'), hull);
    piece('gold stripe', 'gold', stroke('11,66,1 34,68.8 60,67.8 85,61.8'), hull);
    piece('waterline', 'red', stroke('16,74,3.6 50,74.4 80,71.6'), hull);
    piece('near wave', 'blue', spline('8,77! 20,73! 28,76 38,74.4! 47,76.4 58,74.4! 68,75 84,73! 78,79 50,82 24,80.6'));
    piece(
      'bow wave',
      'white',
      unite(stroke('54,77,0 68,75.6,2.4 86,73,1.6'), scallops('72,74 79,71.6 85,72.4', 4, 2.1, 0.25)),
    );
    piece('wake', 'white', stroke('4,76,0 18,73.4,1.8 32,77.4,0'));
  },
});
