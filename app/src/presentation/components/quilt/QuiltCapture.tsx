import { finishedSize, type Design } from '@pressleaf/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { services } from '../../../domain/services';
import QuiltPicture from './QuiltPicture';

/** A print that cannot be read tells nobody, so the picture is taken without it after this long. */
const PATIENCE_MS = 5000;

interface Props {
  readonly design: Design;
  readonly longSidePx: number;
  /** Is handed the base64 PNG in the making. Keep this mounted until it settles. */
  readonly onCapture: (png: Promise<string>, hasAllPrints: boolean) => void;
}

/** Draws a quilt out of sight and takes its picture, once, when its prints have loaded. */
export default function QuiltCapture({ design, longSidePx, onCapture }: Props): ReactElement {
  const svg = useRef<Svg>(null);
  const [prints, setPrints] = useState<'loading' | 'loaded' | 'overdue'>('loading');
  const capture = useEffectEvent(() => {
    const { widthIn, heightIn } = finishedSize(design);
    const pixelsPerInch = longSidePx / Math.max(widthIn, heightIn);
    const sizePx = { width: Math.round(widthIn * pixelsPerInch), height: Math.round(heightIn * pixelsPerInch) };
    if (svg.current) onCapture(services().captureSvg(svg.current, sizePx), prints === 'loaded');
  });
  useEffect(() => {
    if (prints !== 'loading') return capture();
    const timer = setTimeout(() => setPrints('overdue'), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [prints]);
  const onLoad = (): void => setPrints(now => (now === 'loading' ? 'loaded' : now));
  const side = longSidePx / PixelRatio.get();
  return (
    <View aria-hidden collapsable={false} style={styles.unseen}>
      <QuiltPicture ref={svg} design={design} maxWidth={side} maxHeight={side} onLoad={onLoad} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android answers only for an Svg that it has drawn, so one faint point of it stays on screen.
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.02, pointerEvents: 'none' },
});
