import {
  circle,
  defineMotif,
  intersect,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  rectangle,
  spline,
  stroke,
  tufts,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// He slouches on his pole in patched overalls, and a crow is not fooled.
export default defineMotif({
  title: 'Scarecrow',
  tags: ['fall', 'autumn', 'harvest', 'farm', 'straw', 'crow', 'halloween', 'thanksgiving'],
  sizeIn: 18,
  pack: '2027-10',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -4));
      return shape;
    };
    piece('pole', 'bark', rectangle(47.4, 50, 5, 58));
    for (const [x, y, degrees] of [
      [16, 44, 166],
      [84, 39, -4],
      [35, 87, 112],
      [66, 85, 70],
    ] as const)
      piece(
        'straw',
        'gold',
        unite(circle(x, y, 3), tufts(`${x},${y} ${x + 0.1},${y}`, 5, degrees - 44, degrees + 44, 13, 3)),
      );
    const shirt = piece(
      'shirt',
      'red',
      spline('15,39! 30,38 44,34 57,34 70,36 84,34! 86,45! 72,48 62,47! 63,60! 38,60! 38,48! 28,51 17,50!'),
    );
    piece(
      'sleeve shade',
      'wine',
      unite(
        stroke('15,50,4 28,50,5 40,46,5 60,46 72,47 87,44,4'),
        stroke('28,50,3 26,40,0'),
        stroke('73,47,3 75,38,0'),
      ),
      shirt,
    );
    const overalls = piece(
      'overalls',
      'blue',
      unite(
        spline(
          '42,45! 59,45! 60,54! 65,60 69,72 73,84! 68,83.6! 66,87! 60,87! 56,76 51,69! 45,77 42,90! 37,87.6! 34,89! 29,85! 33,72 37,59 41,54!',
        ),
        stroke('41,35,3 44,47'),
        stroke('60,35,3 57,47'),
      ),
    );
    piece(
      'trouser shade',
      'indigo',
      unite(stroke('60,54,2 65,68,5 71,86,6'), stroke('52,62,0 45,74,4 41,90,4')),
      overalls,
    );
    piece('knee patch', 'orange', turn(rectangle(34.6, 70, 7, 7), 18, 38, 73));
    piece('bib patch', 'gold', turn(rectangle(47, 47.6, 7, 6), -8, 50, 50));
    piece('rope belt', 'sand', unite(limb('38,57,2.2 50,59 63,57'), limb('55,58,1.8 53,65'), limb('55,58,1.8 59,65')));
    const onHead = (shape: Region): Region => place(shape, { x: 51, y: 23, turn: 12, scale: 1.1 });
    piece('burlap ruff', 'bark', onHead(polygon('-5,8 5,8 12,14 6,14 5,18 0,15 -4,18 -6,14 -12,14')));
    piece(
      'straw hair',
      'gold',
      onHead(mirror(unite(rectangle(-0.1, -8, 9, 4), tufts('7,-6 8,-5', 3, 22, 76, 12, 3.4)))),
    );
    piece('head', 'sand', onHead(spline('0,-11 9,-7 10.6,2 6.6,9 0,11 -6.6,9 -10.6,2 -9,-7')));
    piece('eye', 'black', onHead(mirror(circle(4.2, -0.6, 1.5))));
    piece('nose', 'orange', onHead(polygon('0,-.4 2.4,4 -2.4,4')));
    piece(
      'stitched smile',
      'bark',
      onHead(mirror(unite(limb('0,7.2,.9 3.6,6.4 6.6,3.8'), limb('2.8,5.4,.8 3.8,7.8')))),
    );
    const hat = piece(
      'hat',
      'bark',
      onHead(spline('-19,-2! -14,-7 -8,-9! -6,-18 0,-22 7,-19 9,-9! 15,-8 20,-10! 16,-4 6,-4.4 -6,-4.4')),
    );
    piece('hatband', 'orange', onHead(stroke('-8,-11,3 0,-10 9,-11')), hat);
    piece('crow beak', 'gold', polygon('27,22.6 33,25 27,26.4'));
    piece(
      'crow',
      'black',
      unite(
        spline('25,21 28.4,24 27.6,30 23,34.6 17,35 9,38! 9,34! 16,30 21,26'),
        limb('21,33,1.1 21,39'),
        limb('24,33,1.1 24.6,38.6'),
      ),
    );
    piece('crow wing', 'indigo', leaf(24, 28, 150, 12, 4, -1));
    piece('crow eye', 'sand', circle(25.6, 24, 0.8));
  },
});
