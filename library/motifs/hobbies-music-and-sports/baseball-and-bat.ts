import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  place,
  range,
  rectangle,
  soften,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// An ash bat with a taped grip, behind a red-stitched ball.
export default defineMotif({
  title: 'Baseball and Bat',
  tags: ['sport', 'softball', 'ball', 'little league', 'team', 'summer', 'home run'],
  sizeIn: 16,
  draw(piece) {
    const swung = (shape: Region): Region => place(shape, { x: 0, y: 90, turn: -48 });
    const bat = piece(
      'bat',
      'tan',
      swung(
        weld(
          unite(
            soften(stroke('0,0,5.2 30,0,5.6 60,0,9.6 90,0,15.6 122,0,17'), 2),
            ellipse(121, 0, 5, 8.4),
            ellipse(0, 0, 2.8, 5.6),
          ),
          1.4,
        ),
      ),
    );
    piece('bat shade', 'bark', swung(stroke('0,4,4 30,3.4,4 60,5,5 90,7.6,7.6 126,7,8')), bat);
    piece('bat shine', 'cream', swung(stroke('50,-1,0 88,-3.4,3 108,-4,3.6 121,-3.6,0')));
    piece('grain', 'bark', swung(stroke('84,1.4,0 102,.6,1.3 118,1.4,0')));
    piece('painted band', 'red', swung(unite(stroke('67,-9,4 68.4,0 67,9'), stroke('72.4,-9,1.6 73.8,0 72.4,9'))), bat);
    piece('grip', 'indigo', swung(rectangle(4, -3.4, 30, 6.8, 1)));
    piece(
      'tape edge',
      'blue',
      swung(unite(...range(5).map(wrap => limb(`${7 + wrap * 5.4},-2.6,1.3 ${9.6 + wrap * 5.4},2.6`)))),
    );
    const pitched = (shape: Region): Region => place(shape, { x: 62, y: 62, turn: 24 });
    const ball = piece('ball', 'mist', circle(62, 62, 22));
    piece('ball light', 'white', circle(58.6, 58.6, 20.6), grow(ball, -1));
    const seam = '14.6,-15.6,1.2 8,0 14.6,15.6';
    piece(
      'stitching',
      'red',
      pitched(
        mirror(
          unite(
            limb(seam),
            ...along('12.6,-13.2 8,0 12.6,13.2', 7).map(({ x, y, degrees }) =>
              place(limb('-1,-2.4,1.1 .4,0! -1,2.4'), { x, y, turn: degrees }),
            ),
          ),
        ),
      ),
      ball,
    );
  },
});
