import { blockBox, borderRings, growBox, quiltBox, type Box } from '@pressleaf/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useEditor } from '../../../store/editorStore';
import { colors } from '../../../theme';
import { usePaints } from '../../quilt/paint';
import { boxToScreen, boxWithin, viewportBox } from './camera';
import { useStage, type StageProps } from './Stage';
import { OWN_SURFACE, placedAt } from './surfaces';

const VEIL_OPACITY = 0.8;
/** How far past the screen the flat stand-in for the quilt reaches, in points. */
const UNDERLAY_REACH = 1500;

const sidesAround = (hole: Box, area: Box): Box[] => [
  { ...area, bottom: hole.top },
  { ...area, top: hole.bottom },
  { ...hole, left: area.left, right: hole.left },
  { ...hole, left: hole.right, right: area.right },
];

/**
 * Under the drawn layers, the quilt in flat colour, which shows where a pan outruns them. Over them, a veil on what
 * hangs past the quilt's edge: it will be cut off, but can still be found and dragged back.
 */
export default function Surround({ stage, children }: StageProps & { readonly children: ReactNode }): ReactElement {
  const design = useEditor(stage.editor, state => state.design);
  const showValues = useEditor(stage.editor, state => state.showValues);
  const camera = useStage(stage, state => state.camera);
  const screen = viewportBox(useStage(stage, state => state.viewport));
  const paintOf = usePaints(showValues);
  const reach = growBox(screen, UNDERLAY_REACH);
  const onScreen = (box: Box): Box => boxWithin(boxToScreen(camera, box), reach);
  const flats = [
    { box: blockBox(design), fabricId: design.backgroundFabricId },
    ...borderRings(design).map(({ outer, border }) => ({ box: outer, fabricId: border.fabricId })),
  ];
  return (
    <>
      {flats.reverse().map(({ box, fabricId }, index) => (
        <View key={index} style={[placedAt(onScreen(box)), { backgroundColor: paintOf(fabricId).color }]} />
      ))}
      {children}
      <View style={OWN_SURFACE}>
        {sidesAround(onScreen(quiltBox(design)), reach).map((side, index) => (
          <View key={index} style={[placedAt(side), { backgroundColor: colors.wall, opacity: VEIL_OPACITY }]} />
        ))}
      </View>
    </>
  );
}
