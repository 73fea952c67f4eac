import { formatSize } from '@pressleaf/core';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useDesignSummaries } from '../../hooks/useDesigns';
import { accountStrings } from '../../strings/account';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import Sheet from '../common/overlays/Sheet';

interface Props {
  readonly designId: string | null;
  readonly onChange: (designId: string | null) => void;
}

/** Picks the design that a piece of feedback is about. */
export default function DesignLink({ designId, onChange }: Props): ReactElement | null {
  const words = accountStrings.feedback;
  const designs = useDesignSummaries();
  const [picking, setPicking] = useState(false);
  if (designs.length === 0) return null;

  const choices = [
    { id: null, title: words.noDesign, subtitle: undefined },
    ...designs.map(design => ({ id: design.id, title: design.name, subtitle: formatSize(design) })),
  ];
  return (
    <>
      <Card rows>
        <ListRow
          icon={Link}
          title={words.design}
          subtitle={choices.find(({ id }) => id === designId)?.title}
          onPress={() => setPicking(true)}
        />
      </Card>
      {picking && (
        <Sheet title={words.whichDesign} onClose={() => setPicking(false)}>
          <Card rows>
            {choices.map(({ id, title, subtitle }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={subtitle}
                selected={id === designId}
                onPress={() => {
                  onChange(id);
                  setPicking(false);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
