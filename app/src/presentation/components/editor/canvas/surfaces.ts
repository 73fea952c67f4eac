import { boxHeight, boxWidth, type Box } from '@pressleaf/core';
import { StyleSheet, type ViewStyle } from 'react-native';

/** Fills its parent as a surface that moves without being painted again. Phones do that anyway; a browser must be told. */
export const OWN_SURFACE: ViewStyle & { willChange: string } = {
  ...StyleSheet.absoluteFill,
  transformOrigin: 'top left',
  willChange: 'transform',
};

export const placedAt = (box: Box): ViewStyle => ({
  position: 'absolute',
  left: box.left,
  top: box.top,
  width: boxWidth(box),
  height: boxHeight(box),
});
