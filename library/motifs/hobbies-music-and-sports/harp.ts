import {
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  polygon,
  range,
  rim,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

// A concert harp: a carved pillar, a swooping neck and a slanting sound box.
export default defineMotif({
  title: 'Harp',
  tags: ['music', 'instrument', 'strings', 'orchestra', 'classical', 'celtic', 'irish', 'angel'],
  sizeIn: 18,
  draw(piece) {
    const frame = polygon('16,10 30,8 44,18 56,27 72,22 72,30 32,92 18,92');
    piece(
      'string',
      'brown',
      unite(...range(8).map(index => stroke(`${25 + index * 5.2},0,.9 ${25 + index * 5.2},96`))),
      frame,
    );
    const box = piece('sound box', 'rust', spline('68,26! 76,26! 62,60 42,94! 23,92!'));
    piece('sound box shade', 'wine', rim(box, -3.6, -1));
    piece('soundboard', 'yellow', stroke('69,27,2 24.6,91,3.4'));
    const neck = piece('neck', 'rust', limb('17,11,10 29,8,9 42,15,8 53,25,7.4 63,24,7 71,20.6,7 74,27,6.6'));
    piece('neck plate', 'gold', stroke('20,11,3 29,9,3.4 41,15.6,3 53,26,2.6 63,24.6,2.2 72,20.6,0'), neck);
    piece('feet', 'wine', unite(limb('16,97,4 9,101,4.4'), limb('40,97,4 47,101,4.4')));
    const pillar = piece(
      'pillar',
      'gold',
      weld(
        unite(stroke('16,14,6 19,90,5.4'), spline('8,3! 24,3! 22,11 19,19! 13,19! 10,11'), ellipse(18.8, 85, 5, 6)),
        2,
      ),
    );
    piece('pillar shade', 'rust', rim(pillar, -1.5, 0));
    piece('pillar shine', 'yellow', stroke('15.4,24,0 16.4,50,2 17.6,77,0'));
    piece('crown', 'yellow', unite(limb('8,3,3.2 24,3'), feathers('11,3 21,3', 3, -116, -64, 7.6, 5)));
    piece('collar', 'yellow', unite(limb('12.4,19,2.6 20,19'), limb('15,79,2.6 22.4,79')));
    piece('carved leaf', 'wine', leaf(15.6, 16, -90, 10, 4));
    const base = piece('base', 'gold', spline('10,98! 12,92 18,90 38,90 44,92 46,98! 28,100'));
    piece('base shade', 'rust', rim(base, -1, -2.6));
  },
});
