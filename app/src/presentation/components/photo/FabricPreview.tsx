import { polygonPath, regionBounds, type Layer, type Size } from '@pressleaf/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { OWN_SURFACE } from '../editor/canvas/surfaces';
import ClothBox, { tilesOver } from '../quilt/ClothBox';
import ClothFill from '../quilt/ClothFill';
import { CUT_EDGE, cutEdgeIn } from '../quilt/cutEdge';
import { usePaints, type PaintOf } from '../quilt/paint';
import { viewBoxOf } from '../quilt/QuiltPicture';

interface Props extends Size {
  readonly layers: readonly Layer[];
  readonly backgroundFabricId: string;
  readonly pointsPerInch: number;
}

function Piece({ layer, paintOf }: { readonly layer: Layer; readonly paintOf: PaintOf }): ReactElement {
  const paint = paintOf(layer.fabricId);
  return (
    <ClothFill
      pathData={polygonPath(layer.region, 2)}
      paint={paint}
      layout={tilesOver(regionBounds(layer.region), paint.repeatIn)}
    />
  );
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
  const box = { left: 0, top: 0, right: widthIn, bottom: heightIn };
  return (
    <View style={OWN_SURFACE}>
      <Svg viewBox={viewBoxOf(box)} style={StyleSheet.absoluteFill}>
        <ClothBox box={box} fabricId={backgroundFabricId} paintOf={paintOf} />
        <G stroke={CUT_EDGE} strokeLinejoin="bevel" strokeWidth={cutEdgeIn(pointsPerInch)}>
          {layers.map((layer, index) => (
            <Piece key={index} layer={layer} paintOf={paintOf} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
