import { boxHeight, boxWidth, type Box } from '@pressleaf/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { Picture } from '../../../domain/services';

export interface Cropped {
  readonly picture: Picture;
  readonly crop: Box;
}

/** Fills its parent with the cropped part of a photo. */
export default function CroppedPhoto({ picture, crop }: Cropped): ReactElement {
  const across = (pixels: number): DimensionValue => `${(100 * pixels) / boxWidth(crop)}%`;
  const down = (pixels: number): DimensionValue => `${(100 * pixels) / boxHeight(crop)}%`;
  const whole = {
    left: across(-crop.left),
    top: down(-crop.top),
    width: across(picture.width),
    height: down(picture.height),
  };
  return (
    <View style={styles.window}>
      <Image
        accessibilityLabel=""
        source={picture.uri}
        cachePolicy="memory"
        contentFit="fill"
        style={[styles.photo, whole]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  photo: { position: 'absolute' },
});
