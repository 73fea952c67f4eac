import {
  circle,
  defineMotif,
  grow,
  leaf,
  mirror,
  place,
  spline,
  stretch,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'White-Tailed Buck',
  tags: ['deer', 'stag', 'whitetail', 'antlers', 'portrait', 'hunting', 'forest', 'lodge', 'fall', 'autumn', 'brown'],
  sizeIn: 18,
  draw(piece) {
    const neck = spline(
      '-11,46! 10,46! 14,60 21,73 32,82! 29.6,82.9 27,83! 28.2,86.9 28,91! 25.2,89.5 22,89! 21.3,93.8 19,98! 16.8,96.1 14,95! 12.2,99.4 9,103! 7.3,100.7 5,99! 2.7,103.5 -1,107! -2.7,102.1 -6,98! -7.8,99.3 -10,100! -10.8,95.7 -13,92! -18,92! -17,80 -13,64',
    );
    piece('neck', 'tan', neck);
    piece(
      'side of neck',
      'bark',
      spline('4,44! 20,44! 40,84! 16,110! 11,90! 14,92! 13.1,85.2 10,79! 8.9,81.8 7,84! 7,70'),
      neck,
    );
    piece(
      'chest',
      'sand',
      spline(
        '-12,72! -4.7,74.3 3,74! 2.1,82.1 4,90! 2.2,88.3 1,86! -1.1,92.3 -1,99! -3.9,93.8 -5,88! -6.9,90.2 -8,93! -9.8,88.2 -10,83! -12.3,84.7 -14,87!',
      ),
    );
    piece(
      'throat patch',
      'parch',
      spline('-11,57! 8,57! 8.6,67 5,76! 3.4,74! 0.1,77 -2,81! -4.6,77.8 -6,74! -8,75.6! -11.4,66'),
    );
    piece('chin shadow', 'bark', spline('-11.4,49! 10.6,50! 7,63 2,70 -3,71.4 -8,67'));
    const onHead = (shape: Region): Region => place(shape, { x: 0, y: 44, turn: 5 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    const rack = weld(
      unite(
        ...[
          '4.6,-8,4 7.6,-14,3.2 16,-19,3 24,-26,2.8 26,-35,2.4 21,-44,1.8 14,-48,0.4',
          '8.6,-15,2.4 7.6,-20,1.9 5.4,-25,0.4',
          '15.6,-19,2.6 15,-28,2.1 11,-37,0.4',
          '22,-24,2.4 20.6,-32,2 17,-40,0.4',
          '24.6,-27,2.4 30,-34,2 31.6,-43,0.4',
        ].map(stroke),
      ),
      0.7,
    );
    const antlers = paired(grow(stretch(rack, 1.15, 0.92), 0.15));
    piece('antler', 'bark', antlers);
    piece(
      'antler light',
      'sand',
      paired(spline('2,-15! 9,-14! 17,-17.4 25,-21.6 29.6,-26! 42,-30! 42,-52! 2,-52!')),
      antlers,
    );
    piece('ear', 'bark', paired(spline('7,-6! 13,-11 21,-13.4 28,-13! 25,-6 18,-1.4 9,0!')));
    piece('inner ear', 'cream', paired(spline('11,-3.6! 16,-9 25.4,-11.4! 22.6,-6.4 17,-3.4')));
    piece('ear hollow', 'tan', paired(leaf(10.6, -3.4, -28, 12, 3)));
    const head = piece(
      'head',
      'tan',
      paired(spline('-0.1,-10.6! 6,-10 10.4,-6 12,0 10.6,7 7.4,13 5.6,19 4,23 -0.1,24.6!')),
    );
    piece('forehead', 'rust', paired(spline('-0.1,-12! 8,-11! 8,-4.6! 6,-6.4! 4,-1 2.8,6 3,16! -0.1,16!')), head);
    piece('bridge of nose', 'bark', onHead(leaf(0, 17, -90, 15, 5)));
    piece('eye ring', 'cream', paired(spline('5.4,5.4! 6,1 8.8,-1.4 12,-1! 11.2,3.2 8.6,4.6')));
    piece('muzzle', 'white', paired(spline('-0.1,14.4! 3.6,14.4 8,16.6! 6,26 -0.1,26!')), head);
    piece('eye', 'black', paired(spline('6.4,4! 7.2,1.2 9.2,-0.1 11.8,0! 10.6,2.6 8.8,3.4')));
    piece('eye glint', 'white', onHead(unite(circle(8.7, 1.2, 0.5), circle(-9.4, 1.1, 0.5))));
    piece(
      'nose and lip',
      'black',
      paired(
        unite(
          spline('-0.1,16! 2.6,16.2 3.8,17.8 2.4,20.2 -0.1,21!'),
          stroke('0,20,0.9 0,22,0.9! 2,22.2,0.9 3.8,21.8,0.3'),
        ),
      ),
    );
  },
});
