import { formatExactInches, resizeBlock, type ArtworkFit } from '@pressleaf/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { stepNames } from '../../../../domain/editor/stepNames';
import type { EditorSheetProps } from '../../../hooks/useEditor';
import { useZodForm } from '../../../hooks/useZodForm';
import { panelStrings } from '../../../strings/editorPanels';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import ChipRow, { type ChipOption } from '../../common/buttons/ChipRow';
import Sheet from '../../common/overlays/Sheet';
import Notice from '../../common/status/Notice';
import BlockSizeFields, { blockSizeShape } from '../../quilt/BlockSizeFields';

const strings = panelStrings.size;
const schema = z.object(blockSizeShape);
const FITS: ChipOption<ArtworkFit>[] = [
  { value: 'centered', label: strings.centered },
  { value: 'scaled', label: strings.scaled },
];

export default function BlockSizeSheet({ editor, onClose }: EditorSheetProps): ReactElement {
  const { blockWidthIn, blockHeightIn, placements } = editor.state.design;
  const form = useZodForm(schema, {
    widthIn: formatExactInches(blockWidthIn),
    heightIn: formatExactInches(blockHeightIn),
  });
  const [fit, setFit] = useState<ArtworkFit>('centered');
  const [refusal, setRefusal] = useState<string>();
  const submit = form.handleSubmit(size => {
    const refused = editor.attempt(stepNames.blockSize, ({ design, catalog }) =>
      resizeBlock(design, catalog, size, fit),
    );
    if (refused) setRefusal(refused);
    else onClose();
  });
  return (
    <Sheet
      title={strings.title}
      subtitle={strings.subtitle}
      onClose={onClose}
      footer={<Button label={strings.apply} onPress={submit} />}
    >
      <BlockSizeFields control={form.control} />
      {placements.length > 0 && (
        <>
          <Text variant="label" tone="muted">
            {strings.artwork}
          </Text>
          <ChipRow wrap label={strings.artwork} options={FITS} value={fit} onChange={setFit} />
        </>
      )}
      {refusal ? <Notice tint="danger" message={refusal} /> : null}
    </Sheet>
  );
}
