import { piecesOf, selectedIds, turnedBoxOf, transformObjects, type Motion, type TurnedBox } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { selectionBox } from '../../../../domain/editor/editState';
import { nameOfSelected } from '../../../../domain/editor/names';
import { stepLabel, type StepName } from '../../../../domain/editor/stepNames';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { panelStrings } from '../../../strings/editorPanels';
import FieldGrid from './FieldGrid';
import { ANGLE, POSITION, SIDE } from './measures';
import NudgeField from './NudgeField';
import Panel from './Panel';

const strings = panelStrings.adjust;

export default function AdjustPanel({ editor }: EditorProps): ReactElement {
  const name = useEditor(editor, nameOfSelected);
  const ids = useEditor(editor, state => selectedIds(state.selection));
  const { center, widthIn, heightIn, angleDeg } = selectionBox(useEditor(editor, state => state));

  // The ids are those of this render: a value typed for one object must not land on the next one that is tapped.
  const setting =
    (step: StepName, motionTo: (value: number, now: TurnedBox) => Motion) =>
    (value: number): string | undefined =>
      editor.attempt(stepLabel(step, name), ({ design, catalog }) => {
        const now = turnedBoxOf(design, piecesOf(design, catalog, ids));
        return transformObjects(design, ids, { pivot: now.center, ...motionTo(value, now) });
      });
  const setWidth = setting('resize', (width, now) => ({ factor: width / now.widthIn }));
  const setHeight = setting('resize', (height, now) => ({ factor: height / now.heightIn }));
  const setAcross = setting('move', (x, now) => ({ shift: { x: x - now.center.x, y: 0 } }));
  const setDown = setting('move', (y, now) => ({ shift: { x: 0, y: y - now.center.y } }));
  const setAngle = setting('rotate', (angle, now) => ({ degrees: angle - now.angleDeg }));

  return (
    <Panel editor={editor} title={name}>
      <FieldGrid key={ids.join()}>
        <NudgeField label={strings.width} measure={SIDE} value={widthIn} onChange={setWidth} />
        <NudgeField label={strings.height} measure={SIDE} value={heightIn} onChange={setHeight} />
        <NudgeField label={strings.across} measure={POSITION} value={center.x} onChange={setAcross} />
        <NudgeField label={strings.down} measure={POSITION} value={center.y} onChange={setDown} />
        <NudgeField label={strings.angle} measure={ANGLE} value={angleDeg} onChange={setAngle} />
      </FieldGrid>
    </Panel>
  );
}
