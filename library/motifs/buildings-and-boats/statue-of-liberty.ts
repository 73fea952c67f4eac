import {
  arc,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  place,
  polygon,
  range,
  rectangle,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// Known by her seven-rayed crown, lifted torch and tablet, all in weathered copper green.
export default defineMotif({
  title: 'Statue of Liberty',
  tags: ['new york', 'lady liberty', 'america', 'patriotic', 'fourth of july', 'freedom', 'landmark', 'torch'],
  sizeIn: 20,
  pack: '2027-07',
  draw(piece) {
    const pedestal = piece(
      'pedestal',
      'sand',
      unite(rectangle(28, 100, 44, 5, 1), polygon('32,103 68,103 70,114 30,114'), rectangle(25, 112, 50, 5, 1)),
    );
    piece(
      'pedestal shade',
      'tan',
      unite(
        polygon('62,99 77,99 77,118 64,118'),
        rectangle(28, 105, 40, 2),
        ...[37, 45, 53].map(x => rectangle(x, 106, 4, 5.4)),
      ),
      pedestal,
    );
    const flame = piece('flame', 'orange', spline('26,5! 22.6,-1 25,-7 30,-13! 30,-8 33,-2 30,5!'));
    piece('flame heart', 'yellow', leaf(28, 5, -92, 12, 4.6, -0.6), flame);
    piece('torch', 'sea', unite(rectangle(20.6, 3, 15, 3.6, 1.4), polygon('23,5 33,5 30,10 30,22 27.6,22 26.4,10')));
    const arm = piece(
      'raised arm',
      'sage',
      unite(limb('29,15,4.4 31.4,25,5.4 35,34,6.6 41,45,8'), ellipse(28.6, 14, 3.4, 3.8)),
    );
    piece('arm shade', 'sea', stroke('31.4,18,0 34,25,2.4 39,35,3'), arm);
    const robe = piece(
      'robe',
      'sea',
      spline(
        '30.6,34! 38,31! 44,41! 55,41! 62,45 66,57 67,66 64,72! 65,86 68,101! 50,102 33,101! 36,82 37,62 37,53! 31,46',
      ),
    );
    piece(
      'robe shadow',
      'deep',
      unite(
        spline('60,46! 56,60 46,71 35,77! 35,81! 49,74 58,65! 58,82 56,103! 70,103! 70,50!'),
        stroke('46,75,0 44,90,2.4 43,103,4'),
      ),
      robe,
    );
    piece(
      'robe fold',
      'aqua',
      unite(
        spline('57,42.6! 60,45! 53,59 38,72! 46,61! 38,64! 48,53! 39,56! 49,49'),
        spline('33,36! 37,34! 43,45! 38,50! 35,43'),
        spline('42,80! 40.6,90 39,100! 35.6,100! 38,83!'),
        spline('55,71! 54.6,86 53,100! 48,100! 49.6,88 50,76!'),
        stroke('61,72,0 62,86,2.6 64.6,100,3.2'),
      ),
    );
    const tablet = piece('tablet', 'deep', place(rectangle(-6.4, -10, 12.8, 20, 1), { x: 67, y: 54, turn: 16 }));
    piece('tablet face', 'aqua', move(grow(tablet, -1.3), -0.4, -0.3));
    piece('hand', 'sage', limb('65,67,4.6 66.6,63.6,4.8 65,60,3.4'));
    piece('hair', 'deep', spline('50,23 57.6,27 58.4,35 56.6,42! 44,42! 42,35 42.6,27'));
    piece('neck', 'sea', spline('47,36! 53,36! 54,43! 50,46 46,43!'));
    piece(
      'crown rays',
      'sea',
      unite(
        arc(50, 29, 7, -178, -2, 5),
        ...range(7).map(index => place(polygon('7,-2.1 21,0 7,2.1'), { x: 50, y: 29, turn: -158 + index * 23.6 })),
      ),
    );
    const face = piece('face', 'sage', spline('50,24 55.4,28 55,35 50,40 45,35.6 44.4,28'));
    piece(
      'face shade',
      'deep',
      unite(
        stroke('45.4,30.6,.7 47,30.2,1.2 48.6,30.8,.7'),
        stroke('54.4,30.6,.7 52.4,30.2,1.2 50.8,31,.9! 50.8,34,.9! 49.2,34.2,.7'),
        ellipse(50, 36.6, 1.7, 0.6),
      ),
      face,
    );
    piece('diadem', 'aqua', spline('41.4,29! 44,22.6 50,20.4 56,22.6 58.6,29! 54.6,26.6 50,25.4 45.4,26.6'));
  },
});
