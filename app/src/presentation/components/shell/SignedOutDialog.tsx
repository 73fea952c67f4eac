import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { acknowledgeExpiry, sessionState } from '../../../data/session/sessionState';
import { signInStrings } from '../../strings/signIn';
import Dialog from '../common/overlays/Dialog';

/** Comes up when the server ends the session. */
export default function SignedOutDialog(): ReactElement | null {
  const navigation = useNavigation();
  const expired = useStore(sessionState, state => state.expired);
  if (!expired) return null;
  const signIn = (): void => {
    acknowledgeExpiry();
    navigation.navigate('SignIn');
  };
  return (
    <Dialog
      title={signInStrings.expired.title}
      message={signInStrings.expired.message}
      cancelLabel={signInStrings.expired.later}
      onClose={acknowledgeExpiry}
      action={{ label: signInStrings.title, onPress: signIn }}
    />
  );
}
