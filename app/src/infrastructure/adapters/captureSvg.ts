import type { PixelSize } from '@pressleaf/core';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';
import type { CaptureSvg } from '../../domain/services';

/** An Svg that has not been drawn never answers. */
const PATIENCE_MS = 10_000;

const pngOf = (svg: Svg, size?: PixelSize): Promise<string> =>
  new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The picture could not be captured'));
    const timer = setTimeout(fail, PATIENCE_MS);
    svg.toDataURL(base64 => {
      clearTimeout(timer);
      if (base64) resolve(base64);
      else fail();
    }, size);
  });

export const captureSvg: CaptureSvg = (svg, { width, height }) => {
  // Android redraws at the given size. iOS would crop or pad to it, so there it is the view at screen density.
  if (Platform.OS === 'ios') return pngOf(svg);
  return pngOf(svg, { width: Math.round(width), height: Math.round(height) });
};
