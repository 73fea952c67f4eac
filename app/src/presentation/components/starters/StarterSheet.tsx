import { quiltDifficulty, type Design } from '@pressleaf/core';
import type { Starter } from '@pressleaf/library/catalog/starters';
import { useMemo, type ReactElement } from 'react';
import { withFabricsOnSale } from '../../../data/catalog/onSale';
import { useCatalog } from '../../hooks/useCatalog';
import { starterStrings as strings } from '../../strings/designs';
import Text from '../common/basics/Text';
import Button from '../common/buttons/Button';
import QuiltCard from '../common/cards/QuiltCard';
import Sheet from '../common/overlays/Sheet';
import QuiltPicture from '../quilt/QuiltPicture';

interface Props {
  readonly starter: Starter;
  readonly onStart: (design: Design) => void;
  readonly onClose: () => void;
}

export default function StarterSheet({ starter, onStart, onClose }: Props): ReactElement {
  const catalog = useCatalog();
  const design = useMemo(() => withFabricsOnSale(starter.design(), catalog), [catalog, starter]);
  return (
    <Sheet
      title={starter.name}
      subtitle={quiltDifficulty(starter)}
      onClose={onClose}
      footer={<Button label={strings.start} onPress={() => onStart(design)} />}
    >
      <QuiltCard
        name={starter.name}
        facts={starter}
        picture={({ width, height }) => <QuiltPicture design={design} maxWidth={width} maxHeight={height} />}
      />
      <Text variant="small" tone="muted">
        {strings.hint}
      </Text>
    </Sheet>
  );
}
