import type { FabricLook, OwnMotif, Size } from '@pressleaf/core';
import { PHOTO_DEFAULTS, PHOTO_LIMITS, type PhotoSettings } from '@pressleaf/core/photo';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { newId } from '../../../data/newId';
import { useCatalog } from '../../hooks/useCatalog';
import { photoStrings } from '../../strings/photo';
import { size as sizes, space } from '../../theme';
import Text from '../common/basics/Text';
import Button from '../common/buttons/Button';
import IconButton from '../common/buttons/IconButton';
import SliderRow from '../common/forms/SliderRow';
import Tabs from '../editor/panels/Tabs';
import PictureProblem from '../pictures/PictureProblem';
import BackgroundRow from './BackgroundRow';
import ColorChoice, { fabricsFor, TRUE_COLOR, type Colors } from './ColorChoice';
import JobProgress from './JobProgress';
import LookPicture from './LookPicture';
import StepLayout from './StepLayout';
import type { PhotoProps } from './SubjectPicture';

const strings = photoStrings.pieces;
const TABS = (['counts', 'colors', 'detail', 'background'] as const).map(value => ({
  value,
  label: strings.tabs[value],
}));

interface Look {
  readonly pieceCount: number;
  readonly fabricCount: number;
  readonly colors: Colors;
  readonly backgroundFabricId: string;
}

export const firstLook = (backgroundFabricId: string): Look => ({
  ...PHOTO_DEFAULTS,
  colors: TRUE_COLOR,
  backgroundFabricId,
});

interface Props extends PhotoProps {
  readonly size: Size;
  readonly myFabrics: readonly FabricLook[];
  readonly look: Look;
  readonly onChange: (look: Look) => void;
  readonly onFinished: (finished: OwnMotif) => void;
}

export default function LookStep({ myFabrics, look, onChange, onFinished, ...photo }: Props): ReactElement {
  const { maker, size } = photo;
  const [tab, setTab] = useState<keyof typeof strings.tabs>('counts');
  const [showsPhoto, setShowsPhoto] = useState(false);
  const { pieceCount, fabricCount, colors, backgroundFabricId } = look;
  const tabs = TABS.filter(({ value }) => value !== 'background' || maker.state.onlySubject);
  const layers = useStore(maker.store, state => state.layers);
  const detail = useStore(maker.store, state => state.detail);
  const error = useStore(maker.store, state => state.error);
  const isFinishing = useStore(maker.store, state => state.job === 'finishing');

  const batiks = useCatalog().fabrics;
  const fabrics = useMemo(() => fabricsFor(colors, batiks, myFabrics), [colors, batiks, myFabrics]);
  const sizeIn = Math.max(size.widthIn, size.heightIn);
  const settings = useMemo(
    (): PhotoSettings => ({ sizeIn, pieceCount, fabricCount, fabrics, valuesOnly: colors.mode === 'values' }),
    [sizeIn, pieceCount, fabricCount, fabrics, colors],
  );
  useEffect(() => void maker.preview(settings), [maker, settings, detail]);

  async function add(): Promise<void> {
    const finished = await maker.finish(settings, photoStrings.motifTitle, newId);
    if (finished) onFinished(finished);
  }

  return (
    <StepLayout
      title={strings.title}
      subtitle={
        layers ? strings.counts(layers.length, new Set(layers.map(layer => layer.fabricId)).size) : photoStrings.step(3)
      }
      actions={
        <IconButton
          icon={ImageIcon}
          label={strings.compare}
          caption={strings.compareCaption}
          selected={showsPhoto}
          onPress={() => setShowsPhoto(!showsPhoto)}
        />
      }
      picture={
        <LookPicture
          {...photo}
          backgroundFabricId={backgroundFabricId}
          showsPhoto={showsPhoto}
          isBrushing={tab === 'detail' && !isFinishing}
        />
      }
      action={
        isFinishing ? (
          <JobProgress maker={maker} job="finishing" onCancel={() => void maker.preview(settings)} />
        ) : (
          <Button label={strings.add} onPress={add} />
        )
      }
    >
      <PictureProblem error={error} />
      <View style={[styles.settings, isFinishing && styles.waiting]}>
        <Tabs label={strings.settings} tabs={tabs} value={tab} onChange={setTab} />
        {tab === 'counts' && (
          <View style={styles.tab}>
            <SliderRow
              label={strings.pieceCount}
              range={PHOTO_LIMITS.pieces}
              step={5}
              value={pieceCount}
              onChange={count => onChange({ ...look, pieceCount: count })}
            />
            <SliderRow
              label={strings.fabricCount}
              range={PHOTO_LIMITS.fabrics}
              value={fabricCount}
              onChange={count => onChange({ ...look, fabricCount: count })}
            />
          </View>
        )}
        {tab === 'colors' && (
          <ColorChoice
            colors={colors}
            myFabricCount={myFabrics.length}
            onChange={chosen => onChange({ ...look, colors: chosen })}
          />
        )}
        {tab === 'background' && (
          <View style={styles.tab}>
            <BackgroundRow
              fabricId={backgroundFabricId}
              onChange={id => onChange({ ...look, backgroundFabricId: id })}
            />
          </View>
        )}
        {tab === 'detail' && (
          <View style={[styles.tab, styles.row]}>
            <Text tone="muted" style={styles.hint}>
              {strings.detailHint}
            </Text>
            <Button
              compact
              variant="secondary"
              label={strings.clear}
              disabled={detail.length === 0}
              onPress={() => maker.set({ detail: [] })}
            />
          </View>
        )}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  // As tall as the tallest tab, so that the picture holds still. Tabs and chips bring their own gutters.
  settings: { minHeight: 3 * sizes.target + space.lg, marginHorizontal: -space.lg, marginTop: -space.sm },
  waiting: { opacity: 0.5, pointerEvents: 'none' },
  tab: { flexGrow: 1, justifyContent: 'space-evenly', paddingHorizontal: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  hint: { flex: 1 },
});
