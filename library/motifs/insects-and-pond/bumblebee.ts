import { defineMotif, limb, polygon, spline, stroke, tufts, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Bumblebee',
  tags: ['bee', 'bumble bee', 'fuzzy', 'flying', 'insect', 'pollinator', 'garden', 'spring', 'summer', 'yellow'],
  sizeIn: 12,
  draw(piece) {
    piece('far wing', 'mist', spline('62,38! 55,24 54,9 59,1 66,6 68,21'));
    piece(
      'legs and antennae',
      'black',
      unite(
        ...[
          '70,58,4 76,69,3! 83,72,2! 85,78,1.2',
          '62,60,4.4 65,73,3.4! 60,81,2.2! 62,88,1.2',
          '56,60,4.4 53,73,3.6! 43,82,4.4! 37,88,2.4! 31,90,1.2',
          '85,48,1.6 91,39,1.4! 97,40,1.4 101,46,1.3',
          '82,46,1.6 85,35,1.4! 92,32,1.4 98,34,1.3',
        ].map(limb),
      ),
    );
    piece('pollen basket', 'orange', spline('52,74 50.6,80 44,83.6 42,80 46,75.6'));
    // The coat is laid from tail to head, so that each band's fur lies over the one behind.
    const fur = (outline: string, edge: string, count: number, from: number, to: number, length: number): Region =>
      unite(spline(outline), tufts(edge, count, from, to, length, 5.6, 0.9, count));
    const tail = piece(
      'white tail',
      'white',
      fur('18,52 8,60 4,72 8,79 20,80 30,70', '9,63 8,72 17,77', 4, 122, 160, 8),
    );
    piece('tail shadow', 'silver', polygon('14,62 6,73 12,71 9,77 14,75 13,86 30,82'), tail);
    piece(
      'dark band',
      'black',
      fur('30,42 18,48 15,57 19,68 27,78 38,75 42,60', '18,50 17,60 22,70 29,76', 6, 134, 172, 9),
    );
    const belt = piece(
      'abdomen band',
      'yellow',
      fur('44,39 29,41 27,50 31,63 39,75 49,69 54,54', '30,43 29,53 33,64 41,73', 7, 152, 172, 9),
    );
    piece('band shadow', 'gold', spline('50,52! 33,61! 40,61! 31,68! 38,67! 35,77! 54,77!'), belt);
    piece('waist', 'char', fur('56,42 45,40 43,50 46,62 51,69 60,62', '46,42 45,54 51,67', 5, 176, 160, 8));
    piece(
      'thorax',
      'black',
      fur('64,30 53,35 50,48 55,62 66,66 77,58 78,40', '60,33 53,42 53,54 61,64', 7, 180, 150, 8.6),
    );
    const collar = piece(
      'collar',
      'yellow',
      fur('70,31 68,40 69,52 73,62 80,57 83,46 79,36', '72,33 70,42 71,52 75,60', 6, 196, 160, 8),
    );
    piece('collar shadow', 'gold', polygon('84,38 73,39 77,43 70,47 75,50 70,56 74,56 73,66 86,62'), collar);
    piece('head', 'black', spline('77,47 82,42.6 88,46 91,55 88,64 82,62 77,56'));
    piece('eye', 'grey', spline('84,46.6 87,49.6 87.6,56 85,56.6 82.6,51'));
    piece('hindwing', 'mist', spline('61,39! 48,27 33,23 26,26 31,33 46,37'));
    const wing = piece('near wing', 'sky', spline('63,40! 56,24 42,10 27,3 21,6 25,16 41,29'));
    const veins = ['63,40,3 54,23,2 36,8,0', '63,40,2 45,22,1.8 26,7,0', '52,29,1.6 40,24,1.4 29,16,0'];
    piece('wing veins', 'slate', unite(...veins.map(stroke)), wing);
  },
});
