import { arc, circle, defineMotif, ellipse, place, spline, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'German Shepherd',
  tags: ['dog', 'alsatian', 'gsd', 'police dog', 'k9', 'pet', 'canine', 'lying down'],
  sizeIn: 18,
  draw(piece) {
    const tail = piece(
      'tail',
      'bark',
      spline('84,66! 94,69 101,77 101,86 94,92 82,93 72,90! 79,89! 77,87! 87,86 91,81 84,76!'),
    );
    piece('tail top', 'black', spline('84,63! 104,72 104,90 90,96 70,92! 72,89! 86,90 95,86 96,78 84,71!'), tail);
    piece('far foreleg', 'bark', spline('24,66! 34,76! 20,80 8,82 1,81.6 0,78 5,75 13,74'));
    const body = piece(
      'body',
      'tan',
      spline('20,34! 44,28! 50,42 58,51 72,54 85,58 92,68 90,79 74,81 52,80 32,79 21,70 17,52'),
    );
    piece(
      'saddle',
      'black',
      spline(
        '42,26! 60,46 90,54 95,70! 86,65 77,65 70,71 68,79! 63,76! 61,78! 56,73! 53,74! 51,65 47,59! 45,61! 43,52 40,44',
      ),
      body,
    );
    piece(
      'saddle sheen',
      'char',
      spline('51,50! 60,55 72,57 82,61! 73,61! 74,63.6! 66,62! 66,66! 59,61! 58,64! 54,57'),
    );
    piece(
      'haunch shadow',
      'rust',
      spline('69,74! 72,68 78,64.6 86,64.6 94,70! 92,81! 82,79! 86,74! 83,74.6! 82,70! 79,72.6! 77,69.6! 74,73'),
      body,
    );
    piece('hind paw', 'cream', spline('88,77 86,82 74,83.4 64,83.6 62,80.6 66,77.4 76,77.6'));
    piece(
      'ruff',
      'rust',
      spline(
        '19,36! 43,30! 45,44 44,56! 42,53! 40,64! 37.6,61! 33,72! 31,69! 27,76! 22,69 21,65! 18.6,67! 16,58 16.6,53! 14.6,54! 16,44',
      ),
    );
    piece('bib', 'cream', spline('20,46! 34,46! 35,54 33,61! 31,58! 27.6,69! 24,62 23.6,59! 21,61! 19,53'));
    piece(
      'near foreleg',
      'tan',
      spline('42,62! 49,64 52,73 51,81 44,84 30,86 20,89 13,88.6 12,85 17,81.6 27,79.6 37,75'),
    );
    piece('forepaw', 'cream', spline('28,79.4! 26,82! 30,82.6! 27,86.8! 20,89 13,88.6 12,85 17,81.6'));

    const onHead = (shape: Region): Region => place(shape, { x: 28, y: 28, turn: 2, scale: 0.8 });
    piece(
      'ear',
      'brown',
      onHead(unite(spline('-14,-10! -17,-24 -15,-40! -6,-31 -1,-17!'), spline('4,-17! 9,-31 18,-41! 22,-26 20,-7!'))),
    );
    piece(
      'inner ear',
      'tan',
      onHead(
        unite(
          spline('-12,-14! -14.4,-24 -13.6,-34! -8.6,-27 -6,-16!'),
          spline('9,-15! 12,-27 17,-34.6! 19,-25 17.6,-10!'),
        ),
      ),
    );
    const head = piece(
      'head',
      'tan',
      onHead(
        spline(
          '2,-20 -9,-18 -15,-11 -16,-2! -19,8 -14,20 -3,23 8,23! 8,20.6! 16,19! 15,16! 22,13! 20.6,10! 24.6,6! 21,-7 15,-16',
        ),
      ),
    );
    piece(
      'forehead',
      'bark',
      onHead(
        spline('-10,-20! 12,-20! 13,-13! 6,-14 -1,-11! 7,-10 15,-3! 7,-1 2,6! -18,2! -17,-9! -12,-10 -8,-9! -9,-13'),
      ),
      head,
    );
    piece(
      'muzzle',
      'black',
      onHead(spline('-5,-16! -8,-5 -15,0 -25,5 -28,10 -25,16 -20,19! -19,25 -13,26.6 -4,22 3,15 5,9 0,4 -2.6,-3')),
    );
    piece('tongue', 'coral', onHead(spline('-19,18.6! -12,18.6 0,13! -5,18.6 -9,22 -10.6,29 -15,32 -19,29')));
    piece(
      'bridge of nose',
      'char',
      onHead(spline('-6,-4! -13,2 -19,5! -15.6,8 -18,13 -22,15! -16,16.4 -8,14.4 -1,10.6 -4.6,4')),
    );
    piece('nose shine', 'white', onHead(ellipse(-23, 7.6, 2.2, 0.7, -15)));
    piece(
      'eye',
      'black',
      onHead(
        unite(
          spline('-0.6,-3.4! 0.8,-7 4,-8.2 7,-7.2 9,-5! 4.4,-2.2'),
          spline('-8.6,-3.6! -9.4,-7 -12,-8.2 -15,-6.6! -13,-3.2'),
        ),
      ),
    );
    piece('iris', 'rust', onHead(unite(arc(3.8, -5.5, 2, 0, 170, 1.2), arc(-11.6, -5.8, 1.6, 10, 170, 1.1))));
    piece('eye glint', 'white', onHead(unite(circle(3, -6.2, 0.9), circle(-12.2, -6.4, 0.8))));
  },
});
