import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import Button, { type ButtonProps } from '../../components/common/Button';
import CardGrid from '../../components/common/CardGrid';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import DesignCard from '../../components/myDesigns/DesignCard';
import DesignMenu from '../../components/myDesigns/DesignMenu';
import SaveFailureNotice from '../../components/myDesigns/SaveFailureNotice';
import ThumbnailMaker from '../../components/myDesigns/ThumbnailMaker';
import { useDesignSummaries } from '../../hooks/useDesigns';
import { designStrings as strings } from '../../strings/designs';

export default function MyDesignsScreen(): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const summaries = useDesignSummaries();
  const [menuId, setMenuId] = useState<string | null>(null);
  const menuSummary = summaries.find(summary => summary.id === menuId);
  const open = useCallback((designId: string) => navigation.navigate('Editor', { designId }), [navigation]);
  const create: ButtonProps = { label: strings.newDesign, icon: Plus, onPress: () => navigation.navigate('NewDesign') };

  if (summaries.length === 0) {
    return (
      <Screen title={strings.title}>
        <EmptyState {...strings.empty} action={create} />
      </Screen>
    );
  }
  return (
    <Screen title={strings.title} footer={<Button {...create} />}>
      <SaveFailureNotice />
      <CardGrid
        items={summaries}
        keyOf={summary => summary.id}
        renderCard={summary => <DesignCard summary={summary} onOpen={open} onMenu={setMenuId} />}
      />
      {focused && <ThumbnailMaker summaries={summaries} />}
      {menuSummary && <DesignMenu summary={menuSummary} onClose={() => setMenuId(null)} />}
    </Screen>
  );
}
