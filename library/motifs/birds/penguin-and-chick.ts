import { circle, defineMotif, ellipse, feathers, leaf, polygon, spline, unite } from '../../src/kit';

// Known by its upright black and white body and golden ear patch. It bows to its gray chick.
export default defineMotif({
  title: 'Penguin and Chick',
  tags: ['penguin', 'emperor penguin', 'baby', 'mother', 'family', 'antarctic', 'winter', 'ice', 'snow', 'nursery'],
  sizeIn: 14,
  scenery: ['ice', 'snow'],
  draw(piece) {
    const ice = piece('ice', 'mist', polygon('6,95 16,89 76,88 90,93 85,100 14,101'));
    piece('snow', 'white', polygon('9,94.6 17,90 76,89 87,93 66,97 40,96 22,97.6'), ice);
    piece('foot', 'char', unite(...[29, 43].map(x => feathers(`${x},89 ${x},90`, 3, 0, 36, 11, 3.4))));
    const body = piece(
      'body',
      'black',
      spline(
        '57,15! 54,6 45,1.6 35,4 29,13 26,24 19,38 16,58 18,78 10,92! 24,89 38,91 51,86 57,70 58,50 53,34 47,25 48,20.6 54,20!',
      ),
    );
    const front = piece('belly', 'silver', spline('38,21! 48,24! 62,40 62,80 46,94 27,90! 25,66 29,42 34,30'), body);
    piece(
      'belly light',
      'white',
      spline('38,23! 46,25 52,35 57,51 56,69 50,83! 49,76! 44,84! 43,75! 38,80! 35,60 34,38'),
      front,
    );
    piece(
      'golden bib',
      'yellow',
      spline('38,9.6 42,12 42,19 47,24.6! 53,35! 49,33! 48,39! 44,34! 41,38! 38,28 33.6,20 33.6,13'),
      body,
    );
    piece('ear patch', 'orange', spline('38,9.6 42,12 41.6,17 42,23! 37,18 35,13'));
    const flipper = piece('flipper', 'black', spline('27,29 33,36 34,52 31,66 25,77! 22,60 20,42'));
    piece('flipper sheen', 'steel', leaf(27, 32, 91, 38, 5.6, -1.6), flipper);
    piece('bill', 'black', spline('56,12.6! 62,20 65.6,29! 59,23 52,19.6!'));
    piece('bill stripe', 'orange', leaf(52.6, 16.6, 41, 12, 2, -0.4));
    piece('eye', 'grey', ellipse(49.6, 11, 1.9, 1.5, 35));
    piece('pupil', 'black', circle(49.8, 11.2, 1));
    piece('chick foot', 'char', unite(ellipse(61, 93, 4.4, 1.8, -8), ellipse(72, 93.4, 4.4, 1.8, 8)));
    const chick = piece(
      'chick',
      'grey',
      spline('60,62! 74,62! 79,69 84,80! 79,78! 78,88 72,92.4 60,92 54,86 54,77! 49,79! 54,69'),
    );
    piece(
      'chick down',
      'silver',
      spline('60,66! 70,66! 74,76 73,86! 70,83! 67,90! 64,85! 60,89! 59,83! 56.6,84! 57,74'),
      chick,
    );
    piece('chick head', 'black', spline('66,48 73,50.6 76,58 73,65 66,67 59,64.6 56.6,57 59.6,50.6'));
    piece(
      'chick face',
      'white',
      spline('65,58.6! 66.6,54.6 70,53.6 73,57 72,63 66,66 60,64 58,58.6 59.6,54.6 62.6,55'),
    );
    piece('chick eye', 'black', unite(circle(61.2, 58, 1.15), circle(69.2, 57.6, 1.15)));
    piece('chick beak', 'char', polygon('63,58.6 65,57 67,58.6 64.6,62'));
  },
});
