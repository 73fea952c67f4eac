import type { ClothLayout } from '@pressleaf/core';
import { Fragment, useId, type ReactElement } from 'react';
import { ClipPath, G, Image, Path } from 'react-native-svg';
import type { Paint } from './paint';

interface Props {
  readonly pathData: string;
  readonly paint: Paint;
  readonly layout: ClothLayout;
  /** Leaves out tiles that the shape does not reach. */
  readonly needsTile?: (x: number, y: number) => boolean;
}

/** Tiles lap a little, or the flat colour would show as a hairline between them. */
const LAP = 1.004;

/**
 * A shape in batik: clipped tiles over its flat colour. A pattern fill would cost Android a bitmap for each shape on
 * each draw, and on iOS would not travel with the shape.
 */
export default function ClothFill({ pathData, paint, layout, needsTile }: Props): ReactElement {
  const clipId = useId();
  const flat = <Path d={pathData} fill={paint.color} />;
  if (!paint.tile) return flat;

  const { origin, tileSide, columns, rows } = layout;
  const clipPath = `url(#${clipId})`;
  const side = tileSide * LAP;
  const tile = { href: paint.tile, width: side, height: side, preserveAspectRatio: 'none' };
  const corners = Array.from({ length: columns * rows }, (_, index) => ({
    x: origin.x + (index % columns) * tileSide,
    y: origin.y + Math.floor(index / columns) * tileSide,
  }));
  return (
    <Fragment>
      {flat}
      <ClipPath id={clipId}>
        <Path d={pathData} />
      </ClipPath>
      {corners.length === 1 ? (
        <Image {...tile} {...origin} clipPath={clipPath} />
      ) : (
        <G clipPath={clipPath}>
          {corners.map(({ x, y }, index) => needsTile?.(x, y) !== false && <Image key={index} {...tile} x={x} y={y} />)}
        </G>
      )}
    </Fragment>
  );
}
