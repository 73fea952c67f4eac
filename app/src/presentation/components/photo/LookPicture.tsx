import { distance, type Point, type Size } from '@pressleaf/core';
import type { Spot } from '@pressleaf/core/photo';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { photoStrings } from '../../strings/photo';
import { colors, radius, space } from '../../theme';
import PictureStage, { type StageTouch } from '../pictures/PictureStage';
import CroppedPhoto from './CroppedPhoto';
import FabricPreview from './FabricPreview';
import type { PhotoProps } from './SubjectPicture';

interface Props extends PhotoProps {
  readonly size: Size;
  readonly backgroundFabricId: string;
  readonly showsPhoto: boolean;
  readonly isBrushing: boolean;
}

/** Of the photo's longer side: about an eye, in a portrait. */
const BRUSH_RADIUS_SHARE = 0.06;

const circlePath = ({ x, y, radius: r }: Spot): string =>
  `M${x - r} ${y}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0Z`;

/** The live preview, which takes the detail brush. */
export default function LookPicture({
  maker,
  cropped,
  pixels,
  size,
  backgroundFabricId,
  showsPhoto,
  isBrushing,
}: Props): ReactElement {
  // Hundreds of pieces are slow to render, and a slider must not wait for them.
  const layers = useDeferredValue(useStore(maker.store, state => state.layers));
  const detail = useStore(maker.store, state => state.detail);
  const isUpdating = useStore(maker.store, state => state.job === 'previewing');
  const [stroke, setStroke] = useState<readonly Spot[]>([]);

  function brush(from: Point): StageTouch {
    const reach = BRUSH_RADIUS_SHARE * Math.max(pixels.width, pixels.height);
    const spots: Spot[] = [];
    const dab = (at: Point): void => {
      if ([...detail, ...spots].some(spot => distance(spot, at) < reach / 2)) return;
      spots.push({ ...at, radius: reach });
      setStroke([...spots]);
    };
    dab(from);
    return {
      move: dab,
      end() {
        maker.set({ detail: [...maker.state.detail, ...spots] });
        setStroke([]);
      },
    };
  }

  const brushed = isBrushing ? [...detail, ...stroke] : [];
  return (
    <>
      <PictureStage label={photoStrings.pieces.preview} picture={pixels} onTouch={isBrushing ? brush : undefined}>
        {scale => (
          <>
            {layers && (
              <FabricPreview
                layers={layers}
                {...size}
                backgroundFabricId={backgroundFabricId}
                pointsPerInch={(scale * pixels.width) / size.widthIn}
              />
            )}
            {(showsPhoto || !layers) && <CroppedPhoto {...cropped} />}
            {brushed.length > 0 && (
              <Svg viewBox={`0 0 ${pixels.width} ${pixels.height}`} style={StyleSheet.absoluteFill}>
                <Path
                  d={brushed.map(circlePath).join('')}
                  fill={colors.accentTint}
                  stroke={colors.accent}
                  strokeWidth={1.5 / scale}
                />
              </Svg>
            )}
          </>
        )}
      </PictureStage>
      {isUpdating && (
        <ActivityIndicator aria-label={photoStrings.jobs.previewing} color={colors.accent} style={styles.spinner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    top: space.lg,
    right: space.lg,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
