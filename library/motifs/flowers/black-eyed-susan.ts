import {
  circle,
  defineMotif,
  leaf,
  limb,
  place,
  range,
  rim,
  seededRandom,
  spline,
  star,
  stretch,
  stroke,
  turn,
  unite,
  weld,
  type PartPlacement,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Black-Eyed Susan',
  tags: ['rudbeckia', 'yellow', 'gold', 'wildflower', 'prairie', 'meadow', 'summer', 'maryland', 'fall'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('32,34,2.2 38,68,2.2 48,104,2.6'),
          stroke('48,102,2 56,80,2 69,60,2'),
          stroke('44,88,1.8 56,48,1.8 73,17,1.8'),
        ),
        0.7,
      ),
    );
    for (const [x, y, bearing, length, bend] of [
      [45, 95, -150, 36, 3],
      [49, 101, -20, 32, -2],
      [39, 73, -160, 24, 2],
    ] as const) {
      const blade = piece('leaf', 'forest', leaf(x, y, bearing, length, length * 0.3, bend));
      piece('leaf light', 'green', rim(blade, 0, length * 0.15));
    }
    const bloom = (name: string, placement: PartPlacement, tilt: number, seed: number): void => {
      const random = seededRandom(seed);
      const face = (shape: Region): Region => place(stretch(shape, 1, tilt), placement);
      const rays = (start: number): Region =>
        face(
          unite(
            circle(0, 0, 6),
            ...range(6).map(index =>
              turn(
                limb(`3,0,3 16,${random() * 2 - 1},8.4 ${24 + random() * 3},${random() * 4 - 2},3`),
                start + index * 60 + random() * 10,
              ),
            ),
          ),
        );
      piece(`${name} back petals`, 'gold', rays(0));
      piece(`${name} front petals`, 'yellow', rays(30));
      piece(`${name} blush`, 'orange', face(turn(star(0, 0, 12, 14, 7), 5)));
      piece(`${name} eye`, 'black', place(spline('-7.4,1 -5,-6 0,-8.4 5,-6 7.4,1 0,5.4'), placement));
      piece(`${name} eye light`, 'bark', place(spline('-5,-1! -3.4,-5 0,-6.6 3,-5.4! -1,-3.6'), placement));
    };
    bloom('far bloom', { x: 73, y: 16, turn: 22, scale: 0.72 }, 0.56, 2);
    bloom('large bloom', { x: 30, y: 33, turn: -20 }, 0.9, 5);
    bloom('near bloom', { x: 70, y: 58, turn: 26, scale: 0.86 }, 0.78, 11);
  },
});
