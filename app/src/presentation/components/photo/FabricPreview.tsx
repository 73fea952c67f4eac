import type { Layer, Size } from '@pressleaf/core';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { OWN_SURFACE } from '../editor/canvas/surfaces';
import Cloth from '../quilt/Cloth';
import { cutEdgeIn } from '../quilt/cutEdge';
import { usePaints } from '../quilt/paint';
import { boxPatch, regionPatch } from '../quilt/patches';
import { viewBoxOf } from '../quilt/QuiltPicture';

interface Props extends Size {
  readonly layers: readonly Layer[];
  readonly backgroundFabricId: string;
  readonly pointsPerInch: number;
}

/** A photo's pieces in batik, on the quilt's background. */
export default memo(function FabricPreview({
  layers,
  backgroundFabricId,
  pointsPerInch,
  widthIn,
  heightIn,
}: Props): ReactElement {
  const paintOf = usePaints();
  const box = useMemo(() => ({ left: 0, top: 0, right: widthIn, bottom: heightIn }), [widthIn, heightIn]);
  const background = useMemo(
    () => boxPatch('background', paintOf(backgroundFabricId), box),
    [paintOf, backgroundFabricId, box],
  );
  const patches = [
    background,
    ...layers.map(({ region, fabricId }, index) => regionPatch(String(index), region, paintOf(fabricId))),
  ];
  return (
    <View style={OWN_SURFACE}>
      <Svg viewBox={viewBoxOf(box)} style={StyleSheet.absoluteFill}>
        <Cloth groups={[{ key: 'photo', bounds: box, patches }]} edgeIn={cutEdgeIn(pointsPerInch)} />
      </Svg>
    </View>
  );
});
