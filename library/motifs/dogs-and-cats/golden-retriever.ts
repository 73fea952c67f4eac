import { arc, circle, defineMotif, ellipse, place, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Golden Retriever',
  tags: ['dog', 'golden', 'retriever', 'pet', 'puppy', 'canine', 'standing', 'best friend'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'tan',
      unite(
        spline('24,52! 35,54! 32,68 30,78 29.6,84 26,86 20,85.6 20,82.6 24,80 24.6,68'),
        spline('60,52! 74,52! 71,64 73,73! 71,80 70,85 62,85.4 61.6,82.6 66,80 66,74 61,66'),
      ),
    );
    const tail = piece(
      'tail',
      'tan',
      spline(
        '73,38! 82,37 90,32 94,24 95,16! 100,23 101,30! 103,28! 102,36 99,42! 102,41.6! 96,48 91,50! 92,52! 85,52 76,48!',
      ),
    );
    piece(
      'tail highlight',
      'gold',
      spline('72,37! 82,36 89,31 94,15! 97.6,25 96.6,33! 98.6,32! 94,39 89.6,42! 91.6,43! 84,45.6 74,45!'),
      tail,
    );
    piece(
      'belly feathering',
      'sand',
      spline(
        '36,52! 68,50! 66,60 64,65! 62,62.6! 59,68! 56.6,65! 53,70! 50.6,67! 47,71! 45,69.6! 44,77! 40,73! 36,66!',
      ),
    );
    const body = piece(
      'body',
      'gold',
      spline(
        '17,26! 37,22! 43,32 51,36.6 64,37 75,37 82,43 84,53 86,62! 84,61.4! 87,68 89.6,73! 89,81 88.6,87 80,87.6 79.6,84.6 83.4,82 82.6,75 75,69 69,62 66,55! 56,60 44,62! 42,72 40.6,81 40.6,87 36,88.6 30.6,88 30.6,85 34.4,82 34,72 32,63! 23,58 17,46',
      ),
    );
    piece(
      'coat shadow',
      'tan',
      spline(
        '46,47! 49,53! 50,49.6! 55,55! 56,50! 61,53.6! 62,49! 66,51! 71,44! 69.6,53 72,62 80,71 84,75! 80,78! 60,66! 42,64! 45,56',
      ),
      body,
    );
    piece('thigh feathering', 'sand', spline('81,47! 86,53 90,60! 87.6,59.6! 91,67! 88,66! 89,71! 83,66 80,58'));
    piece('ruff shadow', 'tan', spline('17,26! 35,24! 38,37 38,48! 36,46! 34,58! 32,56! 29,64! 16,48! 14.6,38'));
    piece(
      'chest ruff',
      'cream',
      spline(
        '16,36! 24,41 32,37! 34,44 33,52! 31,49.6! 29.6,58 27,66! 25.6,61! 23,64! 20.6,58 20,55! 17.6,58! 15.6,51 15.6,47! 13,49!',
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 25, y: 20, turn: 4, scale: 0.64 });
    piece('far ear', 'tan', onHead(spline('-5,-21! -15,-19 -22,-10 -24,1! -22,0! -20,6! -10,4!')));
    const head = piece(
      'head',
      'gold',
      onHead(spline('2,-22.6 -10,-19.6 -16,-11 -17,-2! -21,6 -18,20 -6,25 6,23 12,22! 12,19! 18,16! 21,0 16,-17')),
    );
    piece(
      'eye shadow',
      'tan',
      onHead(unite(spline('-3,-2! -1,-9 4,-11 9,-8 11,-2! 4,0'), spline('-8,-2! -9,-9 -13,-10.6 -18,-7! -18,0!'))),
      head,
    );
    piece('chin', 'cream', onHead(spline('-21,13! 7,7! 8,12 3,21 -7,28.6 -16,28 -20,22')));
    piece('mouth', 'brown', onHead(spline('-21,13! 6.6,9! 1,18.6 -8,25.6 -15,25.6 -19,21')));
    piece('tongue', 'coral', onHead(spline('-17.6,18.6! -11,19.6 -6,19! -7.6,26 -11.6,32 -17,31.6 -19,26')));
    piece(
      'muzzle',
      'sand',
      onHead(spline('-6,-6 -10,-3 -15,-0.6 -22,3 -25,10 -22,16 -17,16! -9,17.6 0,14 6,9.6! 1,4.6 -2.6,-1')),
    );
    piece(
      'nose',
      'black',
      onHead(
        unite(spline('-24.6,4.6 -19,2.4 -12.6,3.6 -12,7.6 -18.6,11.8 -23.6,9'), stroke('-18.6,10,1.3 -17.6,16.4,1.3')),
      ),
    );
    piece('nose shine', 'white', onHead(ellipse(-19, 4.8, 2.4, 0.8)));
    piece(
      'eye',
      'black',
      onHead(
        unite(
          spline('-0.6,-3.6! 0.6,-7.6 4,-8.8 7,-7 8.4,-4! 4,-2.4'),
          spline('-9.4,-4! -10,-7.6 -12.6,-8.8 -15,-7 -15.6,-4! -12.6,-3'),
        ),
      ),
    );
    piece('iris', 'bark', onHead(unite(arc(3.8, -5.7, 2.1, 0, 170, 1.2), arc(-12.4, -6, 1.7, 10, 170, 1.2))));
    piece('eye glint', 'white', onHead(unite(circle(3, -6.6, 1), circle(-13, -6.8, 0.9))));
    const ear = piece(
      'near ear',
      'tan',
      onHead(spline('9,-21! 18,-19 26,-10 30,2 29,9! 27,7! 25,15! 23,12! 20,15! 15.6,7 14,-3 13,-13')),
    );
    piece('ear fold', 'bark', onHead(stroke('11,-18,0 14,-9,3.4 15,1,4 20,14,1')), ear);
  },
});
