import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Hanging Sloth',
  tags: ['three-toed sloth', 'rainforest', 'jungle', 'tropical', 'costa rica', 'branch', 'lazy', 'nursery', 'brown'],
  sizeIn: 16,
  draw(piece) {
    piece('far arm', 'brown', limb('44,50,14 51,34,9.6 50,20,6.4 48,12,5.4'));
    piece('far leg', 'brown', limb('71,48,15 63,32,9.6 63,19,6.4 65,9.6,5.4'));
    const branch = piece(
      'branch',
      'bark',
      unite(stroke('0,20,4 26,16,5.4 60,13,6 100,6,7'), stroke('88,9,2.4 93,18,1.6 94,24,1.3')),
    );
    piece('branch light', 'tan', rim(branch, 0, 1.8), rectangle(0, 0, 100, 19));
    piece('large leaf', 'green', unite(leaf(94, 22, 92, 24, 10, -1.4), leaf(8, 18, -62, 19, 8.4, 1)));
    piece(
      'small leaf',
      'moss',
      unite(leaf(93, 18, 40, 16, 7, -1), leaf(4, 20, 108, 18, 8, 1.4), leaf(6, 18, -128, 14, 6.4)),
    );
    piece(
      'body',
      'bark',
      weld(
        unite(
          spline(
            '26,46 42,45 58,44 74,39 84,44 85,56 80,69! 78,66! 75.9,71.5 72,76! 71.3,73.8 70,72! 67.2,76.6 63,80! 62.4,77.3 61,75! 58,78.6 54,81! 53.4,78.3 52,76! 48.8,78.1 45,79! 44.4,76.3 43,74! 39.6,75.1 36,75! 28,64',
          ),
        ),
        1,
      ),
    );
    piece(
      'shaggy coat',
      'tan',
      spline(
        '32,18! 35.1,18.2 38,17.4! 40,28 43,39! 41.6,38! 47,47 58,48 68,44 72,34 73,23 73,12! 76.1,12 79,11! 82,23 85,36! 83.6,35! 85,48 80,60! 79.3,57.8 78,56! 76.4,61.9 73,67! 72.4,64.3 71,62! 68.3,67.1 64,71! 63.5,67.8 62,65! 59.1,69.1 55,72! 54.5,68.8 53,66! 49.8,68.6 46,70! 45.4,67.3 44,65! 34,62 30,46 30.6,30',
      ),
    );
    piece(
      'sunlit fur',
      'sand',
      unite(
        spline(
          '33.6,20! 36.4,20! 38,34 42,46 50,53! 46,53! 47.7,56.8 48,61! 45.4,58 42,56! 41.3,58.2 40,60! 35,46 33,32',
        ),
        spline(
          '75,15! 78,15! 81,32 80,48! 79.3,45.8 78,44! 76.5,50.4 73,56! 72.9,53.4 72,51! 68.6,55.2 64,58! 65.6,54.7 66,51! 74,40 76,28',
        ),
      ),
    );
    const claws = unite(
      ...[-2.2, 0, 2.2].map(x => leaf(x, 0.6, -88 + x * 2, 10, 1.8, -1)),
      limb('-2.2,0,1.8 2.2,0,1.8'),
    );
    piece(
      'claws',
      'parch',
      unite(place(claws, { x: 35, y: 18.6, turn: -4 }), place(claws, { x: 76, y: 13.6, turn: -10 })),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 22, y: 54, turn: -22, scale: 1.08 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    piece(
      'head',
      'bark',
      paired(spline('-0.1,-16! 2,-14! 5,-15.4! 12,-11 16,-3 16.6,5! 15,4.6! 13.6,11! 12,10! 7,14 -0.1,15!')),
    );
    piece('face', 'cream', paired(spline('-0.1,-8! 5,-9.6 10.6,-6.6 13,0 11,7 6,11 -0.1,12!')));
    piece('eye stripe', 'brown', paired(spline('3.2,-1 5.6,-3.8 9.6,-2.4 13,1.4 14,6! 9,3.4 5,2')));
    piece('muzzle', 'sand', onHead(ellipse(0, 5.6, 5.4, 4.6)));
    piece('eye ring', 'tan', paired(circle(6.4, -0.7, 2)));
    piece('eye', 'black', paired(circle(6.3, -0.8, 1.5)));
    piece('eye glint', 'white', onHead(unite(circle(5.9, -1.3, 0.5), circle(-6.7, -1.3, 0.5))));
    piece('nose', 'black', paired(spline('-0.1,1.4! 2,1.8 3,3.8 1.6,5.2 -0.1,5.4!')));
    piece('smile', 'brown', onHead(stroke('-5,6.6,0.4 0,8.4,1.2 5,6.6,0.4')));
  },
});
