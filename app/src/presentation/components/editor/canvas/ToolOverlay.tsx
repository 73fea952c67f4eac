import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { viewportBox } from '../../../../domain/editor/canvas/camera';
import { linesInView } from '../../../../domain/editor/canvas/linesInView';
import type { Overlay, OverlayLine } from '../../../../domain/editor/tools/tool';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { colors } from '../../../theme';
import HandleKnob from './HandleKnob';
import { OWN_SURFACE, placedAt } from './surfaces';

const pathOf = ({ points, closed }: OverlayLine): string =>
  points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('') +
  (closed ? 'Z' : '');

/** Light lines on dark ones, which show on any cloth. */
function Lines({ lines, dashed }: { lines: readonly OverlayLine[]; dashed?: boolean }): ReactElement | null {
  const path = lines.map(pathOf).join('');
  if (path === '') return null;
  return (
    <>
      <Path d={path} stroke={colors.scrim} strokeWidth={3.5} />
      <Path
        d={path}
        stroke={dashed ? colors.text : colors.accent}
        strokeWidth={2}
        strokeDasharray={dashed ? [5, 3] : undefined}
      />
    </>
  );
}

/** Draws the lines and handles of whichever tool is in use. */
export default function ToolOverlay({ editor }: EditorProps): ReactElement {
  useEditor(editor.tool.overlayChanges, changes => changes.count);
  const viewport = useEditor(editor.view, view => view.viewport);
  const cameraMoving = useEditor(editor.view, view => view.moving);
  const hidden = useEditor(editor.dragPreview, preview => preview.dragging) || cameraMoving;
  const { lines = [], handles = [] }: Overlay = hidden ? {} : editor.tool.overlay;
  const tinted = lines.map(line => (line.tinted ? pathOf(line) : '')).join('');
  return (
    <>
      <View aria-hidden testID="overlay" style={[OWN_SURFACE, placedAt(viewportBox(viewport))]}>
        {lines.length > 0 && (
          <Svg {...viewport} fill="none" strokeLinejoin="round">
            {tinted !== '' && <Path d={tinted} fill={colors.text} fillOpacity={0.4} />}
            <Lines lines={lines.filter(line => !line.dashed)} />
            <Lines
              lines={linesInView(
                lines.filter(line => line.dashed),
                viewport,
              )}
              dashed
            />
          </Svg>
        )}
      </View>
      {handles.map(({ at, ...look }, index) => (
        <HandleKnob key={index} {...look} x={at.x} y={at.y} />
      ))}
    </>
  );
}
