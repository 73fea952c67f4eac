import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  place,
  puff,
  spiral,
  spline,
  unite,
  type PaletteFabricId,
  type Region,
} from '../../src/kit';

// Mid-frolic: known by its long knobby legs, close curls and wide pink ears.
export default defineMotif({
  title: 'Leaping Lamb',
  tags: ['sheep', 'baby', 'spring', 'easter', 'nursery', 'farm', 'jumping', 'wool', 'white'],
  sizeIn: 14,
  pack: '2027-03',
  draw(piece) {
    const leg = (name: string, fabric: PaletteFabricId, line: string, x: number, y: number, degrees: number): void => {
      piece(name, fabric, limb(`${line} ${x},${y},3.6`));
      piece('hoof', 'brown', place(spline('0,-2.1! 4.6,-2.4! 4,2.4! 0,2.1!'), { x, y, turn: degrees }));
    };
    leg('far hind leg', 'tan', '34,58,11 32,69,6 25,76,5!', 21, 88, 105);
    leg('far foreleg', 'tan', '68,48,8 80,49,5 88,51,5!', 95, 59, 52);
    piece('tail', 'sand', puff('21,46 14,42 10,35 16,37', 7, 2.6, 0.1));
    leg('near hind leg', 'sand', '27,58,14 22,68,7.4 14,71,5.4!', 6, 81, 130);
    leg('near foreleg', 'sand', '63,53,10 74,57,5.4 81,61,5.2!', 77, 72, 118);
    const fleece = piece(
      'fleece shadow',
      'sand',
      puff('21,48 34,39 52,34 61,24 73,28 74,44 66,56 48,61 34,63 24,64 19,57', 25, 4, 0.15),
    );
    piece(
      'fleece',
      'parch',
      puff('22,47 34,39.6 52,35 61,25 72,29 70,42 62,51 46,53 34,55 24,57', 21, 3.7, 0.15, 3),
      fleece,
    );
    piece('fleece light', 'white', puff('25,46 35,40.6 52,36 60,29 64,36 56,43 42,46 30,49', 15, 3.3, 0.15, 5));
    piece(
      'curl',
      'sand',
      unite(
        ...(
          [
            [30, 50],
            [43, 43],
            [52, 50],
            [62, 42],
          ] as const
        ).map(([x, y]) => spiral(x, y, [3, 1], [x * 5, x * 5 + 330], [1.2, 1.1])),
      ),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 73, y: 20, turn: -14, scale: 1.08 });
    piece('ear', 'sand', onHead(mirror(leaf(6, -5, 12, 19, 8.6, -1))));
    piece('inner ear', 'pink', onHead(mirror(leaf(9, -4.2, 12, 13.6, 4.4, -0.6))));
    const head = piece('head', 'tan', onHead(mirror(spline('-.1,-11! 7,-9 10,-2 8.4,6 5.6,12.6 -.1,15!'))));
    piece('face', 'white', grow(head, -0.9));
    piece('topknot', 'cream', onHead(puff('-6,-9 0,-11.6 6,-9 0,-7.6', 8, 2.6, 0.1)));
    piece('eye', 'black', onHead(mirror(ellipse(5.2, 0.4, 1.7, 1.9))));
    piece('eye glint', 'white', onHead(unite(circle(-4.8, -0.2, 0.55), circle(5.6, -0.2, 0.55))));
    piece('mouth', 'bark', onHead(mirror(limb('0,8,.95 0,10.6! 1.6,11.5 3,10.8'))));
    piece('nose', 'coral', onHead(spline('-2.6,6.8 0,6.4 2.6,6.8 0,9.2')));
  },
});
