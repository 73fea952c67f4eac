import type { PixelSize } from '@pressleaf/core';
import type Svg from 'react-native-svg';

/** Fills its parent with one page, which the user can zoom and swipe. Pages count from 1. */
export interface PdfViewProps {
  readonly uri: string;
  readonly page: number;
  readonly onLoad: (pageCount: number) => void;
  readonly onPageChange: (page: number) => void;
  readonly onError: (error: unknown) => void;
}

/** Fills its parent, starts playing, and shows the platform's controls. */
export interface VideoViewProps {
  readonly url: string;
  readonly title: string;
  readonly onError: (error: unknown) => void;
}

/** A mounted Svg as a base64 PNG with no prefix, with the images that have loaded. Give its size on the screen. */
export type CaptureSvg = (svg: Svg, sizePx: PixelSize) => Promise<string>;
