import type { Pattern, PatternExtra } from '@pressleaf/core/api';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { downloadExtra, shelvedExtra } from '../../../data/patterns/extras';
import { requestPattern } from '../../../data/patterns/making';
import { shelvedPattern } from '../../../data/patterns/shelf';
import { useSource } from '../../hooks/useSource';
import { showFailure } from '../../store/toastStore';
import { patternStrings } from '../../strings/patterns';
import { space } from '../../theme';
import Pinned from '../common/layout/Pinned';
import Screen from '../common/layout/Screen';
import Notice from '../common/status/Notice';
import StoredPdf, { usePdfRepair } from './StoredPdf';

/** The server has already started the matching pattern, so asking for it only finds it. */
function OutdatedNotice({ patternId }: { readonly patternId: string }): ReactElement {
  const navigation = useNavigation();
  const { message, open } = patternStrings.outdated;
  const finding = useMutation({
    mutationFn: () => requestPattern({ patternId }, { expectedCost: 'owned' }),
    onError: showFailure,
  });
  const show = ({ id }: Pattern): void => navigation.dispatch(StackActions.push('PatternViewer', { patternId: id }));
  const onPress = (): void => finding.mutate(undefined, { onSuccess: show });
  return (
    <Pinned>
      <Notice message={message} action={{ label: open, busy: finding.isPending, onPress }} style={styles.notice} />
    </Pinned>
  );
}

interface Props {
  readonly patternId: string;
  readonly extra: PatternExtra;
  readonly title: string;
  readonly renderActions: (pattern: Pattern) => ReactNode;
  /** Chips that choose between versions of the extra. */
  readonly choices?: ReactNode;
}

/** Gets one of a pattern's extras onto the device, and shows its PDF over the buttons that send it on. */
export default function ExtraViewer({ patternId, extra, title, renderActions, choices }: Props): ReactElement {
  const pattern = useSource(shelvedPattern(patternId)).data;
  const pdf = useSource(shelvedExtra(patternId, extra), { gcTime: 0 });
  const repair = usePdfRepair(() => downloadExtra(patternId, extra));
  const isShown = Boolean(pdf.data) && !repair.unreadable;
  return (
    <Screen
      title={title}
      subtitle={pattern?.name}
      choices={choices}
      footer={pattern && isShown && renderActions(pattern)}
    >
      {pattern?.isOutdated && isShown && <OutdatedNotice patternId={patternId} />}
      <StoredPdf path={{ ...pdf, data: pdf.data ?? undefined }} waiting={patternStrings.more.making} repair={repair} />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginBottom: space.sm } });
