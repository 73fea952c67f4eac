import type { Wreath } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { wreathTrial } from '../../../../domain/editor/panels/repeating';
import type { EditorProps } from '../../../hooks/useEditor';
import { useTrial } from '../../../hooks/useTrial';
import { panelStrings } from '../../../strings/editorPanels';
import FieldGrid from './FieldGrid';
import { PERCENT, REPEATS, SIDE, TURN } from './measures';
import NudgeField from './NudgeField';
import TrialPanel from './TrialPanel';

const strings = panelStrings.wreath;

export default function WreathPanel({ editor }: EditorProps): ReactElement {
  const [wreath, setWreath] = useTrial(editor, wreathTrial);
  const change = (part: Partial<Wreath>): string | undefined => setWreath({ ...wreath, ...part });
  return (
    <TrialPanel editor={editor} title={strings.title}>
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
    </TrialPanel>
  );
}
