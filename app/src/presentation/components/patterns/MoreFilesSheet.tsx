import type { Pattern, PatternVariant } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers from 'lucide-react-native/icons/layers';
import Printer from 'lucide-react-native/icons/printer';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { patternStrings, shapesWords } from '../../strings/patterns';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import Sheet from '../common/overlays/Sheet';

interface Props {
  readonly pattern: Pattern;
  readonly onClose: () => void;
}

/** The other files that come free with a pattern. */
export default function MoreFilesSheet({ pattern, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { id: patternId, name, paper, wholeShapes } = pattern;
  const { more, papers } = patternStrings;
  const otherPaper = paper === 'a4' ? 'letter' : 'a4';

  function open(screen: 'MatFiles' | 'CopyShopFile'): void {
    onClose();
    navigation.navigate(screen, { patternId });
  }

  function remake(change: Partial<PatternVariant>): void {
    onClose();
    navigation.navigate('RemakePattern', { patternId, name, variant: { paper, wholeShapes, ...change } });
  }

  return (
    <Sheet title={more.title} subtitle={more.subtitle} onClose={onClose}>
      <Card rows>
        <ListRow icon={Grid3x3} {...more.mat} onPress={() => open('MatFiles')} />
        <ListRow icon={Store} {...more.copyShop} onPress={() => open('CopyShopFile')} />
        <ListRow icon={Printer} {...more.paper(papers[otherPaper])} onPress={() => remake({ paper: otherPaper })} />
        <ListRow icon={Layers} {...shapesWords(!wholeShapes)} onPress={() => remake({ wholeShapes: !wholeShapes })} />
      </Card>
    </Sheet>
  );
}
