import {
  circle,
  defineMotif,
  leaf,
  mirror,
  place,
  polygon,
  puff,
  spiral,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Woolly Sheep',
  tags: ['ewe', 'lamb', 'suffolk', 'wool', 'fleece', 'farm', 'pasture', 'knitting', 'flock', 'spring'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'far leg',
      'black',
      unite(stroke('63,56,7 62,70,4.4 61,80,3.6 61.6,83,4.6'), stroke('29,56,9 27,69,4.6 30,80,3.6 31,83,4.6')),
    );
    const legs = piece(
      'near leg',
      'char',
      unite(
        stroke('71,56,8 72,69,4.6 72,72,5 72,81,3.8 73,85,5'),
        stroke('19,54,11 17,65,6 14.6,71,4.8 15,81,3.8 16,85,5'),
      ),
    );
    piece('hoof', 'black', polygon('0,82 90,82 90,90 0,90'), legs);
    piece('tail', 'sand', puff('6,30 9,34 5,45 1,42', 6, 2.8));
    const fleece = piece(
      'fleece',
      'sand',
      puff('10,32 22,22 42,23 60,21 70,13 83,18 85,36 80,52 68,59 46,61 26,59 11,53', 26, 4.8, 0.2, 3),
    );
    piece(
      'middle fleece',
      'cream',
      puff('11,31 22,21 42,22 60,20 70,12 80,18 72,36 72,48 58,49 44,52 30,48 16,47', 22, 4.8, 0.25, 5),
      fleece,
    );
    piece(
      'sunlit fleece',
      'white',
      puff('16,28 26,22 42,23 60,21 66,18 64,32 52,36 40,35 26,38', 15, 4.2, 0.25, 8),
      fleece,
    );
    piece(
      'curl',
      'sand',
      unite(
        ...(
          [
            [24, 31, 0],
            [41, 29, 70],
            [56, 30, 20],
            [33, 45, 40],
            [52, 46, -20],
            [66, 44, 60],
          ] as const
        ).map(([x, y, from]) => spiral(x, y, [0.8, 3.4], [from, from + 330], [1.3, 0.9])),
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 79, y: 22, turn: -9, scale: 1.1 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'black',
      paired(unite(spline('-.1,-10! 6,-9 9,-3 8.4,4 5.8,12 3.6,15.6 -.1,16.4!'), leaf(6.6, -5.6, 18, 14.6, 6.2, -0.6))),
    );
    piece('inner ear', 'pink', paired(leaf(10, -4.4, 20, 8.4, 2.4, -0.3)));
    piece('nose bridge', 'char', paired(spline('-.1,-8! 3,-6 2.6,2 4.6,10 3.4,14.4 -.1,15.4!')));
    piece('topknot', 'white', onHead(puff('-6,-9 0,-12.4 6,-9 0,-7.4', 8, 2.7, 0.2, 2)));
    piece('eye', 'tan', paired(spline('3.4,1.6! 4.4,-1.2 6.4,-1.6 8.2,-.2! 6.4,2')));
    piece('pupil', 'black', paired(circle(5.6, -0.1, 1.6)));
    piece('eye glint', 'white', onHead(unite(circle(-5.2, -0.6, 0.55), circle(6, -0.6, 0.55))));
    piece(
      'nose and mouth',
      'silver',
      paired(unite(stroke('2.8,8.4,0.9 0,10.4,1.2'), stroke('0,10,0.9 0,12.2,0.9! 1.6,13,0.9 3.2,12.2,0.5'))),
    );
  },
});
