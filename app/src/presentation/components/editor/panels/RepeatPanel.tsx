import { borderRings, planRepeat, type Repeat } from '@pressleaf/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { partNames } from '../../../../domain/editor/names';
import { repeatTrial } from '../../../../domain/editor/panels/repeating';
import type { EditorProps } from '../../../hooks/useEditor';
import { useTrial } from '../../../hooks/useTrial';
import { showRefusal } from '../../../store/toastStore';
import { panelStrings } from '../../../strings/editorPanels';
import { space } from '../../../theme';
import ChipRow from '../../common/buttons/ChipRow';
import FieldGrid from './FieldGrid';
import { MARGIN, PERCENT, REPEATS, SIDE } from './measures';
import NudgeField from './NudgeField';
import Tabs from './Tabs';
import TrialPanel from './TrialPanel';

const strings = panelStrings.repeat;

const labelled = <Value extends keyof typeof strings.choices>(...values: Value[]): { value: Value; label: string }[] =>
  values.map(value => ({ value, label: strings.choices[value] }));

const LAYOUTS = labelled('row', 'corners', 'border');
const AXES = labelled('x', 'y');
const FACINGS = { corners: labelled('mirrored', 'turned', 'upright'), border: labelled('turned', 'upright') };

export default function RepeatPanel({ editor }: EditorProps): ReactElement {
  const [{ design, selected }] = useState(editor.state);
  // Only what the quilter has chosen is kept, so that the rest goes on being fitted to it.
  const [chosen, choose] = useTrial(editor, repeatTrial);
  const change = (part: Partial<Repeat>): string | undefined => choose({ ...chosen, ...part });
  const { repeat } = planRepeat(design, selected, chosen);
  const { layout } = repeat;
  const places = [
    ...(layout === 'corners' ? [{ value: null, label: strings.block }] : []),
    ...borderRings(design).map(({ border }, index) => ({ value: border.id, label: partNames.border(index + 1) })),
  ];
  return (
    <TrialPanel editor={editor} title={strings.title}>
      <View style={styles.choices}>
        <Tabs
          label={strings.layout}
          tabs={LAYOUTS}
          value={layout}
          onChange={next => showRefusal(choose({ layout: next }))}
        />
        {layout === 'row' ? (
          <ChipRow
            label={strings.direction}
            options={AXES}
            value={repeat.axis}
            onChange={axis => showRefusal(choose({ layout, axis }))}
          />
        ) : (
          <ChipRow
            label={strings.facing}
            options={FACINGS[layout]}
            value={repeat.facing}
            onChange={facing => showRefusal(change({ facing }))}
          />
        )}
        {layout !== 'row' && places.length > 1 && (
          <ChipRow
            label={strings.place}
            options={places}
            value={repeat.borderId}
            onChange={borderId => showRefusal(choose({ layout, facing: repeat.facing, borderId }))}
          />
        )}
      </View>
      <FieldGrid>
        {repeat.count !== undefined && (
          <NudgeField
            label={layout === 'row' ? panelStrings.wreath.count : strings.alongTop}
            measure={REPEATS}
            value={repeat.count}
            onChange={count => change({ count })}
          />
        )}
        <NudgeField
          label={panelStrings.wreath.size}
          measure={PERCENT}
          value={repeat.factor * 100}
          onChange={percent => change({ factor: percent / 100 })}
        />
        {repeat.spacingIn !== undefined && (
          <NudgeField
            label={layout === 'row' ? strings.spacing : strings.margin}
            measure={layout === 'row' ? SIDE : MARGIN}
            value={repeat.spacingIn}
            onChange={spacingIn => change({ spacingIn })}
          />
        )}
      </FieldGrid>
    </TrialPanel>
  );
}

// Tabs and rows of chips bring their own gutter.
const styles = StyleSheet.create({ choices: { marginHorizontal: -space.lg, gap: space.xs } });
