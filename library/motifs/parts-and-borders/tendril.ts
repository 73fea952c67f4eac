import { defineMotif, limb, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Tendril',
  tags: ['stem', 'vine', 'curl', 'spiral', 'swirl', 'curlicue', 'pea', 'greenery'],
  sizeIn: 8,
  draw(piece) {
    const blade = piece('leaf', 'lime', spline('27,69! 24,77 14,77 6,67 1,50! 15,50 28,53 33,62'));
    piece('leaf shade', 'green', spline('28,70! 15,60 1,50! -6,80! 26,84!'), blade);
    piece('small curl', 'moss', limb('35,82,3 48,70,2.9 63,67,2.7 73,75,2.5 70,86,2.3 60,87,2.2 57,79,2 63,76.6,2'));
    piece(
      'tendril',
      'forest',
      weld(
        unite(
          limb(
            '28,100,4 37,76,3.8 40,52,3.5 39,30,3.3 47,10,3.1 65,2,2.9 81,10,2.8 85,27,2.6 74,40,2.5 60,37,2.4 55,25,2.3 62,15,2.2 72,18,2.1 72,27,2 66,27,2',
          ),
          stroke('36,78,2.6 27,69,2.3 16,60.6,2 7,54,0'),
        ),
        0.7,
      ),
    );
    const young = piece('young leaf', 'lime', spline('40,57! 46,49 56,47 68,50! 59,57 50,60'));
    piece('young leaf shade', 'moss', spline('39,57! 53,53 68,50! 60,66!'), young);
  },
});
