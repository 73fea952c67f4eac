import {
  circle,
  defineMotif,
  leaf,
  limb,
  move,
  polygon,
  rectangle,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Two kings stand with frankincense and myrrh, while the eldest kneels with gold.
export default defineMotif({
  title: 'Three Wise Men',
  tags: ['magi', 'three kings', 'epiphany', 'nativity', 'christmas', 'christian', 'reyes magos', 'gifts'],
  sizeIn: 18,
  pack: '2027-12',
  draw(piece) {
    const profile = spline('-5,-6! 4.4,-6! 5,-2 6.8,1.2! 5,2! 4,6 -1,7 -5,4');
    const beard = spline('-4,-1! -1,2.6 2.6,3.4 5.4,3! 6,8 4,14! -2,9');
    const standing = {
      robe: '-4,7! 5,9 8,26 8,46 11,66! -10,66!',
      cloak: '-5,4! 0,9 -1,26 0,46 -4,67! -13,67 -21,64! -14,42 -11,16',
      fold: '-8,24,0 -9,46,2 -14,69,4',
    };
    const kneeling = {
      robe: '-4,7! 4,9 6,22 8,34 14,42 11,47 -14,47!',
      cloak: '-5,4! 0,9 -3,24 -2,36 0,47! -16,48 -32,46! -20,37 -13,16',
      fold: '-9,20,0 -12,35,2 -21,50,4',
    };
    const kings = [
      {
        x: 17,
        y: 22,
        bow: 0,
        cut: standing,
        skin: 'bark',
        hair: 'black',
        cloak: 'teal',
        robe: 'silver',
        hat: unite(spline('-7,-2! -9,-8 -4,-13 3,-13 7.6,-9 5.6,-4!'), leaf(2, -11, -84, 9, 3.4)),
        gift: spline('-2.4,0! -4.6,-5 -1.6,-9! -2.6,-12! 2.6,-12! 1.6,-9! 4.6,-5 2.4,0!'),
      },
      {
        x: 52,
        y: 18,
        bow: 6,
        cut: standing,
        skin: 'tan',
        hair: 'bark',
        cloak: 'purple',
        robe: 'teal',
        hat: spline('-6,-3.6! -8,-13! -4,-10! -3,-13 0,-17! 3,-13 4,-10! 7.6,-13! 5.4,-4!'),
        gift: spline('-3,0! -1.4,-2! -5,-5.6! -3,-9 0,-12.6! 3,-9 5,-5.6! 1.4,-2! 3,0!'),
      },
      {
        x: 82,
        y: 46,
        bow: 14,
        cut: kneeling,
        skin: 'dawn',
        hair: 'silver',
        cloak: 'red',
        robe: 'purple',
        hat: polygon('-6,-3.6 -8,-13 -3.4,-9 0,-15 3,-9 7.4,-13 5.4,-4'),
        gift: unite(
          polygon('-4,0 -4.6,-5.4 6.6,-5.4 6,0'),
          spline('-6,-5! -2.6,-8.6 4.6,-8.6 8,-5!'),
          circle(1, -10, 1.5),
        ),
      },
    ] as const;
    for (const king of kings) {
      const at = (shape: Region): Region => move(shape, king.x, king.y);
      const onHead = (shape: Region): Region => at(turn(shape, king.bow));
      piece('robe', king.robe, at(spline(king.cut.robe)));
      const cloak = at(spline(king.cut.cloak));
      piece('cloak trim', 'gold', move(cloak, 2, 0.6));
      piece('cloak', king.cloak, cloak);
      piece('cloak fold', 'black', at(stroke(king.cut.fold)), cloak);
      piece('gift', 'gold', at(move(king.gift, 15.6, 17)));
      piece('hand', king.skin, at(limb('9,20,3.6 14,18.6,3.2 19,17.6,1.8')));
      piece('sleeve', king.robe, at(spline('-6,11! 0,12 4,17 10.6,17! 10,24 7,32! -2,25')));
      piece('hair', king.hair, onHead(spline('-6,-5! 0,-5! 0,7 -5,9 -9,7! -7,2')));
      piece('face', king.skin, onHead(subtract(profile, rectangle(-9, -9, 6, 20))));
      piece('beard', king.hair, onHead(beard));
      piece('crown', 'gold', onHead(king.hat));
    }
    piece('star', 'gold', unite(star(92, 10, 4, 11, 2.6), turn(star(92, 10, 4, 6.6, 2.6), 45, 92, 10)));
  },
});
