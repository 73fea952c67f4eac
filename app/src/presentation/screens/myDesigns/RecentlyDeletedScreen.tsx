import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Text from '../../components/common/basics/Text';
import CardGrid from '../../components/common/cards/CardGrid';
import Screen from '../../components/common/layout/Screen';
import EmptyState from '../../components/common/status/EmptyState';
import ThumbnailMaker from '../../components/myDesigns/ThumbnailMaker';
import DeletedDesignCard from '../../components/recentlyDeleted/DeletedDesignCard';
import DeletedDesignMenu from '../../components/recentlyDeleted/DeletedDesignMenu';
import { useRecentlyDeleted } from '../../hooks/useDesigns';
import { designStrings } from '../../strings/designs';
import { space } from '../../theme';

const strings = designStrings.recentlyDeleted;

export default function RecentlyDeletedScreen(): ReactElement {
  const summaries = useRecentlyDeleted();
  const [menuId, setMenuId] = useState<string | null>(null);
  const menuSummary = summaries.find(summary => summary.id === menuId);

  if (summaries.length === 0) {
    return (
      <Screen title={strings.title}>
        <EmptyState icon={Trash} title={strings.empty} message={strings.about} />
      </Screen>
    );
  }
  return (
    <Screen title={strings.title}>
      <CardGrid
        items={summaries}
        keyOf={summary => summary.id}
        renderCard={summary => <DeletedDesignCard summary={summary} onPress={() => setMenuId(summary.id)} />}
        ListHeaderComponent={
          <Text tone="muted" style={styles.about}>
            {strings.about} {strings.howTo}
          </Text>
        }
      />
      <ThumbnailMaker summaries={summaries} />
      {menuSummary && <DeletedDesignMenu summary={menuSummary} onClose={() => setMenuId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { paddingHorizontal: space.md / 2, paddingBottom: space.sm } });
