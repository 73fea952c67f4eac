import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { currentUser } from '../../../data/session/sessionState';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Screen from '../../components/common/layout/Screen';
import CodeStep from '../../components/signIn/CodeStep';
import EmailStep from '../../components/signIn/EmailStep';
import { signInStrings } from '../../strings/signIn';

export default function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });
  const backToEmail = (): void => setProgress({ email, codeSent: false });
  // Back from the code step returns to the address, which is most often where the mistake is.
  usePreventRemove(codeSent, ({ data }) => (currentUser() ? navigation.dispatch(data.action) : backToEmail()));
  const leave = (): void => {
    Keyboard.dismiss();
    navigation.goBack();
  };
  return (
    <Screen title={signInStrings.title} scroll>
      {codeSent ? (
        <CodeStep email={email} onSignedIn={leave} onChangeEmail={backToEmail} />
      ) : (
        <EmailStep
          reason={route.params?.reason ?? 'account'}
          email={email}
          onSent={sentTo => setProgress({ email: sentTo, codeSent: true })}
        />
      )}
    </Screen>
  );
}
