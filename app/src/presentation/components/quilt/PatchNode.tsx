import { memo, type ReactElement } from 'react';
import { ClipPath, G, Image, Path, Use, type GProps } from 'react-native-svg';
import { shallow } from 'zustand/vanilla/shallow';
import type { Paint } from './paint';
import type { Patch } from './patches';
import { isStored } from './prints';

/** Is told of each image node that loads, by a name that no other in the Svg has. It may be told twice. */
export type OnImageLoad = (name: string) => void;

/** Tiles lap a little, or the flat color would show as a hairline between them. */
const LAP = 1.004;
/** iOS takes an image's width for points, and may decode it at that size. In inches it would be a blur. */
const UNITS_PER_INCH = 32;
const STORED_TILE_UNITS = 128;

/** The outline that patches' tiles are clipped to. Android keeps a mounted clip as it first was, so key it by its id. */
export const Clip = memo(function Clip({ id, pathData }: { id: string; pathData: string }): ReactElement {
  return (
    <ClipPath id={id}>
      <Path d={pathData} transform={[UNITS_PER_INCH, 0, 0, UNITS_PER_INCH, 0, 0]} />
    </ClipPath>
  );
});

interface SharedProps {
  /** Begins every id in the Svg. A browser needs them to differ from those in other Svgs. */
  readonly idPrefix: string;
  readonly onImageLoad?: OnImageLoad;
}

const storedTileId = (idPrefix: string, { fabricId }: Paint): string => `${idPrefix}tile-${fabricId}`;

/** The one image node of a stored fabric. iOS keeps a mounted image when its source changes, so key it by its source. */
export function StoredTile({ paint, idPrefix, onImageLoad }: SharedProps & { readonly paint: Paint }): ReactElement {
  return (
    <Image
      id={storedTileId(idPrefix, paint)}
      href={paint.tile}
      width={STORED_TILE_UNITS}
      height={STORED_TILE_UNITS}
      preserveAspectRatio="none"
      onLoad={onImageLoad && (() => onImageLoad(paint.fabricId))}
    />
  );
}

interface Props extends SharedProps {
  readonly patch: Patch;
  readonly printed: boolean;
}

type Clipping = Pick<GProps, 'clipPath' | 'transform'>;

function Tiles({ patch: { id, outlineId, paint, tiles, tileSide }, idPrefix, onImageLoad }: Props): ReactElement {
  const side = tileSide * UNITS_PER_INCH * LAP;
  const corners = tiles.map(({ x, y }) => ({ x: x * UNITS_PER_INCH, y: y * UNITS_PER_INCH }));
  const clipping: Clipping = {
    clipPath: `url(#${idPrefix}${outlineId})`,
    transform: [1 / UNITS_PER_INCH, 0, 0, 1 / UNITS_PER_INCH, 0, 0],
  };
  if (isStored(paint)) {
    const scale = side / STORED_TILE_UNITS;
    return (
      <G {...clipping}>
        {corners.map(({ x, y }, index) => (
          <Use key={index} href={`#${storedTileId(idPrefix, paint)}`} transform={[scale, 0, 0, scale, x, y]} />
        ))}
      </G>
    );
  }
  const images = (own?: Clipping): ReactElement[] =>
    corners.map((corner, index) => (
      <Image
        key={index}
        href={paint.tile}
        {...corner}
        width={side}
        height={side}
        preserveAspectRatio="none"
        onLoad={onImageLoad && (() => onImageLoad(`${id} ${index}`))}
        {...own}
      />
    ));
  // A group is one more node, which pays only when it saves clipping several times.
  return corners.length > 2 ? <G {...clipping}>{images()}</G> : <>{images(clipping)}</>;
}

/** iOS keeps a mounted image when its source changes, so a patch in another fabric is mounted afresh. */
export const patchKey = ({ id, outlineId, paint }: Patch): string => `${id} ${outlineId} ${paint.fabricId}`;

/**
 * A patch in batik is clipped tiles over its flat color. A pattern fill would take fewer nodes, but it would cost
 * Android a bitmap for each shape on each draw, and on iOS it would not travel with the shape.
 */
function PatchNode(props: Props): ReactElement {
  const { pathData, paint, hasCutEdge } = props.patch;
  return (
    <>
      <Path d={pathData} fill={paint.color} stroke={hasCutEdge ? undefined : 'none'} />
      {props.printed && <Tiles {...props} />}
    </>
  );
}

// Its group carries the transform, so moving or turning an object renders none of its patches again.
export default memo(
  PatchNode,
  (a, b) =>
    a.printed === b.printed &&
    a.patch.hasCutEdge === b.patch.hasCutEdge &&
    a.patch.tileSide === b.patch.tileSide &&
    a.patch.paint.color === b.patch.paint.color &&
    shallow(a.patch.paint.tile, b.patch.paint.tile) &&
    a.onImageLoad === b.onImageLoad,
);
