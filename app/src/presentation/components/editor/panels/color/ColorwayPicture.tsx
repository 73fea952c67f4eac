import type { FlatPicture } from '@pressleaf/core';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../../../theme';
import { PICTURE_SIDE } from './ColorwayTile';

/** Draws nothing until the picture has been worked out. */
function ColorwayPicture({ picture }: { readonly picture: FlatPicture | undefined }): ReactElement | null {
  if (!picture) return null;
  const { width, height, paths } = picture;
  const [first, ...others] = paths;
  return (
    <Svg aria-hidden width={PICTURE_SIDE} height={PICTURE_SIDE} viewBox={`0 0 ${width} ${height}`}>
      {/* The first color lies under the rest, so that the panel never shows between two of them. */}
      <Rect width={width} height={height} fill={first?.color ?? colors.muted} />
      {others.map(({ color = colors.muted, pathData }, index) => (
        <Path key={index} d={pathData} fill={color} />
      ))}
    </Svg>
  );
}

export default memo(ColorwayPicture);
