import {
  along,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Resting Fawn',
  tags: ['deer', 'baby deer', 'whitetail', 'spots', 'woodland', 'nursery', 'forest', 'spring', 'brown'],
  sizeIn: 16,
  scenery: ['tall grass'],
  draw(piece) {
    piece(
      'tall grass',
      'forest',
      unite(
        tufts('80,82 88,82 94,83', 5, -92, -58, 28, 3.6, -1.6),
        tufts('8,84 16,83', 4, -122, -92, 22, 3.4, 1.4),
        spline('4,85 20,79 84,78 99,84 84,90 20,91'),
      ),
    );
    const tail = piece('tail', 'white', leaf(85, 68, -32, 14, 6.6, 1.4));
    piece('top of tail', 'rust', rim(tail, 1, 3));
    const body = weld(
      unite(
        spline('24,60 38,54 52,51 68,49 82,54 89,66 86,79 70,85 44,85 28,82 21,72'),
        stroke('31,36,14 31,48,15 33,62,22'),
      ),
      3,
    );
    piece('body', 'tan', body);
    piece(
      'back',
      'rust',
      spline('33,30! 60,40 94,50! 92,74! 80,76 64,76 56,74! 53,77! 50,72! 46,75! 44,69! 40,71! 36,58 34,46'),
      body,
    );
    piece(
      'flank shadow',
      'bark',
      spline('70,57! 62,62 59,71 64,80! 60,88! 36,88! 42,78 50,79 55,74 57,65 62,59'),
      body,
    );
    piece(
      'bib',
      'cream',
      unite(spline('22,38 32,40 31,52 30,64 20,68'), tufts('22,62 26,64 29,58', 3, 92, 72, 12, 4, 0.5)),
      body,
    );
    piece('hind leg shadow', 'bark', stroke('88,74,0 82,80,4 70,82,5 58,82,4'));
    piece('folded hind leg', 'sand', limb('84,82.4,5 74,85,3.6 62,86,3.2 58,86.4,3.6'));
    piece('folded foreleg', 'sand', limb('14.6,83,5 24,86,3.6 34,87,3.2 38,87,3.6'));
    piece('shoulder', 'tan', spline('36,66! 41,72 39,79 30,82.6 20,83.4 14,85 12,82 16,78.4 26,73'));
    piece(
      'hoof',
      'black',
      unite(spline('37,85! 41,85.6 44,88.6! 37,89!'), spline('59,84.4! 55,85.2 52,88.2! 59,88.4!')),
    );
    const spots = [
      ...along('43,58 53,55.6 66,53.4 78,56.6', 5),
      ...along('44,65 52,63', 2),
      ...along('68,63 75,62.6 83,65', 3),
      ...along('71,69.6 79,71', 1),
    ];
    piece('spot', 'parch', unite(...spots.map(({ x, y, degrees }) => ellipse(x, y, 1.9, 1.25, degrees))));
    const onHead = (shape: Region): Region => place(shape, { x: 30, y: 32, turn: -9, scale: 1.08 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    piece('neck shadow', 'bark', spline('33,38! 42,36! 41,56! 36.6,52 33,48'), body);
    piece('ear', 'bark', paired(spline('5,-8! 9,-16 16,-21.6 23,-23! 22,-14 17,-7 9,-3!')));
    piece('inner ear', 'dawn', paired(spline('8.6,-6! 12,-14.6 20.8,-20.6! 19.6,-13.6 14,-7.4! 15.3,-10.1 15.6,-13!')));
    const head = piece('head', 'tan', paired(spline('-0.1,-11.6! 6,-10.6 10.6,-6 12,1 10,7 6,12 4,16 -0.1,17.6!')));
    piece('forehead', 'rust', paired(spline('-0.1,-13! 9,-11! 9,-4.6! 6,-5.6 3.4,-1 2.4,5 2.2,12! -0.1,12!')), head);
    piece('eye ring', 'sand', paired(ellipse(7.5, 2, 3.9, 3, -25)));
    piece('muzzle', 'parch', paired(spline('-0.1,10! 3,10.4 7,13.6! 5,19 -0.1,19!')), head);
    piece('eye', 'black', paired(spline('4.8,4! 5.4,0.8 7.8,-0.5 10.6,0.4! 9.6,3.2 7.4,4.3')));
    piece('eye glint', 'white', onHead(unite(circle(7, 1.1, 0.65), circle(-8.2, 1, 0.65))));
    piece('nose', 'black', paired(spline('-0.1,11.2! 2,11.4 2.9,12.6 1.8,14.6 -0.1,15.4!')));
  },
});
