import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Boxer',
  tags: ['dog', 'fawn boxer', 'guard dog', 'pet', 'portrait', 'canine', 'collar'],
  sizeIn: 16,
  draw(piece) {
    const chest = piece(
      'neck and chest',
      'rust',
      spline('-17,6! 18,6! 20,26 27,40 32,56! 19,65 0,69 -18,65 -29,56! -25,40 -18,27'),
    );
    piece(
      'neck shadow',
      'brown',
      unite(
        spline('-22,8! 22,8! 19,24 8,34 -8,35 -20,28'),
        unite(stroke('-20,44,0 -17,54,2.6 -18,66,3'), stroke('22,44,0 19,54,2.6 20,66,3')),
      ),
      chest,
    );
    piece('bib shadow', 'silver', spline('-10,26! 9,26! 10,42 15,53 9,70! -9,70! -14,53 -10,42'), chest);
    piece('bib', 'white', spline('-7,40! 6,40! 10,53 0,67! -9,53'));
    piece('collar', 'teal', stroke('-20,31,5 -10,37.6,5 4,38.6,5 15,35,5 21.6,29,5'));

    const onHead = (shape: Region): Region => place(shape, { turn: -7 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('head', 'rust', paired(spline('-.1,-28! 10,-27 17,-21 20,-10 20,2 17,13 11,22 -.1,24!')));
    piece('ear', 'bark', paired(spline('11,-27! 19,-28.6 27,-24 29.6,-15 27,-6 22,1! 18.6,-6 17.6,-16 15,-22')));
    piece('brow wrinkle', 'bark', paired(stroke('3,-20,0 6,-19.6,1.8 13,-16,0')));
    piece('mask', 'brown', paired(spline('-.1,-10! 5,-12 11,-14 16,-10.6 16.6,-5 13,0! 15.6,8 16,18 -.1,22!')));
    piece('chin', 'char', paired(spline('-.1,12! 11,16 10,24 6,27.6 -.1,28.4!')));
    piece('jowls', 'black', paired(spline('-.1,-4! 7,-2 13,5 16.6,15 15.6,23 11,25 6,20.6 -.1,18!')));
    piece('lower lip', 'silver', paired(spline('-.1,21! 4,21.8 7,25! 4,27.4 -.1,28!')));
    piece(
      'blaze',
      'white',
      paired(spline('-.1,-28! 2.6,-27.8! 1.6,-18 2,-8 4.4,-2 8.4,3 10,10 8,15.6 4,16.4 -.1,15!')),
    );
    piece('nose', 'black', paired(unite(spline('-.1,0.6! 4.4,1 6.8,4 5,8.2 -.1,10.4!'), stroke('0,9,1.3 0,17,1.3'))));
    piece('nose shine', 'silver', onHead(ellipse(-0.6, 2.8, 3, 0.9)));
    piece('eye', 'black', paired(spline('6.2,-5.6! 7,-9.6 10.4,-11.2 13.8,-9.4 15,-6! 10.8,-3.8')));
    piece('iris', 'rust', paired(subtract(circle(10.5, -7.4, 2.8), ellipse(10.5, -8.3, 2.2, 2.5))));
    piece('eye glint', 'white', onHead(unite(circle(-11.3, -8.5, 0.9), circle(9.7, -8.5, 0.9))));
  },
});
