import { useId, type ReactElement } from 'react';
import { Defs, G } from 'react-native-svg';
import { CUT_EDGE } from './cutEdge';
import type { PatchGroup } from './patchGroups';
import PatchNode, { Clip, patchKey, StoredTile, type OnImageLoad } from './PatchNode';
import { isStored, printsOf } from './prints';

interface Props {
  readonly groups: readonly PatchGroup[];
  /** The others stay mounted, but are not painted. */
  readonly shown?: readonly PatchGroup[];
  readonly edgeIn: number;
  readonly onImageLoad?: OnImageLoad;
}

/** All the cloth in one Svg, in the quilt's inches. */
export default function Cloth({ groups, shown = groups, edgeIn, onImageLoad }: Props): ReactElement {
  const idPrefix = useId();
  const { paints, patches: printed } = printsOf(groups, shown);
  const outlines = new Map(printed.map(patch => [patch.outlineId, patch.pathData]));
  const shownKeys = new Set(shown.map(group => group.key));
  return (
    <>
      <Defs>
        {[...outlines].map(([id, pathData]) => (
          <Clip key={id} id={idPrefix + id} pathData={pathData} />
        ))}
        {[...paints.values()].filter(isStored).map(paint => (
          <StoredTile
            key={paint.fabricId + JSON.stringify(paint.tile)}
            paint={paint}
            idPrefix={idPrefix}
            onImageLoad={onImageLoad}
          />
        ))}
      </Defs>
      {groups.map(({ key, patches, matrix, scale = 1 }) => (
        <G
          key={key}
          display={shownKeys.has(key) ? 'inline' : 'none'}
          transform={matrix && [...matrix]}
          stroke={CUT_EDGE}
          strokeLinejoin="bevel"
          strokeWidth={edgeIn / scale}
        >
          {patches.map(patch => (
            <PatchNode
              key={patchKey(patch)}
              patch={patch}
              printed={patch.tiles.length > 0 && paints.has(patch.paint.fabricId)}
              idPrefix={idPrefix}
              onImageLoad={onImageLoad}
            />
          ))}
        </G>
      ))}
    </>
  );
}
