import { deletePlacements, selectPiece, type Design, type PieceFault, type PlacedPiece } from '@pressleaf/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { nameOfPiece } from '../../../../domain/editor/names';
import type { EditorProps } from '../../../hooks/useEditor';
import { useChecks } from '../../../hooks/useWorkedOut';
import { commonStrings } from '../../../strings/common';
import { panelStrings } from '../../../strings/editorPanels';
import { colors, size } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import ListRow from '../../common/cards/ListRow';
import Notice from '../../common/status/Notice';
import FabricSwatch from '../../fabricPicker/FabricSwatch';

const strings = panelStrings.info;
const FAULTS: readonly PieceFault[] = ['outside', 'tooSmall', 'hidden'];
const LISTED = 3;

/** Each finding leads to the piece or the fabric at fault. */
export default function ChecksSection({ editor, design }: EditorProps & { readonly design: Design }): ReactElement {
  const { result: checks, isCurrent } = useChecks(design);
  if (!checks || !isCurrent) return <ActivityIndicator aria-label={commonStrings.loading} color={colors.accent} />;

  const found = FAULTS.filter(fault => checks.faults[fault].length > 0);
  if (found.length + checks.discontinued.length === 0) {
    return <Notice tint="success" icon={CircleCheck} message={strings.allGood} />;
  }
  const showPiece = ({ placement, bounds }: PlacedPiece): void => {
    editor.panels.closeAll();
    editor.select(selectPiece(design, placement));
    editor.view.reveal(bounds);
  };
  const leaveOut = (pieces: readonly PlacedPiece[]): void => {
    const placements = pieces.map(piece => piece.placement);
    editor.edit(strings.leaveOut(pieces.length), current => deletePlacements(current.design, placements));
  };
  const swapFabric = (fabricId: string): void => {
    editor.panels.closeSheet();
    editor.panels.openFabrics({ kind: 'fabric', fabricId });
  };
  return (
    <>
      {checks.discontinued.length > 0 && (
        <Notice tint="danger" {...strings.discontinued}>
          {checks.discontinued.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              leading={<FabricSwatch fabricId={id} size={size.icon} />}
              trailing={
                <Text variant="label" tone="accent">
                  {panelStrings.palette.swap}
                </Text>
              }
              onPress={() => swapFabric(id)}
            />
          ))}
        </Notice>
      )}
      {found.map(fault => {
        const pieces = checks.faults[fault];
        const unlocked = pieces.filter(piece => !piece.placement.locked);
        const { title, message } = strings.faults[fault];
        return (
          <Notice key={fault} title={strings.faultCount(title, pieces.length)} message={message}>
            {pieces.slice(0, LISTED).map(piece => (
              <ListRow key={piece.placement.id} title={nameOfPiece(design, piece)} onPress={() => showPiece(piece)} />
            ))}
            {pieces.length > LISTED && (
              <Text variant="small" tone="muted">
                {strings.andMore(pieces.length - LISTED)}
              </Text>
            )}
            {unlocked.length < pieces.length && (
              <Text variant="small" tone="muted">
                {strings.lockedStay(pieces.length - unlocked.length)}
              </Text>
            )}
            {unlocked.length > 0 && (
              <Button
                compact
                variant="secondary"
                label={strings.leaveOut(unlocked.length)}
                onPress={() => leaveOut(unlocked)}
              />
            )}
          </Notice>
        );
      })}
    </>
  );
}
