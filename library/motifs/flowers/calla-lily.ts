import {
  circle,
  defineMotif,
  limb,
  place,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type PartPlacement,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Calla Lily',
  tags: ['arum', 'white', 'wedding', 'easter', 'elegant', 'zantedeschia', 'spring', 'bridal'],
  sizeIn: 16,
  draw(piece) {
    const blade = piece(
      'leaf',
      'forest',
      spline('45,112! 51,96 54,81 64,71 73,63 83,60 94,54! 90,67 87,77 79,85 72,94 58,100'),
    );
    piece('leaf light', 'moss', spline('45,112! 60,89 76,72 95,53! 60,54! 40,98!'), blade);
    const low = piece('low leaf', 'forest', spline('44,112! 31,104 20,100 15,91 8,85 4,74! 16,77 26,79 33,87 39,96'));
    piece('low leaf light', 'moss', spline('44,112! 26,91 3,73! 40,70!'), low);
    piece(
      'stems',
      'lime',
      weld(unite(stroke('52.6,58,4 47,84,3.4 45,113,3.4'), stroke('30.8,70,3.2 39,92,3 44,113,3')), 0.6),
    );
    // The spathe is one sheet rolled into a cone: its two edges cross in front of the spadix.
    const bloom = (name: string, placement: PartPlacement): void => {
      const placementd = (outline: string): Region => place(spline(outline), placement);
      const spathe = piece(
        `${name} spathe`,
        'white',
        placementd('0,16! -13,1 -20,-10 -17,-21 -5,-27 9,-28 19,-31 25,-38! 24,-26 22,-14 17,-2'),
      );
      piece(
        `${name} hollow`,
        'silver',
        placementd('0,14! -11,-4 -11,-18! -7,-13! -3,-20 5,-24! 3,-18! 12,-22 20,-29! 15,-17 13,-3'),
        spathe,
      );
      piece(`${name} throat`, 'slate', placementd('0,12! -7,0 -6,-9! -3,-5! 4,-8 10,-14! 9,-1'), spathe);
      const spadix = piece(`${name} spadix`, 'yellow', place(limb('0,8,4.4 0,-5,5 3,-17,3'), placement));
      piece(`${name} spadix shadow`, 'orange', rim(spadix, -1.6, 0));
      const under = piece(
        `${name} inner wrap`,
        'mist',
        placementd('-2,32! -3,8! 7,1 16,-5 22,-14! 19,-1 11,11 5,22 2,32!'),
      );
      const over = piece(
        `${name} outer wrap`,
        'silver',
        placementd('-2,32! -5,20 -11,7 -17,-3 -20,-12! -11,-6 -1,0 6,9 5,21 2,32!'),
      );
      piece(
        `${name} rolled lip`,
        'white',
        placementd('-19.6,-15! -12,-7 -1,-1 6,8 5,20 1,30! -1,17 -5,7 -11,1 -19,-2 -23,-8'),
      );
      piece(
        `${name} green base`,
        'lime',
        place(unite(circle(0, 31, 5), tufts('-2,30 2,30', 3, -102, -78, 15, 3.4)), placement),
        unite(under, over),
      );
    };
    bloom('tall bloom', { x: 58, y: 28, turn: 10 });
    bloom('low bloom', { x: 24, y: 49, turn: -17, scale: 0.74, flip: true });
  },
});
