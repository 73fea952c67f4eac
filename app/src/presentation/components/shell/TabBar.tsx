import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabRoutes } from '../../../infrastructure/navigation/routes';
import { useIsSideways } from '../../hooks/useIsSideways';
import { commonStrings } from '../../strings/common';
import { BAR_TEXT_SCALE, colors, radius, size, space } from '../../theme';
import Icon, { type IconGlyph } from '../common/basics/Icon';
import Tappable from '../common/buttons/Tappable';
import Text from '../common/basics/Text';

const ICONS: Record<keyof TabRoutes, IconGlyph> = {
  MyDesigns: Scissors,
  Gallery: LayoutGrid,
  Videos: CirclePlay,
  Account: CircleUserRound,
};

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const sideways = useIsSideways();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={() => {
                // The open tab's list hears this, and goes back to its top.
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={[styles.tab, sideways && styles.slimTab]}
            >
              <View style={[styles.pill, sideways && styles.slimPill, selected && styles.selected]}>
                <Icon icon={ICONS[name]} tone={tone} size={22} />
              </View>
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {commonStrings.tabs[name]}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.page },
  tabs: { width: '100%', maxWidth: size.column, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm },
  pill: { overflow: 'hidden', paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  slimTab: {
    minHeight: size.target,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: 0,
  },
  slimPill: { paddingHorizontal: space.sm },
  selected: { backgroundColor: colors.accentTint },
});
