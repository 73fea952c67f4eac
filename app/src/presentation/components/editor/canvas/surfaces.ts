import { boxHeight, boxWidth, type Box } from '@pressleaf/core';
import { StyleSheet, type ViewStyle } from 'react-native';

/** A view that moves or changes with nothing else being painted again. Phones do that anyway; a browser must be told. */
export const PAINTED_APART: ViewStyle & { willChange: string } = { willChange: 'transform' };

export const OWN_SURFACE: ViewStyle = { ...StyleSheet.absoluteFill, ...PAINTED_APART, transformOrigin: 'top left' };

export const placedAt = (box: Box): ViewStyle => ({
  position: 'absolute',
  left: box.left,
  top: box.top,
  width: boxWidth(box),
  height: boxHeight(box),
});
