import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import Images from 'lucide-react-native/icons/images';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Package from 'lucide-react-native/icons/package';
import Palette from 'lucide-react-native/icons/palette';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { account } from '../../../data/account/account';
import { storageUse } from '../../../data/account/support';
import GuestCard from '../../components/account/GuestCard';
import LeavingCard from '../../components/account/LeavingCard';
import LegalLinks from '../../components/account/LegalLinks';
import PaperRow from '../../components/account/PaperRow';
import ProfileCard from '../../components/account/ProfileCard';
import Card from '../../components/common/cards/Card';
import ListRow from '../../components/common/cards/ListRow';
import Screen from '../../components/common/layout/Screen';
import Notice from '../../components/common/status/Notice';
import HelpSheet from '../../components/help/HelpSheet';
import UncreditedNotice from '../../components/store/UncreditedNotice';
import { useGemsHeld } from '../../hooks/useGemsHeld';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { useSource } from '../../hooks/useSource';
import { useUser } from '../../hooks/useUser';
import { accountStrings } from '../../strings/account';
import { commonStrings } from '../../strings/common';
import { galleryStrings } from '../../strings/gallery';
import { helpStrings } from '../../strings/help';
import { kitStrings } from '../../strings/kit';
import { moderationStrings } from '../../strings/moderation';
import { patternStrings } from '../../strings/patterns';
import { storeStrings } from '../../strings/store';

export default function AccountScreen(): ReactElement {
  const { navigate } = useNavigation();
  const signInFirst = useSignInFirst();
  const user = useUser();
  const gemsHeld = useGemsHeld();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  useSource(account, { enabled: user !== null });
  const storage = useSource(storageUse, { enabled: user !== null });
  const whileUnknown = storage.error ? accountStrings.storage.unknown : commonStrings.loading;
  return (
    <Screen title={accountStrings.title} scroll>
      {user ? <ProfileCard user={user} /> : <GuestCard />}
      <UncreditedNotice />
      {user?.isSuspended && <Notice tint="danger" {...accountStrings.suspended} />}
      {user?.role === 'moderator' && (
        <Card rows>
          <ListRow icon={ShieldCheck} title={moderationStrings.title} onPress={() => navigate('Moderation')} />
        </Card>
      )}
      <Card rows>
        <ListRow
          icon={FileText}
          title={patternStrings.mine.title}
          onPress={() => signInFirst('account', () => navigate('MyPatterns'))}
        />
        <ListRow
          icon={Gem}
          title={storeStrings.title}
          subtitle={user ? storeStrings.wallet(user, gemsHeld) : undefined}
          onPress={() => signInFirst('buy', () => navigate('Store'))}
        />
        {user && (
          <ListRow icon={ReceiptText} title={storeStrings.history.title} onPress={() => navigate('PurchaseHistory')} />
        )}
        {user && <ListRow icon={Package} title={kitStrings.history.title} onPress={() => navigate('OrderHistory')} />}
        {user && <PaperRow paper={user.paper} />}
      </Card>
      {user && (
        <Card rows>
          <ListRow icon={Images} title={galleryStrings.submissions.title} onPress={() => navigate('MySubmissions')} />
          <ListRow icon={Ban} title={galleryStrings.blocked.title} onPress={() => navigate('BlockedQuilters')} />
          <ListRow
            icon={Cloud}
            title={accountStrings.storage.title}
            subtitle={storage.data ? accountStrings.storage.use(storage.data) : whileUnknown}
          />
        </Card>
      )}
      <Card rows>
        <ListRow icon={CircleQuestionMark} title={helpStrings.title} onPress={() => setIsHelpOpen(true)} />
        <ListRow icon={MessageSquareText} title={accountStrings.feedback.title} onPress={() => navigate('Feedback')} />
        <ListRow icon={Palette} title={accountStrings.credits.title} onPress={() => navigate('Credits')} />
      </Card>
      <LegalLinks />
      {user && <LeavingCard />}
      {isHelpOpen && <HelpSheet outsideEditor onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}
