import {
  band,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  petal,
  place,
  polygon,
  rectangle,
  soften,
  spiral,
  spline,
  stretch,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A corked bottle with a ribboned scroll inside bobs on the swell.
export default defineMotif({
  title: 'Message in a Bottle',
  tags: ['bottle', 'letter', 'scroll', 'ocean', 'castaway', 'beach', 'nautical', 'sea glass'],
  sizeIn: 14,
  pack: '2027-06',
  scenery: ['back wave', 'wave foam', 'wave', 'ripple'],
  draw(piece) {
    piece('back wave', 'indigo', spline('8,74! 40,60 66,62 78,55 88,55 92,61! 86,61 85,67 98,77! 50,84'));
    const afloat = (shape: Region): Region => place(shape, { x: 42, y: 48, turn: 52 });
    const cork = piece('cork', 'tan', afloat(soften(polygon('-6.6,-62 6.6,-62 5,-46 -5,-46'), 1.4)));
    piece('cork shade', 'bark', afloat(rectangle(2, -64, 8, 20)), cork);
    const glass = piece(
      'bottle',
      'sea',
      afloat(mirror(spline('-.1,-50! 6.6,-50! 7,-36 11,-27 18,-18 19,0 19,26 16,35 -.1,37!'))),
    );
    piece('glass', 'aqua', intersect(grow(glass, -1.6), move(glass, -2.4, -3.4)));
    piece('lip', 'sea', afloat(rectangle(-9, -53, 18, 5.6, 2.6)));
    const onScroll = (shape: Region): Region => afloat(place(shape, { y: 3, turn: -7 }));
    const scroll = piece('scroll', 'parch', onScroll(spline('-9,-23! 9,-23! 6.6,0 9,24! 0,27 -9,24! -6.6,0')));
    piece('scroll shade', 'tan', onScroll(spline('4,-23! 12,-23! 12,28! 5,28! 4,0')), scroll);
    piece('scroll end', 'bark', onScroll(ellipse(0, -23, 9, 4.6)));
    piece(
      'scroll curl',
      'parch',
      onScroll(move(stretch(spiral(0, 0, [1, 8.2], [0, 560], [2.2, 2.2]), 1, 0.54), 0, -23)),
    );
    piece(
      'ribbon',
      'scarlet',
      onScroll(
        unite(
          limb('-6.4,0,3.4 0,1 6.4,0'),
          band(petal(0, 0, -70, 12, 7.6), 1.8),
          band(petal(0, 1, 110, 12, 7.6), 1.8),
          stroke('0,0,2.4 7,5 13,5,1.6'),
        ),
      ),
    );
    piece(
      'shine',
      'white',
      afloat(unite(stroke('-9,-23,0 -14,-14,2.6 -14.6,2,2.4 -14.6,18,0'), leaf(-2.6, -45, 90, 14, 2.2))),
    );
    const swell = spline(
      '-2,80! 4,71 12,67 19,70! 15,73 17,78 28,79 39,72 49,69 56,73! 51,75 53,80 66,80 78,75! 84,80 98,81! 78,90 46,93 16,90',
    );
    piece('wave foam', 'white', intersect(move(grow(swell, 0.8), 0.4, -1.8), rectangle(0, 50, 90, 36)));
    piece('wave', 'blue', swell);
    piece('ripple', 'aqua', unite(leaf(18, 84, 0, 26, 2.4, 1.4), leaf(54, 86, -6, 24, 2.2, 1)));
  },
});
