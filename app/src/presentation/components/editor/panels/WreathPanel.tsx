import { clamp, factorRange, LIMITS, makeWreath, turnedBoxOf, type Wreath } from '@pressleaf/core';
import { useEffect, useState, type ReactElement } from 'react';
import { newId } from '../../../../data/newId';
import type { Editor } from '../../../../domain/editor/Editor';
import type { EditState } from '../../../../domain/editor/editState';
import { stepNames } from '../../../../domain/editor/stepNames';
import type { EditorProps } from '../../../hooks/useEditor';
import { showRefusal } from '../../../store/toastStore';
import { panelStrings } from '../../../strings/editorPanels';
import FieldGrid from './FieldGrid';
import { PERCENT, REPEATS, SIDE, TURN } from './measures';
import NudgeField from './NudgeField';
import Panel from './Panel';

const strings = panelStrings.wreath;
/** The radius, and the size of each repeat, as a share of the block: eight of them then just meet. */
const BLOCK_SHARE = 0.3;

function firstWreath({ design, selected }: EditState): Wreath {
  const reachIn = BLOCK_SHARE * Math.min(design.blockWidthIn, design.blockHeightIn);
  const { widthIn, heightIn } = turnedBoxOf(design, selected);
  const fitting = Math.min(1, reachIn / Math.max(widthIn, heightIn));
  const least = factorRange(selected.map(piece => piece.placement)).min;
  const room = 1 + Math.floor((LIMITS.pieces - design.placements.length) / selected.length);
  return {
    count: clamp(room, { min: 2, max: 8 }),
    radiusIn: Math.round(reachIn * 4) / 4,
    factor: Math.ceil(100 * Math.max(fitting, least)) / 100,
    turnDeg: 0,
  };
}

const tryWreath = (editor: Editor, wreath: Wreath): string | undefined =>
  editor.tryEdit(stepNames.wreath, ({ design, catalog, ids }) => makeWreath(design, catalog, ids, wreath, newId));

/** The wreath shows on the quilt at once, and all its adjusting is one undo step. */
export default function WreathPanel({ editor }: EditorProps): ReactElement {
  const [first] = useState(() => firstWreath(editor.state));
  const [wreath, setWreath] = useState(first);
  useEffect(() => showRefusal(tryWreath(editor, first)), [editor, first]);

  const change = (part: Partial<Wreath>): string | undefined => {
    // A number left half typed when the wreath was undone or deselected has nothing to change.
    if (!editor.state.beforeTries) return undefined;
    const refusal = tryWreath(editor, { ...wreath, ...part });
    if (!refusal) setWreath({ ...wreath, ...part });
    return refusal;
  };
  return (
    <Panel editor={editor} title={strings.title}>
      <FieldGrid>
        <NudgeField
          label={strings.count}
          measure={REPEATS}
          value={wreath.count}
          onChange={count => change({ count })}
        />
        <NudgeField
          label={strings.radius}
          measure={SIDE}
          value={wreath.radiusIn}
          onChange={radiusIn => change({ radiusIn })}
        />
        <NudgeField
          label={strings.size}
          measure={PERCENT}
          value={wreath.factor * 100}
          onChange={percent => change({ factor: percent / 100 })}
        />
        <NudgeField
          label={strings.turn}
          measure={TURN}
          value={wreath.turnDeg}
          onChange={turnDeg => change({ turnDeg })}
        />
      </FieldGrid>
    </Panel>
  );
}
