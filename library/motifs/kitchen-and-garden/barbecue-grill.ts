import {
  band,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  range,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A red kettle grill with its lid tipped back and flames leaping behind the sausages.
export default defineMotif({
  title: 'Barbecue Grill',
  tags: ['bbq', 'cookout', 'grilling', 'kettle', 'summer', 'backyard', "father's day", 'charcoal'],
  sizeIn: 15,
  pack: '2027-07',
  draw(piece) {
    piece(
      'legs',
      'grey',
      unite(limb('35,68,3 23,101'), limb('61,68,3 72,95'), limb('48,70,2.6 48,93'), limb('29,87,2.4 68,87')),
    );
    piece('wheel', 'black', circle(72, 95, 7.6));
    piece('hubcap', 'silver', circle(72, 95, 3.4));
    const onLid = (shape: Region): Region => place(shape, { x: 60, y: 22, turn: 34 });
    piece('lid handle', 'black', onLid(limb('-7,-19,2.8 -6,-26! 6,-26! 7,-19')));
    const lid = piece('lid', 'red', onLid(spline('-31,0! -22,-15 0,-21 22,-15 31,0!')));
    piece('lid shine', 'coral', onLid(leaf(-23, -9, -22, 24, 4, -2.4)), lid);
    piece('lid rim', 'silver', onLid(ellipse(0, 0, 32, 7)));
    piece('lid lining', 'black', onLid(ellipse(0, 0.2, 29.4, 5)));
    piece('side handle', 'black', mirror(limb('17,52,2.8 8,52! 9,58! 19,58'), 48));
    const bowl = piece('bowl shade', 'wine', spline('14,47! 82,47! 74,66 48,76 22,66'));
    piece('bowl', 'red', ellipse(42, 48, 32, 23), bowl);
    piece('bowl shine', 'coral', leaf(22, 58, 28, 19, 3.6, 1.8));
    piece('coals', 'black', ellipse(48, 46, 34, 10));
    piece(
      'grate',
      'silver',
      unite(
        band(ellipse(48, 46, 35, 11), 2),
        ...range(7).map(index => stroke(`${18 + index * 8.6},58,1.2 ${26 + index * 8.6},34`)),
      ),
      ellipse(48, 46, 35, 11),
    );
    piece(
      'flames',
      'orange',
      spline('25,43! 20,34 23,24! 27,31! 28,21 34,11! 35,21 41,29! 45,21! 48,30 53,34! 57,29! 60,37 58,42!'),
    );
    piece('flame heart', 'yellow', spline('29,43! 27,36! 31,37! 33,25! 37,33 41,36! 44,30! 48,37 53,42!'));
    for (const pose of [
      { x: 35, y: 46.6, turn: 8 },
      { x: 62, y: 46, turn: -12 },
    ]) {
      const sausage = piece('sausage', 'coral', place(limb('-9,-1,7 0,1 9,-1'), pose));
      piece(
        'grill mark',
        'wine',
        place(unite(...[-6, 0, 6].map(x => limb(`${x - 1},2,1.5 ${x + 1},-1.6`))), pose),
        sausage,
      );
    }
  },
});
