import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pterodactyl',
  tags: ['dinosaur', 'pteranodon', 'pterosaur', 'flying', 'dino', 'prehistoric', 'wings', 'kids'],
  sizeIn: 16,
  draw(piece) {
    const bank = (shape: Region): Region => turn(shape, -12);
    const wings = piece(
      'wings',
      'sunset',
      bank(mirror(spline('-.1,-2! 12,0! 25,-15! 41,-12 56,2! 44,-1 35,2 31,8! 23,8 17,12 15,17! 9,17 5,22! -.1,18!'))),
    );
    piece(
      'wing fold',
      'rust',
      bank(
        mirror(
          unite(
            stroke('25,-14,3 29,-3,2.6 31,8,.6'),
            stroke('12,0,3 14.6,8,2.4 15,17,.6'),
            stroke('-.1,2,6 12,2,5! 25,-12,5! 40,-10,3 52,0,0'),
          ),
        ),
      ),
      wings,
    );
    const arm = unite(
      stroke('-.1,-1,7 12,0,4.4! 25,-15,3.6! 41,-12,2.6 57,3,0'),
      leaf(25, -14, -112, 7, 2.4, -0.6),
      leaf(25, -14, -68, 7, 2.4, -0.6),
    );
    const leg = unite(stroke('2,16,4.6 6,24,2.8 7,31,2'), leaf(7, 30, 55, 6, 2.2), leaf(7, 30, 105, 6, 2.2));
    piece(
      'body',
      'wine',
      weld(
        unite(bank(mirror(unite(arm, leg, spline('-.1,-6! 6,0 6,10 3,20 -.1,28!')))), stroke('0,0,8 0,-10,5 -4,-20,6')),
        0.6,
      ),
    );
    piece('chest', 'orange', bank(leaf(0, -2, 90, 21, 7)));
    piece('beak', 'orange', spline('-8,-28! -20,-27 -35,-22! -12,-22.4! -30,-16! -16,-17 -6,-19!'));
    piece(
      'head and crest',
      'wine',
      spline('-12,-28! -5,-30 5,-35 15,-37! 8,-31 2,-25 0,-19 -5,-16.6 -11,-18! -9.6,-22.6'),
    );
    piece('eye', 'yellow', subtract(ellipse(-5, -24.4, 3, 2.4, -15), circle(-5.3, -24.4, 1.5)));
  },
});
