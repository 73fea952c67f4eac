import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  place,
  puff,
  rim,
  scallops,
  soften,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A white rabbit with one flopped ear sits up and hugs a painted egg.
export default defineMotif({
  title: 'Easter Bunny',
  tags: ['rabbit', 'easter', 'egg', 'spring', 'bow', 'nursery', 'white', 'egg hunt'],
  sizeIn: 16,
  pack: '2027-04',
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 47, y: 39, turn: -9 });
    const onEgg = (shape: Region): Region => place(shape, { x: 34, y: 76, turn: -14 });
    const fur = (name: string, shape: Region): void => {
      piece(`${name} shade`, 'mist', shape);
      piece(name, 'white', soften(intersect(grow(shape, -0.6), move(shape, -1.4, -1.8)), 0.5));
    };
    fur('tail', puff('72,84 77,81 81,86 78,91 72,90', 7, 3.2));
    const body = piece('body shade', 'mist', spline('38,50 56,49 64,60 72,72 75,86 68,96 48,97 33,90 31,68'));
    piece(
      'body',
      'white',
      spline('36,56 52,57 59,56! 62,66 66,75! 58,75 52,81 51,88! 55,80 62,77.6 69,81 70,89 64,95! 36,92'),
      body,
    );
    fur('foot', spline('42,96 45,91 53,90 62,92 70,93 69,98.4 56,99.4 46,99.4'));
    const egg = piece('egg', 'aqua', onEgg(spline('0,-20 10,-13 15,3 11,16 0,21 -11,16 -15,3 -10,-13')));
    piece('egg shade', 'sea', rim(egg, -3, -2.6));
    piece(
      'egg lace',
      'yellow',
      onEgg(
        unite(scallops('-17,-4 0,-1 17,-4', 8, 2.9), scallops('-17,5 0,8 17,5', 8, 2.9), stroke('-18,0,9 0,3.5 18,0')),
      ),
      egg,
    );
    piece('egg band', 'plum', onEgg(stroke('-18,0,8 0,3.5 18,0')), egg);
    piece(
      'egg zigzag',
      'pink',
      onEgg(stroke('-16,3,1.8! -12,0.6! -8,4.6! -4,1.6! 0,5.2! 4,1.6! 8,4.6! 12,0.6! 16,3!')),
      egg,
    );
    fur('far paw', spline('18,66 22,65.6 26,68.6 25,73 20,74.6 16,71'));
    fur('near paw', spline('55,56 62,59 61,68 53,73.6 44,74 40.6,70 43,66 50,64'));
    piece('bow', 'plum', onHead(mirror(spline('-.1,15! 6,11.6 13,11! 14,16 12,22! 5,20 -.1,18!'))));
    piece('bow knot', 'pink', onHead(ellipse(0, 17, 2.8, 3)));
    fur(
      'head',
      onHead(
        weld(
          unite(
            spline('0,-15 10,-12 15,-3 18,5 13,12 0,14.6 -13,12 -17,5 -14,-3 -10,-12'),
            spline('-9,-10! -13,-22 -12,-34 -7,-41 -1.6,-33 -0.6,-22 -2,-10!'),
            spline('3,-10! 4,-23 9,-33 16,-35 19,-29 16,-19 10,-9!'),
          ),
          0.8,
        ),
      ),
    );
    piece('inner ear', 'pink', onHead(unite(leaf(-5.6, -14, -94, 23, 5.4, -0.8), leaf(7, -14, -68, 19, 5.4, -0.8))));
    fur('ear tip', onHead(spline('11,-33.6 17,-36 25,-31 29.6,-22 29,-16 22,-19 17,-27')));
    piece('cheek', 'pink', onHead(unite(ellipse(-11.4, 5.6, 2.8, 2.2), ellipse(9.6, 5.6, 3.2, 2.3))));
    piece('eye', 'black', onHead(unite(ellipse(-7.8, -1.4, 2.2, 2.9, 8), ellipse(5.4, -1.4, 2.4, 3, -8))));
    piece('eye glint', 'white', onHead(unite(circle(-8.2, -2.5, 0.8), circle(4.8, -2.5, 0.8))));
    piece('mouth', 'plum', onHead(mirror(limb('-1.4,4,.9 -1.4,7,.9! -3.6,8.8 -6.2,7.8'), -1.4)));
    piece('nose', 'coral', onHead(spline('-4,2.8 -1.4,2.2 1.2,2.8 -1.4,5.6')));
  },
});
