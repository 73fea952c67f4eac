import { paperSchema, type Paper } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { changeAccount } from '../../../data/account/account';
import { showFailure } from '../../store/toastStore';
import { accountStrings } from '../../strings/account';
import { patternStrings } from '../../strings/patterns';
import ChipRow from '../common/buttons/ChipRow';
import ListRow from '../common/cards/ListRow';

const PAPERS = paperSchema.options.map(value => ({ value, label: patternStrings.papers[value] }));

/** Changes of paper reach the server in order, and before a pattern that is asked for after them. */
export const PAPER_SCOPE = { id: 'paper' };

export default function PaperRow({ paper }: { readonly paper: Paper }): ReactElement {
  const saving = useMutation({ mutationFn: changeAccount, scope: PAPER_SCOPE, onError: showFailure });
  const choices = (
    <ChipRow
      wrap
      label={accountStrings.paper}
      options={PAPERS}
      value={saving.isPending ? saving.variables.paper : paper}
      onChange={chosen => saving.mutate({ paper: chosen })}
    />
  );
  return <ListRow icon={Printer} title={accountStrings.paper} trailing={choices} />;
}
