import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  move,
  place,
  polygon,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Holstein Cow',
  tags: ['dairy cow', 'cattle', 'milk', 'farm', 'barnyard', 'black and white', 'spotted', 'country', 'moo'],
  sizeIn: 20,
  draw(piece) {
    piece(
      'far leg',
      'mist',
      unite(
        stroke('39,54,11 40,68,6 40.6,73,5.4 41,81,4 41,84,4.8'),
        stroke('78,48,14 77,62,8 79,70,5 77,80,4 76.4,84,4.8'),
      ),
    );
    piece('tail', 'silver', stroke('89,26,3.6 95,33,2.6 96,46,2 98,56,2'));
    piece('tail switch', 'black', leaf(97.4, 53, 80, 16, 5.4, 1));
    piece(
      'udder',
      'pink',
      unite(spline('64,54 80,52 80,63 73,66.6 66,64'), limb('68,63,2.4 67.4,69,2'), limb('73.6,64,2.4 73.6,70,2')),
    );
    const body = piece(
      'body',
      'white',
      weld(
        unite(
          spline(
            '20,20 32,22 42,23 58,25.6 74,24 80,22.6 89,24.6 92,32 91,46 82,54 70,57 58,62 44,61 32,60 25,54 21,42',
          ),
          stroke('32,50,13 32,64,7.6 31.6,72,5.4 31.6,74,5.8 31.6,78,4.4 31.6,83,4.4 31,86,5.2'),
          stroke('83,40,17 84,54,12 88,65,6 89.6,69,5.8 89,75,4.4 89,83,4.4 88.4,86,5.2'),
        ),
        1,
      ),
    );
    piece(
      'belly shadow',
      'silver',
      spline('38,48! 42,55 56,56 69,51 75,42! 78,54 84,66 87,74 86,88! 60,74 34,88! 34,68 37,58'),
      body,
    );
    piece(
      'black patch',
      'black',
      unite(
        spline('20,16 38,18 41,28 37,34 39,42 33,47 26,44 18,46'),
        spline('48,20 66,20 68,30 63,35 65,44 58,50 51,47 51,39 46,33'),
        spline('76,20 94,20 95,38 88,43 84,38 78,39 74,32'),
        spline('81,47 85,46 88,52 85,57 81,54'),
      ),
      body,
    );
    piece(
      'hoof',
      'char',
      unite(
        ...(
          [
            [31, 86],
            [41, 84],
            [76.4, 84],
            [88.4, 86],
          ] as const
        ).map(([x, y]) => move(polygon('-2.7,-1 2.6,-1 2.8,3 -4,3'), x, y)),
      ),
    );
    piece('collar', 'scarlet', stroke('34,21,3 31,36,3 21,47,3'), grow(body, 0.5));
    piece('cowbell', 'gold', unite(spline('19.6,46! 23.6,46! 25.4,54! 17.4,54!'), circle(21.4, 54.4, 1.3)));

    const onHead = (shape: Region): Region => place(shape, { x: 17, y: 22, turn: 7, scale: 1.05 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('horn', 'sand', paired(stroke('5,-9,3.4 9.4,-12,2.6 10,-16.6,0.4')));
    piece(
      'head',
      'black',
      paired(unite(spline('-.1,-12.6! 6,-11 9.4,-6 10.2,1 8,9 6,16 -.1,18!'), leaf(8, -5, -10, 13.6, 7))),
    );
    piece('inner ear', 'pink', paired(leaf(11, -5.4, -10, 8, 3.2)));
    piece('blaze', 'white', paired(spline('-.1,-13! 4.6,-11.6 5,-7 2.8,-1 3.6,6 6,12! -.1,14!')));
    piece('muzzle', 'pink', paired(spline('-.1,10! 5,10.4 7.6,14 6,18.4 -.1,20!')));
    piece('nostril', 'char', paired(ellipse(3.6, 14, 1.1, 1.6, 25)));
    piece('eye rim', 'tan', paired(spline('4.2,1.6! 4.8,-1.6 7,-2.4 9.2,-1! 7.6,1.6')));
    piece('eye', 'black', paired(circle(6.5, -0.3, 1.8)));
    piece('eye glint', 'white', onHead(unite(circle(-7, -0.9, 0.55), circle(6, -0.9, 0.55))));
  },
});
