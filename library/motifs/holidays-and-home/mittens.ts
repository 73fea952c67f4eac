import {
  circle,
  defineMotif,
  limb,
  mirror,
  move,
  place,
  polygon,
  radial,
  range,
  rectangle,
  rim,
  spline,
  star,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A knitted pair on a string, with Nordic stars and ribbed cuffs.
export default defineMotif({
  title: 'Mittens',
  tags: ['gloves', 'winter', 'knit', 'wool', 'cozy', 'snow', 'nordic', 'red', 'christmas'],
  sizeIn: 10,
  pack: '2027-01',
  draw(piece) {
    piece('string', 'wine', limb('30,28,1.8 35,14 49,10 56,4 50,0 45,5 54,13 67,18 71,34'));
    for (const pose of [
      { x: 30, y: 26, turn: 12 },
      { x: 71, y: 32, turn: -13, flip: true },
    ]) {
      const posed = (shape: Region): Region => place(shape, pose);
      const mitten = piece(
        'mitten',
        'red',
        posed(spline('-12,10! 12,10! 16,26 17,46 12,60 1,65 -10,60 -15,48 -15.6,39! -21,44 -26,43 -27,36 -21,23')),
      );
      piece('mitten shadow', 'wine', rim(mitten, -3, -2.6), posed(rectangle(-15, 0, 40, 70)));
      const zigzag = (y: number): Region =>
        stroke(
          range(11)
            .map(index => `${index * 4 - 20},${y + (index % 2) * 3.4},2!`)
            .join(' '),
        );
      piece('zigzag', 'white', posed(unite(zigzag(17.6), zigzag(51))), mitten);
      piece(
        'knitted star',
        'white',
        posed(move(unite(circle(0, 0, 3), radial(mirror(polygon('-.1,0 4.6,-5.6 4.6,-11.4 -.1,-6.6')), 4)), 1, 36)),
      );
      piece('star center', 'forest', posed(move(star(0, 0, 4, 3.6, 2.5), 1, 36)));
      const cuff = piece('cuff', 'parch', posed(rectangle(-14, -1, 28, 14, 3)));
      piece(
        'ribbing',
        'tan',
        posed(
          unite(
            rectangle(-15, 11, 30, 3),
            ...range(5).map(index => limb(`${index * 5 - 10},2,1.6 ${index * 5 - 10},12`)),
          ),
        ),
        cuff,
      );
    }
  },
});
