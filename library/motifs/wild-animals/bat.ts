import { defineMotif, ellipse, mirror, spline, stroke, turn, unite, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Flying Bat',
  tags: ['bat', 'wings', 'halloween', 'spooky', 'night', 'cave', 'fall', 'autumn', 'purple'],
  sizeIn: 12,
  draw(piece) {
    const paired = (shape: Region): Region => turn(mirror(shape), -12);
    piece(
      'wings',
      'plum',
      paired(spline('-0.1,-2! 7,-3 15,-9 22,-22! 37,-19 52,-6! 44,-4 39,6! 31,4.6 24,13! 15,12 8,20! 4,20 -0.1,25!')),
    );
    const bones = unite(
      ...[
        '3,1,5 13,-6,3.2 22,-22,2.4! 37,-19,2 52,-6,0.6',
        '22,-21,2 33,-9,1.7 39,6,0.8',
        '22,-21,2 24.6,-4,1.7 24,13,0.8',
        '22,-21,2.2 21,-25,1.6 18.6,-27,0.3',
        '2,11,4 6,16,2 8,21,1.2',
      ].map(stroke),
    );
    const body = spline('-0.1,-12! 2.6,-12! 5,-17 9,-21! 9.6,-14 7.6,-9! 7.6,-5 5.6,-1.6! 7,5 4.6,13 -0.1,18!');
    piece('body and wing bones', 'black', paired(weld(unite(body, bones), 0.4)));
    piece(
      'chest',
      'rust',
      paired(spline('-0.1,1.6! 2.7,1 5.2,-0.6! 5.8,3.7 5,8! 3.4,6.6! 3.4,9.4 2.4,12! -0.1,14.6!')),
    );
    piece('eye', 'yellow', paired(ellipse(3.2, -6.6, 1.7, 1.35, -25)));
  },
});
