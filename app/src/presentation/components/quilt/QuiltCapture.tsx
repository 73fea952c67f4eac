import { finishedSize, type Design } from '@pressleaf/core';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { services, SVG_IMAGE_LOADING_MS } from '../../../domain/services';
import QuiltPicture from './QuiltPicture';

interface Props {
  readonly design: Design;
  readonly longSidePx: number;
  /** Is handed the base64 PNG in the making. Keep this mounted until it settles. */
  readonly onCapture: (png: Promise<string>) => void;
}

/** Draws a quilt out of sight and takes its picture, once. */
export default function QuiltCapture({ design, longSidePx, onCapture }: Props): ReactElement {
  const svg = useRef<Svg>(null);
  const capture = useEffectEvent(() => {
    const { widthIn, heightIn } = finishedSize(design);
    const pixelsPerInch = longSidePx / Math.max(widthIn, heightIn);
    const sizePx = { width: Math.round(widthIn * pixelsPerInch), height: Math.round(heightIn * pixelsPerInch) };
    if (svg.current) onCapture(services().captureSvg(svg.current, sizePx));
  });
  useEffect(() => {
    const timer = setTimeout(() => capture(), SVG_IMAGE_LOADING_MS);
    return () => clearTimeout(timer);
  }, []);
  const side = longSidePx / PixelRatio.get();
  return (
    <View aria-hidden collapsable={false} style={styles.unseen}>
      <QuiltPicture ref={svg} design={design} maxWidth={side} maxHeight={side} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android answers only for an Svg that it has drawn, so one faint point of it stays on screen.
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.02, pointerEvents: 'none' },
});
