import { asOwnMotif, formatSize, nearestEighth, summaryOf } from '@pressleaf/core';
import type { ImportedMotif } from '@pressleaf/core/api';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { motifFromImport } from '../../../data/shelves/newItems';
import { motifStrings } from '../../strings/pickers';
import { myMotifStrings } from '../../strings/shelves';
import { space } from '../../theme';
import Text from '../common/basics/Text';
import Button from '../common/buttons/Button';
import ChipRow from '../common/buttons/ChipRow';
import Notice from '../common/status/Notice';
import MotifPicture from '../motifPicker/MotifPicture';
import FactGrid from '../picker/FactGrid';
import PreviewLayout from '../picker/PreviewLayout';

const strings = myMotifStrings.import;
const NOTES_AT_FIRST = 5;

/** An imported drawing in batik, a page at a time, with what was changed so that it can be cut. */
export default function ImportPreview({ pages }: { readonly pages: readonly ImportedMotif[] }): ReactElement | null {
  const [pageIndex, setPageIndex] = useState(0);
  const [notesShown, setNotesShown] = useState(NOTES_AT_FIRST);
  const page = pages[pageIndex];
  const motif = useMemo(() => page && asOwnMotif(motifFromImport(page, page.name)), [page]);
  if (!page || !motif) return null;
  const notes = [strings.matched, ...page.notes];
  const size = { widthIn: nearestEighth(motif.widthIn), heightIn: nearestEighth(motif.heightIn) };
  return (
    <>
      {pages.length > 1 && (
        <View style={styles.pages}>
          <ChipRow
            label={strings.pages}
            options={pages.map(({ name }, value) => ({ value, label: name }))}
            value={pageIndex}
            onChange={setPageIndex}
          />
        </View>
      )}
      <PreviewLayout pictureLabel={page.name} picture={<MotifPicture key={motif.id} motif={motif} />}>
        <FactGrid
          facts={[
            [motifStrings.facts.size, formatSize(size)],
            [motifStrings.facts.takes, motifStrings.takes(summaryOf(motif))],
          ]}
        />
        <Notice title={strings.changes}>
          {notes.slice(0, notesShown).map(note => (
            <Text key={note} variant="small">
              {note}
            </Text>
          ))}
          {notes.length > notesShown && (
            <Button
              compact
              variant="quiet"
              label={strings.moreChanges(notes.length - notesShown)}
              onPress={() => setNotesShown(Infinity)}
            />
          )}
        </Notice>
      </PreviewLayout>
    </>
  );
}

// The pages scroll in one row, from edge to edge of the sheet, so that many of them leave the picture in sight.
const styles = StyleSheet.create({ pages: { marginHorizontal: -space.lg } });
