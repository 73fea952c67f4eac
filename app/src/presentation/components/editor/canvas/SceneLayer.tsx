import { boxesOverlap, boxHeight, boxOfBoxes, boxWidth, growBox, type Box } from '@pressleaf/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { shallow } from 'zustand/vanilla/shallow';
import { boxToQuilt, boxToScreen, boxWithin } from '../../../../domain/editor/canvas/camera';
import type { PaintedView } from '../../../../domain/editor/canvas/paintedView';
import Cloth from '../../quilt/Cloth';
import { cutEdgeIn } from '../../quilt/cutEdge';
import type { PatchGroup } from '../../quilt/patchGroups';
import { PAINTED_APART, placedAt } from './surfaces';

/** Room for the cut edge, in points. */
const EDGE_ROOM = 3;
const LEAST_AREA: Box = { left: 0, top: 0, right: 1, bottom: 1 };

interface Props extends PaintedView {
  readonly shown: readonly PatchGroup[];
  /** Those that are not shown stay mounted, so coming back costs next to nothing. */
  readonly mounted?: readonly PatchGroup[];
  /** Whether a browser keeps it on a surface of its own. A phone always does. */
  readonly apart: boolean;
}

// A phone paints a whole Svg again when anything in it changes, so changes to what is hidden are held back.
const LayerSvg = memo(
  function LayerSvg({ shown, mounted, area, camera }: Required<Omit<Props, 'apart'>>): ReactElement {
    return (
      <Svg width={boxWidth(area)} height={boxHeight(area)}>
        <G transform={[camera.scale, 0, 0, camera.scale, camera.x - area.left, camera.y - area.top]}>
          <Cloth groups={mounted} shown={shown} edgeIn={cutEdgeIn(camera.scale)} />
        </G>
      </Svg>
    );
  },
  (a, b) => a.camera === b.camera && shallow(a.area, b.area) && shallow(a.shown, b.shown),
);

function areaAround(groups: readonly PatchGroup[], { camera, area }: PaintedView): Box {
  if (groups.length === 0) return LEAST_AREA;
  const onScreen = boxToScreen(camera, boxOfBoxes(groups.map(group => group.bounds)));
  const { left, top, right, bottom } = boxWithin(growBox(onScreen, EDGE_ROOM), area);
  return { left: Math.floor(left), top: Math.floor(top), right: Math.ceil(right), bottom: Math.ceil(bottom) };
}

/** Some of the quilt's stack, in an Svg that is no larger than what it shows. */
export default function SceneLayer({ shown, mounted = shown, apart, ...view }: Props): ReactElement | null {
  if (mounted.length === 0) return null;
  const painted = boxToQuilt(view.camera, view.area);
  const inView = shown.filter(group => boxesOverlap(group.bounds, painted));
  const area = areaAround(inView, view);
  return (
    <View style={[placedAt(area), apart && PAINTED_APART]}>
      <LayerSvg shown={inView} mounted={mounted} camera={view.camera} area={area} />
    </View>
  );
}
