import { band, defineMotif, ellipse, intersect, leaf, mirror, polygon, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Luna Moth',
  tags: ['moon moth', 'insect', 'night', 'woodland', 'green', 'wings', 'butterfly', 'summer', 'celestial'],
  sizeIn: 14,
  draw(piece) {
    const hindwings = piece(
      'hindwing',
      'lime',
      mirror(spline('1,0! 24,0 33,8 30,20 21,30 17,42 19,54 23,63 19,65 13,57 10,43 8,30 3,18')),
    );
    piece(
      'hindwing shadow',
      'moss',
      mirror(spline('0,0! 34,0! 32,13! 22,12.6 14,11! 15,20 14,30! 11,22 9,16! 9,26 9,38! 0,22!')),
      hindwings,
    );
    piece(
      'tail edge',
      'yellow',
      intersect(band(hindwings, 1.7), mirror(polygon('14,40 22,18 38,14 30,70 8,70 10,52'))),
    );
    const forewings = piece(
      'forewing',
      'lime',
      mirror(spline('1,-12! 16,-20 34,-24 47,-22 50,-17 44,-9 38,2 30,10! 15,8 1,3!')),
    );
    piece(
      'wing veins',
      'sage',
      mirror(
        unite(...['2,-10,5 20,-15,3.6 44,-17,0', '2,-6,5 20,-5,3.6 39,-5,0', '2,-3,5 16,1,3.6 32,5,0'].map(stroke)),
      ),
      forewings,
    );
    piece('wing edge', 'yellow', intersect(band(forewings, 1.7), mirror(polygon('52,-22 44,-18 27,9 34,14'))));
    piece('leading edge', 'plum', mirror(stroke('-.1,-11.6,4 16,-19.6,3.4 34,-23.6,2.8 46,-22,2 50,-17,0.4')));
    const eyespots = piece(
      'eyespot',
      'wine',
      mirror(unite(ellipse(24, -11, 3, 3.8, -10), stroke('24,-13,1.8 22,-21,1.2'), ellipse(20, 19, 3.4, 4, 20))),
    );
    piece(
      'eyespot ring',
      'yellow',
      mirror(unite(ellipse(24.3, -10.4, 2, 2.6, -10), ellipse(20, 19.7, 2.4, 2.8, 20))),
      eyespots,
    );
    piece(
      'eyespot center',
      'plum',
      mirror(unite(ellipse(24.2, -10.6, 0.8, 1.4, -10), ellipse(20, 19.4, 0.9, 1.5, 20))),
    );
    const antennae = piece('feathery antennae', 'gold', mirror(leaf(0.6, -16, -58, 19, 5.6, -1.6)));
    piece('antenna shafts', 'bark', mirror(stroke('0,-15,1 3.6,-23.6,1 10.4,-32,0.4')), antennae);
    const body = piece('body', 'cream', mirror(spline('-.1,-18! 2.8,-16.6 3.4,-13 5.2,-7 4.4,2 4,11 -.1,20!')));
    piece('fur', 'white', mirror(spline('-.1,-12! 4.4,-11 6,-4 5.4,2! 3.4,-1! 2.6,5! 1.2,2! -.1,7!')));
    piece('collar', 'plum', stroke('-6,-13.6,2.4 0,-11.6,2.6 6,-13.6,2.4'), body);
  },
});
