import {
  arePinned,
  colorwayAround,
  COLORWAYS,
  fabricIdsOf,
  fabricLookOf,
  sceneOf,
  type Colorway,
} from '@pressleaf/core';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOfSelected } from '../../../../../domain/editor/names';
import { colorwayOptions, creaturesReached, settledDesign } from '../../../../../domain/editor/panels/Recoloring';
import { useCatalog } from '../../../../hooks/useCatalog';
import { useEditor, type EditorProps } from '../../../../hooks/useEditor';
import { showToast } from '../../../../store/toastStore';
import { panelStrings } from '../../../../strings/editorPanels';
import { myFabricStrings } from '../../../../strings/shelves';
import { space } from '../../../../theme';
import Icon from '../../../common/basics/Icon';
import Text from '../../../common/basics/Text';
import SwitchRow from '../../../common/forms/SwitchRow';
import SidewaysRow from '../../../common/layout/SidewaysRow';
import Sheet from '../../../common/overlays/Sheet';
import FabricPicker from '../../../fabricPicker/FabricPicker';
import { FEWER_FABRICS } from '../../toolbar/buttons';
import CommandButton from '../../toolbar/CommandButton';
import Panel from '../Panel';
import Tabs from '../Tabs';
import ColorwayPicture from './ColorwayPicture';
import ColorwayTile from './ColorwayTile';
import { useColorwayPictures } from './useColorwayPictures';

const strings = panelStrings.colorways;

/** With one fabric, nothing would show against the background. */
const LEAST_OWN_FABRICS = 2;

const REACHES = [
  { value: false, label: strings.selection },
  { value: true, label: strings.wholeQuilt },
];

/** Each tap tries a colorway on the quilt in place of the last one tried. */
export default function ColorwaysPanel({ editor }: EditorProps): ReactElement {
  const { recoloring } = editor;
  const catalog = useCatalog();
  const hasEnoughOfMine = catalog.myFabrics.length >= LEAST_OWN_FABRICS;
  const [wantsOnlyMine, setWantsOnlyMine] = useState(recoloring.state.settings.onlyTheseFabrics === true);
  const onlyTheseFabrics = wantsOnlyMine && hasEnoughOfMine;
  const fabrics = onlyTheseFabrics ? catalog.myFabrics : catalog.fabrics;
  useLayoutEffect(
    () => recoloring.changeSettings({ fabrics, onlyTheseFabrics }),
    [recoloring, fabrics, onlyTheseFabrics],
  );
  // Whole quilt was chosen for an earlier selection.
  useLayoutEffect(() => recoloring.changeSettings({ wholeQuilt: false }), [recoloring]);

  const design = useEditor(editor, settledDesign);
  const selection = useEditor(editor, state => state.selection);
  const isTrying = useEditor(editor, state => state.beforeTries !== null);
  const settings = useEditor(recoloring, state => state.settings);
  const tried = useEditor(recoloring, state => (isTrying ? state.colorway : null));
  const [aroundFabric, setAroundFabric] = useState<Colorway>();
  const [choosingFabric, setChoosingFabric] = useState(false);

  const selected = useMemo(() => ({ ...sceneOf(design, catalog), selection }), [design, catalog, selection]);
  const options = useMemo(() => colorwayOptions(selected, settings), [selected, settings]);
  const pictured = useMemo(() => [null, ...(aroundFabric ? [aroundFabric] : []), ...COLORWAYS], [aroundFabric]);
  const pictures = useColorwayPictures(design, catalog, pictured, options);
  const inQuiltIds = useMemo(() => fabricIdsOf(design), [design]);

  /** A tap that changes nothing would seem not to have worked, so it says so. */
  function tryColorway(colorway: Colorway): void {
    recoloring.tryColorway(colorway);
    if (editor.state.design !== design) return;
    if (!options.objectIds) return showToast(strings.unchanged.quilt(colorway.name));
    const name = nameOfSelected(editor.state);
    if (arePinned(design, options.objectIds)) return showToast(strings.unchanged.pinned(name));
    showToast(strings.unchanged.selection(colorway.name, name));
  }

  function buildAround(fabricId: string): void {
    const fabric = fabricLookOf(design, catalog, fabricId);
    setChoosingFabric(false);
    if (!fabric) return;
    const colorway = colorwayAround(fabric);
    setAroundFabric(colorway);
    tryColorway(colorway);
  }

  const tileOf = (colorway: Colorway | null): ReactElement => (
    <ColorwayTile
      key={colorway?.featured?.id ?? colorway?.name ?? strings.original}
      label={colorway?.name ?? strings.original}
      selected={colorway === tried}
      onPress={() => (colorway ? tryColorway(colorway) : editor.cancelTries())}
    >
      <ColorwayPicture picture={pictures.get(colorway)} />
    </ColorwayTile>
  );
  const tiles = [
    ...[null, ...COLORWAYS.filter(colorway => !colorway.isOneColor)].map(tileOf),
    <ColorwayTile key={strings.fromFabric} label={strings.fromFabric} onPress={() => setChoosingFabric(true)}>
      <Icon icon={SwatchBook} tone="accent" />
    </ColorwayTile>,
    ...(aroundFabric ? [tileOf(aroundFabric)] : []),
    ...COLORWAYS.filter(colorway => colorway.isOneColor).map(tileOf),
  ];
  return (
    <Panel
      editor={editor}
      title={strings.title}
      action={<CommandButton editor={editor} button={FEWER_FABRICS} style={styles.fewer} />}
    >
      {selection.kind === 'objects' && (
        <View style={styles.tabs}>
          <Tabs
            label={strings.reach}
            tabs={REACHES}
            value={settings.wholeQuilt}
            onChange={wholeQuilt => recoloring.changeSettings({ wholeQuilt })}
          />
        </View>
      )}
      <SidewaysRow label={strings.title} inView={4}>
        {tiles}
      </SidewaysRow>
      <Text variant="small" tone="muted">
        {strings.pinHint}
      </Text>
      {creaturesReached(selected, settings.wholeQuilt) === 'some' && (
        <SwitchRow
          label={strings.keepCreatures}
          hint={strings.keepCreaturesHint}
          value={settings.keepCreatures}
          onChange={keepCreatures => recoloring.changeSettings({ keepCreatures })}
        />
      )}
      <SwitchRow
        label={myFabricStrings.onlyMine}
        hint={hasEnoughOfMine ? undefined : myFabricStrings.tooFew(LEAST_OWN_FABRICS)}
        value={onlyTheseFabrics}
        disabled={!hasEnoughOfMine}
        onChange={setWantsOnlyMine}
      />
      {choosingFabric && (
        <Sheet height="tall" title={strings.chooseFabric} onClose={() => setChoosingFabric(false)}>
          <FabricPicker selectedId={aroundFabric?.featured?.id} inQuiltIds={inQuiltIds} onPick={buildAround} />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fewer: { paddingHorizontal: 0 },
  tabs: { marginHorizontal: -space.lg, marginVertical: -space.xs },
});
