import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { services } from '../../../domain/services';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsSideways } from '../../hooks/useIsSideways';
import { patternStrings } from '../../strings/patterns';
import { colors, space } from '../../theme';
import Button from '../common/buttons/Button';
import IconButton from '../common/buttons/IconButton';
import PageDialog from './PageDialog';

interface Props {
  readonly path: string;
  readonly onError: (error: unknown) => void;
}

export default function PatternPages({ path, onError }: Props): ReactElement {
  const { PdfView, files } = services();
  const { viewer } = patternStrings;
  const sideways = useIsSideways();
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(0);
  const [choosing, setChoosing] = useState(false);
  const place = pageCount > 0 ? viewer.page(page, pageCount) : viewer.opening;
  useAnnouncement(place);
  return (
    <View style={[styles.viewer, sideways && styles.across]}>
      <View style={styles.table}>
        <View style={styles.paper}>
          <PdfView uri={files.uri(path)} page={page} onLoad={setPageCount} onPageChange={setPage} onError={onError} />
        </View>
      </View>
      <View style={[styles.pager, sideways && styles.down]}>
        <IconButton
          icon={sideways ? ChevronUp : ChevronLeft}
          label={viewer.previous}
          disabled={page <= 1}
          onPress={() => setPage(page - 1)}
        />
        <Button
          variant="secondary"
          compact
          label={place}
          disabled={pageCount === 0}
          onPress={() => setChoosing(true)}
          style={styles.place}
        />
        <IconButton
          icon={sideways ? ChevronDown : ChevronRight}
          label={viewer.next}
          disabled={page >= pageCount}
          onPress={() => setPage(page + 1)}
        />
      </View>
      {choosing && <PageDialog pageCount={pageCount} onChoose={setPage} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  across: { flexDirection: 'row' },
  down: { flexDirection: 'column', paddingHorizontal: space.sm },
  table: { flex: 1, padding: space.sm, backgroundColor: colors.wall },
  paper: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xs },
  place: { minWidth: 140, flexShrink: 1, borderColor: colors.border, backgroundColor: colors.card },
});
