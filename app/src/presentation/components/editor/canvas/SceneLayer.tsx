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
import { OWN_SURFACE, placedAt } from './surfaces';

/** Room for the cut edge, in points. */
const EDGE_ROOM = 3;
const LEAST_AREA: Box = { left: 0, top: 0, right: 1, bottom: 1 };

interface Props extends PaintedView {
  readonly shown: readonly PatchGroup[];
  /** Those that are not shown stay mounted, so coming back costs next to nothing. */
  readonly mounted?: readonly PatchGroup[];
}

// A phone paints a whole Svg again when anything in it changes, so changes to what is hidden are held back.
const Surface = memo(
  function Surface({ shown, mounted = shown, area, camera }: Props): ReactElement {
    return (
      <View style={[OWN_SURFACE, placedAt(area)]}>
        <Svg width={boxWidth(area)} height={boxHeight(area)}>
          <G transform={[camera.scale, 0, 0, camera.scale, camera.x - area.left, camera.y - area.top]}>
            <Cloth groups={mounted} shown={shown} edgeIn={cutEdgeIn(camera.scale)} />
          </G>
        </Svg>
      </View>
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

/** Some of the quilt's stack, on a surface of its own that is no larger than what it shows. */
export default function SceneLayer({ shown, mounted = shown, ...view }: Props): ReactElement | null {
  if (mounted.length === 0) return null;
  const painted = boxToQuilt(view.camera, view.area);
  const inView = shown.filter(group => boxesOverlap(group.bounds, painted));
  return <Surface shown={inView} mounted={mounted} camera={view.camera} area={areaAround(inView, view)} />;
}
