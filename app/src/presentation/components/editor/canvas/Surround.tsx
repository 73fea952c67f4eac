import { blockBox, borderRings, growBox, quiltBox, type Box } from '@pressleaf/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { boxToScreen, boxWithin } from '../../../../domain/editor/canvas/camera';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { usePaints } from '../../quilt/paint';
import { OWN_SURFACE, PAINTED_APART, placedAt } from './surfaces';
import { useWallColor } from './useWallColor';

const VEIL_OPACITY = 0.8;
/** How far past what is painted the flat stand-in for the quilt reaches, in points. */
const UNDERLAY_REACH = 1500;

const sidesAround = (hole: Box, area: Box): Box[] => [
  { ...area, bottom: hole.top },
  { ...area, top: hole.bottom },
  { ...hole, left: area.left, right: hole.left },
  { ...hole, left: hole.right, right: area.right },
];

/**
 * Draws the quilt in flat color under the layers, to fill in where a pan goes beyond what is drawn. Over the layers, it
 * dims whatever hangs past the quilt's edge, which will be cut off but can still be found and dragged back.
 */
export default function Surround({ editor, children }: EditorProps & { readonly children: ReactNode }): ReactElement {
  const design = useEditor(editor, state => state.design);
  const showValues = useEditor(editor.options, state => state.showValues);
  const { camera, area } = useEditor(editor.view, state => state.painted);
  const paintOf = usePaints(showValues);
  const wall = useWallColor(editor);
  const reach = growBox(area, UNDERLAY_REACH);
  const onScreen = (box: Box): Box => boxWithin(boxToScreen(camera, box), reach);
  const flats = [
    { box: blockBox(design), fabricId: design.backgroundFabricId },
    ...borderRings(design).map(({ outer, border }) => ({ box: outer, fabricId: border.fabricId })),
  ];
  return (
    <>
      {flats.reverse().map(({ box, fabricId }, index) => (
        <View
          key={index}
          style={[PAINTED_APART, placedAt(onScreen(box)), { backgroundColor: paintOf(fabricId).color }]}
        />
      ))}
      {children}
      <View style={OWN_SURFACE}>
        {sidesAround(onScreen(quiltBox(design)), reach).map((side, index) => (
          <View key={index} style={[placedAt(side), { backgroundColor: wall, opacity: VEIL_OPACITY }]} />
        ))}
      </View>
    </>
  );
}
