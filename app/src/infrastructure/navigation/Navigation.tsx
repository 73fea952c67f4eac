import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ConfirmDialog from '../../presentation/components/common/ConfirmDialog';
import OverlayHost from '../../presentation/components/common/OverlayHost';
import Splash from '../../presentation/components/shell/Splash';
import { colors } from '../../presentation/theme';
import { linking } from './linking';
import RootStack from './RootStack';

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
  },
};

/** The started app: its screens, and what can come up over any of them. */
export default function Navigation(): ReactElement {
  return (
    <NavigationContainer theme={theme} linking={linking} fallback={<Splash />} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <RootStack />
        <ConfirmDialog />
      </OverlayHost>
    </NavigationContainer>
  );
}
