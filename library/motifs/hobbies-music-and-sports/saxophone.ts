import {
  along,
  circle,
  defineMotif,
  ellipse,
  limb,
  petal,
  rectangle,
  rim,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Known by its crooked neck, keyed body and upturned bell.
export default defineMotif({
  title: 'Saxophone',
  tags: ['music', 'instrument', 'sax', 'jazz', 'band', 'brass', 'woodwind', 'blues'],
  sizeIn: 18,
  draw(piece) {
    const swung = (shape: Region): Region => turn(shape, 16);
    piece('mouthpiece', 'black', swung(spline('3,6.6! 10,3.6 17,3! 17,7.6! 9,8!')));
    piece(
      'side keys',
      'rust',
      swung(unite(limb('33,26,1.4 31.4,68'), ...[28, 34, 56, 62].map(y => petal(37, y + 3, -155, 10, 3.6)))),
    );
    const body = piece(
      'body',
      'gold',
      swung(
        weld(
          unite(
            stroke(
              '15,5.4,3.4 26,4.6,4 35,9,5 38.4,20,6.4 38.6,50,10 38.6,78,13 42,91,14 51,94,14 59,87,14.6 61.6,74,16',
            ),
            spline('53.6,76! 55,64 54,51! 82,66! 73,70 69,79!'),
          ),
          1.6,
        ),
      ),
    );
    piece('body shade', 'rust', rim(body, -2.8, -1.6));
    piece(
      'shine',
      'yellow',
      swung(unite(stroke('37,20,0 36,50,2.4 35.4,78,3.2 39,91,2.6 47,96,0'), stroke('55,86,0 58,74,3.4 59,60,0'))),
      body,
    );
    piece(
      'band',
      'brown',
      swung(unite(limb('35,19,2 41.6,18.4'), limb('32.4,80,2 39,80.6 45.2,79'), limb('53.6,79,2 60,82.6 67.6,83'))),
    );
    piece('ligature', 'silver', swung(rectangle(12, 2.4, 3.4, 6, 0.8)));
    piece('bell rim', 'yellow', swung(ellipse(68, 57.6, 17, 8.4, 28)));
    const bell = piece('bell', 'rust', swung(ellipse(68.2, 57.4, 14.4, 6.2, 28)));
    piece('bell throat', 'brown', swung(ellipse(66, 60, 10.6, 5, 28)), bell);
    const keys = along('41,27 42.6,70', 6);
    piece(
      'key cups',
      'brown',
      swung(
        unite(
          limb('44.4,24,1.3 47.6,72'),
          ...keys.map(({ x, y, t }) => unite(circle(x, y, 2.8 + t), limb(`${x},${y},1.4 ${x + 3.6 + t * 1.4},${y}`))),
        ),
      ),
    );
    piece('pearl key', 'white', swung(unite(...keys.map(({ x, y, t }) => circle(x, y, 1.7 + t)))));
  },
});
