import {
  blockBox,
  borderRings,
  boxRing,
  outlineOf,
  stanceOf,
  unitsOf,
  type BorderRing,
  type Region,
  type Ring,
} from '@pressleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { pickedPiece, useEditor, type EditorState } from '../../../store/editorStore';
import { colors } from '../../../theme';
import { toScreen, type Camera } from './camera';
import { frameCorners } from './handles';
import { useStage, type StageProps } from './Stage';
import { OWN_SURFACE } from './surfaces';

const linePath = (points: Ring): string =>
  points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

const closedPath = (region: Region): string => region.map(ring => `${linePath(ring)}Z`).join('');

const edgesOf = ({ inner, outer }: BorderRing): Region => [boxRing(inner), boxRing(outer)];

/** On the quilt, the edges of whatever a change of fabric would reach first. */
function singledOut(state: EditorState): Region {
  const { design, selection, pieces } = state;
  const block = [boxRing(blockBox(design))];
  switch (selection.kind) {
    case 'background':
      return block;
    case 'border':
      return borderRings(design)
        .filter(ring => ring.border.id === selection.borderId)
        .flatMap(edgesOf);
    case 'fabric':
      return [
        ...(design.backgroundFabricId === selection.fabricId ? block : []),
        ...borderRings(design)
          .filter(ring => ring.border.fabricId === selection.fabricId)
          .flatMap(edgesOf),
        ...pieces.filter(piece => piece.placement.fabricId === selection.fabricId).flatMap(outlineOf),
      ];
    default: {
      const picked = pickedPiece(state);
      return picked ? outlineOf(picked) : [];
    }
  }
}

/** On screen, a box round the selection, and round each of several. */
function framesOf({ selected, panel }: EditorState, camera: Camera): Region {
  if (selected.length === 0 || panel === 'fabric') return [];
  const units = unitsOf(selected).map(unit => unit.pieces);
  return [selected, ...(units.length > 1 ? units : [])].map(pieces => frameCorners(stanceOf(pieces), camera));
}

/** A light line on a dark one, which shows on any cloth. */
function Line({ path, color, dashed }: { path: string; color: string; dashed?: boolean }): ReactElement | null {
  if (path === '') return null;
  return (
    <>
      <Path d={path} stroke={colors.scrim} strokeWidth={3.5} />
      <Path d={path} stroke={color} strokeWidth={2} strokeDasharray={dashed ? [5, 3] : undefined} />
    </>
  );
}

export default function SelectionOutline({ stage }: StageProps): ReactElement {
  const state = useEditor(stage.editor, all => all);
  const viewport = useStage(stage, ({ viewport: size }) => size);
  const camera = useStage(stage, ({ camera: drawnFor }) => drawnFor);
  const stroke = useStage(stage, ({ stroke: points }) => points);
  const moving = useStage(stage, ({ gesture }) => gesture === 'objects' || gesture === 'camera');
  // Once fabrics are being tried, the outline would only hide them.
  const outlined = state.auditionStart && state.panel === 'fabric' ? [] : singledOut(state);
  const edges = closedPath(outlined.map(ring => ring.map(point => toScreen(camera, point))));
  return (
    <View style={[OWN_SURFACE, moving && { display: 'none' }]}>
      <Svg {...viewport} fill="none" strokeLinejoin="round">
        <Line path={closedPath(framesOf(state, camera)) + linePath(stroke)} color={colors.accent} />
        <Line path={edges} color={colors.text} dashed />
      </Svg>
    </View>
  );
}
