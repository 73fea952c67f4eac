import { Platform } from 'react-native';
import type { CaptureSvg } from '../../domain/services';

/** An Svg that has not been drawn never answers. */
const PATIENCE_MS = 10_000;

export const captureSvg: CaptureSvg = (svg, { width, height }) =>
  new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The picture could not be captured'));
    const timer = setTimeout(fail, PATIENCE_MS);
    // Android redraws at the given size. iOS would crop or pad to it, so there it is the view at screen density.
    const size = Platform.OS === 'ios' ? undefined : { width: Math.round(width), height: Math.round(height) };
    svg.toDataURL(base64 => {
      clearTimeout(timer);
      if (base64) resolve(base64);
      else fail();
    }, size);
  });
