import { boxRing, framePath, type Box, type Point } from '@pressleaf/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { cropDrag, largestCrop } from '../../../domain/photo/crop';
import type { Picture } from '../../../domain/services';
import { pictureStrings } from '../../strings/photo';
import { colors, radius, size } from '../../theme';
import PictureStage, { type StageTouch } from './PictureStage';

interface Props {
  readonly picture: Picture;
  /** In the picture's pixels. `largestCrop` gives one to start from. */
  readonly crop: Box;
  /** Holds the crop's width over its height. */
  readonly aspect?: number;
  readonly onChange: (crop: Box) => void;
}

const KNOB = 22;

/** A picture with a frame that is moved by its middle and sized by its corners. It fills the room that it is given. */
export default function CropControl({ picture, crop, aspect, onChange }: Props): ReactElement {
  function onTouch(from: Point, scale: number): StageTouch {
    const cropAt = cropDrag(crop, from, (0.75 * size.target) / scale, picture, aspect);
    return { move: to => onChange(cropAt(to)) };
  }
  return (
    <PictureStage label={pictureStrings.cropArea} picture={picture} onTouch={onTouch}>
      {scale => (
        <>
          <Image
            accessibilityLabel=""
            source={picture.uri}
            cachePolicy="memory"
            contentFit="fill"
            style={StyleSheet.absoluteFill}
          />
          <Svg viewBox={`0 0 ${picture.width} ${picture.height}`} style={StyleSheet.absoluteFill}>
            <Path d={framePath(largestCrop(picture), crop)} fill={colors.scrim} />
            <Path d={framePath(crop)} fill="none" stroke={colors.accent} strokeWidth={2 / scale} />
          </Svg>
          {boxRing(crop).map(({ x, y }, index) => (
            <View key={index} style={[styles.knob, { left: x * scale - KNOB / 2, top: y * scale - KNOB / 2 }]} />
          ))}
        </>
      )}
    </PictureStage>
  );
}

const styles = StyleSheet.create({
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
});
