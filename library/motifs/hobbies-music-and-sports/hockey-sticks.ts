import {
  defineMotif,
  ellipse,
  place,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// Two crossed sticks with taped blades, and the puck between them.
export default defineMotif({
  title: 'Hockey Sticks',
  tags: ['sport', 'ice hockey', 'puck', 'winter', 'team', 'rink', 'crossed sticks'],
  sizeIn: 14,
  draw(piece) {
    const stick = soften(spline('-33,2! -27,-2! 15,68! 21,75 30,77 50,75! 54,80 52,87! 30,89.6 18,87 10,76!'), 1.4);
    const tape = unite(polygon('29,70 44,70 46,92 30,92'), polygon('-40,0 -26,-8 -12,17 -26,25'));
    for (const [side, flipped, fabric] of [
      ['back', true, 'blue'],
      ['front', false, 'scarlet'],
    ] as const) {
      const held = (shape: Region): Region => place(shape, { flip: flipped });
      const shaft = piece(`${side} stick`, fabric, held(stick));
      piece(`${side} tape`, 'black', held(tape), shaft);
      piece(`${side} shine`, 'white', held(stroke('-15,25,0 2,53.6,2 13.6,73,2.6 20,80.4,2.6 28,82.6,0')));
    }
    piece('puck', 'black', unite(ellipse(0, 94, 13, 5.4), rectangle(-13, 94, 26, 6.4), ellipse(0, 100.4, 13, 5.4)));
    piece('puck top', 'slate', ellipse(0, 94, 11.4, 4));
  },
});
