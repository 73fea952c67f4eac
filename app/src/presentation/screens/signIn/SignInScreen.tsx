import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Screen from '../../components/common/layout/Screen';
import CodeStep from '../../components/signIn/CodeStep';
import EmailStep from '../../components/signIn/EmailStep';
import { signInStrings } from '../../strings/signIn';

export default function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });
  const leave = (): void => {
    Keyboard.dismiss();
    navigation.goBack();
  };
  return (
    <Screen title={signInStrings.title} scroll>
      {codeSent ? (
        <CodeStep email={email} onSignedIn={leave} onChangeEmail={() => setProgress({ email, codeSent: false })} />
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
