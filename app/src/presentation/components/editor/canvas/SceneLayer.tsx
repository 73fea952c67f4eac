import { boxHeight, boxWidth, type Box } from '@pressleaf/core';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { Camera } from '../../../../domain/editor/canvas/camera';
import { cutEdgeIn } from '../../quilt/cutEdge';
import type { PaintOf } from '../../quilt/paint';
import { drawsTheSame, type StackItem } from '../../quilt/stack';
import StackNode, { type StackNodeProps } from '../../quilt/StackNode';
import { OWN_SURFACE, placedAt } from './surfaces';

// An item that leaves a layer stays mounted there, hidden and not updated, so coming back costs next to nothing.
const Slot = memo(
  function Slot(props: StackNodeProps): ReactElement | null {
    const [mounted, setMounted] = useState(!props.hidden);
    if (!mounted && !props.hidden) setMounted(true);
    return mounted ? <StackNode {...props} /> : null;
  },
  (a, b) =>
    a.hidden === b.hidden &&
    (a.hidden === true || (a.edgeIn === b.edgeIn && a.paintOf === b.paintOf && drawsTheSame(a.item, b.item))),
);

interface Props {
  readonly stack: readonly StackItem[];
  readonly shows: (item: StackItem, index: number) => boolean;
  /** The part of the screen that the layer covers. */
  readonly area: Box;
  readonly camera: Camera;
  readonly paintOf: PaintOf;
}

/** Some of the quilt's stack, on a surface of its own. */
export default function SceneLayer({ stack, shows, area, camera, paintOf }: Props): ReactElement {
  const edgeIn = cutEdgeIn(camera.scale);
  return (
    <View style={[OWN_SURFACE, placedAt(area)]}>
      <Svg width={boxWidth(area)} height={boxHeight(area)}>
        <G transform={[camera.scale, 0, 0, camera.scale, camera.x - area.left, camera.y - area.top]}>
          {stack.map((item, index) => (
            <Slot key={item.key} item={item} hidden={!shows(item, index)} paintOf={paintOf} edgeIn={edgeIn} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
