import { formatFacts, formatMoney, formatYards, lacksArtwork, measureQuilt } from '@pressleaf/core';
import type { MaterialLine } from '@pressleaf/core/yardage';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { partNames } from '../../../../domain/editor/names';
import { useCatalog } from '../../../hooks/useCatalog';
import { useEditor, type EditorSheetProps } from '../../../hooks/useEditor';
import { useMaterials } from '../../../hooks/useWorkedOut';
import { dotted } from '../../../strings/common';
import { panelStrings } from '../../../strings/editorPanels';
import { colors, size, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Card from '../../common/cards/Card';
import ListRow from '../../common/cards/ListRow';
import ScrollArea from '../../common/layout/ScrollArea';
import Section from '../../common/layout/Section';
import Sheet from '../../common/overlays/Sheet';
import Notice from '../../common/status/Notice';
import FabricSwatch from '../../fabricPicker/FabricSwatch';
import ChecksSection from './ChecksSection';

const strings = panelStrings.info;

function FabricLine({ line }: { readonly line: MaterialLine }): ReactElement {
  const { fabricId, look, code, yards, buyYards, reason, uses } = line;
  return (
    <ListRow
      title={`${code} · ${look?.name ?? partNames.unknownFabric}`}
      leading={<FabricSwatch fabricId={fabricId} size={size.target} />}
    >
      <Text variant="label" tone="accent">
        {`${strings.yardage(formatYards(yards))} · ${strings.buy(formatYards(buyYards))}`}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {uses.join('; ')}
      </Text>
      {reason ? (
        <Text variant="small" tone="muted">
          {reason}
        </Text>
      ) : null}
    </ListRow>
  );
}

export default function InfoSheet({ editor, onClose }: EditorSheetProps): ReactElement {
  const design = useEditor(editor, state => state.design);
  const catalog = useCatalog();
  const { result: materials, isCurrent } = useMaterials(design);
  const cost =
    materials && isCurrent ? (
      <Text variant="heading">{formatMoney(materials.costCents)}</Text>
    ) : (
      <ActivityIndicator aria-label={strings.measuring} color={colors.accent} />
    );
  const figures = formatFacts(measureQuilt(design));
  return (
    // It is tall from the start, or it would grow under the finger as the figures arrive.
    <Sheet height="tall" title={strings.title} subtitle={dotted(...figures)} onClose={onClose}>
      <ScrollArea contentContainerStyle={styles.content}>
        {lacksArtwork(design, catalog) ? (
          <Notice message={strings.incomplete} />
        ) : (
          <ChecksSection editor={editor} design={design} />
        )}
        <Card rows>
          <ListRow title={strings.cost} trailing={cost} />
        </Card>
        {materials && (
          <Section title={strings.fabrics} hint={strings.explanation}>
            <Card rows>
              {materials.lines.map(line => (
                <FabricLine key={line.fabricId} line={line} />
              ))}
            </Card>
          </Section>
        )}
      </ScrollArea>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg } });
