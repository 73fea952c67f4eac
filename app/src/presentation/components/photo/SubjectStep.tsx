import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { photoStrings } from '../../strings/photo';
import { typography } from '../../theme';
import Text from '../common/basics/Text';
import Button from '../common/buttons/Button';
import ChipRow from '../common/buttons/ChipRow';
import IconButton from '../common/buttons/IconButton';
import PictureProblem from '../pictures/PictureProblem';
import JobProgress from './JobProgress';
import StepLayout from './StepLayout';
import SubjectPicture, { type PhotoProps } from './SubjectPicture';

const strings = photoStrings.subject;
const CHOICES = [
  { value: false, label: strings.whole },
  { value: true, label: strings.only },
];

interface Props extends PhotoProps {
  readonly onBack: () => void;
  readonly onNext: () => void;
}

export default function SubjectStep({ onBack, onNext, ...photo }: Props): ReactElement {
  const { maker } = photo;
  const job = useStore(maker.store, state => state.job);
  const error = useStore(maker.store, state => state.error);
  const onlySubject = useStore(maker.store, state => state.onlySubject);
  const subject = useStore(maker.store, state => state.subjects.at(-1));
  const isStudied = useStore(maker.store, state => state.whole !== null);
  const needsLoop = onlySubject && !subject?.outline.length;
  return (
    <StepLayout
      title={strings.title}
      subtitle={photoStrings.step(2)}
      actions={
        <IconButton
          caption
          icon={Undo}
          label={strings.undo}
          disabled={!onlySubject || !subject}
          onPress={() => maker.undoSubject()}
        />
      }
      picture={<SubjectPicture {...photo} />}
      action={
        job ? (
          <JobProgress maker={maker} job={job} onCancel={isStudied ? () => maker.cancel() : onBack} />
        ) : (
          <Button label={photoStrings.next} disabled={!isStudied || needsLoop} onPress={onNext} />
        )
      }
    >
      <PictureProblem error={error} />
      <ChipRow
        wrap
        label={strings.title}
        options={CHOICES}
        value={onlySubject}
        onChange={only => maker.set({ onlySubject: only })}
      />
      <Text tone="muted" style={styles.hint}>
        {needsLoop ? strings.drawHint : onlySubject ? strings.tapHint : strings.wholeHint}
      </Text>
    </StepLayout>
  );
}

// The picture holds still when the hint changes.
const styles = StyleSheet.create({ hint: { minHeight: 2 * typography.body.lineHeight } });
