import { defineMotif, intersect, move, soften, spline } from '../../src/kit';

export default defineMotif({
  title: 'Wispy Clouds',
  tags: ['cirrus', 'streaks', 'wind', 'breeze', 'sky', 'weather', 'mist', 'white'],
  sizeIn: 18,
  draw(piece) {
    const wisps = [
      '0,19! 12,16.6 19,13! 25,8 33,8.6! 41,3 51,7! 58,6.6 63,10! 74,10.6 88,7! 78,13.6 62,16! 72,18! 54,20 36,18.6 18,20.6',
      '34,33! 48,30.6 56,27.6! 62,23.6 69,25! 76,22.6 82,26.6! 91,27.6 100,26! 92,31 80,32.6! 88,35! 70,36 52,34',
      '4,42! 13,39.6! 19,35.6 26,37! 32,36 36,39.4! 48,41 62,40! 48,44.6 30,44 16,44',
    ];
    for (const outline of wisps) {
      const cloud = piece('cloud shadow', 'mist', spline(outline));
      piece('soft shade', 'silver', soften(intersect(move(cloud, -1, -1.6), cloud), 0.4));
      piece('sunlit cloud', 'white', soften(intersect(move(cloud, -2, -4), move(cloud, 0, 0.8)), 0.6));
    }
  },
});
