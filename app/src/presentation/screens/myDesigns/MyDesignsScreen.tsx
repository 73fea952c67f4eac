import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { syncNow } from '../../../data/sync';
import Button, { type ButtonProps } from '../../components/common/buttons/Button';
import CardGrid from '../../components/common/cards/CardGrid';
import Screen from '../../components/common/layout/Screen';
import DesignCard from '../../components/myDesigns/DesignCard';
import DesignMenu from '../../components/myDesigns/DesignMenu';
import DesignsFooter from '../../components/myDesigns/DesignsFooter';
import NoDesigns from '../../components/myDesigns/NoDesigns';
import SaveFailureNotice from '../../components/myDesigns/SaveFailureNotice';
import ThumbnailMaker from '../../components/myDesigns/ThumbnailMaker';
import MyPatternsButton from '../../components/patterns/MyPatternsButton';
import SyncNotice from '../../components/sync/SyncNotice';
import { useSyncNow } from '../../components/sync/useSync';
import { useDesignSummaries } from '../../hooks/useDesigns';
import { useIsSideways } from '../../hooks/useIsSideways';
import { designStrings as strings } from '../../strings/designs';

export default function MyDesignsScreen(): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const sideways = useIsSideways();
  const summaries = useDesignSummaries();
  const [menuId, setMenuId] = useState<string | null>(null);
  const menuSummary = summaries.find(summary => summary.id === menuId);
  const open = useCallback((designId: string) => navigation.navigate('Editor', { designId }), [navigation]);
  const create: ButtonProps = { label: strings.newDesign, icon: Plus, onPress: () => navigation.navigate('NewDesign') };
  const [refreshing, refresh] = useSyncNow();
  useFocusEffect(useCallback(() => void syncNow(), []));

  if (summaries.length === 0) {
    return (
      <Screen title={strings.title} actions={<MyPatternsButton />}>
        <SyncNotice />
        <NoDesigns create={create} />
      </Screen>
    );
  }
  return (
    <Screen
      title={strings.title}
      actions={
        <>
          <MyPatternsButton />
          {sideways && <Button compact {...create} />}
        </>
      }
      footer={!sideways && <Button {...create} />}
    >
      <SaveFailureNotice />
      <SyncNotice />
      <CardGrid
        items={summaries}
        topKey={summaries[0]?.id}
        refreshing={refreshing}
        onRefresh={refresh}
        keyOf={summary => summary.id}
        renderCard={summary => <DesignCard summary={summary} onOpen={open} onMenu={setMenuId} />}
        ListFooterComponent={DesignsFooter}
      />
      {focused && <ThumbnailMaker summaries={summaries} />}
      {menuSummary && <DesignMenu summary={menuSummary} onClose={() => setMenuId(null)} />}
    </Screen>
  );
}
