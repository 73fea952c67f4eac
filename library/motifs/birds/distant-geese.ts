import { defineMotif, place, spline, unite, weld, type Region } from '../../src/kit';

// Five long-necked silhouettes in a V, each at its own point of the wingbeat.
export default defineMotif({
  title: 'Distant Geese',
  tags: ['geese', 'flock', 'skein', 'v formation', 'migration', 'flying', 'silhouette', 'sky', 'autumn', 'fall'],
  sizeIn: 14,
  draw(piece) {
    const body = spline('17,-1.4! 13.6,-3 10.6,-2.2 5,-1.4 -2,-2.2 -8,-1 -13,0.6! -8,2.6 -1,3.4 5,1.4 10,0 13.6,-0.4');
    const raised = unite(spline('3,0! 2.6,-7 -2,-13 -10,-17! -6.4,-10 -5,0!'), spline('4,0! 6,-7 4.6,-14! 0,-6!'));
    const lowered = unite(spline('3,0! 3.6,7 0,13 -7,17! -4.4,9 -5,0!'), spline('4,0! 6.6,6 6.4,11! 1,5!'));
    const spread = unite(
      spline('3,0! 2,-6 -3,-11 -11,-13! -6,-7 -4.6,0!'),
      spline('3,0! 2,7 -3,12 -11,15! -6,8 -4.6,0!'),
    );
    const goose = (wings: Region): Region => weld(unite(body, wings), 0.5);
    piece('lead goose', 'black', place(goose(raised), { x: 84, y: 30, turn: -8 }));
    piece('second goose above', 'char', place(goose(spread), { x: 53, y: 16, turn: -10, scale: 0.86 }));
    piece('last goose above', 'char', place(goose(lowered), { x: 24, y: 6, turn: -6, scale: 0.74 }));
    piece('second goose below', 'black', place(goose(lowered), { x: 53, y: 45, turn: -9, scale: 0.96 }));
    piece('last goose below', 'char', place(goose(raised), { x: 18, y: 58, turn: -12, scale: 0.9 }));
  },
});
