import { DIFFICULTIES, type Difficulty } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { pickerStrings } from '../../strings/pickers';
import ChipRow from '../common/buttons/ChipRow';

interface Props {
  /** Null lets everything through. */
  readonly value: Difficulty | null;
  readonly onChange: (difficulty: Difficulty | null) => void;
}

const OPTIONS = [null, ...DIFFICULTIES].map(value => ({ value, label: value ?? pickerStrings.anyDifficulty }));

export default function DifficultyChips({ value, onChange }: Props): ReactElement {
  return <ChipRow label={pickerStrings.difficulty} options={OPTIONS} value={value} onChange={onChange} />;
}
