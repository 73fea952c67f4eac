import {
  defineMotif,
  ellipse,
  grow,
  leaf,
  mirror,
  place,
  polygon,
  soften,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Longhorn',
  tags: ['texas', 'steer', 'cattle', 'cow', 'bull', 'ranch', 'western', 'horns'],
  sizeIn: 20,
  draw(piece) {
    const hoof = (x: number, y: number): Region =>
      soften(polygon(`${x - 2.4},${y} ${x + 2.4},${y} ${x + 2.6},${y + 3.6} ${x - 3.6},${y + 3.6}`), 0.4);
    piece('tail', 'rust', stroke('94,27,3 100,35,2 101,48,1.6 103,57,1.4'));
    piece('tail switch', 'brown', leaf(102.4, 54, 84, 14, 5, -1));
    piece(
      'far legs',
      'bark',
      unite(
        stroke('39,52,11 37,68,5.4 36.6,72,5.4 36.4,78,3.6 36,83,4.6'),
        stroke('39,52,4 80,48'),
        stroke('81,48,14 80,62,8 82,69,5 79.6,77,3.6 78.6,82,4.6'),
      ),
    );
    const body = piece(
      'body',
      'rust',
      weld(
        unite(
          spline('32,24 46,21 56,22 68,26 82,25 91,24 97,30 97,44 90,56 80,57 68,61 54,61 42,63 34,58 29,44'),
          stroke('51,50,14 51,64,8.6 50.6,72,6.6 51,79,4.6 50.6,85,4.8'),
          stroke('88,42,18 89,56,12 94,68,6.4! 93.6,78,4.6 93,84,4.8'),
        ),
        1,
      ),
    );
    piece(
      'white hide',
      'cream',
      unite(
        spline('58,40 62,31 67,35 74,32 76,39 83,42 81,49 84,56 74,64 58,64 60,54 56,48 60,45'),
        spline('80,22 96,22 99,38 94,41 91,34 85,33 84,28'),
        polygon('45,72 49,69 51,72 56,67 56,90 45,90'),
        polygon('87,68 92,65 94,68 99,63 99,90 87,90'),
      ),
      grow(body, -0.5),
    );
    piece(
      'speckle',
      'rust',
      unite(ellipse(67, 43, 2.6, 1.9, 40), ellipse(74, 49, 2, 2.8, 20), ellipse(65, 52, 1.9, 1.5)),
    );
    piece('belly shadow', 'tan', stroke('56,60,2 68,60,5 81,55,3 79,46,0'), body);
    piece('neck shadow', 'brown', spline('46,22! 50,32 47,44 42,52 41,62! 37,55 33,53! 26,42!'), body);
    piece('hoof', 'brown', unite(hoof(36, 82), hoof(50.6, 84), hoof(78.6, 81), hoof(93, 83)));
    const onHead = (half: Region): Region => place(mirror(half), { x: 35, y: 26, turn: -4 });
    const horns = piece('horns', 'sand', onHead(stroke('-.1,-8,5.4 12,-9,5.2 25,-8,4.4 37,-12,3.2 45,-23,0')));
    piece('horn tip', 'brown', onHead(polygon('34,-18 42,-10 52,-26 42,-28')), horns);
    piece('ear', 'orange', onHead(leaf(6, -3, 12, 14, 6.4)));
    piece('inner ear', 'brown', onHead(leaf(8, -2.4, 12, 9, 2.8)));
    const head = piece('head', 'orange', onHead(spline('-.1,-13! 6,-11.6 8.6,-6 9.4,0 7.4,7 5.6,13 5.4,18 -.1,20!')));
    piece('blaze', 'cream', onHead(spline('-.1,-11! 4.6,-8 3.4,-1 2.2,6 3.6,15! -.1,15!')), head);
    piece('muzzle', 'sand', onHead(spline('-.1,12! 4.6,12.6 6.4,16.4 4.4,20.4 -.1,21.4!')));
    piece('nostril', 'brown', onHead(ellipse(3, 16, 1.2, 1.7, 25)));
    piece('eye', 'black', onHead(ellipse(6.4, 0.6, 1.9, 1.4, -35)));
  },
});
