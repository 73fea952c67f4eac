import { fabricUses } from '@pressleaf/core/yardage';
import { FlashList } from '@shopify/flash-list';
import Pin from 'lucide-react-native/icons/pin';
import { useMemo, type ReactElement } from 'react';
import { nameOfFabric } from '../../../../domain/editor/names';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { panelStrings } from '../../../strings/editorPanels';
import { size } from '../../../theme';
import Badge from '../../common/basics/Badge';
import Button from '../../common/buttons/Button';
import IconButton from '../../common/buttons/IconButton';
import FabricSwatch from '../../fabricPicker/FabricSwatch';
import { VALUES } from '../toolbar/buttons';
import CommandButton from '../toolbar/CommandButton';
import Panel from './Panel';
import PanelRow from './PanelRow';

const strings = panelStrings.palette;

/** The fabrics in use. Swapping one for another that the quilt already has merges the two. */
export default function PalettePanel({ editor }: EditorProps): ReactElement {
  const design = useEditor(editor, state => state.design);
  const catalog = useEditor(editor, state => state.catalog);
  const shownId = useEditor(editor, ({ selection }) => (selection.kind === 'fabric' ? selection.fabricId : null));
  const lines = useMemo(() => fabricUses(design, catalog), [design, catalog]);
  return (
    <Panel
      bare
      editor={editor}
      title={strings.title}
      subtitle={strings.subtitle}
      action={<CommandButton editor={editor} button={VALUES} />}
    >
      <FlashList
        data={lines}
        extraData={shownId}
        keyExtractor={line => line.fabricId}
        renderItem={({ item: { fabricId, uses } }) => {
          const name = nameOfFabric({ design, catalog }, fabricId);
          const pinned = design.pinnedFabricIds.includes(fabricId);
          return (
            <PanelRow
              title={name}
              detail={uses.join('; ')}
              badge={catalog.fabric(fabricId)?.discontinued && <Badge tint="danger" label={strings.discontinued} />}
              picture={<FabricSwatch fabricId={fabricId} size={size.target} />}
              selected={fabricId === shownId}
              onPress={() => editor.select({ kind: 'fabric', fabricId })}
            >
              <IconButton
                icon={Pin}
                label={strings.pin(name)}
                caption={strings.pinCaption[pinned ? 'on' : 'off']}
                selected={pinned}
                onPress={() => editor.recoloring.toggleFabricPin(fabricId)}
              />
              <Button
                compact
                variant="quiet"
                label={strings.swap}
                spokenLabel={strings.swapNamed(name)}
                onPress={() => editor.panels.openFabrics({ kind: 'fabric', fabricId })}
              />
            </PanelRow>
          );
        }}
      />
    </Panel>
  );
}
