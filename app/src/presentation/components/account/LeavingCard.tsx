import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { deleteAccount } from '../../../data/account/deletion';
import { signOut } from '../../../data/session/signOut';
import { reportError } from '../../../domain/services';
import { useDesignSummaries } from '../../hooks/useDesigns';
import { confirm } from '../../store/confirmStore';
import { showFailure, showToast } from '../../store/toastStore';
import { accountStrings } from '../../strings/account';
import { colors } from '../../theme';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';

export default function LeavingCard(): ReactElement {
  const { deletion } = accountStrings;
  const unsynced = useDesignSummaries().filter(design => design.syncState !== 'synced').length;
  const deleting = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(deletion.done, 'success'),
    onError: showFailure,
  });

  async function askThenSignOut(): Promise<void> {
    if (unsynced === 0 || (await confirm(accountStrings.unsynced(unsynced)))) signOut().catch(reportError);
  }

  async function askThenDelete(): Promise<void> {
    if (await confirm({ ...deletion.question, destructive: true })) deleting.mutate();
  }

  return (
    <Card rows>
      <ListRow
        icon={LogOut}
        title={accountStrings.signOut}
        trailing={null}
        disabled={deleting.isPending}
        onPress={askThenSignOut}
      />
      <ListRow
        destructive
        icon={Trash}
        title={deletion.action}
        trailing={deleting.isPending ? <ActivityIndicator aria-hidden color={colors.danger} /> : null}
        disabled={deleting.isPending}
        onPress={askThenDelete}
      />
    </Card>
  );
}
