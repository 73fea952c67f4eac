import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import Text from '../basics/Text';

interface Props {
  readonly title: string;
  readonly hint?: string;
  /** A small button beside the title. */
  readonly action?: ReactNode;
  readonly children: ReactNode;
}

export default function Section({ title, hint, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {hint ? (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, paddingTop: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: space.xxs },
});
