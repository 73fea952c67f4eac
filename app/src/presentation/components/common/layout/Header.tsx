import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsInTabs } from '../../../hooks/useIsInTabs';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { commonStrings } from '../../../strings/common';
import { space } from '../../../theme';
import BarTitle from './BarTitle';
import IconButton from '../buttons/IconButton';
import Mark from '../basics/Mark';

export interface HeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Buttons at the right. */
  readonly actions?: ReactNode;
}

/** About what fits one line of a phone at the larger size. */
const SHORT_TITLE_LENGTH = 24;

/** A tab's header opens with the mark, and any other screen's with a back arrow. */
export default function Header({ title, subtitle, actions }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const inTabs = useIsInTabs();
  const short = useIsShortScreen();
  const tight = (actions && !inTabs) || title.length > SHORT_TITLE_LENGTH;
  return (
    <View style={[styles.header, inTabs && styles.tabHeader, short && styles.slim]}>
      {inTabs ? (
        <Mark size={28} />
      ) : (
        <IconButton icon={ArrowLeft} label={commonStrings.back} onPress={navigation.goBack} />
      )}
      <View style={styles.words}>
        <BarTitle
          title={title}
          subtitle={subtitle}
          variant={tight ? 'heading' : 'title'}
          lines={actions || short ? 1 : 2}
        />
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  tabHeader: { gap: space.sm, paddingLeft: space.lg, paddingRight: space.lg },
  slim: { minHeight: 52, paddingVertical: space.xs },
  words: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
