import {
  along,
  circle,
  defineMotif,
  leaf,
  mix,
  petal,
  place,
  range,
  scale,
  spline,
  stretch,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Lupine',
  tags: ['lupin', 'bluebonnet', 'blue', 'purple', 'wildflower', 'meadow', 'texas', 'maine', 'spike', 'summer'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('52,12,1.6 48,60,2.4 50,112,3'),
          stroke('50,108,1.6 36,98,1.4 25,86,1.4'),
          stroke('50,104,1.6 63,94,1.4 74,80,1.4'),
        ),
        0.7,
      ),
    );
    for (const pose of [
      { x: 25, y: 86, turn: -40 },
      { x: 74, y: 80, turn: 36, scale: 0.92 },
    ]) {
      const hand = (length: number, width: number): Region =>
        place(
          stretch(
            unite(
              circle(0, 0, 1.8),
              ...range(9).map(index =>
                turn(
                  spline(`0,0! ${length * 0.64},${-width / 2} ${length},0! ${length * 0.64},${width / 2}`),
                  126 + index * 36,
                ),
              ),
            ),
            1,
            0.86,
          ),
          pose,
        );
      piece('leaf', 'forest', hand(21, 6));
      piece('leaf veins', 'lime', hand(13, 1.5));
    }
    piece(
      'green tip',
      'sage',
      unite(
        leaf(52, 16, -84, 18, 6),
        ...[8, 13].flatMap(y => [-130, -44].map(bearing => petal(52.4, y, bearing, y / 3 + 3.4, 3.2))),
      ),
    );
    piece('shaded florets', 'indigo', stroke('52,15,5 49.4,40,15 48,66,18'));
    along('48,66 49,42 52,17', 7).forEach(({ x, y, t }, level) => {
      const size = mix(1, 0.5, t);
      const lift = y - Math.sin(t * Math.PI) * 3.4;
      const poses = [
        { x: x - 10 * size, y: lift - 2, turn: 52, scale: size },
        { x: x + 10 * size, y: lift - 1, turn: -56, scale: size },
      ];
      const keel = spline('0,-2 4.2,0 4,5 0,8.4! -4,5 -4.2,0');
      const banner = spline('0,2! -5,-1 -4.4,-5.4 0,-5.4! 4.4,-5.4 5,-1');
      const front = { x: x + (level % 2 ? 1.2 : -1.2), y: lift + 1, turn: level % 2 ? -8 : 8, scale: size };
      piece(
        'banners',
        level > 3 ? 'white' : 'lilac',
        weld(
          unite(
            stroke(`${x - 8 * size},${lift - 3},2 ${x + 8 * size},${lift - 2},2`),
            ...[...poses, front].map(pose => place(banner, pose)),
          ),
          0.4,
        ),
      );
      for (const pose of poses) piece('side floret', level % 2 ? 'blue' : 'plum', place(keel, pose));
      piece('front floret', 'blue', place(scale(keel, 0.9), front));
    });
  },
});
