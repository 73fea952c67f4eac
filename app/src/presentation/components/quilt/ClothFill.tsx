import type { ClothLayout } from '@pressleaf/core';
import { memo, useId, type ReactElement } from 'react';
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
/** A small photo of cloth on a large quilt would take thousands of tiles, each too small to see. It is drawn flat. */
const MOST_TILES = 900;

interface ClipProps {
  readonly id: string;
  readonly pathData: string;
  readonly unit: number;
  readonly x: number;
  readonly y: number;
}

/** The shape, in the units and at the origin of its tiles. */
const Clip = memo(function Clip({ id, pathData, unit, x, y }: ClipProps): ReactElement {
  return (
    <ClipPath id={id}>
      <Path d={pathData} transform={[1 / unit, 0, 0, 1 / unit, -x / unit, -y / unit]} />
    </ClipPath>
  );
});

function Tiles({ pathData, paint, layout: { origin, tileSide, columns, rows }, needsTile }: Props): ReactElement {
  const clipId = useId();
  const tile = { href: paint.tile, width: TILE_UNITS * LAP, height: TILE_UNITS * LAP, preserveAspectRatio: 'none' };
  const unit = tileSide / TILE_UNITS;
  const cloth: Pick<GProps, 'clipPath' | 'transform'> = {
    clipPath: `url(#${clipId})`,
    transform: [unit, 0, 0, unit, origin.x, origin.y],
  };
  const tileAt = (index: number): ReactElement | null => {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    if (needsTile?.(origin.x + column * tileSide, origin.y + row * tileSide) === false) return null;
    return <Image key={index} {...tile} x={column * TILE_UNITS} y={row * TILE_UNITS} />;
  };
  // iOS keeps a mounted image when its source changes, so another fabric mounts another.
  return (
    <>
      <Clip id={clipId} pathData={pathData} unit={unit} {...origin} />
      {columns * rows === 1 ? (
        <Image key={paint.fabricId} {...tile} {...cloth} />
      ) : (
        <G key={paint.fabricId} {...cloth}>
          {Array.from({ length: columns * rows }, (_, index) => tileAt(index))}
        </G>
      )}
    </>
  );
}

/**
 * A shape in batik: clipped tiles over its flat colour. A pattern fill would cost Android a bitmap for each shape on
 * each draw, and on iOS would not travel with the shape.
 */
export default function ClothFill(props: Props): ReactElement {
  const { pathData, paint, layout } = props;
  // Android keeps a mounted clip as it was first drawn, so a resized or reshaped piece mounts another.
  return (
    <>
      <Path d={pathData} fill={paint.color} />
      {paint.tile && layout.columns * layout.rows <= MOST_TILES ? (
        <Tiles key={layout.tileSide + pathData} {...props} />
      ) : null}
    </>
  );
}
