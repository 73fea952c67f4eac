import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { accountStrings } from '../../strings/account';
import { signInStrings } from '../../strings/signIn';
import Button from '../common/buttons/Button';
import Card from '../common/cards/Card';
import Text from '../common/basics/Text';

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
