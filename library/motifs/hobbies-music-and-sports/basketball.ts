import { circle, defineMotif, stroke, turn, unite, type Region } from '../../src/kit';

// Its curving seams are one piece, laid over three tones of leather.
export default defineMotif({
  title: 'Basketball',
  tags: ['sport', 'ball', 'hoops', 'team', 'court', 'coach', 'game'],
  sizeIn: 10,
  draw(piece) {
    const spun = (shape: Region): Region => turn(shape, 22);
    const ball = piece('ball', 'rust', circle(0, 0, 50));
    piece('lit side', 'orange', circle(-7, -8, 48), ball);
    piece('glow', 'gold', stroke('-43,-4,0 -35,-25,6 -18,-38,7 8,-42,0'));
    piece(
      'seams',
      'brown',
      spun(
        unite(
          stroke('0,-52,2.4 -11,-28,2.8 -14,0,3 -11,28,2.8 0,52,2.4'),
          stroke('-52,2,2.4 -14,-7,3 22,-5 52,4,2.4'),
          stroke('-40,-33,2.2 -34,-22 -34,-4,2.8 -34,16 -39,34,2.2'),
          stroke('36,-38,2.4 21,-28,2.8 15,-6,3 20,20 37,37,2.4'),
        ),
      ),
      ball,
    );
  },
});
