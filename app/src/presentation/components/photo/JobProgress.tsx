import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PhotoJob, PhotoMaker } from '../../../domain/photo/PhotoMaker';
import { commonStrings } from '../../strings/common';
import { photoStrings } from '../../strings/photo';
import { space } from '../../theme';
import Button from '../common/buttons/Button';
import ProgressBar from '../common/status/ProgressBar';

interface Props {
  readonly maker: PhotoMaker;
  readonly job: PhotoJob;
  readonly onCancel: () => void;
}

/** Stands in the place of a step's button while the quilter has to wait. */
export default function JobProgress({ maker, job, onCancel }: Props): ReactElement {
  const progress = useStore(maker.store, state => Math.round(state.progress * 20) / 20);
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label={photoStrings.jobs[job]} progress={progress} />
      </View>
      <Button compact variant="secondary" label={commonStrings.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1 },
});
