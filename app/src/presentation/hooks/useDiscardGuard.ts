import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../store/confirmStore';
import { commonStrings } from '../strings/common';

export const confirmDiscard = (): Promise<boolean> => confirm({ ...commonStrings.discard, destructive: true });

/** Asks before leaving a screen that holds typed text. */
export function useDiscardGuard(hasUnsentText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsentText, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
