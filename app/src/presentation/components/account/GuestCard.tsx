import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { accountStrings } from '../../strings/account';
import { signInStrings } from '../../strings/signIn';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';

export default function GuestCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="title">{accountStrings.guest.title}</Text>
      <Text tone="muted">{accountStrings.guest.message}</Text>
      <Button label={signInStrings.title} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
