import { flattenPath, type Ring } from '@pressleaf/core';
import svgpath from 'svgpath';

/** Any SVG path data as one polyline for each subpath, wound as written. */
export function svgRings(pathData: string, tolerance: number): readonly Ring[] {
  const commands: string[] = [];
  svgpath(pathData)
    .abs()
    .unarc()
    .unshort()
    .iterate((segment, _index, x, y) => {
      if (segment[0] === 'H') commands.push(`L${segment[1]} ${y}`);
      else if (segment[0] === 'V') commands.push(`L${x} ${segment[1]}`);
      else if (segment[0] === 'Q') {
        const [, controlX, controlY, endX, endY] = segment;
        const controls = [x + 2 * controlX, y + 2 * controlY, endX + 2 * controlX, endY + 2 * controlY];
        commands.push(`C${controls.map(sum => sum / 3).join(' ')} ${endX} ${endY}`);
      } else commands.push(segment.join(' '));
    });
  return flattenPath(commands.join(''), tolerance);
}
