import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ConfirmDialog from '../../presentation/components/common/overlays/ConfirmDialog';
import OverlayHost from '../../presentation/components/common/overlays/OverlayHost';
import SignedOutDialog from '../../presentation/components/shell/SignedOutDialog';
import Splash from '../../presentation/components/shell/Splash';
import ConflictQuestion from '../../presentation/components/sync/ConflictQuestion';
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

interface Props {
  /** After a crash, the link that opened the app may be its cause. */
  readonly skipLaunchLink: boolean;
}

/** The started app: its screens, and what can come up over any of them. */
export default function Navigation({ skipLaunchLink }: Props): ReactElement {
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={skipLaunchLink ? { routes: [{ name: 'Home' }] } : undefined}
      fallback={<Splash />}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <RootStack />
        <ConfirmDialog />
        <ConflictQuestion />
        <SignedOutDialog />
      </OverlayHost>
    </NavigationContainer>
  );
}
