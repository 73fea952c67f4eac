import { distance, framePath, polygonPath, regionArea, type PixelSize, type Point } from '@pressleaf/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Polyline } from 'react-native-svg';
import { useStore } from 'zustand';
import { largestCrop } from '../../../domain/photo/crop';
import type { PhotoMaker } from '../../../domain/photo/PhotoMaker';
import { photoStrings } from '../../strings/photo';
import { colors } from '../../theme';
import PictureStage, { type StageTouch } from '../pictures/PictureStage';
import CroppedPhoto, { type Cropped } from './CroppedPhoto';

export interface PhotoProps {
  readonly maker: PhotoMaker;
  readonly cropped: Cropped;
  /** The size that the maker works at. */
  readonly pixels: PixelSize;
}

/** In screen points. A stroke between the two is a slip, and does nothing. */
const LONGEST_TAP = 14;
const SMALLEST_LOOP = 40;

/** The photo, dimmed outside the subject. A loop outlines the subject, and a tap adds or drops an area. */
export default function SubjectPicture({ maker, cropped, pixels }: PhotoProps): ReactElement {
  const isChoosing = useStore(maker.store, state => state.onlySubject && state.whole !== null);
  const outline = useStore(maker.store, state => state.subjects.at(-1)?.outline);
  const [stroke, setStroke] = useState<readonly Point[]>([]);

  function onTouch(from: Point, scale: number): StageTouch {
    const points = [from];
    return {
      move(to) {
        points.push(to);
        setStroke([...points]);
      },
      async end() {
        if (points.every(point => distance(point, from) * scale < LONGEST_TAP)) await maker.toggleAreaAt(from);
        else if (Math.abs(regionArea([points])) > (SMALLEST_LOOP / scale) ** 2) await maker.outline(points);
        setStroke([]);
      },
    };
  }

  const edge = isChoosing && outline ? polygonPath(outline, 1) : '';
  return (
    <PictureStage label={photoStrings.subject.picture} picture={pixels} onTouch={isChoosing ? onTouch : undefined}>
      {scale => (
        <>
          <CroppedPhoto {...cropped} />
          <Svg viewBox={`0 0 ${pixels.width} ${pixels.height}`} style={StyleSheet.absoluteFill}>
            {edge !== '' && <Path d={framePath(largestCrop(pixels)) + edge} fill={colors.scrim} fillRule="evenodd" />}
            <G fill="none" stroke={colors.accent} strokeWidth={2.5 / scale} strokeLinejoin="round">
              {edge !== '' && <Path d={edge} />}
              {stroke.length > 1 && <Polyline points={stroke.map(({ x, y }) => `${x},${y}`).join(' ')} />}
            </G>
          </Svg>
        </>
      )}
    </PictureStage>
  );
}
