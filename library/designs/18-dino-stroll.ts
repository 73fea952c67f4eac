import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Dino Stroll',
  block: [16, 14],
  background: 'peach-daybreak',
  borders: [
    [0.5, 'plum'],
    [1.5, 'fern'],
  ],
  underBorders: [
    { motif: 'circle', at: [12.2, 3.8], width: 5, fabric: 'orange' },
    { motif: 'oval', at: [14, 13.4], width: 17, fabric: 'sage' },
    { motif: 'oval', at: [3, 16], width: 20, fabric: 'moss' },
  ],
  overBorders: [
    { motif: 'brontosaurus', at: [8.2, 7.4], width: 13.4 },
    { motif: 'grass-tuft', at: [14.2, 13], width: 5 },
  ],
});
