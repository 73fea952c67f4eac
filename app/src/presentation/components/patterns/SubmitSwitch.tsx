import type { Design } from '@pressleaf/core';
import { hasOwnArtwork, type SubmissionChoice } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { confirm } from '../../store/confirmStore';
import { patternStrings } from '../../strings/patterns';
import { shelfStrings } from '../../strings/shelves';
import SwitchRow from '../common/forms/SwitchRow';

interface Props {
  readonly design: Design | undefined;
  readonly value: SubmissionChoice;
  readonly onChange: (choice: SubmissionChoice) => void;
  readonly disabled: boolean;
}

/** For a quilt with the quilter's own shapes or fabrics, it turns on only once they confirm the right to share them. */
export default function SubmitSwitch({ design, value, onChange, disabled }: Props): ReactElement {
  const change = async (on: boolean): Promise<void> => {
    if (!on || (design && !hasOwnArtwork(design))) onChange({ submitToStore: on });
    else if (await confirm(shelfStrings.rights)) onChange({ submitToStore: true, hasRightToShare: true });
  };
  return (
    <SwitchRow {...patternStrings.submit} value={value.submitToStore ?? false} disabled={disabled} onChange={change} />
  );
}
