import { defineMotif, ellipse, mix, polar, range, stroke, unite, type Region } from '../../src/kit';

/** A ring on water seen from the shore: flattened, and thinning away where it breaks. */
function ripple(radius: number, fromDeg: number, toDeg: number, width: number): Region {
  const points = range(19).map(step => {
    const t = step / 18;
    const [x, y] = polar(0, 0, radius, mix(fromDeg, toDeg, t));
    return `${x.toFixed(2)},${(y * 0.35 + radius * 0.06).toFixed(2)},${(width * Math.sin(Math.PI * t) ** 0.4).toFixed(2)}`;
  });
  return stroke(points.join(' '));
}

export default defineMotif({
  title: 'Ripples',
  tags: ['water', 'glints', 'reflection', 'shimmer', 'waves', 'lake', 'rings'],
  sizeIn: 8,
  draw(piece) {
    piece('spreading ripple', 'slate', unite(ripple(50, 80, 245, 3), ripple(50, -85, 62, 2.8)));
    piece('water', 'slate', ellipse(0, 2.4, 41, 14.6));
    piece('outer ripple', 'mist', ripple(33, -60, 275, 2.5));
    piece('middle ripple', 'white', ripple(21.6, -110, 215, 2.3));
    piece('inner ripple', 'white', ripple(10, -60, 255, 2.1));
  },
});
