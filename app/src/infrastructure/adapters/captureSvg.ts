import type { PixelSize } from '@pressleaf/core';
import { PixelRatio, Platform } from 'react-native';
import type Svg from 'react-native-svg';
import type { CaptureSvg } from '../../domain/services';

/** On Android, an Svg that is never drawn never answers. */
const PATIENCE_MS = 10_000;

const pngOf = (svg: Svg, size: PixelSize): Promise<string> =>
  new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The picture could not be captured'));
    const timer = setTimeout(fail, PATIENCE_MS);
    svg.toDataURL(base64 => {
      clearTimeout(timer);
      if (base64) resolve(base64);
      else fail();
    }, size);
  });

/**
 * Android redraws at a size in pixels. iOS crops or pads the view to a size in whole points, so that one is rounded
 * down. Without a size, iOS would use that of the last drawing, and fail for a view that is not drawn yet.
 */
const nativeLength = (pixels: number): number =>
  Platform.OS === 'ios' ? Math.floor(pixels / PixelRatio.get()) : Math.round(pixels);

export const captureSvg: CaptureSvg = (svg, { width, height }) =>
  pngOf(svg, { width: nativeLength(width), height: nativeLength(height) });
