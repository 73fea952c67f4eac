import type { Design } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { confirm } from '../../store/confirmStore';
import { patternStrings } from '../../strings/patterns';
import { shelfStrings } from '../../strings/shelves';
import SwitchRow from '../common/forms/SwitchRow';

interface Props {
  readonly design: Design | undefined;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly disabled: boolean;
}

/** For a quilt with the quilter's own shapes or fabrics, it turns on only once they confirm the right to share them. */
export default function SubmitSwitch({ design, onChange, ...row }: Props): ReactElement {
  const isAllFromLibrary = design?.ownMotifs.length === 0 && design.ownFabrics.length === 0;
  const change = async (on: boolean): Promise<void> =>
    onChange(on && (isAllFromLibrary || (await confirm(shelfStrings.rights))));
  return <SwitchRow {...patternStrings.submit} {...row} onChange={change} />;
}
