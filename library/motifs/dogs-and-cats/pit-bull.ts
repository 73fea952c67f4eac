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
  title: 'Pit Bull',
  tags: ['dog', 'pitbull', 'pittie', 'staffy', 'staffordshire', 'rescue', 'pet', 'portrait'],
  sizeIn: 16,
  draw(piece) {
    const chest = piece(
      'neck and chest',
      'grey',
      spline('-21,6! 21,6! 24,26 33,38 37,54! 22,63 0,67 -22,63 -36,54! -32,38 -23,26'),
    );
    piece(
      'neck shadow',
      'char',
      unite(
        spline('-26,8! 26,8! 24,28 8,38 -8,38 -25,28'),
        unite(stroke('-24,42,0 -21,53,2.6 -23,64,3'), stroke('25,42,0 22,53,2.6 24,64,3')),
      ),
      chest,
    );
    piece('bib shadow', 'silver', spline('-12,26! 11,26! 12,42 17,52 11,69! -11,69! -16,52 -12,42'), chest);
    piece('bib', 'white', spline('-8,40! 8,40! 12,52 0,65! -11,52'));
    piece('collar', 'red', stroke('-25,29,6 -13,37,6 2,39,6 15,36,6 25.6,29,6'));

    const onHead = (shape: Region): Region => place(shape, { turn: 8 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'grey', paired(spline('11,-24! 17,-32 25,-34 31,-29! 26,-20 21,-12!')));
    piece('inner ear', 'pink', paired(spline('18,-22! 22,-29 26,-27! 22,-16!')));
    piece('ear flap', 'char', paired(spline('20,-33.6! 28,-34 34,-28 35,-19! 28,-23 24,-29')));
    piece('head', 'grey', paired(spline('-.1,-25! 9,-26.6 18,-23 22,-13 25.6,-1 25,10 18,22 10,30 -.1,32!')));
    piece('eye shadow', 'char', paired(spline('4,-5 7,-11.6 13,-12.6 18,-7! 14,-3 10,2!')));
    piece('chin', 'silver', paired(spline('-.1,12! 18,9! 15,22 8,31 -.1,33!')));
    piece('mouth', 'black', paired(spline('-.1,10! 14,8! 20,6! 16,17 9,26.6 -.1,29!')));
    piece('tongue', 'pink', paired(spline('-.1,18.6! 6.4,19.6! 7.4,27 5,33 -.1,35!')));
    piece('tongue crease', 'red', onHead(stroke('0,20,1.4 0,25,1.2 0,30,0')));
    piece(
      'blaze and muzzle',
      'white',
      paired(spline('-.1,-25! 2.6,-25.4! 1.8,-16 3.4,-7 8,-1 13.6,4 15.4,10 12.6,16 6,17.6 -.1,15.6!')),
    );
    piece('nose', 'char', paired(unite(spline('-.1,0.6! 5,1 7.4,4 5.4,8.4 -.1,11!'), stroke('0,10,1.3 0,16,1.3'))));
    piece('nose shine', 'silver', onHead(ellipse(-0.6, 3, 3.2, 0.9)));
    piece('eye', 'black', paired(spline('7,-5.6! 8,-9.6 11.4,-11 14.6,-9.6 16,-6.6! 11.8,-4.2')));
    piece('iris', 'tan', paired(subtract(circle(11.4, -7.6, 2.7), ellipse(11.4, -8.5, 2.2, 2.4))));
    piece('eye glint', 'white', onHead(unite(circle(-12.2, -8.7, 0.9), circle(10.6, -8.7, 0.9))));
  },
});
