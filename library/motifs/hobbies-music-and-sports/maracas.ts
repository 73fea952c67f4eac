import { circle, defineMotif, limb, place, spline, stroke, unite, weld, type Region } from '../../src/kit';

// A crossed pair of painted gourds on turned handles.
export default defineMotif({
  title: 'Maracas',
  tags: ['cinco de mayo', 'fiesta', 'music', 'percussion', 'shakers', 'latin', 'mexican', 'instrument'],
  sizeIn: 12,
  pack: '2027-05',
  draw(piece) {
    for (const [wood, fabric, trim, pose] of [
      ['bark', 'teal', 'scarlet', { x: 51, y: 70, turn: 30 }],
      ['tan', 'scarlet', 'teal', { x: 49, y: 68, turn: -32 }],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece('handle', wood, posed(weld(unite(limb('0,-26,10 0,-14,5 0,4,5.6 0,19,7.4'), circle(0, 25, 4)), 0.8)));
      const gourd = piece(
        'gourd',
        fabric,
        posed(spline('0,-67 13,-61.6 18.6,-47 13,-31 0,-22 -13,-31 -18.6,-47 -13,-61.6')),
      );
      piece('painted band', 'yellow', posed(stroke('-22,-48,15 0,-43 22,-48')), gourd);
      piece('zigzag', trim, posed(stroke('-21,-44,3.6! -14,-48! -7,-40.6! 0,-46! 7,-40.6! 14,-48! 21,-44!')), gourd);
      piece('shine', 'yellow', posed(spline('-13,-55.6! -8,-61.6 1,-63.6! -6,-58.6')));
    }
  },
});
