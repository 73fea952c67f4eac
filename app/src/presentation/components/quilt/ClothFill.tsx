import type { ClothLayout } from '@pressleaf/core';
import { Fragment, useId, type ReactElement } from 'react';
import { ClipPath, G, Image, Path, type GProps } from 'react-native-svg';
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
/** iOS takes an image's width for points, and decodes a downloaded one at that size. In inches it would be a blur. */
const TILE_UNITS = 128;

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
  const tile = { href: paint.tile, width: TILE_UNITS * LAP, height: TILE_UNITS * LAP, preserveAspectRatio: 'none' };
  const unit = tileSide / TILE_UNITS;
  const cloth: Pick<GProps, 'clipPath' | 'transform'> = { clipPath, transform: [unit, 0, 0, unit, origin.x, origin.y] };
  const tileAt = (index: number): ReactElement | null => {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    if (needsTile?.(origin.x + column * tileSide, origin.y + row * tileSide) === false) return null;
    return <Image key={index} {...tile} x={column * TILE_UNITS} y={row * TILE_UNITS} />;
  };
  return (
    <Fragment>
      {flat}
      <ClipPath id={clipId}>
        <Path d={pathData} transform={[1 / unit, 0, 0, 1 / unit, -origin.x / unit, -origin.y / unit]} />
      </ClipPath>
      {columns * rows === 1 ? (
        <Image {...tile} {...cloth} />
      ) : (
        <G {...cloth}>{Array.from({ length: columns * rows }, (_, index) => tileAt(index))}</G>
      )}
    </Fragment>
  );
}
